import { addPhone } from '../support/agentPhone.js';
import {
  button,
  card,
  chooseAgent,
  dialog,
  link,
  references,
  row,
} from '../support/dashboardSteps.js';
import { expect, test } from '../support/fixtures.js';
import { wholeDay } from '../support/londonDays.js';

test('the board follows availability, tasks and waiting changes by itself', async ({
  dashboard: page,
  company,
}) => {
  await company.addAgent({ name: 'Ana Silva' });
  const phone = await addPhone(company, { name: 'Ben Okafor', online: false });
  const ben = row(page, 'Ben Okafor');
  await expect(row(page, 'Ana Silva')).toContainText('Has not signed in yet');
  await expect(ben).toContainText('Offline');

  await phone.setAvailability('online');
  await expect(ben).toContainText(
    /OnlineSince \d+:\d\dNo stops todayHeard just now/,
  );
  await expect(page.getByRole('rowheader').first()).toContainText('Ben Okafor');

  const task = await phone.receiveTask({ reference: 'JOB-1' });
  await expect(ben).toContainText(
    /0 of 1 done.*JOB-1.*Next.*1 not on the phone yet/,
  );
  await phone.checkIn({ waiting: 2 });
  await expect(ben).toContainText('2 changes waiting');
  await expect(ben).not.toContainText('not on the phone yet');

  await button(page, '1 To check').click();
  await expect(page.getByRole('rowheader')).toContainText(['Ben Okafor']);
  await expect(row(page, 'Ana Silva')).toHaveCount(0);

  await Promise.all([2, 3, 4, 5].map(() => phone.receiveTask()));
  await phone.start(task);
  await expect(ben).toContainText(/0 of 5 done.*JOB-1.*In progress/);
  await phone.upload(task);
  await phone.complete(task);
  await expect(ben).not.toContainText('JOB-1');
  await expect(ben).toContainText('1 of 5 done');
});

test('a long, quiet shift is pointed out, and the admin can end it', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva' });
  const ana = row(page, 'Ana Silva');
  await page.clock.install();
  await page.reload();
  await expect(ana).toContainText('Heard just now');
  await expect(page.getByRole('main')).not.toContainText('Quiet');

  await page.clock.fastForward('11:50:00');
  await expect(ana).toContainText(/Quiet · Heard 11 h \d+ min ago/);
  await expect(page.getByText('Quiet does not mean off work')).toBeVisible();
  await expect(ana).not.toContainText('Over 12 hours');
  await page.clock.fastForward('00:15:00');
  await expect(ana).toContainText('Over 12 hours');

  await link(page, 'New task').click();
  await page.getByRole('combobox', { name: 'Agent' }).click();
  await expect(page.getByRole('option', { name: 'Ana Silva' })).toContainText(
    'Quiet for 12 h',
  );
  await page.goBack();

  await button(ana, 'Set Offline: Ana Silva').click();
  await button(dialog(page), 'Set Offline').click();
  await expect(ana).not.toContainText('Online');
  expect((await phone.profile()).availability).toBe('offline');

  await link(ana, 'Ana Silva').click();
  await expect(
    card(page, 'Online and Offline times').getByRole('listitem'),
  ).toHaveText([/^Offline.*set by an admin/, /^Online.*For /]);
});

test('every Online and Offline time can be read, however many', async ({
  dashboard: page,
  company,
}) => {
  const phone = await company.signedInAgent();
  for (let count = 0; count < 101; count += 1) {
    await phone.setAvailability(count % 2 ? 'offline' : 'online');
  }
  await page.goto(`/dashboard/agents/${phone.id}`);
  const times = card(page, 'Online and Offline times');
  for (const count of [20, 40, 60, 80, 100]) {
    await expect(times.getByRole('listitem')).toHaveCount(count);
    await button(times, 'Show earlier').click();
  }
  await expect(times.getByRole('listitem')).toHaveCount(101);
  await expect(button(times, 'Show earlier')).toBeHidden();

  await phone.setAvailability('offline');
  await expect(times.getByRole('listitem')).toHaveCount(102);
  await expect(times.getByText('Until now')).toHaveCount(1);
});

test('agents are listed as people count, also when added live', async ({
  dashboard: page,
  company,
}) => {
  await company.addAgent({ name: 'Van 10' });
  await company.addAgent({ name: 'Van 2' });
  await expect(page.getByRole('rowheader')).toHaveText(['Van 2', 'Van 10']);
});

test('an unassigned task is handed out from the board', async ({
  dashboard: page,
  company,
}) => {
  await addPhone(company, { name: 'Ana Silva' });
  await company.addTask({ reference: 'JOB-1' });
  await button(card(page, 'Unassigned'), 'Assign JOB-1').click();
  await chooseAgent(page, 'Ana Silva');
  await button(dialog(page), 'Assign').click();
  await expect(row(page, 'Ana Silva')).toContainText('JOB-1');
  await expect(card(page, 'Unassigned')).toContainText('No task is waiting');
});

test('the Assign dialog says when another admin got there first', async ({
  dashboard: page,
  company,
}) => {
  const agent = await company.addAgent({ name: 'Ana Silva' });
  const task = await company.addTask({ reference: 'JOB-1' });
  await button(card(page, 'Unassigned'), 'Assign JOB-1').click();
  await company.assign(task, agent);
  await expect(dialog(page)).toContainText('Ana Silva has this task now');
});

test('a line counts today’s stops with earlier ones, and leads to those left', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva' });
  await phone.deliver(await phone.receiveTask(wholeDay(0)));
  await phone.receiveTask({ reference: 'TOMORROW', ...wholeDay(1) });
  await phone.receiveTask({ reference: 'TODAY', ...wholeDay(0) });
  await phone.receiveTask({ reference: 'MISSED', ...wholeDay(-1) });
  await company.addTask({ reference: 'FORGOTTEN', ...wholeDay(-2) });

  await link(row(page, 'Ana Silva'), '1 of 3 done · 1 overdue').click();
  await expect(references(page)).toHaveText(['MISSED', 'TODAY']);
  await page.goBack();
  await link(page, '2 Overdue').click();
  await expect(references(page)).toHaveText(['FORGOTTEN', 'MISSED']);
});

test('a stop turns overdue with nothing else happening', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva' });
  await page.clock.install();
  await page.reload();
  await phone.receiveTask({ windowEnd: new Date(Date.now() + 3000).toJSON() });
  await expect(row(page, 'Ana Silva')).toContainText('0 of 1 done');
  await expect(async () => {
    await page.clock.runFor(16_000);
    await expect(link(page, '1 Overdue')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [200] });
});

test('Unassigned has a count, and puts the soonest first', async ({
  dashboard: page,
  company,
}) => {
  await company.addTask({ reference: 'TODAY', ...wholeDay(0) });
  for (let count = 0; count < 7; count += 1) {
    await company.addTask(wholeDay(1));
  }
  const unassigned = card(page, 'Unassigned');
  await expect(unassigned).toContainText(/^Unassigned8TODAY/);
  await link(unassigned, 'All 8 unassigned tasks').click();
  await expect(references(page)).toHaveCount(8);
  await expect(references(page).first()).toHaveText('TODAY');
});

test('work that is stuck on a phone shows on its agent’s line', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva' });
  await phone.checkIn({ waiting: 3, stuck: 2 });
  await button(page, '1 To check').click();
  await expect(row(page, 'Ana Silva')).toContainText('2 stuck on the phone');
});
