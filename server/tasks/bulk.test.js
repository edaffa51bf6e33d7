import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  answers,
  hasFields,
  idsOf,
  refusesFields,
  serverForTests,
  times,
} from '../testing/suite.js';

const server = serverForTests();
const codesOf = async call =>
  (await answers(call, 200)).results.map(result => result.code);

test('each task is judged alone, and those that could not be changed say why', async () => {
  const { company, agent, task } = await server.withTask();
  const bo = await company.signedInAgent({ name: 'Bo Lind' });
  const [started, done, ...rest] = await times(24, () =>
    company.addTask({ agentId: agent.id }),
  );
  await agent.start(started);
  const tasks = [
    task,
    started,
    await agent.deliver(done),
    { id: randomUUID() },
    ...rest,
  ];
  const toBo = { action: 'assign', agentId: bo.id };
  assert.deepEqual(await codesOf(company.bulk([task], toBo)), [
    'agent_offline',
  ]);

  const { results } = await answers(
    company.bulk(tasks, { ...toBo, override: true }),
    200,
  );
  assert.deepEqual(idsOf(results), idsOf(tasks));
  assert.deepEqual(
    results.map(result => result.code),
    [null, 'stale_edit', 'task_closed', 'not_found', ...rest.map(() => null)],
  );
  assert.match(results[1].message, /Ana Silva changed .* now in progress/);
  assert.deepEqual(idsOf((await agent.get('/tasks')).body.tasks), [started.id]);
  const { body: bosList } = await bo.get('/tasks');
  assert.deepEqual([bosList.tasks.length, bosList.seq], [23, 23]);
  const stream = await bo.events('/events', { 'last-event-id': 0 });
  for (const [index, { id }] of [task, ...rest].entries()) {
    const event = await stream.next('task');
    assert.deepEqual([Number(event.id), event.data.taskId], [index + 1, id]);
  }
});

test('tasks are unassigned and cancelled in bulk', async () => {
  const {
    company,
    task: { id },
  } = await server.withTask();
  await company.bulk([{ id }], { action: 'assign', agentId: null });
  assert.deepEqual(
    await codesOf(company.bulk([{ id }, { id }], { action: 'cancel' })),
    [null, 'task_closed'],
  );
  hasFields(await company.readTask({ id }), {
    agentId: null,
    status: 'cancelled',
    version: 3,
  });
});

test('a move keeps times of day across a clock change, and gives a whole day where there were none', async () => {
  const { company } = await server.withTask();
  // London's clocks go forward on 28 March 2027.
  const move = {
    action: 'move',
    date: '2027-03-29',
    timeZone: 'Europe/London',
  };
  const iso = text => text && `2027-03-${text}:00.000Z`;
  for (const [before, after] of [
    [
      ['26T09:00', '26T17:00'],
      ['29T08:00', '29T16:00'],
    ],
    [
      ['26T22:00', '27T02:00'],
      ['29T21:00', '30T01:00'],
    ],
    [
      [null, '26T12:00'],
      [null, '29T11:00'],
    ],
    [
      [null, null],
      ['28T23:00', '29T22:59'],
    ],
  ]) {
    const [windowStart, windowEnd] = before.map(iso);
    const task = await company.addTask({ windowStart, windowEnd });
    assert.deepEqual(await codesOf(company.bulk([task], move)), [null]);
    const moved = await company.readTask(task);
    assert.deepEqual([moved.windowStart, moved.windowEnd], after.map(iso));
    const stale = company.bulk([task], { ...move, date: '2027-04-01' });
    assert.deepEqual(await codesOf(stale), ['stale_edit']);
  }
});

test('a window moved into the hour that the clocks skip keeps its length', async () => {
  const { company, task } = await server.withTask({
    windowStart: '2027-03-26T01:30:00Z',
    windowEnd: '2027-03-26T02:15:00Z',
  });
  const day = { date: '2027-03-28', timeZone: 'Europe/London' };
  await company.bulk([task], { action: 'move', ...day });
  const { windowStart, windowEnd } = await company.readTask(task);
  assert.equal(windowStart, '2027-03-28T01:30:00.000Z');
  assert.equal(windowEnd, '2027-03-28T02:15:00.000Z');
});

test('a malformed or oversized bulk change is refused whole', async () => {
  const { company, task } = await server.withTask();
  const move = { action: 'move', date: '2027-02-30', timeZone: 'Mars/Olympus' };
  await refusesFields(company.bulk([task], move), 'date', 'timeZone');
  const yearTypedShort = { ...move, date: '0027-01-20', timeZone: 'UTC' };
  await refusesFields(company.bulk([task], yearTypedShort), 'date');
  await refusesFields(company.bulk([task], { action: 'delete' }), 'action');
  await refusesFields(company.bulk([task], { action: 'assign' }), 'agentId');
  await refusesFields(
    company.bulk(Array(501).fill(task), { action: 'cancel' }),
    'tasks',
  );
  assert.equal((await company.readTask(task)).version, 1);
});

test('of two admins who assign the same tasks at once, one wins each', async () => {
  const { company, agent } = await server.withTask();
  const others = await times(2, () => company.addAgent());
  const tasks = await times(6, () => company.addTask({ agentId: agent.id }));
  const [forward, backward] = await times(2, at =>
    codesOf(
      company.bulk(at ? tasks.toReversed() : tasks, {
        action: 'assign',
        agentId: others[at].id,
        override: true,
      }),
    ),
  );
  for (const [at, code] of backward.toReversed().entries()) {
    assert.deepEqual([forward[at], code].sort(), [null, 'stale_edit']);
  }
});
