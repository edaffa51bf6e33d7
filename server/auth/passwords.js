import { randomInt, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import pLimit from 'p-limit';
import { invalid, unavailable } from '../http/errors.js';
import { isCommon } from './commonPasswords.js';

// OWASP's settings for Argon2id, which is the library's default algorithm.
const OWASP_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
// Half of Node's thread pool, which file reads and writes share.
const HASHES_AT_ONCE = 2;
const MOST_WAITING = 2000;
const WORDS_IN_PASSWORD = 4;

const SHORT_WORDS = dictionary['diceware-common'].filter(word =>
  /^[a-z]{4,5}$/.test(word),
);

// Short lower-case words are easy to read aloud and to type on a phone.
export const generatePassword = () =>
  Array.from(
    { length: WORDS_IN_PASSWORD },
    () => SHORT_WORDS[randomInt(SHORT_WORDS.length)],
  ).join('-');

export const createPasswords = (cost = OWASP_COST) => {
  const limit = pLimit(HASHES_AT_ONCE);
  const inTurn = work =>
    limit.pendingCount < MOST_WAITING
      ? limit(work)
      : Promise.reject(unavailable());

  let decoy;
  const decoyHash = () => (decoy ??= hash(randomUUID(), cost));

  // An unknown account costs a real hash too, so timing does not reveal it.
  const matches = async (passwordHash, password) =>
    verify(passwordHash ?? (await decoyHash()), password);

  return {
    warmUp: decoyHash,
    hashNew: async (password, field = 'password') => {
      if (isCommon(password)) {
        throw invalid({
          [field]: 'That password is too common, and so easy to guess',
        });
      }
      return inTurn(() => hash(password, cost));
    },
    // Runs work(matches) when a hash may start.
    checking: work => inTurn(() => work(matches)),
  };
};
