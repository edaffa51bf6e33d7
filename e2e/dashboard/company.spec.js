import { randomUUID } from 'node:crypto';
import {
  button,
  card,
  chooseFromAccountMenu,
  dialog,
  field,
  fill,
  passwordOnCard,
} from '../support/dashboardSteps.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

test("the company's details reach its agents, and leave another admin's change alone", async ({
  dashboard: page,
  company,
}) => {
  const phone = await company.signedInAgent();
  await chooseFromAccountMenu(page, 'Company');
  await page.getByLabel('Country').selectOption('United Kingdom');
  await fill(page, { 'Office phone': '0113 496 0000' });
  await expect(card(page, 'Details')).toContainText('dials +441134960000');
  await company.admin.patch('/admin/company', { name: 'Quay Couriers' });
  await button(page, 'Save').click();

  await expect(card(page, 'Details').getByRole('status')).toHaveText('Saved');
  await expect(field(page, 'Company name')).toHaveValue('Quay Couriers');
  await expect(page.getByRole('banner')).toContainText('Quay Couriers');
  expect((await phone.get('/agent')).body).toMatchObject({
    companyName: 'Quay Couriers',
    companyPhone: '0113 496 0000',
    country: 'GB',
  });
  await expectAccessible(page);
});

test('an admin is added with a card, and is out at once when removed', async ({
  dashboard: page,
  company,
  openDashboard,
}) => {
  const email = `${randomUUID()}@example.com`;
  const add = async address => {
    await fill(page, { Email: address });
    await button(dialog(page), 'Add admin').click();
  };
  await chooseFromAccountMenu(page, 'Company');
  await button(page, 'Add admin').click();
  await add(company.email);
  await expect(field(page, 'Email')).toHaveAccessibleDescription(/already/);
  await add(email);
  const password = await passwordOnCard(page);
  await button(page, 'Done').click();
  const second = await openDashboard({ email, password });

  await button(page, `Remove ${email}`).click();
  await button(dialog(page), 'Remove').click();
  await expect(button(second, 'Sign in')).toBeVisible();
  await expect(card(page, 'Admins').getByRole('button')).toHaveText([
    'Add admin',
  ]);
});

test('the Company page shows what photos use, and a nearly full disk warns on any page', async ({
  dashboard: page,
  company,
}) => {
  const phone = await company.signedInAgent();
  await phone.deliver(await company.addTask({ agentId: phone.id }));
  await chooseFromAccountMenu(page, 'Company');
  await expect(card(page, 'Disk space')).toContainText(
    /[1-9][\d.]* kB in 1 photo/,
  );

  await page.route('**/admin/disk', route =>
    route.fulfill({
      json: { freeBytes: 1.2e9, totalBytes: 40e9, isNearlyFull: true },
    }),
  );
  await page.getByRole('link', { name: 'Tasks' }).click();
  await page.reload();
  await expect(page.getByRole('main')).toContainText(
    "The server's disk is nearly full1.2 GB is left",
  );
});
