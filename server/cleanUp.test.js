import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { utimes, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { cleanUp } from './cleanUp.js';
import { photoPath } from './photos/files.js';
import { answers, serverForTests, times } from './testing/suite.js';
import { DAY, MINUTE } from './times.js';

const server = serverForTests();
const { clock } = server;

test('files that no photo needs go after a day, unless they predate the database', async () => {
  const { agent, task } = await server.withTask();
  const [kept, removed] = await times(2, () =>
    answers(agent.upload(task), 201),
  );
  await agent.delete(`/tasks/${task.id}/photos/${removed.id}`);
  const pathOf = photo =>
    photoPath(server.dataDir, photo.storageUrl.split('/').at(-1));
  const [partial, foreign] = ['.part', '.older.jpg'].map(
    end => pathOf(kept) + end,
  );
  await writeFile(partial, 'half a photo');
  await writeFile(foreign, "another database's photo");
  const paths = [pathOf(kept), pathOf(removed), partial, foreign];
  for (const path of paths) {
    const time = new Date(clock.now() + (path === foreign ? -DAY : MINUTE));
    await utimes(path, time, time);
  }

  clock.advance(DAY / 2);
  await cleanUp(server.app.services);
  assert.deepEqual(paths.map(existsSync), [true, true, true, true]);
  clock.advance(DAY);
  await cleanUp(server.app.services);
  assert.deepEqual(paths.map(existsSync), [true, false, false, true]);
});

test('expired sessions go with their tokens, and live ones stay', async () => {
  await server.withTask();
  clock.advance(60 * DAY);
  const { agent } = await server.withTask();
  await cleanUp(server.app.services);
  const { db } = server.app.services.database;
  for (const table of [
    'sessions',
    'adminSessions',
    'accessTokens',
    'refreshTokens',
  ]) {
    assert.equal(
      (await db.selectFrom(table).selectAll().execute()).length,
      1,
      table,
    );
  }
  await answers(agent.get('/agent'), 200);
});
