// The browser build as an agent's only app: installed, offline and updated.
import {
  appendFile,
  cp,
  mkdtemp,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { browserSignInLink } from '../../contract/signInLink.js';
import { PACKAGE_ROOT } from '../../server/http/webBuilds.js';
import { addCompany, startServer } from '../../server/testing/index.js';
import {
  availability,
  button,
  cardOf,
  deliver,
  expect,
  expectAllSent,
  expectWaiting,
  field,
  openApp,
  test as base,
  text,
} from './testing/phone.js';
import { setVisibility, untilInstalled } from './testing/serviceWorker.js';

const test = base.extend({
  serviceWorkers: 'allow',

  // eslint-disable-next-line no-empty-pattern
  folder: async ({}, provide) => {
    const folder = await mkdtemp(join(tmpdir(), 'fleet-field-browser-'));
    await provide(folder);
    await rm(folder, { recursive: true });
  },

  // A server that the test may stop, with a copy of the build that it may change.
  ownServer: async ({ folder }, provide) => {
    await cp(join(PACKAGE_ROOT, 'app/dist'), join(folder, 'app/dist'), {
      recursive: true,
      filter: path => !/\.(br|gz)$/.test(path),
    });
    const server = await startServer({ webRoot: folder });
    await provide(server);
    await server.stop();
  },
  baseURL: ({ ownServer }, provide) => provide(ownServer.url),
  company: async ({ ownServer }, provide) =>
    provide(await addCompany(ownServer)),

  // Closes the browser, and opens a page in a new one with the same profile.
  restartBrowser: async ({ playwright, folder, guard }, provide) => {
    let context;
    await provide(async url => {
      await context?.close();
      const profile = join(folder, 'profile');
      context = await playwright.chromium.launchPersistentContext(profile);
      const page = await (await guard.watch(context)).newPage();
      await page.goto(url);
      return page;
    });
    await context.close();
  },
});

test('from the card’s link to signed in, then a delivery with the server stopped and the browser restarted', async ({
  ownServer,
  company,
  agent,
  assign,
  restartBrowser,
}) => {
  const task = await assign();
  let page = await restartBrowser(
    browserSignInLink(ownServer.url, agent.loginId),
  );
  await expect(field(page, 'Login ID')).toHaveValue(agent.loginId);
  await field(page, 'Password').fill(agent.password);
  await button(page, 'Sign in').click();
  await expect(cardOf(page, task)).toBeVisible();
  await untilInstalled(page);
  const devTools = await page.context().newCDPSession(page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({
    installabilityErrors: [],
  });

  await ownServer.halt();
  page = await restartBrowser('/app');
  await cardOf(page, task).click();
  await deliver(page, 'Left in the porch');
  await expectWaiting(page, '3 changes waiting');

  page = await restartBrowser('/app/');
  await expect(text(page, 'No connection')).toBeVisible();
  await ownServer.start();
  await expectAllSent(page);
  expect(await company.readTask(task)).toMatchObject({
    status: 'completed',
    completionNote: 'Left in the porch',
    photos: [expect.anything()],
  });
});

test('the app asks to keep its storage, and an update is offered and loses no unsent work', async ({
  page,
  readSynced,
  folder,
  ownServer,
  agent,
  assign,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  const task = await assign();
  await openApp(page, agent);
  await untilInstalled(page);
  expect(await page.evaluate('window.askedToPersist')).toBe(true);
  await expect(button(page, 'Update')).toBeHidden();

  const [index, worker] = ['index.html', 'sw.js'].map(name =>
    join(folder, 'app/dist', name),
  );
  await appendFile(index, '<meta name="next-release">');
  const revision = /(index\.html.,revision:.)\w+/;
  const script = await readFile(worker, 'utf8');
  await writeFile(worker, script.replace(revision, '$1next'));
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect(button(page, 'Update')).toBeVisible();

  await ownServer.halt();
  await cardOf(page, task).click();
  await deliver(page);
  // One of the app's retries can fall at any moment of the change of workers.
  await page.evaluate(() =>
    setInterval(() => fetch('/health').catch(() => {}), 5),
  );
  await button(page, 'Update').click();
  await expect(page.locator('meta[name=next-release]')).toBeAttached();
  await expect(availability(page)).toBeVisible();
  await expect(button(page, 'Update')).toBeHidden();

  await ownServer.start();
  expect((await readSynced(task)).status).toBe('completed');
});
