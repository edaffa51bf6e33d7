import { addPhone } from '../support/agentPhone.js';
import {
  button,
  card,
  chooseAgent,
  field,
  fill,
  heading,
  link,
  openSection,
  saveTask,
} from '../support/dashboardSteps.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const MINIMAL = { 'Recipient name': 'Nora Quinn', Address: '4 Mill Lane' };

const savedTasks = async company =>
  (await company.admin.get('/admin/tasks')).body.tasks;

const saveAndLoseReply = async page => {
  await link(page, 'New task').click();
  await fill(page, MINIMAL);
  await page.route(
    '**/admin/tasks',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('No connection');
};

test.describe('in a zone far from UTC', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a task keeps every field, with its window in the browser’s zone', async ({
    dashboard: page,
    company,
  }) => {
    const agent = await addPhone(company, { name: 'Ana Silva' });
    await link(page, 'New task').click();
    await expect(page.getByText('zone, America/New York')).toBeVisible();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText([
      "Enter the recipient's name",
      'Enter an address',
    ]);
    await expect(field(page, 'Recipient name')).toBeFocused();
    await expectAccessible(page);

    await fill(page, {
      ...MINIMAL,
      'Recipient phone': '020 7946 0011',
      'Sender name': 'Corner Pharmacy',
      'Sender phone': '020 7946 0022',
      'Sender address': '1 High Street',
      Remarks: 'Ring twice',
      Reference: 'RX-77',
      'Window start': '2031-03-09T02:30',
      'Window end': '2031-03-08T09:00',
    });
    await chooseAgent(page, 'Ana Silva');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText([
      'The clocks go forward past this time',
      'The window ends before it starts',
    ]);
    await fill(page, {
      'Window start': '2031-07-01T21:30',
      'Window end': '2031-07-01T23:00',
    });
    await saveTask(page);

    await expect(card(page, 'Job')).toContainText('1 Jul 2031, 21:30 – 23:00');
    expect(await savedTasks(company)).toMatchObject([
      {
        reference: 'RX-77',
        agentId: agent.id,
        recipientName: 'Nora Quinn',
        recipientPhone: '020 7946 0011',
        address: '4 Mill Lane',
        lat: null,
        senderName: 'Corner Pharmacy',
        senderPhone: '020 7946 0022',
        senderAddress: '1 High Street',
        remarks: 'Ring twice',
        windowStart: '2031-07-02T01:30:00.000Z',
        windowEnd: '2031-07-02T03:00:00.000Z',
      },
    ]);
  });
});

test('a double click on Save makes one task', async ({
  dashboard: page,
  company,
}) => {
  await link(page, 'New task').click();
  await fill(page, MINIMAL);
  await button(page, 'Save').dblclick();
  await expect(card(page, 'History')).toBeVisible();
  expect(await savedTasks(company)).toHaveLength(1);
});

test('saving again after a lost reply makes one task, as last typed', async ({
  dashboard: page,
  company,
}) => {
  await saveAndLoseReply(page);
  await fill(page, { Remarks: 'Typed after the failure' });
  await saveTask(page);
  expect(await savedTasks(company)).toMatchObject([
    { remarks: 'Typed after the failure' },
  ]);
});

test('another job typed over the draft of a lost reply leaves the first alone', async ({
  dashboard: page,
  company,
}) => {
  await saveAndLoseReply(page);
  await page.reload();
  await fill(page, { 'Recipient name': 'Sam Lee', Address: '9 Quay Road' });
  await saveTask(page);
  expect(await savedTasks(company)).toMatchObject([
    { recipientName: 'Sam Lee', address: '9 Quay Road' },
    { recipientName: 'Nora Quinn', address: '4 Mill Lane' },
  ]);
});

test('Online agents come first, and an Offline one needs the override', async ({
  dashboard: page,
  company,
}) => {
  await company.addAgent({ name: 'Ana Silva' });
  await addPhone(company, { name: 'Zed Moyo' });
  await link(page, 'New task').click();
  await fill(page, MINIMAL);
  await page.getByRole('combobox', { name: 'Agent' }).click();
  await expect(page.getByRole('option')).toContainText([
    'Nobody',
    'Zed Moyo',
    'Ana Silva',
  ]);
  await page.getByRole('option', { name: 'Ana Silva' }).click();
  await expect(page.getByText('Ana Silva is Offline')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('or choose an Online agent')).toBeVisible();
  expect(await savedTasks(company)).toEqual([]);

  await page.getByRole('checkbox', { name: 'Assign anyway' }).check();
  await saveTask(page);
  await expect(card(page, 'Job')).toContainText('Ana Silva');
});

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
    await tab.goto(`/dashboard/tasks/${task.id}/edit`);
    await fill(tab, values);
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
  expect(await savedTasks(company)).toMatchObject([{ remarks: 'Side door' }]);

  await button(second, 'Replace with mine').click();
  await expect(card(second, 'History')).toContainText('Remarks was: Side door');
  expect(await savedTasks(company)).toMatchObject([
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
  await page.goto(`/dashboard/tasks/${task.id}/edit`);
  await fill(page, { Remarks: 'Back door' });
  await company.edit(task, { remarks: 'Side door', address: '9 Quay Road' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Side door');

  await fill(page, { Address: `Flat 2, ${task.address}` });
  await button(page, 'Replace with mine').click();
  await expect(page.getByRole('alert')).toContainText('9 Quay Road');
});

test('typing survives leaving and reloading, until it is discarded', async ({
  dashboard: page,
}) => {
  await link(page, 'New task').click();
  await fill(page, MINIMAL);
  await openSection(page, 'Agents');
  await page.reload();
  await page.goBack();
  await expect(field(page, 'Address')).toHaveValue('4 Mill Lane');

  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(heading(page)).toHaveText('Tasks');
  await link(page, 'New task').click();
  await expect(field(page, 'Address')).toHaveValue('');
});
