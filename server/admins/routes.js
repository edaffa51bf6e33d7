import * as z from 'zod';
import { adminReply } from '../../contract/adminReplies.js';
import { adminLoginBody, newCompany } from '../../contract/adminSchemas.js';
import { passwordChangeBody } from '../../contract/sessionSchemas.js';
import {
  ADMINS,
  changeOwnPassword,
  withPassword,
} from '../auth/credentials.js';
import { ApiError } from '../http/errors.js';
import { forAdmin, forSignedOutAdmin } from '../http/routeOptions.js';
import { noContent } from '../http/validation.js';
import { setAdminPassword } from './accounts.js';
import { completeSetup, needsSetup } from './firstStart.js';
import {
  endAdminSessions,
  findAdmin,
  openAdminSession,
  setSessionCookie,
} from './sessions.js';

export const adminAccountRoutes = (app, services) => {
  const { database, settings, now } = services;

  const describe = async ({ id, email, companyId }) => {
    const { companyName } = await database.db
      .selectFrom('companies')
      .select('name as companyName')
      .where('id', '=', companyId)
      .executeTakeFirst();
    const { appDownloadUrl } = settings;
    return { id, email, companyId, companyName, appDownloadUrl };
  };

  const endSessionOf = async request => {
    const admin = await findAdmin(services, request);
    if (admin) {
      await database.write(trx =>
        endAdminSessions(trx, admin, { only: admin.sessionId }),
      );
    }
  };

  const welcome = async (reply, { admin, token }) => {
    await endSessionOf(reply.request);
    reply.log.info(
      { req: reply.request, adminId: admin.id },
      'admin signed in',
    );
    setSessionCookie(reply, token);
    return describe(admin);
  };

  app.get(
    '/admin/setup',
    forSignedOutAdmin('Whether the first company is still to be created', {
      response: { 200: z.object({ needed: z.boolean() }) },
    }),
    async () => ({ needed: await needsSetup(database.db) }),
  );

  app.post(
    '/admin/setup',
    forSignedOutAdmin('Create the first company, by the first-start link', {
      body: newCompany.extend({ token: z.string('The link has no token') }),
      response: { 201: adminReply },
    }),
    async ({ body }, reply) => {
      const session = await completeSetup(services, body);
      return welcome(reply.code(201), session);
    },
  );

  app.post(
    '/admin/login',
    forSignedOutAdmin('Sign in', {
      body: adminLoginBody,
      response: { 200: adminReply },
    }),
    async ({ body: { email, password }, ip }, reply) => {
      const session = await withPassword(
        services,
        { kind: ADMINS, name: email, password, address: ip },
        (trx, admin) => openAdminSession(trx, admin, now()),
      );
      if (!session) {
        throw new ApiError('bad_credentials', 'Email or password is incorrect');
      }
      return welcome(reply, session);
    },
  );

  app.post(
    '/admin/logout',
    forSignedOutAdmin('Sign out', { response: noContent }),
    async (request, reply) => {
      await endSessionOf(request);
      setSessionCookie(reply.code(204), null);
    },
  );

  app.get(
    '/admin/me',
    forAdmin('Who is signed in', { response: { 200: adminReply } }),
    ({ admin }) => describe(admin),
  );

  app.put(
    '/admin/password',
    forAdmin('Change your password, ending your other sessions', {
      body: passwordChangeBody,
      response: noContent,
    }),
    async ({ admin, body, ip }, reply) => {
      await changeOwnPassword(
        services,
        { kind: ADMINS, name: admin.email, address: ip },
        body,
        (trx, passwordHash) => setAdminPassword(trx, admin, passwordHash),
      );
      reply.code(204);
    },
  );
};
