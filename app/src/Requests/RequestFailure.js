import { MESSAGES } from '../../../contract/messages.js';

// kind is one of:
//   unreachable  no reply, or a reply that is not our server's
//   serverFault  a 5xx
//   throttled    our server's 429
//   refused      any other 4xx from our server; `reply` is its body
//   cancelled    the caller, or the end of the session, called it off
export class RequestFailure extends Error {
  constructor(kind, message, { reply, retryAfterSeconds } = {}) {
    super(message);
    this.name = 'RequestFailure';
    this.kind = kind;
    this.reply = reply;
    this.code = reply?.code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export const unreachable = () =>
  new RequestFailure('unreachable', MESSAGES.noConnection);

export const cancelled = () =>
  new RequestFailure('cancelled', 'You are no longer signed in');
