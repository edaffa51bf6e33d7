import * as z from 'zod';
import {
  adminTaskDetail,
  adminTasksReply,
  boardReply,
  customersReply,
  lastSenderReply,
} from '../../contract/adminTaskReplies.js';
import { requiredText, timeZone } from '../../contract/fields.js';
import { LIMITS } from '../../contract/limits.js';
import { forAdmin } from '../http/routeOptions.js';
import { idParams, periodQuery } from '../http/validation.js';
import { listTasks } from './adminList.js';
import { countStopsBefore } from './agentDays.js';
import { readBoard } from './board.js';
import { taskFilters } from './filters.js';
import { readUnawareHolders } from './formerHolders.js';
import { readLateWork } from './lateWork.js';
import { findTask } from './rows.js';
import { findCustomers, readLastSender } from './suggestions.js';
import { adminView } from './views.js';

// Ids with commas between them, or `none`.
const idList = z
  .string()
  .transform(text => (text === 'none' ? [] : text.split(',')))
  .pipe(z.array(idParams.shape.id).max(LIMITS.pageSize));

export const taskReadingRoutes = (app, { database, now }) => {
  app.get(
    '/admin/tasks',
    forAdmin("The company's tasks", {
      querystring: periodQuery.extend(taskFilters.shape),
      response: { 200: adminTasksReply },
    }),
    ({ admin, query }) => listTasks(database, admin.companyId, query, now()),
  );

  app.get(
    '/admin/tasks/:id',
    forAdmin('One task, with its late work', {
      params: idParams,
      querystring: z.object({ timeZone: timeZone.optional() }),
      response: { 200: adminTaskDetail },
    }),
    ({ admin: { companyId }, params: { id }, query }) =>
      database.read(async db => {
        const task = await findTask(db, { id, companyId });
        return {
          ...(await adminView(db, task)),
          lateWork: await readLateWork(db, task),
          stillOnPhoneOf: await readUnawareHolders(db, task),
          stopsBefore: query.timeZone
            ? await countStopsBefore(db, task, { ...query, now: now() })
            : null,
        };
      }),
  );

  app.get(
    '/admin/board',
    forAdmin("Each agent's day, the unassigned tasks and those to check", {
      querystring: z.object({ timeZone, agentIds: idList.optional() }),
      response: { 200: boardReply },
    }),
    ({ admin, query }) =>
      readBoard(database, admin.companyId, { ...query, now: now() }),
  );

  app.get(
    '/admin/customers',
    forAdmin('Earlier recipients, by part of a name or phone number', {
      querystring: z.object({
        q: requiredText(LIMITS.name, 'Enter part of a name or phone number'),
      }),
      response: { 200: customersReply },
    }),
    async ({ admin, query }) => ({
      customers: await findCustomers(database, admin.companyId, query.q),
    }),
  );

  app.get(
    '/admin/last-sender',
    forAdmin('The sender of the latest task that has one', {
      response: { 200: lastSenderReply },
    }),
    async ({ admin }) => ({
      sender: await readLastSender(database.db, admin.companyId),
    }),
  );
};
