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
import { keyHeaders, noContent } from '../http/validation.js';
import { setAdminPassword } from './accounts.js';
import { readCompany } from './company.js';
import { browserIdOf, setBrowserCookie, setSessionCookie } from './cookies.js';
import { completeSetup, needsSetup } from './firstStart.js';
import { endAdminSessions, findAdmin, openAdminSession } from './sessions.js';

export const adminAccountRoutes = (app, services) => {
  const { database, settings, now } = services;

  const describe = async ({ id, email, companyId }) => {
    const company = await readCompany(database.db, companyId);
    return {
      id,
      email,
      companyId,
      companyName: company.name,
      companyPhone: company.phone,
      country: company.country,
      appDownloadUrl: settings.appDownloadUrl,
    };
  };

  const endSessionOf = async request => {
    const admin = await findAdmin(services, request);
    if (admin) {
      await database.write(trx =>
        endAdminSessions(trx, admin, { only: admin.sessionId }),
      );
    }
    return Boolean(admin);
  };

  const signIn = async (request, reply) => {
    const { body, ip } = request;
    const deviceId = browserIdOf(request);
    const session = await withPassword(
      services,
      { kind: ADMINS, name: body.email, password: body.password, ip, deviceId },
      (trx, admin) => openAdminSession(trx, admin, now()),
    );
    if (!session) {
      throw new ApiError('bad_credentials', 'Email or password is incorrect');
    }
    const { admin, token } = session;
    await endSessionOf(request);
    request.log.info({ req: request, adminId: admin.id }, 'admin signed in');
    setSessionCookie(reply, token);
    setBrowserCookie(reply, deviceId);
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
    async (request, reply) => {
      await completeSetup(services, request.body);
      return signIn(request, reply.code(201));
    },
  );

  app.post(
    '/admin/login',
    forSignedOutAdmin('Sign in', {
      body: adminLoginBody,
      response: { 200: adminReply },
    }),
    signIn,
  );

  app.post(
    '/admin/logout',
    forSignedOutAdmin('Sign out', { response: noContent }),
    async (request, reply) => {
      if (!(await endSessionOf(request))) {
        app.admitWithoutSession(request);
      }
      setSessionCookie(reply.code(204), null);
      setBrowserCookie(reply, browserIdOf(request));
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
      headers: keyHeaders,
      body: passwordChangeBody,
      response: noContent,
    }),
    async ({ admin, body, headers }, reply) => {
      await changeOwnPassword(
        services,
        { kind: ADMINS, caller: admin, body, headers },
        (trx, passwordHash) => setAdminPassword(trx, admin, passwordHash),
      );
      reply.code(204);
    },
  );
};
