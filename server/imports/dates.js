import { quoted } from '../spreadsheets/cells.js';
import { DAY } from '../times.js';
import { RowFault } from './RowFault.js';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(?:${MONTHS.join('|')})[a-z]{0,6}`;
const DAY_NUMBER = String.raw`\d\d?(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:\d{4}|\d\d(?![:h]| ?[ap]m))`;
const GAP = '[-/., ]{1,2}';
const YEAR_LAST = String.raw`\d\d?(?:/\d\d?/|-\d\d?-|\. ?\d\d?\. ?)${YEAR}`;

// A date as people write it, in text that is in lower case.
export const DATE = `(?<![\\d:])(?:${[
  String.raw`\d{4}[-/.]\d\d?[-/.]\d\d?`,
  YEAR_LAST,
  `${DAY_NUMBER}(?: of)?${GAP}${MONTH}${GAP}${YEAR}`,
  `${MONTH}${GAP}${DAY_NUMBER}${GAP}${YEAR}`,
  String.raw`20\d{6}`,
  // A spreadsheet's count of days, in a cell that has lost its format.
  String.raw`[45]\d{4}`,
].join('|')})(?!\\d)`;
const DAY_ZERO = Date.UTC(1899, 11, 30);

const ORDER_NAMES = { dmy: 'day, month, year', mdy: 'month, day, year' };

const isoDay = time => new Date(time).toISOString().slice(0, 10);

const calendarDay = (written, month, day) => {
  const year = written < 100 ? 2000 + written : written;
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && year >= 2000 && year < 2100 ? isoDay(date) : null;
};

const numbersIn = text => text.match(/\d+/g).map(Number);

// The day that a date is if days come first, and if months do.
const readingsOf = text => {
  const [first, second, third] = numbersIn(
    text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'),
  );
  const either = day => ({ dmy: day, mdy: day });
  const month = MONTHS.findIndex(name => text.includes(name)) + 1;
  if (month) {
    return either(calendarDay(second, month, first));
  }
  if (second === undefined) {
    return either(isoDay(DAY_ZERO + first * DAY));
  }
  return /^\d{4}/.test(text)
    ? either(calendarDay(first, second, third))
    : {
        dmy: calendarDay(third, second, first),
        mdy: calendarDay(third, first, second),
      };
};

/**
 * What a file's own dates show: their `order`, if some read only one way and
 * none only the other, and else whether any `needsOrder` to be read.
 */
export const dateOrderOf = texts => {
  const pattern = new RegExp(DATE, 'g');
  const readings = texts
    .flatMap(text => text.match(pattern) ?? [])
    .map(readingsOf);
  const shown = new Set(
    readings
      .filter(({ dmy, mdy }) => !dmy !== !mdy)
      .map(({ dmy }) => (dmy ? 'dmy' : 'mdy')),
  );
  const [order] = shown.size === 1 ? shown : [];
  return {
    order,
    needsOrder:
      !order && readings.some(({ dmy, mdy }) => dmy && mdy && dmy !== mdy),
  };
};

// Gives the day, as 2026-12-20, of text that matches DATE.
export const readDate = (text, order) => {
  const readings = readingsOf(text);
  const days = new Set(Object.values(readings).filter(Boolean));
  if (days.size === 0) {
    throw new RowFault(`There is no such date as ${quoted(text)}.`);
  }
  if (order && !readings[order]) {
    throw new RowFault(
      `The date ${quoted(text)} is not in the order ${ORDER_NAMES[order]}.`,
    );
  }
  if (!order && days.size > 1) {
    throw new RowFault(
      `The date ${quoted(text)} could be day first or month first. Choose the date order.`,
    );
  }
  return order ? readings[order] : [...days][0];
};
