import * as z from 'zod';
import {
  count,
  id,
  optionalText,
  phoneTimes,
  time,
  version,
} from './fields.js';
import { LIMITS } from './limits.js';
import { EVENT_KINDS, TASK_STATUSES } from './taskStates.js';

const text = z.string().nullable();

export const taskEvent = z.object({
  id,
  taskId: id,
  kind: z.enum(EVENT_KINDS),
  changedFields: z.array(z.string()),
  actor: z.enum(['admin', 'agent']),
  at: time,
  receivedAt: time,
});

export const task = z.object({
  id,
  reference: z.string(),
  status: z.enum(TASK_STATUSES),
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
  // In the order that the server recorded them.
  events: z.array(taskEvent),
});

// All that an agent may see of a task that was taken from them.
const lostTask = z.object({
  id,
  reference: z.string(),
  version,
  reassigned: z.literal(true),
});

const seq = { seq: count };
const taskAndSeq = { task: z.union([task, lostTask]), ...seq };

export const noteForm = z.object({ note: optionalText(LIMITS.note) });
export const startBody = z.object({ baseVersion: version, ...phoneTimes });
export const completeBody = startBody.extend(noteForm.shape);

export const taskReply = z.union([task.extend(seq), lostTask.extend(seq)]);
export const activeTasksReply = z.object({ tasks: z.array(task), ...seq });
export const historyReply = activeTasksReply.extend({
  page: version,
  hasMore: z.boolean(),
});
export const photoReply = z.object({
  id,
  storageUrl: z.string(),
  late: z.boolean(),
  ...taskAndSeq,
});
export const photoRemovalReply = z.object(taskAndSeq);
export const conflictReply = z.object({
  code: z.literal('task_changed'),
  message: z.string(),
  ...taskAndSeq,
});
export const liveTaskEvent = taskEvent.extend(taskAndSeq);
