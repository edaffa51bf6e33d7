import { readFile } from 'node:fs/promises';
import { bodyOf } from '../../server/testing/index.js';
import {
  availability,
  button,
  cardOf,
  deliver,
  expect,
  expectAccessible,
  expectWaiting,
  goBack,
  loseSignal,
  openApp,
  refusal,
  regainSignal,
  test,
  text,
  waitingCount,
} from './testing/phone.js';

const AGENT_ROUTES = url => /^\/(tasks|agent|events)/.test(url.pathname);

test('with no signal the switch is not called Confirmed, and work stuck for minutes gets a banner', async ({
  page,
  openNewTask,
}) => {
  await page.clock.install();
  await openNewTask();
  await loseSignal(page);
  await button(page, 'Start').click();
  await goBack(page);
  await expect(availability(page)).toHaveAccessibleDescription(
    'Resting when last synced',
  );
  await expect(button(page, 'View unsent work')).toHaveCount(0);

  await page.clock.fastForward('10:00');
  await expect(text(page, '1 change not sent')).toBeVisible();
  await regainSignal(page);
  await expect(button(page, 'View unsent work')).toHaveCount(0);
  await expect(availability(page)).toHaveAccessibleDescription(/^Confirmed/);
});

test('the admin is said to see unapplied work only once it has arrived', async ({
  page,
  openNewTask,
  company,
}) => {
  const task = await openNewTask();
  await loseSignal(page);
  await deliver(page);
  await bodyOf(company.cancel(task));
  const upload = new Promise(resolve =>
    page.route('**/photos', resolve, { times: 1 }),
  );
  await regainSignal(page);
  await expect(text(page, /will see it once it is sent\.$/)).toBeVisible();
  await (await upload).continue();
  await expect(text(page, /your admin can see it\.$/)).toBeVisible();
});

for (const [what, answer, warning] of [
  [
    'a failing server',
    refusal(500, 'internal', 'Failed'),
    /may be out of date.*The server has a problem/,
  ],
  [
    'an unreadable reply',
    route => route.fulfill({ json: { tasks: 'in a new form' } }),
    /may be out of date.*read/,
  ],
]) {
  test(`${what} is named over the saved list, and never as lost signal`, async ({
    page,
    agent,
    assign,
  }) => {
    const task = await assign();
    await openApp(page, agent);
    await expect(cardOf(page, task)).toBeVisible();
    await page.route(AGENT_ROUTES, answer);
    await page.reload();
    await expect(page.getByRole('status').first()).toHaveText(warning);
    await expect(cardOf(page, task)).toBeVisible();
    await expect(text(page, 'No connection')).toHaveCount(0);
  });
}

test('an app that is too old says Update the app, and keeps its queue', async ({
  page,
  openNewTask,
}) => {
  await openNewTask();
  await page.route(/status=active|health/, async route => {
    const headers = { ...route.request().headers(), 'if-none-match': '' };
    const reply = await (await route.fetch({ headers })).json();
    await route.fulfill({ json: { ...reply, minAppVersion: '99.0.0' } });
  });
  await waitingCount(page).click();
  await button(page, 'Sync now').click();
  await goBack(page);
  await expect(text(page, 'Update the app')).toBeVisible();
  await button(page, 'Start').click();
  await expectWaiting(page, '1 change waiting');
});

test('work that the server cannot take can be read and shared', async ({
  page,
  openNewTask,
}) => {
  const task = await openNewTask({ reference: 'JOB-1' });
  await loseSignal(page);
  await deliver(page, 'In the porch');
  await page.route(`**/tasks/${task.id}/*`, refusal(404, 'not_found', 'Gone'));
  await regainSignal(page);
  await waitingCount(page).click();
  await expect(text(page, 'The server no longer has JOB-1')).toBeVisible();
  await expect(text(page, /Completion, .*: In the porch$/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Photo 1/ }).locator('img'),
  ).toHaveJSProperty('naturalWidth', 640);
  await expectAccessible(page);

  const saved = [];
  page.on('download', async file =>
    saved.push(await readFile(await file.path())),
  );
  await button(page, 'Share').click();
  await expect.poll(() => saved.length).toBe(2);
  const [note, photo] = saved.toSorted((a, b) => a.length - b.length);
  expect(String(note)).toMatch(/^JOB-1\n.*In the porch$/s);
  expect(photo.readUInt16BE()).toBe(0xffd8);

  await button(page, 'Discard').click();
  await button(page, 'Discard work').click();
  await expect(text(page, 'Everything is sent')).toBeVisible();
});
