import assert from 'node:assert/strict';
import {
  selectActiveTasks,
  selectCompletedTasks,
  selectIsReachable,
} from '../../../app/src/Store/selectors.js';
import { MESSAGES } from '../../../contract/messages.js';
import { MADE_UP } from '../world/simulatedLink.js';
import { controlsOf, scenario } from './scenario.js';

const kinds = task => task.events.map(event => event.kind);
const DELIVERED = ['created', 'assigned', 'started', 'completed'];
const HOUR_MS = 3_600_000;

scenario('Start, photo and Complete made offline all apply', async s => {
  s.phone.setSignal(false);
  await s.deliver(s.task);
  await s.world.pass(600);
  assert.equal(s.phone.select(selectIsReachable), false);
  const [pending] = s.phone.select(selectCompletedTasks);
  assert.deepEqual([pending.id, pending.isPending], [s.task.id, true]);

  await s.reconnect();
  const truth = await s.world.readTask(s.task);
  assert.deepEqual(kinds(truth), DELIVERED);
  assert.equal(truth.completionNote, 'Left with the porter');
  assert.equal(truth.photos.length, 1);
  assert.deepEqual([s.view(s.task).isPending, s.notices()], [false, []]);
});

scenario('an edit meanwhile lets the work apply, and is marked', async s => {
  s.phone.setSignal(false);
  await s.deliver(s.task);
  for (const task of [s.task, s.other]) {
    await s.world.edit(task, { remarks: 'Ring twice' });
  }
  await s.reconnect();
  assert.equal((await s.world.readTask(s.task)).status, 'completed');
  assert.deepEqual(s.view(s.other).changedFields, ['remarks']);
  await s.tap('markSeen', s.view(s.other));
  await s.phone.restart();
  assert.deepEqual(s.view(s.other).changedFields, []);
});

scenario('a delivery to an address since corrected is flagged', async s => {
  s.phone.setSignal(false);
  await s.deliver(s.task);
  await s.world.edit(s.task, { address: '9 Mill Lane' });
  await s.reconnect();
  const truth = await s.world.readTask(s.task);
  assert.deepEqual([truth.status, truth.staleLocation], ['completed', true]);
});

const TAKEN_AWAY = {
  cancelled: [(world, task) => world.cancel(task), ['cancelled']],
  reassigned: [(world, task) => world.assign(task, null), []],
  'taken and given back': [
    async (world, task, agent) => {
      await world.assign(task, null);
      await world.assign(task, agent);
    },
    ['assigned'],
  ],
};
for (const [how, [takeAway, cards]] of Object.entries(TAKEN_AWAY)) {
  scenario(`work on a task ${how} is told once and kept as late`, async s => {
    s.phone.setSignal(false);
    await s.deliver(s.task);
    await takeAway(s.world, s.task, s.agent);
    s.phone.link.inject('lost request', { only: /photos/ });
    await s.reconnect();
    await s.phone.restart();
    assert.deepEqual(s.notices(), [MESSAGES.taskChanged]);
    await s.tap('dismissNotice', s.task.id);
    await s.world.pass(60);

    assert.deepEqual([s.waiting(), s.notices()], [[], []]);
    const shown = s.phone
      .select(selectActiveTasks)
      .filter(({ id }) => id === s.task.id);
    assert.deepEqual(
      shown.map(({ status }) => status),
      cards,
    );
    const { lateWork } = await s.world.readTask(s.task);
    assert.deepEqual(
      lateWork.actions.map(({ kind, note }) => [kind, note]).sort(),
      [
        ['complete', 'Left with the porter'],
        ['start', null],
      ],
    );
    assert.equal(lateWork.photos.length, 1);
  });
}

scenario('a Confirm just after a cancel is kept as late work', async s => {
  await s.tap('start', s.view(s.task));
  await s.addPhoto(s.task);
  await s.world.pass(3);
  const seen = s.view(s.task);
  await s.world.cancel(s.task);
  await s.world.pass(3);
  await s.tap('complete', seen, 'Handed over');
  await s.world.pass(3);
  const { lateWork } = await s.world.readTask(s.task);
  assert.equal(lateWork.actions[0].note, 'Handed over');
  assert.deepEqual(s.notices(), [MESSAGES.taskChanged]);
});

scenario('a cancelled card stays until it is dismissed', async s => {
  const ids = () => s.phone.select(selectActiveTasks).map(({ id }) => id);
  await s.world.cancel(s.task);
  await s.world.pass(3);
  await s.phone.restart();
  await s.world.pass(3);
  assert.ok(ids().includes(s.task.id));
  await s.tap('dismissCard', s.task.id);
  await s.phone.restart();
  await s.world.pass(3);
  assert.deepEqual(ids(), [s.other.id]);
});

scenario('lost replies leave one event, one photo and no message', async s => {
  for (const only of [/start/, /photos/, /complete/]) {
    s.phone.link.inject('lost reply', { only });
  }
  await s.deliver(s.task);
  await s.world.pass(30);
  const truth = await s.world.readTask(s.task);
  assert.equal(s.phone.link.sent(/^POST \/tasks|uploads/).length, 6);
  assert.deepEqual(kinds(truth), DELIVERED);
  assert.equal(truth.photos.length, 1);
  assert.deepEqual(truth.lateWork, { actions: [], photos: [] });
  assert.deepEqual([s.waiting(), s.notices()], [[], []]);
});

scenario('Confirm tapped five times is one action', async s => {
  await s.tap('start', s.view(s.task));
  await s.addPhoto(s.task);
  const seen = s.view(s.task);
  const confirm = () => s.phone.session().complete(seen, '');
  await s.phone.finish(Promise.all([1, 2, 3, 4].map(confirm)));
  await s.world.pass(5);
  await s.phone.finish(confirm());
  await s.world.pass(5);
  assert.equal(s.phone.link.sent(/complete/).length, 1);
});

scenario('a further Confirm once the first has synced is none', async s => {
  await s.deliver(s.task);
  await s.world.pass(5);
  await s.tap('complete', s.view(s.task), 'Left with the porter');
  await s.world.pass(5);
  assert.equal((await s.world.readTask(s.task)).hasLateWork, false);
});

scenario(
  "a Confirm just after the other phone's is kept as late work",
  async s => {
    await s.tap('start', s.view(s.task));
    await s.addPhoto(s.task);
    const second = controlsOf(s.world, await s.world.addPhone(s.agent));
    await s.world.pass(3);
    await second.tap('complete', second.view(s.task), 'First');
    await s.world.pass(3);
    await s.tap('complete', s.view(s.task), 'Second');
    await s.world.pass(3);
    const { completionNote, lateWork } = await s.world.readTask(s.task);
    assert.deepEqual(
      [completionNote, lateWork.actions.map(({ note }) => note)],
      ['First', ['Second']],
    );
  },
);

for (const condition of ['silent', ...Object.keys(MADE_UP)]) {
  scenario(`${condition}: work stays queued, and nobody is out`, async s => {
    s.phone.link.setCondition(condition);
    await s.deliver(s.task);
    await s.world.pass(3600);
    assert.ok(s.phone.session());
    assert.deepEqual(
      s.waiting().map(item => [item.kind, item.refusal]),
      ['start', 'photo', 'complete'].map(kind => [kind, null]),
    );
    await s.reconnect(20);
    assert.deepEqual(kinds(await s.world.readTask(s.task)), DELIVERED);
  });
}

scenario('actions go in order, and three 5xx let other tasks pass', async s => {
  s.phone.link.inject('server 500', { times: 99, only: RegExp(s.task.id) });
  await s.tap('start', s.view(s.task));
  await s.tap('start', s.view(s.other));
  await s.world.pass(10);
  const order = s.phone.link.sent(/start/).map(({ url }) => url.split('/')[2]);
  assert.deepEqual(order.slice(0, 4), [
    ...Array(3).fill(s.task.id),
    s.other.id,
  ]);
  assert.match(s.waiting()[0].delay, /server has a problem/);
  s.phone.link.heal();
  await s.world.pass(31);
  assert.deepEqual(s.waiting(), []);
});

scenario('a refused action waits for Retry or Discard, alone', async s => {
  await s.tap('start', s.view(s.task));
  await s.tap('complete', s.view(s.task), 'No photo');
  await s.deliver(s.other);
  await s.world.pass(120);
  await s.phone.restart();
  const refused = s.waiting().find(({ refusal }) => refusal);
  assert.equal(refused.refusal.code, 'photo_required');
  assert.equal(s.view(s.task).status, 'in_progress');
  assert.equal((await s.world.readTask(s.other)).status, 'completed');

  const tries = () => s.phone.link.sent(RegExp(`${s.task.id}/complete`)).length;
  assert.equal(tries(), 1);
  await s.tap('retry', refused.id);
  await s.world.pass(3);
  assert.equal(tries(), 2);
  await s.tap('discard', refused.id);
  assert.deepEqual(s.waiting(), []);

  await s.deliver(s.task);
  await s.world.pass(5);
  assert.equal((await s.world.readTask(s.task)).status, 'completed');
});

scenario('an action that was not refused cannot be discarded', async s => {
  s.phone.setSignal(false);
  await s.tap('start', s.view(s.task));
  await s.tap('discard', s.waiting()[0].id);
  assert.equal(s.waiting().length, 1);
});

scenario('work keeps its own time though the clock is years wrong', async s => {
  s.phone.clockOffsetMs = -5 * 365 * 24 * HOUR_MS;
  s.phone.setSignal(false);
  await s.deliver(s.task);
  const doneAt = s.world.clock.now();
  await s.world.clock.advance(2 * HOUR_MS);
  await s.reconnect();
  const { at, receivedAt } = (await s.world.readTask(s.task)).events.at(-1);
  assert.ok(Math.abs(Date.parse(at) - doneAt) < 1000);
  assert.ok(Math.abs(Date.parse(receivedAt) - doneAt - 2 * HOUR_MS) < 5000);
});

for (let writes = 1; writes <= 14; writes += 1) {
  scenario(`a kill after write ${writes} of a sync loses nothing`, async s => {
    s.phone.setSignal(false);
    await s.deliver(s.task);
    await s.deliver(s.other);
    s.phone.writesBeforeKill = writes;
    await s.reconnect();
    assert.equal(s.phone.isRunning(), false);
    await s.phone.boot();
    await s.world.pass(10);
    for (const task of [s.task, s.other]) {
      const truth = await s.world.readTask(task);
      assert.deepEqual([kinds(truth), truth.photos.length], [DELIVERED, 1]);
      assert.equal(truth.hasLateWork, false);
    }
    assert.deepEqual([s.waiting(), s.phone.files.size], [[], 0]);
  });
}
