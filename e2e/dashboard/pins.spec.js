import { writeFile } from 'node:fs/promises';
import { runCli } from '../../server/testing/index.js';
import {
  button,
  card,
  field,
  fill,
  link,
  saveTask,
} from '../support/dashboardSteps.js';
import { expect, test } from '../support/fixtures.js';

const PINNED = {
  address: '10 Downing Street, London',
  lat: 51.5034,
  lng: -0.1276,
};
const google = destination =>
  `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving&dir_action=navigate`;

test('a pasted pin is picked by the admin, and leads to the agent’s own links', async ({
  dashboard: page,
  caughtLinks,
}) => {
  await link(page, 'New task').click();
  await fill(page, {
    'Recipient name': 'Nora Quinn',
    Address: 'Flat 2\nBrighton & Hove',
  });
  await expect(link(page, 'Check in Google Maps')).toHaveAttribute(
    'href',
    google('Flat%202%2C%20Brighton%20%26%20Hove'),
  );

  await fill(page, { 'Find a pin': 'https://maps.app.goo.gl/abc123' });
  await expect(page.getByText(/short link/i)).toBeVisible();
  await fill(page, { 'Find a pin': '0, 0' });
  await expect(page.getByText(/ocean/)).toBeVisible();
  await expect(button(page, 'Use pin')).toHaveCount(0);

  await fill(page, { 'Find a pin': '0; 32,58' });
  await expect(page.getByText('From the coordinates')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose a pin');
  await button(page, 'Use pin').click();
  await saveTask(page);

  await expect(card(page, 'Recipient')).toContainText('0, 32.58');
  await link(page, 'Check in Google Maps').click();
  await expect.poll(() => caughtLinks).toHaveLength(1);
  await link(page, 'Check in Waze').click();
  await expect
    .poll(() => caughtLinks)
    .toEqual([
      google('0%2C32.58'),
      'https://waze.com/ul?ll=0%2C32.58&navigate=yes',
    ]);
});

test('an earlier task’s pin is offered with its source, never taken unasked', async ({
  dashboard: page,
  company,
}) => {
  await company.addTask(PINNED);
  await link(page, 'New task').click();
  await fill(page, { 'Recipient name': 'Nora Quinn', Address: '10 downing' });
  await expect(
    page.getByRole('list', { name: 'Suggested pins' }),
  ).toContainText('From an earlier task · 51.5034, -0.1276');
  await expect(page.getByText('Pinned at')).toHaveCount(0);
  await button(page, 'Use address and pin').click();
  await expect(field(page, 'Address')).toHaveValue(PINNED.address);
  await saveTask(page);
  await expect(card(page, 'Recipient')).toContainText('51.5034, -0.1276');
});

test('Use address and pin keeps the flat that was typed', async ({
  dashboard: page,
  company,
}) => {
  await company.addTask({
    ...PINNED,
    address: 'Flat 7, 40 Dock Street, Leeds',
  });
  await link(page, 'New task').click();
  await fill(page, {
    Address: 'Flat 3, 40 Dock Street',
    'Find a pin': '40 dock',
  });
  await expect(button(page, 'Use pin')).toBeVisible();
  await expect(button(page, 'Use address and pin')).toHaveCount(0);

  await fill(page, { 'Find a pin': '' });
  await button(page, 'Use address and pin').click();
  await expect(field(page, 'Address')).toHaveValue(
    'Flat 3, 40 Dock Street, Leeds',
  );
  await expect(page.getByText('Pinned at 51.5034, -0.1276')).toBeVisible();
});

test('changing the address says that the pin goes, unless it is kept', async ({
  dashboard: page,
  company,
}) => {
  const { id } = await company.addTask(PINNED);
  const saved = async () => company.readTask({ id });
  const warning = page.getByText('The old pin will be removed');
  await page.goto(`/dashboard/tasks/${id}/edit`);
  await expect(page.getByText('Pinned at 51.5034, -0.1276')).toBeVisible();
  await expect(warning).toHaveCount(0);

  await fill(page, { Address: `Rear gate, ${PINNED.address}` });
  await button(page, 'Same place: keep the pin').click();
  await saveTask(page);
  expect(await saved()).toMatchObject({ lat: 51.5034, version: 2 });

  await link(page, 'Edit').click();
  await fill(page, { Address: '4 Mill Lane' });
  await expect(warning).toBeVisible();
  await saveTask(page);
  expect(await saved()).toMatchObject({ address: '4 Mill Lane', lat: null });
});

test('a pin is not saved onto an address that someone changed meanwhile', async ({
  dashboard: page,
  company,
}) => {
  const { id, version } = await company.addTask({ address: '4 Mill Lane' });
  await page.goto(`/dashboard/tasks/${id}/edit`);
  await fill(page, { 'Find a pin': '51.5034, -0.1276' });
  await button(page, 'Use pin').click();
  await company.admin.patch(`/admin/tasks/${id}`, {
    baseVersion: version,
    address: '9 Quay Road',
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(
    'Address is now: 9 Quay Road',
  );
  expect(await company.readTask({ id })).toMatchObject({
    address: '9 Quay Road',
    lat: null,
  });

  await button(page, 'Replace with mine').click();
  await expect(card(page, 'Recipient')).toContainText(
    '4 Mill LanePin51.5034, -0.1276',
  );
});

test('map links, plus codes and an imported file each name their source', async ({
  dashboard: page,
  company,
  server,
}, testInfo) => {
  const file = testInfo.outputPath('addresses.csv');
  await writeFile(
    file,
    'address;latitude;longitude\n7 Rue Léon;48,8871;2,3536\n',
  );
  const importing = [
    'addresses',
    'import',
    file,
    '--admin-email',
    company.email,
  ];
  expect((await runCli(server, importing)).code).toBe(0);

  await link(page, 'New task').click();
  for (const [typed, suggestion] of Object.entries({
    'https://www.google.com/maps/place/X/@51.4,-0.2,17z/data=!3d51.5034!4d-0.1276':
      'From the map link · 51.5034, -0.1276',
    '8FVC9G8F+6X': 'From the plus code · 47.3655625, 8.5249375',
    '7 rue leon': 'From your address file · 48.8871, 2.3536',
  })) {
    await fill(page, { 'Find a pin': typed });
    await expect(page.getByText(suggestion)).toBeVisible();
  }
  await fill(page, { 'Find a pin': '17 rue leon' });
  await expect(page.getByText('No saved address matches')).toBeVisible();
});
