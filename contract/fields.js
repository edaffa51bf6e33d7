import * as z from 'zod';
import { LIMITS } from './limits.js';

// NUL and half a surrogate pair cannot be stored in every database.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;
// Spaces, formatting marks, and the Hangul and Braille fillers.
const ALL_INVISIBLE = /^[\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]+$/u;

export const countCharacters = value => Array.from(value).length;

const limited = (string, max) =>
  string
    .refine(
      value => value.length <= max || countCharacters(value) <= max,
      `Use ${max} characters or fewer`,
    )
    .refine(
      value => !UNSTORABLE.test(value),
      'Contains a character that cannot be saved',
    );

export const requiredText = (max, whenMissing) =>
  limited(z.string(whenMissing).trim().min(1, whenMissing), max).refine(
    value => !ALL_INVISIBLE.test(value),
    'Holds only invisible characters',
  );

// Blank text is stored as null.
export const optionalText = max =>
  limited(z.string('Must be text').trim(), max)
    .transform(value => value || null)
    .nullish();

// In a reply.
export const textOrNull = z.string().nullable();

export const password = limited(
  z
    .string('Enter a password')
    .min(1, { error: 'Enter a password', abort: true }),
  LIMITS.passwordMax,
).refine(
  value => countCharacters(value) >= LIMITS.passwordMin,
  `Use ${LIMITS.passwordMin} or more characters`,
);

export const id = z.guid('Must be a UUID').toLowerCase();
const zoned = {
  offset: true,
  abort: true,
  error: 'Must be a time with a zone, such as 2026-03-02T14:30:00Z',
};
export const time = z
  .union(
    [
      z.iso.datetime(zoned),
      z.iso.datetime({ ...zoned, precision: z.TimePrecision.Minute }),
    ],
    zoned.error,
  )
  // At either end of the calendar, a zone can push a time out of it in UTC.
  .refine(
    value =>
      !/^(0000|9999)/.test(value) || /^\d/.test(new Date(value).toJSON()),
    'That year is out of range',
  );
export const date = z.iso
  .date('Must be a date, such as 2026-03-02')
  .startsWith('20', 'Check the year');

const isTimeZone = name => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
};
const NOT_A_ZONE = 'Must be a time zone, such as Europe/London';
export const timeZone = z.string(NOT_A_ZONE).refine(isTimeZone, NOT_A_ZONE);

export const count = z
  .int('Must be a whole number')
  .min(0, 'Must be 0 or more');
export const version = z
  .int('Must be a whole number')
  .min(1, 'Must be 1 or more');
export const paging = { page: version, hasMore: z.boolean() };
// Any reply may carry this.
export const oldestApp = { minAppVersion: z.string().optional() };
export const availability = z.enum(['online', 'offline']);

// What dates a queued action. The two `clock` times are one moment before it,
// by the phone's clock and by the server's.
export const phoneTimes = {
  occurredAt: time.nullish(),
  sentAt: time.nullish(),
  clockPhoneAt: time.nullish(),
  clockServerAt: time.nullish(),
  timeIsApproximate: z.boolean().nullish(),
};
