import { bodyOf } from '../../server/testing/index.js';
import { addPhone } from '../support/agentPhone.js';
import {
  agentPicker,
  button,
  card,
  chooseAgent,
  dialog,
  fill,
  link,
  openSection,
  references,
  row,
  saveTask,
  toCheck,
} from '../support/dashboardSteps.js';
import { expect, test } from '../support/fixtures.js';
import { wholeDay } from '../support/londonDays.js';

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index + 1)));

// Twenty stops, of which two are left over from yesterday and six are done.
const addVan = async (company, number) => {
  const van = await addPhone(company, { name: `Van ${number}` });
  const stops = await times(20, stop =>
    van.receiveTask({
      reference: `V${number}-S${stop}`,
      ...wholeDay(stop <= 2 ? -1 : 0),
    }),
  );
  await Promise.all(stops.slice(-6).map(task => van.deliver(task)));
  await van.checkIn();
  return { ...van, stops };
};

const lineOf = (page, name) =>
  page.getByRole('row').filter({ has: link(page, name) });

// Times with AM and PM are the widest that the board has to fit.
test.use({ locale: 'en-US' });

test('two dispatchers run a day of twelve vans and 250 stops', async ({
  company,
  openDashboard,
}) => {
  const vans = await times(12, number => addVan(company, number));
  await times(10, number =>
    company.addTask({
      reference: `ORDER-${number}`,
      recipientName: 'Nora Quinn',
      ...wholeDay(number === 1 ? 0 : 1),
    }),
  );
  const [broken, spare, unlucky] = vans.slice(2);
  const email = `second-${company.email}`;
  const { password } = await bodyOf(
    company.admin.post('/admin/admins', { email }),
  );
  const first = await openDashboard(company);
  const second = await openDashboard({ email, password });

  await test.step('the whole fleet is on one screen', async () => {
    await first.setViewportSize({ width: 1440, height: 900 });
    await expect(row(first, '6 of 20 done · 2 overdue')).toHaveCount(12);
    await expect(lineOf(first, 'Van 12')).toBeInViewport({ ratio: 1 });
    await expect(link(first, '24 Overdue')).toBeVisible();
    await expect(card(first, 'Unassigned')).toContainText(
      /^Unassigned10ORDER-1 /,
    );
  });

  await test.step('both hand out one order, and the later is told', async () => {
    for (const [page, name] of [
      [first, 'Van 6'],
      [second, 'Van 7'],
    ]) {
      await button(page, 'Assign ORDER-1').click();
      await chooseAgent(page, name);
    }
    await button(dialog(first), 'Assign').click();
    await expect(lineOf(first, 'Van 6')).toContainText('6 of 21 done');
    await button(dialog(second), 'Assign').click();
    await expect(dialog(second)).toContainText(
      `${company.email} changed this task since you opened it. It is now assigned to Van 6`,
    );
    await button(second, 'Done').click();
  });

  await test.step('the second takes an order by phone', async () => {
    await link(second, 'New task').click();
    await fill(second, { 'Recipient name': 'nora' });
    await second.getByRole('option', { name: 'Nora Quinn' }).click();
    await chooseAgent(second, 'Van 7');
    await saveTask(second);
    await expect(card(second, 'Job')).toContainText('14 stops before it');
    await expect(lineOf(first, 'Van 7')).toContainText('6 of 21 done');
    await openSection(second, 'Live board');
  });

  await test.step('the first moves a broken van’s 14 stops in seven clicks', async () => {
    await broken.start(broken.stops[2]);
    await spare.setAvailability('offline');
    await expect(lineOf(first, 'Van 3')).toContainText('In progress');
    for (const target of [
      link(lineOf(first, 'Van 3'), '6 of 20 done · 2 overdue'),
      first.getByLabel('Select all on this page'),
      button(first, 'Assign'),
      agentPicker(dialog(first)),
      first.getByRole('option', { name: 'Van 4' }),
      first.getByLabel('Assign anyway'),
      button(dialog(first), 'Assign'),
    ]) {
      await target.click();
    }
    await expect(first.getByText('14 tasks assigned to Van 4')).toBeVisible();
    await expect(references(first)).toHaveCount(0);
    await expect(lineOf(second, 'Van 3')).toContainText(
      /6 of 6 done.*14 taken away, still on the phone/,
    );
    await expect(lineOf(second, 'Van 4')).toContainText('6 of 34 done');
  });

  await test.step('its driver had delivered one, which the second accepts', async () => {
    const task = broken.stops[2];
    await broken.upload(task);
    await broken.complete(task, { note: 'Walked it round' });
    await button(second, '1 To check').click();
    await button(toCheck(second, 'V3-S3'), 'Accept completion').click();
    await expect(dialog(second)).toContainText(
      /Walked it round.*History of Van 3.*off the phone of Van 4/,
    );
    await button(dialog(second), 'Accept').click();
    await expect(button(second, '0 To check')).toBeVisible();

    const idsAt = async (phone, path) =>
      (await bodyOf(phone.get(path))).tasks.map(({ id }) => id);
    expect(await idsAt(broken, '/tasks/history')).toContain(task.id);
    expect(await idsAt(spare, '/tasks?status=active')).not.toContain(task.id);
  });

  await test.step('a failed stop joins tomorrow’s orders', async () => {
    await unlucky.problem(unlucky.stops[2], { reason: 'nobody_home' });
    await button(toCheck(second, 'V5-S3'), 'Another day').click();
    await button(dialog(second), 'Move').click();
    await openSection(first, 'Tasks');
    await button(first, 'Tomorrow').click();
    await expect(references(first)).toHaveCount(10);
    await expect(row(first, 'V5-S3')).toContainText('Tomorrow, any time');
  });
});
