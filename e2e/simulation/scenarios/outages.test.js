import assert from 'node:assert/strict';
import { scenario } from './scenario.js';

scenario(
  'a request on a link that died goes again with the signal',
  async s => {
    s.phone.link.setCondition('silent');
    await s.tap('start', s.view(s.task));
    s.phone.reportSignal(false);
    await s.world.pass(3);
    await s.reconnect(0.5);
    assert.equal((await s.world.readTask(s.task)).status, 'in_progress');
  },
);

for (const fault of ['proxy 502', 'server 500']) {
  scenario(`a backlog does not hammer a ${fault}`, async s => {
    const tasks = [];
    for (let count = 0; count < 20; count += 1) {
      tasks.push(await s.world.addTask(s.agent));
    }
    await s.world.pass(3);
    s.phone.link.setCondition(fault);
    for (const task of tasks) {
      await s.tap('start', s.view(task));
    }
    await s.world.pass(300);
    const before = s.phone.link.sent(/start/).length;
    await s.world.pass(600);
    const tries = s.phone.link.sent(/start/).length - before;
    assert.ok(tries >= 19 && tries <= 41, `${tries} tries in ten minutes`);

    s.phone.link.setCondition('good');
    await s.world.pass(40);
    assert.deepEqual(s.waiting(), []);
  });
}

scenario('an action that always fails starves no other', async s => {
  for (const task of [s.task, s.other]) {
    const times = task === s.task ? Infinity : 5;
    s.phone.link.inject('server 500', { times, only: RegExp(task.id) });
    await s.tap('start', s.view(task));
  }
  await s.world.pass(200);
  assert.deepEqual(
    s.waiting().map(({ taskId }) => taskId),
    [s.task.id],
  );
});
