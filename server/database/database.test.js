import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { createStorage } from '../testing/index.js';
import { publish } from './publish.js';
import { openDatabase } from './index.js';

let storage;
let database;
before(async () => {
  storage = await createStorage();
  database = await openDatabase(storage);
  await database.listen();
});
after(async () => {
  await database.close();
  await storage.remove();
});

const insert = (trx, tokenHash) =>
  trx.insertInto('setupLinks').values({ tokenHash }).execute();
const stored = async (db, prefix) =>
  (
    await db
      .selectFrom('setupLinks')
      .select('tokenHash')
      .where('tokenHash', 'like', `${prefix}%`)
      .orderBy('tokenHash')
      .execute()
  ).map(row => row.tokenHash);

test('a write that fails takes back its own rows and changes, and no others', async () => {
  const heard = [];
  database.changes.on('message', message => heard.push(message.name));
  const write = name =>
    database.write(async trx => {
      await insert(trx, name);
      publish(trx, { name });
      assert.doesNotMatch(name, /a[02]/);
    });
  const outcomes = await Promise.allSettled(
    ['a0', 'a1', 'a2', 'a3'].map(write),
  );
  assert.deepEqual(
    outcomes.map(one => one.status),
    ['rejected', 'fulfilled', 'rejected', 'fulfilled'],
  );
  await write('a4');
  while (!heard.includes('a4')) {
    await once(database.changes, 'message');
  }
  assert.deepEqual(await stored(database.db, 'a'), ['a1', 'a3', 'a4']);
  assert.deepEqual(heard.sort(), ['a1', 'a3', 'a4']);
});

test('readers see no uncommitted write, and a snapshot no later one', async () => {
  await database.write(async trx => {
    await insert(trx, 'b1');
    assert.deepEqual(await stored(database.db, 'b'), []);
  });
  await database.read(async snapshot => {
    await stored(snapshot, 'b');
    await database.write(trx => insert(trx, 'b2'));
    assert.deepEqual(await stored(snapshot, 'b'), ['b1']);
  });
  assert.deepEqual(await stored(database.slowDb, 'b'), ['b1', 'b2']);
});

test('every commit is synced to disk', async () => {
  const [query, expected] = {
    sqlite: [
      sql`select synchronous from pragma_synchronous`,
      { synchronous: 2 },
    ],
    postgres: [sql`show synchronous_commit`, { synchronous_commit: 'on' }],
  }[database.dialect];
  assert.deepEqual((await database.write(trx => query.execute(trx))).rows, [
    expected,
  ]);
});

test('writers on separate connections wait for each other', async () => {
  const second = await openDatabase(storage);
  await Promise.all(
    [database, second, database, second].map((one, index) =>
      one.write(trx => insert(trx, `c${index}`)),
    ),
  );
  await second.close();
  assert.equal((await stored(database.db, 'c')).length, 4);
});
