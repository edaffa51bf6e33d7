import { card, link, openSection, row } from '../support/dashboardSteps.js';
import {
  addPhotos,
  availability,
  button,
  cardOf,
  deliver,
  expect,
  expectProofOnDashboard,
  goBack,
  loseSignal,
  openApp,
  openTask,
  plainPhoto,
  regainSignal,
  submitSignIn,
  tab,
  test,
  text,
} from './testing/phone.js';
import {
  notificationTitles,
  setVisibility,
  tapNotification,
} from './testing/serviceWorker.js';

test('1. Sign-in: a mobile-number ID opens Tasks with the empty-state message', async ({
  page,
  company,
}) => {
  const { password } = await company.addAgent({ loginId: '+447400123456' });
  await openApp(page, { loginId: '+44 (0)7400-123456', password });
  await expect(page.getByRole('heading', { name: 'Ana Silva' })).toBeVisible();
  await expect(
    text(page, 'No tasks assigned. Stay Online to receive new ones.'),
  ).toBeVisible();
});

test('2. Wrong password: the message shows and the agent stays on Sign-in', async ({
  page,
  agent,
}) => {
  await page.goto('/app/');
  await submitSignIn(page, { ...agent, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText(
    'Login ID or password is incorrect',
  );
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(availability(page)).toHaveCount(0);
});

test('3. Availability switch: the live board shows Online within 5 seconds', async ({
  page,
  agent,
  dashboard,
}) => {
  await openApp(page, agent);
  await expect(availability(page)).not.toBeChecked();
  await expect(row(dashboard, agent.name)).toContainText('Offline');

  await availability(page).click();
  await expect(row(dashboard, agent.name)).toContainText('Online', {
    timeout: 5000,
  });
  await expect(availability(page)).toBeChecked();
  await expect(availability(page)).toHaveAccessibleDescription(/^Confirmed/);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow', permissions: ['notifications'] });

  test('4. New task: a notification arrives in the background, and opens the task', async ({
    page,
    context,
    agent,
    assign,
  }) => {
    await openApp(page, agent);
    await expect(text(page, /^No tasks assigned/)).toBeVisible();
    await setVisibility(page, 'hidden');

    await assign({ reference: 'JOB-4', remarks: 'Ring twice' });
    await expect
      .poll(() => notificationTitles(page))
      .toEqual(['New task: JOB-4']);
    await tapNotification(context);
    await expect(page.getByRole('heading', { name: 'JOB-4' })).toBeVisible();
    await expect(text(page, 'Ring twice')).toBeVisible();
  });
});

test('5. Task edit: new remarks appear highlighted without a refresh', async ({
  page,
  openNewTask,
  edit,
}) => {
  const task = await openNewTask({ remarks: 'Ring twice' });
  await expect(text(page, 'Ring twice')).toBeVisible();
  await expect(text(page, 'Task updated')).toHaveCount(0);

  await edit(task, { remarks: 'Use the side door' });
  await expect(page.getByTestId('updated-remarks')).toContainText(
    'Task updatedUse the side door',
  );
  await expect(text(page, 'Task updated')).toHaveCount(1);
});

test('7. Completion needs a photo, and then moves the task to History', async ({
  page,
  startNewTask,
  readSynced,
}) => {
  const task = await startNewTask();
  await expect(button(page, 'Complete')).toBeDisabled();

  await addPhotos(page);
  await button(page, 'Complete').click();
  await button(page, 'Confirm').click();
  await expect(text(page, /^No tasks assigned/)).toBeVisible();
  await tab(page, 'History').click();
  await expect(cardOf(page, task)).toContainText('Completed');
  expect((await readSynced(task)).status).toBe('completed');
});

test('8. Photo limit: Add photo is disabled at 5, until one is removed', async ({
  page,
  startNewTask,
  readSynced,
}) => {
  const task = await startNewTask();
  await addPhotos(page, Array(6).fill(await plainPhoto()));
  await expect(text(page, '5 of 5')).toBeVisible();
  await expect(button(page, 'Add photo')).toBeDisabled();

  await button(page, 'Remove photo 2').click();
  await button(page, 'Remove photo').click();
  await expect(button(page, 'Add photo')).toBeEnabled();
  expect((await readSynced(task)).photos).toHaveLength(4);
});

test('9. Offline completion: pending, then synced, and the admin sees the photos', async ({
  page,
  openNewTask,
  company,
  dashboard,
}) => {
  const task = await openNewTask();
  await loseSignal(page);
  await deliver(page, 'Left in the porch');
  await expect(text(page, 'Saved in History, pending sync')).toBeVisible();
  await expect(
    text(page, 'Showing saved tasks. Changes will sync.'),
  ).toBeVisible();
  await tab(page, 'History').click();
  await expect(cardOf(page, task)).toContainText('Pending');
  expect((await company.readTask(task)).status).toBe('assigned');

  await regainSignal(page);
  await expect(cardOf(page, task)).not.toContainText('Pending');
  await expect(text(page, 'No connection')).toHaveCount(0);
  await openSection(dashboard, 'Tasks');
  await link(dashboard, task.reference).click();
  await expectProofOnDashboard(dashboard);
  await expect(card(dashboard, 'Proof')).toContainText('Left in the porch');
});

test('10. Cancelled while offline: the agent is told, and the task shows Cancelled', async ({
  page,
  agent,
  assign,
  company,
}) => {
  const task = await assign();
  const notice = text(page, 'This task was changed by your admin');
  await openTask(page, agent, task);
  await loseSignal(page);
  await button(page, 'Start').click();
  await expect(text(page, 'Pending')).toBeVisible();
  await company.cancel(task);

  await regainSignal(page);
  await expect(notice).toBeVisible();
  await expect(text(page, 'Cancelled')).toBeVisible();
  await expect(button(page, 'Complete')).toHaveCount(0);
  await goBack(page);
  await expect(cardOf(page, task)).toContainText('Cancelled');

  await page.reload();
  await expect(notice).toHaveCount(1);
  await button(page, 'Dismiss message').click();
  await expect(notice).toHaveCount(0);
  await button(page, 'Dismiss').click();
  await expect(cardOf(page, task)).toHaveCount(0);
});

test('11. Camera permission: when denied, Add photo explains and offers Open settings', async ({
  page,
  startNewTask,
  context,
}) => {
  await context.grantPermissions([]);
  await startNewTask();
  await button(page, 'Add photo').click();
  await expect(
    text(page, /needs the camera to take proof photos/),
  ).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await expect(button(page, 'Choose from gallery')).toBeEnabled();
});

test('12. History: of 25 completed tasks, 20 show and the rest load on scroll', async ({
  page,
  company,
}) => {
  const agent = await company.signedInAgent();
  const references = Array.from({ length: 25 }, (_, n) => `JOB-${25 - n}`);
  for (const reference of references.toReversed()) {
    await agent.deliver(
      await company.addTask({ agentId: agent.id, reference }),
    );
  }
  // The second page is held up, to see where the first one ends.
  let sendSecondPage;
  const allowed = new Promise(resolve => (sendSecondPage = resolve));
  await page.route(/history.*page=2/, route =>
    allowed.then(() => route.continue()),
  );
  await openApp(page, agent);
  await tab(page, 'History').click();

  // Rows are drawn only near the viewport, so they are gathered on the way down.
  const seen = new Set();
  const scrollTo = end =>
    expect(async () => {
      const names = await page
        .getByRole('button', { name: /^JOB-/ })
        .evaluateAll(cards =>
          cards
            .sort(
              (a, b) =>
                a.getBoundingClientRect().y - b.getBoundingClientRect().y,
            )
            .map(({ innerText }) => innerText.split('\n')[0]),
        );
      names.forEach(name => seen.add(name));
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 300);
      expect(names).toContain(end);
    }).toPass({ intervals: [100] });

  await expect(cardOf(page, { reference: 'JOB-25' })).toBeVisible();
  // The last row is drawn a screen or more before it is reached.
  const older = page.getByRole('progressbar', { name: 'Loading older tasks' });
  await expect(async () => {
    await scrollTo('JOB-6');
    expect(await older.isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  expect([...seen]).toEqual(references.slice(0, 20));

  sendSecondPage();
  await scrollTo('JOB-1');
  expect([...seen]).toEqual(references);
  await expect(text(page, '25 tasks in all')).toBeVisible();
});
