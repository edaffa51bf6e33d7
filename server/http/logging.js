// Only what is named here is ever logged. Headers, bodies and query strings
// can hold secrets, and a driver's error can carry the values of its query.
export const loggerOptions = log =>
  log && {
    ...log,
    serializers: {
      req: ({ method, routeOptions, ip, agent, admin }) => ({
        method,
        route: routeOptions.url,
        ip,
        agentId: agent?.id,
        adminId: admin?.id,
      }),
      err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
    },
  };

export const logEveryRequest = app =>
  app.addHook('onResponse', async (request, { statusCode, elapsedTime }) => {
    request.log.debug(
      { req: request, status: statusCode, ms: Math.round(elapsedTime) },
      'request',
    );
  });
