import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';

// On SQLite, live events stay inside one process, so only one may serve a
// folder. The system holds this lock, and drops it however the process ends.
// Gives the function that releases it.
export const lockForServing = dataDir => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Database(join(dataDir, 'serve.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    throw error.code === 'SQLITE_BUSY'
      ? new Error(
          `Another Fleet Field server is using ${dataDir}. With SQLite, a second one would miss the first one's live updates. Stop it, or use PostgreSQL.`,
        )
      : error;
  }
  return () => lock.close();
};
