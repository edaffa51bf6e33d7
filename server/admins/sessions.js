import { randomUUID } from 'node:crypto';
import {
  chosenSessions,
  hasIdledOut,
  SESSION_IDLE_LIMIT,
  touchSession,
} from '../auth/sessionLife.js';
import { hashToken, newToken } from '../auth/tokens.js';
import { publish } from '../database/publish.js';
import { inserter, prepared, updater } from '../database/prepared.js';
import { ApiError } from '../http/errors.js';
import { SECOND } from '../times.js';

export const SESSION_COOKIE = 'fleet_field_admin';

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
  const cookies = request.server.parseCookie(request.headers.cookie ?? '');
  const token = cookies[SESSION_COOKIE];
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
  await touchSession(services, request, admin, (trx, lastUsedAt) =>
    updateSession(trx, { id: admin.sessionId, lastUsedAt }),
  );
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

// A null token removes the cookie.
export const setSessionCookie = (reply, token) =>
  reply.header(
    'set-cookie',
    reply.server.serializeCookie(SESSION_COOKIE, token ?? '', {
      path: '/',
      httpOnly: true,
      sameSite: 'strict',
      secure: reply.request.protocol === 'https',
      maxAge: token ? SESSION_IDLE_LIMIT / SECOND : 0,
    }),
  );
