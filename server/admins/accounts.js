import { randomUUID } from 'node:crypto';
import { ADMINS, forgiveFailures } from '../auth/credentials.js';
import { isDuplicate } from '../database/faults.js';
import { inserter, updater } from '../database/prepared.js';
import { ApiError } from '../http/errors.js';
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
    throw isDuplicate(error)
      ? new ApiError('login_id_taken', `${email} is already an admin`)
      : error;
  }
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
  await forgiveFailures(trx, ADMINS, admin.email);
};

export const removeAdmin = async (trx, admin) => {
  const colleagues = await trx
    .selectFrom('admins')
    .select('id')
    .where('companyId', '=', admin.companyId)
    .orderBy('id')
    .forUpdate()
    .execute();
  if (colleagues.length === 1) {
    throw new Error(
      `${admin.email} is the company's only admin. Add another first`,
    );
  }
  await endAdminSessions(trx, admin);
  await trx.deleteFrom('admins').where('id', '=', admin.id).execute();
};
