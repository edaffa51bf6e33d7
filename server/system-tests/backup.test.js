import assert from 'node:assert/strict';
import { readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { restore } from '../backup/restore.js';
import { usingDatabase } from '../database/index.js';
import { TABLES } from '../database/migrations/index.js';
import {
  addCompany,
  bodyOf,
  client,
  createStorage,
  runCli,
  signInAdmin,
  signInAgent,
  startServer,
} from '../testing/index.js';
import { failsWith, succeeds } from '../testing/suite.js';
import {
  contentsOf,
  filesIn,
  owned,
  rowsOf,
  scratchFolder,
} from './testing/support.js';
import { addWorkday, seenBy } from './testing/workday.js';

const NO_SESSIONS = {
  sessions: [],
  accessTokens: [],
  refreshTokens: [],
  adminSessions: [],
  deviceTokens: [],
};
const withAnyPrefix = rows => ({
  ...rows,
  companies: rows.companies.map(row => ({
    ...JSON.parse(row),
    referencePrefix: 'any',
  })),
});

const backedUpWorkday = async (t, options) => {
  const scratch = await scratchFolder(t);
  const server = await owned(t, startServer(options));
  const workday = await addWorkday(server, scratch);
  const backup = join(scratch, 'backup');
  await succeeds(runCli(server, ['backup', backup]));
  return { server, backup, ...workday };
};

// On the PostgreSQL run of this suite, these cross between the two databases.
const SQLITE = { databaseUrl: null };
const JOURNEYS = process.env.FLEET_FIELD_TEST_DATABASE_URL
  ? {
      'SQLite into PostgreSQL': [SQLITE, {}],
      'PostgreSQL into PostgreSQL': [{}, {}],
      'PostgreSQL into SQLite': [{}, SQLITE],
    }
  : { 'SQLite into SQLite': [SQLITE, SQLITE] };

for (const [journey, [from, to]] of Object.entries(JOURNEYS)) {
  test(`${journey}: all comes back but the sessions`, async t => {
    const { server, backup, company, agent } = await backedUpWorkday(t, from);
    const untouched = await contentsOf(backup);
    const rows = await rowsOf(server);
    const emptyTables = TABLES.filter(table => rows[table].length === 0);
    assert.deepEqual(emptyTables, ['setupLinks', 'importColumns']);

    const storage = await owned(t, createStorage(to));
    await succeeds(runCli(storage, ['restore', backup]));
    assert.deepEqual(
      withAnyPrefix(await rowsOf(storage)),
      withAnyPrefix({ ...rows, ...NO_SESSIONS }),
    );
    assert.deepEqual(await contentsOf(backup), untouched);

    const restored = await startServer(storage);
    try {
      const { refreshToken } = agent;
      for (const call of [
        client(restored, agent.headers).get('/agent'),
        client(restored).post('/auth/refresh', { refreshToken }),
        client(restored, company.admin.headers).get('/admin/agents'),
      ]) {
        assert.equal((await call).status, 401);
      }
      const seen = await seenBy(await signInAdmin(restored, company));
      assert.equal(seen.photos.length, 3);
      assert.equal(seen.search.tasks.length, 1);
      // With no session left, the agent who was Online is Offline.
      const expected = await seenBy(company.admin);
      const [{ availabilityChangedAt, seq }] = seen.agents.agents;
      Object.assign(expected.agents.agents[0], {
        availability: 'offline',
        availabilityChangedAt,
        seq,
      });
      assert.deepEqual(seen, expected);

      const phone = await signInAgent(restored, agent);
      const { tasks } = await bodyOf(phone.get('/tasks?status=active'));
      assert.equal(
        (await bodyOf(phone.complete(tasks[0]))).status,
        'completed',
      );
    } finally {
      await restored.stop();
    }
  });
}

test('a backup taken during deliveries is one moment of them', async t => {
  const server = await owned(t, startServer());
  const company = await addCompany(server);
  const agent = await company.signedInAgent();
  const delivered = [];
  const deliver = async () => {
    const task = await company.addTask({ agentId: agent.id });
    delivered.push((await agent.deliver(task)).id);
  };
  await deliver();

  const backup = await scratchFolder(t);
  let isBusy = true;
  const drivers = [1, 2, 3].map(async () => {
    while (isBusy) {
      await deliver();
    }
  });
  await succeeds(runCli(server, ['backup', backup])).finally(
    () => (isBusy = false),
  );
  await Promise.all(drivers);

  const storage = await owned(t, createStorage());
  await succeeds(runCli(storage, ['restore', backup]));
  const rows = await rowsOf(storage);
  const [tasks, events, photos, [{ taskCount }]] = [
    rows.tasks,
    rows.taskEvents,
    rows.photos,
    rows.companies,
  ].map(table => table.map(row => JSON.parse(row)));
  assert.ok(tasks.some(({ id }) => id === delivered[0]));
  assert.equal(tasks.length, taskCount);
  for (const { id, version, status } of tasks) {
    const versions = events.filter(e => e.taskId === id).map(e => e.version);
    assert.equal(Math.max(...versions), version);
    assert.ok(status !== 'completed' || photos.some(p => p.taskId === id));
  }
  const files = await filesIn(join(storage.dataDir, 'photos'));
  assert.equal(files.length, photos.length);
});

test('a backup copies every table of the schema', async t => {
  const storage = await owned(t, createStorage());
  const tables = await usingDatabase(storage, ({ db }) =>
    db.introspection.getTables(),
  );
  // The text indexes are rebuilt from the tasks and addresses.
  const stored = tables
    .map(({ name }) => name)
    .filter(name => !/^(migrations$|taskText|pinnedText)/.test(name));
  assert.deepEqual(stored.sort(), TABLES.toSorted());
});

test('mistakes are refused, and change nothing', async t => {
  const { server, backup } = await backedUpWorkday(t);
  const empty = await owned(t, createStorage());
  const elsewhere = await scratchFolder(t);
  const rows = await rowsOf(server);

  for (const file of ['.', ...(await readdir(backup, { recursive: true }))]) {
    assert.equal((await stat(join(backup, file))).mode % 0o100, 0, file);
  }
  await failsWith(runCli(server, ['backup', backup]), /is not empty/);
  await failsWith(runCli(empty, ['backup', elsewhere]), /no Fleet Field data/);
  await failsWith(runCli(server, ['restore', backup]), /is not empty/);
  await failsWith(
    runCli(empty, ['restore', elsewhere]),
    /not a finished backup/,
  );
  if (server.databaseUrl) {
    const inUse = { ...server, dataDir: empty.dataDir };
    await failsWith(
      runCli(inUse, ['restore', backup]),
      /already holds a company/,
    );
  }

  const [photo] = await filesIn(join(backup, 'photos'));
  await rm(join(backup, 'photos', photo));
  await failsWith(
    runCli(empty, ['restore', backup]),
    /damaged: it has 2 of its 3 photos/,
  );
  await writeFile(join(backup, 'backup.json'), '{"format": 2}');
  await failsWith(runCli(empty, ['restore', backup]), /newer Fleet Field/);
  assert.deepEqual(await readdir(empty.dataDir), []);
  assert.deepEqual(await rowsOf(server), rows);

  // A lost file is reported, and does not cost the rest of the backup.
  await rm(join(server.dataDir, 'photos', photo));
  await failsWith(
    runCli(server, ['backup', elsewhere]),
    /Photos missing.*: 1\./,
  );
  await succeeds(runCli(empty, ['restore', elsewhere]));
});

test('no reference is generated again after a restore, or a second one', async t => {
  const { backup, company } = await backedUpWorkday(t);
  const lost = await company.addTask();
  const references = [lost.reference];
  for (let restores = 0; restores < 2; restores += 1) {
    const storage = await owned(t, createStorage());
    await restore(backup, storage);
    const restored = await startServer(storage);
    const admin = await signInAdmin(restored, company);
    const { senderName, recipientName, address } = lost;
    const task = await bodyOf(
      admin.post('/admin/tasks', { senderName, recipientName, address }),
    ).finally(restored.stop);
    references.push(task.reference);
  }
  assert.equal(new Set(references).size, 3, references.join());
});
