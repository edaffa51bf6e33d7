import { randomUUID } from 'node:crypto';
import {
  AGENTS,
  clearSignInFailures,
  moveSignInHistory,
} from '../auth/credentials.js';
import { generatePassword } from '../auth/passwords.js';
import { isDuplicate } from '../database/faults.js';
import { inserter } from '../database/prepared.js';
import { ApiError } from '../http/errors.js';
import { setOfflineAsAdmin } from './availability.js';
import { refuseIfCutShort } from './newLoginId.js';
import { publishProfile } from './profile.js';
import { publishAgent, updateAgent } from './rows.js';
import { endSessions } from './sessions.js';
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
  refuseIfCutShort(columns.loginId);
  const agent = {
    id: randomUUID(),
    ...columns,
    active: 1,
    availability: 'offline',
    createdAt: now,
  };
  await insertAgent(trx, agent).catch(explainDuplicate);
  await clearSignInFailures(trx, AGENTS, agent.loginId);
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
  if (loginId !== agent.loginId) {
    refuseIfCutShort(loginId);
    await moveSignInHistory(trx, AGENTS, agent.loginId, loginId);
  }
  if (agent.active && active === false) {
    await setOfflineAsAdmin(trx, agent, now);
    await endSessions(trx, agent, { reason: 'disabled' }, now);
  }
  await publishProfile(trx, agent);
  return readAdminAgent(trx, agent.id);
};

export const resetPassword = async (trx, agent, columns, now) => {
  await updateAgent(trx, { id: agent.id, ...columns });
  await endSessions(trx, agent, { reason: 'password_reset' }, now);
  await clearSignInFailures(trx, AGENTS, agent.loginId);
};
