import { randomUUID } from 'node:crypto';
import { MESSAGES } from '../../contract/messages.js';
import { recordSignOut } from './availability.js';
import { applyExpiry } from './expiry.js';
import {
  isLive,
  lockAgent,
  publishAgent,
  sessionsOf,
  updateAgent,
} from './rows.js';
import { reportWaiting } from './phoneReports.js';
import { readProfile } from './profile.js';
import { claimIdempotencyKey } from '../database/idempotencyKeys.js';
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

const openSession = async (trx, agent, device, now) => {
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
  const { id, deviceId, number: sessionNumber } = session;
  await applyExpiry(trx, agent, now);
  await insertSession(trx, session);
  if (deviceId) {
    const ending = { reason: 'replaced', deviceId, except: id };
    await endSessions(trx, agent, ending, now);
  }
  await updateAgent(trx, {
    id: agent.id,
    sessionCount: sessionNumber,
    lastSeenAt: now,
  });
  publishAgent(trx, agent);
  return session;
};

// A repeated sign-in may be a late copy of the one that the phone is using, so
// it joins the phone's session instead of replacing it.
const sessionToJoin = async (trx, agent, { deviceId, key }, now) => {
  const claim = { ownerId: agent.id, key: `sign-in ${key}` };
  return deviceId && key && !(await claimIdempotencyKey(trx, claim))
    ? sessionsOf(trx, agent)
        .select(['id', 'number'])
        .where('deviceId', '=', deviceId)
        .where(isLive(now))
        .executeTakeFirst()
    : undefined;
};

export const signIn = async (services, { body, headers, ip }) => {
  const { loginId: name, password, device } = body;
  const deviceId = device?.id;
  const key = headers['idempotency-key'];
  const signedIn = await withPassword(
    services,
    { kind: AGENTS, name, password, ip, deviceId },
    async (trx, agent) => {
      if (!agent.active) {
        throw accountDisabled();
      }
      const now = services.now();
      const { id, number: sessionNumber } =
        (await sessionToJoin(trx, agent, { deviceId, key }, now)) ??
        (await openSession(trx, agent, device, now));
      return {
        ...(await issueTokens(trx, services, id, null)),
        agent: await readProfile(trx, {
          id: agent.id,
          deviceId,
          sessionNumber,
        }),
      };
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

export const refreshSession = async (services, request) => {
  const tokenHash = hashToken(request.body.refreshToken);
  // A refusal is returned, not thrown, so that ending the session commits.
  const outcome = await services.database.write(async trx => {
    const now = services.now();
    const { caller } = await lockByRefreshToken(trx, tokenHash);
    request.sessionId = caller?.sessionId;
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
    const reason = 'token_reused';
    await endSessions(trx, caller, { reason, only: sessionId }, now);
    return sessionEnded(reason);
  });
  if (outcome instanceof ApiError) {
    throw outcome;
  }
  return outcome;
};

// Works once for each session, even one that has already ended in another way.
// Says whether it did anything.
export const signOut = async (trx, body, now) => {
  const tokenHash = hashToken(body.refreshToken);
  const { agent, caller } = await lockByRefreshToken(trx, tokenHash);
  if (!caller || caller.signedOut) {
    return false;
  }
  const { sessionId } = caller;
  await recordSignOut(trx, agent, { caller, body }, now);
  await endSessions(trx, agent, { reason: 'signed_out', only: sessionId }, now);
  await updateSession(trx, { id: sessionId, signedOut: 1 });
  await updateAgent(trx, { id: agent.id, lastSeenAt: now });
  if (Number.isInteger(body.waiting)) {
    await reportWaiting(trx, caller, body, now);
  }
  return true;
};
