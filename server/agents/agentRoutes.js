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
import { forAgent } from '../http/routeOptions.js';
import { keyHeaders, noContent } from '../http/validation.js';
import { toIso } from '../times.js';
import { chooseAsAgent } from './availability.js';
import { reportWaiting } from './phoneReports.js';
import { readProfile } from './profile.js';
import { publishAgent, lockAgent, updateAgent } from './rows.js';

const checkIn = async (trx, { agent: caller, body }, now) => {
  const agent = await lockAgent(trx, caller);
  // A phone that is ahead has seen data since rolled back, and none of this.
  const seq = body.seq > agent.seq ? 0 : body.seq;
  await updateAgent(trx, {
    id: agent.id,
    // A late check-in, or one from a second phone, takes nothing back.
    syncedSeq: Math.max(agent.syncedSeq, seq),
    lastSeenAt: now,
  });
  publishAgent(trx, agent);
  await reportWaiting(trx, caller, body, now);
  return readProfile(trx, caller);
};

// A request still in flight must not undo a sign-out or a disabling.
const lockSignedInAgent = async (trx, caller, now) => {
  const agent = await lockAgent(trx, caller);
  await requireSession(trx, caller.sessionId, now);
  return agent;
};

const setAvailability = async (trx, { agent: caller, body, headers }, now) => {
  const agent = await lockSignedInAgent(trx, caller, now);
  const key = headers['idempotency-key'];
  return chooseAsAgent(trx, agent, { caller, body, key }, now);
};

const registerDevice = async (trx, { agent, body }, now) => {
  const { id: agentId, sessionId } = agent;
  const { token, platform } = body;
  await lockSignedInAgent(trx, agent, now);
  const owner = { agentId, sessionId, platform, updatedAt: now };
  return trx
    .insertInto('deviceTokens')
    .values({ id: randomUUID(), token, tokenHash: hashToken(token), ...owner })
    .onConflict(conflict => conflict.column('tokenHash').doUpdateSet(owner))
    .execute();
};

export const agentRoutes = (app, { database, now, settings }) => {
  const { minAppVersion } = settings;
  const writing = work => request =>
    database.write(trx => work(trx, request, now()));

  app.get(
    '/agent',
    forAgent('Who is signed in', { response: { 200: agentReply } }),
    async ({ agent }) => ({
      ...(await readProfile(database.db, agent)),
      minAppVersion,
    }),
  );

  app.post(
    '/agent/check-in',
    forAgent('Report what waits on the phone, and how far it has caught up', {
      body: checkInBody,
      response: { 200: agentReply },
    }),
    async (request, reply) => {
      const profile = await writing(checkIn)(request);
      // By this a phone can show later that its clock was changed.
      reply.header('server-time', toIso(now()));
      return { ...profile, minAppVersion };
    },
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
