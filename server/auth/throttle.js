import { tooManyTries } from '../http/errors.js';
import { DAY, HOUR, MINUTE, SECOND } from '../times.js';

// Failures are counted three ways: for an account from one address, for the
// account from anywhere, and for the address whatever the account.
const ANY = '';
const FREE_FAILURES = 10;
const FIRST_WAIT = 30 * SECOND;
const LONGEST_WAIT = 15 * MINUTE;
const ACCOUNT_CEILING = { failures: 100, period: HOUR };
const ADDRESS_CEILING = { failures: 300, period: 15 * MINUTE };
const FAMILIAR_FOR = 60 * DAY;

const growingWait = (row, now) => {
  const failures = row.failures + 1;
  const wait = FIRST_WAIT * 2 ** (failures - FREE_FAILURES);
  return {
    failures,
    forgetAt: Math.max(row.forgetAt, now + DAY),
    blockedUntil:
      failures < FREE_FAILURES ? 0 : now + Math.min(wait, LONGEST_WAIT),
  };
};

const ceiling = limit => (row, now) => {
  const failures = row.failures + 1;
  const forgetAt = failures === 1 ? now + limit.period : row.forgetAt;
  return {
    failures,
    forgetAt,
    blockedUntil: failures < limit.failures ? 0 : forgetAt,
  };
};

const countersOf = ({ account, address }) => [
  { key: { account: ANY, address }, count: ceiling(ADDRESS_CEILING) },
  { key: { account, address: ANY }, count: ceiling(ACCOUNT_CEILING) },
  { key: { account, address }, count: growingWait },
];

const BLANK = { failures: 0, blockedUntil: 0, forgetAt: 0, familiar: 0 };

const upsert = (trx, key, changes) =>
  trx
    .insertInto('signInFailures')
    .values({ ...key, ...BLANK, ...changes })
    .onConflict(conflict =>
      conflict.columns(['account', 'address']).doUpdateSet(changes),
    )
    .returningAll()
    .executeTakeFirst();

export const refuseIfThrottled = async (db, { account, address }, now) => {
  const rows = await db
    .selectFrom('signInFailures')
    .selectAll()
    .where('account', 'in', [account, ANY])
    .where('address', 'in', [address, ANY])
    .where('forgetAt', '>', now)
    .execute();
  // Strangers cannot lock anyone out of an address that they signed in from.
  const familiar = rows.some(row => row.familiar);
  const blockedUntil = Math.max(
    ...rows
      .filter(row => !(familiar && row.address === ANY))
      .map(row => row.blockedUntil),
  );
  if (blockedUntil > now) {
    throw tooManyTries(blockedUntil - now);
  }
};

export const recordFailure = async (trx, attempt, now) => {
  const counters = countersOf(attempt);
  // Writing each row as it is locks it against other processes.
  for (const counter of counters) {
    counter.row = await upsert(trx, counter.key, counter.key);
  }
  await refuseIfThrottled(trx, attempt, now);
  for (const { key, row, count } of counters) {
    const known = row.forgetAt > now ? row : BLANK;
    await upsert(trx, key, { ...known, ...count(known, now) });
  }
};

export const recordSuccess = async (trx, attempt, now) => {
  await refuseIfThrottled(trx, attempt, now);
  await upsert(trx, attempt, {
    ...BLANK,
    familiar: 1,
    forgetAt: now + FAMILIAR_FOR,
  });
};

export const clearFailures = (trx, account) =>
  trx
    .updateTable('signInFailures')
    .set({ failures: 0, blockedUntil: 0 })
    .where('account', '=', account)
    .execute();
