import { defineConfig } from '@playwright/test';
import { programPath } from '../scripts/programs.js';

export default defineConfig({
  testMatch: '**/*.spec.js',
  outputDir: process.env.FLEET_FIELD_E2E_OUTPUT ?? '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: programPath('chromium'),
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
    },
    // It would cache the whole build for every test. Those that need it allow it.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
});
