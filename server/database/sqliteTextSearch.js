import { sql } from 'kysely';
import { countCharacters } from '../../contract/fields.js';
import { readPage } from './paging.js';
import { containing } from './textSearch.js';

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

// What the index is asked for one term, or null if the term is too common.
const indexQueryOf = async (db, term) => {
  const phrases =
    countCharacters(term) < TRIGRAM_LENGTH
      ? await trigramsStartingWith(db, term)
      : [term];
  const anyPhrase = phrases
    .map(phrase => `"${phrase.replaceAll('"', '""')}"`)
    .join(' OR ');
  return phrases.length < MOST_TRIGRAMS ? `(${anyPhrase || '""'})` : null;
};

const newestMatches = async (db, queries) => {
  const { rows } = await sql`
    select "taskId" from "taskText"
    cross join "taskTextKeys" on "taskTextKeys"."id" = "taskText".rowid
    where "taskText" match ${queries.join(' AND ')}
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

// The index gives the newest matches: all of them, or enough for a page that is
// newest first. Otherwise the text is common enough to find by reading on.
export const searchTasks = async (db, search, refine, paging) => {
  const pageOf = tasks =>
    readPage(refine(tasks.$call(containing(search))), paging);
  const queries = (
    await Promise.all(search.terms.map(term => indexQueryOf(db, term)))
  ).filter(Boolean);
  if (queries.length > 0) {
    const ids = await newestMatches(db, queries);
    const page = await pageOf(tasksAmong(db, ids));
    if (
      ids.length < MOST_MATCHES ||
      (page.hasMore && paging.by === 'created')
    ) {
      return page;
    }
  }
  return pageOf(db.selectFrom('tasks'));
};
