// What the 1.0.0 app accepts from the server. Installed phones cannot change, so
// neither may this copy, and it imports nothing from contract/.
import assert from 'node:assert/strict';
import * as z from 'zod';

const id = z.guid();
const time = z.iso.datetime({ offset: true });
const count = z.int().min(0);
const version = z.int().min(1);
const text = z.string().nullable();
const availability = z.enum(['online', 'offline']);

const taskEvent = z.object({
  id,
  taskId: id,
  kind: z.enum([
    'created',
    'assigned',
    'edited',
    'started',
    'completed',
    'cancelled',
    'reassigned',
  ]),
  changedFields: z.array(z.string()),
  actor: z.enum(['admin', 'agent']),
  at: time,
  receivedAt: time,
});
const task = z.object({
  id,
  reference: z.string(),
  status: z.enum(['assigned', 'in_progress', 'completed', 'cancelled']),
  agentId: id.nullable(),
  senderName: text,
  senderPhone: text,
  senderAddress: text,
  recipientName: z.string(),
  recipientPhone: text,
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  remarks: text,
  windowStart: time.nullable(),
  windowEnd: time.nullable(),
  version,
  startedAt: time.nullable(),
  completedAt: time.nullable(),
  completionNote: text,
  updatedAt: time,
  photos: z.array(z.object({ id, storageUrl: z.string(), takenAt: time })),
  events: z.array(taskEvent),
});
const lostTask = z.object({
  id,
  reference: z.string(),
  version,
  reassigned: z.literal(true),
});
const seq = { seq: count };
const taskAndSeq = z.object({ task: z.union([task, lostTask]), ...seq });
const taskReply = z.union([task.extend(seq), lostTask.extend(seq)]);
const list = z.object({ tasks: z.array(task), ...seq });
const agent = z.object({
  id,
  name: z.string(),
  companyName: z.string(),
  loginId: z.string(),
  availability,
  passwordIsTemporary: z.boolean(),
  ...seq,
});
const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
const availabilityReply = z.object({ availability, ...seq });

const REPLIES = {
  'GET /health': z.object({ service: z.literal('fleet-field') }),
  'POST /auth/login': tokens.extend({ agent }),
  'POST /auth/refresh': tokens,
  'POST /auth/logout': z.any(),
  'GET /agent': agent,
  'POST /agent/check-in': agent,
  'PUT /agent/password': z.any(),
  'PUT /agent/availability': availabilityReply,
  'POST /devices': z.any(),
  'GET /tasks': list,
  'GET /tasks/history': list.extend({ page: version, hasMore: z.boolean() }),
  'GET /tasks/:id': taskReply,
  'POST /tasks/:id/start': taskReply,
  'POST /tasks/:id/complete': taskReply,
  'POST /tasks/:id/photos': taskAndSeq.extend({
    id,
    storageUrl: z.string(),
    late: z.boolean(),
  }),
  'DELETE /tasks/:id/photos/:photoId': taskAndSeq,
};
// It passes over a stream message with any other name.
const MESSAGES = {
  availability: availabilityReply,
  task: taskEvent.extend(taskAndSeq.shape),
};
const ERROR_CODES = {
  400: ['invalid', 'foreign_origin'],
  401: ['bad_credentials', 'unauthorized'],
  403: ['account_disabled'],
  404: ['not_found'],
  409: ['login_id_taken', 'stale_edit', 'task_changed'],
  413: ['too_large'],
  415: ['unsupported_type'],
  422: [
    'agent_disabled',
    'agent_offline',
    'not_started',
    'photo_limit',
    'photo_required',
    'task_closed',
    'task_limit',
    'wrong_password',
  ],
  429: ['too_many_tries'],
  500: ['server_error'],
  503: ['unavailable'],
  507: ['storage_full'],
};

export const assertFirstAppReadsReply = ({ method, url }, { status, body }) => {
  const schema = REPLIES[`${method} ${url}`];
  if (schema && status < 300) {
    schema.parse(body);
  } else if (schema && status >= 400) {
    assert.ok(
      ERROR_CODES[status]?.includes(body.code),
      `The 1.0.0 app does not know ${status} ${body.code}`,
    );
    if (body.code === 'task_changed') {
      taskAndSeq.parse(body);
    }
  }
};

export const assertFirstAppReadsMessage = ({ event, data }) =>
  MESSAGES[event]?.parse(data);
