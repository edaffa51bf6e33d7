import { randomUUID } from 'node:crypto';
import { applyExpiryInCompany } from '../agents/expiry.js';
import {
  chosenSessions,
  hasIdledOut,
  touchSession,
} from '../auth/sessionLife.js';
import { hashToken, newToken } from '../auth/tokens.js';
import { publish } from '../database/publish.js';
import { inserter, prepared, updater } from '../database/prepared.js';
import { ApiError } from '../http/errors.js';
import { sessionTokenOf } from './cookies.js';

const insertSession = inserter('adminSessions');
const updateSession = updater('adminSessions');

const adminsByToken = prepared((db, $) =>
  db
    .selectFrom('adminSessions')
    .innerJoin('admins', 'admins.id', 'adminSessions.adminId')
    .select([
      'admins.id',
      'admins.companyId',
      'admins.email',
      'adminSessions.id as sessionId',
      'adminSessions.lastUsedAt',
    ])
    .where('adminSessions.tokenHash', '=', $.tokenHash),
);

export const findAdmin = async ({ database, now }, request) => {
  const token = sessionTokenOf(request);
  const [admin] = token
    ? await adminsByToken(database.db, { tokenHash: hashToken(token) })
    : [];
  return admin && !hasIdledOut(admin, now()) ? admin : null;
};

export const authenticateAdmin = async (services, request) => {
  const admin = await findAdmin(services, request);
  // A browser tab names its admin, since another tab can replace the cookie.
  const { 'x-admin-id': expectedId = admin?.id } = request.headers;
  if (!admin || admin.id !== expectedId) {
    throw new ApiError('unauthorized', 'Sign in to continue');
  }
  await touchSession(services, request, admin, async (trx, now) => {
    await updateSession(trx, { id: admin.sessionId, lastUsedAt: now });
    await applyExpiryInCompany(trx, admin.companyId, now);
  });
  return admin;
};

export const openAdminSession = async (trx, admin, now) => {
  const { token, tokenHash } = newToken();
  await insertSession(trx, {
    id: randomUUID(),
    adminId: admin.id,
    tokenHash,
    lastUsedAt: now,
  });
  await applyExpiryInCompany(trx, admin.companyId, now);
  return { admin, token };
};

export const endAdminSessions = async (trx, admin, which) => {
  await trx
    .deleteFrom('adminSessions')
    .where('adminId', '=', admin.id)
    .$call(chosenSessions(which))
    .execute();
  publish(trx, { companyId: admin.companyId, agentIds: [] });
};
