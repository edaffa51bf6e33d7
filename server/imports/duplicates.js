import { sql } from 'kysely';
import { foldText } from '../../contract/plainText.js';
import { dueAt } from '../../contract/taskOrder.js';
import { inBatches } from '../batches.js';
import { DUE_AT } from '../database/taskConditions.js';
import { dayBounds, dayOf } from '../days.js';
import { wordsOf } from '../spreadsheets/cells.js';
import { ROWS_PER_BATCH } from './orders.js';

const ENTERED = ['reference', 'recipientName', 'address'];

const keyOf = text => wordsOf(text).join(' ') || text;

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
  for await (const batch of inBatches(items, 5 * ROWS_PER_BATCH)) {
    for (const item of batch) {
      const key = groupOf(item);
      groups.get(key)?.push(item) ?? groups.set(key, [item]);
    }
  }
  return groups;
};

async function* matchByReference(read, rows, { dayOfRow, timeZone }) {
  for await (const batch of inBatches(rows, ROWS_PER_BATCH)) {
    const references = batch.map(({ task }) => sql`lower(${task.reference})`);
    const tasks = await groupBy(
      await read(() => sql`lower("reference") in (${sql.join(references)})`),
      task => foldText(task.reference),
    );
    for (const row of batch) {
      const shares = (task, field) =>
        keyOf(task[field]) === keyOf(row.task[field]);
      const isSame = task =>
        (shares(task, 'recipientName') || shares(task, 'address')) &&
        (!row.hasOwnDay || dayOf(task.dueAt, timeZone) === dayOfRow(row));
      yield [row, tasks.get(foldText(row.task.reference))?.find(isSame)];
    }
  }
}

async function* matchOneForOne(read, rows, { dayOfRow, timeZone }) {
  const placeOf = task =>
    `${keyOf(task.recipientName)}\n${keyOf(task.address)}`;
  for (const [day, rowsOfDay] of await groupBy(rows, dayOfRow)) {
    const { from, to } = dayBounds(day, timeZone);
    const tasks = await groupBy(
      await read(due => sql`${due} >= ${from} and ${due} < ${to}`),
      placeOf,
    );
    for await (const batch of inBatches(rowsOfDay, ROWS_PER_BATCH)) {
      yield* batch.map(row => [row, tasks.get(placeOf(row.task))?.shift()]);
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
