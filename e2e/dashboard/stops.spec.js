import { addPhone } from '../support/agentPhone.js';
import { button, card, loseReply } from '../support/dashboardSteps.js';
import { expect, test } from '../support/fixtures.js';
import { wholeDay } from '../support/londonDays.js';

const stops = page => card(page, 'Stops').getByRole('listitem');

const moveUpByKeyboard = async (page, reference, place) => {
  await button(page, `Move ${reference}`).press('Space');
  await expect(
    page.getByText(`${reference} is at place ${place + 1}`),
  ).toBeAttached();
  // The library listens for arrow keys only after a timer, which no hand outruns.
  await page.evaluate(() => new Promise(resolve => setTimeout(resolve)));
  await page.keyboard.press('ArrowUp');
  await expect(
    page.getByText(`${reference} is at place ${place}`),
  ).toBeAttached();
  await page.keyboard.press('Space');
};

const openDay = async (page, company) => {
  const phone = await addPhone(company);
  for (const reference of ['A', 'B', 'C']) {
    await phone.receiveTask({ reference });
  }
  await phone.receiveTask({ reference: 'LATER', ...wholeDay(1) });
  await page.goto(`/dashboard/agents/${phone.id}`);
  await expect(stops(page)).toHaveText([/^–A/, /^–B/, /^–C/]);
  return phone;
};

test('an agent’s day is put in order by dragging and by keyboard', async ({
  dashboard: page,
  company,
}) => {
  const phone = await openDay(page, company);
  await button(page, 'Move C').dragTo(button(page, 'Move A'), { steps: 5 });
  await expect(stops(page)).toHaveText([/^1C/, /^2A/, /^3B/]);
  await moveUpByKeyboard(page, 'B', 2);
  await expect(stops(page)).toHaveText([/^1C/, /^2B/, /^3A/]);

  const { tasks } = (await phone.get('/tasks?status=active')).body;
  expect(
    Object.fromEntries(tasks.map(task => [task.reference, task.stop])),
  ).toEqual({ C: 1, B: 2, A: 3, LATER: null });
  await stops(page).last().getByRole('link').click();
  await expect(card(page, 'Job')).toContainText('Stop 3 · 2 stops before it');
});

test('an order that could not be saved is put back and says so, unless only the reply was lost', async ({
  dashboard: page,
  company,
}) => {
  const phone = await openDay(page, company);
  await page.route('**/stops', route => route.abort());
  await moveUpByKeyboard(page, 'B', 1);
  await expect(page.getByRole('alert')).toContainText('was not saved');
  await expect(stops(page)).toHaveText([/^–A/, /^–B/, /^–C/]);

  await loseReply(page, '**/stops');
  await moveUpByKeyboard(page, 'C', 2);
  await expect(stops(page)).toHaveText([/^1A/, /^2C/, /^3B/]);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await phone.receiveTask({ reference: 'D' });
  await expect(stops(page)).toHaveCount(4);
  await expect(page.getByRole('alert')).toHaveCount(0);
});
