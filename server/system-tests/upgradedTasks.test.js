import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { TABLES as FIRST_TABLES } from '../database/migrations/001-first-tables.js';
import { MIGRATIONS } from '../database/migrations/index.js';
import { openPostgres } from '../database/postgres.js';
import { sqlitePath } from '../database/sqlite.js';
import { outcomesOf, previewImport } from '../imports/testing/imports.js';
import {
  bodyOf,
  createStorage,
  signInAdmin,
  startServer,
} from '../testing/index.js';
import { owned, rowsOf } from './testing/support.js';

const DISPATCHER = {
  email: 'dispatch@example.com',
  password: 'a long admin passphrase',
};
const TASK_TABLES = [
  'tasks',
  'taskEvents',
  'agentEvents',
  'lostTasks',
  'photos',
  'lateActions',
  'idempotencyKeys',
];

// As 1.0.0 kept a completion by the agent who had lost the task.
const LATE_COMPLETION = `
  insert into lateActions
  select id, 'late', (select agentId from lostTasks where taskId = id), 'complete', 'In the porch', updatedAt, updatedAt
  from tasks where reference = 'REASSIGNED';
  update photos set taskId = (select taskId from lateActions where id = 'late') where state = 'late';
  update tasks set hasLateWork = 1 where reference = 'REASSIGNED'`;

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

// A database as 1.0.0 left it, and its rows.
const firstFormatStorage = async (t, changes = LATE_COMPLETION) => {
  const storage = await owned(t, createStorage());
  await cp(
    join(import.meta.dirname, 'testing', 'first-format'),
    storage.dataDir,
    { recursive: true },
  );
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

test('an upgrade in place keeps every value of every task', async t => {
  const { storage, tables } = await firstFormatStorage(t);
  const upgraded = await rowsOf(storage);
  for (const table of TASK_TABLES) {
    const columns = Object.keys(tables[table][0]).filter(
      name => name !== 'stage',
    );
    const textsOf = rows =>
      rows.map(row => JSON.stringify(row, columns)).sort();
    assert.deepEqual(
      textsOf(upgraded[table].map(text => JSON.parse(text))),
      textsOf(tables[table]),
    );
  }
});

test('late work from before the upgrade is in To check, and can be accepted', async t => {
  const server = await startServer((await firstFormatStorage(t)).storage);
  try {
    const admin = await signInAdmin(server, DISPATCHER);
    const references = async query =>
      (await bodyOf(admin.get(`/admin/tasks?${query}`))).tasks.map(
        task => task.reference,
      );
    assert.deepEqual(await references('status=active'), [
      'UNASSIGNED',
      'REASSIGNED',
      'STARTED',
    ]);
    assert.deepEqual(await references('toCheck=true'), [
      'REASSIGNED',
      'CANCELLED',
    ]);

    const { toCheck } = await bodyOf(admin.get('/admin/board?timeZone=UTC'));
    const { id, lateWork } = toCheck.tasks.find(task => task.reportedDone);
    const [{ agentId }] = lateWork.actions;
    const { status, completionNote, photos } = await bodyOf(
      admin.post(`/admin/tasks/${id}/accept`, { agentId }),
    );
    assert.deepEqual([status, completionNote], ['completed', 'In the porch']);
    await bodyOf(admin.get(photos[0].storageUrl));
  } finally {
    await server.stop();
  }
});

test('an import knows a task that was edited before the upgrade as first entered', async t => {
  const edit = `
    update taskEvents set kind = 'edited',
      previous = '{"reference":"A1","address":"1 Quay","windowStart":"2031-05-20T09:00:00.000Z"}'
    where position = 0 and taskId = (select id from tasks where reference = 'UNASSIGNED')`;
  const server = await startServer((await firstFormatStorage(t, edit)).storage);
  try {
    const admin = await signInAdmin(server, DISPATCHER);
    const file = `Ref,Name,Address,Date
A1,Ann,1 Quay,2031-05-20
A1,Ann,1 Quay,2031-05-21`;
    assert.deepEqual(outcomesOf(await previewImport({ admin }, file)), [
      'duplicate',
      'new',
    ]);
  } finally {
    await server.stop();
  }
});
