import { randomInt, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { invalid } from '../http/errors.js';
import { SECOND } from '../times.js';
import { createHashQueue } from './hashQueue.js';

// OWASP's settings for Argon2id, which is the library's default algorithm.
const OWASP_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
// The app gives up after 15 s, and must hear before then that we are busy.
const LONGEST_WAIT = 10 * SECOND;
const SETTING_PASSWORDS = { caller: 'new passwords', knownBy: 'device' };

// Digits are easy to read aloud and to type in any language, and spell nothing.
export const generatePassword = () =>
  Array.from({ length: 3 }, () =>
    String(randomInt(10_000)).padStart(4, '0'),
  ).join('-');

export const createPasswords = (cost = OWASP_COST) => {
  const enqueue = createHashQueue(LONGEST_WAIT);

  let decoy;
  const decoyHash = () => (decoy ??= hash(randomUUID(), cost));

  // An unknown account costs a real hash too, so timing does not reveal it.
  const matches = async (passwordHash, password) =>
    verify(passwordHash ?? (await decoyHash()), password);

  return {
    warmUp: decoyHash,
    hashNew: async (password, field = 'password') => {
      // The list holds 10 MB, and most days set no password.
      const { isCommon } = await import('./commonPasswords.js');
      if (isCommon(password)) {
        throw invalid({
          [field]: 'That password is too common, and so easy to guess',
        });
      }
      return enqueue(SETTING_PASSWORDS, () => hash(password, cost));
    },
    // Runs work(matches) through the hash queue of { caller, knownBy }.
    runCheck: (queue, work) => enqueue(queue, () => work(matches)),
  };
};
