import { randomUUID } from 'node:crypto';
import {
  agentReply,
  availabilityBody,
  availabilityReply,
  checkInBody,
  deviceTokenBody,
} from '../../contract/sessionSchemas.js';
import { requireSession } from './sessions.js';
import { hashToken } from '../auth/tokens.js';
import { claimIdempotencyKey } from '../database/idempotencyKeys.js';
import { forAgent } from '../http/routeOptions.js';
import { keyHeaders, noContent } from '../http/validation.js';
import { actionTime } from '../times.js';
import { chooseAsAgent, currentAvailability } from './availability.js';
import { publishAgent, lockAgent, updateAgent } from './rows.js';
import { readOwnProfile } from './views.js';

const checkIn = async (trx, { agent: caller, body }, now) => {
  const agent = await lockAgent(trx, caller);
  await updateAgent(trx, {
    id: agent.id,
    waiting: body.waiting,
    // A late check-in, or one from a second phone, takes nothing back.
    syncedSeq: Math.max(agent.syncedSeq, Math.min(body.seq, agent.seq)),
    lastSeenAt: now,
  });
  publishAgent(trx, agent);
  return readOwnProfile(trx, agent.id);
};

const setAvailability = async (trx, { agent: caller, body, headers }, now) => {
  const agent = await lockAgent(trx, caller);
  // A change still in flight must not undo a sign-out or a disabling.
  await requireSession(trx, caller.sessionId, now);
  const key = headers['idempotency-key'];
  if (
    key &&
    !(await claimIdempotencyKey(trx, {
      ownerId: agent.id,
      key: `availability ${key}`,
    }))
  ) {
    return currentAvailability(agent);
  }
  const choice = {
    availability: body.availability,
    by: caller.sessionNumber,
    at: actionTime(body, now, 0),
  };
  return chooseAsAgent(trx, agent, choice, now);
};

const registerDevice = (trx, { agent, body: { token, platform } }, now) => {
  const owner = { agentId: agent.id, platform, updatedAt: now };
  return trx
    .insertInto('deviceTokens')
    .values({ id: randomUUID(), token, tokenHash: hashToken(token), ...owner })
    .onConflict(conflict => conflict.column('tokenHash').doUpdateSet(owner))
    .execute();
};

export const agentRoutes = (app, { database, now }) => {
  const writing = work => request =>
    database.write(trx => work(trx, request, now()));

  app.get(
    '/agent',
    forAgent('Who is signed in', { response: { 200: agentReply } }),
    ({ agent }) => readOwnProfile(database.db, agent.id),
  );

  app.post(
    '/agent/check-in',
    forAgent('Report what waits on the phone, and how far it has caught up', {
      body: checkInBody,
      response: { 200: agentReply },
    }),
    writing(checkIn),
  );

  app.put(
    '/agent/availability',
    forAgent('Go Online or Offline', {
      headers: keyHeaders,
      body: availabilityBody,
      response: { 200: availabilityReply },
    }),
    writing(setAvailability),
  );

  app.post(
    '/devices',
    forAgent("Register the phone's notification token", {
      body: deviceTokenBody,
      response: noContent,
    }),
    async (request, reply) => {
      await writing(registerDevice)(request);
      reply.code(204);
    },
  );
};
