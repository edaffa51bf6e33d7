import * as z from 'zod';
import { count, id, paging, textOrNull, time } from './fields.js';
import { photo, problem, task, taskEvent } from './taskSchemas.js';
import { TASK_STEPS } from './taskSteps.js';

const doneBy = { agentId: id, agentName: z.string() };
const dated = { at: time, timeIsApproximate: z.boolean() };
const partOfTask = (...fields) =>
  task.pick(Object.fromEntries(fields.map(field => [field, true])));

export const adminTask = task.extend({
  createdAt: time,
  agentName: textOrNull,
  notOnPhone: z.boolean(),
  hasLateWork: z.boolean(),
  staleLocation: z.boolean(),
  toCheck: z.array(
    z.enum([
      'problem',
      'reported_done',
      'late_work',
      'old_address',
      'unconfirmed_cancellation',
    ]),
  ),
  problems: z.array(problem.extend({ ...doneBy, ...dated })),
  events: z.array(
    taskEvent.extend({
      ...dated,
      previous: z.record(z.string(), z.unknown()),
      actorId: id,
      actorName: z.string(),
    }),
  ),
});
export const adminTasksReply = z.object({
  tasks: z.array(adminTask),
  ...paging,
});

const taskWithLateWork = adminTask.extend({
  lateWork: z.object({
    actions: z.array(
      z.object({
        ...doneBy,
        ...dated,
        kind: z.enum(Object.keys(TASK_STEPS)),
        reason: textOrNull,
        note: textOrNull,
        receivedAt: time,
      }),
    ),
    photos: z.array(photo.extend(doneBy)),
  }),
});
export const adminTaskDetail = taskWithLateWork.extend({
  stillOnPhoneOf: z.array(z.object(doneBy)),
  stopsBefore: count.nullable(),
});

export const boardReply = z.object({
  agents: z.array(
    z.object({
      agentId: id,
      done: count,
      total: count,
      overdue: count,
      problems: count,
      notOnPhone: count,
      stillOnPhone: count,
      task: partOfTask(
        'id',
        'reference',
        'status',
        'recipientName',
        'address',
        'stop',
      ).nullable(),
    }),
  ),
  unassigned: z.object({ count, overdue: count, tasks: z.array(adminTask) }),
  toCheck: z.object({ count, tasks: z.array(taskWithLateWork) }),
});

export const bulkReply = z.object({
  results: z.array(z.object({ id, code: textOrNull, message: textOrNull })),
});

export const customersReply = z.object({
  customers: z.array(
    partOfTask('recipientName', 'recipientPhone', 'address', 'lat', 'lng'),
  ),
});
export const lastSenderReply = z.object({
  sender: partOfTask('senderName', 'senderPhone', 'senderAddress').nullable(),
});
