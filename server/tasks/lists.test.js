import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addCompany } from '../testing/index.js';
import {
  answers,
  idsOf,
  refusesFields,
  serverForTests,
  times,
} from '../testing/suite.js';
import { HOUR, MINUTE } from '../times.js';

const server = serverForTests();
const { clock } = server;
const ACTIVE = '/tasks?status=active';

test('active tasks come by window start, those without one last', async () => {
  const { company, agent, task: anyTime } = await server.withTask();
  const add = hours =>
    company.addTask({
      agentId: agent.id,
      windowStart: clock.iso(hours * HOUR),
    });
  const [late, early, done, cancelled] = await Promise.all(
    [5, 1, 2, 3].map(add),
  );
  await agent.start(late);
  await agent.deliver(done);
  await company.cancel(cancelled);
  const { body, headers } = await agent.get(ACTIVE);
  assert.deepEqual(idsOf(body.tasks), idsOf([early, late, anyTime]));
  assert.equal(headers.get('content-encoding'), 'gzip');
  const plain = await agent.get(ACTIVE, { 'accept-encoding': 'gzip;q=0' });
  assert.deepEqual(
    [plain.headers.get('content-encoding'), plain.body],
    [null, body],
  );
});

test('the list is 304 until anything that the agent may see changes', async () => {
  const { company, agent, task } = await server.withTask();
  const other = await company.signedInAgent();
  let photo;
  const changes = [
    () => company.edit(task, { remarks: 'Side door' }),
    () => agent.start(task),
    async () => (photo = (await agent.upload(task)).body),
    () => agent.delete(`/tasks/${task.id}/photos/${photo.id}`),
    () => agent.setAvailability('online'),
    () => company.assign(task, other),
  ];
  for (const change of changes) {
    const { body, headers } = await agent.get(ACTIVE);
    const unlessSame = { 'if-none-match': headers.get('etag') };
    await company.addTask({ agentId: other.id });
    await answers(agent.get(ACTIVE, unlessSame), 304);
    await answers(other.get(ACTIVE, unlessSame), 200);
    await change();
    assert.equal(
      (await answers(agent.get(ACTIVE, unlessSame), 200)).seq,
      body.seq + 1,
    );
  }
});

test('history is newest first, 20 at a time, within from and before to', async () => {
  const { company, agent } = await server.withTask();
  const done = [];
  for (let index = 0; index < 25; index += 1) {
    // Pairs share a completion time, which must not upset the paging.
    clock.advance((index % 2) * MINUTE);
    done.unshift(
      await agent.deliver(await company.addTask({ agentId: agent.id })),
    );
  }
  const history = query => answers(agent.get(`/tasks/history?${query}`), 200);
  const first = await history('from=&to=&page=&limit=');
  const second = await history('page=2');
  assert.deepEqual(
    [first.tasks.length, first.hasMore, second.page, second.hasMore],
    [20, true, 2, false],
  );
  assert.deepEqual(idsOf([...first.tasks, ...second.tasks]), idsOf(done));
  assert.equal((await history('limit=25')).hasMore, false);

  const period = await history(
    `from=${done[5].completedAt}&to=${done[1].completedAt}`,
  );
  assert.deepEqual(idsOf(period.tasks), idsOf(done.slice(2, 6)));
  await refusesFields(
    agent.get('/tasks/history?limit=101&page=0&from=2027-01-01'),
    'limit',
    'page',
    'from',
  );
});

test("the admin's list is newest first, filtered and paged", async () => {
  const { company, agent, task: held } = await server.withTask();
  clock.advance(MINUTE);
  const unassigned = await company.addTask();
  const started = await company.addTask({ agentId: agent.id });
  clock.advance(MINUTE);
  const cancelled = await company.addTask();
  await agent.start(started);
  await company.cancel(cancelled);

  const expected = {
    'status=&agentId=&from=&to=&q=': [cancelled, started, unassigned, held],
    'status=active': [started, unassigned, held],
    'status=in_progress': [started],
    'status=active&agentId=none': [unassigned],
    [`agentId=${agent.id}`]: [started, held],
    [`from=${started.createdAt}&to=${cancelled.createdAt}`]: [
      started,
      unassigned,
    ],
    'limit=3&page=2': [held],
    'q=leeds&status=cancelled': [cancelled],
  };
  for (const [query, tasks] of Object.entries(expected)) {
    const body = await answers(company.admin.get(`/admin/tasks?${query}`), 200);
    assert.deepEqual(idsOf(body.tasks), idsOf(tasks), query);
  }
});

test('search finds a reference, name, phone or address as people type them', async () => {
  const company = await addCompany(server);
  const task = await company.addTask({
    reference: 'INV-2041',
    senderName: 'محمد',
    recipientName: 'Zoë Müller',
    recipientPhone: '+44 7400 123456',
    address: '7 "100% Cotton" Rd, Bogotá',
  });
  await times(2, () => company.addTask());
  const found = async q =>
    idsOf(
      (
        await answers(
          company.admin.get(`/admin/tasks?${new URLSearchParams({ q })}`),
          200,
        )
      ).tasks,
    );

  for (const q of [
    'inv 2041',
    'ZOE MULLER',
    'zo',
    'محمد',
    '07400-123456',
    '0044 7400 123456',
    'rd bogota',
    '%',
    '"100%',
  ]) {
    assert.deepEqual(await found(q), [task.id], q);
  }
  for (const q of [
    '_',
    'z_e',
    'z%r',
    "' or 1=1 --",
    'zoe OR ben',
    'inv*',
    '\\',
    '!',
    '...',
  ]) {
    assert.deepEqual(await found(q), [], q);
  }
  await company.edit(task, { recipientName: 'Yusuf Demir' });
  assert.deepEqual(
    [await found('muller'), await found('demir')],
    [[], [task.id]],
  );
});

test('text that thousands of tasks share still finds the newest', async () => {
  const company = await addCompany(server);
  const first = await company.addTask({ senderName: 'Popular Florist' });
  const cancelled = await company.addTask({ senderName: 'Popular Florist' });
  await company.cancel(cancelled);
  await server.app.services.database.write(async trx => {
    const row = await trx
      .selectFrom('tasks')
      .selectAll()
      .where('id', '=', first.id)
      .executeTakeFirst();
    for (let batch = 0; batch < 3; batch += 1) {
      const copies = Array.from({ length: 510 }, () => ({
        ...row,
        id: randomUUID(),
      }));
      await trx.insertInto('tasks').values(copies).execute();
    }
  });
  const newest = await company.addTask({ senderName: 'Popular Florist' });
  await company.addTask();
  const { body } = await company.admin.get('/admin/tasks?q=florist&limit=1');
  assert.deepEqual([idsOf(body.tasks), body.hasMore], [[newest.id], true]);
  const old = await company.admin.get(
    '/admin/tasks?q=florist&status=cancelled',
  );
  assert.deepEqual(idsOf(old.body.tasks), [cancelled.id]);
});

test('search ignores apostrophes, special letters and how a phone was written', async () => {
  const company = await addCompany(server);
  const task = await company.addTask({
    recipientName: 'Łukasz O’Brien',
    recipientPhone: '07400 123456',
    senderPhone: '+44 (0)7400 999888',
    address: 'Große Straße 1, Søby',
  });
  await company.addTask();
  for (const q of [
    "lukasz o'brien",
    'obrien',
    'grosse strasse',
    'soby',
    '+44 7400 123456',
    '+447400999888',
    '٠٧٤٠٠١٢٣٤٥٦',
    `#${task.reference}`,
  ]) {
    const { body } = await company.admin.get(
      `/admin/tasks?${new URLSearchParams({ q })}`,
    );
    assert.deepEqual(idsOf(body.tasks), [task.id], q);
  }
});

test('one or two characters are found anywhere, even at the very end', async () => {
  const company = await addCompany(server);
  const inside = await company.addTask({ recipientName: 'Пётр "Жуков"' });
  const atEnd = await company.addTask({ address: 'Unit 4 Жу' });
  const edited = await company.addTask();
  await company.edit(edited, { address: 'Block 東' });
  const found = async q =>
    idsOf((await company.admin.get(`/admin/tasks?q=${q}`)).body.tasks).sort();

  for (const [q, tasks] of [
    ['жу', [inside, atEnd]],
    ['У', [inside, atEnd]],
    ['"ж', [inside]],
    ['東', [edited]],
    ['уж', []],
  ]) {
    assert.deepEqual(await found(q), idsOf(tasks).sort(), q);
  }
});

test('a list that was rolled back and reached the same seq has another ETag', async () => {
  const { company, agent, task } = await server.withTask();
  await company.setStops(agent, [task]);
  const before = await agent.get('/tasks');
  await server.app.services.database.write(trx =>
    trx
      .updateTable('agents')
      .set({ seq: 1 })
      .where('id', '=', agent.id)
      .execute(),
  );
  await company.addTask({ agentId: agent.id });
  const etag = { 'if-none-match': before.headers.get('etag') };
  const after = await answers(agent.get('/tasks', etag), 200);
  assert.deepEqual([after.seq, after.tasks.length], [before.body.seq, 2]);
});

test('the list and the check-in name the oldest app that still works', async () => {
  const { agent } = await server.withTask();
  for (const call of [
    agent.get('/tasks'),
    agent.post('/agent/check-in', { waiting: 0, seq: 0 }),
  ]) {
    assert.equal((await answers(call, 200)).minAppVersion, '1.0.0');
  }
});

test('after every kind of change, the list shows a task as its own route does', async () => {
  const { company, agent, task } = await server.withTask();
  const untouched = await company.addTask({ agentId: agent.id });
  const [removed, delayed] = [randomUUID(), randomUUID()];
  const readAlone = async ({ id }) => {
    const view = await answers(agent.get(`/tasks/${id}`), 200);
    delete view.seq;
    return view;
  };
  for (const change of [
    () => company.edit(task, { remarks: 'Côté "jardin" 🌳' }),
    () => company.setStops(agent, [task]),
    () => agent.start(task),
    () => agent.upload(task, { key: removed }),
    () => agent.delete(`/tasks/${task.id}/photos/${removed}`),
    () => agent.problem(task, { photoIds: [delayed] }),
    () => agent.upload(task, { key: delayed }),
  ]) {
    assert.ok((await change()).status < 300);
    const { tasks } = await answers(agent.get('/tasks'), 200);
    assert.deepEqual(
      tasks,
      await Promise.all([task, untouched].map(readAlone)),
    );
  }
});
