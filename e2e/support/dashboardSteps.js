import { expect } from '@playwright/test';

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const link = (scope, name) =>
  scope.getByRole('link', { name, exact: true });

export const field = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true });

export const card = (page, name) =>
  page.getByRole('region', { name, exact: true });

export const heading = page => page.getByRole('heading', { level: 1 });

export const row = (page, text) =>
  page.getByRole('row').filter({ hasText: text });

export const dialog = page => page.getByRole('dialog');

export const liveState = page =>
  page.getByRole('status', { name: 'Live updates' });

// Those of the task list, in its order.
export const references = page => page.getByRole('rowheader').getByRole('link');

export const toCheck = (page, reference) =>
  card(page, 'Tasks to check')
    .getByRole('listitem')
    .filter({ hasText: reference });

export const tick = (scope, name) =>
  scope.getByRole('checkbox', { name, exact: true }).check();

export const openSection = (page, name) =>
  link(page.getByRole('navigation'), name).click();

export const chooseFromAccountMenu = async (page, name) => {
  await page.getByRole('button', { name: /^Account/ }).click();
  await page.getByRole('menuitem', { name }).click();
};

// The next request to `url` reaches the server, and its reply never comes back.
export const loseReply = (page, url) =>
  page.route(url, route => route.fetch().then(() => route.abort()), {
    times: 1,
  });

export const fill = async (scope, values) => {
  for (const [label, value] of Object.entries(values)) {
    await field(scope, label).fill(value);
  }
};

// An open dialog's comes after the page's own.
export const agentPicker = page =>
  page.getByRole('combobox', { name: 'Agent' }).last();

export const chooseAgent = async (page, name) => {
  const select = agentPicker(page);
  await select.click();
  await page.getByRole('option', { name }).click();
  await expect(select).toHaveValue(name);
};

export const passwordOnCard = page =>
  card(page, 'Sign-in card').getByRole('definition').nth(1).innerText();

// Gives the temporary password from the agent's card.
export const addAgent = async (page, { name, loginId }) => {
  await openSection(page, 'Agents');
  await button(page, 'Add agent').click();
  await fill(page, { Name: name, 'Login ID': loginId });
  await button(page.getByRole('dialog'), 'Add agent').click();
  const password = await passwordOnCard(page);
  await button(page, 'Done').click();
  return password;
};

// Newest first, as the server has them.
export const saveTask = async page => {
  await button(page, 'Save').click();
  await expect(card(page, 'History')).toBeVisible();
};

// Ends on the new task's page, and gives its reference.
export const createTask = async (
  page,
  { recipientName, address, agentName },
) => {
  await openSection(page, 'Tasks');
  await link(page, 'New task').click();
  await fill(page, { 'Recipient name': recipientName, Address: address });
  if (agentName) {
    await chooseAgent(page, agentName);
  }
  await saveTask(page);
  return heading(page).innerText();
};
