import { readLoginId } from './loginId.js';

export const APP_SCHEME = 'fleetfield';
export const BROWSER_APP_PATH = '/app/';

export const HOME_SCREEN_STEPS = {
  Android: 'In Chrome’s menu, tap Add to Home screen, then Install.',
  iPhone: 'In Safari, tap Share, then Add to Home Screen.',
};

const LINK = new RegExp(
  `^(?:${APP_SCHEME}://sign-in/?\\?|https?://[^#]+#)(?:.*&)?loginId=([^&#]*)`,
);

export const signInLink = loginId =>
  `${APP_SCHEME}://sign-in?loginId=${encodeURIComponent(loginId)}`;

// A browser does not send the fragment, so the ID stays out of a proxy's log.
export const browserSignInLink = (origin, loginId) =>
  `${origin}${BROWSER_APP_PATH}#loginId=${encodeURIComponent(loginId)}`;

// Anyone can craft a link, so the login ID is all that is ever taken from one.
export const loginIdInLink = url => {
  try {
    const typed = decodeURIComponent(LINK.exec(url)?.[1] ?? '');
    return readLoginId(typed).loginId ?? null;
  } catch {
    return null;
  }
};
