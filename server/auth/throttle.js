import { tooManyTries } from '../http/errors.js';
import { DAY, HOUR, MINUTE, SECOND } from '../times.js';
import { hashToken } from './tokens.js';

// Failed passwords are counted by account and source, where a source is an
// address, a phone or browser, or a session. A source that the account has
// signed in from is familiar, and only its own failures hold it up. Any other
// is also held up by the account's and the address's ceilings.
const ANY = '';
const DEVICE = 'device:';
const FREE_FAILURES = 10;
const FIRST_WAIT = 30 * SECOND;
const LONGEST_WAIT = 15 * MINUTE;
const ACCOUNT_CEILING = { failures: 100, period: HOUR };
const ADDRESS_CEILING = { failures: 300, period: 15 * MINUTE };
const ADDRESS_FAMILIAR_FOR = 60 * DAY;
const DEVICE_FAMILIAR_FOR = 5 * 365 * DAY;
// Each has tries of its own, which a former holder of the password could use.
const MOST_DEVICES = 50;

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

const BLANK = { failures: 0, blockedUntil: 0, forgetAt: 0, familiar: 0 };

const upsert = (trx, key, changes) =>
  trx
    .insertInto('signInFailures')
    .values({ ...key, ...BLANK, ...changes })
    .onConflict(conflict =>
      conflict.columns(['account', 'source']).doUpdateSet(changes),
    )
    .returningAll()
    .executeTakeFirst();

const readCounts = (db, keys, now) =>
  db
    .selectFrom('signInFailures')
    .selectAll()
    .where(eb => eb.or(keys.map(key => eb.and(key))))
    .where('forgetAt', '>', now)
    .execute();

/**
 * Decides how a try is counted. Gives what the functions below take: its `own`
 * count, the `ceilings` that it adds to, and whether it `isFamiliar`.
 */
export const classifyAttempt = async (db, origin, now) => {
  const { account, address, deviceId, sessionId } = origin;
  if (sessionId) {
    const own = { account, source: `session:${sessionId}` };
    return { own, ceilings: [], isFamiliar: true };
  }
  const sources = {
    address: { account, source: address },
    device: deviceId && { account, source: DEVICE + hashToken(deviceId) },
  };
  const rows = await readCounts(
    db,
    Object.values(sources).filter(Boolean),
    now,
  );
  const isFamiliar = key =>
    rows.some(row => row.familiar && row.source === key?.source);
  if (isFamiliar(sources.device)) {
    return { ...sources, own: sources.device, ceilings: [], isFamiliar: true };
  }
  return {
    ...sources,
    own: sources.address,
    ceilings: [
      {
        key: { account: ANY, source: address },
        count: ceiling(ADDRESS_CEILING),
      },
      { key: { account, source: ANY }, count: ceiling(ACCOUNT_CEILING) },
    ],
    isFamiliar: isFamiliar(sources.address),
  };
};

export const refuseIfThrottled = async (db, attempt, now) => {
  const shared = attempt.isFamiliar ? [] : attempt.ceilings;
  const keys = [attempt.own, ...shared.map(({ key }) => key)];
  const rows = await readCounts(db, keys, now);
  const blockedUntil = Math.max(...rows.map(row => row.blockedUntil));
  if (blockedUntil > now) {
    throw tooManyTries(blockedUntil - now);
  }
};

export const recordFailure = async (trx, attempt, now) => {
  const counters = [
    ...attempt.ceilings,
    { key: attempt.own, count: growingWait },
  ];
  // Writing each row as it is locks it against other processes.
  const rows = [];
  for (const { key } of counters) {
    rows.push(await upsert(trx, key, key));
  }
  await refuseIfThrottled(trx, attempt, now);
  for (const [index, { key, count }] of counters.entries()) {
    const known = rows[index].forgetAt > now ? rows[index] : BLANK;
    await upsert(trx, key, { ...known, ...count(known, now) });
  }
};

const forgetOldestDevices = (trx, { account }) => {
  const devices = query =>
    query.where('account', '=', account).where('source', 'like', `${DEVICE}%`);
  const newest = devices(trx.selectFrom('signInFailures'))
    .select('source')
    .orderBy('forgetAt', 'desc')
    .limit(MOST_DEVICES - 1);
  return devices(trx.deleteFrom('signInFailures'))
    .where('source', 'not in', newest)
    .execute();
};

export const recordSuccess = async (trx, attempt, now) => {
  const { own, address, device } = attempt;
  const remember = (key, period) =>
    upsert(trx, key, { familiar: 1, forgetAt: now + period });
  await refuseIfThrottled(trx, attempt, now);
  await upsert(trx, own, BLANK);
  if (address) {
    await remember(address, ADDRESS_FAMILIAR_FOR);
  }
  if (device) {
    await forgetOldestDevices(trx, device);
    await remember(device, DEVICE_FAMILIAR_FOR);
  }
};

export const clearFailures = (trx, account) =>
  trx
    .updateTable('signInFailures')
    .set({ failures: 0, blockedUntil: 0 })
    .where('account', '=', account)
    .execute();

// Its phones and addresses stay familiar under the new name.
export const renameAccount = async (trx, from, to) => {
  await trx.deleteFrom('signInFailures').where('account', '=', to).execute();
  await trx
    .updateTable('signInFailures')
    .set({ account: to })
    .where('account', '=', from)
    .execute();
};
