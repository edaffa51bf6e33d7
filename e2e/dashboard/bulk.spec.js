import { addPhone } from '../support/agentPhone.js';
import {
  button,
  card,
  chooseAgent,
  dialog,
  fill,
  loseReply,
  openSection,
  references,
  row,
  tick,
} from '../support/dashboardSteps.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { londonDay, wholeDay } from '../support/londonDays.js';

const chooseAction = (page, name) =>
  button(card(page, 'Selected tasks'), name).click();

const confirm = async (page, label, outcome) => {
  await button(dialog(page), label).click();
  await expect(page.getByText(outcome)).toBeVisible();
};

test('ticked tasks are moved, unassigned and cancelled, and the others left alone', async ({
  dashboard: page,
  company,
}) => {
  const phone = await addPhone(company);
  const kept = await phone.receiveTask({ reference: 'KEPT' });
  await phone.receiveTask({ reference: 'JOB-1' });
  await phone.receiveTask({ reference: 'JOB-2' });
  await openSection(page, 'Tasks');
  const changeBoth = async action => {
    await tick(page, 'Select JOB-1');
    await tick(page, 'Select JOB-2');
    await chooseAction(page, action);
  };

  await changeBoth('Move to a day');
  await fill(page, { Day: londonDay(-1) });
  await confirm(page, 'Move', 'Choose today or a later day');
  await button(dialog(page), 'Tomorrow').click();
  await confirm(page, 'Move', '2 tasks moved to Tomorrow');
  await changeBoth('Unassign');
  await confirm(page, 'Unassign', '2 tasks unassigned');
  await changeBoth('Cancel tasks');
  await confirm(page, 'Cancel tasks', '2 tasks cancelled');

  const changed = { ...wholeDay(1), agentId: null, status: 'cancelled' };
  expect(await company.listTasks()).toMatchObject([
    changed,
    changed,
    { version: kept.version },
  ]);
});

test('all that match are assigned with one Assign anyway, and those refused are named', async ({
  dashboard: page,
  company,
}) => {
  const ana = await addPhone(company, { name: 'Ana Silva' });
  const zed = await company.addAgent({ name: 'Zed Moyo' });
  const started = await ana.receiveTask({ reference: 'STARTED' });
  await ana.deliver(await ana.receiveTask({ reference: 'DONE' }));
  await Promise.all(Array.from({ length: 21 }, () => ana.receiveTask()));
  await openSection(page, 'Tasks');
  await tick(page, 'Select all on this page');
  await button(page, 'Select all that match').click();
  await expect(card(page, 'Selected tasks')).toContainText('23 selected');
  await expectAccessible(page);
  await ana.start(started);

  await chooseAction(page, 'Assign');
  await confirm(page, 'Assign', 'Choose one agent from the list');
  await chooseAgent(page, 'Zed Moyo');
  await confirm(page, 'Assign', 'or choose an Online agent');
  await tick(page, 'Assign anyway');
  await button(dialog(page), 'Assign').click();

  await expect(dialog(page)).toContainText('21 tasks assigned to Zed Moyo');
  await expect(dialog(page).getByRole('listitem')).toHaveText([
    /completed.*DONE/,
    /^Ana Silva changed.*in progress.*STARTED/,
  ]);
  await button(dialog(page), 'Done').click();
  await expect(row(page, 'Zed Moyo')).toHaveCount(20);
  expect((await company.readAgent(zed)).activeTasks).toBe(21);
});

test('rows that a new filter is about to replace cannot be ticked', async ({
  dashboard: page,
  company,
}) => {
  await company.addTask({ reference: 'MISSED', ...wholeDay(-1) });
  await company.addTask({ reference: 'WANTED', ...wholeDay(1) });
  await openSection(page, 'Tasks');
  await expect(references(page)).toHaveCount(2);
  let answer;
  const answered = new Promise(resolve => (answer = resolve));
  await page.route(/admin\/tasks\?.*overdue/, route =>
    answered.then(() => route.continue()),
  );

  await button(page, 'Overdue').click();
  await expect(page.getByRole('checkbox', { disabled: true })).toHaveCount(3);
  answer();
  await tick(page, 'Select all on this page');
  await chooseAction(page, 'Cancel tasks');
  await expect(dialog(page)).toContainText(
    /^Cancel MISSED\?Ben Okafor12 High Street, Leeds/,
  );
});

test('a change that is sent again after a lost reply says that the first may have worked', async ({
  dashboard: page,
  company,
}) => {
  await addPhone(company, { name: 'Ana Silva' });
  await Promise.all([company.addTask(), company.addTask()]);
  await openSection(page, 'Tasks');
  await tick(page, 'Select all on this page');
  await chooseAction(page, 'Assign');
  await chooseAgent(page, 'Ana Silva');
  await loseReply(page, '**/admin/tasks/bulk');
  await confirm(page, 'Assign', 'Check the network and try again');
  await confirm(page, 'Assign', 'Your earlier try may have worked');
  await expect(dialog(page).getByRole('listitem')).toHaveText([
    /now assigned to Ana Silva.*Ben Okafor.*Ben Okafor/,
  ]);
});
