import { foldText } from '../contract/plainText.js';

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
    parkway: 'pkwy',
    circle: 'cir',
    close: 'cl',
    crescent: 'cres',
    gardens: 'gdns',
    terrace: 'tce',
    avenida: 'avda',
    unit: 'flat apt apartment suite',
  }).flatMap(([word, others]) => others.split(' ').map(other => [other, word])),
);

const HOUSE_NUMBER = /^\d{1,8}(?:\p{L}|bis|ter)?$/u;
// "12 A" is 12A, but "12 N Main St" and "12 O Connell St" are number 12.
const LOOSE_SUFFIX = /\b(\d{1,4}) (bis|ter|(?![nswo]|e )[a-zа-я])(?= |$)/gu;
// A number straight against a name. 34th, 12bis and LS14AB are single words.
const NUMBER_EDGE = /(?<=\d)(?=\p{Lo}|\p{L}{4})|(?<=\p{Lo}|\p{L}{3})(?=\d)/gu;
export const UNSPACED_TEXT =
  /[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Hang}\p{sc=Thai}]+/gu;
// 四丁目2番8号 is also written 4-2-8.
const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_BLOCK = /(?<!十)[一二三四五六七八九](?=丁目)/g;
const BLOCK_WORD = /(?<=\d)(?:丁目|番地?|号)/g;

const NUMBER_SIGN = /(?<=^| )(?:no|nr|num|number) (?=\d)/g;
const COMPASS = new Map(
  Object.entries({
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    ne: 'northeast',
    nw: 'northwest',
    se: 'southeast',
    sw: 'southwest',
  }),
);
const KINDS = new Set(SPELLINGS.values());
const INDOORS = /^(?:(?:floor|level|room|office) \S*\d\S*|\S+ floor)$/;

export const isKindOfStreet = word => KINDS.has(word) && word !== 'unit';
export const isNumber = word => HOUSE_NUMBER.test(word);

// A letter is a compass point only in "12 N Main St" and "Main St N".
const withCompassPoints = (word, at, words) =>
  ((isNumber(words[at - 1]) || isKindOfStreet(words[at - 1])) &&
    COMPASS.get(word)) ||
  word;

const wordsOf = part =>
  (part.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [])
    .join(' ')
    .replace(NUMBER_SIGN, '')
    .replace(LOOSE_SUFFIX, '$1$2')
    .split(' ')
    .filter(Boolean)
    .map(word => SPELLINGS.get(word) ?? word.replace(/str$/, 'strasse'))
    .map(withCompassPoints);

export const couldBePostcode = word => /^\d{4}/.test(word);
export const namesNoHouse = ({ numbers }) => numbers.every(couldBePostcode);

const isUnit = (word, at, words) =>
  words[at - 1] === 'unit' && /\d|^.$/.test(word);

const withoutUnit = words =>
  words.filter((word, at) => word !== 'unit' && !isUnit(word, at, words));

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

// Words hold only letters and digits, so nothing in them needs escaping.
const spacedAround = (text, words) => {
  const longestFirst = words.toSorted(
    (one, other) => other.length - one.length,
  );
  return words.length > 0
    ? text.replace(new RegExp(longestFirst.join('|'), 'g'), ' $& ')
    : text;
};

// An address as it is compared, whatever its case, accents and punctuation:
//   words    all of them, in order
//   parts    the words between commas, without any flat, floor or room
//   line     the part that holds the house number
//   numbers  that house number: ['12a'], ['63', '64'] or []
//   units    the number or letter of any flat or unit
// Text in a script without spaces is parted at any of `knownWords`.
export const readAddress = (text, knownWords = []) => {
  const allParts = foldText(text.replace(/[\r\n]+/g, ','))
    .replace(/\bc\/(?!o\b)/g, 'calle ')
    .replace(KANJI_BLOCK, digit => KANJI_DIGITS.indexOf(digit))
    .replace(BLOCK_WORD, ' ')
    .replace(NUMBER_EDGE, ' ')
    .replace(UNSPACED_TEXT, run => spacedAround(run, knownWords))
    .split(/[,;،、]/)
    .map(wordsOf);
  const parts = allParts
    .map(withoutUnit)
    .filter(part => part.length > 0 && !INDOORS.test(part.join(' ')));
  const numbered = parts.map((part, at) => firstNumbers(part, at === 0));
  const at = numbered.findIndex(numbers => numbers.length > 0);
  return {
    words: allParts.flat(),
    parts,
    line: parts[at] ?? [],
    numbers: numbered[at] ?? [],
    units: allParts.flatMap(part => part.filter(isUnit)),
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
