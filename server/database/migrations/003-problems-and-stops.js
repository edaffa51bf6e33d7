import { sql } from 'kysely';
import { TASK_SEARCH_INDEX } from './003-task-search-index.js';

const COUNTER = 'bigint not null default 0';
const FLAG = COUNTER;

const NEW_COLUMNS = {
  companies: { referencePrefix: "text not null default 'T'" },
  // The agent's seq when their stops were last set.
  agents: { stopsSeq: COUNTER },
  tasks: {
    cancelledAt: 'bigint',
    stop: 'bigint',
    problemCount: COUNTER,
    hasOpenProblem: FLAG,
    reportedDone: FLAG,
    // Each is set when it happens, and cleared when an admin has checked it.
    lateWorkToCheck: FLAG,
    locationToCheck: FLAG,
    cancellationToCheck: FLAG,
  },
  // `phoneTime` is when a step was tapped, by the phone's own clock.
  taskEvents: { phoneTime: 'bigint', timeIsApproximate: FLAG },
  lateActions: {
    baseVersion: 'bigint',
    reason: 'text',
    photoIds: "text not null default '[]'",
    timeIsApproximate: FLAG,
  },
};

const STATEMENTS = [
  'drop index "tasksByStage"',
  'drop index "tasksOfAgent"',
  'alter table "tasks" drop column "stage"',
  // Nothing changes a task's "updatedAt" after its cancellation.
  `update "tasks" set "cancelledAt" = "updatedAt", "cancellationToCheck" = 1
  where "status" = 'cancelled'`,
  `update "tasks"
  set "lateWorkToCheck" = "hasLateWork", "locationToCheck" = "staleLocation"
  where "hasLateWork" = 1 or "staleLocation" = 1`,
  `update "tasks" set "reportedDone" = 1
  where "status" in ('assigned', 'in_progress')
  and "id" in (select "taskId" from "lateActions" where "kind" = 'complete')`,
  // "photoIds" is JSON, and may name photos that have not arrived yet.
  `create table "problems" (
    "taskId" text not null references "tasks" ("id"),
    "position" bigint not null,
    "id" text not null,
    "agentId" text not null references "agents" ("id"),
    "reason" text not null,
    "note" text,
    "photoIds" text not null,
    "at" bigint not null,
    "timeIsApproximate" ${FLAG},
    primary key ("taskId", "position"))`,
  'create index "problemsByAgent" on "problems" ("agentId", "at")',
];

const NEWEST = '"createdAt", "number"';
const SOONEST = '(coalesce("windowStart", "windowEnd", "createdAt")), "number"';
const OPEN = '"completedAt" is null and "cancelledAt" is null';
const COMPLETED = '"completedAt" is not null';

// Of two indexes that fit a query equally, SQLite takes the later, so the partial
// ones come last.
const TASK_INDEXES = {
  tasksByDue: `("companyId", ${SOONEST})`,
  tasksByAgentAndDue: `("companyId", "agentId", ${SOONEST})`,
  tasksByReference: '("companyId", (lower("reference")))',
  tasksOpen: `("companyId", ${NEWEST}) where ${OPEN}`,
  tasksOpenByDue: `("companyId", ${SOONEST}) where ${OPEN}`,
  tasksOpenByAgent: `("agentId", "companyId", ${NEWEST}) where ${OPEN}`,
  tasksCompleted: `("companyId", ${NEWEST}) where ${COMPLETED}`,
  tasksCompletedByTime: `("companyId", "completedAt", "number", "agentId") where ${COMPLETED}`,
  tasksCompletedByAgent: `("agentId", "completedAt", "number") where ${COMPLETED}`,
  tasksCancelled: `("companyId", ${NEWEST}) where "cancelledAt" is not null`,
  tasksToCheck: `("companyId")
    where "hasOpenProblem" = 1 or "lateWorkToCheck" = 1 or "locationToCheck" = 1`,
  tasksCancelledToCheck:
    '("agentId", "adminChangeSeq") where "cancellationToCheck" = 1',
};

export const addProblemsAndStops = async (db, dialect) => {
  const statements = [
    ...Object.entries(NEW_COLUMNS).flatMap(([table, columns]) =>
      Object.entries(columns).map(
        ([name, type]) => `alter table "${table}" add column "${name}" ${type}`,
      ),
    ),
    ...STATEMENTS,
    ...Object.entries(TASK_INDEXES).map(
      ([name, definition]) => `create index "${name}" on "tasks" ${definition}`,
    ),
    ...TASK_SEARCH_INDEX[dialect],
  ];
  for (const statement of statements) {
    await sql.raw(statement).execute(db);
  }
};
