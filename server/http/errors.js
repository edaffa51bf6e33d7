import { ERROR_STATUS } from '../../contract/errors.js';
import { LIMITS } from '../../contract/limits.js';
import { isDiskFull, isUnreachable } from '../database/faults.js';
import { SECOND } from '../times.js';
import { sendEarly } from './earlyReply.js';

// A refusal to show the caller. `details` go into the reply beside the message.
export class ApiError extends Error {
  constructor(code, message, details) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export const notFound = what =>
  new ApiError('not_found', `That ${what} was not found`);

export const invalid = fields =>
  new ApiError(
    'invalid',
    Object.entries(fields)
      .map(([field, fault]) => `${field}: ${fault}`)
      .join('. '),
    { fields },
  );

export const tooManyTries = waitMs => {
  const retryAfter = Math.ceil(waitMs / SECOND);
  const wait =
    retryAfter > 90 ? `${Math.ceil(retryAfter / 60)} min` : `${retryAfter} s`;
  return new ApiError('too_many_tries', `Too many tries. Wait ${wait}`, {
    retryAfter,
  });
};

export const unavailable = () =>
  new ApiError('unavailable', 'The server is busy. Try again in a moment');

const explain = error => {
  if (error instanceof ApiError) {
    return error;
  }
  if (isDiskFull(error)) {
    return new ApiError('storage_full', "The server's disk is full");
  }
  if (error.statusCode === 413) {
    const limit = `${LIMITS.jsonBytes / 1024} KB`;
    return new ApiError('too_large', `The request is over ${limit}`);
  }
  if (error.statusCode === 415) {
    return new ApiError(
      'unsupported_type',
      'Send the body as JSON, or a photo as multipart/form-data',
    );
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return invalid({ request: 'Could not be read' });
  }
  return isUnreachable(error)
    ? unavailable()
    : new ApiError('server_error', 'Something went wrong on the server');
};

export const sendError = (error, request, reply) => {
  const { code, message, details } = explain(error);
  const status = ERROR_STATUS[code];
  if (status >= 500) {
    request.log.error({ req: request, err: error, status }, 'request failed');
  } else {
    request.log.info({ req: request, code, status }, 'request refused');
  }
  if (details?.retryAfter) {
    reply.header('retry-after', details.retryAfter);
  }
  sendEarly(
    reply.code(status).type('application/json; charset=utf-8'),
    JSON.stringify({ code, message, ...details }),
  );
};
