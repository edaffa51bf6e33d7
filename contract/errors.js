import * as z from 'zod';

// Every error code and its status. The phone believes an error only when both
// match, which is how it tells our server from a Wi-Fi login page.
export const ERROR_STATUS = {
  invalid: 400,
  foreign_origin: 400,
  bad_credentials: 401,
  unauthorized: 401,
  account_disabled: 403,
  not_found: 404,
  login_id_taken: 409,
  stale_edit: 409,
  task_changed: 409,
  too_large: 413,
  unsupported_type: 415,
  agent_disabled: 422,
  agent_offline: 422,
  has_photos: 422,
  last_admin: 422,
  not_started: 422,
  nothing_to_accept: 422,
  photo_limit: 422,
  photo_required: 422,
  rows_invalid: 422,
  task_closed: 422,
  task_limit: 422,
  wrong_password: 422,
  https_required: 426,
  too_many_tries: 429,
  server_error: 500,
  unavailable: 503,
  storage_full: 507,
};

export const errorReply = z.looseObject({
  code: z.enum(Object.keys(ERROR_STATUS)),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
