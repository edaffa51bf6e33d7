import * as z from 'zod';
import { oldestApp } from '../contract/fields.js';
import { healthReply } from '../contract/sessionSchemas.js';
import { companyRoutes } from './admins/companyRoutes.js';
import { adminAccountRoutes } from './admins/routes.js';
import { agentManagementRoutes } from './agents/adminRoutes.js';
import { agentRoutes } from './agents/agentRoutes.js';
import { signInRoutes } from './agents/signInRoutes.js';
import { geocodeRoutes } from './geocode/routes.js';
import { forAnyone } from './http/routeOptions.js';
import { importRoutes } from './imports/routes.js';
import { liveRoutes } from './live/routes.js';
import { photoRoutes } from './photos/routes.js';
import { spaceRoutes } from './photos/spaceRoutes.js';
import { reportRoutes } from './reports/routes.js';
import { taskManagementRoutes } from './tasks/adminRoutes.js';
import { taskRoutes } from './tasks/agentRoutes.js';
import { version } from './version.js';

const serviceRoutes = (app, { settings: { minAppVersion } }) => {
  app.get(
    '/health',
    forAnyone('Whether the server is up', {
      response: {
        200: healthReply.extend({ version: z.string(), ...oldestApp }),
      },
    }),
    () => ({ service: 'fleet-field', version, minAppVersion }),
  );
  app.head(
    '/health',
    forAnyone('Whether the server is up, as uptime monitors ask it', {
      response: { 200: z.null().describe('Up') },
    }),
    (request, reply) => reply.send(),
  );
  app.get(
    '/openapi.json',
    forAnyone('This description', { response: { 200: z.looseObject({}) } }),
    () => app.swagger(),
  );
};

// Each is called with the Fastify instance and the server's services.
export const ROUTES = [
  serviceRoutes,
  signInRoutes,
  agentRoutes,
  taskRoutes,
  photoRoutes,
  liveRoutes,
  adminAccountRoutes,
  companyRoutes,
  agentManagementRoutes,
  taskManagementRoutes,
  geocodeRoutes,
  spaceRoutes,
  importRoutes,
  reportRoutes,
];
