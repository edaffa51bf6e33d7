import { EventEmitter } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { migrate } from './migrate.js';
import { openSqlite, sqlitePath } from './sqlite.js';

const noData = place =>
  new Error(
    `There is no Fleet Field data in ${place}. Check --data and --database-url.`,
  );

const holdsData = async ({ db }) =>
  (await db.introspection.getTables()).some(({ name }) => name === 'companies');

/**
 * Opens and migrates the database. Both dialects give the same object:
 *
 *   db              Kysely, for a single read
 *   slowDb          the same, for a read that must not hold up other requests
 *   read(work)      several reads from one snapshot
 *   write(work)     one transaction, on disk when the promise resolves.
 *                   Pass { isLarge: true } too for thousands of rows
 *   searchTasks({ companyId, terms, ofRecipient }, refine, paging)
 *                   a page of the tasks that hold every term. refine(query)
 *                   selects, filters and orders them, in keeping with
 *                   `paging`, which is { by, from, to, page, limit }
 *   listen()        starts `changes`, which emits 'message' for all that any
 *                   process publishes, and 'gap' if some may have been missed
 *
 * `work` gets its own Kysely, and must wait for no other read or write.
 * Times are stored as milliseconds, and booleans as 0 or 1.
 */
export const openDatabase = async ({ dataDir, databaseUrl, mustExist }) => {
  if (!mustExist) {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
  } else if (!databaseUrl && !existsSync(sqlitePath(dataDir))) {
    throw noData(dataDir);
  }
  const changes = new EventEmitter();
  const database = databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl, changes)
    : openSqlite(dataDir, changes);
  try {
    if (mustExist && !(await holdsData(database))) {
      throw noData('that database');
    }
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return { ...database, changes };
};

export const usingDatabase = async (storage, work) => {
  const database = await openDatabase(storage);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
};
