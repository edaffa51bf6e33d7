import { foldText } from '../../contract/plainText.js';

const NUMBER =
  /^(?:([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)|(\d+))(?:[.,]0{1,2})?$/;
// Text that a spreadsheet would run as a formula.
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;
// Text that it would take for a number, and then show differently.
const ALTERED_NUMBER = /^(?:0\d+|\d{12,}|\d+e\d+)$/i;

// A cell, as a message shows it.
export const quoted = cell => JSON.stringify(cell.slice(0, 40));

// A spreadsheet may save 1600 as 1600.0 or 1,600.
export const withoutNumberFormat = cell =>
  cell.replace(
    NUMBER,
    (_, grouped, _mark, plain) => plain ?? grouped.replace(/\D/g, ''),
  );

const needsTextMark = cell => {
  const text = cell.replace(/^'+/, '');
  return FORMULA.test(text) || ALTERED_NUMBER.test(text);
};

// In CSV, a leading apostrophe says that a cell is text. So does ="0123".
export const withTextMark = text => (needsTextMark(text) ? `'${text}` : text);
export const withoutTextMark = cell =>
  cell.startsWith("'") && (needsTextMark(cell) || /^'\d+$/.test(cell))
    ? cell.slice(1)
    : cell.replace(/^="([^"]*)"$/, '$1');

// Why a row's cells may not lie under their headings, if that is so.
export const shapeFault = (cells, headerWidth) => {
  if (cells.some(cell => /^"[^"\r\n]*[\r\n]/.test(cell))) {
    return 'A quote is not closed, so several lines run together.';
  }
  return cells.slice(headerWidth).some(Boolean)
    ? 'It has more cells than the header. A value that holds the separator, such as a decimal comma, needs quotes.'
    : null;
};

export const wordsOf = text =>
  foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

// The same for two texts that differ only in case, accents and punctuation.
export const comparable = text => wordsOf(text).join(' ') || text;

const spaced = text => ` ${comparable(text)} `;

// A part that the first line already has after its street is not repeated.
export const joinAddress = ([line = '', ...parts]) => {
  const afterStreet = line.split(/[,\n]/).slice(1).join();
  const known = afterStreet && spaced(afterStreet);
  return [
    line,
    ...parts.filter(part => !known || !known.includes(spaced(part))),
  ].join(', ');
};
