import * as z from 'zod';
import {
  adminTask,
  adminTaskDetail,
  adminTasksReply,
} from '../../contract/adminTaskReplies.js';
import {
  assignBody,
  newTaskBody,
  taskEditBody,
} from '../../contract/adminTaskSchemas.js';
import { id, optionalText } from '../../contract/fields.js';
import { LIMITS } from '../../contract/limits.js';
import { isActive, TASK_STATUSES } from '../../contract/taskStates.js';
import { forAdmin } from '../http/routeOptions.js';
import { idParams, keyHeaders, periodQuery } from '../http/validation.js';
import { cancelTask, createTask, editTask } from './adminActions.js';
import { listTasks, UNASSIGNED } from './adminList.js';
import { assignTask } from './assignment.js';
import { byAdmin } from './changes.js';
import { readUnawareHolders } from './formerHolders.js';
import { readLateWork } from './lateWork.js';
import { findTask, lockTask } from './rows.js';
import { ACTIVE } from '../database/taskStages.js';
import { taskClosed } from './agentAccess.js';
import { adminView } from './views.js';

const filtersQuery = periodQuery.extend({
  status: z.enum([...TASK_STATUSES, ACTIVE]).optional(),
  agentId: z
    .union([id, z.literal(UNASSIGNED)], `Must be a UUID or ${UNASSIGNED}`)
    .optional(),
  q: optionalText(LIMITS.address),
});

const taskInPath = ({ params, admin }) => ({
  id: params.id,
  companyId: admin.companyId,
});

export const taskManagementRoutes = (app, { database, now }) => {
  app.get(
    '/admin/tasks',
    forAdmin("The company's tasks, newest first", {
      querystring: filtersQuery,
      response: { 200: adminTasksReply },
    }),
    ({ admin, query }) => listTasks(database, admin.companyId, query),
  );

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

  app.get(
    '/admin/tasks/:id',
    forAdmin('One task, with its late work', {
      params: idParams,
      response: { 200: adminTaskDetail },
    }),
    request =>
      database.read(async db => {
        const task = await findTask(db, taskInPath(request));
        const view = await adminView(db, task);
        return {
          ...view,
          lateWork: await readLateWork(db, task),
          stillOnPhoneOf: await readUnawareHolders(db, task),
        };
      }),
  );

  const changeRoute = (summary, body, change) => ({
    ...forAdmin(summary, {
      params: idParams,
      body,
      response: { 200: adminTask },
    }),
    handler: request =>
      database.write(async trx => {
        const task = await lockTask(trx, taskInPath(request));
        if (!isActive(task)) {
          throw taskClosed(task);
        }
        const by = byAdmin(request.admin);
        await change(trx, task, request.body, { by, now: now() });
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
};
