import { sql } from 'kysely';

// SQLite's own checkpoint runs inside a commit, and lets the log start again.
const PAGES_IN_LOG = 8000;
const PAGES_PER_COPY = 500;

// Copying a full log into the database would hold up every request for some
// 60 ms. So `threadDb` copies it as it grows, and leaves SQLite only the end.
export const createCheckpoints = (writing, threadDb, changes) => {
  let copying = null;
  writing.native.pragma(`wal_autocheckpoint = ${PAGES_IN_LOG}`);

  const copyIfDue = async () => {
    const [pages] = writing.runNow('pragma wal_checkpoint(noop)');
    if (pages.log - pages.checkpointed >= PAGES_PER_COPY) {
      await sql`pragma wal_checkpoint(passive)`.execute(threadDb);
    }
  };

  return {
    onCommit: () => {
      copying ??= copyIfDue()
        .catch(error => changes.emit('connectionError', error))
        .finally(() => (copying = null));
    },
    finish: () => copying,
  };
};
