import { sql } from 'kysely';
import { addressKey } from '../../addressWords.js';

const ROWS_AT_ONCE = 1000;
const ADDRESS_KEY = ['companyId', 'source', 'houseNumber', 'searchKey'];

const required = column => column.notNull();

// Every row of `query`, a page at a time, in the order of the unique `key`.
async function* pagesOf(query, key) {
  const ordered = key
    .reduce((all, column) => all.orderBy(column), query)
    .limit(ROWS_AT_ONCE);
  const after = row =>
    sql`(${sql.join(key.map(sql.ref))}) > (${sql.join(key.map(column => row[column]))})`;
  let rows = await ordered.execute();
  while (rows.length > 0) {
    yield rows;
    rows = await ordered.where(after(rows.at(-1))).execute();
  }
}

// More spellings of an address share one key than did in format 2.
const rekeyAddresses = async db => {
  for await (const rows of pagesOf(
    db.selectFrom('addresses').selectAll(),
    ADDRESS_KEY,
  )) {
    for (const row of rows) {
      const { companyId, source, houseNumber, searchKey } = row;
      const key = addressKey(row.label);
      if (key.houseNumber !== houseNumber || key.searchKey !== searchKey) {
        await db
          .insertInto('addresses')
          .values({ ...row, ...key })
          .onConflict(conflict => conflict.doNothing())
          .execute();
        await db
          .deleteFrom('addresses')
          .where(({ and }) =>
            and({ companyId, source, houseNumber, searchKey }),
          )
          .execute();
      }
    }
  }
};

const createTaskPins = async (db, dialect) => {
  await db.schema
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

  const pinned = db
    .selectFrom('tasks')
    .select([
      'id',
      'companyId',
      'number as taskNumber',
      'address as label',
      'lat',
      'lng',
      'createdAt as pinnedAt',
    ])
    .where('lat', 'is not', null)
    .where('status', '!=', 'cancelled');
  for await (const rows of pagesOf(pinned, ['id'])) {
    await db
      .insertInto('taskPins')
      .values(
        rows.map(({ id, ...row }) => ({ ...row, ...addressKey(row.label) })),
      )
      .execute();
  }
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
  await sql.raw(DROP_WITHDRAWN_PINS).execute(db);
  await sql.raw(OFFER_STANDING_PINS).execute(db);
  await db.schema.alterTable('photos').addColumn('bytes', 'bigint').execute();
};
