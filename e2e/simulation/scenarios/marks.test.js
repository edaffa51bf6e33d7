import assert from 'node:assert/strict';
import { scenario } from './scenario.js';

const edit = async (s, fields) => {
  await s.world.edit(s.task, fields);
  await s.world.pass(1);
  return s.view(s.task);
};

scenario('a task is new until opened, and again when given back', async s => {
  const marks = () => [s.task, s.other].map(task => s.view(task).isNew);
  assert.deepEqual(marks(), [true, true]);
  await s.tap('markOpened', s.view(s.task));
  await edit(s, { remarks: 'Ring twice' });
  await s.phone.restart();
  assert.deepEqual(marks(), [false, true]);

  await s.world.assign(s.task, null);
  await s.world.assign(s.task, s.agent);
  await s.tap('start', s.view(s.other));
  await s.world.pass(3);
  assert.deepEqual(marks(), [true, false]);
});

scenario('each edit stays marked until it has been on screen', async s => {
  const drawn = await edit(s, { remarks: 'One', recipientName: 'Mo' });
  await s.tap('markOpened', drawn);
  await s.tap('markSeen', drawn, ['recipientName']);
  await s.phone.restart();
  assert.deepEqual(s.view(s.task).changedFields, ['remarks']);

  await edit(s, { remarks: 'Two' });
  await s.tap('markSeen', drawn, ['remarks']);
  assert.deepEqual(s.view(s.task).changedFields, ['remarks']);
  await s.tap('markSeen', s.view(s.task), ['remarks']);
  assert.deepEqual(s.view(s.task).changedFields, []);
});

const PIN = { lat: 53.4795, lng: -2.2507 };
for (const [place, before, change, expected] of [
  ['recipient', PIN, { ...PIN, address: '1 Quay St' }, null],
  ['recipient', PIN, { ...PIN, lat: 53.5 }, 'recipient'],
  ['recipient', {}, { address: '9 Mill Lane' }, 'recipient'],
  ['recipient', {}, { senderAddress: '2 Dock Road' }, null],
  ['sender', {}, { senderAddress: '2 Dock Road' }, 'sender'],
  ['sender', {}, { address: '9 Mill Lane' }, null],
]) {
  const outcome = expected ? 'changes' : 'leaves';
  scenario(
    `${JSON.stringify(change)} ${outcome} the way to the ${place}`,
    async s => {
      await edit(s, { ...before, senderAddress: '1 Dock Road' });
      await s.tap('start', s.view(s.task));
      await s.tap('setOff', s.task.id, { place });
      await s.world.pass(3);
      assert.equal((await edit(s, change)).destinationChanged, expected);
      await s.tap('setOff', s.task.id, { place });
      assert.equal(s.view(s.task).destinationChanged, null);
    },
  );
}

scenario('an address corrected after a report raises no alarm', async s => {
  await s.tap('setOff', s.task.id);
  await s.tap('reportProblem', s.view(s.task), { reason: 'wrong_address' });
  await s.world.pass(3);
  const shown = await edit(s, { address: '9 Mill Lane' });
  assert.equal(shown.destinationChanged, null);
  assert.deepEqual(shown.changedFields, ['address']);
});

scenario(
  "the admin's stop order arrives at once, and marks nothing",
  async s => {
    const taskIds = [s.other.id, s.task.id];
    await s.world.admin('PUT', `/agents/${s.agent.id}/stops`, { taskIds });
    await s.world.pass(1);
    const { stop, changedFields } = s.view(s.task);
    assert.deepEqual([s.view(s.other).stop, stop, changedFields], [1, 2, []]);
  },
);
