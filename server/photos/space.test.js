import assert from 'node:assert/strict';
import { statfs } from 'node:fs/promises';
import { test } from 'node:test';
import { addCompany, bodyOf, jpeg } from '../testing/index.js';
import { serverForTests } from '../testing/suite.js';
import { isNearlyFull } from './space.js';

const server = serverForTests();
const GB = 1e9;

test('a company’s photo space is the bytes of the photos that it keeps', async () => {
  const { company, agent, task } = await server.withTask();
  const spaceOf = ({ admin }) => bodyOf(admin.get('/admin/company/photos'));
  const bytes = await jpeg();
  const { length } = bytes;
  const first = await bodyOf(agent.upload(task, { bytes }));
  assert.deepEqual(await spaceOf(company), {
    photoCount: 1,
    photoBytes: length,
  });

  await bodyOf(agent.upload(task, { bytes }));
  await bodyOf(agent.upload(task, { bytes }));
  await bodyOf(agent.delete(`/tasks/${task.id}/photos/${first.id}`));
  assert.deepEqual(await spaceOf(company), {
    photoCount: 2,
    photoBytes: 2 * length,
  });
  assert.deepEqual(await spaceOf(await addCompany(server)), {
    photoCount: 0,
    photoBytes: 0,
  });
});

test('the disk is the data folder’s, and is nearly full under a tenth and 10 GB', async () => {
  const { admin } = await addCompany(server);
  const { bsize, blocks } = await statfs(server.dataDir);
  assert.equal(
    (await bodyOf(admin.get('/admin/disk'))).totalBytes,
    bsize * blocks,
  );

  const verdicts = [
    [1, 20],
    [3, 20],
    [9, 2000],
    [11, 2000],
  ].map(([free, total]) =>
    isNearlyFull({ freeBytes: free * GB, totalBytes: total * GB }),
  );
  assert.deepEqual(verdicts, [true, false, true, false]);
});
