import { EventEmitter } from 'node:events';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { TABLES as FIRST_TABLES } from '../../database/migrations/001-first-tables.js';
import { MIGRATIONS } from '../../database/migrations/index.js';
import { openPostgres } from '../../database/postgres.js';
import { sqlitePath } from '../../database/sqlite.js';
import { createStorage } from '../../testing/index.js';
import { owned } from './support.js';

// A backup that version 1.0.0 made of addWorkday. Never remake it: it is what
// each later migration is tried on.
export const FIRST_FORMAT = join(import.meta.dirname, 'first-format');
export const DISPATCHER = {
  email: 'dispatch@example.com',
  password: 'a long admin passphrase',
};
export const ANA = {
  loginId: '+447400123456',
  password: 'an agent passphrase',
};

const fillPostgres = async (databaseUrl, tables) => {
  const database = openPostgres(databaseUrl, new EventEmitter());
  const fill = async trx => {
    await sql`create table "migrations" ("number" integer primary key)`.execute(
      trx,
    );
    for (const migration of MIGRATIONS.slice(0, tables.migrations.length)) {
      await migration(trx, 'postgres');
    }
    for (const [table, rows] of Object.entries(tables)) {
      for (const row of rows) {
        await trx.insertInto(table).values(row).execute();
      }
    }
  };
  await database.write(fill).finally(database.close);
};

// A database as 1.0.0 left it after the SQL in `changes`, and its rows.
export const firstFormatStorage = async (t, changes) => {
  const storage = await owned(t, createStorage());
  await cp(FIRST_FORMAT, storage.dataDir, { recursive: true });
  const file = new Sqlite(sqlitePath(storage.dataDir)).exec(changes);
  const tables = Object.fromEntries(
    [...FIRST_TABLES, 'addresses', 'migrations'].map(table => [
      table,
      file.prepare(`select * from ${table}`).all(),
    ]),
  );
  file.close();
  if (storage.databaseUrl) {
    await fillPostgres(storage.databaseUrl, tables);
  }
  return { storage, tables };
};
