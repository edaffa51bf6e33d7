import { ApiError, sendError } from './errors.js';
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
  const rate = createRequestRate(
    services.settings.requestsPerMinute,
    services.now,
  );

  const countSession = ({ sessionId }) => {
    rate.admit(sessionId);
    rate.count(sessionId);
  };
  const signedOutCaller = request =>
    `${request.routeOptions.url} ${networkOf(request.ip)}`;
  const countIfServed = async (request, reply) => {
    if (reply.statusCode < 400 && !request.isCounted) {
      rate.count(signedOutCaller(request));
    }
  };
  // Requests with no valid session have a count of their own, so they shut out
  // nobody else at their address. Gives the 429, once that count is used up.
  const countWithoutSession = request => {
    const caller = `refused ${request.sessionId ?? networkOf(request.ip)}`;
    const refusal = rate.refusalOf(caller);
    rate.count(caller);
    request.isCounted = true;
    return refusal;
  };
  const countRefusal = (error, request, reply) => {
    const isCounted = request.agent || request.admin || request.isCounted;
    const overCap = isCounted ? null : countWithoutSession(request);
    return sendError(overCap ?? error, request, reply);
  };

  const agent = async request => {
    request.agent = await authenticate.agent(services, request);
    countSession(request.agent);
  };
  const admin = async request => {
    refuseForeignOrigin(request);
    request.admin = await authenticate.admin(services, request);
    countSession(request.admin);
  };
  const guards = {
    agent,
    admin,
    // A browser may hold both, and then the app's token is what counts.
    agentOrAdmin: request =>
      request.headers.authorization ? agent(request) : admin(request),
    signedOutAgent: async request => rate.admit(signedOutCaller(request)),
    signedOutAdmin: async request => {
      refuseForeignOrigin(request);
      rate.admit(signedOutCaller(request));
    },
    anyone: async () => {},
  };

  app.decorateRequest('agent', null);
  app.decorateRequest('admin', null);
  // The session that an agent's token belongs to, even if it is refused.
  app.decorateRequest('sessionId', null);
  app.decorateRequest('isCounted', false);
  // For a sign-out, which succeeds even with no session to end.
  app.decorate('admitWithoutSession', request => {
    const refusal = countWithoutSession(request);
    if (refusal) {
      throw refusal;
    }
  });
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
    route.errorHandler = countRefusal;
    if (access.startsWith('signedOut')) {
      route.onSend = countIfServed;
    }
    app.routeTable.push({ method, url, access, schema });
  });
};
