import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { usingDatabase } from '../../database/index.js';
import { TABLES } from '../../database/migrations/index.js';

const PATIENCE_MS = 30_000;

export const scratchFolder = async t => {
  const folder = await mkdtemp(join(tmpdir(), 'fleet-field-scratch-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
};

// Stops a server, or removes a storage, when the test ends.
export const owned = async (t, starting) => {
  const thing = await starting;
  t.after(() => (thing.stop ?? thing.remove)());
  return thing;
};

// Repeats `check` until it stops throwing.
export const eventually = async check => {
  for (const deadline = Date.now() + PATIENCE_MS; ; await setTimeout(25)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
    }
  }
};

export const filesIn = async folder =>
  (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter(entry => entry.isFile())
    .map(entry => relative(folder, join(entry.parentPath, entry.name)))
    .sort();

export const contentsOf = async folder =>
  Object.fromEntries(
    await Promise.all(
      (await filesIn(folder)).map(async file => [
        file,
        await readFile(join(folder, file), 'base64'),
      ]),
    ),
  );

// Every row of every table, in an order that both databases agree on.
export const rowsOf = storage =>
  usingDatabase(storage, ({ read }) =>
    read(async db => {
      const tables = {};
      for (const table of TABLES) {
        const rows = await db.selectFrom(table).selectAll().execute();
        tables[table] = rows.map(row => JSON.stringify(row)).sort();
      }
      return tables;
    }),
  );
