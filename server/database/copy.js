import { writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { usingDatabase } from './index.js';
import { TABLES } from './migrations/index.js';
import { sqlitePath } from './sqlite.js';

// Times the widest table's columns, this stays under both parameter limits.
const ROWS_PER_INSERT = 500;

// Building an insert takes longer than running it, so each size is built once.
const batchInserter = (db, table) => {
  const bySize = {};
  return rows => {
    bySize[rows.length] ??= db.insertInto(table).values(rows).compile();
    const parameters = rows.flatMap(Object.values);
    return db.executeQuery({ ...bySize[rows.length], parameters });
  };
};

const copyTable = async (table, from, to) => {
  const rows = [];
  const insert = batchInserter(to, table);
  const all = from
    .selectFrom(table)
    .selectAll()
    // SQLite's text index takes the tasks that it got last for the newest.
    .$if(table === 'tasks', tasks =>
      tasks.orderBy('companyId').orderBy('createdAt').orderBy('number'),
    );
  for await (const row of all.stream(ROWS_PER_INSERT)) {
    if (rows.push(row) === ROWS_PER_INSERT) {
      await insert(rows.splice(0));
    }
  }
  if (rows.length > 0) {
    await insert(rows);
  }
};

// PostgreSQL builds an index in half the time that it takes to fill one row by
// row. Gives the statements that put them back.
const dropPlainIndexes = async db => {
  const { rows } = await sql`
    select indexname, indexdef from pg_indexes
    where schemaname = current_schema() and tablename = any(${TABLES})
    and indexdef like 'CREATE INDEX%'`.execute(db);
  for (const { indexname } of rows) {
    await db.schema.dropIndex(indexname).execute();
  }
  return rows.map(({ indexdef }) => sql.raw(indexdef));
};

// One snapshot of `source` in one transaction of `target`, in either dialect.
export const copyTables = (source, target) =>
  source.read(from =>
    target.write(async to => {
      const rebuilds =
        target.dialect === 'postgres' ? await dropPlainIndexes(to) : [];
      for (const table of TABLES) {
        await copyTable(table, from, to);
      }
      for (const statement of rebuilds) {
        await statement.execute(to);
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
