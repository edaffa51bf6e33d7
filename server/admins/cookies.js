import { SESSION_IDLE_LIMIT } from '../auth/sessionLife.js';
import { hashToken, newToken } from '../auth/tokens.js';
import { DAY, SECOND } from '../times.js';

export const SESSION_COOKIE = 'fleet_field_admin';
// Outlives a sign-out, so that the sign-in throttle knows this browser again.
const BROWSER_COOKIE = 'fleet_field_browser';
// Browsers keep no cookie for longer.
const BROWSER_COOKIE_LIFE = 400 * DAY;

const readCookie = (request, name) =>
  request.server.parseCookie(request.headers.cookie ?? '')[name];

// Behind a proxy that is not trusted, only Origin shows that the page is HTTPS.
const isHttps = ({ protocol, headers: { origin } }) =>
  protocol === 'https' || Boolean(origin?.startsWith('https://'));

const setCookie = (reply, name, value, life) =>
  reply.header(
    'set-cookie',
    reply.server.serializeCookie(name, value, {
      path: '/',
      httpOnly: true,
      sameSite: 'strict',
      secure: isHttps(reply.request),
      maxAge: life / SECOND,
    }),
  );

export const sessionTokenOf = request => readCookie(request, SESSION_COOKIE);

// A null token removes the cookie.
export const setSessionCookie = (reply, token) =>
  setCookie(reply, SESSION_COOKIE, token ?? '', token ? SESSION_IDLE_LIMIT : 0);

// A browser that signed in to 1.0.0 has no id yet, and is known by its session.
export const browserIdOf = request =>
  readCookie(request, BROWSER_COOKIE) ||
  hashToken(sessionTokenOf(request) || newToken().token);

export const setBrowserCookie = (reply, browserId) =>
  setCookie(reply, BROWSER_COOKIE, browserId, BROWSER_COOKIE_LIFE);
