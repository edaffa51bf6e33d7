import * as z from 'zod';
import { ERROR_STATUS, errorReply } from '../../../contract/errors.js';
import { RequestFailure } from './RequestFailure.js';
import { conflictReply } from './taskReplies.js';

const SERVER_FAULT = 'The server has a problem. Try again in a moment.';
const SERVER_BUSY = 'The server is busy. Try again in a moment.';
const UNREADABLE =
  'The server sent a reply that this app cannot read. Update the app, or tell your admin.';
const blockedWith = status =>
  `A firewall or proxy turned this away (error ${status}). Tell your admin if it goes on.`;

// A newer server may have codes that this app does not know. One that is spelled
// otherwise, such as RequestTimeout, is a gateway's.
const anyErrorReply = errorReply.extend({
  code: z.string().regex(/^[a-z_]+$/),
});

// These say nothing of the request itself, so it may pass later, unchanged.
const isAboutAccess = (status, isKnownCode) =>
  status === 426 || (!isKnownCode && (status === 401 || status === 403));

export const readFailure = ({ status, headers, data }) => {
  const schema = data?.code === 'task_changed' ? conflictReply : anyErrorReply;
  const body = schema.safeParse(data).data;
  // A Wi-Fi login page can answer anything, so a status alone proves nothing.
  const isFromServer = Boolean(body) && ERROR_STATUS[body.code] === status;
  const reply = isFromServer || !ERROR_STATUS[body?.code] ? body : undefined;
  const failure = (kind, message, details) =>
    new RequestFailure(kind, message, { reply, isFromServer, ...details });

  if (status >= 500) {
    const isBusy = reply?.code === 'unavailable';
    return failure('serverFault', isBusy ? SERVER_BUSY : SERVER_FAULT);
  }
  if (status < 400 || (!body && schema === conflictReply)) {
    return new RequestFailure('unreadable', UNREADABLE);
  }
  if (!reply || isAboutAccess(status, isFromServer)) {
    return failure('blocked', reply?.message ?? blockedWith(status));
  }
  if (status === 429) {
    const retryAfterSeconds = Number(headers?.['retry-after']) || 0;
    return failure('throttled', reply.message, { retryAfterSeconds });
  }
  return failure('refused', reply.message);
};
