import cookie from '@fastify/cookie';
import Fastify, { LogController } from 'fastify';
import { LIMITS } from '../contract/limits.js';
import { SESSION_COOKIE } from './admins/cookies.js';
import { authenticateAdmin } from './admins/sessions.js';
import { authenticateAgent } from './agents/sessions.js';
import { createPasswords } from './auth/passwords.js';
import { openDatabase } from './database/index.js';
import { guardRoutes } from './http/access.js';
import { notFound, sendError } from './http/errors.js';
import { logEveryRequest, loggerOptions } from './http/logging.js';
import { describeRoutes } from './http/openApi.js';
import { refusePlainHttpFromOthers } from './http/plainHttp.js';
import { finishRequestsOnClose } from './http/shutdown.js';
import { validateWithZod } from './http/validation.js';
import { PACKAGE_ROOT, serveWebBuilds } from './http/webBuilds.js';
import { ROUTES } from './routes.js';
import { DEFAULT_SETTINGS } from './settings.js';
import { MINUTE, SECOND } from './times.js';

const LONGEST_REQUEST_MS = 15 * MINUTE;

/**
 * The whole server, ready to listen or to be injected into. Closing it closes
 * its database. Beside the options below, it takes any of DEFAULT_SETTINGS.
 */
export const buildApp = async ({
  dataDir,
  databaseUrl,
  now = Date.now,
  // false, or pino's options, such as { level, stream }.
  log = false,
  hashCost,
  https,
  trustProxy = false,
  // Null leaves out the dashboard and the app's browser build.
  webRoot = PACKAGE_ROOT,
  ...overrides
}) => {
  const settings = { ...DEFAULT_SETTINGS, ...overrides };
  const app = Fastify({
    logger: loggerOptions(log),
    logController: new LogController({ disableRequestLogging: true }),
    https,
    trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    connectionTimeout: settings.stallSeconds * SECOND,
    requestTimeout: LONGEST_REQUEST_MS,
    return503OnClosing: false,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  });

  const database = await openDatabase({ dataDir, databaseUrl });
  database.changes.on('connectionError', err =>
    app.log.warn({ err }, 'database connection error'),
  );
  app.addHook('onClose', database.close);

  const passwords = createPasswords(hashCost);
  const services = { database, dataDir, now, passwords, settings };
  app.decorate('services', services);
  app.decorate('routeTable', []);

  validateWithZod(app);
  finishRequestsOnClose(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  if (trustProxy && !https) {
    refusePlainHttpFromOthers(app, trustProxy);
  }
  if (log?.level === 'debug') {
    logEveryRequest(app);
  }

  // Only the admin's routes read a cookie, so no other pays for parsing one.
  app.register(cookie, { hook: false });
  await describeRoutes(app, { adminCookie: SESSION_COOKIE });
  app.register(async api => {
    guardRoutes(api, services, {
      agent: authenticateAgent,
      admin: authenticateAdmin,
    });
    ROUTES.forEach(addRoutes => addRoutes(api, services));
  });
  if (webRoot) {
    serveWebBuilds(app, webRoot);
  }

  try {
    await Promise.all([database.listen(), passwords.warmUp()]);
    await app.ready();
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
};
