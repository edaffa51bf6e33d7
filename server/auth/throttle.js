import { prepared } from '../database/prepared.js';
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

// Every count that can bear on a try. A rush of sign-ins runs this for each
// before any has queued, so it is one prepared query.
const readCounts = prepared((db, $) =>
  db
    .selectFrom('signInFailures')
    .selectAll()
    .where('account', 'in', [$.account, ANY])
    .where('source', 'in', [$.source, $.otherSource, ANY])
    .where('forgetAt', '>', $.now),
);

const rowFor = (rows, { account, source }) =>
  rows.find(row => row.account === account && row.source === source) ?? BLANK;

const refuseIfBlocked = (rows, { own, ceilings, knownBy }, now) => {
  const keys = [own, ...(knownBy ? [] : ceilings.map(({ key }) => key))];
  const until = Math.max(...keys.map(key => rowFor(rows, key).blockedUntil));
  if (until > now) {
    throw tooManyTries(until - now);
  }
};

export const refuseIfThrottled = async (db, attempt, now) => {
  const rows = await readCounts(db, { ...attempt.own, otherSource: ANY, now });
  refuseIfBlocked(rows, attempt, now);
};

const classify = (rows, { address, device, session }) => {
  if (session || (device && rowFor(rows, device).familiar)) {
    return { own: session || device, ceilings: [], knownBy: 'device' };
  }
  return {
    own: address,
    ceilings: [
      { key: { ...address, account: ANY }, count: ceiling(ADDRESS_CEILING) },
      { key: { ...address, source: ANY }, count: ceiling(ACCOUNT_CEILING) },
    ],
    knownBy: rowFor(rows, address).familiar ? 'address' : null,
  };
};

/**
 * Refuses a try that is throttled. Otherwise gives what the functions below
 * take: its `own` count, the `ceilings` that it adds to, and whether it is
 * `knownBy` its 'device', its 'address' or neither.
 */
export const admitAttempt = async (db, origin, now) => {
  const { account, address, deviceId, sessionId } = origin;
  const keys = {
    address: address && { account, source: address },
    device: deviceId && { account, source: DEVICE + hashToken(deviceId) },
    session: sessionId && { account, source: `session:${sessionId}` },
  };
  const rows = await readCounts(db, {
    ...(keys.session ?? keys.address),
    otherSource: keys.device?.source ?? ANY,
    now,
  });
  const attempt = { ...keys, ...classify(rows, keys) };
  refuseIfBlocked(rows, attempt, now);
  return attempt;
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
