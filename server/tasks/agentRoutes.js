import * as z from 'zod';
import {
  activeTasksReply,
  completeBody,
  conflictReply,
  historyReply,
  startBody,
  taskReply,
} from '../../contract/taskSchemas.js';
import { callerHas, setEtag } from '../http/etags.js';
import { jsonBody, sendJsonBody, takesGzip } from '../http/jsonBody.js';
import { forAgent } from '../http/routeOptions.js';
import {
  idParams,
  keyHeaders,
  notModified,
  periodQuery,
} from '../http/validation.js';
import { COMPLETE, START, takeStep } from './agentActions.js';
import { createActiveLists, readHistory } from './agentLists.js';
import { findTask } from './rows.js';
import { agentAccess, taskChanged } from './agentAccess.js';

const flatten = ({ task, seq }) => Object.assign(task, { seq });

export const taskRoutes = (app, { database, now }) => {
  const activeListOf = createActiveLists(database);

  app.get(
    '/tasks',
    forAgent('Your assigned and in-progress tasks, by window start', {
      querystring: z.object({ status: z.enum(['active']).optional() }),
      response: { 200: activeTasksReply, ...notModified },
    }),
    async (request, reply) => {
      const { agent } = request;
      const tagAt = seq => `${agent.id}.${seq}`;
      if (callerHas(request, tagAt(agent.seq))) {
        return setEtag(reply, tagAt(agent.seq)).code(304).send();
      }
      const { seq, body } = await activeListOf(agent, takesGzip(request));
      return sendJsonBody(setEtag(reply, tagAt(seq)), body);
    },
  );

  app.get(
    '/tasks/history',
    forAgent('Your completed tasks, newest first', {
      querystring: periodQuery,
      response: { 200: historyReply },
    }),
    async (request, reply) => {
      const history = await database.read(db =>
        readHistory(db, request.agent.id, request.query),
      );
      return sendJsonBody(reply, await jsonBody(history, takesGzip(request)));
    },
  );

  app.get(
    '/tasks/:id',
    forAgent('One task, or what is left to see of one that was reassigned', {
      params: idParams,
      response: { 200: taskReply },
    }),
    ({ agent, params: { id } }) =>
      database.read(async db => {
        const task = await findTask(db, { id, companyId: agent.companyId });
        const access = await agentAccess(db, task, agent.id);
        return flatten(await access.taskAndSeq());
      }),
  );

  const addStep = (step, summary, bodySchema) =>
    app.post(
      `/tasks/:id/${step.kind}`,
      forAgent(summary, {
        params: idParams,
        headers: keyHeaders,
        body: bodySchema,
        response: { 200: taskReply, 409: conflictReply },
      }),
      async ({ agent, params, body, headers }) => {
        const key = headers['idempotency-key'];
        const { inConflict, taskAndSeq } = await database.write(trx =>
          takeStep(trx, step, { agent, taskId: params.id, body, key }, now()),
        );
        if (inConflict) {
          throw taskChanged(taskAndSeq);
        }
        return flatten(taskAndSeq);
      },
    );
  addStep(START, 'Start a task', startBody);
  addStep(COMPLETE, 'Complete a task', completeBody);
};
