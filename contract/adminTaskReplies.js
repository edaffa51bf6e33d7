import * as z from 'zod';
import { id, paging, time } from './fields.js';
import { task, taskEvent } from './taskSchemas.js';

const text = z.string().nullable();

export const adminTask = task.extend({
  createdAt: time,
  agentName: text,
  notOnPhone: z.boolean(),
  hasLateWork: z.boolean(),
  staleLocation: z.boolean(),
  events: z.array(
    taskEvent.extend({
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

const doneBy = { agentId: id, agentName: z.string() };
export const adminTaskDetail = adminTask.extend({
  stillOnPhoneOf: z.array(z.object(doneBy)),
  lateWork: z.object({
    actions: z.array(
      z.object({
        ...doneBy,
        kind: z.enum(['start', 'complete']),
        note: text,
        at: time,
        receivedAt: time,
      }),
    ),
    photos: z.array(
      z.object({ id, ...doneBy, storageUrl: z.string(), takenAt: time }),
    ),
  }),
});
