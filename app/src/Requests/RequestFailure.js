import { MESSAGES } from '../../../contract/messages.js';

export const UPDATE_APP = {
  title: 'Update the app',
  text: 'This version is too old for your server. Your unsent work is kept.',
};

// kind is one of:
//   unreachable  no reply, or only one from a Wi-Fi login page or the like
//   serverFault  a 5xx
//   throttled    our server's 429
//   refused      our server's 4xx about this request; `reply` is its body
//   blocked      turned away on the way in, as by a firewall
//   unreadable   a success that this app cannot read
//   outdated     the server needs a newer app
//   cancelled    the caller, or the end of the session, called it off
export class RequestFailure extends Error {
  constructor(kind, message, { reply, isFromServer, retryAfterSeconds } = {}) {
    super(message);
    this.name = 'RequestFailure';
    this.kind = kind;
    this.reply = reply;
    this.code = reply?.code;
    // Only our own server can have given this reply.
    this.isFromServer = Boolean(isFromServer);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export const unreachable = () =>
  new RequestFailure('unreachable', MESSAGES.noConnection);

export const outdated = details =>
  new RequestFailure(
    'outdated',
    `${UPDATE_APP.title}. ${UPDATE_APP.text}`,
    details,
  );

export const cancelled = () =>
  new RequestFailure('cancelled', 'You are no longer signed in');

// Why a request keeps failing though the server answers others.
export const lastingReason = ({ kind, message }) =>
  kind === 'unreachable'
    ? 'The server is there, but this request does not get through.'
    : message;
