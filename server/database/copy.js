import { writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { usingDatabase } from './index.js';
import { TABLES } from './migrations/index.js';
import { sqlitePath } from './sqlite.js';

// Times the widest table's columns, this stays under both parameter limits.
const ROWS_PER_INSERT = 500;

const copyTable = async (table, from, to) => {
  const rows = [];
  const insert = () => to.insertInto(table).values(rows.splice(0)).execute();
  const all = from
    .selectFrom(table)
    .selectAll()
    // SQLite's text index takes the tasks that it got last for the newest.
    .$if(table === 'tasks', tasks =>
      tasks.orderBy('companyId').orderBy('createdAt').orderBy('number'),
    );
  for await (const row of all.stream(ROWS_PER_INSERT)) {
    if (rows.push(row) === ROWS_PER_INSERT) {
      await insert();
    }
  }
  if (rows.length > 0) {
    await insert();
  }
};

// One snapshot of `source` in one transaction of `target`, in either dialect.
export const copyTables = (source, target) =>
  source.read(from =>
    target.write(async to => {
      for (const table of TABLES) {
        await copyTable(table, from, to);
      }
    }),
  );

// Saves one snapshot as the SQLite database of another folder.
export const saveAsSqlite = async (source, dataDir) => {
  if (source.dialect === 'sqlite') {
    await writeFile(sqlitePath(dataDir), '', { flag: 'wx', mode: 0o600 });
    await sql`vacuum into ${sqlitePath(dataDir)}`.execute(source.db);
    return;
  }
  await usingDatabase({ dataDir }, target => copyTables(source, target));
};
