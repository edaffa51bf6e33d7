import * as z from 'zod';
import {
  activeTasksReply,
  conflictReply,
  historyReply,
  taskReply,
} from '../../contract/taskSchemas.js';
import { TASK_STEPS } from '../../contract/taskSteps.js';
import { callerHas, setEtag } from '../http/etags.js';
import { jsonBody } from '../http/jsonBody.js';
import { forAgent } from '../http/routeOptions.js';
import {
  idParams,
  keyHeaders,
  notModified,
  periodQuery,
} from '../http/validation.js';
import { createActiveListReader } from './activeList.js';
import { readHistory } from './history.js';
import { findTask } from './rows.js';
import { agentAccess, taskChanged } from './agentAccess.js';
import { takeStep } from './steps.js';

const flatten = ({ task, seq }) => Object.assign(task, { seq });

export const taskRoutes = (app, { database, now, settings }) => {
  const { minAppVersion } = settings;
  const readActiveList = createActiveListReader({ minAppVersion });

  app.get(
    '/tasks',
    forAgent('Your assigned and in-progress tasks, by window start', {
      querystring: z.object({ status: z.enum(['active']).optional() }),
      response: { 200: activeTasksReply, ...notModified },
    }),
    async (request, reply) => {
      const { agent } = request;
      // Data that was rolled back can reach the same seq again, but not its tag.
      const etagOf = ({ seq, seqTag }) => `${agent.id}.${seq}.${seqTag}`;
      if (callerHas(request, etagOf(agent))) {
        return setEtag(reply, etagOf(agent)).code(304).send();
      }
      const list = await database.read(db => readActiveList(db, agent.id));
      return jsonBody(request, setEtag(reply, etagOf(list)), list.bytes);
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
      return jsonBody(request, reply, JSON.stringify(history));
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

  for (const step of Object.values(TASK_STEPS)) {
    app.post(
      `/tasks/:id/${step.kind}`,
      forAgent(step.summary, {
        params: idParams,
        headers: keyHeaders,
        body: step.body,
        response: { 200: taskReply, 409: conflictReply },
      }),
      async ({ agent, params: { id: taskId }, body, headers }) => {
        const key = headers['idempotency-key'];
        const { inConflict, taskAndSeq } = await database.write(trx =>
          takeStep(trx, { step, agent, taskId, body, key, now: now() }),
        );
        if (inConflict) {
          throw taskChanged(taskAndSeq);
        }
        return flatten(taskAndSeq);
      },
    );
  }
};
