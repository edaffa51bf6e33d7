import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addCompany } from '../testing/index.js';
import {
  answers,
  idsOf,
  kindsOf,
  refusesFields,
  serverForTests,
  times,
} from '../testing/suite.js';
import { createTask } from './creation.js';

const server = serverForTests();
const LEAST = { recipientName: 'Ben Okafor', address: '12 High Street' };
const PIN = { lat: 53.8008, lng: -1.5491 };

test('a task needs only a recipient and an address, and gets a reference', async () => {
  const { admin } = await addCompany(server);
  await refusesFields(
    admin.post('/admin/tasks', { address: ' ' }),
    'recipientName',
    'address',
  );
  const tasks = await times(2, () =>
    answers(admin.post('/admin/tasks', LEAST), 201),
  );
  assert.deepEqual(tasks.map(task => task.reference).sort(), [
    'T-1001',
    'T-1002',
  ]);
  const [task] = tasks;
  assert.deepEqual(task, {
    ...task,
    status: 'assigned',
    version: 1,
    agentId: null,
    remarks: null,
    lat: null,
  });
  assert.deepEqual(kindsOf(task), ['created']);
});

test('every field comes back as it was sent, with times in UTC', async () => {
  const fields = {
    reference: "<b>'; drop table tasks",
    senderName: 'ร้านดอกไม้',
    senderPhone: '0113 496 0000',
    senderAddress: 'Unit 4\nDock Road',
    recipientName: '📦'.repeat(200),
    recipientPhone: '+447400123456',
    address: 'شارع النيل ١٢',
    lat: 0,
    lng: 0.0000001,
    remarks: 'r'.repeat(2000),
  };
  const { agent, task } = await server.withTask({
    ...fields,
    windowStart: '2027-03-01T14:30:00.125+05:30',
    windowEnd: '2027-03-01T11:00+01:00',
  });
  const { body } = await agent.get(`/tasks/${task.id}`);
  assert.deepEqual(body, {
    ...body,
    ...fields,
    windowStart: '2027-03-01T09:00:00.125Z',
    windowEnd: '2027-03-01T10:00:00.000Z',
  });
});

test('a value past a limit, half a pin or a backwards window names its field', async () => {
  const { company, task } = await server.withTask();
  const faults = [
    ['reference', { reference: 'x'.repeat(201) }],
    ['senderName', { senderName: 'x'.repeat(201) }],
    ['address', { address: 'x'.repeat(501) }],
    ['remarks', { remarks: 'x'.repeat(2001) }],
    ['remarks', { remarks: 'a\u0000b' }],
    ['lat', { lat: 90.1, lng: 1 }],
    ['lat', { lat: 0, lng: 0 }],
    ['lng', { lat: 1 }],
    ['windowStart', { windowStart: '2027-03-01T10:00:00' }],
    ['windowStart', { windowStart: '0027-03-01T10:00:00Z' }],
    [
      'windowEnd',
      {
        windowStart: '2027-03-01T10:00:00Z',
        windowEnd: '2027-03-01T10:30:00+01:00',
      },
    ],
  ];
  for (const [field, fields] of faults) {
    await refusesFields(
      company.admin.post('/admin/tasks', { ...LEAST, ...fields }),
      field,
    );
    await refusesFields(company.edit(task, fields), field);
  }
  assert.deepEqual(
    idsOf((await company.admin.get('/admin/tasks')).body.tasks),
    [task.id],
  );
});

test('a double click makes one task, and keys are per company', async () => {
  const create = ({ admin }) =>
    answers(
      admin.post('/admin/tasks', LEAST, { 'idempotency-key': 'form-1' }),
      201,
    );
  const company = await addCompany(server);
  const tasks = await times(4, () => create(company));
  assert.equal(new Set(idsOf(tasks)).size, 1);
  assert.notEqual((await create(await addCompany(server))).id, tasks[0].id);
});

test('an Offline agent needs the override, and a disabled one is always refused', async () => {
  const company = await addCompany(server);
  const agent = await company.signedInAgent();
  const agentId = agent.id;
  const eachWay = async (body, outcome) => {
    const task = await company.addTask();
    const assign = company.admin.post(`/admin/tasks/${task.id}/assign`, body);
    const create = company.admin.post('/admin/tasks', { ...LEAST, ...body });
    for (const { body: reply } of await Promise.all([assign, create])) {
      assert.equal(reply.code ?? kindsOf(reply).join(), outcome);
    }
  };
  await eachWay({ agentId }, 'agent_offline');
  await eachWay({ agentId, override: true }, 'created,assigned');
  await agent.setAvailability('online');
  await eachWay({ agentId }, 'created,assigned');
  await company.admin.patch(`/admin/agents/${agentId}`, { active: false });
  await eachWay({ agentId, override: true }, 'agent_disabled');
  await eachWay({ agentId: randomUUID() }, 'not_found');
});

test('an edit is stale only for a field changed since its base version', async () => {
  const { company, agent, task } = await server.withTask();
  await answers(company.edit(task, { remarks: 'First tab' }), 200);
  await agent.start(task);
  const refusal = await answers(
    company.edit(task, { remarks: 'Second tab', senderName: 'Shop' }),
    'stale_edit',
  );
  assert.deepEqual(Object.keys(refusal.fields), ['remarks']);
  assert.equal(refusal.task.senderName, null);

  const edited = await answers(company.edit(task, { senderName: 'Shop' }), 200);
  assert.deepEqual(edited, {
    ...edited,
    version: 4,
    remarks: 'First tab',
    senderName: 'Shop',
  });
  assert.deepEqual(edited.events.at(-1).changedFields, ['senderName']);
  assert.equal(
    (await company.edit(edited, { remarks: '' })).body.remarks,
    null,
  );
});

test('an edit or assignment that changes nothing makes no version or event', async () => {
  const { company, agent, task } = await server.withTask(PIN);
  const same = { address: task.address, reference: '' };
  assert.deepEqual(await answers(company.edit(task, same), 200), task);
  assert.deepEqual(await answers(company.assign(task, agent), 200), task);
});

test('a changed address clears the pin, unless a pin comes with it', async () => {
  const { company, task } = await server.withTask(PIN);
  const kept = await answers(
    company.edit(task, { address: '12A High Street', ...PIN }),
    200,
  );
  assert.deepEqual([kept.lat, kept.lng], [PIN.lat, PIN.lng]);
  const moved = await answers(
    company.edit(kept, { address: '9 Mill Lane' }),
    200,
  );
  assert.deepEqual([moved.lat, moved.lng], [null, null]);
  const { previous, changedFields } = moved.events.at(-1);
  assert.deepEqual(previous, { address: '12A High Street', ...PIN });
  assert.deepEqual(changedFields.sort(), ['address', 'lat', 'lng']);
});

test('a completed or cancelled task cannot be changed', async () => {
  const { company, agent, task } = await server.withTask();
  const cancelled = await answers(company.cancel(await company.addTask()), 200);
  for (const closed of [await agent.deliver(task), cancelled]) {
    await answers(company.edit(closed, { remarks: 'Too late' }), 'task_closed');
    await answers(company.assign(closed, null), 'task_closed');
    await answers(company.cancel(closed), 'task_closed');
  }
});

test('an agent holds at most 1,000 active tasks', async () => {
  const { company, agent, task } = await server.withTask();
  const { body: admin } = await company.admin.get('/admin/me');
  const body = { ...LEAST, agentId: agent.id, override: true };
  await server.app.services.database.write(async trx => {
    for (let count = 1; count < 999; count += 1) {
      await createTask(trx, { admin, body }, server.clock.now());
    }
  });
  const replies = await times(3, () =>
    company.admin.post('/admin/tasks', body),
  );
  assert.deepEqual(replies.map(reply => reply.body.code).sort(), [
    'task_limit',
    'task_limit',
    undefined,
  ]);
  assert.equal((await agent.get('/tasks')).body.tasks.length, 1000);
  await company.cancel(task);
  const last = await answers(company.admin.post('/admin/tasks', body), 201);

  await company.cancel(last);
  const { body: bulk } = await company.bulk(
    await times(2, () => company.addTask()),
    { action: 'assign', agentId: agent.id, override: true },
  );
  assert.deepEqual(
    bulk.results.map(result => result.code),
    [null, 'task_limit'],
  );
});
