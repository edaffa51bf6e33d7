import {
  couldBePostcode,
  isCompassPoint,
  isKindOfStreet,
  isNumber,
  namesNoHouse,
} from './addressWords.js';

// One side may write as up to this many words what the other writes as one.
const MOST_JOINED = 3;
// Letters that may come before a street's name, as in "ul. Żółta 4".
const LONGEST_PREFIX = 2;
// What tells two towns of one name apart, or two districts of a town.
const AREA_CODES = [
  /^\d{4,}$/,
  // The first half of a British or Canadian postcode.
  /^[a-z]{1,2}\d[a-z\d]?(?=(?:\d[a-z][a-z\d])?$)/,
  // A state, which "UK" and "US" are not.
  /^(?!uk|us)[a-z]{2}$/,
];

const joinedFrom = (words, start) =>
  words
    .slice(start, start + MOST_JOINED)
    .map((_, last) => words.slice(start, start + last + 1))
    .filter(run => run.length === 1 || !run.every(isNumber))
    .map(run => ({ text: run.join(''), next: start + run.length }));

const allAppearIn = (words, others) => {
  const known = new Set(
    others.flatMap((_, at) => joinedFrom(others, at).map(run => run.text)),
  );
  const reached = new Set([0]);
  for (const start of reached) {
    joinedFrom(words, start)
      .filter(run => known.has(run.text))
      .forEach(run => reached.add(run.next));
  }
  return reached.has(words.length);
};

const hasWholePhrase = (words, phrase) =>
  words.some((_, start) => {
    const neighbours = [words[start - 1], words[start + phrase.length]];
    return (
      phrase.every((word, at) => words[start + at] === word) &&
      !neighbours.some(word => isNumber(word) && !couldBePostcode(word))
    );
  });

const isOnNumberedStreet = ({ line, numbers }) =>
  numbers.length > 1 ||
  line.some(
    word => isNumber(word) && !couldBePostcode(word) && !numbers.includes(word),
  );

// On a numbered street ("12 Route 66", "Calle 18 #63-64") only the order of
// the words tells the house from the street.
const isSameHouse = (typed, stored) => {
  const { line, numbers } = stored;
  if (!isOnNumberedStreet(stored)) {
    return String(typed.numbers) === String(numbers);
  }
  const numberLast = [...line.slice(numbers.length), ...numbers];
  return [line, ...(line[0] === numbers[0] ? [numberLast] : [])].some(phrase =>
    typed.parts.some(part => hasWholePhrase(part, phrase)),
  );
};

// The street and the place after it, which is as much as must have been typed
// before further words, such as a country, can be overlooked.
const streetAndTown = ({ parts, line }) => {
  const named = parts
    .slice(parts.indexOf(line) + 1)
    .map(part => part.filter(word => !/\d/.test(word)))
    .filter(part => part.length > 0);
  const before = parts.slice(0, parts.indexOf(line) + 1).flat();
  return [...before, ...named.slice(0, line.length > 0 ? 1 : 2).flat()];
};

const isName = word => !isNumber(word) && !isKindOfStreet(word);

// The words from the house number up to one such as Street or Road.
const streetOf = ({ line, numbers }) => {
  const after = line.slice(line.indexOf(numbers[0]) + numbers.length);
  const words = after.length > 0 ? after : line;
  const end = words.findIndex((word, at) => at > 0 && isKindOfStreet(word));
  return words.slice(0, end + 1);
};

// "3 Oxford Street" has only words of "3 High Street, Oxford".
const namesAnotherStreet = (typed, { line, parts }) => {
  const street = streetOf(typed);
  return (
    line.some(isName) &&
    !parts.flat().join('').includes(street.join('')) &&
    !street.filter(isName).every(word => line.join('').includes(word))
  );
};

// The street's name stands beside the number, which it does not in
// "4 Hyde Park Road" for Park Road, or in "Gate 4, 9 Park Road".
const isNumberOnStreet = ({ parts, line, numbers }, stored) => {
  const name = stored.line.find(word => !isNumber(word));
  if (!name || isOnNumberedStreet(stored)) {
    return true;
  }
  const partAt = parts.indexOf(line);
  const at = line.indexOf(numbers[0]);
  const after = [...line.slice(at + 1), ...parts.slice(partAt + 1).flat()];
  const before = at > 0 ? line.slice(0, at) : (parts[partAt - 1] ?? []);
  const lead = before.join('').indexOf(name);
  return (
    after.join('').startsWith(name) || (lead >= 0 && lead <= LONGEST_PREFIX)
  );
};

const codesOf = ({ parts, numbers }, pattern) =>
  parts
    .flat()
    .filter(word => !numbers.includes(word))
    .flatMap(word => pattern.exec(word) ?? []);

const disagree = (given, known) =>
  given.length > 0 &&
  known.length > 0 &&
  !given.some(word => known.includes(word));

// Words that the stored address lacks can make it another place.
const mayOverlookTheRest = (typed, stored) =>
  allAppearIn(streetAndTown(stored), typed.words) &&
  isNumberOnStreet(typed, stored) &&
  allAppearIn(
    typed.line.filter(word => isCompassPoint(word) || isKindOfStreet(word)),
    stored.words,
  ) &&
  !AREA_CODES.some(code =>
    disagree(codesOf(typed, code), codesOf(stored, code)),
  ) &&
  // With no house number, as on a trading estate, the unit is the house.
  (stored.numbers.length > 0 || !disagree(typed.units, stored.units));

const isStartOf = (typed, stored) => {
  const last = typed.words.at(-1);
  return (
    !/\d/.test(last) &&
    allAppearIn(typed.words.slice(0, -1), stored.words) &&
    stored.words.some(word => word.startsWith(last))
  );
};

// How well an address of a file answers what was typed. Zero is no match.
export const fileMatch = (typed, stored) => {
  if (!isSameHouse(typed, stored) || namesAnotherStreet(typed, stored)) {
    return 0;
  }
  if (allAppearIn(typed.words, stored.words)) {
    return 3;
  }
  if (mayOverlookTheRest(typed, stored)) {
    return 2;
  }
  return isStartOf(typed, stored) ? 1 : 0;
};

// Any part of an earlier task's address finds it, but never another number.
export const partMatch = (typed, stored) => {
  const text = stored.words.join('');
  const isPart = typed.words.every(word =>
    isNumber(word) ? stored.words.includes(word) : text.includes(word),
  );
  return (
    fileMatch(typed, stored) ||
    Number(
      isPart &&
        !namesAnotherStreet(typed, stored) &&
        (namesNoHouse(typed) || isSameHouse(typed, stored)),
    )
  );
};
