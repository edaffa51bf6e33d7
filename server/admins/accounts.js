import { randomUUID } from 'node:crypto';
import { ADMINS, clearSignInFailures } from '../auth/credentials.js';
import { isDuplicate } from '../database/faults.js';
import { inserter, updater } from '../database/prepared.js';
import { ApiError, notFound } from '../http/errors.js';
import { endAdminSessions } from './sessions.js';

const insertCompany = inserter('companies');
const insertAdmin = inserter('admins');
const updateAdmin = updater('admins');

export const adminByEmail = async (db, email) => {
  const admin = await db
    .selectFrom('admins')
    .select(['id', 'companyId', 'email'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!admin) {
    throw new ApiError('not_found', `No admin has the email ${email}`);
  }
  return admin;
};

export const addAdmin = async (
  trx,
  { companyId, email, passwordHash },
  now,
) => {
  const admin = { id: randomUUID(), companyId, email };
  try {
    await insertAdmin(trx, { ...admin, passwordHash, createdAt: now });
  } catch (error) {
    const message = `${email} is already an admin`;
    throw isDuplicate(error)
      ? new ApiError('login_id_taken', message, { fields: { email: message } })
      : error;
  }
  await clearSignInFailures(trx, ADMINS, email);
  return admin;
};

// Gives the company's first admin. Any first-start link stops working.
export const addCompany = async (trx, { companyName, ...admin }, now) => {
  const companyId = randomUUID();
  await trx.deleteFrom('setupLinks').execute();
  await insertCompany(trx, {
    id: companyId,
    name: companyName,
    createdAt: now,
  });
  return addAdmin(trx, { ...admin, companyId }, now);
};

export const setAdminPassword = async (trx, admin, passwordHash) => {
  await updateAdmin(trx, { id: admin.id, passwordHash });
  await endAdminSessions(trx, admin, { except: admin.sessionId });
  await clearSignInFailures(trx, ADMINS, admin.email);
};

const selectAdmins = (db, companyId) =>
  db
    .selectFrom('admins')
    .select(['id', 'email'])
    .where('companyId', '=', companyId)
    .orderBy('email');

export const listAdmins = (db, companyId) =>
  selectAdmins(db, companyId).execute();

export const removeAdmin = async (trx, { id, companyId }) => {
  // All are locked, so that two admins cannot remove each other at once.
  const admins = await selectAdmins(trx, companyId).forUpdate().execute();
  const admin = admins.find(one => one.id === id);
  if (!admin) {
    throw notFound('admin');
  }
  if (admins.length === 1) {
    throw new ApiError(
      'last_admin',
      `${admin.email} is the company's only admin. Add another first`,
    );
  }
  await endAdminSessions(trx, { id, companyId });
  await trx.deleteFrom('admins').where('id', '=', id).execute();
};
