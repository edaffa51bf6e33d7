import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answers, hasFields, serverForTests, times } from '../testing/suite.js';

const server = serverForTests();
const at = hour => `2027-03-01T${hour}:00:00.000Z`;
const assignFrom = (company, task, agent) =>
  company.admin.post(`/admin/tasks/${task.id}/assign`, {
    agentId: agent.id,
    override: true,
    baseVersion: task.version,
  });

test("a window's two ends clash as one field", async () => {
  const { company, task } = await server.withTask({
    windowStart: at('09'),
    windowEnd: at(17),
  });
  await answers(company.edit(task, { windowStart: at(12) }), 200);
  const refusal = await answers(
    company.edit(task, { windowEnd: at(12) }),
    'stale_edit',
  );
  hasFields(refusal.task, { windowStart: at(12), windowEnd: at(17) });
  await answers(company.edit(task, { remarks: 'Side door' }), 200);
});

test('an address and its pin clash as one field, in either order', async () => {
  const edits = [{ address: '3 Mill Lane' }, { lat: 53.8, lng: -1.55 }];
  for (const [first, second] of [edits, edits.toReversed()]) {
    const { company, task } = await server.withTask();
    await answers(company.edit(task, first), 200);
    await answers(company.edit(task, second), 'stale_edit');
  }
});

test('of two admins who assign one task, the later is told who has it', async () => {
  const { company } = await server.withTask();
  const task = await company.addTask();
  const agents = await times(2, index =>
    company.addAgent({ name: `Driver ${index}` }),
  );
  const replies = await times(2, index =>
    assignFrom(company, task, agents[index]),
  );
  const [won, lost] = replies.sort((a, b) => a.status - b.status);
  assert.equal(lost.body.code, 'stale_edit');
  assert.ok(
    lost.body.message.endsWith(`now assigned to ${won.body.agentName}`),
  );
});

test('a stale page cannot take away a started task, but an edit does not stop it', async () => {
  const { company, agent, task } = await server.withTask();
  const other = await company.addAgent();
  const started = await answers(agent.start(task), 200);
  const refusal = await answers(assignFrom(company, task, other), 'stale_edit');
  hasFields(refusal.task, { status: 'in_progress', agentId: agent.id });
  await company.edit(task, { remarks: 'Side door' });
  await answers(assignFrom(company, started, other), 200);
});
