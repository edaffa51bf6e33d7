import * as z from 'zod';
import { adminTask, bulkReply } from '../../contract/adminTaskReplies.js';
import {
  acceptBody,
  assignBody,
  bulkBody,
  checkedBody,
  newTaskBody,
  stopsBody,
  taskEditBody,
} from '../../contract/adminTaskSchemas.js';
import { forAdmin } from '../http/routeOptions.js';
import { idParams, keyHeaders, noContent } from '../http/validation.js';
import { taskReadingRoutes } from './adminReadRoutes.js';
import { assignTask } from './assignment.js';
import { changeInBulk } from './bulk.js';
import { byAdmin } from './changes.js';
import { createTask } from './creation.js';
import { cancelTask, editTask, markChecked } from './editing.js';
import { acceptCompletion } from './lateCompletion.js';
import { lockTask } from './rows.js';
import { setStops } from './stops.js';
import { adminView } from './views.js';

export const taskManagementRoutes = (app, services) => {
  const { database, now } = services;
  taskReadingRoutes(app, services);

  app.post(
    '/admin/tasks',
    forAdmin('Create a task', {
      headers: keyHeaders,
      body: newTaskBody,
      response: { 201: adminTask },
    }),
    ({ admin, body, headers }, reply) => {
      const key = headers['idempotency-key'];
      reply.code(201);
      return database.write(async trx =>
        adminView(trx, await createTask(trx, { admin, body, key }, now())),
      );
    },
  );

  const changeRoute = (summary, bodySchema, change) => ({
    ...forAdmin(summary, {
      params: idParams,
      body: bodySchema,
      response: { 200: adminTask },
    }),
    handler: ({ admin, params: { id }, body }) =>
      database.write(async trx => {
        const task = await lockTask(trx, { id, companyId: admin.companyId });
        await change(trx, task, body, { by: byAdmin(admin), now: now() });
        return adminView(trx, task);
      }),
  });
  app.patch(
    '/admin/tasks/:id',
    changeRoute('Edit a task', taskEditBody, editTask),
  );
  app.post(
    '/admin/tasks/:id/assign',
    changeRoute('Assign, reassign or unassign a task', assignBody, assignTask),
  );
  app.post(
    '/admin/tasks/:id/cancel',
    changeRoute('Cancel a task', z.object({}), cancelTask),
  );
  app.post(
    '/admin/tasks/:id/accept',
    changeRoute('Accept a late completion', acceptBody, acceptCompletion),
  );
  app.post(
    '/admin/tasks/:id/checked',
    changeRoute('Take a task out of To check', checkedBody, markChecked),
  );

  app.post(
    '/admin/tasks/bulk',
    forAdmin('Assign, move, cancel or check many tasks', {
      body: bulkBody,
      response: { 200: bulkReply },
    }),
    async ({ admin, body }) => ({
      results: await changeInBulk(services, admin, body),
    }),
  );

  app.put(
    '/admin/agents/:id/stops',
    forAdmin("Put an agent's tasks in order", {
      params: idParams,
      body: stopsBody,
      response: noContent,
    }),
    async ({ admin: { companyId }, params, body: { taskIds } }, reply) => {
      await database.write(trx =>
        setStops(trx, { companyId, agentId: params.id, taskIds }),
      );
      return reply.code(204).send();
    },
  );
};
