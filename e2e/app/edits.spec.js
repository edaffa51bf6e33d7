import {
  button,
  cardOf,
  expect,
  expectAllSent,
  goBack,
  prepareDelivery,
  SMALL_PHONE,
  tab,
  test,
  text,
} from './testing/phone.js';
import {
  setVisibility,
  notificationTitles,
  tapNotification,
  untilInstalled,
} from './testing/serviceWorker.js';

test('a field that is edited again while scrolled away stays marked until it has been on screen', async ({
  page,
  openNewTask,
  edit,
}) => {
  const highlight = page.getByTestId('updated-recipientName');
  await page.setViewportSize(SMALL_PHONE);
  const task = await openNewTask({ remarks: 'A long story.\n'.repeat(40) });
  await edit(task, { recipientName: 'Priya' });
  await expect(highlight).toBeInViewport();
  await text(page, 'Task created').scrollIntoViewIfNeeded();
  await edit(task, { recipientName: 'Priya Nair' });
  await expect(highlight).toContainText('Priya Nair');
  await expect(highlight).not.toBeInViewport();

  await goBack(page);
  await cardOf(page, task).click();
  await expect(highlight).toBeInViewport();
  await goBack(page);
  await expect(cardOf(page, task)).not.toContainText('Task updated');
});

test.describe('in the background', () => {
  test.use({ serviceWorkers: 'allow', permissions: ['notifications'] });

  test('an edit stays marked through a visit to another task’s notification', async ({
    page,
    openNewTask,
    context,
    assign,
    edit,
  }) => {
    const task = await openNewTask();
    await untilInstalled(page);
    await setVisibility(page, 'hidden');
    const other = await assign({ recipientName: 'Priya Nair' });
    await expect.poll(() => notificationTitles(page)).toHaveLength(1);
    await edit(task, { remarks: 'Use the side door' });
    await expect(page.getByTestId('updated-remarks')).toBeAttached();

    await tapNotification(context, other.reference);
    await setVisibility(page, 'visible');
    await expect(text(page, 'Priya Nair')).toBeVisible();
    await goBack(page);
    await expect(page.getByTestId('updated-remarks')).toBeVisible();
  });
});

test('Destination changed is raised exactly when the link that was followed would change', async ({
  page,
  startNewTask,
  edit,
  caughtLinks,
}) => {
  const alarm = text(page, 'Destination changed');
  const task = await startNewTask({
    address: '12 High St',
    lat: 53.8,
    lng: -1.55,
    senderAddress: '3 Kirkgate',
  });
  await expectAllSent(page);
  await edit(task, { address: '12 High Street', lat: 53.8, lng: -1.55 });
  await expect(text(page, '12 High Street')).toBeVisible();
  await expect(alarm).toHaveCount(0);

  await button(page, 'Directions to sender').click();
  await button(page, 'Waze').click();
  await expect.poll(() => caughtLinks).toHaveLength(1);
  await edit(task, { senderAddress: '9 Briggate' });
  await expect(alarm).toBeInViewport();
  await button(page, 'Navigate again').click();
  await button(page, 'Waze').click();
  await expect.poll(() => caughtLinks[1]).toContain('q=9%20Briggate');
  await expect(alarm).toHaveCount(0);
});

test('a completed card does not say Task updated', async ({
  page,
  openNewTask,
  edit,
}) => {
  const task = await openNewTask();
  await prepareDelivery(page);
  await expect(button(page, 'Confirm')).toBeVisible();
  await edit(task, { senderName: 'Northside Pharmacy' });
  await expect(text(page, 'Changed: Sender name')).toBeVisible();
  await button(page, 'Confirm').click();
  await tab(page, 'History').click();
  await expect(cardOf(page, task)).toContainText('Completed');
  await expect(cardOf(page, task)).not.toContainText('Task updated');
});
