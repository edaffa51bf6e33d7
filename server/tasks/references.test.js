import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, serverForTests, times } from '../testing/suite.js';
import { startNewReferenceSeries } from './references.js';

const server = serverForTests();

test('a generated reference passes over those that were typed', async () => {
  const { company, task } = await server.withTask({ reference: 'T-1003' });
  await company.addTask({ reference: 't-1004' });
  const generated = await times(3, () => company.addTask());
  assert.deepEqual(generated.map(one => one.reference).sort(), [
    'T-1005',
    'T-1006',
    'T-1007',
  ]);
  assert.deepEqual(idsOf(await company.listTasks({ reference: 't-1003' })), [
    task.id,
  ]);
  assert.deepEqual(await company.listTasks({ reference: 'T-100' }), []);
});

test('a new series repeats no reference, though the counter went back', async () => {
  const { company, task: lost } = await server.withTask();
  await company.edit(lost, { reference: 'Not in the backup' });
  await server.app.services.database.write(async trx => {
    await trx.updateTable('companies').set({ taskCount: 0 }).execute();
    await startNewReferenceSeries(trx);
  });
  assert.equal(lost.reference, 'T-1001');
  assert.match((await company.addTask()).reference, /^T[A-Z]{3}-1001$/);
});
