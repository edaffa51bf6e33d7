import * as z from 'zod';
import { availability, count, id, time, version } from './fields.js';
import { task, taskEvent } from './taskSchemas.js';

const text = z.string().nullable();
const paging = { page: version, hasMore: z.boolean() };

export const adminReply = z.object({
  id,
  email: z.string(),
  companyId: id,
  companyName: z.string(),
  appDownloadUrl: text,
});

export const adminAgent = z.object({
  id,
  name: z.string(),
  loginId: z.string(),
  active: z.boolean(),
  availability,
  availabilityChangedAt: time.nullable(),
  lastSeenAt: time.nullable(),
  passwordIsTemporary: z.boolean(),
  waiting: count,
  seq: count,
  // How far the agent's phone has said that it caught up.
  syncedSeq: count,
  activeTasks: count,
  inProgressTasks: count,
});
export const agentsReply = z.object({ agents: z.array(adminAgent) });
export const passwordReply = z.object({ password: z.string() });
export const newAgentReply = passwordReply.extend({ agent: adminAgent });
export const sessionsReply = z.object({
  sessions: z.array(
    z.object({
      id,
      model: text,
      platform: text,
      appVersion: text,
      createdAt: time,
      lastSeenAt: time,
    }),
  ),
});
export const availabilityChangesReply = z.object({
  changes: z.array(
    z.object({
      availability,
      actor: taskEvent.shape.actor,
      at: time,
      receivedAt: time,
    }),
  ),
  ...paging,
});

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
