import { MESSAGES } from '../../contract/messages.js';
import { publishAgent, updateAgent } from './rows.js';
import { prepared, updater } from '../database/prepared.js';
import { ApiError } from '../http/errors.js';
import {
  chosenSessions,
  hasIdledOut,
  touchSession,
} from '../auth/sessionLife.js';
import { hashToken } from '../auth/tokens.js';

// Shown to the agent, by the reason that their session ended.
const END_MESSAGES = {
  expired: 'Your session has expired. Sign in again.',
  signed_out: 'You signed out. Sign in again.',
  signed_out_by_admin: 'Your admin signed this phone out. Sign in again.',
  password_reset: 'Your admin reset your password. Sign in with the new one.',
  password_changed: 'Your password was changed. Sign in with the new one.',
  disabled: 'Your account was disabled for a while. Sign in again.',
  token_reused: 'Your session was ended to keep it safe. Sign in again.',
};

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
      'agents.availability',
      'agents.availabilitySeq',
      'sessions.id as sessionId',
      'sessions.number as sessionNumber',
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

const admitted = (caller, now) => {
  const refusal = refusalOf(caller, now);
  if (refusal) {
    throw refusal;
  }
  return caller;
};

// The session may have ended since its request was let in.
export const requireSession = async (db, sessionId, now) =>
  admitted((await callersBySession(db, { sessionId }))[0], now);

export const authenticateAgent = async (services, request) => {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
  const [found] = token
    ? await callersByToken(services.database.db, {
        tokenHash: hashToken(token),
      })
    : [];
  const now = services.now();
  const caller = admitted(found, now);
  if (caller.expiresAt <= now) {
    throw sessionEnded();
  }
  await touchSession(services, request, caller, async (trx, time) => {
    await updateAgent(trx, { id: caller.id, lastSeenAt: time });
    await updateSession(trx, { id: caller.sessionId, lastUsedAt: time });
  });
  return caller;
};

export const endSessions = async (trx, agent, reason, which) => {
  await trx
    .updateTable('sessions')
    .set({ endReason: reason })
    .where('agentId', '=', agent.id)
    .where('endReason', 'is', null)
    .$call(chosenSessions(which))
    .execute();
  publishAgent(trx, agent);
};
