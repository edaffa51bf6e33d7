import { bodyOf } from '../../server/testing/index.js';
import {
  addPhotos,
  availability,
  button,
  cardOf,
  chooseFromGallery,
  expect,
  field,
  goBack,
  loseSignal,
  openApp,
  openTask,
  plainPhoto,
  prepareDelivery,
  startAndGo,
  tapRepeatedly,
  test,
  text,
} from './testing/phone.js';

test('a problem needs a reason, takes a photo before any Start, and shows to the next agent', async ({
  page,
  openNewTask,
  readSynced,
  company,
  newBrowserPage,
}) => {
  const task = await openNewTask();
  await button(page, 'Report a problem').click();
  await button(page, 'Send report').click();
  await expect(text(page, 'Choose a reason')).toBeInViewport();
  await button(page, 'Other').click();
  await button(page, 'Send report').click();
  await expect(text(page, 'Say what the problem is')).toBeInViewport();
  await field(page, 'Note').fill('The road is flooded');
  await goBack(page);
  await button(page, 'Keep writing').click();
  await button(page, 'Add photo').click();
  await chooseFromGallery(page, [await plainPhoto()]);
  await tapRepeatedly(button(page, 'Send report'), 3);

  await expect(text(page, 'Waiting for the office · 1')).toBeVisible();
  await expect(startAndGo(page)).toHaveCount(0);
  expect(await readSynced(task)).toMatchObject({
    hasOpenProblem: true,
    photos: [],
    problems: [{ reason: 'other', photos: [expect.anything()] }],
  });

  const next = await company.addAgent();
  await bodyOf(company.assign(task, next));
  const nextPhone = await newBrowserPage();
  await openTask(nextPhone, next, task);
  await expect(text(nextPhone, 'The road is flooded')).toBeVisible();
});

test('a Start can be taken back until the task has a photo', async ({
  page,
  startNewTask,
  company,
}) => {
  const task = await startNewTask();
  await button(page, 'Undo Start').click();
  await expect(text(page, 'Start taken back')).toBeVisible();
  expect(await company.readTask(task)).toMatchObject({
    status: 'assigned',
    startedAt: null,
  });

  await button(page, 'Start').click();
  await addPhotos(page);
  await expect(button(page, 'Undo Start')).toHaveCount(0);
});

test('starting while Offline offers to go Online, and going Offline names unfinished work', async ({
  page,
  openNewTask,
}) => {
  await openNewTask();
  await loseSignal(page);
  await button(page, 'Start').click();
  await expect(button(page, 'Add photo')).toBeEnabled();
  await button(page, 'Go Online').click();
  await goBack(page);
  await expect(availability(page)).toBeChecked();

  await availability(page).click();
  await expect(
    page.getByText(/1 task in progress\. 1 change not sent yet/),
  ).toBeVisible();
  await expect(availability(page)).not.toBeChecked();
});

test('a task that its last agent delivered says that it is reported done', async ({
  page,
  agent,
  company,
}) => {
  const first = await company.signedInAgent();
  const task = await company.addTask({ agentId: first.id });
  await bodyOf(company.assign(task, agent));
  await openApp(page, agent);
  await expect(startAndGo(page)).toBeVisible();

  await first.upload(task);
  await first.complete(task);
  await expect(cardOf(page, task)).toContainText('Reported done');
  await expect(cardOf(page, task)).not.toContainText('Task updated');
  await expect(startAndGo(page)).toHaveCount(0);
  await cardOf(page, task).click();
  await expect(text(page, 'This task is reported done')).toBeVisible();
  await button(page, 'Start').click();
  await expect(button(page, 'Start anyway')).toBeVisible();
});

test('Confirm repeats the remarks and a changed destination, and offers notes to tap', async ({
  page,
  openNewTask,
  readSynced,
  edit,
}) => {
  const task = await openNewTask({ remarks: 'Ask for ID' });
  await prepareDelivery(page);
  await expect(button(page, 'Left at reception')).toBeInViewport({ ratio: 1 });
  await edit(task, { address: '14 Low Road' });
  await expect(text(page, 'Destination changed')).toBeInViewport();
  await expect(text(page, 'Ask for ID')).toBeInViewport();

  await field(page, 'Note').fill('Number 14');
  await button(page, 'Left at reception').click();
  await button(page, 'Left with neighbour').click();
  await button(page, 'Confirm').click();
  expect((await readSynced(task)).completionNote).toBe(
    'Left with neighbour. Number 14',
  );
});
