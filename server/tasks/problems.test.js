import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { stepOfEvent } from '../../contract/taskSteps.js';
import {
  answers,
  hasFields,
  idsOf,
  madeAgo,
  refusesFields,
  serverForTests,
  times,
} from '../testing/suite.js';
import { DAY, HOUR, MINUTE, SECOND } from '../times.js';

const server = serverForTests({ accessTokenSeconds: 30 * 24 * 3600 });
const { clock } = server;
const stepsOf = task =>
  task.events.flatMap(event => stepOfEvent(event)?.kind ?? []);

test('a problem leaves the task with its agent, waiting for the office', async () => {
  const { company, agent, task } = await server.withTask();
  await agent.start(task);
  clock.advance(HOUR);
  const report = { note: 'Rang twice', ...madeAgo(10 * MINUTE) };
  const reported = await answers(agent.problem(task, report), 200);
  hasFields(reported, {
    status: 'assigned',
    agentId: agent.id,
    hasOpenProblem: true,
    startedAt: null,
    version: 3,
  });
  hasFields(reported.problems[0], {
    reason: 'nobody_home',
    note: 'Rang twice',
    at: clock.iso(-10 * MINUTE),
  });
  hasFields(reported.events.at(-1), { kind: 'assigned', actor: 'agent' });
  assert.deepEqual(stepsOf(reported), ['start', 'problem']);
  const [listed] = await company.listTasks({ toCheck: true });
  hasFields(listed, { id: task.id, toCheck: ['problem'] });
});

test('a problem needs a known reason, and "other" needs a note', async () => {
  const { agent, task } = await server.withTask();
  await refusesFields(agent.problem(task, { reason: 'rain' }), 'reason');
  await refusesFields(
    agent.problem(task, { reason: 'other', note: ' ' }),
    'note',
  );
  await answers(agent.problem(task, { reason: 'other', note: 'Dog' }), 200);
});

test('a Start, a check, a move, a reassignment or a cancellation closes it', async () => {
  const { company, agent } = await server.withTask();
  const other = await company.addAgent();
  const today = {
    action: 'move',
    date: clock.iso().slice(0, 10),
    timeZone: 'UTC',
  };
  for (const [change, staysOpen = false] of [
    [task => company.edit(task, { remarks: 'Try the side door' }), true],
    [task => agent.start(task)],
    [task => company.check(task)],
    [task => company.edit(task, { windowStart: clock.iso(DAY) })],
    [task => company.bulk([task], today)],
    [task => company.assign(task, other)],
    [task => company.cancel(task)],
  ]) {
    const task = await company.addTask({
      agentId: agent.id,
      windowStart: clock.iso(),
    });
    const reported = await answers(agent.problem(task), 200);
    await answers(change(reported), 200);
    const after = await company.readTask(task);
    assert.deepEqual(
      [after.hasOpenProblem, after.problems.length, after.version],
      [staysOpen, 1, reported.version + 1],
      String(change),
    );
  }
});

test('a page from before a problem cannot check it or move it away', async () => {
  const { company, agent, task } = await server.withTask();
  const { version } = await answers(agent.problem(task), 200);
  await answers(company.check(task, { baseVersion: 1 }), 'stale_edit');
  const move = { action: 'move', date: '2031-01-01', timeZone: 'UTC' };
  const { results } = await answers(company.bulk([task], move), 200);
  assert.equal(results[0].code, 'stale_edit');
  await times(2, () =>
    answers(company.check(task, { baseVersion: version }), 200),
  );
});

test('a repeated problem is recorded once, however late', async () => {
  const { company, agent, task } = await server.withTask();
  await times(2, () => answers(agent.problem(task), 200));
  const key = randomUUID();
  await agent.start(task);
  await times(2, () => answers(agent.problem(task, { key }), 200));
  await agent.start(task);
  const repeat = await answers(agent.problem(task, { key }), 200);
  assert.equal(repeat.status, 'in_progress');
  assert.deepEqual(idsOf(repeat.problems).slice(1), [key]);

  await agent.deliver(task);
  await answers(agent.problem(task, { key }), 200);
  assert.equal((await company.readTask(task)).hasLateWork, false);
});

test('a Start repeated without a key does not close the problem that followed it', async () => {
  const { agent, task } = await server.withTask();
  const occurredAt = clock.iso();
  const start = () => agent.start(task, { occurredAt, sentAt: clock.iso() });
  await start();
  clock.advance(MINUTE);
  await agent.problem(task);
  hasFields(await answers(start(), 200), { hasOpenProblem: true });
  const newTap = { occurredAt: clock.iso(), sentAt: clock.iso() };
  const restarted = await answers(agent.start(task, newTap), 200);
  hasFields(restarted, { status: 'in_progress', hasOpenProblem: false });
});

test("a problem's photos are its own whenever they arrive, and are never proof", async () => {
  const { agent, task } = await server.withTask();
  const photoIds = [randomUUID(), randomUUID()];
  await agent.start(task);
  await agent.upload(task, { key: photoIds[0] });
  await agent.problem(task, { photoIds });
  await agent.start(task);
  await answers(agent.complete(task), 'photo_required');
  await answers(
    agent.delete(`/tasks/${task.id}/photos/${photoIds[0]}`),
    'task_closed',
  );

  await times(5, () => answers(agent.upload(task), 201));
  clock.advance(SECOND);
  const delayed = await answers(agent.upload(task, { key: photoIds[1] }), 201);
  assert.equal(delayed.late, false);
  const done = await answers(agent.complete(task), 200);
  assert.deepEqual(idsOf(done.problems[0].photos), photoIds);
  assert.equal(done.photos.length, 5);
});

test('the next holder sees an earlier problem, but not its photos', async () => {
  const { company, agent, task } = await server.withTask();
  const next = await company.signedInAgent({ name: 'Bo Lind' });
  const photo = await answers(agent.upload(task), 201);
  await agent.problem(task, { note: 'Gate locked' });
  const reassigned = await answers(company.assign(task, next), 200);
  assert.deepEqual(idsOf(reassigned.problems[0].photos), [photo.id]);
  assert.equal(reassigned.hasLateWork, false);

  // Naming another agent's photo does not make it theirs.
  const { problems } = await answers(
    next.problem(reassigned, { photoIds: [photo.id] }),
    200,
  );
  hasFields(problems[0], { note: 'Gate locked', photos: [] });
  assert.deepEqual(problems[1].photos, []);
  await answers(next.get(photo.storageUrl), 404);
  await answers(agent.get(photo.storageUrl), 200);
  await answers(company.admin.get(photo.storageUrl), 200);
});

test("a problem from before the latest Start is closed, and takes none of that visit's photos", async () => {
  const { agent, task } = await server.withTask();
  clock.advance(HOUR);
  await agent.start(task);
  const photo = await answers(agent.upload(task), 201);
  const after = await answers(agent.problem(task, madeAgo(30 * MINUTE)), 200);
  hasFields(after, {
    status: 'in_progress',
    hasOpenProblem: false,
    startedAt: clock.iso(),
  });
  hasFields(after.problems[0], { at: clock.iso(-30 * MINUTE), photos: [] });
  assert.deepEqual(idsOf(after.photos), [photo.id]);
});

test('a problem or an unstart from before a move changes no status', async () => {
  const { company, agent, task } = await server.withTask();
  await agent.start(task);
  clock.advance(HOUR);
  const moved = await answers(
    company.edit(task, { windowStart: clock.iso(DAY) }),
    200,
  );
  const earlier = madeAgo(30 * MINUTE);
  hasFields(await answers(agent.unstart(task, earlier), 200), {
    status: 'in_progress',
    version: moved.version,
  });
  const after = await answers(agent.problem(task, earlier), 200);
  hasFields(after, { status: 'in_progress', hasOpenProblem: false });
  assert.equal(after.problems.length, 1);
});

test('a Start that was slow to arrive does not outrank the tap after it', async () => {
  const { agent, task } = await server.withTask();
  const startedAt = clock.iso();
  clock.advance(10 * SECOND);
  await agent.start(task, { occurredAt: startedAt, sentAt: startedAt });
  const tap = { occurredAt: clock.iso(-8 * SECOND), sentAt: clock.iso() };
  assert.equal(
    (await answers(agent.unstart(task, tap), 200)).status,
    'assigned',
  );
});

test('a problem in conflict, or on a completed task, is late work', async () => {
  const { company, agent, task } = await server.withTask();
  const done = await company.addTask({ agentId: agent.id });
  await company.cancel(task);
  await agent.deliver(done);
  const report = { reason: 'damaged', note: 'Crushed' };
  await times(2, () => answers(agent.problem(task, report), 'task_changed'));
  await times(2, () => answers(agent.problem(done, report), 200));
  for (const one of [task, done]) {
    const { lateWork, problems } = await company.readTask(one);
    assert.deepEqual([lateWork.actions.length, problems], [1, []]);
    hasFields(lateWork.actions[0], { kind: 'problem', ...report });
  }
});

test('a Start can be taken back, once it has no photos', async () => {
  const { company, agent, task } = await server.withTask();
  assert.equal((await answers(agent.unstart(task), 200)).version, 1);
  await agent.start(task);
  const photo = await answers(agent.upload(task), 201);
  await answers(agent.unstart(task, { key: 'u' }), 'has_photos');
  await agent.delete(`/tasks/${task.id}/photos/${photo.id}`);
  const after = await answers(agent.unstart(task, { key: 'u' }), 200);
  hasFields(after, {
    status: 'assigned',
    startedAt: null,
    hasOpenProblem: false,
    problems: [],
  });
  assert.deepEqual(stepsOf(after), ['start', 'unstart']);

  clock.advance(HOUR);
  await agent.start(task);
  for (const old of [{ key: 'u' }, madeAgo(30 * MINUTE)]) {
    assert.equal(
      (await answers(agent.unstart(task, old), 200)).status,
      'in_progress',
    );
  }
  await company.cancel(task);
  await answers(agent.unstart(task), 'task_changed');
  assert.equal((await company.readTask(task)).hasLateWork, false);
});

test("across a change of the phone's clock, a time is right or marked as approximate", async () => {
  const { company, agent } = await server.withTask();
  const tasks = await times(3, () => company.addTask({ agentId: agent.id }));
  clock.advance(6 * HOUR);
  // Each tap was an hour ago, and the clock was last checked two hours ago.
  const reportWith = async (task, [atCheck, atTap, atSending]) => {
    await agent.problem(task, {
      clockServerAt: clock.iso(-2 * HOUR),
      clockPhoneAt: clock.iso(-2 * HOUR + atCheck),
      occurredAt: clock.iso(-HOUR + atTap),
      sentAt: clock.iso(atSending),
    });
    const { events, problems } = await company.readTask(task);
    const { at, timeIsApproximate } = events.at(-1);
    hasFields(problems[0], { at, timeIsApproximate });
    return { at, timeIsApproximate };
  };
  const exact = { at: clock.iso(-HOUR), timeIsApproximate: false };
  assert.deepEqual(
    await reportWith(tasks[0], [-4 * HOUR, -4 * HOUR, 0]),
    exact,
  );
  assert.deepEqual(await reportWith(tasks[1], [4 * HOUR, 0, 0]), exact);
  // A correction this small could have come before the tap or after it.
  const slow = -20 * MINUTE;
  hasFields(await reportWith(tasks[2], [slow, slow, 0]), {
    timeIsApproximate: true,
  });
});
