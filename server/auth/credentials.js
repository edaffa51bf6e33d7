import { ApiError } from '../http/errors.js';
import { networkOf } from '../http/networkOf.js';
import {
  clearFailures,
  recordFailure,
  recordSuccess,
  refuseIfThrottled,
} from './throttle.js';

// Agents and admins sign in alike, from different tables.
export const AGENTS = { table: 'agents', nameColumn: 'loginId' };
export const ADMINS = { table: 'admins', nameColumn: 'email' };

const accountOf = ({ table }, name) => `${table}:${name}`;

/**
 * Checks a password under the throttle. If it is right, gives the result of
 * `then(trx, holder)`, run with the holder's row locked. If not, gives null.
 */
export const withPassword = async (
  { database, passwords, now },
  { kind, name, password, address },
  then,
) => {
  const attempt = {
    account: accountOf(kind, name),
    address: networkOf(address),
  };
  const holderIn = db =>
    db.selectFrom(kind.table).selectAll().where(kind.nameColumn, '=', name);

  // Judged when its turn comes, so that a burst cannot slip past the count.
  return passwords.checking(async matches => {
    await refuseIfThrottled(database.db, attempt, now());
    const { passwordHash } =
      (await holderIn(database.db).executeTakeFirst()) ?? {};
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
export const changeOwnPassword = async (services, caller, body, save) => {
  const passwordHash = await services.passwords.hashNew(
    body.newPassword,
    'newPassword',
  );
  const changed = await withPassword(
    services,
    { ...caller, password: body.currentPassword },
    async trx => {
      await save(trx, passwordHash);
      return true;
    },
  );
  if (!changed) {
    const message = 'Your current password is incorrect';
    throw new ApiError('wrong_password', message, {
      fields: { currentPassword: message },
    });
  }
};

export const forgiveFailures = (trx, kind, name) =>
  clearFailures(trx, accountOf(kind, name));
