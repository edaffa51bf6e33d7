import { sql } from 'kysely';
import { fileMatch, partMatch } from './addressMatch.js';
import { ADDRESS_FILE, EARLIER_TASK } from './addressTable.js';
import { isNumber, namesNoHouse, readAddress } from './addressWords.js';

const MOST_CANDIDATES = 60;
const MOST_WORDS = 12;
const MOST_NUMBERS = 4;
const FEWEST_CHARACTERS = 2;

// Words hold only letters and digits, so nothing in them needs escaping.
const keyHas = word => sql`"searchKey" like ${`%${word}%`}`;

const addressesOf = (db, companyId, source) =>
  db
    .selectFrom('addresses')
    .select(['label', 'lat', 'lng', 'source'])
    .where('companyId', '=', companyId)
    .where('source', '=', source)
    .limit(MOST_CANDIDATES);

const withAllWords = (query, words) =>
  query
    .where(({ and }) => and(words.map(keyHas)))
    .orderBy(sql`length("searchKey")`)
    .execute();

const withMostWords = (query, words) =>
  query
    .orderBy(
      sql.join(
        words.map(
          word =>
            sql`(case when ${keyHas(word)} then ${sql.lit(word.length)} else 0 end)`,
        ),
        sql` + `,
      ),
      'desc',
    )
    .orderBy(sql`length("searchKey")`)
    .execute();

const matching = (rows, typed, match) =>
  rows
    .map(row => ({ row, score: match(typed, readAddress(row.label)) }))
    .filter(({ score }) => score > 0)
    .sort((one, other) => other.score - one.score)
    .map(({ row }) => row);

// The primary key narrows a city to the few thousand rows that share a house
// number. The database picks the likeliest of those, and the rules of
// addressMatch.js have the last word.
export const findAddresses = async (db, companyId, text) => {
  const typed = readAddress(text);
  if (typed.words.join('').length < FEWEST_CHARACTERS) {
    return [];
  }
  const words = typed.words.slice(0, MOST_WORDS);
  const numbers =
    typed.numbers.length > 0
      ? typed.line.filter(isNumber).slice(0, MOST_NUMBERS)
      : [''];

  const search = async (source, match, isAnyHouse) => {
    const all = addressesOf(db, companyId, source);
    const sameNumber = all.where('houseNumber', 'in', numbers);
    const whole = await withAllWords(isAnyHouse ? all : sameNumber, words);
    const found = matching(whole, typed, match);
    return found.length > 0
      ? found
      : matching(await withMostWords(sameNumber, words), typed, match);
  };
  return [
    ...(await search(EARLIER_TASK, partMatch, namesNoHouse(typed))),
    ...(await search(ADDRESS_FILE, fileMatch, false)),
  ];
};
