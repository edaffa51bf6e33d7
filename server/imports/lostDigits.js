// A spreadsheet that takes a phone number or postcode for a number drops its
// leading 0 or +, and may round it.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { foldText } from '../../contract/plainText.js';
import { quoted, withoutNumberFormat } from '../spreadsheets/cells.js';
import { RowFault } from './RowFault.js';

const SCIENTIFIC = /^(\d)(?:[.,](\d+))?e\+(\d\d?)$/i;
// No country's own numbers are this long without a leading 0.
const SURELY_INTERNATIONAL = 12;

// The countries whose postcodes are digits, and can start with 0.
const POSTCODE_DIGITS = {
  4: 'AU NO NZ',
  5: 'DE ES FI FR IT KR LT MX MY PR SK TR UA US',
  6: 'RO SG',
};
const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const postcodeDigitsIn = new Map([
  ...Object.entries(POSTCODE_DIGITS).flatMap(([digits, codes]) =>
    codes
      .split(' ')
      .flatMap(code => [code, countryNames.of(code)])
      .map(name => [foldText(name), Number(digits)]),
  ),
  ['usa', 5],
]);

const withoutQuotes = cell =>
  cell.replace(/^["'“‘]{1,3}(.*?)["'”’]{0,3}$/, '$1');

export const withoutExponent = (cell, what) => {
  const [, first, rest = '', exponent] = SCIENTIFIC.exec(cell) ?? [];
  if (first && rest.length !== Number(exponent)) {
    throw new RowFault(
      `The ${what} ${quoted(cell)} has lost digits in a spreadsheet. Format its column as text and enter it again.`,
    );
  }
  return first ? first + rest : cell;
};

const asTyped = (cell, what) =>
  withoutExponent(withoutQuotes(cell), what).replace(/^(\d+)[.,]0$/, '$1');

const localNumber = (digits, country) => {
  const number = [digits, `0${digits}`]
    .map(text => parsePhoneNumberFromString(text, country))
    .find(reading => reading?.isValid());
  if (!number) {
    return null;
  }
  if (number.number === `+${digits}`) {
    return number.number;
  }
  return /^\(?0/.test(number.formatNational()) ? `0${digits}` : digits;
};

const foreignNumber = (digits, country) =>
  digits.length >= SURELY_INTERNATIONAL - (country ? 1 : 0) &&
  parsePhoneNumberFromString(`+${digits}`)?.isValid() &&
  `+${digits}`;

export const mendPhone = (cell, { country, warn }) => {
  const text = asTyped(
    /^[\d,]+(?:\.00)?$/.test(cell) ? withoutNumberFormat(cell) : cell,
    'phone number',
  );
  if (!/^[1-9]\d{6,14}$/.test(text)) {
    return text;
  }
  const mended =
    (country && localNumber(text, country)) || foreignNumber(text, country);
  if (!mended) {
    warn(
      `The phone number ${text} may have lost a leading 0 or +.${country ? '' : " Set the company's country to mend it."}`,
    );
  }
  return mended || text;
};

// `country` is a code or a name.
export const mendPostcode = (cell, { country, warn }) => {
  const text = withoutNumberFormat(asTyped(cell, 'postcode'));
  if (!/^[1-9]\d{2,4}$/.test(text)) {
    return text;
  }
  if (!country && text.length < 5) {
    warn(
      `The postcode ${text} may have lost a leading 0. Set the company's country to mend it.`,
    );
  }
  return text.padStart(postcodeDigitsIn.get(foldText(country ?? '')), '0');
};
