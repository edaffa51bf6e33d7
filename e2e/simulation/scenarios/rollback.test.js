// The server's data goes back to an earlier day, and the phone's does not.
import assert from 'node:assert/strict';
import { cp, rename, rm } from 'node:fs/promises';
import {
  selectActiveTasks,
  selectAvailability,
  selectCompletedTasks,
} from '../../../app/src/Store/selectors.js';
import { selectStrandedWork } from '../../../app/src/Store/syncSelectors.js';
import { controlsOf, scenario } from './scenario.js';

// Each gives a function that takes the server back to now.
const takeSnapshot = async ({ world: { server, pass }, phone }) => {
  const { dataDir } = server;
  const copy = `${dataDir}-snapshot`;
  await server.restart(() => cp(dataDir, copy, { recursive: true }));
  await pass(3);
  return async () => {
    phone.setSignal(false);
    await server.restart(() =>
      rm(dataDir, { recursive: true }).then(() => rename(copy, dataDir)),
    );
  };
};
const takeBackup = async s => {
  await s.world.server.backUp();
  return async () => {
    await s.world.restoreServer();
    await s.reconnect();
    await s.phone.signIn(s.agent);
  };
};

const references = (phone, selector) =>
  phone
    .select(selector)
    .map(({ reference }) => reference)
    .sort();

// Since the snapshot, the phone has seen six changes.
for (const [position, edits] of Object.entries({
  'behind the phone': 0,
  'level with the phone': 5,
  'past the phone': 9,
})) {
  scenario(`a rollback is noticed with the server ${position}`, async s => {
    const rollBack = await takeSnapshot(s);
    await s.world.addTask(s.agent, { reference: 'Lost' });
    await s.tap('setAvailability', 'online');
    await s.tap('start', s.view(s.other));
    await s.deliver(s.task);
    await s.world.pass(5);
    await s.tap('syncNow');
    const seqBefore = s.phone.state().work.saved.listSeq;

    await rollBack();
    const added = await s.world.addTask(s.agent, { reference: 'New' });
    for (let count = 0; count < edits; count += 1) {
      await s.world.edit(added, { remarks: `Edit ${count}` });
    }
    assert.ok((await s.world.readTask(added)).notOnPhone);
    await s.reconnect();
    assert.equal(s.phone.state().work.saved.listSeq, seqBefore + edits - 5);
    assert.deepEqual(references(s.phone, selectActiveTasks), ['A', 'B', 'New']);
    assert.deepEqual(references(s.phone, selectCompletedTasks), []);
    assert.equal(s.view(s.other).status, 'assigned');
    assert.equal(s.phone.select(selectAvailability).availability, 'offline');
    assert.equal((await s.world.readTask(added)).notOnPhone, false);

    await s.world.edit(added, { remarks: 'Live again' });
    await s.tap('start', s.view(s.other));
    await s.world.pass(1);
    assert.equal(s.view(added).remarks, 'Live again');
    assert.equal((await s.world.readTask(s.other)).status, 'in_progress');
  });
}

for (const [how, prepare] of Object.entries({
  rollback: takeSnapshot,
  restore: takeBackup,
})) {
  scenario(
    `a Start lost in a ${how} goes again, with its own time`,
    async s => {
      const goBack = await prepare(s);
      await s.tap('start', s.view(s.task));
      const startedAt = s.world.clock.now();
      await s.world.pass(300);
      s.phone.setSignal(false);
      await s.addPhoto(s.task);
      await s.tap('complete', s.view(s.task), 'Handed over');
      await goBack();
      await s.reconnect();

      const truth = await s.world.readTask(s.task);
      assert.deepEqual(
        [truth.completionNote, truth.photos.length],
        ['Handed over', 1],
      );
      assert.ok(Math.abs(Date.parse(truth.startedAt) - startedAt) < 1000);
      assert.deepEqual([s.waiting(), s.notices()], [[], []]);
      assert.equal(s.view(s.task).status, 'completed');
    },
  );

  scenario(
    `work on a task lost in a ${how} stays, and shows as stuck`,
    async s => {
      const goBack = await prepare(s);
      const lost = await s.world.addTask(s.agent, { reference: 'Lost' });
      await s.world.pass(3);
      s.phone.setSignal(false);
      await s.deliver(lost, 'Handed over');
      await goBack();
      await s.reconnect(30);
      await s.phone.restart();
      await s.world.pass(30);

      const [{ reference, actions, photos }] =
        s.phone.select(selectStrandedWork);
      assert.deepEqual(
        [reference, actions.at(-1).payload.note],
        ['Lost', 'Handed over'],
      );
      assert.match(await s.tap('photoUri', photos[0]), /^file:/);
      assert.equal((await s.world.readAgent(s.agent)).stuck, 3);

      await s.tap('discardWork', lost.id);
      await s.world.pass(3);
      assert.deepEqual([s.waiting(), s.phone.files.size], [[], 0]);
      assert.equal((await s.world.readAgent(s.agent)).stuck, 0);
    },
  );
}

scenario(
  'a Complete arrives though the other phone undid its Start',
  async s => {
    const second = controlsOf(s.world, await s.world.addPhone(s.agent));
    await s.world.pass(3);
    await second.tap('start', second.view(s.task));
    await s.world.pass(3);
    s.phone.setSignal(false);
    await second.tap('unstart', second.view(s.task));
    await s.world.pass(3);
    await s.addPhoto(s.task);
    await s.tap('complete', s.view(s.task), '');
    await s.reconnect();
    const { events } = await s.world.readTask(s.task);
    assert.deepEqual(
      events.slice(-2).map(event => [event.kind, event.timeIsApproximate]),
      [
        ['started', true],
        ['completed', false],
      ],
    );
  },
);

scenario(
  'work on a lost assignment goes once the task is given again',
  async s => {
    const task = await s.world.addTask({ id: null });
    const restore = await takeBackup(s);
    await s.world.assign(task, s.agent);
    await s.world.pass(3);
    await s.tap('start', s.view(task));
    await s.addPhoto(task);
    await s.world.pass(3);
    s.phone.setSignal(false);
    await s.tap('complete', s.view(task), 'Handed over');
    await restore();
    await s.world.pass(30);
    assert.equal(s.phone.select(selectStrandedWork)[0].photos.length, 1);
    assert.deepEqual(
      [s.view(task), (await s.world.readTask(task)).version],
      [undefined, 1],
    );

    await s.world.assign(task, s.agent);
    await s.world.pass(10);
    const { completionNote, photos } = await s.world.readTask(task);
    assert.deepEqual([completionNote, photos.length], ['Handed over', 1]);
  },
);

scenario('work that can still be sent is not discarded', async s => {
  s.phone.setSignal(false);
  await s.deliver(s.task);
  await s.tap('discardWork', s.task.id);
  assert.equal(s.waiting().length, 3);
});

for (const [what, status] of Object.entries({
  'with its Complete waiting': 'completed',
  'on a task that is still open': 'in_progress',
})) {
  scenario(`a photo lost in a rollback goes again, ${what}`, async s => {
    await s.tap('start', s.view(s.task));
    await s.world.pass(3);
    const rollBack = await takeSnapshot(s);
    const { id } = await s.addPhoto(s.task);
    await s.world.pass(3);
    await rollBack();
    assert.deepEqual((await s.world.readTask(s.task)).photos, []);
    if (status === 'completed') {
      await s.tap('complete', s.view(s.task), '');
    }
    // The Complete is refused before the list shows the rollback.
    s.phone.link.inject('held reply', { forMs: 1000, only: /^GET \/tasks\?/ });
    await s.reconnect(15);
    const truth = await s.world.readTask(s.task);
    assert.deepEqual([truth.status, truth.photos[0].id], [status, id]);
  });
}

scenario(
  'a confirmed photo of a lost task stays with its stranded work',
  async s => {
    const goBack = await takeBackup(s);
    const lost = await s.world.addTask(s.agent);
    await s.world.pass(3);
    await s.tap('start', s.view(lost));
    await s.addPhoto(lost);
    await s.world.pass(3);
    s.phone.setSignal(false);
    await s.tap('complete', s.view(lost), '');
    await goBack();
    await s.world.pass(10);
    const [{ photos }] = s.phone.select(selectStrandedWork);
    assert.match(await s.tap('photoUri', photos[0]), /^file:/);
  },
);

scenario(
  'a lost Start goes again though the restored task changed hands',
  async s => {
    await s.world.server.backUp();
    await s.tap('start', s.view(s.task));
    await s.world.pass(3);
    s.phone.setSignal(false);
    await s.addPhoto(s.task);
    await s.tap('complete', s.view(s.task), '');
    await s.world.restoreServer();
    await s.world.assign(s.task, null);
    await s.world.assign(s.task, s.agent);
    await s.reconnect();
    await s.phone.signIn(s.agent);
    await s.world.pass(10);
    assert.deepEqual(s.waiting(), []);
  },
);
