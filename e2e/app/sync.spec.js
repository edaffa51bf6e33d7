import { jpeg } from '../../server/testing/index.js';
import {
  addPhotos,
  availability,
  button,
  cardOf,
  chooseFromGallery,
  deliver,
  expect,
  expectWaiting,
  field,
  goBack,
  loseSignal,
  openApp,
  openTask,
  plainPhoto,
  portalPage,
  prepareDelivery,
  refusal,
  refuseNextPhoto,
  regainSignal,
  tab,
  tapRepeatedly,
  test,
  text,
  waitingCount,
} from './testing/phone.js';
import { setVisibility } from './testing/serviceWorker.js';

const API = url => !url.pathname.startsWith('/app/');

test('the switch moves with no signal, says that it is not confirmed, and hides no task', async ({
  page,
  agent,
  assign,
  company,
}) => {
  const task = await assign();
  await openApp(page, agent);
  await expect(cardOf(page, task)).toBeVisible();
  await loseSignal(page);
  await availability(page).click();
  await expect(availability(page)).toBeChecked();
  await expect(availability(page)).toHaveAccessibleDescription(
    'Not confirmed yet',
  );

  await regainSignal(page);
  await expect(availability(page)).toHaveAccessibleDescription(/^Confirmed/);
  await company.admin.put(`/admin/agents/${agent.id}/availability`, {
    availability: 'offline',
  });
  await expect(availability(page)).not.toBeChecked();
  await expect(cardOf(page, task)).toBeVisible();
});

test('Confirm tapped five times makes one action, which the Sync screen lists and sends', async ({
  page,
  openNewTask,
  company,
}) => {
  const task = await openNewTask({ reference: 'JOB-1' });
  await page.route(API, route => route.fulfill(portalPage(200)));
  await prepareDelivery(page);
  await tapRepeatedly(button(page, 'Confirm'), 5);
  await expectWaiting(page, '3 changes waiting');

  await waitingCount(page).click();
  await expect(text(page, 'No connection')).toBeVisible();
  await expect(text(page, /^(Start|Photo|Completion)$/)).toHaveText([
    'Start',
    'Photo',
    'Completion',
  ]);
  await expect(text(page, /^JOB-1 · \d\d:\d\d$/)).toHaveCount(3);
  await expect(text(page, /^Last synced \d\d:\d\d$/)).toBeVisible();

  await page.unroute(API);
  await button(page, 'Sync now').click();
  await expect(text(page, 'Everything is sent')).toBeVisible();
  const { events, photos } = await company.readTask(task);
  expect(events.map(({ kind }) => kind)).toEqual([
    'created',
    'assigned',
    'started',
    'completed',
  ]);
  expect(photos).toHaveLength(1);
});

test('the Sync screen shows an upload in progress', async ({
  page,
  startNewTask,
  context,
}) => {
  await startNewTask({ reference: 'JOB-1' });
  const network = await context.newCDPSession(page);
  const limitUploads = uploadThroughput =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await network.send('Network.enable');
  await limitUploads(12_000);
  await addPhotos(page, [await jpeg({ width: 1200, height: 900 })]);
  await waitingCount(page).click();
  await expect(
    page.getByRole('progressbar', { name: 'Uploading: Photo of JOB-1' }),
  ).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await limitUploads(-1);
  await expect(text(page, 'Everything is sent')).toBeVisible();
});

test('a refused action stays with its reason, and can be retried, or discarded after a question', async ({
  page,
  agent,
  assign,
  company,
}) => {
  const [first, second] = [await assign(), await assign()];
  await page.route(
    '**/start',
    refusal(400, 'invalid', 'The server cannot take this'),
    { times: 2 },
  );
  await openTask(page, agent, first);
  await button(page, 'Start').click();
  await expect(page.getByRole('alert')).toContainText(
    'The server cannot take this',
  );
  await button(page, 'Discard').click();
  await button(page, 'Cancel').click();
  await expectWaiting(page, '1 change waiting, needs attention');
  await button(page, 'Discard').click();
  await button(page, 'Discard change').click();
  await expect(button(page, 'Start')).toBeEnabled();
  await goBack(page);

  await cardOf(page, second).click();
  await button(page, 'Start').click();
  await goBack(page);
  await expect(cardOf(page, second)).toContainText('Not sent');
  await waitingCount(page).click();
  await button(page, 'Retry').click();
  await expect(text(page, 'Everything is sent')).toBeVisible();
  expect((await company.readTask(first)).status).toBe('assigned');
  expect((await company.readTask(second)).status).toBe('in_progress');
});

test('a refused photo can be retaken while Complete is pending', async ({
  page,
  openNewTask,
  readSynced,
}) => {
  await refuseNextPhoto(page);
  const task = await openNewTask();
  await deliver(page);
  await tab(page, 'History').click();
  await cardOf(page, task).click();
  await expect(button(page, 'Photo 1, Failed')).toBeVisible();

  await expect(button(page, 'Failed photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
  await button(page, 'Retake').click();
  await chooseFromGallery(page, [await plainPhoto('navy')]);
  await expect(button(page, 'Photo 1, Sent')).toBeVisible();
  expect(await readSynced(task)).toMatchObject({
    status: 'completed',
    photos: [expect.anything()],
  });
});

test('with no signal, a cold start opens the saved tasks, their detail and History', async ({
  page,
  company,
}) => {
  const agent = await company.signedInAgent();
  const done = await agent.deliver(
    await company.addTask({ agentId: agent.id }),
  );
  const open = await company.addTask({
    agentId: agent.id,
    remarks: 'Ring twice',
  });
  await openApp(page, agent);
  await tab(page, 'History').click();
  await expect(cardOf(page, done)).toBeVisible();

  // A phone has the app itself with no signal; a browser must still fetch it.
  await page.route(API, route => route.abort());
  await page.reload();
  await expect(
    text(page, 'Showing saved tasks. Changes will sync.'),
  ).toBeVisible();
  await cardOf(page, open).click();
  await expect(text(page, 'Ring twice')).toBeVisible();
  await goBack(page);
  await tab(page, 'History').click();
  await expect(cardOf(page, done)).toBeVisible();
});

test('a task reassigned during Confirm, even back again, keeps the note and photo as late work', async ({
  page,
  openNewTask,
  readSynced,
  agent,
  company,
}) => {
  const task = await openNewTask();
  await prepareDelivery(page);
  await field(page, 'Note').fill('Already delivered');
  await company.assign(task, await company.addAgent());
  await expect(text(page, 'This task was changed by your admin')).toBeVisible();
  await company.assign(task, agent);
  await goBack(page);
  await button(page, 'Keep writing').click();

  await button(page, 'Confirm').click();
  await expect(cardOf(page, task)).toContainText('Assigned');
  const { lateWork } = await readSynced(task);
  expect(lateWork.actions).toContainEqual(
    expect.objectContaining({ kind: 'complete', note: 'Already delivered' }),
  );
  expect(lateWork.photos).toHaveLength(1);
});

test('work leaves a phone that is pocketed before it draws another frame', async ({
  page,
  openNewTask,
  company,
}) => {
  const task = await openNewTask();
  const uploading = new Promise(resolve =>
    page.route('**/photos', resolve, { times: 1 }),
  );
  await prepareDelivery(page);
  const upload = await uploading;
  await page.evaluate(() => (window.requestAnimationFrame = () => {}));
  await button(page, 'Confirm').click();
  await availability(page).click();

  // The switch is already waiting for a frame. The completion follows its photo.
  const switching = page.waitForResponse('**/availability');
  await setVisibility(page, 'hidden');
  await upload.fallback();
  await switching;
  await expect
    .poll(async () => (await company.readTask(task)).status)
    .toBe('completed');
});

test('work leaves a visible page that draws no frames', async ({
  page,
  openNewTask,
  company,
}) => {
  const task = await openNewTask();
  await page.evaluate(() => (window.requestAnimationFrame = () => {}));
  await button(page, 'Start').click();
  await expect
    .poll(async () => (await company.readTask(task)).status)
    .toBe('in_progress');
});

test('work on several stops that were taken away makes one message', async ({
  page,
  agent,
  assign,
  company,
}) => {
  const tasks = [
    await assign({ reference: 'A-1' }),
    await assign({ reference: 'A-2' }),
  ];
  await openTask(page, agent, tasks[0]);
  await loseSignal(page);
  await button(page, 'Start').click();
  await goBack(page);
  await cardOf(page, tasks[1]).click();
  await button(page, 'Start').click();
  await goBack(page);
  await company.bulk(tasks, { action: 'assign', agentId: null });
  await regainSignal(page);
  await expect(
    text(page, /^Your work on A-1, A-2 was not applied/),
  ).toBeVisible();
  await button(page, 'Dismiss message').click();
  await expect(text(page, /changed by your admin/)).toHaveCount(0);
});

test('a photo added just after a cancellation is said to be saved, as late work', async ({
  page,
  startNewTask,
  readSynced,
  company,
}) => {
  const task = await startNewTask();
  await button(page, 'Add photo').click();
  await company.cancel(task);
  await expect(text(page, 'This task was changed by your admin')).toBeVisible();

  await chooseFromGallery(page, [await plainPhoto()]);
  await expect(text(page, 'Saved for your admin')).toBeVisible();
  expect((await readSynced(task)).lateWork.photos).toHaveLength(1);
});
