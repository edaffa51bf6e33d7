import * as z from 'zod';
import {
  count,
  id,
  oldestApp,
  paging,
  textOrNull,
  time,
  version,
} from './fields.js';
import { EVENT_KINDS, TASK_STATUSES } from './taskStates.js';

export const taskEvent = z.object({
  id,
  taskId: id,
  kind: z.enum(EVENT_KINDS),
  changedFields: z.array(z.string()),
  actor: z.enum(['admin', 'agent']),
  at: time,
  receivedAt: time,
});

export const photo = z.object({
  id,
  storageUrl: z.string(),
  takenAt: time,
  fromGallery: z.boolean().default(false),
});

export const problem = z.object({
  id,
  reason: z.string(),
  note: textOrNull,
  at: time,
  photos: z.array(photo),
});

// The fields with a default are missing from tasks that 1.0.0 saved.
export const task = z.object({
  id,
  reference: z.string(),
  status: z.enum(TASK_STATUSES),
  agentId: id.nullable(),
  senderName: textOrNull,
  senderPhone: textOrNull,
  senderAddress: textOrNull,
  recipientName: z.string(),
  recipientPhone: textOrNull,
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  remarks: textOrNull,
  windowStart: time.nullable(),
  windowEnd: time.nullable(),
  version,
  startedAt: time.nullable(),
  completedAt: time.nullable(),
  completionNote: textOrNull,
  updatedAt: time,
  stop: version.nullable().default(null),
  hasOpenProblem: z.boolean().default(false),
  reportedDone: z.boolean().default(false),
  problems: z.array(problem).default([]),
  photos: z.array(photo),
  // In the order that the server recorded them.
  events: z.array(taskEvent),
});

// All that an agent may see of a task that was taken from them.
export const lostTask = z.object({
  id,
  reference: z.string(),
  version,
  reassigned: z.literal(true),
});

const seq = { seq: count };
const taskAndSeq = { task: z.union([task, lostTask]), ...seq };

export const taskReply = z.union([task.extend(seq), lostTask.extend(seq)]);
const taskList = z.object({ tasks: z.array(task), ...seq });
export const activeTasksReply = taskList.extend(oldestApp);
export const historyReply = taskList.extend(paging);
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
