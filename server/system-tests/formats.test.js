import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDatabase, usingDatabase } from '../database/index.js';
import { MIGRATIONS } from '../database/migrations/index.js';
import {
  addCompany,
  bodyOf,
  createStorage,
  runCli,
  signInAdmin,
  signInAgent,
  startServer,
} from '../testing/index.js';
import { failsWith, succeeds } from '../testing/suite.js';
import { ANA, DISPATCHER, FIRST_FORMAT } from './testing/firstFormat.js';
import { contentsOf, owned, rowsOf, scratchFolder } from './testing/support.js';
import { seenBy } from './testing/workday.js';

test('data in the first format opens, reads as it did, and can be worked on', async t => {
  const storage = await owned(t, createStorage());
  await succeeds(runCli(storage, ['restore', FIRST_FORMAT]));

  const server = await startServer(storage);
  try {
    const admin = await signInAdmin(server, DISPATCHER);
    const { tasks, photos, search, pins, earlierPins } = await seenBy(admin);
    assert.deepEqual(
      tasks.map(task => [task.reference, task.status, task.agentName]),
      [
        ['UNASSIGNED', 'assigned', null],
        ['REASSIGNED', 'assigned', 'Søren 🚚'],
        ['CANCELLED', 'cancelled', 'Ana Silva'],
        ['STARTED', 'in_progress', 'Ana Silva'],
        ['DELIVERED', 'completed', 'Ana Silva'],
      ],
    );
    const [{ completionNote, windowStart, lat }] = search.tasks;
    assert.deepEqual(
      [completionNote, windowStart, lat],
      ['Left with "Zoë" 📦', '2026-03-02T09:00:00.123Z', 47.902964],
    );
    assert.equal(tasks[2].lateWork.actions[0].kind, 'start');
    assert.equal(photos.length, 3);
    assert.equal(pins.results[0].lat, 50.1);
    assert.equal(earlierPins.results[0].lat, lat);

    const agent = await signInAgent(server, ANA);
    assert.equal((await bodyOf(agent.complete(tasks[3]))).status, 'completed');
  } finally {
    await server.stop();
  }
});

test('commands refuse newer data, and leave it untouched', async t => {
  const server = await owned(t, startServer());
  const { email } = await addCompany(server);
  await server.halt();
  const rows = await rowsOf(server);
  const number = MIGRATIONS.length + 1;

  const files = async () =>
    JSON.stringify({
      ...(await contentsOf(server.dataDir)),
      'serve.lock': undefined,
    });
  const onPostgres = server.databaseUrl && (await openDatabase(server));
  await usingDatabase(server, ({ write }) =>
    write(trx => trx.insertInto('migrations').values({ number }).execute()),
  );
  const before = await files();
  for (const args of [
    ['serve', '--port', '0'],
    ['admin', 'remove', '--email', email],
    ['backup', await scratchFolder(t)],
  ]) {
    await failsWith(
      runCli(server, args),
      /newer Fleet Field.*Nothing was changed/,
    );
  }
  assert.ok((await files()) === before, 'The files were changed');
  if (onPostgres) {
    await onPostgres.db
      .deleteFrom('migrations')
      .where('number', '=', number)
      .execute()
      .finally(onPostgres.close);
    assert.deepEqual(await rowsOf(server), rows);
  }
});
