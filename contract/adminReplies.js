import * as z from 'zod';
import { availability, count, id, paging, textOrNull, time } from './fields.js';
import { taskEvent } from './taskSchemas.js';

export const adminReply = z.object({
  id,
  email: z.string(),
  companyId: id,
  companyName: z.string(),
  companyPhone: textOrNull,
  country: textOrNull,
  appDownloadUrl: textOrNull,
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
  // Unsent changes on all of the agent's phones, and how many are stuck there.
  waiting: count,
  stuck: count,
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
      number: count,
      model: textOrNull,
      platform: textOrNull,
      appVersion: textOrNull,
      createdAt: time,
      lastSeenAt: time,
    }),
  ),
  // Phones that hold unsent work, signed in or not.
  unsent: z.array(
    z.object({
      id,
      sessionNumber: count,
      model: textOrNull,
      waiting: count,
      stuck: count,
      reportedAt: time,
    }),
  ),
});
export const availabilityChangesReply = z.object({
  changes: z.array(
    z.object({
      availability,
      actor: taskEvent.shape.actor,
      timeIsApproximate: z.boolean(),
      at: time,
      receivedAt: time,
    }),
  ),
  ...paging,
});
