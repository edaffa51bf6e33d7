import { couldBePostcode, isNumber, namesNoHouse } from './addressWords.js';

// One side may write as up to this many words what the other writes as one.
const MOST_JOINED = 3;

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

// On a numbered street ("12 Route 66", "Calle 18 #63-64") only the order of
// the words tells the house from the street.
const isSameHouse = (typed, stored) => {
  const { line, numbers } = stored;
  const others = line.filter(word => isNumber(word) && !couldBePostcode(word));
  if (others.every(word => numbers.includes(word)) && numbers.length < 2) {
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
  if (!isSameHouse(typed, stored)) {
    return 0;
  }
  if (allAppearIn(typed.words, stored.words)) {
    return 3;
  }
  if (allAppearIn(streetAndTown(stored), typed.words)) {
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
    Number(isPart && (namesNoHouse(typed) || isSameHouse(typed, stored)))
  );
};
