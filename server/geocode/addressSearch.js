import { sql } from 'kysely';
import { fileMatch, partMatch } from './addressMatch.js';
import { ADDRESS_FILE, addressesOf, EARLIER_TASK } from './addressTable.js';
import {
  isNumber,
  namesNoHouse,
  readAddress,
  UNSPACED_TEXT,
} from '../addressWords.js';
import { addressToSave, readFlatBeforeHouse } from './flats.js';

const MOST_CANDIDATES = 60;
const MOST_WORDS = 12;
const MOST_NUMBERS = 4;
const FEWEST_CHARACTERS = 2;
// The text index can only find words of three characters or more.
const INDEXED_WORD = /.{3}/u;
const KEY_LENGTH = sql`length("searchKey")`;

// Words hold only letters and digits, so nothing in them needs escaping.
const keyHas = word => sql`"searchKey" like ${`%${word}%`}`;
const keyHasAll = words => sql.join(words.map(keyHas), sql` and `);

const candidatesOf = (db, companyId, source) =>
  addressesOf(db, companyId, source)
    .select(['label', 'lat', 'lng', 'source'])
    .limit(MOST_CANDIDATES);

const withAllWords = (query, words) =>
  query.where(keyHasAll(words)).orderBy(KEY_LENGTH).execute();

// Text without spaces is looked for two characters at a time.
const piecesOf = word =>
  word.match(UNSPACED_TEXT) ? word.match(/.{1,2}/gu) : word;

const withMostWords = (query, words) => {
  const lengthsFound = words
    .flatMap(piecesOf)
    .slice(0, MOST_WORDS)
    .map(
      word =>
        sql`(case when ${keyHas(word)} then ${sql.lit(word.length)} else 0 end)`,
    );
  return query
    .orderBy(sql.join(lengthsFound, sql` + `), 'desc')
    .orderBy(KEY_LENGTH)
    .execute();
};

// Unsorted, so that a common word costs no more than a rare one.
const pinnedAtOtherHouses = (db, companyId, words, numbers) => {
  const pinned = candidatesOf(db, companyId, EARLIER_TASK);
  const wanted = query =>
    query.where(keyHasAll(words)).where('houseNumber', 'not in', numbers);
  if (!words.some(word => INDEXED_WORD.test(word))) {
    return wanted(pinned).execute();
  }
  const keys = wanted(db.selectFrom('pinnedText'))
    .select(['houseNumber', 'searchKey'])
    .where('companyId', '=', companyId)
    .limit(MOST_CANDIDATES);
  return withAllWords(
    pinned.where(sql`("houseNumber", "searchKey")`, 'in', keys),
    words,
  );
};

const matching = (rows, text, match) =>
  rows
    .map(row => {
      const stored = readAddress(row.label);
      return { row, score: match(readAddress(text, stored.words), stored) };
    })
    .filter(({ score }) => score > 0)
    .sort((one, other) => other.score - one.score)
    .map(({ row }) => ({ ...row, address: addressToSave(text, row.label) }));

// The primary key narrows a city to the few thousand rows that share a house
// number. The database picks the likeliest of those, and the rules of
// addressMatch.js have the last word.
const findAsWritten = async (db, companyId, text) => {
  const typed = readAddress(text);
  if (typed.words.join('').length < FEWEST_CHARACTERS) {
    return [];
  }
  const words = typed.words.slice(0, MOST_WORDS);
  const numbers =
    typed.numbers.length > 0
      ? typed.line.filter(isNumber).slice(0, MOST_NUMBERS)
      : [''];

  const search = async (source, match, others = []) => {
    const all = candidatesOf(db, companyId, source);
    const sameNumber = all.where('houseNumber', 'in', numbers);
    const whole = await withAllWords(sameNumber, words);
    const found = matching([...whole, ...others], text, match);
    return found.length > 0
      ? found
      : matching(await withMostWords(sameNumber, words), text, match);
  };
  const otherHouses = namesNoHouse(typed)
    ? await pinnedAtOtherHouses(db, companyId, words, numbers)
    : [];
  return [
    ...(await search(EARLIER_TASK, partMatch, otherHouses)),
    ...(await search(ADDRESS_FILE, fileMatch)),
  ];
};

export const findAddresses = async (db, companyId, text) => {
  const found = await findAsWritten(db, companyId, text);
  const asFlat = found.length === 0 && readFlatBeforeHouse(text);
  return asFlat
    ? (await findAsWritten(db, companyId, asFlat.text)).filter(asFlat.fits)
    : found;
};
