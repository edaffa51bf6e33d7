import {
  availability,
  button,
  cardOf,
  expect,
  goBack,
  signOut,
  test,
} from './testing/phone.js';

const expectToLeaveApp = async page => {
  await expect.poll(() => page.evaluate(() => window.history.state)).toBeNull();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
};

test('the browser’s Back closes a sheet, then each screen, and only then leaves', async ({
  page,
  startNewTask,
}) => {
  await startNewTask();
  await button(page, 'Add photo').click();
  await expect(button(page, 'Choose from gallery')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Choose from gallery')).toBeHidden();

  await button(page, 'Navigate').click();
  await expect(button(page, 'Waze')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Waze')).toBeHidden();
  await expect(button(page, 'Add photo')).toBeVisible();

  await page.goBack();
  await expect(availability(page)).toBeVisible();
  await expectToLeaveApp(page);
});

test('the app’s own Back, Forward, a reload and signing out leave no dead steps', async ({
  page,
  openNewTask,
}) => {
  const task = await openNewTask();
  await goBack(page);
  await cardOf(page, task).click();
  await expect(button(page, 'Navigate')).toBeVisible();
  await page.goBack();
  await expect(availability(page)).toBeVisible();

  await page.goForward();
  await cardOf(page, task).click();
  await expect(button(page, 'Navigate')).toBeVisible();
  await page.reload();
  await signOut(page);
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectToLeaveApp(page);
});
