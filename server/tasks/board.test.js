import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answers, hasFields, idsOf, serverForTests } from '../testing/suite.js';
import { DAY, HOUR } from '../times.js';

const server = serverForTests();
const { clock } = server;
// To 14:00 UTC, which is 23:00 in Tokyo.
clock.advance(DAY - (clock.now() % DAY) + 14 * HOUR);

const boardOf = (company, timeZone = 'UTC') =>
  answers(company.admin.get(`/admin/board?timeZone=${timeZone}`), 200);

test("an agent's line counts today, in the dispatcher's time zone", async () => {
  const { company, agent, task } = await server.withTask();
  const due = offset =>
    company.addTask({ agentId: agent.id, windowEnd: clock.iso(offset) });
  await agent.deliver(task);
  const yesterdays = await due(-DAY);
  await agent.problem(await due(3 * HOUR));
  const tomorrows = await due(12 * HOUR);
  clock.advance(2 * HOUR);

  const lineIn = async timeZone => (await boardOf(company, timeZone)).agents[0];
  const line = await lineIn('UTC');
  hasFields(line, {
    agentId: agent.id,
    done: 1,
    total: 3,
    overdue: 1,
    problems: 1,
    notOnPhone: 2,
  });
  assert.equal(line.task.id, yesterdays.id);
  hasFields(await lineIn('Asia/Tokyo'), { done: 0, total: 3 });

  await agent.start(tomorrows);
  const { total, task: present } = await lineIn('UTC');
  assert.deepEqual([total, present.id], [4, tomorrows.id]);
});

test('a line counts the tasks taken from an agent, until their phone has heard', async () => {
  const { company, agent, task } = await server.withTask();
  const returned = await company.addTask({ agentId: agent.id });
  const counts = async () =>
    (await boardOf(company)).agents.map(line => line.stillOnPhone);
  await company.bulk([task, returned], { action: 'assign', agentId: null });
  assert.deepEqual(await counts(), [2]);
  await company.assign(returned, agent);
  assert.deepEqual(await counts(), [1]);
  const { seq } = await answers(agent.get('/agent'), 200);
  await agent.post('/agent/check-in', { waiting: 0, seq });
  assert.deepEqual(await counts(), [0]);
});

test('a failed stop that is tried again today goes after the other stops', async () => {
  const today = { windowEnd: clock.iso(HOUR) };
  const { company, agent, task } = await server.withTask(today);
  const second = await company.addTask({ agentId: agent.id, ...today });
  await company.setStops(agent, [task, second]);
  const failed = await answers(agent.problem(task), 200);
  const date = clock.iso(HOUR).slice(0, 10);
  await company.bulk([failed], { action: 'move', date, timeZone: 'UTC' });
  hasFields(await company.readTask(task), {
    hasOpenProblem: false,
    stop: null,
  });
  assert.equal((await boardOf(company)).agents[0].task.id, second.id);
});

test('agentIds narrows the lines to those agents of the company', async () => {
  const { company, agent } = await server.withTask();
  const { agent: stranger } = await server.withTask();
  await company.addTask({ agentId: (await company.addAgent()).id });
  const linesOf = async (ids, status = 200) => {
    const path = `/admin/board?timeZone=UTC&agentIds=${ids}`;
    const { agents } = await answers(company.admin.get(path), status);
    return agents?.map(line => line.agentId);
  };
  assert.deepEqual(await linesOf([agent.id, stranger.id]), [agent.id]);
  assert.deepEqual(await linesOf('none'), []);
  await linesOf(Array(101).fill(agent.id), 400);
});

test('unassigned tasks are counted, and the soonest come first', async () => {
  const { company } = await server.withTask();
  const tomorrows = await company.addTask({ windowStart: clock.iso(DAY) });
  const overdue = await company.addTask({ windowEnd: clock.iso(-HOUR) });
  const undated = await company.addTask();
  await company.cancel(await company.addTask());
  const { unassigned } = await boardOf(company);
  hasFields(unassigned, { count: 3, overdue: 1 });
  assert.deepEqual(
    idsOf(unassigned.tasks),
    idsOf([overdue, undated, tomorrows]),
  );
});

test('To check says why each task is there, until it is dealt with', async () => {
  const { company, agent, task: failed } = await server.withTask();
  const add = () => company.addTask({ agentId: agent.id });
  const [lost, moved, cancelled] = [await add(), await add(), await add()];
  await agent.problem(failed);
  await company.assign(lost, null);
  await agent.start(lost);
  await company.edit(moved, { address: '3 Mill Lane' });
  await agent.deliver(moved);
  await company.cancel(cancelled);

  const { count, tasks } = (await boardOf(company)).toCheck;
  assert.equal(count, 4);
  assert.deepEqual(
    Object.fromEntries(tasks.map(task => [task.id, task.toCheck])),
    {
      [failed.id]: ['problem'],
      [lost.id]: ['late_work'],
      [moved.id]: ['old_address'],
      [cancelled.id]: ['unconfirmed_cancellation'],
    },
  );
  const listed = await company.listTasks({ toCheck: true });
  assert.deepEqual(idsOf(listed), idsOf([moved, lost, failed]));

  await company.bulk(listed, { action: 'checked' });
  const { seq } = await answers(agent.get('/agent'), 200);
  await agent.post('/agent/check-in', { waiting: 0, seq });
  assert.deepEqual((await boardOf(company)).toCheck, { count: 0, tasks: [] });
});
