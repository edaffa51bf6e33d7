import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import {
  cp,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  truncate,
} from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { photosDir } from '../photos/files.js';
import {
  addCompany,
  bodyOf,
  createStorage,
  runCli,
  startServer,
} from '../testing/index.js';
import { failsWith, succeeds, times } from '../testing/suite.js';
import {
  contentsOf,
  filesIn,
  owned,
  scratchFolder,
} from './testing/support.js';

const MANUAL = join(import.meta.dirname, '../../docs/server.md');
const CLI = join(import.meta.dirname, '../cli.js');

const setUp = async t => {
  const scratch = await scratchFolder(t);
  const server = await owned(t, startServer());
  const company = await addCompany(server);
  const agent = await company.signedInAgent();
  const addPhotos = async count => {
    const task = await company.addTask({ agentId: agent.id });
    await times(count, () => bodyOf(agent.upload(task)));
  };
  const [monday, tuesday] = ['monday', 'tuesday'].map(day =>
    join(scratch, day),
  );
  return { server, addPhotos, monday, tuesday };
};

const outputOf = (storage, ...args) => succeeds(runCli(storage, args));

test('a linked backup shares the earlier one’s whole photos, and outlives it', async t => {
  const { server, addPhotos, monday, tuesday } = await setUp(t);
  await addPhotos(3);
  await outputOf(server, 'backup', monday);
  const [damaged] = await filesIn(photosDir(monday));
  await truncate(join(photosDir(monday), damaged), 10);
  await addPhotos(1);

  await outputOf(server, 'backup', tuesday, '--link-to', monday);
  const files = await filesIn(photosDir(tuesday));
  const stats = await Promise.all(
    files.map(file => stat(join(photosDir(tuesday), file))),
  );
  assert.deepEqual(stats.map(({ nlink }) => nlink).sort(), [1, 1, 2, 2]);

  await rm(monday, { recursive: true });
  const restored = await owned(t, createStorage());
  await outputOf(restored, 'restore', tuesday);
  assert.deepEqual(
    await contentsOf(photosDir(restored.dataDir)),
    await contentsOf(photosDir(server.dataDir)),
  );
});

test('the manual’s nightly line starts by itself, links, and keeps 30', async t => {
  const { server, addPhotos } = await setUp(t);
  const backups = await scratchFolder(t);
  const line = /^30 2 \* \* \* fleet-field (.*)$/m
    .exec(await readFile(MANUAL, 'utf8'))[1]
    .replace('fleet-field backup', `node "${CLI}" backup`)
    .replace('/var/lib/fleet-field', server.dataDir)
    .replace('cd /backups', `cd ${backups}`);
  const runNight = () =>
    promisify(execFile)('sh', ['-c', line], {
      env: {
        PATH: process.env.PATH,
        FLEET_FIELD_DATABASE_URL: server.databaseUrl ?? '',
      },
    });
  await addPhotos(1);
  assert.deepEqual(await runNight(), { stdout: '', stderr: '' });

  const [first] = await readdir(backups);
  await rename(join(backups, first), join(backups, '2001-01-01'));
  // Thirty older ones, and a later one that never finished.
  await times(30, at =>
    cp(
      join(backups, '2001-01-01/backup.json'),
      join(backups, `${1970 + at}-01-01/backup.json`),
    ),
  );
  await mkdir(join(backups, '2001-01-02'));
  await runNight();
  const kept = (await readdir(backups)).sort();
  assert.deepEqual([kept.length, kept[0]], [31, '1972-01-01']);
  const photos = photosDir(join(backups, kept.at(-1)));
  const [photo] = await filesIn(photos);
  assert.equal((await stat(join(photos, photo))).nlink, 2);
});

test('linking to a folder that is no backup is refused before any work', async t => {
  const { server, monday, tuesday } = await setUp(t);
  await failsWith(
    runCli(server, ['backup', tuesday, '--link-to', monday]),
    /monday is not a finished backup/,
  );
  assert.equal(existsSync(tuesday), false);
});

test('long runs show progress, and a restore says what went back in time', async t => {
  const { server, addPhotos, monday } = await setUp(t);
  await times(25, () => addPhotos(5));
  assert.match(
    await outputOf(server, 'backup', monday),
    /^80% of 125 photos$/m,
  );

  const output = await outputOf(
    await owned(t, createStorage()),
    'restore',
    monday,
  );
  assert.match(output, /^80% of 125 photos$/m);
  assert.match(
    output,
    /backup of \d{4}-\d\d-\d\dT.*\nAgents disabled.* passwords changed since then are as they were/,
  );
});
