import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFirstAppReadsMessage } from '../testing/firstApp.js';
import {
  answers,
  hasFields,
  idsOf,
  kindsOf,
  madeAgo,
  serverForTests,
  times,
} from '../testing/suite.js';
import { HOUR } from '../times.js';

const server = serverForTests({ accessTokenSeconds: 30 * 24 * 3600 });
const { clock } = server;

// Ana delivers with no signal, the task goes to Bo, and then Ana reconnects.
const deliveredUnheard = async ({ withPhoto = true } = {}) => {
  const { company, agent: ana, task } = await server.withTask();
  const bo = await company.signedInAgent({ name: 'Bo Lind' });
  clock.advance(3 * HOUR);
  const bosTask = await answers(company.assign(task, bo), 200);
  await answers(ana.start(task, madeAgo(2 * HOUR)), 409);
  const photo = withPhoto && (await answers(ana.upload(task), 201));
  const completion = { key: 'c', note: 'In the porch', ...madeAgo(HOUR) };
  await times(2, () => answers(ana.complete(task, completion), 409));
  return { company, ana, bo, task, bosTask, photo };
};

test('the next holder is told once that the task is reported done', async () => {
  const { company, bo, task, bosTask } = await deliveredUnheard();
  const stream = await bo.events('/events', { 'last-event-id': 1 });
  const { data } = await stream.next('task');
  hasFields(data, {
    kind: 'edited',
    actor: 'admin',
    changedFields: ['reportedDone'],
  });
  hasFields(data.task, {
    reportedDone: true,
    status: 'assigned',
    version: bosTask.version + 1,
    photos: [],
  });

  hasFields(await answers(company.check(task), 200), {
    toCheck: [],
    hasLateWork: true,
  });
  assert.equal((await stream.next('task')).data.task.reportedDone, false);
});

test("accepting puts it in the right History, and takes it off the other's phone", async () => {
  const { company, ana, bo, task, bosTask, photo } = await deliveredUnheard();
  await bo.start(bosTask);
  const bosPhoto = await answers(bo.upload(bosTask), 201);
  const stream = await bo.events('/events');

  const accepted = await answers(company.accept(task, ana), 200);
  hasFields(accepted, {
    status: 'completed',
    agentId: ana.id,
    startedAt: clock.iso(-2 * HOUR),
    completedAt: clock.iso(-HOUR),
    completionNote: 'In the porch',
    reportedDone: false,
    toCheck: [],
  });
  assert.deepEqual(idsOf(accepted.photos), [photo.id]);
  assert.deepEqual(kindsOf(accepted).slice(-2), ['reassigned', 'completed']);
  const { lateWork } = await company.readTask(task);
  assert.deepEqual(
    [lateWork.actions, idsOf(lateWork.photos)],
    [[], [bosPhoto.id]],
  );

  assert.equal((await stream.next('task')).data.task.reassigned, true);
  const listOf = async (agent, path) =>
    idsOf((await answers(agent.get(path), 200)).tasks);
  assert.deepEqual(await listOf(ana, '/tasks/history'), [task.id]);
  assert.deepEqual(await listOf(bo, '/tasks/history'), []);
  assert.deepEqual(await listOf(bo, '/tasks'), []);
  await answers(bo.complete(bosTask), 'task_changed');
});

test('accepting needs a late completion, its photo, a fresh page and an open task', async () => {
  const { company, ana, bo, task, bosTask } = await deliveredUnheard({
    withPhoto: false,
  });
  await answers(company.accept(task, bo), 'nothing_to_accept');
  await answers(company.accept(task, ana), 'photo_required');
  await ana.upload(task);
  const { version: baseVersion } = await company.readTask(task);
  await bo.start(bosTask);
  await answers(company.accept(task, ana, { baseVersion }), 'stale_edit');

  const replies = await times(2, () => company.accept(task, ana));
  assert.deepEqual(replies.map(({ body }) => body.code ?? body.status).sort(), [
    'completed',
    'task_closed',
  ]);
});

test("a late problem's photos are not accepted as proof, named or not", async () => {
  for (const isNamed of [true, false]) {
    const { company, agent, task } = await server.withTask();
    const shutDoor = await answers(agent.upload(task), 201);
    await company.assign(task, null);
    clock.advance(2 * HOUR);
    const parcel = await answers(agent.upload(task), 201);
    const photoIds = isNamed ? [shutDoor.id] : undefined;
    await answers(agent.problem(task, { photoIds, ...madeAgo(HOUR) }), 409);
    await answers(agent.complete(task), 409);
    const accepted = await answers(company.accept(task, agent), 200);
    assert.deepEqual(idsOf(accepted.photos), [parcel.id]);
  }
});

test('a task that is completed or cancelled is no longer reported done', async () => {
  const first = await deliveredUnheard();
  assert.equal((await first.bo.deliver(first.bosTask)).reportedDone, false);
  const { company, task } = await deliveredUnheard();
  hasFields(await answers(company.cancel(task), 200), { reportedDone: false });
});

test('a checked task comes back to To check when something new happens', async () => {
  const { company, ana, task } = await deliveredUnheard();
  const toCheck = async () => idsOf(await company.listTasks({ toCheck: true }));
  assert.deepEqual(await toCheck(), [task.id]);
  await company.check(task);
  assert.deepEqual(await toCheck(), []);
  await ana.upload(task);
  assert.deepEqual(await toCheck(), [task.id]);
});

// Each reply is checked against 1.0.0's schemas by serverForTests.
test('a 1.0.0 app can read every message of a day with all the newer changes', async () => {
  const { company, agent: ana, task } = await server.withTask();
  const bo = await company.signedInAgent();
  const streams = await times(2, at => [ana, bo][at].events('/events'));
  for (const change of [
    () => company.setStops(ana, [task]),
    () => ana.start(task),
    () => ana.unstart(task),
    () => ana.upload(task),
    () => ana.problem(task),
    () => company.check(task),
    () => company.assign(task, bo),
    () => ana.upload(task),
    () => ana.complete(task),
    () => company.accept(task, ana),
  ]) {
    await change();
    for (const path of ['/tasks', '/tasks/history', `/tasks/${task.id}`]) {
      await Promise.all([ana.get(path), bo.get(path)]);
    }
  }
  await streams[0].next('task', ({ kind }) => kind === 'completed');
  await streams[1].next('task', event => event.task.reassigned);
  const messages = streams.flatMap(stream => stream.received);
  assert.equal(messages.filter(({ event }) => event === 'task').length, 10);
  messages.forEach(assertFirstAppReadsMessage);
});
