import { spawnServer } from '../../server/testing/index.js';
import {
  button,
  chooseFromAccountMenu,
  field,
  fill,
  heading,
  loseReply,
} from '../support/dashboardSteps.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const NEW_PASSWORD = 'kettle orbit marmalade';

const signIn = async (page, { email, password }) => {
  await fill(page, { Email: email, Password: password });
  await button(page, 'Sign in').click();
};

test('the first-start link creates a company, once', async ({
  page,
  newBrowserPage,
}) => {
  const server = await spawnServer();
  const createCompany = async repeated => {
    await fill(page, {
      'Company name': 'Harbour Couriers',
      Email: 'desk@harbour.example',
      Password: NEW_PASSWORD,
      'Repeat password': repeated,
    });
    await button(page, 'Create company').click();
  };
  try {
    await page.goto(`${server.url}/dashboard/`);
    await expect(page.getByText('No company is set up yet')).toBeVisible();
    await page.goto(server.setupLink);
    await createCompany(`${NEW_PASSWORD}s`);
    await expect(page.getByRole('alert')).toHaveText(
      'The two passwords differ',
    );
    await createCompany(NEW_PASSWORD);
    await expect(heading(page)).toHaveText('Live board');
    await expect(page.getByRole('banner')).toContainText('Harbour Couriers');
    await expect(page).toHaveURL(`${server.url}/dashboard/`);

    const latecomer = await newBrowserPage();
    await latecomer.goto(server.setupLink);
    await expect(heading(latecomer)).toHaveText('This link was already used');
    await expect(latecomer.getByRole('textbox')).toHaveCount(0);
    await expectAccessible(latecomer);
  } finally {
    await server.stop();
  }
});

test('signing in leads to the page asked for, and signing out leaves it', async ({
  page,
  company,
}) => {
  await page.goto('/dashboard/agents');
  await signIn(page, { ...company, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText('incorrect');
  await expectAccessible(page);

  await signIn(page, { ...company, email: ` ${company.email.toUpperCase()} ` });
  await expect(heading(page)).toHaveText('Agents');

  await chooseFromAccountMenu(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a password change signs other browsers out, and their typing survives', async ({
  dashboard,
  page: other,
  company,
}) => {
  await other.goto('/dashboard/tasks/new');
  await signIn(other, company);
  await fill(other, { 'Recipient name': 'Half typed' });

  await chooseFromAccountMenu(dashboard, 'Change password');
  const change = async (current, next) => {
    await fill(dashboard, {
      'Current password': current,
      'New password': next,
    });
    await button(dashboard, 'Change password').click();
  };
  await change('not the password', NEW_PASSWORD);
  await expect(
    field(dashboard, 'Current password'),
  ).toHaveAccessibleDescription(/incorrect|wrong/);
  await change(company.password, 'password123');
  await expect(field(dashboard, 'New password')).toHaveAccessibleDescription(
    /common/,
  );
  await change(company.password, company.password);
  await expect(dashboard.getByRole('alert')).toContainText('not your current');
  await loseReply(dashboard, '**/admin/password');
  await change(company.password, NEW_PASSWORD);
  await expect(dashboard.getByRole('alert')).toContainText('No connection');
  await button(dashboard, 'Change password').click();
  await expect(dashboard.getByText('Password changed')).toBeVisible();

  await signIn(other, { ...company, password: NEW_PASSWORD });
  await expect(field(other, 'Recipient name')).toHaveValue('Half typed');
});
