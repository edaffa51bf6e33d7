import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { inBatches } from '../batches.js';
import { usingDatabase } from '../database/index.js';
import { readPage } from '../database/paging.js';
import { holdsTerms } from '../database/textSearch.js';
import { createStorage } from '../testing/index.js';
import { matching } from './filters.js';
import { searchTextOf } from './searchText.js';

const TASKS = 12_000;
// A power of two, so that some tasks fall on the very edge of the index's weeks.
const LONG_DAY = 2 ** 26;
const timeOn = day => (25_000 + day) * LONG_DAY;

// Twenty a day, but for one import of 3,000. Zed sent the oldest half.
const taskOf = number => {
  const day = Math.floor(Math.min(number, Math.max(number - 3000, 1500)) / 20);
  const task = {
    id: `task ${number}`,
    companyId: number % 50 === 7 ? 'other' : 'own',
    number,
    status: 'assigned',
    version: 1,
    createdAt: timeOn(day),
    updatedAt: timeOn(day),
    completedAt: number % 4 ? timeOn(day + (number % 31)) : null,
    cancelledAt: number % 40 ? null : timeOn(day),
    windowStart: number % 3 ? null : timeOn(number % 99 ? day + 9 : -30_000),
    reference: String(number),
    senderName: number <= TASKS / 2 ? 'Zed' : 'Жук',
    recipientName: number % 70 ? 'Al' : 'Zed',
    address: number % 5 ? 'Way' : '王',
  };
  return { ...task, searchText: searchTextOf(task) };
};

const fill = async (trx, count) => {
  await trx
    .insertInto('companies')
    .values(['own', 'other'].map(id => ({ id, name: id, createdAt: 0 })))
    .execute();
  const tasks = Array.from({ length: count }, (_, at) =>
    taskOf(TASKS - count + at + 1),
  );
  for await (const batch of inBatches(tasks, 1000)) {
    await trx.insertInto('tasks').values(batch).execute();
  }
};

const sometimes = arbitrary =>
  fc.oneof(fc.constant(undefined), fc.constant(undefined), arbitrary);
const someTime = fc.nat(450).map(day => new Date(timeOn(day)).toISOString());
const searches = fc.record({
  companyId: fc.constant('own'),
  terms: fc.subarray(['zed', 'жук', 'z', '王', 'al', '77', '123'], {
    minLength: 1,
    maxLength: 2,
  }),
  ofRecipient: sometimes(fc.constant(true)),
});
const lists = fc.record({
  by: fc.constantFrom('created', 'due', 'completed'),
  status: sometimes(fc.constantFrom('active', 'completed', 'cancelled')),
  from: sometimes(someTime),
  to: sometimes(someTime),
  page: fc.constantFrom(1, 2),
  limit: fc.constantFrom(20, 1500, TASKS),
});

// Calls `work(agrees)` on the newest `count` tasks. `agrees(search, filters)`
// asserts that the search gives the page that reading every task does.
const withTasks = async (t, { count, encoding }, work) => {
  const storage = await createStorage({ encoding });
  t.after(storage.remove);
  await usingDatabase(storage, async ({ db, write, searchTasks }) => {
    await write(trx => fill(trx, count));
    await work(async (search, filters) => {
      const refine = tasks =>
        tasks.select('number').$call(matching('own', filters));
      const all = db.selectFrom('tasks').where(holdsTerms(search));
      assert.deepEqual(
        await searchTasks(search, refine, filters),
        await readPage(refine(all), filters),
      );
    });
  });
};

test('a search of a long history gives the page that reading every task does', t =>
  withTasks(t, { count: TASKS }, agrees =>
    fc.assert(fc.asyncProperty(searches, lists, agrees), {
      seed: 1,
      numRuns: 100,
    }),
  ));

test('older tasks are found in any script, though the database counts bytes', t =>
  withTasks(t, { count: 1200, encoding: 'SQL_ASCII' }, agrees =>
    agrees(
      { companyId: 'own', terms: ['жук'] },
      { by: 'created', page: 1, limit: TASKS },
    ),
  ));
