import assert from 'node:assert/strict';
import { scenario } from './scenario.js';

const titles = notifications => notifications.map(({ title }) => title);
const alerts = phone => phone.notifier.posted.filter(one => !one.isUpdate);

const addColleague = async ({ world }) => {
  const agent = await world.addAgent();
  const phone = await world.addPhone(agent);
  await world.pass(3);
  return { agent, phone };
};

scenario('a bulk change makes one notification on each phone', async s => {
  const colleague = await addColleague(s);
  await s.world.admin('POST', '/tasks/bulk', {
    tasks: [{ id: s.task.id }, { id: s.other.id }],
    action: 'assign',
    agentId: colleague.agent.id,
    override: true,
  });
  await s.world.pass(5);
  for (const phone of [s.phone, colleague.phone]) {
    assert.deepEqual(titles(phone.notifier.shown), ['2 changes to your tasks']);
    assert.equal(alerts(phone).length, 1);
  }
});

scenario('tasks assigned one after another end as one', async s => {
  for (let count = 0; count < 20; count += 1) {
    await s.world.addTask(s.agent);
    await s.world.pass(0.3);
  }
  await s.world.pass(2);
  assert.deepEqual(titles(s.phone.notifier.shown), [
    '20 changes to your tasks',
  ]);
});

scenario('the new holder is told that a task is reported done', async s => {
  const colleague = await addColleague(s);
  s.phone.setSignal(false);
  await s.deliver(s.task);
  await s.world.assign(s.task, colleague.agent);
  await s.world.pass(30);
  await s.reconnect(10);
  assert.deepEqual(titles(colleague.phone.notifier.shown), [
    'New task: A',
    'Reported done: A',
  ]);
});

scenario('the agent is told what the office made of a problem', async s => {
  for (const [task, change] of [
    [s.task, { action: 'checked' }],
    [s.other, { action: 'move', date: '2040-01-02', timeZone: 'UTC' }],
  ]) {
    await s.tap('reportProblem', s.view(task), { reason: 'nobody_home' });
    await s.world.pass(3);
    const tasks = [{ id: task.id }];
    await s.world.admin('POST', '/tasks/bulk', { tasks, ...change });
    await s.world.pass(30);
  }
  assert.deepEqual(
    s.phone.notifier.shown.map(({ body }) => body),
    [
      'The office has checked it, and it is still to do.',
      'Changed: Time window',
    ],
  );
});

scenario('stuck work makes one notification, until it has gone', async s => {
  s.phone.setSignal(false);
  await s.deliver(s.task);
  await s.world.pass(60);
  assert.deepEqual(s.phone.notifier.posted, []);
  await s.world.pass(900);
  await s.deliver(s.other);
  await s.world.pass(900);
  assert.deepEqual(titles(s.phone.notifier.posted), [
    'Some of your work is not sent yet',
  ]);
  await s.reconnect(10);
  assert.deepEqual(s.phone.notifier.shown, []);
  assert.equal(s.phone.notifier.posted.length, 1);
});
