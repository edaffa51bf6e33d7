import {
  button,
  cardOf,
  expect,
  expectAccessible,
  goBack,
  loseSignal,
  openTask,
  signIn,
  signOut,
  SMALL_PHONE,
  tapRepeatedly,
  test,
  text,
} from './testing/phone.js';

const PINNED = { lat: -33.86, lng: 151.21, remarks: 'Ring twice' };
const google = (place, rest = 'driving&dir_action=navigate') =>
  `https://www.google.com/maps/dir/?api=1&destination=${place}&travelmode=${rest}`;
const LINKS_TO_PIN = {
  'Google Maps': google('-33.86%2C151.21'),
  Waze: 'https://waze.com/ul?ll=-33.86%2C151.21&navigate=yes',
};

const sheetOf = page => page.getByRole('dialog', { name: 'Navigate' });
const appsIn = page =>
  sheetOf(page).getByRole('button', { name: /^(Google Maps|Waze)$/ });
const option = (page, role, name) => sheetOf(page).getByRole(role, { name });

// Gives the link that was caught on its way out.
const choose = async ({ page, caughtLinks }, app) => {
  const before = caughtLinks.length;
  await button(page, app).click();
  await expect(sheetOf(page)).toBeHidden();
  await expect.poll(() => caughtLinks.length).toBe(before + 1);
  await page.bringToFront();
  return caughtLinks.at(-1);
};

for (const [app, link] of Object.entries(LINKS_TO_PIN)) {
  test(`6. Navigation: ${app} opens routed to the pin`, async ({
    page,
    openNewTask,
    caughtLinks,
    company,
  }) => {
    const task = await openNewTask(PINNED);
    await button(page, 'Navigate').click();
    await expect(text(sheetOf(page), 'Exact pin')).toBeVisible();

    await tapRepeatedly(button(page, app), 3);
    await expect(sheetOf(page)).toBeHidden();
    await expect.poll(() => caughtLinks).toEqual([link]);
    expect(await company.readTask(task)).toMatchObject({
      status: 'assigned',
      version: task.version,
    });
    expect(caughtLinks).toHaveLength(1);
  });
}

test('with no pin it searches the address, as it does for a pickup', async ({
  page,
  openNewTask,
  caughtLinks,
}) => {
  await openNewTask({
    address: 'Cra 18#63-64 B\nBogotá',
    senderAddress: 'Brighton & Hove',
  });
  await button(page, 'Navigate').click();
  await expect(text(sheetOf(page), 'Address search')).toBeVisible();
  await expect(button(page, 'Copy coordinates')).toBeHidden();
  expect(await choose({ page, caughtLinks }, 'Waze')).toBe(
    'https://waze.com/ul?q=Cra%2018%2363-64%20B%2C%20Bogot%C3%A1&navigate=yes',
  );

  await button(page, 'Directions to sender').click();
  expect(await choose({ page, caughtLinks }, 'Google Maps')).toBe(
    google('Brighton%20%26%20Hove'),
  );
});

test("the choice and options are one agent's, across restarts and sign-outs", async ({
  page,
  caughtLinks,
  company,
  agent,
  assign,
}) => {
  const task = await assign(PINNED);
  const other = await company.addAgent();
  const othersTask = await company.addTask({ agentId: other.id });
  const switchTo = async (next, nextTask) => {
    await button(sheetOf(page), 'Close').click();
    await goBack(page);
    await signOut(page);
    await signIn(page, next);
    await cardOf(page, nextTask).click();
    await button(page, 'Navigate').click();
  };

  await openTask(page, agent, task);
  await button(page, 'Navigate').click();
  await option(page, 'radio', 'Bicycle').click();
  await option(page, 'switch', 'Avoid highways').click();
  await expect(option(page, 'switch', 'Avoid highways')).toBeChecked();
  await expect(button(page, 'Waze')).toHaveAccessibleDescription(
    /driving routes only/,
  );
  await expectAccessible(page);
  await choose({ page, caughtLinks }, 'Waze');
  await button(page, 'Navigate').click();
  await expect(button(page, 'Waze')).toHaveAccessibleDescription(/Last used/);

  // A restart lands on the same task.
  await page.reload();
  await button(page, 'Navigate').click();
  await expect(appsIn(page)).toContainText([/Waze/, /Google Maps/]);

  await switchTo(other, othersTask);
  await expect(appsIn(page)).toContainText([/Google Maps/, /Waze/]);
  await expect(sheetOf(page)).not.toContainText('Last used');
  await expect(option(page, 'radio', 'Car')).toBeChecked();

  await switchTo(agent, task);
  await expect(appsIn(page)).toContainText([/Waze/, /Google Maps/]);
  expect(await choose({ page, caughtLinks }, 'Google Maps')).toBe(
    google('-33.86%2C151.21', 'bicycling&dir_action=navigate&avoid=highways'),
  );
});

test('it opens from an in-progress card, with no signal', async ({
  page,
  openNewTask,
  caughtLinks,
}) => {
  await openNewTask(PINNED);
  await loseSignal(page);
  await button(page, 'Start').click();
  await goBack(page);
  await button(page, 'Navigate').click();
  expect(await choose({ page, caughtLinks }, 'Waze')).toBe(LINKS_TO_PIN.Waze);
});

test('a destination changed on the way is shown until the agent navigates again', async ({
  page,
  openNewTask,
  caughtLinks,
  edit,
}) => {
  const task = await openNewTask(PINNED);
  await button(page, 'Navigate').click();
  await choose({ page, caughtLinks }, 'Waze');

  await edit(task, { address: '3 Mill Lane' });
  await expect(text(page, 'Destination changed')).toBeVisible();
  await button(page, 'Navigate again').click();
  await expect(text(sheetOf(page), 'Address search')).toBeVisible();

  // Even an open sheet follows the task.
  await edit(task, { lat: 0, lng: 32.58 });
  await expect(text(sheetOf(page), '0, 32.58')).toBeVisible();
  expect(await choose({ page, caughtLinks }, 'Google Maps')).toBe(
    google('0%2C32.58'),
  );
  await expect(text(page, 'Destination changed')).toBeHidden();
});

test('an open sheet says when its task is cancelled or taken away', async ({
  page,
  company,
  agent,
  assign,
}) => {
  const [cancelled, taken] = [await assign(), await assign()];
  await openTask(page, agent, cancelled);
  await button(page, 'Navigate').click();
  await company.cancel(cancelled);
  await expect(sheetOf(page)).toContainText('This task was cancelled');
  await button(sheetOf(page), 'Close').click();
  await goBack(page);

  await cardOf(page, taken).click();
  await button(page, 'Navigate').click();
  await company.assign(taken, null);
  await expect(sheetOf(page)).toContainText('changed by your admin');
  await expect(appsIn(page)).toHaveCount(0);
});

test('when the browser blocks the tab, the sheet stays and offers to copy', async ({
  page,
  openNewTask,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => (window.open = () => null));
  await openNewTask(PINNED);
  await button(page, 'Navigate').click();
  await button(page, 'Google Maps').click();
  await expect(sheetOf(page)).toContainText('Google Maps did not open');

  await button(page, 'Copy coordinates').click();
  await expect(sheetOf(page)).toContainText('Copied the coordinates');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '-33.86, 151.21',
  );
});

test('the travel modes are equal quarters of one row on a small phone', async ({
  page,
  openNewTask,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await openNewTask(PINNED);
  await button(page, 'Navigate').click();
  await expect
    .poll(() =>
      sheetOf(page)
        .getByRole('radio')
        .evaluateAll(modes => modes.map(mode => mode.offsetWidth)),
    )
    .toEqual([72, 72, 72, 72]);
});
