import { addCompany } from '../../server/testing/index.js';
import { addPhone } from '../support/agentPhone.js';
import {
  agentPicker,
  button,
  card,
  chooseAgent,
  field,
  fill,
  heading,
  link,
  loseReply,
  openSection,
  saveTask,
} from '../support/dashboardSteps.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const MINIMAL = { 'Recipient name': 'Nora Quinn', Address: '4 Mill Lane' };

const saveAndLoseReply = async page => {
  await link(page, 'New task').click();
  await fill(page, MINIMAL);
  await loseReply(page, '**/admin/tasks');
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
      Day: '2031-03-09',
      From: '02:30',
      Until: '01:00',
    });
    await chooseAgent(page, 'Ana Silva');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText([
      'The clocks go forward past this time',
      'The window ends before it starts',
    ]);
    await fill(page, { Day: '2031-07-01', From: '21:30', Until: '23:00' });
    await saveTask(page);

    await expect(card(page, 'Job')).toContainText('1 Jul 2031, 21:30 – 23:00');
    expect(await company.listTasks()).toMatchObject([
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
  expect(await company.listTasks()).toHaveLength(1);
});

test('saving again after a lost reply makes one task', async ({
  dashboard: page,
  company,
}) => {
  await saveAndLoseReply(page);
  await saveTask(page);
  expect(await company.listTasks()).toHaveLength(1);
});

test('a second job for the same door, typed over a lost reply, leaves the first alone', async ({
  dashboard: page,
  company,
}) => {
  await saveAndLoseReply(page);
  await page.reload();
  await fill(page, { Remarks: 'Second parcel' });
  await saveTask(page);
  await expect(page.getByText('Your earlier try was saved too')).toBeVisible();
  expect(await company.listTasks()).toMatchObject([
    { remarks: 'Second parcel', version: 1 },
    { remarks: null, version: 1 },
  ]);
});

test('a form that was copied to a second tab makes a second task', async ({
  dashboard: page,
  company,
}) => {
  await link(page, 'New task').click();
  await fill(page, MINIMAL);
  // Like Duplicate tab, this copies the tab's session storage.
  const [copy] = await Promise.all([
    page.waitForEvent('popup'),
    page.evaluate(() => window.open(location.href).name),
  ]);
  await expect(field(copy, 'Address')).toHaveValue(MINIMAL.Address);
  await saveTask(page);
  await fill(copy, { Remarks: 'Second parcel' });
  await saveTask(copy);
  expect(await company.listTasks()).toMatchObject([
    { remarks: 'Second parcel', version: 1 },
    { remarks: null, version: 1 },
  ]);
});

test('an agent’s name that is typed and not picked is that agent, or an error', async ({
  dashboard: page,
  company,
}) => {
  for (const name of ['Ana Silva', 'Van 1', 'Van 10']) {
    await addPhone(company, { name });
  }
  await link(page, 'New task').click();
  await fill(page, MINIMAL);
  await chooseAgent(page, 'Ana Silva');
  for (const unclear of ['Van', 'Zed Moyo', 'Silva']) {
    await agentPicker(page).fill(unclear);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText(
      'Choose one agent from the list',
    );
  }
  await agentPicker(page).fill('van 1');
  await saveTask(page);
  expect(await company.listTasks()).toMatchObject([{ agentName: 'Van 1' }]);
});

test('a year typed as 27 is 2027, and one that cannot be meant is refused', async ({
  dashboard: page,
  company,
}) => {
  await link(page, 'New task').click();
  await fill(page, { ...MINIMAL, Day: '0227-01-20' });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Check the year');
  await fill(page, { Day: '0027-01-20' });
  await page.keyboard.press('Enter');
  await expect(card(page, 'History')).toBeVisible();
  expect(await company.listTasks()).toMatchObject([
    { windowStart: '2027-01-20T00:00:00.000Z' },
  ]);
});

test('tabs of the company that was signed in before clear, and save nothing', async ({
  dashboard: page,
  company,
  server,
}) => {
  const next = await addCompany(server);
  const reading = await page.context().newPage();
  await reading.goto(`/dashboard/tasks/${(await company.addTask()).id}`);
  await expect(card(reading, 'Recipient')).toBeVisible();
  await link(page, 'New task').click();
  await fill(page, MINIMAL);
  await expect(page.getByText('No saved address matches')).toBeVisible();
  // So that this tab learns nothing until it saves.
  await page.route('**/admin/events', route => route.abort());

  const { email, password } = next;
  await page.request.post('/admin/login', { data: { email, password } });
  await expect(button(reading, 'Sign in')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Address')).toHaveValue('');
  expect(await next.listTasks()).toEqual([]);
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
  expect(await company.listTasks()).toEqual([]);

  await page.getByRole('checkbox', { name: 'Assign anyway' }).check();
  await saveTask(page);
  await expect(card(page, 'Job')).toContainText('Ana Silva');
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
