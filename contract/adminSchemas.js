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
const name = requiredText(LIMITS.name, 'Enter a name');

export const adminLoginBody = z.object({ email: adminEmail, password });
export const newCompany = adminLoginBody.extend({ companyName: name });

export const newAgentBody = z.object({
  name,
  loginId,
  password: password.nullish(),
});
export const agentEditBody = z
  .object({ name, loginId, active: z.boolean() })
  .partial();
export const passwordResetBody = z.object({ password: password.nullish() });
