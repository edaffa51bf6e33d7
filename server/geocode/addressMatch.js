import {
  couldBePostcode,
  isKindOfStreet,
  isNumber,
  namesNoHouse,
} from '../addressWords.js';
import {
  areaCodesDisagree,
  disagree,
  havePostcodeInCommon,
} from './areaCodes.js';
import { withoutCountry } from './countryNames.js';
import { hasAll, missingFrom } from './wordRuns.js';

// Letters that may come before a street's name, as in "ul. Żółta 4".
const LONGEST_PREFIX = 2;

// How well a stored address answers what was typed. The best come first.
const MATCH = { none: 0, part: 1, withExtraWords: 2, whole: 3 };

// From the first item that passes `test`, or all of them if none does.
const fromFirst = (items, test) =>
  items.slice(Math.max(0, items.findIndex(test)));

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

const isName = word => !isNumber(word) && !isKindOfStreet(word);

// "4 Bath Road, York" has all the words of "4 York Road, Bath".
const namesAnotherStreet = ({ line }, stored) => {
  const at = line.findIndex(isKindOfStreet);
  return (
    at > 0 &&
    isName(line[at - 1]) &&
    !stored.words.join('').includes(line[at - 1] + line[at])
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

// Neither a code, nor a word as short as "de" or "UK".
const isPlaceWord = word => !/\d|^[a-zа-я]{1,2}$/.test(word);

// The stored words that the typed address may use. Half a name, as Newport is
// of Newport Pagnell, is another name. "12 Main" may still mean Main Street.
// No name counts without the one beside the number: "Gate 4, 9 Park Road" is
// not 4 Park Road.
const usableWords = (typed, { parts, line }) => {
  const hasKind = typed.words.some(isKindOfStreet);
  const isNeeded = word => isPlaceWord(word) && (hasKind || isName(word));
  const isTyped = part => !missingFrom(typed.words, part).some(isNeeded);
  return parts.flatMap(part =>
    isTyped(line) && isTyped(part)
      ? part
      : part.filter(word => !isPlaceWord(word)),
  );
};

// What follows the street's name, in its own part of the typed address.
const wordAfterStreet = ({ line, numbers }, stored) =>
  missingFrom(stored.line, line.slice(line.indexOf(numbers[0]) + 1))[0];

// What is left once a firm or building before the street, and a country after
// it, are taken off.
const placeWordsOf = ({ parts, numbers }, stored) => {
  const isKnown = word =>
    word === numbers[0] || (isPlaceWord(word) && stored.words.includes(word));
  const words = fromFirst(parts, part => part.some(isKnown)).flat();
  const isNumberFirst = words.find(isKnown) === numbers[0];
  return withoutCountry(isNumberFirst ? fromFirst(words, isKnown) : words);
};

// A name that the stored address lacks may be another street or town. Only the
// same postcode shows that it is not, as with a county.
const mayOverlook = (extra, typed, stored) => {
  const places = placeWordsOf(typed, stored);
  const names = extra.filter(
    word => isPlaceWord(word) && places.includes(word),
  );
  const hasNoTown =
    stored.parts.at(-1) === stored.line && isKindOfStreet(stored.line.at(-1));
  return (
    isNumberOnStreet(typed, stored) &&
    !areaCodesDisagree(typed, stored) &&
    !names.includes(wordAfterStreet(typed, stored)) &&
    (names.length === 0 || havePostcodeInCommon(typed, stored) || hasNoTown)
  );
};

// Still being typed: it ends in the street, or in the middle of a word.
const isStartOf = (typed, stored) => {
  const words = typed.parts.flat();
  const last = words.at(-1) ?? '';
  const isCutShort =
    !stored.words.includes(last) &&
    missingFrom(words, stored.words).some(word => word.startsWith(last));
  const begins = parts => parts.flat().join('').startsWith(words.join(''));
  const fromStreetOn = fromFirst(stored.parts, part => part === stored.line);
  return (
    /^\D+$/.test(last) &&
    (isCutShort
      ? begins(fromStreetOn) ||
        hasAll(usableWords(typed, stored), words.slice(0, -1))
      : begins([stored.line]))
  );
};

// The MATCH of an address from a file, which must be of the house that was typed.
export const fileMatch = (typed, stored) => {
  // With no house number, as on a trading estate, the unit is the house.
  const isAnotherUnit =
    stored.numbers.length === 0 && disagree(typed.units, stored.units);
  if (
    !isSameHouse(typed, stored) ||
    isAnotherUnit ||
    namesAnotherStreet(typed, stored)
  ) {
    return MATCH.none;
  }
  const words = typed.parts.flat();
  const extra = missingFrom(usableWords(typed, stored), words);
  const namesOnlyHouse = words.length - extra.length <= typed.numbers.length;
  if (
    !namesOnlyHouse &&
    (extra.length === 0 || mayOverlook(extra, typed, stored))
  ) {
    return hasAll(stored.words, typed.words)
      ? MATCH.whole
      : MATCH.withExtraWords;
  }
  return isStartOf(typed, stored) ? MATCH.part : MATCH.none;
};

// Any words of an earlier task's address find it. With a house number, they
// must be one unbroken piece of its street.
export const partMatch = (typed, stored) => {
  const text = stored.words.join('');
  const isPart = namesNoHouse(typed)
    ? typed.words.every(word =>
        isNumber(word) ? stored.words.includes(word) : text.includes(word),
      )
    : isSameHouse(typed, stored) &&
      typed.parts.length === 1 &&
      stored.line.join('').includes(typed.words.join(''));
  return fileMatch(typed, stored) || (isPart ? MATCH.part : MATCH.none);
};
