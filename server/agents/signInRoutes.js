import { LIMITS } from '../../contract/limits.js';
import {
  loginBody,
  loginReply,
  logoutBody,
  passwordChangeBody,
  refreshBody,
  tokensReply,
} from '../../contract/sessionSchemas.js';
import { updateAgent } from './rows.js';
import { forAgent, forSignedOutAgent } from '../http/routeOptions.js';
import { keyHeaders, noContent } from '../http/validation.js';
import { AGENTS, changeOwnPassword } from '../auth/credentials.js';
import { endSessions } from './sessions.js';
import { refreshSession, signIn, signOut } from './signIn.js';

export const signInRoutes = (app, services) => {
  const { database, now } = services;

  app.post(
    '/auth/login',
    forSignedOutAgent('Sign in', {
      headers: keyHeaders,
      body: loginBody,
      response: { 200: loginReply },
    }),
    async request => {
      const signedIn = await signIn(services, request);
      request.log.info(
        { req: request, agentId: signedIn.agent.id },
        'agent signed in',
      );
      return signedIn;
    },
  );

  app.post(
    '/auth/refresh',
    forSignedOutAgent('Get new tokens', {
      body: refreshBody,
      response: { 200: tokensReply },
    }),
    request => refreshSession(services, request),
  );

  app.post(
    '/auth/logout',
    {
      ...forSignedOutAgent('End the session and go Offline', {
        body: logoutBody,
        response: noContent,
      }),
      bodyLimit: LIMITS.signOutBytes,
    },
    async (request, reply) => {
      if (!(await database.write(trx => signOut(trx, request.body, now())))) {
        app.admitWithoutSession(request);
      }
      reply.code(204);
    },
  );

  app.put(
    '/agent/password',
    forAgent('Change your password, ending your other sessions', {
      headers: keyHeaders,
      body: passwordChangeBody,
      response: noContent,
    }),
    async ({ agent, body, headers }, reply) => {
      await changeOwnPassword(
        services,
        { kind: AGENTS, caller: agent, body, headers },
        async (trx, passwordHash) => {
          await updateAgent(trx, {
            id: agent.id,
            passwordHash,
            passwordIsTemporary: 0,
          });
          const ending = {
            reason: 'password_changed',
            except: agent.sessionId,
          };
          await endSessions(trx, agent, ending, now());
        },
      );
      reply.code(204);
    },
  );
};
