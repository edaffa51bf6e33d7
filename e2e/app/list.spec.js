import {
  button,
  cardOf,
  expect,
  field,
  goBack,
  openApp,
  SMALL_PHONE,
  test,
  text,
} from './testing/phone.js';

const inHours = hours => new Date(Date.now() + hours * 3_600_000).toISOString();

test('new tasks are counted in view wherever they land, and marked until opened', async ({
  page,
  company,
}) => {
  const agent = await company.signedInAgent();
  const assign = fields => company.addTask({ agentId: agent.id, ...fields });
  for (let count = 0; count < 6; count += 1) {
    await agent.start(await assign());
  }
  await openApp(page, agent);
  await expect(text(page, 'In progress · 6')).toBeVisible();
  const later = await assign({ windowStart: inHours(72) });
  const urgent = await assign({ windowEnd: inHours(-1) });
  const cards = page.getByTestId('task-card');

  await button(page, '2 new').click();
  await expect(cards).toHaveCount(2);
  await expect(cardOf(page, urgent)).toHaveAccessibleName(/Overdue New$/);
  const topOf = async task => (await cardOf(page, task).boundingBox()).y;
  expect(await topOf(urgent)).toBeLessThan(await topOf(later));
  await cardOf(page, urgent).click();
  await goBack(page);
  await expect(cards).toHaveCount(1);

  await page.reload();
  await button(page, '1 new').click();
  await cardOf(page, later).click();
  await goBack(page);
  await expect(text(page, 'In progress · 6')).toBeInViewport();
});

test('only a long list has a search, and it needs no signal', async ({
  page,
  context,
  agent,
  assign,
}) => {
  const search = field(page, 'Search tasks');
  const first = await assign();
  await openApp(page, agent);
  await expect(cardOf(page, first)).toBeVisible();
  await expect(search.or(button(page, '1 new'))).toHaveCount(0);

  await Promise.all(Array.from({ length: 10 }, () => assign()));
  const wanted = await assign({ recipientName: 'Zoë Müller' });
  await expect(text(page, 'Today · 12 left')).toBeVisible();
  await context.setOffline(true);
  await search.pressSequentially('zoe mul');
  await expect(page.getByTestId('task-card')).toHaveCount(1);
  await expect(cardOf(page, wanted)).toBeVisible();
  await search.fill('nobody');
  await expect(text(page, 'No active task matches')).toBeVisible();
  await button(page, 'Clear').click();
  await expect(cardOf(page, first)).toBeVisible();
});

test('starting a later day’s task asks first', async ({
  page,
  openNewTask,
  readSynced,
  company,
}) => {
  const task = await openNewTask({ windowStart: inHours(48) });
  await button(page, 'Start').click();
  await expect(text(page, 'This task is for a later day')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Start').click();
  expect((await company.readTask(task)).status).toBe('assigned');

  await button(page, 'Start anyway').click();
  await expect(button(page, 'Add photo')).toBeVisible();
  expect((await readSynced(task)).status).toBe('in_progress');
});

test('the detail shows all of a long reference', async ({
  page,
  openNewTask,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  const task = await openNewTask({
    reference: `ORDER-${'1234567890'.repeat(8)}`,
  });
  await expect(text(page, 'Reference')).toBeVisible();
  const isWhole = await text(page, task.reference)
    .last()
    .evaluate(element => element.scrollHeight === element.clientHeight);
  expect(isWhole).toBe(true);
});
