import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, sql, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { connect } from './sqliteConnection.js';
import { createGroupCommit } from './sqliteGroupCommit.js';
import { createThreadDriver } from './sqliteThreadDriver.js';
import { searchTextContains } from './textSearch.js';

const TRIGRAM_LENGTH = 3;
const MOST_INDEX_MATCHES = 5000;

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
      ...overrides,
    }),
  });

// Rare text is found through the index. Common text is found sooner by
// reading the newest tasks until the page is full.
const tasksContaining = async (db, text) => {
  const scan = db.selectFrom('tasks').where(searchTextContains(text));
  if (Array.from(text).length < TRIGRAM_LENGTH) {
    return { query: scan };
  }
  const { rows } = await sql`
    select "taskId" from "taskText"
    join "taskTextKeys" on "taskTextKeys"."id" = "taskText".rowid
    where "taskText" match ${`"${text.replaceAll('"', '""')}"`}
    limit ${MOST_INDEX_MATCHES}`.execute(db);
  if (rows.length === MOST_INDEX_MATCHES) {
    return { query: scan };
  }
  const ids = JSON.stringify(rows.map(row => row.taskId));
  return {
    // A cross join makes SQLite start from the matches.
    query: db
      .selectFrom(sql`json_each(${ids})`.as('found'))
      .crossJoin('tasks')
      .whereRef('tasks.id', '=', 'found.value'),
  };
};

export const openSqlite = (dataDir, news) => {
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
  writing.native.pragma('synchronous = FULL');
  writing.native.pragma('foreign_keys = ON');
  // Waiting for another process is the group commit's job: this would block.
  writing.native.pragma('busy_timeout = 0');
  const commits = createGroupCommit(writing, kyselyOn(writing), news);

  // Readers have their own connection, so they never see an uncommitted write.
  const reading = connect(path, { readonly: true });
  const db = kyselyOn(reading);
  const slowDb = kyselyOn(null, {
    createDriver: () => createThreadDriver(path),
  });

  return {
    dialect: 'sqlite',
    db,
    slowDb,
    read: work => db.transaction().execute(work),
    write: commits.write,
    lockSchema: async () => {},
    listen: async () => {},
    tasksContaining: text => tasksContaining(slowDb, text),
    close: async () => {
      await commits.finish();
      await slowDb.destroy();
      reading.close();
      writing.close();
    },
  };
};
