import * as z from 'zod';
import {
  agentsReply,
  availabilityChangesReply,
  adminAgent,
  newAgentReply,
  passwordReply,
  sessionsReply,
} from '../../contract/adminReplies.js';
import {
  agentEditBody,
  newAgentBody,
  passwordResetBody,
} from '../../contract/adminSchemas.js';
import { id } from '../../contract/fields.js';
import { forAdmin } from '../http/routeOptions.js';
import { idParams, noContent, pageQuery } from '../http/validation.js';
import { setOfflineAsAdmin } from './availability.js';
import { listAvailabilityChanges } from './availabilityRecord.js';
import {
  addAgent,
  editAgent,
  resetPassword,
  temporaryPassword,
} from './management.js';
import { dismissUnsent, listPhones, signPhoneOut } from './phones.js';
import { findAgent, lockAgent } from './rows.js';
import { readAdminAgent, readAdminAgents } from './views.js';

const offlineBody = z.object({
  availability: z.literal('offline', 'Only the agent can go Online'),
});

const agentInPath = ({ params, admin }) => ({
  id: params.id,
  companyId: admin.companyId,
});

export const agentManagementRoutes = (app, { database, passwords, now }) => {
  const { db } = database;
  const changeAgent = (request, work) =>
    database.write(async trx =>
      work(trx, await lockAgent(trx, agentInPath(request))),
    );

  app.get(
    '/admin/agents',
    forAdmin("The company's agents, by name", {
      response: { 200: agentsReply },
    }),
    async ({ admin }) => ({
      agents: await readAdminAgents(db, admin.companyId),
    }),
  );

  app.post(
    '/admin/agents',
    forAdmin('Add an agent', {
      body: newAgentBody,
      response: { 201: newAgentReply },
    }),
    async ({ admin: { companyId }, body }, reply) => {
      const { name, loginId } = body;
      const { password, columns } = await temporaryPassword(
        passwords,
        body.password,
      );
      const agent = await database.write(trx =>
        addAgent(trx, { companyId, name, loginId, ...columns }, now()),
      );
      reply.code(201);
      return { agent, password };
    },
  );

  app.patch(
    '/admin/agents/:id',
    forAdmin('Rename, disable or enable an agent, or change their login ID', {
      params: idParams,
      body: agentEditBody,
      response: { 200: adminAgent },
    }),
    request =>
      changeAgent(request, (trx, agent) =>
        editAgent(trx, agent, request.body, now()),
      ),
  );

  app.post(
    '/admin/agents/:id/password',
    forAdmin("Reset an agent's password, ending their sessions", {
      params: idParams,
      body: passwordResetBody,
      response: { 200: passwordReply },
    }),
    async request => {
      const { password, columns } = await temporaryPassword(
        passwords,
        request.body.password,
      );
      await changeAgent(request, (trx, agent) =>
        resetPassword(trx, agent, columns, now()),
      );
      return { password };
    },
  );

  app.get(
    '/admin/agents/:id/sessions',
    forAdmin("An agent's signed-in phones, and those with unsent work", {
      params: idParams,
      response: { 200: sessionsReply },
    }),
    async request => {
      const agent = await findAgent(db, agentInPath(request));
      return listPhones(db, agent, now());
    },
  );

  app.delete(
    '/admin/agents/:id/sessions/:sessionId',
    forAdmin('Sign one phone out', {
      params: idParams.extend({ sessionId: id }),
      response: noContent,
    }),
    async (request, reply) => {
      await changeAgent(request, (trx, agent) =>
        signPhoneOut(trx, agent, request.params.sessionId, now()),
      );
      reply.code(204);
    },
  );

  app.delete(
    '/admin/agents/:id/unsent/:reportId',
    forAdmin("Stop counting one phone's unsent work", {
      params: idParams.extend({ reportId: id }),
      response: noContent,
    }),
    async (request, reply) => {
      await changeAgent(request, (trx, agent) =>
        dismissUnsent(trx, agent, request.params.reportId),
      );
      reply.code(204);
    },
  );

  app.get(
    '/admin/agents/:id/availability',
    forAdmin("An agent's Online and Offline times, newest first", {
      params: idParams,
      querystring: pageQuery,
      response: { 200: availabilityChangesReply },
    }),
    async request => {
      const agent = await findAgent(db, agentInPath(request));
      return listAvailabilityChanges(db, agent, request.query);
    },
  );

  app.put(
    '/admin/agents/:id/availability',
    forAdmin('Set an agent Offline', {
      params: idParams,
      body: offlineBody,
      response: { 200: adminAgent },
    }),
    request =>
      changeAgent(request, async (trx, agent) => {
        await setOfflineAsAdmin(trx, agent, now());
        return readAdminAgent(trx, agent.id);
      }),
  );
};
