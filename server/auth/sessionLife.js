import { DAY, MINUTE } from '../times.js';

export const SESSION_IDLE_LIMIT = 60 * DAY;
const TOUCH_EVERY = MINUTE;

export const hasIdledOut = (session, now) =>
  now - session.lastUsedAt >= SESSION_IDLE_LIMIT;

// Notes that a session is in use, at most once a minute. A read still gets its
// answer when this cannot be written, as on a full disk.
export const touchSession = async (services, request, session, save) => {
  const time = services.now();
  if (time - session.lastUsedAt >= TOUCH_EVERY) {
    await services.database
      .write(trx => save(trx, time))
      .catch(err => request.log.warn({ err }, 'session use was not saved'));
  }
};

// Narrows a query over someone's sessions to `only` one, or all `except` one.
export const chosenSessions =
  ({ only, except } = {}) =>
  query =>
    query
      .$if(Boolean(only), all => all.where('id', '=', only))
      .$if(Boolean(except), all => all.where('id', '!=', except));
