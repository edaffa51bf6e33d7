import { ERROR_STATUS, errorReply } from '../../../contract/errors.js';
import { conflictReply } from '../../../contract/taskSchemas.js';
import { RequestFailure, unreachable } from './RequestFailure.js';

const SERVER_FAULT = 'The server has a problem. Try again in a moment.';

const ourError = ({ status, data }) => {
  const schema = data?.code === 'task_changed' ? conflictReply : errorReply;
  const reply = schema.safeParse(data).data;
  return reply && ERROR_STATUS[reply.code] === status ? reply : undefined;
};

// A Wi-Fi login page can answer anything, so a status alone proves nothing.
export const readFailure = response => {
  const reply = ourError(response);
  if (response.status >= 500) {
    return new RequestFailure('serverFault', SERVER_FAULT, { reply });
  }
  if (!reply) {
    return unreachable();
  }
  if (response.status === 429) {
    return new RequestFailure('throttled', reply.message, {
      reply,
      retryAfterSeconds: Number(response.headers?.['retry-after']) || 0,
    });
  }
  return new RequestFailure('refused', reply.message, { reply });
};
