import { addPhone } from '../support/agentPhone.js';
import {
  button,
  card,
  chooseAgent,
  link,
  row,
} from '../support/dashboardSteps.js';
import { expect, test } from '../support/fixtures.js';

const liveState = page => page.getByRole('status', { name: 'Live updates' });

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
  await expect(ben).toContainText(/OnlineSince \d+:\d\dJust now/);
  await expect(page.getByRole('rowheader').first()).toContainText('Ben Okafor');

  const task = await phone.receiveTask({ reference: 'JOB-1' });
  await expect(ben).toContainText(/JOB-1.*Not on the phone yet/);
  await phone.checkIn({ waiting: 2 });
  await expect(ben).toContainText('2 changes waiting');
  await expect(ben).not.toContainText('Not on the phone yet');

  await button(page, '1 To check').click();
  await expect(page.getByRole('rowheader')).toContainText(['Ben Okafor']);
  await expect(row(page, 'Ana Silva')).toHaveCount(0);

  await Promise.all([2, 3, 4, 5].map(() => phone.receiveTask()));
  await phone.start(task);
  await expect(ben).toContainText(/JOB-1.*In progress.*2 more tasks/);
  await phone.upload(task);
  await phone.complete(task);
  await expect(ben).not.toContainText('JOB-1');
  await expect(ben).toContainText('1 more task');
});

test('a long, quiet shift is pointed out, and the admin can end it', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva' });
  const ana = row(page, 'Ana Silva');
  await page.clock.install();
  await page.reload();
  await expect(ana).toContainText('Just now');
  await expect(page.getByRole('main')).not.toContainText('Quiet');

  await page.clock.fastForward('11:50:00');
  await expect(ana).toContainText(/11 h \d+ min ago.*may be in the background/);
  await expect(page.getByText('Quiet does not mean off work')).toBeVisible();
  await expect(ana).not.toContainText('Over 12 hours');
  await page.clock.fastForward('00:15:00');
  await expect(ana).toContainText('Over 12 hours');

  await button(ana, 'Set Offline: Ana Silva').click();
  await button(page.getByRole('dialog'), 'Set Offline').click();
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
  await button(page.getByRole('dialog'), 'Assign').click();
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
  await expect(page.getByRole('dialog')).toContainText(
    'Ana Silva has this task now',
  );
});

test('a dropped stream is announced, and what was missed arrives afterwards', async ({
  dashboard: page,
  company,
  server,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva', online: false });
  const ana = row(page, 'Ana Silva');
  await expect(ana).toContainText('Offline');

  await page.route('**/admin/events', route => route.abort());
  await server.restart();
  await expect(liveState(page)).toHaveText('Not live');
  await expect(page.getByText('What you see may be out of date')).toBeVisible();
  await phone.setAvailability('online');
  await phone.receiveTask({ reference: 'JOB-1' });
  await expect(ana).not.toContainText('Online');

  await page.unroute('**/admin/events');
  await expect(liveState(page)).toHaveText('Live');
  await expect(ana).toContainText(/Online.*JOB-1/);
});

test('a stream that goes silent counts as dropped', async ({
  dashboard: page,
}) => {
  await page.clock.install();
  await page.reload();
  await expect(liveState(page)).toHaveText('Live');
  await page.route('**/admin/events', route => route.abort());
  // Retried in case a heartbeat was on its way during the jump.
  await expect(async () => {
    await page.clock.fastForward('01:00');
    await expect(liveState(page)).toHaveText('Not live', { timeout: 1000 });
  }).toPass();
});
