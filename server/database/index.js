import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { migrate } from './migrate.js';

/**
 * Opens and migrates the database. Both dialects give the same object:
 *
 *   db              Kysely, for a single read
 *   slowDb          the same, for a read that must not hold up other requests
 *   read(work)      several reads from one snapshot
 *   write(work)     one transaction, on disk when the promise resolves
 *   searchTasks(terms, refine, paging)   a page of the tasks that hold every
 *                   term. refine(query) selects, filters and orders them
 *   listen()        starts `changes`, which emits 'message' for all that any
 *                   process publishes, and 'gap' if some may have been missed
 *
 * `work` gets its own Kysely, and must wait for no other read or write.
 * Times are stored as milliseconds, and booleans as 0 or 1.
 */
export const openDatabase = async ({ dataDir, databaseUrl }) => {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const changes = new EventEmitter();
  const database = databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl, changes)
    : (await import('./sqlite.js')).openSqlite(dataDir, changes);
  try {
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
