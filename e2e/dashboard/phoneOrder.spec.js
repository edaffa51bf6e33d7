import {
  button,
  card,
  field,
  fill,
  link,
  saveTask,
} from '../support/dashboardSteps.js';
import { expect, test } from '../support/fixtures.js';
import { londonDay, wholeDay } from '../support/londonDays.js';

const CUSTOMER = {
  recipientName: 'Nora Quinn',
  recipientPhone: '07700 900123',
  address: '4 Mill Lane',
  lat: 53.8,
  lng: -1.5,
};
const SENDER = { senderName: 'Corner Pharmacy', senderPhone: '020 7946 0022' };

test('orders are taken one after another, from an earlier customer and the last sender', async ({
  dashboard: page,
  company,
}) => {
  await company.addTask({ ...CUSTOMER, ...SENDER });
  await link(page, 'New task').click();
  await fill(page, { 'Recipient name': 'quin' });
  await page.getByRole('option', { name: 'Nora Quinn' }).click();
  await button(page, 'Use last sender: Corner Pharmacy').click();
  await button(page, 'Tomorrow').click();
  await button(page, 'Save and add another').dblclick();

  await expect(page.getByText('Nora Quinn · Tomorrow, any time')).toBeVisible();
  await expect(field(page, 'Recipient name')).toBeFocused();
  await expect(field(page, 'Address')).toHaveValue('');
  await fill(page, { 'Recipient phone': '900123' });
  await expect(page.getByRole('option', { name: 'Nora Quinn' })).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await saveTask(page);

  expect(await company.listTasks()).toMatchObject([
    { ...CUSTOMER, senderName: null, windowStart: null },
    { ...CUSTOMER, ...SENDER, ...wholeDay(1) },
    { version: 1 },
  ]);
});

test('Duplicate copies a task, but not its reference, agent or past window', async ({
  dashboard: page,
  company,
}) => {
  const job = { ...CUSTOMER, ...SENDER, remarks: 'Ring twice' };
  const task = await company.addTask({
    ...job,
    ...wholeDay(-1),
    reference: 'RX-77',
    agentId: (await company.addAgent()).id,
  });
  await page.goto(`/dashboard/tasks/${task.id}`);
  await link(page, 'Duplicate').click();
  await saveTask(page);
  expect(await company.listTasks()).toMatchObject([
    {
      ...job,
      reference: expect.stringMatching(/^T-/),
      agentId: null,
      windowEnd: null,
    },
    { reference: 'RX-77', version: task.version },
  ]);
});

test('a reference in use and a window in the past are warned of, and can be saved', async ({
  dashboard: page,
  company,
}) => {
  await company.addTask({ ...CUSTOMER, reference: 'RX-77' });
  await link(page, 'New task').click();
  await fill(page, {
    'Recipient name': 'Sam Lee',
    Address: '9 Quay Road',
    Day: londonDay(-1),
    Reference: 'rx-77',
  });
  await expect(card(page, 'Job').getByRole('status')).toHaveText([
    'This window is in the past',
    'Already in use, on the task for Nora Quinn',
  ]);
  await saveTask(page);
  await expect(page.getByText('has the same reference')).toBeVisible();
});

test('a phone field says what the agent’s Call button will dial', async ({
  dashboard: page,
}) => {
  await link(page, 'New task').click();
  const phone = field(page, 'Recipient phone');
  for (const [typed, reading] of Object.entries({
    '07700 900123 (2nd floor)': 'Dials 07700 900123',
    '07700900123/07700900456': 'Dials 07700900123 or 07700900456',
    'Apt 4: 07700 900123': 'Dials 07700 900123',
    'Ask at flat 4': 'No number here can be dialled',
  })) {
    await phone.fill(typed);
    await expect(phone).toHaveAccessibleDescription(reading);
  }
});
