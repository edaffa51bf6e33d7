import {
  findPhoneNumbersInText,
  getCountryCallingCode,
  isSupportedCountry,
  parseDigits,
} from 'libphonenumber-js/min';
import { plainText } from './plainText.js';

// Where numbers vary in length, as in Germany, these would pass as a number's
// last digits.
const TIMES_AND_DATES = new RegExp(
  [
    String.raw`\b\d\d?:\d\d`,
    String.raw`\b\d\d?(?:[-.]\d\d?)? ?(?:am|pm|uhr|h)\b`,
    String.raw`\b\d\d?(?:st|nd|rd|th)\b`,
    String.raw`(?:^| )\d\d?[-./]\d\d?[-./]20\d\d\b`,
    String.raw` [1-9](?:-\d\d?)?(?![-./ ]*\d)`,
  ].join('|'),
  'gi',
);
const DIGIT_RUN = /(?:\(?\+ ?)?\(?\d[-\d ()./]*\d/g;
const MAX_DIGITS = 16;

// Two numbers with only a space or slash between them part at the gap nearest
// the middle.
const separateNumbers = run => {
  const digits = parseDigits(run).length;
  const offCentre = index =>
    Math.abs(parseDigits(run.slice(0, index)).length - digits / 2);
  const [gap] = [...run.matchAll(/^\(?0/.test(run) ? /[ /]\(?0/g : /[ /]/g)]
    .map(({ index }) => index)
    .sort((a, b) => offCentre(a) - offCentre(b));
  return digits > MAX_DIGITS && gap
    ? [run.slice(0, gap), run.slice(gap + 1)].map(separateNumbers).join(' or ')
    : run;
};

// A long number counts without being valid: a new range is real before the
// library lists it.
const isSure = number =>
  number.nationalNumber.length >= (number.isValid() ? 6 : 9);

const numbersWithCountry = (text, country) =>
  findPhoneNumbersInText(text, { defaultCountry: country, extended: true })
    .filter(({ number }) => isSure(number))
    .map(({ number, startsAt }) => ({
      startsAt,
      dial: number.number,
      shown:
        country && number.countryCallingCode === getCountryCallingCode(country)
          ? number.formatNational()
          : number.formatInternational(),
    }));

// With no country to check it against, a local number is dialled as typed.
const localNumbers = text =>
  [...text.matchAll(DIGIT_RUN)]
    .filter(([run]) => !run.includes('+'))
    .map(({ 0: shown, index: startsAt }) => ({
      startsAt,
      dial: parseDigits(shown),
      shown,
    }))
    .filter(({ dial }) => /^(?:00)?\d{7,13}$/.test(dial));

// The numbers that can be trusted in a freely typed phone field, as
// [{ dial, shown }]. `dial` is only ever digits, with a + if it has a country.
export const readPhoneNumbers = (typed, companyCountry) => {
  const country = isSupportedCountry(companyCountry ?? '')
    ? companyCountry
    : undefined;
  const text = plainText((typed ?? '').replace(/[\n,;]/g, ' or '))
    .replace(TIMES_AND_DATES, ' or ')
    .replace(DIGIT_RUN, separateNumbers);
  return [
    ...numbersWithCountry(text, country),
    ...(country ? [] : localNumbers(text)),
  ]
    .sort((a, b) => a.startsAt - b.startsAt)
    .filter(
      ({ dial }, index, all) =>
        all.findIndex(other => other.dial === dial) === index,
    )
    .map(({ dial, shown }) => ({ dial, shown }));
};
