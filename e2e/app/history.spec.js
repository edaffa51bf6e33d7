import { openDatabase } from '../../server/database/index.js';
import {
  button,
  cardOf,
  expect,
  loseSignal,
  openApp,
  refusal,
  regainSignal,
  tab,
  test,
  text,
} from './testing/phone.js';

// Seven hours behind UTC in June, where 23:30 is already the next day.
test.use({ timezoneId: 'America/Los_Angeles' });

// The API takes no completion from before its task was created.
const backdate = async (server, task, time) => {
  const database = await openDatabase(server);
  await database.write(trx =>
    trx
      .updateTable('tasks')
      .set({ completedAt: Date.parse(time) })
      .where('id', '=', task.id)
      .execute(),
  );
  await database.close();
};

// One more than a page, of which the phone has then saved the first.
const openAppWithLongHistory = async (page, company) => {
  const agent = await company.signedInAgent();
  for (let count = 0; count < 21; count += 1) {
    await agent.deliver(await company.addTask({ agentId: agent.id }));
  }
  const saving = page.waitForResponse(/tasks\/history/);
  await openApp(page, agent);
  await (await saving).finished();
};

test('a date range is in the agent’s own days, with both ends included', async ({
  page,
  company,
  server,
}) => {
  const agent = await company.signedInAgent();
  for (const [reference, time] of Object.entries({
    'JOB-BEFORE': '2021-06-09T23:59:00-07:00',
    'JOB-EARLY': '2021-06-10T00:00:00-07:00',
    'JOB-LATE': '2021-06-10T23:30:00-07:00',
    'JOB-AFTER': '2021-06-11T00:00:00-07:00',
  })) {
    const task = await company.addTask({ agentId: agent.id, reference });
    await backdate(server, await agent.deliver(task), time);
  }
  const cards = page.getByRole('button', { name: /^JOB-/ });
  const choose = async (from, to) => {
    await page.getByLabel('From', { exact: true }).fill(from);
    await page.getByLabel('To', { exact: true }).fill(to);
  };
  await openApp(page, agent);
  await tab(page, 'History').click();
  await expect(cards).toHaveCount(4);

  await choose('2021-06-10', '2021-06-10');
  await expect(cards).toHaveCount(2);
  await expect(cardOf(page, { reference: 'JOB-LATE' })).toContainText(
    'Done 10 Jun 2021, 23:30',
  );
  await expect(cardOf(page, { reference: 'JOB-EARLY' })).toBeVisible();

  await tab(page, 'Active').click();
  await tab(page, 'History').click();
  await expect(text(page, '2 tasks in all')).toBeVisible();

  await choose('2021-05-01', '2021-05-02');
  await expect(text(page, 'No completed tasks on these days.')).toBeVisible();
  await button(page, 'Clear dates').click();
  await expect(cards).toHaveCount(4);
});

test('History tells being empty from failing to load', async ({
  page,
  agent,
}) => {
  await page.route(/tasks\/history/, route => route.abort());
  await openApp(page, agent);
  await tab(page, 'History').click();
  await expect(text(page, 'History could not be loaded')).toBeVisible();
  await page.route(/tasks\/history/, route => route.continue());
  // The app also tries again by itself, and may get there first.
  await button(page, 'Try again').evaluateAll(found => found[0]?.click());
  await expect(text(page, 'No completed tasks yet.')).toBeVisible();
});

test('with no signal, a short History does not hint at older tasks', async ({
  page,
  company,
}) => {
  const agent = await company.signedInAgent();
  await agent.deliver(await company.addTask({ agentId: agent.id }));
  await openApp(page, agent);
  await tab(page, 'History').click();
  await expect(text(page, '1 task in all')).toBeVisible();
  await tab(page, 'Active').click();
  await loseSignal(page);
  const failed = page.waitForEvent('requestfailed', request =>
    request.url().includes('/history'),
  );
  await tab(page, 'History').click();
  await failed;
  await expect(text(page, '1 task in all')).toBeVisible();
  await expect(button(page, 'Try again')).toBeHidden();
});

test('on a slow link, the saved page of a long History is not called all of it', async ({
  page,
  company,
}) => {
  await openAppWithLongHistory(page, company);
  await page.route(/tasks\/history/, () => {});
  await tab(page, 'History').click();
  await expect(page.getByLabel('Loading older tasks')).toBeAttached();
  await expect(page.getByText(/in all$/)).toHaveCount(0);
});

test('History names the real cause of a failure, and loads by itself when the signal returns', async ({
  page,
  company,
}) => {
  await openAppWithLongHistory(page, company);
  const note = page.getByText(/^There may be older tasks/);

  await page.route(/tasks\/history/, refusal(500, 'internal', 'Failed'));
  await tab(page, 'History').click();
  await expect(note).toContainText('The server has a problem');

  await tab(page, 'Active').click();
  await page.unroute(/tasks\/history/);
  await loseSignal(page);
  await tab(page, 'History').click();
  await expect(note).toContainText('Check your signal');
  await regainSignal(page);
  await expect(note).toHaveCount(0);
});
