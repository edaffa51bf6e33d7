import { isNumber } from '../addressWords.js';

// One side may write as up to this many words what the other writes as one.
const MOST_JOINED = 3;

// Each run of neighbouring words, joined, with the places that it covers.
const runsOf = words =>
  words.flatMap((_, start) =>
    words
      .slice(start, start + MOST_JOINED)
      .map((__, last) => words.slice(start, start + last + 1))
      .filter(run => run.length === 1 || !run.every(isNumber))
      .map(run => ({ text: run.join(''), start, end: start + run.length })),
  );

// Those of `words` that `others` lacks, however either is spaced.
export const missingFrom = (others, words) => {
  const known = new Set(runsOf(others).map(run => run.text));
  const found = runsOf(words).filter(run => known.has(run.text));
  return words.filter(
    (_, at) => !found.some(({ start, end }) => at >= start && at < end),
  );
};

export const hasAll = (others, words) =>
  missingFrom(others, words).length === 0;
