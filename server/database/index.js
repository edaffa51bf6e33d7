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
 *   searchTasks(text, pageOf)   gives pageOf(query), where the query is over
 *                   the tasks that hold the text, and the page is newest first
 *   listen()        starts `news`, which emits 'message' for all that any
 *                   process announces, and 'gap' if some may have been missed
 *
 * `work` gets its own Kysely, and must await nothing but queries on that.
 * Times are stored as milliseconds, and booleans as 0 or 1.
 */
export const openDatabase = async ({ dataDir, databaseUrl }) => {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const news = new EventEmitter();
  const database = databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl, news)
    : (await import('./sqlite.js')).openSqlite(dataDir, news);
  try {
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return { ...database, news };
};

export const usingDatabase = async (storage, work) => {
  const database = await openDatabase(storage);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
};
