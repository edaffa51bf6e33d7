const routeFor = access => (summary, schema) => ({
  config: { access },
  schema: { summary, ...schema },
});

// A route's options, by who may call it. access.js has the guards.
export const forAgent = routeFor('agent');
export const forAdmin = routeFor('admin');
export const forAgentOrAdmin = routeFor('agentOrAdmin');
export const forSignedOutAgent = routeFor('signedOutAgent');
export const forSignedOutAdmin = routeFor('signedOutAdmin');
export const forAnyone = routeFor('anyone');
