import {
  healthReply,
  loginReply,
  tokensReply,
} from '../../../contract/sessionSchemas.js';
import { json, noContent } from './accepting.js';

export const logIn = (http, data) =>
  http.send({
    method: 'POST',
    url: '/auth/login',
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

export const logOut = (http, { refreshToken, waiting }) =>
  http.send({
    method: 'POST',
    url: '/auth/logout',
    data: { refreshToken, waiting },
    accept: noContent,
  });

export const probeServer = http =>
  http.send({ url: '/health', isProbe: true, accept: json(healthReply) });
