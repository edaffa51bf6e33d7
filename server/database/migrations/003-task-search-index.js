// Every run of one, two or three characters, hashed because integers are
// quicker to index. Unlike pg_trgm, it takes any script in any locale.
const CREATE_FUNCTION = `create function "textGrams"(text) returns integer[]
  language plpgsql immutable parallel safe as $$
  declare characters text[] := string_to_array($1, null);
  begin
    return (
      select array_remove(
        array_agg(hashtext(a)) || array_agg(hashtext(a || b)) || array_agg(hashtext(a || b || c)),
        null)
      from (select unnest(characters) a, unnest(characters[2:]) b, unnest(characters[3:]) c) runs);
  end $$`;

const weekOf = time => `(array[${time} >> 29])`;
const line = number => `split_part("searchText", chr(10), ${number})`;

// PostgreSQL tries the columns in this order, so those of the weeks come first.
// The fifth and sixth lines are the recipient's. A search reads the list of
// pending entries many times, so that is kept to half its usual size.
const CREATE_INDEX = `create index "tasksBySearch" on "tasks" using gin (
  ${weekOf('"createdAt"')},
  ${weekOf('coalesce("windowStart", "windowEnd", "createdAt")')},
  ${weekOf('"completedAt"')},
  "textGrams"(${line(5)} || chr(10) || ${line(6)}),
  "textGrams"("searchText"),
  (array["companyId"]))
  with (gin_pending_list_limit = 2048)`;

const withoutFirstLine = text =>
  `substr(${text}, instr(${text}, char(10)) + 1)`;
const withoutLastLine = text =>
  `rtrim(${text}, replace("searchText", char(10), ''))`;
// Padded, so that every character starts a trigram.
const RECIPIENT_TEXT = `${withoutLastLine([1, 2, 3, 4].reduce(withoutFirstLine, '"searchText"'))} || char(10)`;
const INDEX_RECIPIENTS = `insert or replace into "taskTextOfRecipient" (rowid, "text")
  select "taskTextKeys"."id", ${RECIPIENT_TEXT}
  from "taskTextKeys" cross join "tasks" on "tasks"."id" = "taskId"`;

// Like "taskText", for the recipient's name and phone alone.
const CREATE_RECIPIENT_TEXT = [
  `create virtual table "taskTextOfRecipient" using fts5(
    "text", content='', contentless_delete=1, tokenize='trigram case_sensitive 1')`,
  `insert into "taskTextOfRecipient" ("taskTextOfRecipient", rank) values ('pgsz', 500)`,
  'create virtual table "taskTextOfRecipientTrigrams" using fts5vocab("taskTextOfRecipient", instance)',
  INDEX_RECIPIENTS,
  `create trigger "taskTextOfRecipientInsert" after insert on "taskTextKeys" begin
    ${INDEX_RECIPIENTS} where "taskId" = new."taskId";
  end`,
  `create trigger "taskTextOfRecipientUpdate" after update of "searchText" on "tasks"
  when new."searchText" <> old."searchText" begin
    ${INDEX_RECIPIENTS} where "taskId" = new."id";
  end`,
];

export const TASK_SEARCH_INDEX = {
  postgres: [
    'drop index "tasksByText"',
    CREATE_FUNCTION,
    CREATE_INDEX,
    // Or the planner knows nothing of the new columns until a tenth of the tasks change.
    'analyze "tasks"',
  ],
  sqlite: CREATE_RECIPIENT_TEXT,
};
