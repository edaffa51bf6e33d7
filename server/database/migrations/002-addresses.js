import { sql } from 'kysely';

const required = column => column.notNull();

export const createAddresses = (db, dialect) =>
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
