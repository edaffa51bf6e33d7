import { MESSAGES } from '../../contract/messages.js';
import { prepared, updater } from '../database/prepared.js';
import { ApiError } from '../http/errors.js';
import {
  chosenSessions,
  hasIdledOut,
  touchSession,
} from '../auth/sessionLife.js';
import { hashToken } from '../auth/tokens.js';
import { setOfflineWithoutSession } from './availability.js';
import {
  findAgent,
  isLive,
  publishAgent,
  sessionsOf,
  updateAgent,
} from './rows.js';

// Shown to the agent, by the reason that their session ended.
const END_MESSAGES = {
  expired: 'Your session has expired. Sign in again.',
  signed_out: 'You signed out. Sign in again.',
  signed_out_by_admin: 'Your admin signed this phone out. Sign in again.',
  password_reset: 'Your admin reset your password. Sign in with the new one.',
  password_changed: 'Your password was changed. Sign in with the new one.',
  disabled: 'Your account was disabled for a while. Sign in again.',
  replaced: 'This phone signed in again, which ended this session.',
  token_reused: 'Your session was ended to keep it safe. Sign in again.',
};
const ENDED_BY_ADMIN = ['signed_out_by_admin', 'password_reset', 'disabled'];

export const sessionEnded = (reason = 'expired') =>
  new ApiError('unauthorized', END_MESSAGES[reason]);

export const accountDisabled = () =>
  new ApiError('account_disabled', MESSAGES.accountDisabled);

export const updateSession = updater('sessions');

// An agent as seen through one of their sessions.
export const selectCaller = db =>
  db
    .selectFrom('sessions')
    .innerJoin('agents', 'agents.id', 'sessions.agentId')
    .select([
      'agents.id',
      'agents.companyId',
      'agents.name',
      'agents.loginId',
      'agents.active',
      'agents.seq',
      'agents.seqTag',
      'agents.availability',
      'agents.availabilitySeq',
      'sessions.id as sessionId',
      'sessions.number as sessionNumber',
      'sessions.deviceId',
      'sessions.model',
      'sessions.profileVersion',
      'sessions.lastUsedAt',
      'sessions.endReason',
    ]);

const callersByToken = prepared((db, $) =>
  selectCaller(db)
    .innerJoin('accessTokens', 'accessTokens.sessionId', 'sessions.id')
    .select('accessTokens.expiresAt')
    .where('accessTokens.tokenHash', '=', $.tokenHash),
);
const callersBySession = prepared((db, $) =>
  selectCaller(db).where('sessions.id', '=', $.sessionId),
);

// Why this caller may not go on, if anything.
export const refusalOf = (caller, now) => {
  if (!caller) {
    return sessionEnded();
  }
  if (!caller.active) {
    return accountDisabled();
  }
  if (caller.endReason) {
    return sessionEnded(caller.endReason);
  }
  return hasIdledOut(caller, now) ? sessionEnded() : null;
};

const requireValid = (caller, now) => {
  const refusal = refusalOf(caller, now);
  if (refusal) {
    throw refusal;
  }
  return caller;
};

// The session may have ended since its request was let in.
export const requireSession = async (db, sessionId, now) =>
  requireValid((await callersBySession(db, { sessionId }))[0], now);

export const authenticateAgent = async (services, request) => {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
  const [found] = token
    ? await callersByToken(services.database.db, {
        tokenHash: hashToken(token),
      })
    : [];
  request.sessionId = found?.sessionId;
  const now = services.now();
  const caller = requireValid(found, now);
  if (caller.expiresAt <= now) {
    throw sessionEnded();
  }
  await touchSession(services, request, caller, async (trx, time) => {
    await updateAgent(trx, { id: caller.id, lastSeenAt: time });
    await updateSession(trx, { id: caller.sessionId, lastUsedAt: time });
  });
  return caller;
};

// An agent with no live session is Offline. An admin's ending is recorded even
// if they seem so already, as an Online tap may still be on its way.
const setOfflineIfNoneLive = async (trx, { id, companyId }, reason, now) => {
  const agent = await findAgent(trx, { id, companyId });
  const actor = ENDED_BY_ADMIN.includes(reason) ? 'admin' : 'agent';
  const live = sessionsOf(trx, agent).select('id').where(isLive(now)).limit(1);
  if (
    (agent.availability === 'online' || actor === 'admin') &&
    !(await live.executeTakeFirst())
  ) {
    await setOfflineWithoutSession(trx, agent, { actor, at: now }, now);
  }
};

// Ends a locked agent's sessions: all, those that `only` and `except` choose,
// or those on one `deviceId`.
export const endSessions = async (trx, agent, ending, now) => {
  const { reason, deviceId } = ending;
  const ended = await trx
    .updateTable('sessions')
    .set({ endReason: reason })
    .where('agentId', '=', agent.id)
    .where('endReason', 'is', null)
    .$if(Boolean(deviceId), all => all.where('deviceId', '=', deviceId))
    .$call(chosenSessions(ending))
    .returning('id')
    .execute();
  if (ended.length > 0) {
    const ids = ended.map(({ id }) => id);
    await trx
      .deleteFrom('deviceTokens')
      .where('sessionId', 'in', ids)
      .execute();
  }
  await setOfflineIfNoneLive(trx, agent, reason, now);
  publishAgent(trx, agent);
};
