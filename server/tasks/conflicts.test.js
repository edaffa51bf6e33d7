import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  answers,
  idsOf,
  madeAgo,
  serverForTests,
  times,
} from '../testing/suite.js';
import { HOUR } from '../times.js';

const server = serverForTests();
const { clock } = server;
const lateActions = async (company, task) =>
  (await company.readTask(task)).lateWork.actions;

test('work on a cancelled task gets 409, and is kept once as late work', async () => {
  const { company, agent, task } = await server.withTask();
  clock.advance(3 * HOUR);
  await company.cancel(task);
  await times(2, () =>
    answers(agent.start(task, { key: 's', ...madeAgo(2 * HOUR) }), 409),
  );
  const photo = await answers(agent.upload(task), 201);
  const [refusal] = await times(2, () =>
    answers(
      agent.complete(task, { note: 'Left it', ...madeAgo(HOUR) }),
      'task_changed',
    ),
  );

  assert.equal(refusal.message, 'This task was changed by your admin');
  assert.deepEqual(
    { ...refusal.task, seq: refusal.seq },
    (await agent.get(`/tasks/${task.id}`)).body,
  );
  const shown = await company.readTask(task);
  assert.deepEqual(shown, {
    ...shown,
    status: 'cancelled',
    version: 2,
    photos: [],
    hasLateWork: true,
  });
  assert.deepEqual(
    shown.lateWork.actions.map(({ agentId, kind, note, at }) => [
      agentId,
      kind,
      note,
      at,
    ]),
    [
      [agent.id, 'start', null, clock.iso(-2 * HOUR)],
      [agent.id, 'complete', 'Left it', clock.iso(-HOUR)],
    ],
  );
  assert.deepEqual(
    [photo.late, idsOf(shown.lateWork.photos)],
    [true, [photo.id]],
  );
});

for (const key of ['s', undefined]) {
  test(`a Start applied before the cancel is no late work when repeated ${key ? 'with' : 'without'} a key`, async () => {
    const { company, agent, task } = await server.withTask();
    await agent.start(task, { key });
    await company.cancel(task);
    await answers(agent.start(task, { key }), 409);
    assert.deepEqual(await lateActions(company, task), []);
  });
}

test('a former holder only ever sees LostTask, and a stranger nothing', async () => {
  const { company, agent, task } = await server.withTask();
  const [next, stranger] = await times(2, () => company.signedInAgent());
  const { body: handed } = await company.assign(task, next);
  const lost = {
    id: task.id,
    reference: task.reference,
    version: 2,
    reassigned: true,
  };

  await company.edit(handed, {
    reference: 'PRIVATE',
    remarks: 'Gate code 1234',
  });
  await next.deliver(handed);
  assert.deepEqual((await agent.get(`/tasks/${task.id}`)).body, {
    ...lost,
    seq: 2,
  });
  assert.deepEqual((await answers(agent.start(task), 409)).task, lost);
  assert.deepEqual((await answers(agent.complete(task), 409)).task, lost);
  assert.deepEqual((await answers(agent.upload(task), 201)).task, lost);
  assert.deepEqual((await agent.get('/tasks/history')).body.tasks, []);
  await answers(stranger.start(task), 404);
});

test('a task taken away and given back conflicts with work from before only', async () => {
  const { company, agent, task } = await server.withTask();
  await company.assign(task, null);
  const { body: returned } = await company.assign(task, agent);

  const refusal = await answers(agent.start(task, { key: 'old' }), 409);
  assert.deepEqual(
    [refusal.task.status, refusal.task.version],
    ['assigned', 3],
  );
  assert.equal(
    (await agent.upload(task, { baseVersion: task.version })).body.late,
    true,
  );
  assert.equal((await agent.deliver(returned)).status, 'completed');
  await answers(agent.start(task, { key: 'old' }), 409);
  assert.equal((await lateActions(company, task)).length, 1);
});

test('reassigning puts the task back to assigned, and its photos become late work', async () => {
  const { company, agent, task } = await server.withTask();
  const next = await company.signedInAgent();
  await agent.start(task);
  const { body: photo } = await agent.upload(task);
  const handed = await answers(company.assign(task, next), 200);

  assert.deepEqual(handed, {
    ...handed,
    status: 'assigned',
    startedAt: null,
    photos: [],
    hasLateWork: true,
  });
  assert.deepEqual(idsOf((await company.readTask(task)).lateWork.photos), [
    photo.id,
  ]);
  assert.deepEqual((await agent.get('/tasks')).body.tasks, []);
  await next.start(handed);
  await answers(next.complete(handed), 'photo_required');
  await answers(next.get(photo.storageUrl), 404);
  await answers(agent.get(photo.storageUrl), 200);
});

test('of a Complete and a cancel at the same moment, exactly one wins', async () => {
  const { company, agent } = await server.withTask();
  await times(10, async () => {
    const task = await company.addTask({ agentId: agent.id });
    await agent.start(task);
    await agent.upload(task);
    const replies = await Promise.all([
      agent.complete(task),
      company.cancel(task),
    ]);
    const { status, hasLateWork } = await company.readTask(task);
    assert.deepEqual(
      [...replies.map(reply => reply.status), hasLateWork],
      status === 'completed' ? [200, 422, false] : [409, 200, true],
    );
  });
});

test('tasks swapped between two busy agents all arrive, each with its own seq', async () => {
  const { company, agent: first } = await server.withTask();
  const second = await company.signedInAgent();
  const pair = [first, second];
  const tasks = await times(20, index =>
    company.addTask({ agentId: pair[index % 2].id }),
  );
  await times(20, index =>
    answers(company.assign(tasks[index], pair[1 - (index % 2)]), 200),
  );
  const { tasks: held, seq } = (await second.get('/tasks')).body;
  assert.deepEqual([held.length, seq], [10, 30]);
});
