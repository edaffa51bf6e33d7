import { readLoginId } from './loginId.js';

export const APP_SCHEME = 'fleetfield';
const LINK = new RegExp(
  `^${APP_SCHEME}://sign-in/?\\?(?:.*&)?loginId=([^&#]*)`,
);

export const signInLink = loginId =>
  `${APP_SCHEME}://sign-in?loginId=${encodeURIComponent(loginId)}`;

// Anyone can craft a link, so the login ID is all that is ever taken from one.
export const loginIdInLink = url => {
  try {
    const typed = decodeURIComponent(LINK.exec(url)?.[1] ?? '');
    return readLoginId(typed).loginId ?? null;
  } catch {
    return null;
  }
};
