import { writeFile } from 'node:fs/promises';
import { text as readText } from 'node:stream/consumers';
import { parseDateTime } from '@internationalized/date';
import { bodyOf, jpeg } from '../../server/testing/index.js';
import { openApp } from '../app/testing/phone.js';
import {
  button,
  card,
  chooseAgent,
  link,
  loseReply,
  openSection,
  row,
} from '../support/dashboardSteps.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { londonDay, wholeDay } from '../support/londonDays.js';

const numbers = length => Array.from({ length }, (_, index) => index);

const chooseFile = async (page, content, label = 'Choose a file') => {
  const choosing = page.waitForEvent('filechooser');
  await button(page, label).click();
  const file = { name: 'orders.csv', mimeType: 'text/csv' };
  await (await choosing).setFiles({ ...file, buffer: Buffer.from(content) });
};

const downloadCsv = async (page, label) => {
  const saving = page.waitForEvent('download');
  await button(page, label).click();
  await page.getByRole('menuitem', { name: 'CSV' }).click();
  const csv = await readText(await (await saving).createReadStream());
  return csv.trim().split('\r\n');
};

const result = page => page.getByRole('status', { name: 'Result' });

const tapAt = (agent, availability, daysFromNow, time) =>
  bodyOf(
    agent.setAvailability(availability, {
      occurredAt: parseDateTime(`${londonDay(daysFromNow)}T${time}`).toDate(
        'Europe/London',
      ),
      sentAt: new Date(),
    }),
  );

test("250 orders go from a shop's export to twelve phones, and on to the report", async ({
  dashboard,
  company,
  newBrowserPage,
}) => {
  test.slow();
  const agents = await Promise.all(
    numbers(12).map(index =>
      company.signedInAgent({ name: `Van ${index + 1}` }),
    ),
  );
  // The vans take turns, and references are in no order, so only row order fits.
  const orders = numbers(250).map(index => ({
    reference: `#${1000 + ((index * 37) % 250)}`,
    van: index % 12,
  }));
  const file = [
    'Name,Billing Name,Billing Address1,Shipping Name,Shipping Address1,Shipping City,Driver',
    ...orders.map(
      ({ reference, van }, index) =>
        `${reference},Payer,1 Bill Road,Customer ${index},${index + 1} Dock Street,Leeds,van ${van + 1}`,
    ),
  ].join('\n');

  await link(dashboard, 'Import').click();
  await chooseFile(dashboard, file);
  await expect(button(dashboard, '250 new')).toBeVisible();
  await expect(card(dashboard, 'Columns')).toContainText(
    'Not usedBilling Name, Billing Address1',
  );
  await expectAccessible(dashboard);
  expect(await company.listTasks()).toEqual([]);
  await dashboard.getByLabel('Assign anyway').check();
  await button(dashboard, 'Import 250 tasks').dblclick();
  await expect(result(dashboard)).toContainText('250 went to 12 agents.');

  for (const [index, agent] of agents.entries()) {
    const phone = await newBrowserPage({
      viewport: { width: 390, height: 4000 },
    });
    await openApp(phone, agent);
    const fromTheTop = () =>
      phone
        .getByText(/^#\d{4}$/)
        .evaluateAll(labels =>
          labels
            .sort(
              (a, b) =>
                a.getBoundingClientRect().y - b.getBoundingClientRect().y,
            )
            .map(label => label.textContent),
        );
    await expect
      .poll(fromTheTop)
      .toEqual(
        orders.filter(({ van }) => van === index).map(one => one.reference),
      );
    await phone.close();
  }

  // Van 1: 3 stops, and 8 h 30 min. Van 2: 2 stops and a problem, and a night
  // shift of 2 h before midnight and 45 min after.
  const [first, second] = agents;
  const stopsOf = async agent =>
    (await bodyOf(agent.get('/tasks?status=active'))).tasks;
  const [failed, ...others] = await stopsOf(second);
  await Promise.all([
    ...(await stopsOf(first)).slice(0, 3).map(task => first.deliver(task)),
    ...others.slice(0, 2).map(task => second.deliver(task)),
    bodyOf(second.problem(failed, { reason: 'nobody_home' })),
  ]);
  await tapAt(first, 'online', -1, '09:00');
  await tapAt(first, 'offline', -1, '17:30');
  await tapAt(second, 'online', -2, '22:00');
  await tapAt(second, 'offline', -1, '00:45');

  await openSection(dashboard, 'Report');
  await dashboard.getByLabel('To', { exact: true }).fill(londonDay(1));
  await dashboard.getByLabel('From').fill(londonDay(-2));
  const figuresOf = (table, name) =>
    row(card(dashboard, table), name).getByRole('cell');
  await expect(figuresOf('By agent', 'Van 1')).toHaveText([
    '3',
    '0',
    '8 h 30 min',
    '',
  ]);
  await expect(figuresOf('By agent', 'Van 2')).toHaveText([
    '2',
    '1',
    '2 h 45 min',
    '',
  ]);
  await expect(figuresOf('By day', 'Total')).toHaveText([
    '5',
    '1',
    '11 h 15 min',
    '',
  ]);
  await expect(row(card(dashboard, 'By day'), 'min')).toContainText([
    '2 h 00 min',
    '9 h 15 min',
  ]);
  await expectAccessible(dashboard);
  expect((await downloadCsv(dashboard, 'Download'))[1]).toBe(
    `${londonDay(-2)},Van 2,${second.loginId},0,0,120,2,`,
  );
});

test('pasted cells get their columns, date order and agent, and a lost reply doubles nothing', async ({
  dashboard,
  company,
}) => {
  const agent = await company.addAgent();
  await company.addTask({
    recipientName: 'Eva Roth',
    address: 'Markt 1',
    ...wholeDay(1),
  });
  await link(dashboard, 'Import').click();
  await expect(button(dashboard, 'Choose a file')).toBeVisible();
  await dashboard.context().grantPermissions(['clipboard-write']);
  await dashboard.evaluate(() =>
    navigator.clipboard.writeText(
      'Kunde\tAnschrift\tDate\nJo Ulm\tRingweg 4\t03/04/2031\nEva Roth\tMarkt 1\t\nMax Berg\t\t',
    ),
  );
  await dashboard.keyboard.press('ControlOrMeta+v');
  await dashboard.getByLabel('Anschrift').selectOption({ label: 'Address' });
  const recipient = row(dashboard, 'Line 2').getByRole('cell').first();
  await button(dashboard, 'Use the address as the name').click();
  await expect(recipient).toHaveText('Ringweg 4');
  await dashboard.getByLabel('Kunde').selectOption('Recipient name');
  await expect(recipient).toHaveText('Jo Ulm');
  await expect(row(dashboard, 'Line 2')).toContainText(
    'day first or month first',
  );
  await dashboard.getByRole('button', { name: 'Day first' }).click();
  await button(dashboard, 'Tomorrow').click();
  await chooseAgent(dashboard, agent.name);
  await expect(row(dashboard, 'Line 2')).toContainText(
    '3 Apr 2031, any time Ana Silva',
  );
  await row(dashboard, 'Duplicate').getByLabel('Import anyway').check();

  await button(dashboard, 'Import 2 tasks').click();
  await expect(dashboard.getByRole('alert')).toContainText(
    'Line 4: It has no address.',
  );
  await dashboard.getByLabel('Leave out 1 invalid row').check();
  await dashboard.getByLabel('Assign anyway').check();
  await loseReply(dashboard, '**/admin/tasks/import');
  await button(dashboard, 'Import 2 tasks').click();
  await expect(dashboard.getByRole('alert')).toContainText('No connection');
  await button(dashboard, 'Import 2 tasks').click();
  await expect(result(dashboard)).toContainText('already imported');
  await expect(card(dashboard, 'Still to enter')).toContainText(
    'Line 4 Max Berg',
  );
  expect(await company.listTasks()).toHaveLength(3);
});

test('a file that cannot be read is told how to save it, and the mended one is dropped in', async ({
  dashboard,
}) => {
  const content = 'Name,Address\nZoë,1 Quay';
  await link(dashboard, 'Import').click();
  await chooseFile(dashboard, content.padEnd(6 * 2 ** 20, '\n'));
  await expect(dashboard.getByRole('alert')).toContainText('5 MB');
  await chooseFile(
    dashboard,
    Buffer.from(content, 'latin1'),
    'Choose another file',
  );
  await expect(dashboard.getByRole('alert')).toContainText('"CSV UTF-8"');
  const dataTransfer = await dashboard.evaluateHandle(csv => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([csv], 'mended.csv'));
    return transfer;
  }, content);
  await dashboard.getByRole('main').dispatchEvent('drop', { dataTransfer });
  await expect(row(dashboard, 'Line 2')).toContainText('Zoë');
});

test('a row for a past day is marked, also when its window has no end', async ({
  dashboard,
}) => {
  const lines = [-1, 0].map(days => `Zoë,1 Quay,${londonDay(days)},00:00`);
  await link(dashboard, 'Import').click();
  await chooseFile(dashboard, ['Name,Address,Date,Start', ...lines].join('\n'));
  await expect(row(dashboard, 'Line 2')).toContainText('Already past');
  await expect(row(dashboard, 'Line 3')).not.toContainText('Already past');
});

test('a file that is saved again imports as previewed, and then lists its new rows first', async ({
  dashboard,
}, testInfo) => {
  const path = testInfo.outputPath('orders.csv');
  const choose = () => dashboard.locator('[type=file]').setInputFiles(path);
  const content = 'Name,Address\nAnn,1 Quay\nBo,2 Quay';
  await writeFile(path, content);
  await link(dashboard, 'Import').click();
  await choose();
  await expect(button(dashboard, 'Import 2 tasks')).toBeEnabled();
  await writeFile(path, `${content}\nCy,3 Quay`);
  await button(dashboard, 'Import 2 tasks').click();
  await expect(result(dashboard)).toContainText('Imported 2 tasks');
  await choose();
  await expect(dashboard.getByRole('rowheader')).toHaveText([
    /New.*4/,
    /Duplicate.*2/,
    /Duplicate.*3/,
  ]);
});

test('a filtered list is exported, and a proof prints with nothing that is for staff', async ({
  dashboard,
  company,
}) => {
  const agent = await company.signedInAgent();
  await company.addTask();
  const assigned = await company.addTask({
    agentId: agent.id,
    reference: 'A-7',
  });
  const task = await bodyOf(agent.problem(assigned, { reason: 'nobody_home' }));
  await bodyOf(agent.start(task));
  const bytes = await jpeg({ width: 300, height: 1200 });
  await bodyOf(agent.upload(task, { bytes, fromGallery: true }));
  await bodyOf(agent.complete(task, { note: 'Handed to Ben' }));

  await dashboard.goto('/dashboard/tasks?status=completed');
  expect((await downloadCsv(dashboard, 'Export')).slice(1)).toEqual([
    expect.stringMatching(/^A-7,Completed,Ana Silva,/),
  ]);

  await link(dashboard, 'A-7').click();
  await expect(card(dashboard, 'Proof')).toContainText(
    'Chosen from the gallery',
  );
  await link(dashboard, 'Proof of delivery').click();
  const photo = dashboard.getByRole('article').getByRole('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 300);
  await expectAccessible(dashboard);
  await dashboard.emulateMedia({ media: 'print' });
  const time = String.raw`\d+ \w+ \d{4} at \d+:\d\d (GMT|BST)`;
  const printed = await dashboard.locator('body').innerText();
  expect(printed.replace(/\s+/g, ' ').trim()).toMatch(
    new RegExp(
      `^Proof of delivery Harbour Couriers Reference A-7 Recipient Ben Okafor Address 12 High Street, Leeds Completed ${time} Time zone: Europe/London Agent Ana Silva Note Handed to Ben ${time} · Chosen from the gallery Problem Nobody home ${time} · Ana Silva$`,
    ),
  );
  const { width, height } = await photo.boundingBox();
  expect(height / width).toBeCloseTo(4, 1);
});
