import { sql } from 'kysely';
import { foldText } from '../../contract/plainText.js';
import { dueAt } from '../../contract/taskOrder.js';
import { inBatches, withPauses } from '../batches.js';
import { DUE_AT } from '../database/taskConditions.js';
import { dayBounds, dayOf } from '../days.js';
import { comparable } from '../spreadsheets/cells.js';

const REFERENCES_PER_READ = 50;
const ENTERED = ['reference', 'recipientName', 'address'];

// The company's tasks as they were first entered. `condition` is given the
// expression for their due time. Only an edited task is in taskOriginals.
const firstEntered = async (db, companyId, condition) => [
  ...(await db
    .selectFrom('tasks')
    .select([...ENTERED, DUE_AT.as('dueAt')])
    .where('companyId', '=', companyId)
    .where(condition(DUE_AT))
    .where(
      sql`not exists (select 1 from "taskOriginals" where "taskId" = "tasks"."id")`,
    )
    .execute()),
  ...(await db
    .selectFrom('taskOriginals')
    .select([...ENTERED, 'dueAt'])
    .where('companyId', '=', companyId)
    .where(condition(sql.ref('dueAt')))
    .execute()),
];

const groupBy = async (items, groupOf) => {
  const groups = new Map();
  for await (const item of withPauses(items)) {
    const key = groupOf(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
};

async function* matchByReference(read, rows, { dayOfRow, timeZone }) {
  const keysOf = (task, day = 'any day') =>
    ['recipientName', 'address'].map(field =>
      [foldText(task.reference), field, comparable(task[field]), day].join(
        '\n',
      ),
    );
  const entered = new Map();
  const references = [...new Set(rows.map(row => row.task.reference))];
  for await (const some of inBatches(references, REFERENCES_PER_READ)) {
    const lowered = sql.join(some.map(text => sql`lower(${text})`));
    const tasks = await read(() => sql`lower("reference") in (${lowered})`);
    for await (const task of withPauses(tasks)) {
      const day = dayOf(task.dueAt, timeZone);
      [...keysOf(task), ...keysOf(task, day)].forEach(key =>
        entered.set(key, task),
      );
    }
  }
  for await (const row of withPauses(rows)) {
    const keys = keysOf(row.task, row.hasOwnDay ? dayOfRow(row) : undefined);
    yield [row, entered.get(keys.find(key => entered.has(key)))];
  }
}

async function* matchOneForOne(read, rows, { dayOfRow, timeZone }) {
  const placeOf = task =>
    `${comparable(task.recipientName)}\n${comparable(task.address)}`;
  for (const [day, rowsOfDay] of await groupBy(rows, dayOfRow)) {
    const { from, to } = dayBounds(day, timeZone);
    const tasks = await groupBy(
      await read(due => sql`${due} >= ${from} and ${due} < ${to}`),
      placeOf,
    );
    for await (const row of withPauses(rowsOfDay)) {
      yield [row, tasks.get(placeOf(row.task))?.shift()];
    }
  }
}

// Gives a Map from each row that was entered before to the task that it made.
export const findDuplicates = async (
  db,
  rows,
  { companyId, timeZone, now },
) => {
  const read = condition => firstEntered(db, companyId, condition);
  const dayOfRow = ({ task }) =>
    dayOf(dueAt({ ...task, createdAt: now }), timeZone);
  const duplicates = new Map();
  for (const [match, hasReference] of [
    [matchByReference, true],
    [matchOneForOne, false],
  ]) {
    const some = rows.filter(
      row => Boolean(row.task.reference) === hasReference,
    );
    for await (const [row, task] of match(read, some, { dayOfRow, timeZone })) {
      if (task) {
        duplicates.set(row, task);
      }
    }
  }
  return duplicates;
};
