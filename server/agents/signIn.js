import { randomUUID } from 'node:crypto';
import { MESSAGES } from '../../contract/messages.js';
import { goOfflineOnSignOut } from './availability.js';
import { publishAgent, lockAgent, updateAgent } from './rows.js';
import { readOwnProfile } from './views.js';
import { inserter } from '../database/prepared.js';
import { ApiError } from '../http/errors.js';
import { MINUTE, SECOND } from '../times.js';
import { AGENTS, withPassword } from '../auth/credentials.js';
import {
  accountDisabled,
  endSessions,
  refusalOf,
  selectCaller,
  sessionEnded,
  updateSession,
} from './sessions.js';
import { hashToken, newToken } from '../auth/tokens.js';

// A retired token that turns up later than this was copied, not delayed.
const LATE_REQUEST_GRACE = 10 * MINUTE;

const insertSession = inserter('sessions');
const insertAccessToken = inserter('accessTokens');
const insertRefreshToken = inserter('refreshTokens');

const issueTokens = async (trx, { now, settings }, sessionId, parentHash) => {
  const access = newToken();
  const refresh = newToken();
  await insertAccessToken(trx, {
    tokenHash: access.tokenHash,
    sessionId,
    expiresAt: now() + settings.accessTokenSeconds * SECOND,
  });
  await insertRefreshToken(trx, {
    tokenHash: refresh.tokenHash,
    sessionId,
    parentHash,
  });
  return { accessToken: access.token, refreshToken: refresh.token };
};

const openSession = async (trx, services, agent, device) => {
  const now = services.now();
  const session = {
    id: randomUUID(),
    agentId: agent.id,
    number: agent.sessionCount + 1,
    deviceId: device?.id ?? null,
    model: device?.model ?? null,
    platform: device?.platform ?? null,
    appVersion: device?.appVersion ?? null,
    createdAt: now,
    lastUsedAt: now,
  };
  await insertSession(trx, session);
  await updateAgent(trx, {
    id: agent.id,
    sessionCount: session.number,
    lastSeenAt: now,
  });
  publishAgent(trx, agent);
  return {
    ...(await issueTokens(trx, services, session.id, null)),
    agent: await readOwnProfile(trx, agent.id),
  };
};

export const signIn = async (services, body, address) => {
  const signedIn = await withPassword(
    services,
    { kind: AGENTS, name: body.loginId, password: body.password, address },
    (trx, agent) => {
      if (!agent.active) {
        throw accountDisabled();
      }
      return openSession(trx, services, agent, body.device);
    },
  );
  if (!signedIn) {
    throw new ApiError('bad_credentials', MESSAGES.badCredentials);
  }
  return signedIn;
};

// A session changes only under its agent's lock, so it is read again there.
const lockByRefreshToken = async (trx, tokenHash) => {
  const find = selectCaller(trx)
    .innerJoin('refreshTokens', 'refreshTokens.sessionId', 'sessions.id')
    .select(['refreshTokens.retiredAt', 'sessions.signedOut'])
    .where('refreshTokens.tokenHash', '=', tokenHash);
  const found = await find.executeTakeFirst();
  return found
    ? {
        agent: await lockAgent(trx, found),
        caller: await find.executeTakeFirst(),
      }
    : {};
};

// Using a token proves that its reply arrived. Only then are its parent and
// siblings retired, so a lost reply never signs anyone out.
const retireOtherTokens = (trx, sessionId, tokenHash, now) =>
  trx
    .updateTable('refreshTokens')
    .set({ retiredAt: now })
    .where('sessionId', '=', sessionId)
    .where('retiredAt', 'is', null)
    .where('tokenHash', '!=', tokenHash)
    .where('parentHash', 'is distinct from', tokenHash)
    .execute();

export const refreshSession = async (services, { refreshToken }) => {
  const tokenHash = hashToken(refreshToken);
  // A refusal is returned, not thrown, so that ending the session commits.
  const outcome = await services.database.write(async trx => {
    const now = services.now();
    const { caller } = await lockByRefreshToken(trx, tokenHash);
    const refusal = refusalOf(caller, now);
    if (refusal) {
      return refusal;
    }
    const { sessionId, retiredAt } = caller;
    if (retiredAt === null) {
      await retireOtherTokens(trx, sessionId, tokenHash, now);
      await updateSession(trx, { id: sessionId, lastUsedAt: now });
      await updateAgent(trx, { id: caller.id, lastSeenAt: now });
      return issueTokens(trx, services, sessionId, tokenHash);
    }
    if (now - retiredAt <= LATE_REQUEST_GRACE) {
      return sessionEnded();
    }
    await endSessions(trx, caller, 'token_reused', { only: sessionId });
    return sessionEnded('token_reused');
  });
  if (outcome instanceof ApiError) {
    throw outcome;
  }
  return outcome;
};

export const signOut = ({ database, now }, { refreshToken, waiting }) =>
  database.write(async trx => {
    const { agent, caller } = await lockByRefreshToken(
      trx,
      hashToken(refreshToken),
    );
    if (!caller || caller.signedOut) {
      return;
    }
    await endSessions(trx, agent, 'signed_out', { only: caller.sessionId });
    await updateSession(trx, { id: caller.sessionId, signedOut: 1 });
    await updateAgent(trx, {
      id: agent.id,
      waiting: waiting ?? agent.waiting,
      lastSeenAt: now(),
    });
    await goOfflineOnSignOut(trx, agent, caller.sessionNumber, now());
  });
