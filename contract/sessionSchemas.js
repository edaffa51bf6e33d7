import * as z from 'zod';
import {
  availability,
  count,
  id,
  optionalText,
  password,
  phoneTimes,
  requiredText,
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
export const logoutBody = refreshBody.extend({ waiting: count.nullish() });
export const checkInBody = z.object({ waiting: count, seq: count });
export const passwordChangeBody = z.object({
  currentPassword: password,
  newPassword: password,
});
export const deviceTokenBody = z.object({
  token,
  platform: z.enum(['ios', 'android', 'web']),
});
export const availabilityBody = z.object({ availability, ...phoneTimes });

export const agentReply = z.object({
  id,
  name: z.string(),
  companyName: z.string(),
  loginId: z.string(),
  availability,
  passwordIsTemporary: z.boolean(),
  seq: count,
});
export const tokensReply = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export const loginReply = tokensReply.extend({ agent: agentReply });
export const availabilityReply = z.object({ availability, seq: count });
export const healthReply = z.object({ service: z.literal('fleet-field') });
