import { sql } from 'kysely';

// Padded, so that every character starts a trigram.
const INDEXED_TEXT = 'new."searchText" || char(10, 10)';

const STATEMENTS = {
  postgres: [
    'create extension if not exists pg_trgm',
    'create index "tasksByText" on "tasks" using gin ("searchText" gin_trgm_ops)',
  ],
  sqlite: [
    // FTS5 needs an integer key, and VACUUM may renumber a task's own rowid.
    'create table "taskTextKeys" ("id" integer primary key, "taskId" text not null unique)',
    `create virtual table "taskText" using fts5(
      "text", content='', contentless_delete=1, tokenize='trigram case_sensitive 1')`,
    // Every 64th new task pays for merging a set number of the index's pages.
    // Small pages keep that pause short.
    `insert into "taskText" ("taskText", rank) values ('pgsz', 500)`,
    'create virtual table "taskTextTrigrams" using fts5vocab("taskText", instance)',
    `create trigger "taskTextInsert" after insert on "tasks" begin
      insert into "taskTextKeys" ("taskId") values (new."id");
      insert into "taskText" (rowid, "text") values (last_insert_rowid(), ${INDEXED_TEXT});
    end`,
    `create trigger "taskTextUpdate" after update of "searchText" on "tasks"
    when new."searchText" <> old."searchText" begin
      update "taskText" set "text" = ${INDEXED_TEXT}
      where rowid = (select "id" from "taskTextKeys" where "taskId" = new."id");
    end`,
  ],
};

export const createTaskTextIndex = async (db, dialect) => {
  for (const statement of STATEMENTS[dialect]) {
    await sql.raw(statement).execute(db);
  }
};
