import { addPhone } from '../support/agentPhone.js';
import {
  button,
  card,
  chooseAgent,
  dialog,
  link,
  loseReply,
  toCheck,
} from '../support/dashboardSteps.js';
import { expect, test } from '../support/fixtures.js';
import { wholeDay } from '../support/londonDays.js';

test('a problem is tried again, reassigned, cancelled or marked checked', async ({
  dashboard: page,
  company,
}) => {
  const ana = await addPhone(company, { name: 'Ana Silva' });
  const zed = await addPhone(company, { name: 'Zed Moyo' });
  for (const number of [5, 4, 3, 2, 1]) {
    const task = await ana.receiveTask({ reference: `JOB-${number}` });
    await ana.problem(task, { reason: 'nobody_home', note: 'Left a card' });
  }
  await button(page, '5 To check').click();
  await expect(toCheck(page, 'JOB-1')).toContainText(
    /Nobody home.*Ana Silva.*Left a card/,
  );

  await button(toCheck(page, 'JOB-1'), 'Try again today').click();
  await button(toCheck(page, 'JOB-2'), 'Another day').click();
  await button(dialog(page), 'Move').click();
  await button(toCheck(page, 'JOB-3'), 'Reassign').click();
  await chooseAgent(page, 'Zed Moyo');
  await button(dialog(page), 'Reassign').click();
  await button(toCheck(page, 'JOB-4'), 'Cancel task').click();
  await button(dialog(page), 'Cancel task').click();
  await button(toCheck(page, 'JOB-5'), 'Mark checked').click();
  await ana.checkIn();

  await expect(button(page, '0 To check')).toBeVisible();
  expect(await company.listTasks()).toMatchObject([
    { agentId: ana.id, ...wholeDay(0) },
    { agentId: ana.id, ...wholeDay(1) },
    { agentId: zed.id },
    { status: 'cancelled' },
    { agentId: ana.id, windowStart: null },
  ]);
});

test('a task’s page shows its problem with the photo, and the next step', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company);
  const task = await phone.receiveTask();
  await page.goto(`/dashboard/tasks/${task.id}`);
  await phone.start(task);
  await phone.upload(task);
  await phone.problem(task, { reason: 'no_access', note: 'Gate locked' });
  const problems = card(page, 'Problems');
  await expect(problems).toContainText(/No access.*Gate locked/);
  await expect(problems.getByAltText('Problem photo 1')).toBeVisible();
  await expect(card(page, 'Proof')).toHaveCount(0);

  await button(page, 'Mark checked').click();
  await expect(card(page, 'History').getByRole('listitem')).toHaveText([
    /^Created/,
    /^Assigned/,
    /^Started/,
    /^Problem/,
    /^Checked/,
  ]);
  await expect(button(page, 'Mark checked')).toHaveCount(0);
});

test('an unconfirmed cancellation gives the number to call, until the phone has it', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company, { loginId: '+447400123499' });
  const task = await phone.receiveTask({ reference: 'JOB-1' });
  await phone.checkIn();
  await company.cancel(task);
  await button(page, '1 To check').click();
  await expect(link(toCheck(page, 'JOB-1'), phone.loginId)).toHaveAttribute(
    'href',
    `tel:${phone.loginId}`,
  );
  await phone.checkIn();
  await expect(button(page, '0 To check')).toBeVisible();
});

test('an old address and unapplied work stay until they are marked checked', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company);
  const moved = await phone.receiveTask({ reference: 'MOVED' });
  const dropped = await phone.receiveTask({ reference: 'DROPPED' });
  await company.edit(moved, { address: '40 Mill Lane' });
  await company.cancel(dropped);
  await phone.deliver(moved);
  await phone.start(dropped);
  await phone.checkIn();

  await button(page, '2 To check').click();
  await expect(toCheck(page, 'MOVED')).toContainText('Old address');
  await expect(toCheck(page, 'DROPPED')).toContainText(
    /Unapplied work.*started it.*now Cancelled/,
  );
  await button(toCheck(page, 'MOVED'), 'Mark checked').click();
  await button(toCheck(page, 'DROPPED'), 'Mark checked').click();
  await expect(card(page, 'Tasks to check')).toContainText('No task needs');
});

test('a completion is accepted once on a double click, and after a lost reply', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company);
  const task = await phone.receiveTask({ reference: 'JOB-1' });
  await company.assign(task, null);
  await phone.upload(task);
  await phone.complete(task);
  const sent = [];
  page.on('request', request => sent.push(request.url()));

  await button(page, '1 To check').click();
  await button(toCheck(page, 'JOB-1'), 'Accept completion').click();
  await loseReply(page, '**/accept');
  await button(dialog(page), 'Accept').dblclick();
  await expect(dialog(page)).toContainText('No connection');
  expect(sent.filter(url => url.endsWith('/accept'))).toHaveLength(1);
  await button(dialog(page), 'Accept').click();
  await expect(dialog(page)).toHaveCount(0);
  expect(await company.listTasks()).toMatchObject([{ status: 'completed' }]);
});
