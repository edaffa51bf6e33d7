import { isSupportedCountry } from 'libphonenumber-js/min';
import * as z from 'zod';
import { adminEmail, name } from './adminSchemas.js';
import { id, optionalText, textOrNull } from './fields.js';
import { LIMITS } from './limits.js';

export const companyEditBody = z
  .object({
    name,
    phone: optionalText(LIMITS.name).refine(
      phone => !phone || /\p{Nd}/u.test(phone),
      'Enter a phone number',
    ),
    country: optionalText(LIMITS.name)
      .transform(code => code && code.toUpperCase())
      .refine(
        code => !code || isSupportedCountry(code),
        'Use the two letters of a country, such as GB',
      ),
  })
  .partial();
export const companyReply = z.object({
  id,
  name: z.string(),
  phone: textOrNull,
  country: textOrNull,
});

const admin = z.object({ id, email: z.string() });
export const newAdminBody = z.object({ email: adminEmail });
export const newAdminReply = z.object({ admin, password: z.string() });
export const adminsReply = z.object({ admins: z.array(admin) });
