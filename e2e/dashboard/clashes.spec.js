import { addPhone } from '../support/agentPhone.js';
import {
  button,
  card,
  chooseAgent,
  dialog,
  field,
  fill,
  openSection,
  saveTask,
} from '../support/dashboardSteps.js';
import { expect, test } from '../support/fixtures.js';

const openEdit = async (page, task, values) => {
  await page.goto(`/dashboard/tasks/${task.id}/edit`);
  await fill(page, values);
};

test('of two tabs on one field, the stale save is refused and its text stays', async ({
  dashboard: first,
  company,
}) => {
  const task = await company.addTask({
    remarks: 'Front door',
    windowStart: '2031-07-01T10:00:42.123Z',
  });
  const second = await first.context().newPage();
  const third = await first.context().newPage();
  for (const [tab, values] of [
    [first, { Remarks: 'Side door' }],
    [second, { Remarks: 'Back door' }],
    [third, { 'Sender name': 'Corner Pharmacy' }],
  ]) {
    await openEdit(tab, task, values);
  }

  await saveTask(first);
  await button(second, 'Save').click();
  await expect(second.getByRole('alert')).toContainText(
    'Remarks is now: Side door',
  );
  await expect(field(second, 'Remarks')).toHaveValue('Back door');
  // The second half of a slow double click lands on the button that overrides.
  await button(second, 'Replace with mine').hover();
  await second.mouse.down({ clickCount: 2 });
  await second.mouse.up({ clickCount: 2 });
  await saveTask(third);
  expect(await company.listTasks()).toMatchObject([{ remarks: 'Side door' }]);

  await button(second, 'Replace with mine').click();
  await expect(card(second, 'History')).toContainText('Remarks was: Side door');
  expect(await company.listTasks()).toMatchObject([
    {
      remarks: 'Back door',
      senderName: 'Corner Pharmacy',
      windowStart: task.windowStart,
    },
  ]);
});

test('Replace with mine overrides only the edits that were shown', async ({
  dashboard: page,
  company,
}) => {
  const task = await company.addTask();
  await openEdit(page, task, { Remarks: 'Back door' });
  await company.edit(task, { remarks: 'Side door', address: '9 Quay Road' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Side door');

  await fill(page, { Address: `Flat 2, ${task.address}` });
  await button(page, 'Replace with mine').click();
  await expect(page.getByRole('alert')).toContainText('9 Quay Road');
});

test('one admin’s start and another’s end do not make one window', async ({
  dashboard: page,
  company,
}) => {
  const at = time => `2031-01-20T${time}:00.000Z`;
  const task = await company.addTask({
    windowStart: at('09:00'),
    windowEnd: at('17:00'),
  });
  await openEdit(page, task, { Until: '12:00' });
  await company.edit(task, { windowStart: at('12:00') });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(
    'Time window is now: 20 Jan 2031, 12:00 – 17:00',
  );
  expect(await company.listTasks()).toMatchObject([
    { windowStart: at('12:00'), windowEnd: at('17:00') },
  ]);
});

test('Enter pressed again on a clash does not replace', async ({
  dashboard: page,
  company,
}) => {
  const task = await company.addTask();
  await openEdit(page, task, { 'Sender name': 'Mine' });
  await company.edit(task, { senderName: 'Theirs' });
  for (let press = 0; press < 2; press += 1) {
    const refusal = page.waitForResponse(reply => reply.status() === 409);
    await page.keyboard.press('Enter');
    await refusal;
    await expect(button(page, 'Replace with mine')).toBeVisible();
    await expect(button(page, 'Save')).toBeEnabled();
  }
  expect(await company.listTasks()).toMatchObject([{ senderName: 'Theirs' }]);
});

test('the original value, typed back after a clash, is what Replace saves', async ({
  dashboard: page,
  company,
}) => {
  const task = await company.addTask({ remarks: 'Front door' });
  await openEdit(page, task, { Remarks: 'Back door' });
  await company.edit(task, { remarks: 'Side door' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Side door');
  await fill(page, { Remarks: 'Front door' });
  await button(page, 'Replace with mine').click();
  await expect(card(page, 'History')).toContainText('Remarks was: Side door');
  expect(await company.listTasks()).toMatchObject([{ remarks: 'Front door' }]);
});

test('a draft that is reopened after the task changed shows what it will save', async ({
  dashboard: page,
  company,
}) => {
  const task = await company.addTask({ address: '4 Mill Lane' });
  await openEdit(page, task, { Remarks: 'Back door' });
  await openSection(page, 'Agents');
  await company.edit(task, { address: '9 Quay Road' });
  await page.goBack();
  await expect(field(page, 'Address')).toHaveValue('9 Quay Road');
  await expect(field(page, 'Remarks')).toHaveValue('Back door');
  await saveTask(page);
  expect(await company.listTasks()).toMatchObject([
    { address: '9 Quay Road', remarks: 'Back door' },
  ]);
});

test('assigning from a stale page does not take a started task away', async ({
  dashboard: page,
  company,
}) => {
  const ana = await addPhone(company, { name: 'Ana Silva' });
  await addPhone(company, { name: 'Ben Okafor' });
  const task = await ana.receiveTask();
  await page.route('**/admin/events', route => route.abort());
  await page.goto(`/dashboard/tasks/${task.id}`);
  await expect(card(page, 'Job')).toContainText('Ana Silva');
  await ana.start(task);

  await button(page, 'Reassign').click();
  await chooseAgent(page, 'Ben Okafor');
  await button(dialog(page), 'Reassign').click();
  await expect(dialog(page)).toContainText(
    /not changed.*It is now in progress/,
  );
  expect(await company.listTasks()).toMatchObject([
    { agentId: ana.id, status: 'in_progress' },
  ]);
});
