import { ApiError } from './errors.js';
import { networkOf } from './networkOf.js';
import { createRequestRate } from './requestRate.js';

const READS = ['GET', 'HEAD'];

const refuseForeignOrigin = ({ method, headers: { origin }, host }) => {
  if (READS.includes(method) || origin === undefined) {
    return;
  }
  if (!URL.canParse(origin) || new URL(origin).host !== host.toLowerCase()) {
    throw new ApiError('foreign_origin', 'That came from another website');
  }
};

/**
 * Every API route says in `config.access` who may call it, and is guarded
 * before its body is read. The routes are listed in `app.routeTable`.
 */
export const guardRoutes = (app, services, authenticate) => {
  const count = createRequestRate(
    services.settings.requestsPerMinute,
    services.now,
  );

  const agent = async request => {
    request.agent = await authenticate.agent(services, request);
    count(request.agent.sessionId);
  };
  const admin = async request => {
    refuseForeignOrigin(request);
    request.admin = await authenticate.admin(services, request);
    count(request.admin.sessionId);
  };
  const guards = {
    agent,
    admin,
    // A browser may hold both, and then the app's token is what counts.
    agentOrAdmin: request =>
      request.headers.authorization ? agent(request) : admin(request),
    signedOutAgent: async request => count(networkOf(request.ip)),
    signedOutAdmin: async request => {
      refuseForeignOrigin(request);
      count(networkOf(request.ip));
    },
    anyone: async () => {},
  };

  app.decorateRequest('agent', null);
  app.decorateRequest('admin', null);
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onRoute', route => {
    const { method, url, schema, config: { access } = {} } = route;
    if (!guards[access]) {
      throw new Error(`${method} ${url} does not say who may call it`);
    }
    route.onRequest = guards[access];
    app.routeTable.push({ method, url, access, schema });
  });
};
