import { sql } from 'kysely';

const required = column => column.notNull();

const KEEP_ORIGINAL = `insert into "taskOriginals"
  ("taskId", "companyId", "reference", "recipientName", "address", "dueAt")
  values (old."id", old."companyId", old."reference", old."recipientName", old."address",
    coalesce(old."windowStart", old."windowEnd", old."createdAt"))
  on conflict do nothing`;
const ON_EDIT = `create trigger "taskOriginalsInsert"
  after update of "reference", "recipientName", "address", "windowStart", "windowEnd"
  on "tasks" for each row`;

const TRIGGER = {
  postgres: [
    `create function "keepTaskOriginal"() returns trigger language plpgsql
    as $$ begin ${KEEP_ORIGINAL}; return null; end $$`,
    `${ON_EDIT} execute function "keepTaskOriginal"()`,
  ],
  sqlite: [`${ON_EDIT} begin ${KEEP_ORIGINAL}; end`],
};

const PREVIOUS = { postgres: '"previous"::json', sqlite: '"previous"' };

// The first event that changed a field holds the value that it began with.
const originalsOfEditedTasks = dialect => {
  const first = (field, type = 'text') => {
    const edits = `from "taskEvents" where "taskId" = "tasks"."id"
      and ${PREVIOUS[dialect]} -> '${field}' is not null`;
    return `case when exists (select 1 ${edits})
      then (select cast(${PREVIOUS[dialect]} ->> '${field}' as ${type})
        ${edits} order by "position" limit 1)`;
  };
  const text = field => `${first(field)} else "${field}" end`;
  const time = field =>
    dialect === 'postgres'
      ? `round(extract(epoch from ${first(field, 'timestamptz')}
          else to_timestamp("${field}" / 1000.0) end) * 1000)`
      : `round(unixepoch(${first(field)}
          else datetime("${field}" / 1000.0, 'unixepoch', 'subsec') end, 'subsec') * 1000)`;
  return `insert into "taskOriginals"
    ("taskId", "companyId", "reference", "recipientName", "address", "dueAt")
    select "id", "companyId", ${text('reference')}, ${text('recipientName')}, ${text('address')},
      coalesce(${time('windowStart')}, ${time('windowEnd')}, "createdAt")
    from "tasks"
    where "id" in (select "taskId" from "taskEvents" where "kind" = 'edited')`;
};

// What an edited task was first entered as, which imports match rows against.
// A task that was never edited has no row here.
const createTaskOriginals = async (db, dialect) => {
  await db.schema
    .createTable('taskOriginals')
    .addColumn('taskId', 'text', column =>
      column.notNull().primaryKey().references('tasks.id'),
    )
    .addColumn('companyId', 'text', required)
    .addColumn('reference', 'text', required)
    .addColumn('recipientName', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('dueAt', 'bigint', required)
    .execute();
  for (const statement of [
    originalsOfEditedTasks(dialect),
    'create index "taskOriginalsByReference" on "taskOriginals" ("companyId", (lower("reference")))',
    'create index "taskOriginalsByDue" on "taskOriginals" ("companyId", "dueAt")',
    ...TRIGGER[dialect],
  ]) {
    await sql.raw(statement).execute(db);
  }
};

// The columns that an admin chose for files with one header row, as JSON.
const createImportColumns = db =>
  db.schema
    .createTable('importColumns')
    .addColumn('companyId', 'text', column =>
      column.notNull().references('companies.id'),
    )
    .addColumn('headerHash', 'text', required)
    .addColumn('columns', 'text', required)
    .addPrimaryKeyConstraint('importColumnsKey', ['companyId', 'headerHash'])
    .execute();

export const TABLES = ['taskOriginals', 'importColumns'];

export const addOrders = async (db, dialect) => {
  await db.schema
    .alterTable('photos')
    .addColumn('fromGallery', 'bigint', column => column.notNull().defaultTo(0))
    .execute();
  await createTaskOriginals(db, dialect);
  await createImportColumns(db);
};
