import { sql } from 'kysely';
import { countCharacters } from '../../contract/fields.js';
import { tasksContaining } from './textSearch.js';

const TRIGRAM_LENGTH = 3;
// Text that starts this many trigrams is common, and needs no index.
const MOST_TRIGRAMS = 300;
const MOST_MATCHES = 1000;
const LAST_CHARACTER = '\u{10ffff}';

// Steps from one trigram to the next, without reading where each occurs.
const trigramsStartingWith = async (db, text) => {
  const firstFrom = start =>
    sql`(select term from "taskTextTrigrams" where term >= ${start} limit 1)`;
  const isWanted = sql`trigram < ${text + LAST_CHARACTER}`;
  const { rows } = await sql`
    with recursive found (trigram) as (
      select ${firstFrom(text)}
      union all
      select ${firstFrom(sql`trigram || ' '`)} from found where ${isWanted}
    )
    select trigram from found where ${isWanted} limit ${MOST_TRIGRAMS}`.execute(
    db,
  );
  return rows.map(row => row.trigram);
};

const newestMatches = async (db, phrases) => {
  const anyPhrase = phrases
    .map(phrase => `"${phrase.replaceAll('"', '""')}"`)
    .join(' OR ');
  const { rows } = await sql`
    select "taskId" from "taskText"
    cross join "taskTextKeys" on "taskTextKeys"."id" = "taskText".rowid
    where "taskText" match ${anyPhrase || '""'}
    order by "taskText".rowid desc
    limit ${MOST_MATCHES}`.execute(db);
  return rows.map(row => row.taskId);
};

// A cross join makes SQLite start from the ids.
const tasksAmong = (db, ids) =>
  db
    .selectFrom(sql`json_each(${JSON.stringify(ids)})`.as('found'))
    .crossJoin('tasks')
    .whereRef('tasks.id', '=', 'found.value');

// The index gives the newest matches, which mostly fill the page. If filters
// or paging use them up, the text is common enough to find by reading on.
export const searchTasks = async (db, text, pageOf) => {
  const phrases =
    countCharacters(text) < TRIGRAM_LENGTH
      ? await trigramsStartingWith(db, text)
      : [text];
  if (phrases.length < MOST_TRIGRAMS) {
    const ids = await newestMatches(db, phrases);
    const page = await pageOf(tasksAmong(db, ids));
    if (page.hasMore || ids.length < MOST_MATCHES) {
      return page;
    }
  }
  return pageOf(tasksContaining(db, text));
};
