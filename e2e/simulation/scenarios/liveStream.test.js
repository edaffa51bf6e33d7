import assert from 'node:assert/strict';
import {
  selectActiveTasks,
  selectCompletedTasks,
} from '../../../app/src/Store/selectors.js';
import { controlsOf, scenario } from './scenario.js';

const streams = s => s.phone.link.sent(/events/);

scenario('the stream resumes after the last event, and tells once', async s => {
  await s.world.edit(s.task, { remarks: 'One' });
  await s.world.pass(2);
  s.phone.kill();
  await s.world.edit(s.task, { recipientPhone: '+447400123456' });
  await s.phone.boot();
  await s.world.pass(3);
  assert.deepEqual(
    s.phone.notifier.shown.map(({ body }) => body),
    ['Changed: Remarks', 'Changed: Recipient phone'],
  );
  assert.deepEqual(s.view(s.task).changedFields, ['remarks', 'recipientPhone']);
});

scenario('a silent stream is replaced, and a healthy one is not', async s => {
  await s.world.pass(300);
  assert.equal(streams(s).length, 1);
  s.phone.link.setCondition('silent');
  s.phone.link.setCondition('good');
  await s.world.edit(s.task, { remarks: 'Heard late' });
  await s.world.pass(48);
  assert.equal(s.view(s.task).remarks, 'Heard late');
});

scenario('the stream reopens with a refreshed token', async s => {
  await s.world.pass(1000);
  s.phone.link.cutStreams();
  await s.world.pass(5);
  await s.world.edit(s.task, { remarks: 'Live' });
  await s.world.pass(0.5);
  assert.equal(s.view(s.task).remarks, 'Live');
  assert.equal(s.phone.link.sent(/refresh/).length, 1);
});

scenario('an unchanged list is a 304', async s => {
  s.phone.foreground();
  await s.world.pass(3);
  assert.equal(s.phone.link.sent(/status=active/).at(-1).status, 304);
});

scenario('with the stream blocked, a pull gives the same screens', async s => {
  const third = await s.world.addTask(s.agent);
  const live = await s.world.addPhone(s.agent);
  await s.tap('syncNow');
  s.phone.link.blocksStream = true;
  s.phone.link.cutStreams();
  await s.world.pass(2);

  await s.world.cancel(s.task);
  await s.world.assign(s.other, null);
  await controlsOf(s.world, live).deliver(third);
  await s.world.edit(await s.world.addTask(s.agent), { remarks: 'New' });
  await s.world.pass(5);
  await s.tap('syncNow');

  const screens = phone =>
    [selectActiveTasks, selectCompletedTasks].map(select =>
      phone.select(select).map(t => [t.id, t.status, t.changedFields]),
    );
  assert.deepEqual(screens(s.phone), screens(live));
  assert.deepEqual(
    screens(s.phone).map(list => list.map(([, status]) => status)),
    [['cancelled', 'assigned'], ['completed']],
  );
});

scenario('an old list moves no task, photo or switch back', async s => {
  await s.world.edit(s.other, { remarks: 'Old' });
  s.phone.link.inject('held reply', { only: /status=active/ });
  s.phone.foreground();
  await s.world.pass(0.5);
  await s.tap('start', s.view(s.task));
  await s.addPhoto(s.task);
  await s.world.assign(s.other, null);
  await s.world.pass(4);

  const shown = () =>
    s.phone
      .select(selectActiveTasks)
      .map(task => `${task.reference} ${task.status} ${task.photos.length}`)
      .join();
  const screens = new Set([shown()]);
  s.phone.onChange.add(() => screens.add(shown()));
  await s.world.pass(10);
  assert.deepEqual([...screens], ['A in_progress 1']);
});

scenario('one event changes one card', async s => {
  const before = [s.view(s.task), s.view(s.other)];
  await s.world.edit(s.task, { remarks: 'Changed' });
  await s.world.pass(2);
  await s.tap('syncNow');
  assert.notEqual(s.view(s.task), before[0]);
  assert.equal(s.view(s.other), before[1]);
});

scenario('a stream that is cut as soon as it opens backs off', async s => {
  for (let seconds = 0; seconds < 300; seconds += 1) {
    s.phone.link.cutStreams();
    await s.world.pass(1);
  }
  const opened = s.phone.link.sent(/events/).length;
  assert.ok(opened < 30, `it was opened ${opened} times`);
});

scenario('a stream that has lasted is reopened at once', async s => {
  for (let round = 0; round < 8; round += 1) {
    await s.world.pass(60);
    s.phone.link.cutStreams();
    await s.world.edit(s.task, { remarks: `Round ${round}` });
    await s.world.pass(2);
    assert.equal(s.view(s.task).remarks, `Round ${round}`);
  }
});

scenario('a last event as the signal goes does not hide its loss', async s => {
  s.phone.link.inject('lost request', { only: /health/ });
  s.phone.reportSignal(false);
  await s.world.edit(s.task, { remarks: 'Just in time' });
  await s.world.pass(2);
  s.phone.link.setCondition('silent');
  await s.world.pass(29);
  assert.equal(s.phone.state().activity.isReachable, false);
});
