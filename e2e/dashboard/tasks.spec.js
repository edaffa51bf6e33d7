import { addPhone } from '../support/agentPhone.js';
import {
  button,
  card,
  chooseAgent,
  dialog,
  fill,
  heading,
  link,
  openSection,
  references,
  row,
} from '../support/dashboardSteps.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { londonDay, wholeDay } from '../support/londonDays.js';

const expectPhoto = (scope, name) =>
  expect
    .poll(() =>
      scope.getByRole('img', { name }).evaluate(img => img.naturalWidth),
    )
    .toBeGreaterThan(0);

test('the list is paged and filtered, with filters and the open task in the URL', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva' });
  const started = await phone.receiveTask({
    reference: 'OLDEST',
    recipientName: 'Nora Quinn',
  });
  await phone.start(started);
  await phone.receiveTask({ reference: 'SECOND' });
  for (let number = 1; number <= 20; number += 1) {
    await company.addTask({ reference: `JOB-${number}` });
  }
  await openSection(page, 'Tasks');
  await expect(references(page)).toHaveCount(20);
  await button(page, 'Next').click();
  await expect(references(page)).toHaveText(['SECOND', 'OLDEST']);

  await page.getByRole('searchbox').fill('quinn');
  await expect(references(page)).toHaveText(['OLDEST']);
  await fill(page, { 'Created from': londonDay(2) });
  await button(page, 'Clear the filters').click();
  await expect(references(page)).toHaveCount(20);

  await chooseAgent(page, 'Ana Silva');
  await expect(references(page)).toHaveText(['SECOND', 'OLDEST']);
  await page.getByLabel('Status').selectOption('In progress');
  await fill(page, {
    'Created from': londonDay(-1),
    'Created to': londonDay(0),
  });
  await expect(references(page)).toHaveText(['OLDEST']);

  await references(page).click();
  await page.reload();
  await expect(heading(page)).toHaveText('OLDEST');
  await link(page, 'Back to tasks').click();
  await expect(references(page)).toHaveText(['OLDEST']);
  await expect(page.getByRole('combobox', { name: 'Agent' })).toHaveValue(
    'Ana Silva',
  );
});

test('the list is filtered by the day due or completed, and by overdue', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company);
  for (const [reference, day] of [
    ['MISSED', -1],
    ['TODAY', 0],
    ['TOMORROW', 1],
  ]) {
    await phone.receiveTask({ reference, ...wholeDay(day) });
  }
  await phone.deliver(
    await phone.receiveTask({ reference: 'EARLY', ...wholeDay(2) }),
  );
  await openSection(page, 'Tasks');

  await button(page, 'Overdue').click();
  await expect(references(page)).toHaveText(['MISSED']);
  await expect(row(page, 'MISSED')).toContainText('Overdue');
  await button(page, 'Overdue').click();
  await button(page, 'Tomorrow').click();
  await expect(references(page)).toHaveText(['TOMORROW']);
  await button(page, 'Today').click();
  await expect(references(page)).toHaveText(['TODAY']);
  await page.getByLabel('By date').selectOption('Completed');
  await expect(references(page)).toHaveText(['EARLY']);
  await expect(row(page, 'EARLY')).toContainText(/CompletedToday, \d\d:\d\d$/);
  await button(page, 'Today').click();
  await expect(references(page)).toHaveText([
    'EARLY',
    'TOMORROW',
    'TODAY',
    'MISSED',
  ]);
});

test('search takes words in any order, and Assigned leaves out Unassigned', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company);
  await phone.receiveTask({ reference: 'HELD' });
  await company.addTask({
    reference: 'SPARE',
    recipientName: "Zoë O'Brien-Müller",
  });
  await openSection(page, 'Tasks');
  for (const words of ['Zoe Muller', 'muller zoe']) {
    await page.getByRole('searchbox').fill(words);
    await expect(references(page)).toHaveText(['SPARE']);
    await page.getByRole('searchbox').clear();
    await expect(references(page)).toHaveCount(2);
  }
  await page.getByLabel('Status').selectOption('Assigned');
  await expect(references(page)).toHaveText(['HELD']);
});

test('the photo viewer steps through photos, and says which failed or came from the gallery', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company);
  const task = await phone.receiveTask();
  await phone.start(task);
  await phone.upload(task);
  await phone.upload(task, { fromGallery: 'true' });
  const missing = (await phone.upload(task)).body.storageUrl;
  await page.route(`**${missing}`, route => route.abort());
  await page.goto(`/dashboard/tasks/${task.id}`);
  const thumbnails = card(page, 'Proof').getByRole('button');
  await expect(thumbnails).toHaveText([/\d$/, /from the gallery$/, /\d$/]);

  await thumbnails.first().click();
  await button(dialog(page), 'Next').click();
  await expect(dialog(page)).toContainText(/2 of 3.*Chosen from the gallery/);
  await page.keyboard.press('ArrowRight');
  await expect(dialog(page)).toContainText('This photo could not be loaded');
  await page.unrouteAll();
  await button(dialog(page), 'Try again').click();
  await expectPhoto(dialog(page), 'Today');
  await button(dialog(page), 'Previous').click();
  await expect(dialog(page)).toContainText('Proof photo 2 of 3');
});

test('a time that the phone was unsure of is marked as approximate', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company);
  await phone.deliver(await phone.receiveTask({ reference: 'JOB-1' }), {
    timeIsApproximate: true,
  });
  await openSection(page, 'Tasks');
  await expect(row(page, 'JOB-1')).toContainText('(approximate)');
  await link(page, 'JOB-1').click();
  await expect(card(page, 'Proof')).toContainText('(approximate)');
  await expect(
    card(page, 'History')
      .getByRole('listitem')
      .filter({ hasText: 'approximate' }),
  ).toHaveText([/^Completed/]);
});

test('a page left open overnight stops calling yesterday today', async ({
  dashboard: page,
  company,
}) => {
  const task = await company.addTask({ windowStart: '2031-07-01T02:00:00Z' });
  await page.clock.install();
  for (const path of ['', 'tasks', `tasks/${task.id}`]) {
    await page.clock.setSystemTime('2031-07-01T22:50:00Z');
    await page.goto(`/dashboard/${path}`);
    await expect(page.getByText('Today, 03:00 or later')).toBeVisible();
    await page.clock.fastForward('20:00');
    await expect(page.getByText('1 Jul, 03:00 or later')).toBeVisible();
  }
});

test('a task that was taken away says so until the old phone has heard', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva' });
  const task = await phone.receiveTask();
  await phone.checkIn();
  await page.goto(`/dashboard/tasks/${task.id}`);
  await company.assign(task, null);
  const warning = page.getByText('Ana Silva may still be on the way');
  await expect(warning).toBeVisible();
  await phone.checkIn();
  await expect(warning).toBeHidden();
});

test('an open task shows progress, proof and late-received times as they come', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company);
  const task = await phone.receiveTask();
  await page.goto(`/dashboard/tasks/${task.id}`);
  await expect(page.getByText('Not on the phone yet')).toBeVisible();
  await phone.checkIn();
  await expect(page.getByText('Not on the phone yet')).toHaveCount(0);

  await phone.start(task);
  await phone.upload(task);
  await expectPhoto(card(page, 'Proof'), 'Proof photo 1');
  await phone.complete(task, { note: 'Left with the porter' });
  await expect(card(page, 'Proof')).toContainText('Left with the porter');
  await expect(card(page, 'History').getByRole('listitem')).toContainText([
    'Created',
    'Assigned',
    'Started',
    /Completed.*Done \d+:\d\d · received \d+:\d\d/,
  ]);
  await expect(link(page, 'Edit')).toHaveCount(0);

  await page.getByRole('button', { name: 'Proof photo 1' }).click();
  await expectPhoto(dialog(page), 'Today');
  await expectAccessible(page);
});

test('work done on a reassigned, then cancelled task is kept as unapplied work', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva', online: false });
  await addPhone(company, { name: 'Ben Okafor' });
  const task = await phone.receiveTask({ reference: 'JOB-1' });
  await phone.start(task);
  await page.goto(`/dashboard/tasks/${task.id}`);

  await button(page, 'Reassign').click();
  await expect(dialog(page)).toContainText('Ana Silva has started this task');
  await expect(dialog(page).getByRole('combobox')).toHaveValue('Ana Silva');
  await expect(dialog(page)).not.toContainText('Assign anyway');
  await chooseAgent(page, 'Ben Okafor');
  await button(dialog(page), 'Reassign').click();
  await expect(card(page, 'Job')).toContainText('Ben Okafor');
  await button(page, 'Cancel task').click();
  await button(dialog(page), 'Cancel task').click();
  await expect(card(page, 'History')).toContainText(
    /Assigned to Ana Silva.*Reassigned to Ben Okafor.*Cancelled/,
  );

  await phone.upload(task);
  await phone.complete(task, { note: 'Handed over at the gate' });
  const late = card(page, 'Unapplied work');
  await expect(late).toContainText(
    /Ana Silva completed it.*Done.*Handed over at the gate/,
  );
  await expectPhoto(late, 'Unapplied photo 1');
  await openSection(page, 'Tasks');
  await expect(row(page, 'JOB-1')).toContainText(/Cancelled.*Unapplied work/);
});

test('a delivery made before a correction arrived shows the old address', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company);
  const task = await phone.receiveTask({
    reference: 'JOB-1',
    address: '4 Mill Lane',
  });
  await company.admin.patch(`/admin/tasks/${task.id}`, {
    baseVersion: task.version,
    address: '40 Mill Lane',
  });
  await phone.start(task);
  await phone.upload(task);
  await phone.complete(task);

  await openSection(page, 'Tasks');
  await expect(row(page, 'JOB-1')).toContainText('CompletedOld address');
  await link(page, 'JOB-1').click();
  await expect(page.getByText('Old address: 4 Mill Lane')).toBeVisible();
  await expect(card(page, 'Recipient')).toContainText('40 Mill Lane');
});

test('a failed load offers another try, and an unknown task says so', async ({
  dashboard: page,
}) => {
  await page.route('**/admin/tasks?*', route => route.abort());
  await openSection(page, 'Tasks');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText('No tasks yet')).toBeVisible();

  for (const path of ['tasks/cut-short', 'agents/cut-short', 'nowhere']) {
    await page.goto(`/dashboard/${path}`);
    await expect(page.getByText('Nothing at this address')).toBeVisible();
  }
});
