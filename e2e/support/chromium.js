import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findOnPath = () =>
  process.env.PATH.split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);

export const chromiumLaunchOptions = () => {
  const executablePath = process.env.FLEET_FIELD_CHROMIUM || findOnPath();
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set FLEET_FIELD_CHROMIUM to its path.',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      // Not even a preconnect, which request interception cannot see, leaves.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
};
