import { addAgent, card, createTask, row } from '../support/dashboardSteps.js';
import {
  addPhotos,
  availability,
  button,
  cardOf,
  expect,
  expectAllSent,
  expectProofOnDashboard,
  field,
  openApp,
  tab,
  test,
  text,
} from './testing/phone.js';

test('an admin assigns a task, an agent delivers it with proof, and a restart loses nothing', async ({
  page,
  dashboard,
  server,
  caughtLinks,
  newBrowserPage,
}) => {
  const name = 'Imani Clarke';
  const loginId = 'imani@example.com';
  const password = await addAgent(dashboard, { name, loginId });
  await dashboard.goto('/dashboard/');

  await openApp(page, { loginId, password });
  await availability(page).click();
  await expect(row(dashboard, name)).toContainText('Online');

  const address = '9 Mill Lane, Leeds';
  const reference = await createTask(dashboard, {
    recipientName: 'Ben Okafor',
    address,
    agentName: name,
  });
  await cardOf(page, { reference }).click();
  await button(page, 'Start').click();
  await button(page, 'Navigate').click();
  await button(page, 'Google Maps').click();
  await expect.poll(() => caughtLinks).toHaveLength(1);
  expect(new URL(caughtLinks[0]).searchParams.get('destination')).toBe(address);

  await addPhotos(page);
  await button(page, 'Complete').click();
  await field(page, 'Note').fill('Handed to Ben');
  await button(page, 'Confirm').click();
  await expect(text(page, /^No tasks assigned/)).toBeVisible();
  await expectAllSent(page);
  await expectProofOnDashboard(dashboard);

  await server.restart();
  await dashboard.reload();
  await expectProofOnDashboard(dashboard);
  await expect(card(dashboard, 'Proof')).toContainText('Handed to Ben');

  // A phone that has saved nothing can only be showing what the server kept.
  const newPhone = await newBrowserPage();
  await openApp(newPhone, { loginId, password });
  await expect(availability(newPhone)).toBeChecked();
  await tab(newPhone, 'History').click();
  await cardOf(newPhone, { reference }).click();
  await expect(text(newPhone, 'Handed to Ben')).toBeVisible();
  await button(newPhone, 'Photo 1, Sent').click();
  await expect(
    newPhone.getByRole('img', { name: 'Photo 1' }).last(),
  ).toHaveJSProperty('naturalWidth', 640);
});
