import { addPhone } from '../support/agentPhone.js';
import {
  button,
  card,
  chooseAgent,
  fill,
  heading,
  link,
  openSection,
  row,
} from '../support/dashboardSteps.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const expectPhoto = (scope, name) =>
  expect
    .poll(() =>
      scope.getByRole('img', { name }).evaluate(img => img.naturalWidth),
    )
    .toBeGreaterThan(0);

const londonDay = daysFromNow =>
  new Date(Date.now() + daysFromNow * 86_400_000).toLocaleDateString('en-CA', {
    timeZone: 'Europe/London',
  });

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
  const references = page.getByRole('rowheader').getByRole('link');
  await openSection(page, 'Tasks');
  await expect(references).toHaveCount(20);
  await button(page, 'Next').click();
  await expect(references).toHaveText(['SECOND', 'OLDEST']);

  await page.getByRole('searchbox').fill('quinn');
  await expect(references).toHaveText(['OLDEST']);
  await fill(page, { 'Created from': londonDay(2) });
  await button(page, 'Clear the filters').click();
  await expect(references).toHaveCount(20);

  await chooseAgent(page, 'Ana Silva');
  await expect(references).toHaveText(['SECOND', 'OLDEST']);
  await page.getByLabel('Status').selectOption('In progress');
  await fill(page, {
    'Created from': londonDay(-1),
    'Created to': londonDay(0),
  });
  await expect(references).toHaveText(['OLDEST']);

  await references.click();
  await page.reload();
  await expect(heading(page)).toHaveText('OLDEST');
  await link(page, 'Back to tasks').click();
  await expect(references).toHaveText(['OLDEST']);
  await expect(page.getByRole('combobox', { name: 'Agent' })).toHaveValue(
    'Ana Silva',
  );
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
  await expectPhoto(page.getByRole('dialog'), 'Today');
  await expectAccessible(page);
});

test('work done on a reassigned, then cancelled task is kept as late work', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva', online: false });
  await addPhone(company, { name: 'Ben Okafor' });
  const task = await phone.receiveTask({ reference: 'JOB-1' });
  await phone.start(task);
  const dialog = page.getByRole('dialog');
  await page.goto(`/dashboard/tasks/${task.id}`);

  await button(page, 'Reassign').click();
  await expect(dialog).toContainText('Ana Silva has started this task');
  await expect(dialog.getByRole('combobox')).toHaveValue('Ana Silva');
  await expect(dialog).not.toContainText('Assign anyway');
  await chooseAgent(page, 'Ben Okafor');
  await button(dialog, 'Reassign').click();
  await expect(card(page, 'Job')).toContainText('Ben Okafor');
  await button(page, 'Cancel task').click();
  await button(dialog, 'Cancel task').click();
  await expect(card(page, 'History')).toContainText(
    /Assigned to Ana Silva.*Reassigned to Ben Okafor.*Cancelled/,
  );

  await phone.upload(task);
  await phone.complete(task, { note: 'Handed over at the gate' });
  const late = card(page, 'Late work');
  await expect(late).toContainText(
    /Ana Silva completed it.*Done.*Handed over at the gate/,
  );
  await expectPhoto(late, 'Late photo 1');
  await openSection(page, 'Tasks');
  await expect(row(page, 'JOB-1')).toContainText(/Cancelled.*Late work/);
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
