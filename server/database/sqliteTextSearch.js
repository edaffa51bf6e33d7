import { sql } from 'kysely';
import { countCharacters } from '../../contract/fields.js';
import { fromIso } from '../times.js';
import { readPage } from './paging.js';
import { holdsTerms } from './textSearch.js';

const TRIGRAM_LENGTH = 3;
// Text that starts this many trigrams is common, and needs no index.
const MOST_TRIGRAMS = 300;
// For those that the other filters turn away.
const SPARE_MATCHES = 1000;
const LAST_CHARACTER = '\u{10ffff}';

// Steps from one trigram to the next, without reading where each occurs.
const trigramsStartingWith = async (db, index, text) => {
  const firstFrom = start =>
    sql`(select term from ${sql.table(`${index}Trigrams`)} where term >= ${start} limit 1)`;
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
const indexQueryOf = async (db, index, term) => {
  const phrases =
    countCharacters(term) < TRIGRAM_LENGTH
      ? await trigramsStartingWith(db, index, term)
      : [term];
  const anyPhrase = phrases
    .map(phrase => `"${phrase.replaceAll('"', '""')}"`)
    .join(' OR ');
  return phrases.length < MOST_TRIGRAMS ? `(${anyPhrase || '""'})` : null;
};

const newestMatches = async (db, index, queries, most) => {
  const table = sql.table(index);
  const { rows } = await sql`
    select "taskId" from ${table}
    cross join "taskTextKeys" on "taskTextKeys"."id" = ${table}.rowid
    where ${table} match ${queries.join(' AND ')}
    order by ${table}.rowid desc
    limit ${most}`.execute(db);
  return rows.map(row => row.taskId);
};

// A cross join makes SQLite start from the ids.
const tasksAmong = (db, ids) =>
  db
    .selectFrom(sql`json_each(${JSON.stringify(ids)})`.as('found'))
    .crossJoin('tasks')
    .whereRef('tasks.id', '=', 'found.value');

const reachesBackTo = async (tasks, companyId, time) =>
  Boolean(
    time &&
    (await tasks
      .select('tasks.id')
      .where('companyId', '=', companyId)
      .where('createdAt', '<', fromIso(time))
      .limit(1)
      .executeTakeFirst()),
  );

// The index gives the newest matches: all of them, or enough for a page that is
// newest first. Otherwise the text is common enough to find by reading on.
export const searchTasks = async (db, search, refine, paging) => {
  const pageOf = tasks =>
    readPage(refine(tasks.where(holdsTerms(search))), paging);
  const index = search.ofRecipient ? 'taskTextOfRecipient' : 'taskText';
  const queries = (
    await Promise.all(search.terms.map(term => indexQueryOf(db, index, term)))
  ).filter(Boolean);
  if (queries.length > 0) {
    const most = paging.page * paging.limit + SPARE_MATCHES;
    const ids = await newestMatches(db, index, queries, most);
    const newest = tasksAmong(db, ids);
    const page = await pageOf(newest);
    const isEnough =
      ids.length < most ||
      (paging.by === 'created' &&
        (page.hasMore ||
          (await reachesBackTo(newest, search.companyId, paging.from))));
    if (isEnough) {
      return page;
    }
  }
  return pageOf(db.selectFrom('tasks'));
};
