import {
  findPhoneNumbersInText,
  getCountryCallingCode,
  isSupportedCountry,
  parseDigits,
} from 'libphonenumber-js/min';
import { plainText } from './plainText.js';

const digits = count => String.raw`(?:[-./ ()]{0,3}\d){${count}}`;
const NUMBER_END = String.raw`${digits(6)}\d{3}`;
const HOUR = String.raw`(?:[01]?\d|2[0-4])(?:\.[0-5][05])?`;
const UNTIL_HOUR = String.raw`(?:[-/]| to )${HOUR}\b(?![-./ ]*\d)`;

// What stands beside a number. With no country, or where numbers vary in length
// as in Germany, its digits would pass as the number's first or last. The first
// group of each is kept, since Safari has no lookbehind before iOS 16.4.
const ASIDES = [
  // What a spreadsheet leaves of a long number: 4.47701E+11
  String.raw`()\d[.,]\d+e\+\d+`,
  String.raw`()(?:[,;]|\b\d\d?:\d\d|\b\d\d?(?:st|nd|rd|th)\b)`,
  String.raw`()\b${HOUR}(?:-${HOUR})? ?(?:am|pm|uhr|h(?:\d\d)?)\b`,
  String.raw`(^| )\d\d?[-./]\d\d?[-./]20\d\d\b`,
  // Hours such as 9-5, 10 to 4 and 24/7, or a count such as "2. Stock"
  String.raw`() [1-9]${UNTIL_HOUR}`,
  String.raw`(${NUMBER_END})(?:[- ]* ${HOUR}${UNTIL_HOUR}| \d(?=\. |\.? ?[a-z]))`,
  // A remark in brackets, or another ending after a slash
  String.raw`(${digits(7)}) ?(?=\()`,
  String.raw`(${digits(10)}) ?/`,
  // A flat's number, or an item's in a list, before a whole number
  String.raw`(^|[^-+\d./ ()][. ]*)[1-9]\d{0,2}[-. )]+(?=\(?0${digits(9)})`,
].map(pattern => new RegExp(pattern, 'gi'));
const DIGIT_RUN = /(?:\(?\+ ?)?\(?\d[-\d ()./]*\d/g;
const MAX_DIGITS = 16;

// Two numbers with only a space or slash between them part at the gap nearest
// the middle.
const separateNumbers = run => {
  const { length } = parseDigits(run);
  const offCentre = index =>
    Math.abs(parseDigits(run.slice(0, index)).length - length / 2);
  const [gap] = [...run.matchAll(/^\(?0/.test(run) ? /[ /]\(?0/g : /[ /]/g)]
    .map(({ index }) => index)
    .sort((a, b) => offCentre(a) - offCentre(b));
  return length > MAX_DIGITS && gap
    ? [run.slice(0, gap), run.slice(gap + 1)].map(separateNumbers).join(' or ')
    : run;
};

// A long number counts without being valid, as a new range is real before the
// library lists it. A short one without its leading 0 may lack its area code.
const isSure = (number, typed) => {
  const { length } = number.nationalNumber;
  const typedLength = parseDigits(typed).length;
  if (!number.isValid()) {
    return length >= 9 && typedLength >= 10;
  }
  const inFull = number.formatNational();
  const hasKnownForm = inFull !== number.nationalNumber;
  return typedLength < parseDigits(inFull).length
    ? length >= 9
    : length >= (hasKnownForm ? 6 : 8);
};

const numbersWithCountry = (text, country) =>
  findPhoneNumbersInText(text, { defaultCountry: country, extended: true })
    .filter(({ number, startsAt, endsAt }) =>
      isSure(number, text.slice(startsAt, endsAt)),
    )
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
  const text = ASIDES.reduce(
    (rest, aside) => rest.replace(aside, '$1 or '),
    plainText((typed ?? '').replace(/\n/g, ';')),
  ).replace(DIGIT_RUN, separateNumbers);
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
