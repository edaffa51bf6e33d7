import * as z from 'zod';
import {
  availability,
  count,
  id,
  oldestApp,
  optionalText,
  password,
  phoneTimes,
  requiredText,
  textOrNull,
  time,
} from './fields.js';
import { LIMITS } from './limits.js';
import { loginId } from './loginId.js';

const token = requiredText(4096, 'A token is required');

export const credentials = z.object({ loginId, password });

export const loginBody = credentials.extend({
  device: z
    .object({
      id: optionalText(LIMITS.name),
      model: optionalText(LIMITS.name),
      platform: optionalText(LIMITS.name),
      appVersion: optionalText(LIMITS.name),
    })
    .nullish(),
});
export const refreshBody = z.object({ refreshToken: token });
export const availabilityBody = z.object({ availability, ...phoneTimes });
export const logoutBody = refreshBody.extend({
  waiting: count.nullish(),
  ...phoneTimes,
  // Unsent taps on the switch, oldest first. `id` is the tap's idempotency key.
  changes: z
    .array(
      availabilityBody
        .omit({ sentAt: true })
        .extend({ id: requiredText(LIMITS.name, 'Must not be blank') }),
    )
    .max(LIMITS.signOutChanges, `Send ${LIMITS.signOutChanges} or fewer`)
    .nullish(),
});
export const checkInBody = z.object({
  waiting: count,
  // How many of those keep failing or were refused.
  stuck: count.nullish(),
  seq: count,
});
export const passwordChangeBody = z
  .object({
    currentPassword: password,
    newPassword: password,
  })
  .refine(body => body.newPassword !== body.currentPassword, {
    path: ['newPassword'],
    error: 'Choose a password that is not your current one',
  });
export const deviceTokenBody = z.object({
  token,
  platform: z.enum(['ios', 'android', 'web']),
});

export const agentReply = z.object({
  id,
  name: z.string(),
  companyName: z.string(),
  companyPhone: textOrNull,
  country: textOrNull,
  loginId: z.string(),
  availability,
  // While the agent is Offline because an admin made them so, since when.
  setOfflineAt: time.nullable(),
  // Unsent changes on the agent's other phones.
  waitingElsewhere: count,
  // The admin's list of phones shows the same number.
  sessionNumber: count,
  passwordIsTemporary: z.boolean(),
  seq: count,
  ...oldestApp,
});
export const tokensReply = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export const loginReply = tokensReply.extend({ agent: agentReply });
export const availabilityReply = z.object({ availability, seq: count });
export const healthReply = z.object({ service: z.literal('fleet-field') });
