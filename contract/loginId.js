import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';
import { asciiDigit } from './digits.js';
import { LIMITS } from './limits.js';

const email = z.email();

const readEmail = text =>
  email.safeParse(text).success
    ? { loginId: text.toLowerCase() }
    : { problem: 'Enter a valid email address' };

const readMobile = text => {
  const number = text
    .replace('(0)', '')
    .replace(/[\p{Pd}\u2212()./]/gu, '')
    .replace(/^00/, '+')
    // WhatsApp still writes the 1 that Mexico dropped from mobile numbers.
    .replace(/^\+521(?=\d{10}$)/, '+52');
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

// Gives { loginId } in its one stored spelling, or { problem } to show.
export const readLoginId = typed => {
  if (typed.length > LIMITS.loginId) {
    return { problem: `Use ${LIMITS.loginId} characters or fewer` };
  }
  const text = typed
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/\p{Nd}/gu, asciiDigit);
  return text.includes('@') ? readEmail(text) : readMobile(text);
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
