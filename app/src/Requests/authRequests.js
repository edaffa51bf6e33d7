import {
  healthReply,
  loginReply,
  tokensReply,
} from '../../../contract/sessionSchemas.js';
import { json, noContent } from './accepting.js';
import { idempotencyHeader, timesOf } from './queuedItems.js';

export const logIn = (http, data, key) =>
  http.send({
    method: 'POST',
    url: '/auth/login',
    headers: idempotencyHeader({ id: key }),
    data,
    isTriedOnce: true,
    accept: json(loginReply),
  });

export const refreshTokens = (http, refreshToken, signal) =>
  http.send({
    method: 'POST',
    url: '/auth/refresh',
    data: { refreshToken },
    signals: [signal],
    accept: json(tokensReply),
  });

// A sign-out is dated as a queued item is, and carries the unsent `taps` of the
// switch. One that 1.0.0 stored has neither a time nor taps.
export const logOut = (
  http,
  { refreshToken, waiting, taps, ...signOut },
  clock,
) =>
  http.send({
    method: 'POST',
    url: '/auth/logout',
    data: {
      refreshToken,
      waiting,
      ...timesOf(signOut, clock),
      changes: taps?.map(tap => ({
        id: tap.id,
        ...tap.payload,
        ...timesOf(tap, clock),
      })),
    },
    accept: noContent,
  });

export const probeServer = http =>
  http.send({ url: '/health', isProbe: true, accept: json(healthReply) });
