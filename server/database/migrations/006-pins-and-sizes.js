import { sql } from 'kysely';
import { addressKey } from '../../addressWords.js';

const ROWS_AT_ONCE = 1000;
const ADDRESS_KEY = ['companyId', 'source', 'houseNumber', 'searchKey'];

const required = column => column.notNull();

const columnsOf = key => sql`(${sql.join(key.map(sql.ref))})`;
const valuesOf = (key, row) =>
  sql`(${sql.join(key.map(column => row[column]))})`;

// Every row of `table`, a page at a time, in the order of the unique `key`.
async function* pagesOf(db, table, key) {
  const ordered = key
    .reduce((all, column) => all.orderBy(column), db.selectFrom(table))
    .selectAll()
    .limit(ROWS_AT_ONCE);
  let rows = await ordered.execute();
  while (rows.length > 0) {
    yield rows;
    rows = await ordered
      .where(columnsOf(key), '>', valuesOf(key, rows.at(-1)))
      .execute();
  }
}

// More spellings of an address share one key than did in format 2.
const rekeyAddresses = async db => {
  for await (const rows of pagesOf(db, 'addresses', ADDRESS_KEY)) {
    const moves = rows
      .map(from => ({ from, to: { ...from, ...addressKey(from.label) } }))
      .filter(({ from, to }) =>
        ADDRESS_KEY.some(column => from[column] !== to[column]),
      );
    if (moves.length > 0) {
      const oldKeys = moves.map(({ from }) => valuesOf(ADDRESS_KEY, from));
      await sql`with "old" as (values ${sql.join(oldKeys)}) delete from "addresses"
        where ${columnsOf(ADDRESS_KEY)} in (select * from "old")`.execute(db);
      await db
        .insertInto('addresses')
        .values(moves.map(({ to }) => to))
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
  }
};

const createTaskPins = (db, dialect) =>
  db.schema
    .createTable('taskPins')
    .addColumn('companyId', 'text', column =>
      column.notNull().references('companies.id'),
    )
    .addColumn('houseNumber', 'text', required)
    .addColumn('searchKey', 'text', required)
    .addColumn('taskNumber', 'bigint', required)
    .addColumn('label', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('pinnedAt', 'bigint', required)
    .addPrimaryKeyConstraint('taskPinsKey', [
      'companyId',
      'houseNumber',
      'searchKey',
      'taskNumber',
    ])
    .modifyEnd(dialect === 'sqlite' ? sql`without rowid` : sql``)
    .execute();

const GIVES_PIN = sql`"lat" is not null and "status" <> 'cancelled'`;

// Reading an address is the slow part, so each is read once, however many tasks have it.
const fillTaskPins = async db => {
  const run = statement => statement.execute(db);
  await run(sql`create temporary table "labels" ("label" text primary key)`);
  await run(sql`insert into "labels"
    select distinct "address" from "tasks" where ${GIVES_PIN} order by 1`);
  await run(sql`create temporary table "labelKeys"
    ("label" text primary key, "houseNumber" text, "searchKey" text)`);
  for await (const rows of pagesOf(db, 'labels', ['label'])) {
    await db
      .insertInto('labelKeys')
      .values(rows.map(({ label }) => ({ label, ...addressKey(label) })))
      .execute();
  }
  await run(sql`insert into "taskPins"
    select "companyId", "houseNumber", "searchKey", "number", "label", "lat", "lng", "createdAt"
    from "tasks" join "labelKeys" on "label" = "address"
    where ${GIVES_PIN} order by 1, 2, 3, 4`);
  await run(sql`drop table "labels"`);
  await run(sql`drop table "labelKeys"`);
};

// Where no task that stands has the pin on offer, it came from a cancelled one.
const PINS_OF_ADDRESS = `from "taskPins" where "taskPins"."companyId" = "addresses"."companyId"
  and "taskPins"."houseNumber" = "addresses"."houseNumber" and "taskPins"."searchKey" = "addresses"."searchKey"`;
const DROP_WITHDRAWN_PINS = `delete from "addresses"
  where "source" = 'earlier_task' and not exists (select 1 ${PINS_OF_ADDRESS})`;
const OFFER_STANDING_PINS = `update "addresses" set ("label", "lat", "lng") =
    (select "label", "lat", "lng" ${PINS_OF_ADDRESS} order by "pinnedAt" desc limit 1)
  where "source" = 'earlier_task' and not exists (select 1 ${PINS_OF_ADDRESS}
      and "taskPins"."lat" = "addresses"."lat" and "taskPins"."lng" = "addresses"."lng")`;

export const addPinsAndSizes = async (db, dialect) => {
  await rekeyAddresses(db);
  await createTaskPins(db, dialect);
  await fillTaskPins(db);
  await sql.raw(DROP_WITHDRAWN_PINS).execute(db);
  await sql.raw(OFFER_STANDING_PINS).execute(db);
  await db.schema.alterTable('photos').addColumn('bytes', 'bigint').execute();
  await db.schema
    .createIndex('photoSizes')
    .on('photos')
    .columns(['agentId', 'bytes', 'state'])
    .execute();
};
