import assert from 'node:assert/strict';
import { stat } from 'node:fs/promises';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createStorage } from '../testing/index.js';
import { usingDatabase } from './index.js';
import { sqlitePath } from './sqlite.js';

const BYTES = 4_000_000;

test('the log is copied into the database long before it is full, by a thread that cannot write', async t => {
  const { dataDir, remove } = await createStorage();
  t.after(remove);
  await usingDatabase({ dataDir }, async ({ write, slowDb }) => {
    const insert = (db, tokenHash) =>
      db
        .insertInto('setupLinks')
        .values({ tokenHash })
        .returningAll()
        .execute();
    await write(trx => insert(trx, 'x'.repeat(BYTES)));
    await setImmediate();
    // The thread takes its queries in turn, so the copy is over after this one.
    await assert.rejects(insert(slowDb, 'y'), { code: 'SQLITE_READONLY' });
    assert.ok((await stat(sqlitePath(dataDir))).size > BYTES);
  });
});
