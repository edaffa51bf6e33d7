import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  answers,
  kindsOf,
  madeAgo,
  refusesFields,
  serverForTests,
  times,
} from '../testing/suite.js';
import { HOUR } from '../times.js';

const server = serverForTests();
const { clock } = server;
const NO_LATE_WORK = { actions: [], photos: [] };

test('Start, photo and Complete all apply from one base version', async () => {
  const { agent, task } = await server.withTask();
  const started = await answers(agent.start(task), 200);
  const photo = await answers(agent.upload(task, { baseVersion: 1 }), 201);
  const done = await answers(agent.complete(task, { note: 'With Ben' }), 200);

  assert.deepEqual(
    [task, started, photo.task, done].map(one => [one.status, one.version]),
    [
      ['assigned', 1],
      ['in_progress', 2],
      ['in_progress', 2],
      ['completed', 3],
    ],
  );
  assert.deepEqual([started.seq, photo.seq, done.seq], [2, 3, 4]);
  assert.deepEqual(kindsOf(done), [
    'created',
    'assigned',
    'started',
    'completed',
  ]);
  assert.equal(done.completionNote, 'With Ben');
  assert.deepEqual(await answers(agent.get(`/tasks/${task.id}`), 200), done);
});

test('Complete needs a start and a photo, and a refused key can be used again', async () => {
  const { agent, task } = await server.withTask();
  await answers(agent.complete(task, { key: 'c' }), 'not_started');
  await agent.start(task);
  await answers(agent.complete(task, { key: 'c' }), 'photo_required');
  await agent.upload(task);
  await refusesFields(agent.complete(task, { note: '📦'.repeat(501) }), 'note');
  const done = await answers(
    agent.complete(task, { key: 'c', note: '📦'.repeat(500) }),
    200,
  );
  assert.equal(done.status, 'completed');
});

test('concurrent and late repeats apply once, and answer from the present', async () => {
  const { company, agent, task } = await server.withTask();
  await times(5, () => answers(agent.start(task, { key: 's' }), 200));
  await agent.upload(task);
  await times(5, () => answers(agent.complete(task, { key: 'c' }), 200));
  await server.restart();
  const done = await answers(agent.start(task, { key: 's' }), 200);
  assert.deepEqual([done.status, done.version, done.seq], ['completed', 3, 4]);
  assert.deepEqual((await company.readTask(task)).lateWork, NO_LATE_WORK);
});

test('a step already taken is 200, and only a Complete under a new key is late work', async () => {
  const { company, agent, task } = await server.withTask();
  const done = await agent.deliver(task, { note: 'First' });
  const again = [
    agent.start(task),
    agent.start(task, { key: 's' }),
    agent.complete(task, { note: 'No key' }),
    agent.complete(task, { note: 'Second phone', key: 'c' }),
    agent.complete(task, { note: 'Second phone', key: 'c' }),
  ];
  for (const call of again) {
    assert.deepEqual(await answers(call, 200), done);
  }
  const { actions } = (await company.readTask(task)).lateWork;
  assert.deepEqual(
    actions.map(({ kind, note }) => [kind, note]),
    [['complete', 'Second phone']],
  );
});

test('done at 10:00 and synced at 12:00 shows both, with the phone years wrong', async () => {
  const { agent, task } = await server.withTask();
  clock.advance(5 * HOUR);
  await agent.start(task, madeAgo(3 * HOUR + 123));
  await agent.upload(task, madeAgo(2.5 * HOUR));
  const done = await answers(agent.complete(task, madeAgo(2 * HOUR)), 200);
  assert.equal(done.startedAt, clock.iso(-3 * HOUR - 123));
  assert.equal(done.photos[0].takenAt, clock.iso(-2.5 * HOUR));
  assert.equal(done.completedAt, clock.iso(-2 * HOUR));
  const { at, receivedAt } = done.events.at(-1);
  assert.deepEqual([at, receivedAt], [done.completedAt, clock.iso()]);
});

test("a time is never in the future or before the task's previous step", async () => {
  const { company, agent, task } = await server.withTask();
  const [second, third] = await times(2, () =>
    company.addTask({ agentId: agent.id }),
  );
  clock.advance(HOUR);
  const startedAt = async (one, sent) =>
    (await agent.start(one, sent)).body.startedAt;
  assert.equal(await startedAt(task, madeAgo(9 * HOUR)), task.createdAt);
  assert.equal(await startedAt(second, madeAgo(-HOUR)), clock.iso());
  assert.equal(
    await startedAt(third, { occurredAt: task.createdAt }),
    clock.iso(),
  );
  clock.advance(HOUR);
  const done = await agent.deliver(second, madeAgo(9 * HOUR));
  assert.equal(done.completedAt, done.startedAt);
});

test('an edit is no conflict, but delivering to an old address is flagged', async () => {
  const { company, agent, task: remarked } = await server.withTask();
  const [moved, pinned, seen] = await times(3, () =>
    company.addTask({ agentId: agent.id }),
  );
  await company.edit(remarked, { remarks: 'Side door' });
  await company.edit(moved, { address: '9 Mill Lane' });
  await company.edit(pinned, { lat: 53.8, lng: -1.5 });
  const { body: latest } = await company.edit(seen, { address: '9 Mill Lane' });

  const flags = [];
  for (const task of [remarked, moved, pinned, latest]) {
    await agent.deliver(task);
    flags.push((await company.readTask(task)).staleLocation);
  }
  assert.deepEqual(flags, [false, true, true, false]);
  const edit = (await company.readTask(moved)).events[2];
  assert.deepEqual(
    [edit.previous, edit.actorName],
    [{ address: moved.address }, company.email],
  );
});
