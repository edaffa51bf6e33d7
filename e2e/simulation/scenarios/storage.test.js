import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { FORMAT } from '../../../app/src/Store/documents.js';
import {
  selectActiveTasks,
  selectCompletedTasks,
  selectPreferences,
  selectWaitingItems,
} from '../../../app/src/Store/selectors.js';
import { uniquePhoto } from '../world/createWorld.js';
import { scenario } from './scenario.js';

scenario('an action is on disk before it shows', async s => {
  const sightings = [];
  s.phone.onChange.add(() => {
    const [item] = s.waiting();
    if (item) {
      sightings.push([...s.phone.disk.values()].join().includes(item.id));
    }
  });
  await s.tap('start', s.view(s.task));
  assert.deepEqual([...new Set(sightings)], [true]);
});

scenario('a full phone refuses a tap, and says so', async s => {
  s.phone.isFull = true;
  await assert.rejects(s.tap('start', s.view(s.task)), /could not save/);
  assert.equal(s.view(s.task).status, 'assigned');
  assert.ok(s.phone.state().activity.cannotSave);
  s.phone.isFull = false;
  await s.tap('start', s.view(s.task));
  assert.equal(s.phone.state().activity.cannotSave, false);
});

scenario('a reply that cannot be saved leaves its action queued', async s => {
  await s.tap('start', s.view(s.task));
  s.phone.isFull = true;
  await s.world.pass(10);
  assert.equal(s.waiting().length, 1);
  s.phone.isFull = false;
  await s.world.pass(31);
  assert.deepEqual([s.waiting(), s.view(s.task).status], [[], 'in_progress']);
  assert.ok(s.phone.errors.splice(0).length > 0);
});

scenario('a damaged queue is set aside with its photos', async s => {
  s.phone.setSignal(false);
  await s.deliver(s.task);
  const key = `queue/${s.agent.id}`;
  const damaged = s.phone.disk.get(key).slice(0, -20);
  s.phone.disk.set(key, damaged);
  await s.phone.restart();
  await s.reconnect();
  await s.deliver(s.other);
  await s.world.pass(5);
  await s.phone.signOut();
  await s.phone.signIn(s.agent);
  assert.ok([...s.phone.disk.values()].includes(damaged));
  assert.equal(s.phone.files.size, 1);
  assert.match(s.notices()[0], /damaged/);
});

scenario('a drafted note stays only while its task is open', async s => {
  const drafts = () => s.phone.select(selectPreferences).noteDrafts;
  await s.tap('draftNote', s.task.id, 'Left with');
  await s.tap('draftNote', s.other.id, 'x'.repeat(3_000_000));
  await s.deliver(s.task);
  await s.phone.restart();
  await s.world.pass(3);
  assert.deepEqual(drafts(), { [s.other.id]: 'x'.repeat(5000) });

  await s.world.cancel(s.other);
  await s.phone.restart();
  await s.world.pass(3);
  assert.deepEqual(drafts(), {});
});

scenario('damaged saved tasks are fetched again', async s => {
  s.phone.disk.set(`saved/${s.agent.id}/${s.task.id}`, '{');
  await s.phone.restart();
  await s.world.pass(3);
  assert.equal(s.phone.select(selectActiveTasks).length, 2);
});

for (const part of ['queue', 'saved', 'preferences', 'phone']) {
  scenario(`a newer format of ${part} is refused, untouched`, async s => {
    const key = part === 'phone' ? part : `${part}/${s.agent.id}`;
    s.phone.kill();
    s.phone.disk.set(key, JSON.stringify({ format: FORMAT + 1, data: {} }));
    const before = structuredClone([s.phone.disk, s.phone.keychain]);
    await s.phone.boot();
    await s.world.pass(60);
    assert.match(s.phone.state().session.problem, /newer version/);
    assert.deepEqual([s.phone.disk, s.phone.keychain], before);
    assert.equal(s.phone.errors.splice(0).length, 1);
  });
}

scenario('every task and a page of History open with no signal', async s => {
  for (let count = 0; count < 22; count += 1) {
    const task = await s.world.addTask(s.agent);
    await s.world.pass(1);
    await s.deliver(task);
    await s.world.pass(2);
  }
  await s.phone.signOut();
  await s.phone.signIn(s.agent);
  await s.world.pass(3);
  s.phone.setSignal(false);
  await s.phone.restart();
  assert.equal(s.view(s.task).address, '1 Quay Street');
  const completedCount = () => s.phone.select(selectCompletedTasks).length;
  assert.equal(completedCount(), 20);

  await s.reconnect();
  const leaveHistory = s.phone.session().keepOldTasks();
  await s.tap('loadHistory', { page: 2 });
  await s.tap('syncNow');
  assert.equal(completedCount(), 22);
  leaveHistory();
  await s.tap('syncNow');
  assert.equal(completedCount(), 20);
});

const FORMAT_1 = readFileSync(
  new URL('phone-format-1.json', import.meta.url),
  'utf8',
);

const bootFrom = async ({ phone, world }, stored) => {
  phone.kill();
  for (const [part, entries] of Object.entries(stored)) {
    phone[part].clear();
    Object.entries(entries).forEach(entry => phone[part].set(...entry));
  }
  phone.setSignal(false);
  await phone.boot();
  await world.pass(1);
};

const storedUnder = (disk, isWanted) =>
  Object.entries(disk)
    .map(([key, text]) => ({ key, data: JSON.parse(text).data }))
    .find(({ data }) => isWanted(data));

scenario('a phone that stored format 1 opens whole', async s => {
  await bootFrom(s, JSON.parse(FORMAT_1));
  assert.deepEqual(
    s.phone.select(selectWaitingItems).map(({ kind }) => kind),
    ['availability', 'start', 'removePhoto', 'photo', 'complete'],
  );
  const [done] = s.phone.select(selectCompletedTasks);
  assert.deepEqual(
    [done.reference, done.completionNote, done.photos.length],
    ['A', 'Left with the porter', 1],
  );
  assert.equal(s.phone.select(selectActiveTasks)[0].reference, 'B');
  assert.equal(s.phone.select(selectPreferences).navigationApp, 'waze');
  assert.equal(s.phone.files.size, 1);
});

scenario('the marks of format 1 are kept', async s => {
  const stored = JSON.parse(FORMAT_1);
  const { key, data } = storedUnder(
    stored.disk,
    ({ task }) => task?.reference === 'B',
  );
  const { task } = data;
  for (const field of ['remarks', 'address']) {
    const edit = { id: randomUUID(), kind: 'edited', changedFields: [field] };
    task.events.push({ ...task.events[0], ...edit });
  }
  data.seenEvents = task.events.length - 1;
  data.headedTo = JSON.stringify(['9 Mill Lane', null, null]);
  stored.disk[key] = JSON.stringify({ format: 1, data });
  await bootFrom(s, stored);
  await s.phone.restart();

  const { isNew, changedFields, destinationChanged } = s.view(task);
  assert.deepEqual(
    [isNew, changedFields, destinationChanged],
    [false, ['address'], 'recipient'],
  );
});

scenario('work queued in format 1 is sent', async s => {
  const { key, data } = storedUnder(
    JSON.parse(FORMAT_1).disk,
    ({ actions }) => actions,
  );
  const [{ taskId, assignmentId }] = data.photos;
  const { disk, files } = JSON.parse(
    FORMAT_1.replaceAll(key.split('/')[1], s.agent.id)
      .replaceAll(taskId, s.task.id)
      .replaceAll(assignmentId, s.view(s.task).assignmentId),
  );
  await bootFrom(s, {
    disk: { ...disk, phone: s.phone.disk.get('phone') },
    files: { [Object.keys(files)[0]]: uniquePhoto() },
  });
  await s.reconnect();

  const { completionNote, photos } = await s.world.readTask(s.task);
  assert.deepEqual(
    [completionNote, photos.length],
    ['Left with the porter', 1],
  );
  assert.equal((await s.world.readAgent(s.agent)).availability, 'online');
  assert.deepEqual([s.waiting(), s.notices()], [[], []]);
});
