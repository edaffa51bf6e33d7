import { randomUUID } from 'node:crypto';
import { AGENTS, forgiveFailures } from '../auth/credentials.js';
import { generatePassword } from '../auth/passwords.js';
import { SESSION_IDLE_LIMIT } from '../auth/sessionLife.js';
import { endSessions } from './sessions.js';
import { isDuplicate } from '../database/faults.js';
import { readPage } from '../database/paging.js';
import { inserter } from '../database/prepared.js';
import { ApiError, notFound } from '../http/errors.js';
import { toIso, withIsoTimes } from '../times.js';
import { setOfflineAsAdmin } from './availability.js';
import { publishAgent, updateAgent } from './rows.js';
import { readAdminAgent } from './views.js';

const insertAgent = inserter('agents');

const explainDuplicate = error => {
  const message = 'That login ID is already in use';
  throw isDuplicate(error)
    ? new ApiError('login_id_taken', message, { fields: { loginId: message } })
    : error;
};

export const temporaryPassword = async (passwords, chosen) => {
  const password = chosen ?? generatePassword();
  const passwordHash = await passwords.hashNew(password);
  return { password, columns: { passwordHash, passwordIsTemporary: 1 } };
};

export const addAgent = async (trx, columns, now) => {
  const agent = {
    id: randomUUID(),
    ...columns,
    active: 1,
    availability: 'offline',
    createdAt: now,
  };
  await insertAgent(trx, agent).catch(explainDuplicate);
  await forgiveFailures(trx, AGENTS, agent.loginId);
  publishAgent(trx, agent);
  return readAdminAgent(trx, agent.id);
};

export const editAgent = async (trx, agent, edit, now) => {
  const { name = agent.name, loginId = agent.loginId, active } = edit;
  await updateAgent(trx, {
    id: agent.id,
    name,
    loginId,
    active: Number(active ?? agent.active),
  }).catch(explainDuplicate);
  if (agent.active && active === false) {
    await endSessions(trx, agent, 'disabled');
    await setOfflineAsAdmin(trx, agent, now);
  }
  publishAgent(trx, agent);
  return readAdminAgent(trx, agent.id);
};

export const resetPassword = async (trx, agent, columns) => {
  await updateAgent(trx, { id: agent.id, ...columns });
  await endSessions(trx, agent, 'password_reset');
  await forgiveFailures(trx, AGENTS, agent.loginId);
};

const sessionsOf = (db, agent) =>
  db.selectFrom('sessions').where('agentId', '=', agent.id);

export const listSessions = async (db, agent, now) => {
  const rows = await sessionsOf(db, agent)
    .select([
      'id',
      'model',
      'platform',
      'appVersion',
      'createdAt',
      'lastUsedAt',
    ])
    .where('endReason', 'is', null)
    .where('lastUsedAt', '>', now - SESSION_IDLE_LIMIT)
    .orderBy('number', 'desc')
    .execute();
  return rows.map(({ createdAt, lastUsedAt, ...session }) => ({
    ...session,
    createdAt: toIso(createdAt),
    lastSeenAt: toIso(lastUsedAt),
  }));
};

export const signPhoneOut = async (trx, agent, sessionId) => {
  const session = await sessionsOf(trx, agent)
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) {
    throw notFound('session');
  }
  await endSessions(trx, agent, 'signed_out_by_admin', { only: sessionId });
};

export const listAvailabilityChanges = async (db, agent, query) => {
  const { rows, ...paging } = await readPage(
    db
      .selectFrom('availabilityChanges')
      .select(['availability', 'actor', 'at', 'receivedAt'])
      .where('agentId', '=', agent.id)
      .orderBy('seq', 'desc'),
    query,
  );
  return { changes: rows.map(withIsoTimes), ...paging };
};
