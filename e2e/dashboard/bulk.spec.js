import { addPhone } from '../support/agentPhone.js';
import {
  button,
  card,
  chooseAgent,
  dialog,
  fill,
  openSection,
  row,
  savedTasks,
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
  expect(await savedTasks(company)).toMatchObject([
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
    /^DONE.*completed/,
    /^STARTED.*Ana Silva changed.*in progress/,
  ]);
  await button(dialog(page), 'Done').click();
  await expect(row(page, 'Zed Moyo')).toHaveCount(20);
  expect((await company.readAgent(zed)).activeTasks).toBe(21);
});
