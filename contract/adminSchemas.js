import * as z from 'zod';
import { password, requiredText } from './fields.js';
import { LIMITS } from './limits.js';
import { loginId } from './loginId.js';

export const adminEmail = z
  .string('Enter an email address')
  .trim()
  .toLowerCase()
  .max(LIMITS.loginId, `Use ${LIMITS.loginId} characters or fewer`)
  .pipe(z.email('Enter a valid email address'));
export const name = requiredText(LIMITS.name, 'Enter a name');

export const adminLoginBody = z.object({ email: adminEmail, password });
export const newCompany = adminLoginBody.extend({ companyName: name });

// The agent has to read this one off a card.
const temporaryPassword = password
  .refine(
    value => value === value.trim(),
    'Remove the space at the start or end. It cannot be seen on the card',
  )
  .refine(
    value => !/[\p{Cc}\p{Cf}]|[^\S ]/u.test(value),
    'Contains a character that cannot be seen on the card',
  )
  .nullish();

export const newAgentBody = z.object({
  name,
  loginId,
  password: temporaryPassword,
});
export const agentEditBody = z
  .object({ name, loginId, active: z.boolean() })
  .partial();
export const passwordResetBody = z.object({ password: temporaryPassword });
