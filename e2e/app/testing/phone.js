import sharp from 'sharp';
import { bodyOf } from '../../../server/testing/index.js';
import config from '../../playwright.config.js';
import { button, card, field } from '../../support/dashboardSteps.js';
import { expect, test as base } from '../../support/fixtures.js';

export { expectAccessible } from '../../support/fixtures.js';
export { button, expect, field };

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const SMALL_PHONE = { width: 320, height: 568 };

const { launchOptions } = config.use;
export const WITH_CAMERA = {
  permissions: ['camera'],
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--use-fake-device-for-media-stream'],
  },
};

// `page` is the phone, and `agent` an account that has not signed in yet.
export const test = base.extend({
  ...PHONE,
  agent: async ({ company }, provide) => provide(await company.addAgent()),
  assign: ({ company, agent }, provide) =>
    provide(fields => company.addTask({ agentId: agent.id, ...fields })),
  // Assigns a task, signs in and opens its detail. Gives the task.
  openNewTask: ({ page, agent, assign }, provide) =>
    provide(async fields => {
      const task = await assign(fields);
      await openTask(page, agent, task);
      return task;
    }),
  startNewTask: ({ page, openNewTask }, provide) =>
    provide(async fields => {
      const task = await openNewTask(fields);
      await button(page, 'Start').click();
      return task;
    }),
  // The admin's view of a task, once the phone has sent everything.
  readSynced: ({ page, company }, provide) =>
    provide(async task => {
      await expectAllSent(page);
      return company.readTask(task);
    }),
  // Acts as the admin on the task as it stands now.
  edit: ({ company }, provide) =>
    provide(async (task, fields) =>
      bodyOf(company.edit(await company.readTask(task), fields)),
    ),
});

// Covered screens stay in the page, hidden.
export const text = (scope, words) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const availability = page =>
  page.getByRole('switch', { name: 'Availability' });

export const cardOf = (page, { reference }) =>
  page
    .getByRole('button', { name: reference })
    .filter({ has: text(page, reference) });

export const groupHeadings = page => page.getByRole('heading', { level: 2 });

export const startAndGo = page =>
  page.getByRole('button', { name: /^Start and go/ });

export const waitingCount = page =>
  page.getByRole('button', { name: /^Sync, / });

export const expectWaiting = (page, words) =>
  expect(waitingCount(page)).toHaveAccessibleName(`Sync, ${words}`);

export const expectAllSent = page => expectWaiting(page, 'nothing waiting');

export const submitSignIn = async (page, { loginId, password }) => {
  await field(page, 'Login ID').fill(loginId);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
};

export const signIn = async (page, agent) => {
  await submitSignIn(page, agent);
  await expect(availability(page)).toBeVisible();
};

export const openApp = async (page, agent) => {
  await page.goto('/app/');
  await signIn(page, agent);
};

export const openTask = async (page, agent, task) => {
  await openApp(page, agent);
  await cardOf(page, task).click();
};

export const goBack = page => button(page, 'Back').click();

export const loseSignal = async page => {
  await page.context().setOffline(true);
  await expect(text(page, 'No connection')).toBeVisible();
};

export const regainSignal = page => page.context().setOffline(false);

export const plainPhoto = (background = 'peru') =>
  sharp({ create: { width: 640, height: 480, channels: 3, background } })
    .jpeg()
    .toBuffer();

export const chooseFromGallery = async (page, buffers) => {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  await (
    await choosing
  ).setFiles(
    buffers.map((buffer, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
};

// From Task detail, and back to it.
export const addPhotos = async (page, buffers) => {
  await button(page, 'Add photo').click();
  await chooseFromGallery(page, buffers ?? [await plainPhoto()]);
  await expect(button(page, 'Complete')).toBeEnabled();
};

// From the detail of an assigned task, as far as the Confirm button.
export const prepareDelivery = async page => {
  await button(page, 'Start').click();
  await addPhotos(page);
  await button(page, 'Complete').click();
};

export const deliver = async (page, note = '') => {
  await prepareDelivery(page);
  await field(page, 'Note').fill(note);
  await button(page, 'Confirm').click();
  await expect(availability(page)).toBeVisible();
};

// Clicks within one frame, before the screen has had a chance to answer.
export const tapRepeatedly = (locator, times) =>
  locator.evaluate((element, count) => {
    for (let tap = 0; tap < count; tap += 1) {
      element.click();
    }
  }, times);

export const expectProofOnDashboard = dashboard =>
  expect(
    card(dashboard, 'Proof').getByRole('img', { name: 'Proof photo 1' }),
  ).toHaveJSProperty('naturalWidth', 640);

// A route handler that answers as the server does when it refuses.
export const refusal = (status, code, message) => route =>
  route.fulfill({ status, json: { code, message } });

export const refuseNextPhoto = page =>
  page.route('**/photos', refusal(415, 'unsupported_type', 'Not a JPEG'), {
    times: 1,
  });

// What a Wi-Fi login page answers to every request.
export const portalPage = status => ({
  status,
  contentType: 'text/html',
  body: '<h1>Accept our terms to get online</h1>',
});

export const signOut = async page => {
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
};
