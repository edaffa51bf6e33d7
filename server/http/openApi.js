import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { errorReply } from '../../contract/errors.js';
import { version } from '../version.js';

const SECURITY = {
  agent: [{ agent: [] }],
  admin: [{ admin: [] }],
  agentOrAdmin: [{ agent: [] }, { admin: [] }],
};

const transform = ({ schema, route, ...rest }) =>
  jsonSchemaTransform({
    ...rest,
    route,
    schema: route.config?.access
      ? {
          ...schema,
          // A form is read as a stream, and checked against `form` by its route.
          ...(schema.form && {
            consumes: ['multipart/form-data'],
            body: schema.form,
          }),
          ...(schema.consumes && { body: z.file() }),
          security: SECURITY[route.config.access] ?? [],
          response: { ...schema.response, default: errorReply },
        }
      : { hide: true },
  });

export const describeRoutes = (app, { adminCookie }) =>
  app.register(swagger, {
    transform,
    exposeHeadRoutes: true,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fleet Field', version },
      components: {
        securitySchemes: {
          agent: { type: 'http', scheme: 'bearer' },
          admin: { type: 'apiKey', in: 'cookie', name: adminCookie },
        },
      },
    },
  });
