import {
  claimIdempotencyKey,
  isIdempotencyKeyUsed,
} from '../database/idempotencyKeys.js';
import { ApiError } from '../http/errors.js';
import { networkOf } from '../http/networkOf.js';
import {
  admitAttempt,
  clearFailures,
  recordFailure,
  recordSuccess,
  refuseIfThrottled,
  renameAccount,
} from './throttle.js';

// Agents and admins sign in alike, from different tables.
export const AGENTS = { table: 'agents', nameColumn: 'loginId' };
export const ADMINS = { table: 'admins', nameColumn: 'email' };

const accountOf = ({ table }, name) => `${table}:${name}`;

/**
 * Checks a password under the throttle. If it is right, gives the result of
 * `then(trx, holder)`, run with the holder's row locked. If not, gives null.
 * The try comes from an `ip` and perhaps a `deviceId`, or from a `sessionId`.
 */
export const withPassword = async (
  { database, passwords, now },
  { kind, name, password, ip, ...source },
  then,
) => {
  const { db } = database;
  const attempt = await admitAttempt(
    db,
    { ...source, account: accountOf(kind, name), address: ip && networkOf(ip) },
    now(),
  );
  const { own, knownBy } = attempt;
  const holderIn = reader =>
    reader.selectFrom(kind.table).selectAll().where(kind.nameColumn, '=', name);

  const queue = { caller: knownBy ? own.account : own.source, knownBy };
  return passwords.runCheck(queue, async matches => {
    // Checked again after the wait, so that a burst cannot slip past the count.
    await refuseIfThrottled(db, attempt, now());
    const { passwordHash } = (await holderIn(db).executeTakeFirst()) ?? {};
    const isRight = await matches(passwordHash, password);

    return database.write(async trx => {
      const holder =
        isRight && (await holderIn(trx).forNoKeyUpdate().executeTakeFirst());
      // The password may have been reset while it was being checked.
      if (!holder || holder.passwordHash !== passwordHash) {
        await recordFailure(trx, attempt, now());
        return null;
      }
      await recordSuccess(trx, attempt, now());
      return then(trx, holder);
    });
  });
};

// Calls save(trx, passwordHash) if the caller knows their current password.
export const changeOwnPassword = async (services, change, save) => {
  const { kind, caller, body, headers } = change;
  const key = headers['idempotency-key'];
  const claim = key && { ownerId: caller.id, key: `password ${key}` };
  const isRepeat = () =>
    claim && isIdempotencyKeyUsed(services.database.db, claim);
  const ifPasswordIs = (password, then) =>
    withPassword(
      services,
      {
        kind,
        name: caller[kind.nameColumn],
        password,
        sessionId: caller.sessionId,
      },
      then,
    );
  const makeChange = async () => {
    const { hashNew } = services.passwords;
    const passwordHash = await hashNew(body.newPassword, 'newPassword');
    return ifPasswordIs(body.currentPassword, async trx => {
      const isFirst = !claim || (await claimIdempotencyKey(trx, claim));
      if (isFirst) {
        await save(trx, passwordHash);
      }
      return isFirst;
    });
  };
  if (!(await isRepeat()) && (await makeChange())) {
    return;
  }
  // Asked again, as the first try may have landed while this one was checked.
  const wasMade =
    (await isRepeat()) && (await ifPasswordIs(body.newPassword, () => true));
  if (!wasMade) {
    const message = 'Your current password is incorrect';
    throw new ApiError('wrong_password', message, {
      fields: { currentPassword: message },
    });
  }
};

export const clearSignInFailures = (trx, kind, name) =>
  clearFailures(trx, accountOf(kind, name));

export const moveSignInHistory = (trx, kind, from, to) =>
  renameAccount(trx, accountOf(kind, from), accountOf(kind, to));
