import { sql } from 'kysely';
import {
  DUE_AT,
  IS_OPEN,
  IS_TO_CHECK,
  IS_UNCHECKED_CANCELLATION,
  isOverdueAt,
} from '../database/taskConditions.js';
import { readProgress } from './agentDays.js';
import { readLateWork } from './lateWork.js';
import { findTasks } from './rows.js';
import { adminViews } from './views.js';

const UNASSIGNED_SHOWN = 20;
const TO_CHECK_SHOWN = 50;

// Each of these gives tasks' ids and numbers, with the `rank` to list them by.

const selectUnassigned = (db, companyId) =>
  db
    .selectFrom('tasks')
    .select(['id', 'number', DUE_AT.as('rank')])
    .where('agentId', 'is', null)
    .where('companyId', '=', companyId)
    .where(IS_OPEN);

const selectToCheck = (db, companyId) => {
  const columns = ['tasks.id', 'number', sql`-"updatedAt"`.as('rank')];
  const unconfirmedCancellations = db
    .selectFrom('agents')
    .innerJoin('tasks', 'tasks.agentId', 'agents.id')
    .select(columns)
    .where('agents.companyId', '=', companyId)
    .where(IS_UNCHECKED_CANCELLATION)
    .whereRef('adminChangeSeq', '>', 'syncedSeq');
  return db
    .selectFrom('tasks')
    .select(columns)
    .where('companyId', '=', companyId)
    .where(IS_TO_CHECK)
    .union(unconfirmedCancellations);
};

const countAndFirst = async (db, companyId, select, limit) => {
  const rows = await db
    .selectFrom(select(db, companyId).as('found'))
    .select(eb => ['id', eb.fn.countAll().over().as('count')])
    .orderBy('rank')
    .orderBy('number')
    .limit(limit)
    .execute();
  const ids = rows.map(row => row.id);
  return {
    count: rows[0]?.count ?? 0,
    tasks: await adminViews(db, await findTasks(db, { ids, companyId })),
  };
};

const readLists = async (db, companyId, now) => {
  const read = (select, limit) => countAndFirst(db, companyId, select, limit);
  const unassigned = await read(selectUnassigned, UNASSIGNED_SHOWN);
  const { overdue } = await selectUnassigned(db, companyId)
    .clearSelect()
    .select(eb => eb.fn.countAll().as('overdue'))
    .where(isOverdueAt(now))
    .executeTakeFirst();
  const toCheck = await read(selectToCheck, TO_CHECK_SHOWN);
  for (const task of toCheck.tasks) {
    task.lateWork = await readLateWork(db, task);
  }
  return { unassigned: { ...unassigned, overdue }, toCheck };
};

// `today` is { timeZone, now }, and may name the only `agentIds` to give.
export const readBoard = async (database, companyId, today) => ({
  agents: await readProgress(database.db, companyId, today),
  ...(await database.read(db => readLists(db, companyId, today.now))),
});
