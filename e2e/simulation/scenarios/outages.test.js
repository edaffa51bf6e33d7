import assert from 'node:assert/strict';
import {
  selectIsReachable,
  selectSaved,
} from '../../../app/src/Store/selectors.js';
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

scenario('the last sync time stands still without signal', async s => {
  const lastSyncAt = () => s.phone.select(selectSaved).lastSyncAt;
  const before = lastSyncAt();
  s.phone.setSignal(false);
  await s.tap('start', s.view(s.task));
  await s.world.pass(300);
  assert.equal(lastSyncAt(), before);
  await s.reconnect();
  assert.ok(lastSyncAt() > before + 300_000);
});

scenario('tries go on for ever, jittered and at most 30 s apart', async s => {
  s.phone.link.setCondition('down');
  await s.tap('start', s.view(s.task));
  await s.world.pass(3600);
  const times = s.phone.link.sent(/start/).map(({ at }) => at);
  const gaps = times.slice(1).map((at, index) => at - times[index]);
  assert.ok(gaps[0] <= 1100 && gaps.length > 110);
  assert.ok(gaps.slice(6).every(gap => gap >= 15_000 && gap <= 30_100));
  assert.ok(new Set(gaps.slice(6)).size > 50);
});

for (const [when, nudge] of Object.entries({
  'NetInfo reports signal': phone => phone.reportSignal(true),
  'the app comes to the front': phone => phone.foreground(),
  'the app starts': phone => phone.restart(),
})) {
  scenario(`the queue replays at once when ${when}`, async s => {
    s.phone.link.setCondition('silent');
    await s.tap('start', s.view(s.task));
    await s.world.pass(300);
    s.phone.link.setCondition('good');
    await nudge(s.phone);
    await s.world.pass(0.5);
    assert.equal((await s.world.readTask(s.task)).status, 'in_progress');
  });
}

scenario('the queue drains though NetInfo says offline', async s => {
  s.phone.reportSignal(false);
  await s.deliver(s.task);
  await s.world.pass(5);
  assert.deepEqual(s.waiting(), []);
  assert.equal(s.phone.select(selectIsReachable), true);
});
