import {
  adminsReply,
  companyEditBody,
  companyReply,
  newAdminBody,
  newAdminReply,
} from '../../contract/companySchemas.js';
import { generatePassword } from '../auth/passwords.js';
import { forAdmin } from '../http/routeOptions.js';
import { idParams, noContent } from '../http/validation.js';
import { addAdmin, listAdmins, removeAdmin } from './accounts.js';
import { editCompany, readCompany } from './company.js';

export const companyRoutes = (app, { database, passwords, now }) => {
  app.get(
    '/admin/company',
    forAdmin('The company', { response: { 200: companyReply } }),
    ({ admin }) => readCompany(database.db, admin.companyId),
  );

  app.patch(
    '/admin/company',
    forAdmin("Change the company's name, office phone or country", {
      body: companyEditBody,
      response: { 200: companyReply },
    }),
    ({ admin, body }) =>
      database.write(trx => editCompany(trx, admin.companyId, body)),
  );

  app.get(
    '/admin/admins',
    forAdmin("The company's admins", { response: { 200: adminsReply } }),
    async ({ admin }) => ({
      admins: await listAdmins(database.db, admin.companyId),
    }),
  );

  app.post(
    '/admin/admins',
    forAdmin('Add an admin, with a generated password', {
      body: newAdminBody,
      response: { 201: newAdminReply },
    }),
    async ({ admin: { companyId }, body: { email } }, reply) => {
      const password = generatePassword();
      const passwordHash = await passwords.hashNew(password);
      const { id } = await database.write(trx =>
        addAdmin(trx, { companyId, email, passwordHash }, now()),
      );
      reply.code(201);
      return { admin: { id, email }, password };
    },
  );

  app.delete(
    '/admin/admins/:id',
    forAdmin('Remove an admin, ending their sessions', {
      params: idParams,
      response: noContent,
    }),
    async ({ admin: { companyId }, params: { id } }, reply) => {
      await database.write(trx => removeAdmin(trx, { id, companyId }));
      reply.code(204);
    },
  );
};
