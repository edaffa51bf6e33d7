import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { selectActiveTasks } from '../../../app/src/Store/selectors.js';
import { LIMITS } from '../../../contract/limits.js';
import { scenario } from './scenario.js';

scenario(
  'the most tasks allowed are saved, open, and go at sign-out',
  async s => {
    s.phone.setSignal(false);
    const count = LIMITS.activeTasksPerAgent - 2;
    await Promise.all(
      Array.from({ length: count }, () => s.world.addTask(s.agent)),
    );
    s.phone.link.blocksStream = true;
    await s.reconnect();
    s.phone.setSignal(false);
    await s.phone.restart();
    assert.equal(
      s.phone.select(selectActiveTasks).length,
      LIMITS.activeTasksPerAgent,
    );
    await s.phone.signOut();
    const keys = [...s.phone.disk.keys()];
    assert.ok(!keys.some(key => key.startsWith('saved/')));
  },
);

scenario('slow photos from History take only two connections', async s => {
  s.phone.link.inject('lost request', { only: /^GET \/photos/, forMs: 10_000 });
  for (const id of 'abcdef') {
    s.phone.session().photoUri({ id, storageUrl: `/photos/${id}` });
  }
  await s.world.pass(5);
  assert.equal(s.phone.link.sent(/^GET \/photos/).length, 2);
});

scenario('a queue never grows too large to be read back', async s => {
  s.phone.setSignal(false);
  const task = { ...s.view(s.task), reference: '📦'.repeat(LIMITS.name) };
  let accepted = 0;
  const fill = async () => {
    for (; accepted < 700; accepted += 1) {
      const note = '📦'.repeat(LIMITS.note);
      await s.tap('complete', { ...task, id: randomUUID() }, note);
    }
  };
  await assert.rejects(fill(), /cannot hold more unsent work/);
  assert.equal(s.phone.state().activity.cannotSave, false);
  await s.phone.restart();
  assert.equal(s.waiting().length, accepted);
});

scenario('tasks that the stream explains are not also asked for', async s => {
  const tasks = [];
  for (let count = 0; count < 20; count += 1) {
    tasks.push(await s.world.addTask(s.agent));
  }
  await s.world.pass(3);
  s.phone.setSignal(false);
  for (const task of tasks) {
    await s.world.assign(task, null);
  }
  s.phone.link.setCondition('good');
  s.phone.link.blocksStream = true;
  s.phone.foreground();
  await s.world.pass(0.7);
  s.phone.link.heal();
  await s.reconnect(20);
  assert.equal(s.phone.select(selectActiveTasks).length, 2);
  assert.ok(s.phone.link.sent(/^GET \/tasks\/.*-/).length < 10);
});
