// What the agent and the board are told while work cannot go.
import assert from 'node:assert/strict';
import { selectNotices } from '../../../app/src/Store/selectors.js';
import {
  selectStuckWork,
  selectSyncWarning,
  selectTaskSyncState,
} from '../../../app/src/Store/syncSelectors.js';
import { scenario } from './scenario.js';

const warningOn = phone => phone.select(selectSyncWarning)?.kind;

for (const [fault, reason] of Object.entries({
  'portal 403': /firewall.*403/,
  'portal 200': /cannot read/,
  'lost request': /does not get through/,
})) {
  scenario(
    `a Complete that always meets a ${fault} holds nothing back`,
    async s => {
      const only = RegExp(`${s.task.id}/complete`);
      s.phone.link.inject(fault, { only, times: Infinity });
      await s.deliver(s.task);
      await s.world.pass(3);
      await s.deliver(s.other);
      await s.tap('setAvailability', 'online');
      await s.world.pass(120);

      assert.equal((await s.world.readTask(s.other)).status, 'completed');
      const { availability, waiting, stuck } = await s.world.readAgent(s.agent);
      assert.deepEqual([availability, waiting, stuck], ['online', 1, 1]);
      assert.match(s.waiting()[0].delay, reason);
      assert.equal(s.phone.select(selectTaskSyncState, s.task.id), 'failed');
      assert.equal(warningOn(s.phone), undefined);

      s.phone.link.heal();
      await s.world.pass(60);
      assert.equal((await s.world.readTask(s.task)).status, 'completed');
      assert.equal((await s.world.readAgent(s.agent)).stuck, 0);
    },
  );
}

scenario('the list may be out of date while only /health answers', async s => {
  s.phone.link.inject('server 500', { times: Infinity });
  s.phone.link.blocksStream = true;
  s.phone.link.cutStreams();
  const added = await s.world.addTask(s.agent);
  await s.world.pass(60);
  assert.equal(warningOn(s.phone), 'outOfDate');

  s.phone.link.heal();
  await s.world.pass(31);
  assert.equal(warningOn(s.phone), undefined);
  assert.ok(s.view(added));
});

scenario(
  'the board hears of stuck work though no list can be fetched',
  async s => {
    s.phone.link.inject('portal 403', { only: /tasks/, times: Infinity });
    await s.phone.restart();
    await s.tap('start', s.view(s.task));
    await s.world.pass(60);
    assert.equal((await s.world.readAgent(s.agent)).stuck, 1);
    assert.equal(warningOn(s.phone), 'outOfDate');
  },
);

scenario('lost signal is called that, and nothing else', async s => {
  const warnings = new Set();
  s.phone.onChange.add(() => warnings.add(warningOn(s.phone)));
  for (const condition of ['down', 'silent', 'portal 200', 'portal 403']) {
    s.phone.link.setCondition(condition);
    s.phone.foreground();
    await s.tap(s.view(s.task).canStart ? 'start' : 'unstart', s.view(s.task));
    await s.world.pass(200);
    assert.equal(s.phone.select(selectTaskSyncState, s.task.id), 'waiting');
    await s.reconnect();
  }
  assert.deepEqual(warnings, new Set([undefined, 'noConnection']));
});

scenario('a task counts as sent only once its proof has arrived', async s => {
  const state = () => s.phone.select(selectTaskSyncState, s.task.id);
  s.phone.link.inject('server 503', {
    only: /photos|uploads/,
    times: Infinity,
  });
  await s.deliver(s.task);
  assert.equal(state(), 'sending');
  await s.world.cancel(s.task);
  await s.world.pass(60);
  assert.equal(state(), 'failed');
  assert.equal(s.phone.select(selectNotices)[0].isSent, false);

  s.phone.link.heal();
  await s.reconnect();
  assert.equal(state(), 'sent');
  assert.equal(s.phone.select(selectNotices)[0].isSent, true);
});

scenario('work is stuck after five minutes, across a restart', async s => {
  const stuckCount = () => s.phone.select(selectStuckWork)?.count;
  s.phone.setSignal(false);
  await s.deliver(s.task);
  await s.world.pass(200);
  await s.phone.restart();
  await s.world.pass(90);
  assert.equal(stuckCount(), undefined);
  await s.world.pass(20);
  assert.equal(stuckCount(), 3);
  await s.reconnect();
  assert.equal(stuckCount(), undefined);
});
