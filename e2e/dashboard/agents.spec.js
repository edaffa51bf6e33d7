import { randomInt, randomUUID } from 'node:crypto';
import { QRCodeSVG } from 'qrcode.react';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import {
  addCompany,
  client,
  signInAgent,
  spawnServer,
} from '../../server/testing/index.js';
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
  passwordOnCard,
  row,
} from '../support/dashboardSteps.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const signInStatus = async (server, loginId, password) =>
  (await client(server).post('/auth/login', { loginId, password })).status;

const openAgent = async (page, name) => {
  await openSection(page, 'Agents');
  await link(page, name).click();
};

test('a new agent gets a card to copy or print, whose password signs in', async ({
  dashboard: page,
  server,
}) => {
  const digits = randomInt(100_000, 999_999);
  const loginId = `+447400${digits}`;
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await link(page, 'Add your first agent').click();
  await button(page, 'Add agent').click();
  const dialog = page.getByRole('dialog');

  await fill(dialog, { Name: 'Ana Silva', 'Login ID': `07400 ${digits}` });
  await button(dialog, 'Add agent').click();
  await expect(dialog.getByRole('alert')).toContainText('country code');
  await expectAccessible(page);
  await button(dialog, `Use +44 7400 ${digits}`).click();
  await expect(dialog).toContainText(`Will be saved as ${loginId}`);
  await fill(dialog, { 'Login ID': `0044 (0)7400-${digits}` });
  await expect(dialog).toContainText(`Will be saved as ${loginId}`);
  await button(dialog, 'Add agent').dblclick();

  const password = await passwordOnCard(page);
  expect(await signInStatus(server, loginId, password)).toBe(200);
  await expectAccessible(page);

  const expectedCode = renderToStaticMarkup(
    createElement(QRCodeSVG, {
      value: `${server.url}/app/#loginId=%2B447400${digits}`,
      marginSize: 4,
    }),
  );
  expect(expectedCode).toContain(
    await card(page, 'Sign-in card').locator('path').last().getAttribute('d'),
  );

  await button(dialog, 'Copy').click();
  await expect(button(dialog, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `Login ID: ${loginId}\nTemporary password: ${password}`,
  );

  await page.emulateMedia({ media: 'print' });
  await expect(card(page, 'Sign-in card')).toContainText(password);
  await expect(page.getByRole('button')).toHaveCount(0);
  await page.emulateMedia({ media: 'screen' });

  await page.keyboard.press('Escape');
  await button(dialog, 'Done').click();
  await link(page, 'Ana Silva').click();
  await expect(card(page, 'Account')).toContainText(loginId);
  await expect(page.getByText(password)).toHaveCount(0);
});

test('the card says where to get the app, if the server knows', async ({
  page,
}) => {
  const appUrl = 'https://harbour.example/app';
  const server = await spawnServer({ args: ['--app-download-url', appUrl] });
  try {
    const { email, password, addAgent } = await addCompany(server);
    const agent = await addAgent();
    await page.request.post(`${server.url}/admin/login`, {
      data: { email, password },
    });
    await page.goto(`${server.url}/dashboard/agents/${agent.id}`);
    await button(page, 'Reset password').click();
    await button(page.getByRole('dialog'), 'Reset password').click();
    await expect(card(page, 'Sign-in card')).toContainText(appUrl);
  } finally {
    await server.stop();
  }
});

test('a taken login ID and a common password are refused at their fields', async ({
  dashboard: page,
  company,
  server,
}) => {
  const agent = await addPhone(company);
  const loginId = `${randomUUID()}@example.com`;
  await openSection(page, 'Agents');
  await button(page, 'Add agent').click();
  const dialog = page.getByRole('dialog');
  const add = async values => {
    await fill(dialog, values);
    await button(dialog, 'Add agent').click();
  };

  await add({ Name: 'Ben Okafor', 'Login ID': agent.loginId.toUpperCase() });
  await expect(field(dialog, 'Login ID')).toHaveAccessibleDescription(
    /already/,
  );
  await add({ 'Login ID': loginId, 'Temporary password': 'password123' });
  await expect(field(dialog, 'Temporary password')).toHaveAccessibleDescription(
    /common/,
  );
  await add({ 'Temporary password': ' Van Seven keys ' });
  await expect(dialog.getByRole('alert')).toContainText('Remove the space');
  await add({ 'Temporary password': 'Van Seven keys' });
  await expect(card(page, 'Sign-in card')).toBeVisible();
  expect(await signInStatus(server, loginId, 'Van Seven keys')).toBe(200);
});

test('the admin changes a login ID, resets the password and signs a phone out', async ({
  dashboard: page,
  company,
  server,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva' });
  const loginId = `${randomUUID()}@example.com`;
  const dialog = page.getByRole('dialog');
  const phones = card(page, 'Signed-in phones');
  await openAgent(page, 'Ana Silva');

  await button(page, 'Edit').click();
  await fill(dialog, { Name: 'Ana Costa', 'Login ID': loginId });
  await button(dialog, 'Save').click();
  await expect(heading(page)).toHaveText('Ana Costa');

  await button(page, 'Reset password').click();
  await button(dialog, 'Reset password').click();
  const password = await passwordOnCard(page);
  await button(dialog, 'Done').click();
  await expect(phones).toContainText('Not signed in on any phone');
  expect(await signInStatus(server, loginId, phone.password)).toBe(401);

  const { body } = await client(server).post('/auth/login', {
    loginId,
    password,
    device: { model: 'Pixel 8', platform: 'android', appVersion: '1.0.0' },
  });
  await expect(phones).toContainText(
    /Android · App 1\.0\.0 · Last seen: Today/,
  );
  await button(phones, 'Sign out Pixel 8').click();
  await button(dialog, 'Sign out').click();
  await expect(phones).toContainText('Not signed in on any phone');
  const { refreshToken } = body;
  expect(
    (await client(server).post('/auth/refresh', { refreshToken })).status,
  ).toBe(401);
});

test('disabling warns of unsent work, and enabling lets the agent back in', async ({
  dashboard: page,
  company,
  server,
}) => {
  const phone = await addPhone(company, { name: 'Ana Silva' });
  const signIn = () => signInStatus(server, phone.loginId, phone.password);
  const dialog = page.getByRole('dialog');
  await openAgent(page, 'Ana Silva');

  await button(page, 'Disable').click();
  await expect(button(dialog, 'Disable')).toBeVisible();
  await expect(dialog).not.toContainText('unsent work');
  await phone.checkIn({ waiting: 3 });
  await expect(dialog).toContainText('It last reported 3 changes waiting');
  await button(dialog, 'Disable anyway').click();
  await expect(page.getByText('Disabled', { exact: true })).toBeVisible();
  expect(await signIn()).toBe(403);

  await button(page, 'Reset password').click();
  await fill(dialog, { 'Temporary password': phone.password });
  await button(dialog, 'Reset password').click();
  await expect(dialog).toContainText('disabled, and cannot sign in');
  await button(dialog, 'Done').click();

  await button(page, 'Enable').click();
  await button(dialog, 'Enable').click();
  await expect(button(page, 'Disable')).toBeVisible();
  expect(await signIn()).toBe(200);
});

test("editing a name leaves another admin's new login ID alone", async ({
  dashboard: page,
  company,
}) => {
  const agent = await company.addAgent();
  const loginId = `${randomUUID()}@example.com`;
  await openAgent(page, agent.name);
  await button(page, 'Edit').click();
  await company.admin.patch(`/admin/agents/${agent.id}`, { loginId });
  await expect(page.getByText(loginId)).toBeVisible();
  await fill(page, { Name: 'Ana Costa' });
  await button(page, 'Save').click();
  await expect(heading(page)).toHaveText('Ana Costa');
  expect((await company.readAgent(agent)).loginId).toBe(loginId);
});

test('two phones of one model are told apart, and the count of a lost one can be dismissed', async ({
  dashboard: page,
  company,
  server,
}) => {
  const agent = await company.addAgent();
  for (const [id, waiting] of Object.entries({ lost: 3, new: 1 })) {
    const phone = await signInAgent(server, agent, { id, model: 'Pixel 7' });
    await phone.post('/agent/check-in', { waiting, seq: 0 });
  }
  await openAgent(page, agent.name);
  await expect(page.getByText('4 changes waiting')).toBeVisible();
  await button(page, 'Sign out Pixel 7 (sign-in 1)').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(card(page, 'Signed-in phones').getByRole('listitem')).toHaveText(
    [/Pixel 7 \(sign-in 2\)/],
  );
  await expectAccessible(page);

  await button(page, 'Dismiss Pixel 7 (sign-in 1)').click();
  await button(page.getByRole('dialog'), 'Dismiss').click();
  await expect(card(page, 'Unsent work').getByRole('listitem')).toHaveText([
    /1 change waiting/,
  ]);
  await expect(button(page, 'Sign out Pixel 7')).toBeVisible();
});

test("disabling offers to move the agent's tasks", async ({
  dashboard: page,
  company,
}) => {
  const leaver = await addPhone(company, { name: 'Ana Silva' });
  const colleague = await addPhone(company, { name: 'Chen Wei' });
  await Promise.all([leaver.receiveTask(), leaver.receiveTask()]);
  const dialog = page.getByRole('dialog');
  await openAgent(page, 'Ana Silva');
  await button(page, 'Disable').click();
  await expect(
    dialog.getByRole('checkbox', { name: /2 active/ }),
  ).toBeChecked();
  await button(dialog, 'Disable').click();
  await chooseAgent(page, 'Chen Wei');
  await button(dialog, 'Assign').click();
  await expect(dialog).toHaveCount(0);
  expect(await company.readAgent(leaver)).toMatchObject({
    active: false,
    activeTasks: 0,
  });
  expect((await company.readAgent(colleague)).activeTasks).toBe(2);
});

test('agents are paged, and found without accents or by a local number', async ({
  dashboard: page,
  company,
}) => {
  const digits = randomInt(100_000, 999_999);
  await company.addAgent({ name: 'Zoë Müller', loginId: `+447401${digits}` });
  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      company.addAgent({ name: `Driver ${index}` }),
    ),
  );
  await openSection(page, 'Agents');
  await expect(page.getByText('1–20 of 21')).toBeVisible();
  await button(page, 'Next').click();
  await expect(page.getByRole('rowheader')).toHaveText(['Zoë Müller']);

  const search = page.getByRole('searchbox');
  for (const typed of ['zoe MULLER', `07401 ${digits}`]) {
    await search.fill('nobody');
    await button(page, 'Show everyone').click();
    await expect(row(page, 'Driver 0')).toBeVisible();
    await search.fill(typed);
    await expect(page.getByRole('rowheader')).toHaveText(['Zoë Müller']);
  }
});
