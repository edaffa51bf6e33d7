import { test as base, expect } from '@playwright/test';
import { createPasswords } from '../../server/auth/passwords.js';
import { openDatabase } from '../../server/database/index.js';
import { addCompany, spawnServer } from '../../server/testing/index.js';
import { storeCompany } from '../../server/testing/startServer.js';
import { createBrowserGuard } from './browserGuard.js';
import { liveState } from './dashboardSteps.js';

export { expectAccessible } from './accessibility.js';
export { expect };

const DESK = { viewport: { width: 1280, height: 800 } };

export const test = base.extend({
  // The real command line in a process of its own, shared by a worker's tests.
  server: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await spawnServer();
      // Quicker by a second for each test than running `company add`.
      const services = {
        database: await openDatabase(server),
        passwords: createPasswords(),
        now: Date.now,
      };
      server.createCompany = company => storeCompany(services, company);
      await provide(server);
      await services.database.close();
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  company: async ({ server }, provide) => provide(await addCompany(server)),

  // eslint-disable-next-line no-empty-pattern
  guard: async ({}, provide) => {
    const guard = createBrowserGuard();
    await provide(guard);
    expect(guard.faults, 'faults in the browser').toEqual([]);
  },

  caughtLinks: ({ guard }, provide) => provide(guard.caughtLinks),

  context: async ({ context, guard }, provide) =>
    provide(await guard.watch(context)),

  // Opens a page in a further browser, with its own storage and network.
  newBrowserPage: async ({ browser, guard }, provide) => {
    const contexts = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return (await guard.watch(context)).newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  // Opens the live board as an admin, in a browser of their own.
  openDashboard: ({ newBrowserPage }, provide) =>
    provide(async ({ email, password }) => {
      const page = await newBrowserPage({
        ...DESK,
        isMobile: false,
        hasTouch: false,
      });
      await page.request.post('/admin/login', {
        data: { email, password },
        failOnStatusCode: true,
      });
      await page.goto('/dashboard/');
      await expect(liveState(page)).toHaveText('Live');
      return page;
    }),

  dashboard: async ({ openDashboard, company }, provide) =>
    provide(await openDashboard(company)),
});
