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
import { noContent } from '../http/validation.js';
import { AGENTS, changeOwnPassword } from '../auth/credentials.js';
import { endSessions } from './sessions.js';
import { refreshSession, signIn, signOut } from './signIn.js';

export const signInRoutes = (app, services) => {
  app.post(
    '/auth/login',
    forSignedOutAgent('Sign in', {
      body: loginBody,
      response: { 200: loginReply },
    }),
    async request => {
      const signedIn = await signIn(services, request.body, request.ip);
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
    request => refreshSession(services, request.body),
  );

  app.post(
    '/auth/logout',
    forSignedOutAgent('End the session and go Offline', {
      body: logoutBody,
      response: noContent,
    }),
    async (request, reply) => {
      await signOut(services, request.body);
      reply.code(204);
    },
  );

  app.put(
    '/agent/password',
    forAgent('Change your password, ending your other sessions', {
      body: passwordChangeBody,
      response: noContent,
    }),
    async ({ agent, body, ip }, reply) => {
      await changeOwnPassword(
        services,
        { kind: AGENTS, name: agent.loginId, address: ip },
        body,
        async (trx, passwordHash) => {
          await updateAgent(trx, {
            id: agent.id,
            passwordHash,
            passwordIsTemporary: 0,
          });
          await endSessions(trx, agent, 'password_changed', {
            except: agent.sessionId,
          });
        },
      );
      reply.code(204);
    },
  );
};
