import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';
import { asciiDigit } from './digits.js';
import { LIMITS } from './limits.js';

const email = z.email();

const readEmail = text =>
  email.safeParse(text).success
    ? { loginId: text.toLowerCase() }
    : { problem: 'Enter a valid email address' };

const asNumber = text =>
  text
    .replace('(0)', '')
    .replace(/[\p{Pd}\u2212()./]/gu, '')
    .replace(/^00/, '+')
    // WhatsApp still writes the 1 that Mexico dropped from mobile numbers.
    .replace(/^\+521(?=\d{10}$)/, '+52');

const readMobile = text => {
  const number = asNumber(text);
  if (!/^\+?\d+$/.test(number)) {
    return { problem: 'Enter your email or mobile number' };
  }
  if (!number.startsWith('+')) {
    return { problem: 'Start with + and the country code, such as +44' };
  }
  // Possible, not valid: a new range is real before the library lists it.
  const parsed = parsePhoneNumberFromString(number);
  return parsed?.isPossible()
    ? { loginId: parsed.number }
    : { problem: 'Check the country code and the number of digits' };
};

const normalise = typed =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/\p{Nd}/gu, asciiDigit);

// Gives { loginId } in its one stored spelling, or { problem } to show.
export const readLoginId = typed => {
  if (typed.length > LIMITS.loginId) {
    return { problem: `Use ${LIMITS.loginId} characters or fewer` };
  }
  const text = normalise(typed);
  return text.includes('@') ? readEmail(text) : readMobile(text);
};

// A number typed with no country code, as it would be written in the company's
// `country` or else the region of `locale`. Null if it is a real one in neither.
export const suggestLoginId = (typed, { country, locale }) => {
  const number = asNumber(normalise(typed));
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1];
  const match =
    /^\d+$/.test(number) &&
    [country, region]
      .map(code => code && parsePhoneNumberFromString(number, code))
      .find(parsed => parsed && parsed.isValid());
  return match ? match.formatInternational() : null;
};

export const loginId = z
  .string('Enter your email or mobile number')
  .transform((typed, context) => {
    const { loginId: normalised, problem } = readLoginId(typed);
    if (problem) {
      context.addIssue({ code: 'custom', message: problem });
      return z.NEVER;
    }
    return normalised;
  });
