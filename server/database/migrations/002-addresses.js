import { sql } from 'kysely';

const required = column => column.notNull();

// "pinnedText" finds an earlier task's address by any part of its key. It may
// still list a deleted one, so it is only ever read through "addresses".
const TEXT_INDEX = {
  postgres: [
    `create index "addressesByText" on "addresses"
    using gin ("searchKey" gin_trgm_ops) where "source" = 'earlier_task'`,
    `create view "pinnedText" as
    select "companyId", "houseNumber", "searchKey" from "addresses"
    where "source" = 'earlier_task'`,
  ],
  sqlite: [
    `create virtual table "pinnedText" using fts5(
      "companyId" unindexed, "houseNumber" unindexed, "searchKey",
      tokenize='trigram', detail=none, columnsize=0)`,
    `insert into "pinnedText" ("pinnedText", rank) values ('pgsz', 500)`,
    `create trigger "pinnedTextInsert" after insert on "addresses"
    when new."source" = 'earlier_task' begin
      insert into "pinnedText" values (new."companyId", new."houseNumber", new."searchKey");
    end`,
  ],
};

const createTable = (db, dialect) =>
  db.schema
    .createTable('addresses')
    .addColumn('companyId', 'text', column =>
      column.notNull().references('companies.id'),
    )
    .addColumn('source', 'text', required)
    .addColumn('houseNumber', 'text', required)
    .addColumn('searchKey', 'text', required)
    .addColumn('label', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('importId', 'text')
    .addPrimaryKeyConstraint('addressesKey', [
      'companyId',
      'source',
      'houseNumber',
      'searchKey',
    ])
    .modifyEnd(dialect === 'sqlite' ? sql`without rowid` : sql``)
    .execute();

export const createAddresses = async (db, dialect) => {
  await createTable(db, dialect);
  for (const statement of TEXT_INDEX[dialect]) {
    await sql.raw(statement).execute(db);
  }
};
