import assert from 'node:assert/strict';
import { test } from 'node:test';
import { liveTaskEvent } from '../../contract/taskSchemas.js';
import { signInAgent } from '../testing/index.js';
import { answers, serverForTests, times } from '../testing/suite.js';

const server = serverForTests({ heartbeatSeconds: 0.2 });

const open = async (agent, lastEventId) => {
  const stream = await agent.events(
    '/events',
    lastEventId === undefined ? {} : { 'last-event-id': lastEventId },
  );
  stream.opening = (await stream.next('availability')).data;
  return stream;
};
const take = async (stream, count) => {
  const events = [];
  while (events.length < count) {
    events.push(await stream.next('task'));
  }
  return events;
};

test('a stream opens with availability, beats, and carries each change of it', async () => {
  const { company, agent } = await server.withTask();
  const stream = await open(agent);
  assert.equal(stream.headers['content-type'], 'text/event-stream');
  assert.deepEqual(stream.opening, { availability: 'offline', seq: 1 });
  await stream.next('comment');

  await (await signInAgent(server, agent)).setAvailability('online');
  assert.deepEqual((await stream.next('availability')).data, {
    availability: 'online',
    seq: 2,
  });
  await company.admin.put(`/admin/agents/${agent.id}/availability`, {
    availability: 'offline',
  });
  assert.deepEqual((await stream.next('availability')).data, {
    availability: 'offline',
    seq: 3,
  });
  assert.ok(stream.received.every(({ event }) => event !== 'task'));
});

test('each change to a task is one event, with the task as the agent sees it', async () => {
  const { company, agent } = await server.withTask();
  const stream = await open(agent);
  const task = await company.addTask({ agentId: agent.id });
  const steps = {
    assigned: () => {},
    edited: () => company.edit(task, { remarks: 'Side door' }),
    started: () => agent.start(task),
    cancelled: () => company.cancel(task),
  };
  for (const [kind, step] of Object.entries(steps)) {
    await step();
    const { id, data } = await stream.next('task');
    const { seq, ...present } = (await agent.get(`/tasks/${task.id}`)).body;
    assert.deepEqual(liveTaskEvent.parse(data), data);
    assert.deepEqual(data, {
      ...present.events.at(-1),
      kind,
      task: present,
      seq,
    });
    assert.equal(id, String(seq));
  }
});

test('a reassignment tells both agents, and the first hears no more of the task', async () => {
  const { company, agent, task } = await server.withTask();
  const next = await company.signedInAgent();
  const streams = [await open(agent), await open(next)];
  await company.assign(task, next);
  const [lost, gained] = await times(
    2,
    async i => (await streams[i].next('task')).data,
  );
  assert.deepEqual([lost.kind, lost.task.reassigned], ['reassigned', true]);
  assert.deepEqual([gained.kind, gained.task.agentId], ['reassigned', next.id]);

  await company.cancel(task);
  const another = await company.addTask({ agentId: agent.id });
  assert.equal((await streams[0].next('task')).data.taskId, another.id);
  const [replayed] = await take(await open(agent, 0), 1);
  assert.deepEqual(
    [replayed.data.kind, replayed.data.task, replayed.data.seq],
    ['assigned', lost.task, 3],
  );
});

test('missed events follow in order, once each, before any new one', async () => {
  const { company, agent } = await server.withTask();
  const addTasks = count =>
    times(count, () => company.addTask({ agentId: agent.id }));
  await addTasks(60);
  await server.restart();
  const [stream] = await Promise.all([open(agent, 5), addTasks(20)]);
  assert.deepEqual(
    (await take(stream, 76)).map(event => Number(event.id)),
    Array.from({ length: 76 }, (_, index) => index + 6),
  );
});

test('a blank or future Last-Event-ID gives only new events, and nonsense is refused', async () => {
  const { company, agent, task } = await server.withTask();
  const streams = [await open(agent, ''), await open(agent, 999)];
  await company.cancel(task);
  for (const stream of streams) {
    assert.equal((await stream.next('task')).data.kind, 'cancelled');
  }
  await answers(agent.get('/events', { 'last-event-id': 'soon' }), 'invalid');
});

const ENDINGS = {
  'sign-out': ({ agent }) =>
    agent.post('/auth/logout', { refreshToken: agent.refreshToken }),
  disabling: ({ company, path }) =>
    company.admin.patch(path, { active: false }),
  'a password reset': ({ company, path }) =>
    company.admin.post(`${path}/password`),
  "the admin's sign-out": async ({ company: { admin }, path }) => {
    const [{ id }] = (await admin.get(`${path}/sessions`)).body.sessions;
    await admin.delete(`${path}/sessions/${id}`);
  },
  'a password change on another phone': async ({ agent }) =>
    (await signInAgent(server, agent)).put('/agent/password', {
      currentPassword: agent.password,
      newPassword: 'my own choice of words',
    }),
  'a restart': () => server.restart(),
};
for (const [name, end] of Object.entries(ENDINGS)) {
  test(`a stream closes on ${name}`, async () => {
    const { company, agent } = await server.withTask();
    const stream = await open(agent);
    await end({ company, agent, path: `/admin/agents/${agent.id}` });
    await assert.rejects(stream.next('task'), /stream ended/);
  });
}

test('the board hears of agents, tasks, photos and late work', async () => {
  const { company, agent, task } = await server.withTask();
  const board = await company.admin.events('/admin/events');
  await board.next('heartbeat');
  await board.next('heartbeat');

  await agent.setAvailability('online');
  const { data } = await board.next(
    'agent',
    one => one.availability === 'online',
  );
  assert.deepEqual(data, await company.readAgent(agent));
  await agent.post('/agent/check-in', { waiting: 2, seq: 2 });
  await board.next('agent', one => one.waiting === 2 && one.syncedSeq === 2);

  await agent.start(task);
  await board.next(
    'task',
    event => event.kind === 'started' && event.task.status === 'in_progress',
  );
  await board.next('agent', one => one.inProgressTasks === 1);
  await agent.upload(task);
  await board.next('proof', event => event.task.photos.length === 1);
  await company.cancel(task);
  await agent.complete(task);
  await board.next(
    'proof',
    event => event.taskId === task.id && event.task.hasLateWork,
  );
});

test('on a compact stream, 100 missed edits of a task take under 100 KB', async () => {
  const { company, agent, task } = await server.withTask();
  for (let version = 1; version <= 100; version += 1) {
    await company.edit({ ...task, version }, { remarks: `Edit ${version}` });
  }
  const stream = await agent.events('/events?compact=true', {
    'last-event-id': 1,
  });
  const compact = await take(stream, 100);
  assert.ok(JSON.stringify(stream.received).length < 100_000);

  // The plain stream has the same events, each with the task.
  const { task: sentOnce } = compact[0].data;
  assert.deepEqual(
    await take(await open(agent, 1), 100),
    compact.map(event => ({
      ...event,
      data: { ...event.data, task: sentOnce },
    })),
  );
  await company.cancel(task);
  assert.equal((await stream.next('task')).data.task.status, 'cancelled');
});
