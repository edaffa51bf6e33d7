import { plainText } from './plainText.js';

// Accents of Latin, Greek and Cyrillic, and the optional vowels of Hebrew and
// Arabic. The marks of other scripts are letters in their own right.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const UNACCENTED = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(UNACCENTED).join('')}]`, 'g');

// "St" may be either of two words, so all three get one spelling.
const SPELLINGS = new Map(
  Object.entries({
    street: 'st saint',
    road: 'rd',
    avenue: 'ave av',
    boulevard: 'blvd bd',
    drive: 'dr',
    lane: 'ln',
    place: 'pl',
    court: 'ct',
    square: 'sq',
    highway: 'hwy',
    unit: 'flat apt apartment suite',
  }).flatMap(([word, others]) => others.split(' ').map(other => [other, word])),
);

const HOUSE_NUMBER = /^\d{1,8}(?:\p{L}|bis|ter)?$/u;
// "12 A" is 12A, but "12 N Main St" and "12 O Connell St" are number 12.
const LOOSE_SUFFIX = /\b(\d{1,4}) (bis|ter|(?![nswo])[a-zа-я])(?= |$)/gu;
// Scripts without spaces put the number straight against the street.
const SCRIPT_EDGE = /(?<=\d)(?=\p{Lo})|(?<=\p{Lo})(?=\d)/gu;

const fold = text =>
  plainText(text.replace(/['’‘`´ʼºª°]/g, ''))
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(SPECIAL_LETTER, letter => UNACCENTED[letter])
    .replace(SCRIPT_EDGE, ' ');

const wordsOf = part =>
  (part.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [])
    .join(' ')
    .replace(LOOSE_SUFFIX, '$1$2')
    .split(' ')
    .filter(Boolean)
    .map(word => SPELLINGS.get(word) ?? word.replace(/str$/, 'strasse'));

export const isNumber = word => HOUSE_NUMBER.test(word);

export const couldBePostcode = word => /^\d{4}/.test(word);
export const namesNoHouse = ({ numbers }) => numbers.every(couldBePostcode);

const withoutUnit = words =>
  words.filter(
    (word, at) =>
      word !== 'unit' && !(words[at - 1] === 'unit' && /\d|^.$/.test(word)),
  );

// A long number is a house's in "1600 Broadway" and in "Depot, 1600 Main St",
// and a postcode in "Rathaus, 10115 Berlin" and "Town Hall, Salem OR 97301".
const firstNumbers = (words, isFirstPart) => {
  const start = words.findIndex(
    (word, at) =>
      isNumber(word) &&
      (isFirstPart || !couldBePostcode(word) || (at === 0 && words.length > 2)),
  );
  if (start < 0) {
    return [];
  }
  const end = words.findIndex(
    (word, at) => at > start && (!isNumber(word) || couldBePostcode(word)),
  );
  return words.slice(start, end < 0 ? undefined : end);
};

// An address as it is compared, whatever its case, accents and punctuation:
//   words    all of them, in order
//   parts    the words between commas, without any flat or unit
//   line     the part that holds the house number
//   numbers  that house number: ['12a'], ['63', '64'] or []
export const readAddress = text => {
  const allParts = fold(text.replace(/[\r\n]+/g, ','))
    .split(/[,;،、]/)
    .map(wordsOf);
  const parts = allParts.map(withoutUnit).filter(part => part.length > 0);
  const numbered = parts.map((part, at) => firstNumbers(part, at === 0));
  const at = numbered.findIndex(numbers => numbers.length > 0);
  return {
    words: allParts.flat(),
    parts,
    line: parts[at] ?? [],
    numbers: numbered[at] ?? [],
  };
};

// PostgreSQL refuses an index entry over 2,700 bytes.
const LONGEST_KEY = 600;

// The columns by which an address is stored and found. The key has no spaces,
// so that "Saint-Denis", "Saint Denis" and "SaintDenis" are one.
export const addressKey = text => {
  const { words, numbers } = readAddress(text);
  return {
    houseNumber: numbers[0] ?? '',
    searchKey: words
      .join(' ')
      .replace(/(?<!\d) | (?!\d)/g, '')
      .slice(0, LONGEST_KEY)
      .toWellFormed(),
  };
};
