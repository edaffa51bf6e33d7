import { defineConfig } from '@playwright/test';
import { programPath } from '../scripts/programs.js';

const UNWANTED_FEATURES = [
  // Chromium builds its address bar anew for each context: seconds for each test.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup'],
  ...['InitialWebUI', 'PreloadTopChromeWebUI'],
  // This list replaces Playwright's own, which has these.
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose'],
  ...['AvoidCorsURLLoaderRestartOnRedirect', 'HttpsUpgrades', 'PaintHolding'],
  ...['HttpsFirstBalancedModeAutoEnable', 'AimEnabled', 'LensOverlay'],
  ...['MediaRouter', 'OptimizationHints', 'NetworkTimeServiceQuerying'],
  ...['PreconnectToSearch', 'ThirdPartyStoragePartitioning'],
];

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
        `--disable-features=${UNWANTED_FEATURES}`,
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
