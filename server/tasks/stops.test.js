import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  answers,
  hasFields,
  idsOf,
  refusesFields,
  serverForTests,
} from '../testing/suite.js';
import { DAY } from '../times.js';

const server = serverForTests();

const withThreeTasks = async () => {
  const { company, agent, task } = await server.withTask();
  const another = () => company.addTask({ agentId: agent.id });
  const tasks = [task, await another(), await another()];
  const readStops = async () =>
    (await Promise.all(tasks.map(company.readTask))).map(one => one.stop);
  return { company, agent, tasks, readStops };
};

test("setting stops changes the list's seq, but not its order or any version", async () => {
  const { company, agent, tasks } = await withThreeTasks();
  const before = await agent.get('/tasks');
  await answers(company.setStops(agent, [tasks[2], tasks[0]]), 204);
  const etag = { 'if-none-match': before.headers.get('etag') };
  hasFields(await answers(agent.get('/tasks', etag), 200), {
    seq: before.body.seq + 1,
    tasks: before.body.tasks.map((task, at) => ({
      ...task,
      stop: [2, null, 1][at],
    })),
  });
  await refusesFields(company.setStops(agent, [tasks[0], tasks[0]]), 'taskIds');
});

test('stops reach an open app, one that was away, and the board', async () => {
  const { company, agent, tasks } = await withThreeTasks();
  const open = await agent.events('/events');
  const board = await company.admin.events('/admin/events');
  await company.setStops(agent, tasks.toReversed());
  for (const stream of [
    open,
    await agent.events('/events', { 'last-event-id': 3 }),
  ]) {
    const { stops, seq } = (await stream.next('stops')).data;
    assert.equal(seq, 4);
    assert.deepEqual(
      idsOf(stops.sort((a, b) => b.stop - a.stop)),
      idsOf(tasks),
    );
    assert.ok(stream.received.every(({ event }) => event !== 'task'));
  }
  assert.deepEqual((await board.next('stops')).data, { agentId: agent.id });
});

test('reassigning or moving clears a stop, and a lost task is passed over', async () => {
  const { company, agent, tasks, readStops } = await withThreeTasks();
  await company.setStops(agent, tasks);
  await company.assign(tasks[0], await company.addAgent());
  await company.edit(tasks[1], { windowEnd: server.clock.iso(DAY) });
  await company.edit(tasks[2], { remarks: 'Side door' });
  assert.deepEqual(await readStops(), [null, null, 3]);
  await answers(company.setStops(agent, tasks.slice(0, 2)), 204);
  assert.deepEqual(await readStops(), [null, 1, 3]);
});

test('a task says how many stops come before it', async () => {
  const { company, agent, tasks } = await withThreeTasks();
  const stopsBefore = async ({ id }) =>
    (await company.admin.get(`/admin/tasks/${id}?timeZone=UTC`)).body
      .stopsBefore;
  await company.setStops(agent, tasks.toReversed());
  assert.equal(await stopsBefore(tasks[0]), 2);
  await agent.deliver(tasks[2]);
  await agent.problem(tasks[1]);
  assert.deepEqual(await Promise.all(tasks.map(stopsBefore)), [0, null, null]);
  assert.equal(await stopsBefore(await company.addTask()), null);
});
