import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import {
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteQueryCompiler,
} from 'kysely';
import pLimit from 'p-limit';
import { createCheckpoints } from './sqliteCheckpoints.js';
import { connect } from './sqliteConnection.js';
import { createGroupCommit } from './sqliteGroupCommit.js';
import { createListener } from './sqliteListener.js';
import { searchTasks } from './sqliteTextSearch.js';
import { createThreadDriver } from './sqliteThreadDriver.js';

export const sqlitePath = dataDir => join(dataDir, 'fleet-field.db');

class Compiler extends SqliteQueryCompiler {
  // There is one writer at a time, so row locks are needless.
  visitSelectModifier(node) {
    if (!node.modifier?.startsWith('For')) {
      super.visitSelectModifier(node);
    }
  }
}

const kyselyOn = (database, overrides) =>
  new Kysely({
    dialect: Object.assign(new SqliteDialect({ database }), {
      createQueryCompiler: () => new Compiler(),
      // For prepared(), whose queries take less time than Kysely's wait for a connection.
      createAdapter: () =>
        Object.assign(new SqliteAdapter(), { runNow: database?.runNow }),
      ...overrides,
    }),
  });

// Gives read(work). Kysely's own transaction costs as much as a short read does.
const createSnapshotReader = connection => {
  const db = kyselyOn(connection);
  const oneAtATime = pLimit(1);
  const inSnapshot = async work => {
    connection.runNow('begin');
    try {
      return await work(db);
    } finally {
      if (connection.native.inTransaction) {
        connection.runNow('commit');
      }
    }
  };
  return work => oneAtATime(inSnapshot, work);
};

export const openSqlite = (dataDir, changes) => {
  const path = sqlitePath(dataDir);
  // SQLite gives its other files the mode of this one.
  try {
    closeSync(openSync(path, 'wx', 0o600));
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  }

  const writing = connect(path);
  writing.native.pragma('journal_mode = WAL');
  writing.native.pragma('foreign_keys = ON');
  // Each write's savepoint keeps a journal, which would spill to a file.
  writing.native.pragma('temp_store = MEMORY');
  // Waiting for another process is the group commit's job: this would block.
  writing.native.pragma('busy_timeout = 0');
  const listener = createListener(writing, changes);
  const slowDb = kyselyOn(null, {
    createDriver: () => createThreadDriver(path),
  });
  const checkpoints = createCheckpoints(writing, slowDb, changes);
  const commits = createGroupCommit(writing, kyselyOn(writing), changes, {
    onPublish: listener.onPublish,
    onCommit: checkpoints.onCommit,
  });

  // Readers have their own connections, so they never see an uncommitted write.
  const reading = connect(path, { readonly: true });
  const snapshots = connect(path, { readonly: true });

  return {
    dialect: 'sqlite',
    db: kyselyOn(reading),
    slowDb,
    read: createSnapshotReader(snapshots),
    write: commits.write,
    lockSchema: async () => {},
    listen: listener.start,
    searchTasks: (...search) => searchTasks(slowDb, ...search),
    close: async () => {
      await commits.finish();
      await checkpoints.finish();
      listener.stop();
      await slowDb.destroy();
      [reading, snapshots, writing].forEach(connection => connection.close());
    },
  };
};
