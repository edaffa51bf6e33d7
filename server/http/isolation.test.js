import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importForm } from '../imports/testing/imports.js';
import { addCompany, client, jpeg, photoForm } from '../testing/index.js';
import { answers, serverForTests } from '../testing/suite.js';

const server = serverForTests();

// A new route must be guarded, or be added here on purpose.
const OPEN_ROUTES = [
  'GET /admin/setup',
  'GET /health',
  'HEAD /health',
  'GET /openapi.json',
  'POST /admin/login',
  'POST /admin/logout',
  'POST /admin/setup',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
];
const nameOf = ({ method, url }) => `${method} ${url}`;
const guardedRoutes = () =>
  server.app.routeTable.filter(route => !OPEN_ROUTES.includes(nameOf(route)));
const isFor = (route, role) => route.access.toLowerCase().includes(role);

// One company's private things, and a well-formed call on them for any route.
const setUp = async () => {
  const address = '41 Private Close';
  const { company, agent, task } = await server.withTask({
    address,
    senderAddress: address,
    lat: 53.123456,
    lng: -1.5,
  });
  await agent.deliver(await company.addTask({ agentId: agent.id }));
  const { body: photo } = await agent.upload(task);
  const sessionsPath = `/admin/agents/${agent.id}/sessions`;
  await agent.post('/agent/check-in', { waiting: 2, seq: 0 });
  const { sessions, unsent } = (await company.admin.get(sessionsPath)).body;
  const fileId = photo.storageUrl.split('/').at(-1);
  const ids = {
    'tasks/:id': task.id,
    'agents/:id': agent.id,
    'admins/:id': (await company.admin.get('/admin/me')).body.id,
    'photos/:id': fileId,
    'photos/:photoId': photo.id,
    'uploads/:photoId': photo.id,
    'sessions/:sessionId': sessions[0].id,
    'unsent/:reportId': unsent[0].id,
  };
  const body = {
    baseVersion: 1,
    agentId: agent.id,
    reason: 'refused',
    taskIds: [task.id],
    availability: 'offline',
    remarks: 'x',
    active: false,
  };

  const call = async (caller, { method, url, schema }) => {
    const path = url.replace(/(\w+)\/:\w+/g, (part, folder) => {
      assert.ok(ids[part], `No example for ${part}`);
      return `${folder}/${ids[part]}`;
    });
    if (method === 'GET') {
      const q = url === '/admin/customers' ? task.recipientName : address;
      const day = server.clock.iso().slice(0, 10);
      const period = url.includes('/report') && { from: day, to: day };
      const query = { q, agentId: agent.id, timeZone: 'UTC', ...period };
      return caller.get(`${path}?${new URLSearchParams(query)}`);
    }
    if (url.endsWith('/import')) {
      const file = `Name,Address\nAnn,${address.toUpperCase()}`;
      return caller.post(path, importForm(file));
    }
    if (schema.consumes) {
      return caller.call(method, `${path}?offset=0&size=9`, Buffer.alloc(1), {
        'content-type': schema.consumes[0],
      });
    }
    return caller.call(
      method,
      path,
      schema.form ? photoForm(await jpeg()) : body,
    );
  };
  const snapshot = () =>
    Promise.all([
      company.readTask(task),
      company.readAgent(agent),
      company.admin.get(sessionsPath).then(reply => reply.body),
    ]);
  const secrets = [...Object.values(ids), address, agent.loginId, '53.123456'];
  const assertNothingIn = (value, where) =>
    assert.deepEqual(
      secrets.filter(secret =>
        (Buffer.isBuffer(value) ? value : JSON.stringify(value)).includes(
          secret,
        ),
      ),
      [],
      where,
    );

  const other = await addCompany(server);
  const outsiders = [
    {
      role: 'admin',
      caller: other.admin,
      stream: '/admin/events',
      company: other,
    },
    {
      role: 'agent',
      caller: await other.signedInAgent(),
      stream: '/events',
      company: other,
    },
    {
      role: 'agent',
      caller: await company.signedInAgent(),
      stream: '/events',
      company,
    },
  ];
  return {
    company,
    agent,
    task,
    other,
    outsiders,
    call,
    snapshot,
    assertNothingIn,
  };
};

test('every route but the listed ones needs a session of its own kind', async () => {
  const { company, agent, call } = await setUp();
  const forged = client(server, {
    authorization: 'Bearer forged',
    cookie: 'fleet_field_admin=forged',
  });
  assert.equal(
    guardedRoutes().length,
    server.app.routeTable.length - OPEN_ROUTES.length,
  );
  for (const route of guardedRoutes()) {
    const callers = [
      client(server),
      forged,
      !isFor(route, 'agent') && agent,
      !isFor(route, 'admin') && company.admin,
    ];
    for (const caller of callers.filter(Boolean)) {
      await answers(call(caller, route), 'unauthorized');
    }
  }
});

test("another company's admin and another agent get nothing from any route", async () => {
  const { outsiders, call, snapshot, assertNothingIn } = await setUp();
  const before = await snapshot();
  for (const { role, caller, stream } of outsiders) {
    const routes = guardedRoutes().filter(
      route => isFor(route, role) && route.url !== stream,
    );
    assert.ok(routes.length > 10);
    for (const route of routes) {
      const { status, body } = await call(caller, route);
      assertNothingIn(body, nameOf(route));
      if (route.url.includes(':')) {
        assert.equal(status, 404, nameOf(route));
      }
    }
  }
  assert.deepEqual(await snapshot(), before);
});

test("a task cannot be given to another company's agent", async () => {
  const { agent, other } = await setUp();
  await answers(other.assign(await other.addTask(), agent), 404);
  await assert.rejects(other.addTask({ agentId: agent.id }), /404/);
});

test("a list of ids reaches no other company's task or agent", async () => {
  const { agent, task, other, snapshot } = await setUp();
  const before = await snapshot();
  const own = await other.addAgent();
  const codesOf = async ({ id }, change) => {
    const { results } = await answers(other.bulk([{ id }], change), 200);
    return results.map(result => result.code);
  };
  for (const change of [
    { action: 'assign', agentId: own.id, override: true },
    { action: 'move', date: '2031-01-01', timeZone: 'UTC' },
    { action: 'cancel' },
    { action: 'checked' },
  ]) {
    assert.deepEqual(await codesOf(task, change), ['not_found']);
  }
  const toTheirs = { action: 'assign', agentId: agent.id, override: true };
  assert.deepEqual(await codesOf(await other.addTask(), toTheirs), [
    'not_found',
  ]);
  await answers(other.setStops(own, [task]), 204);
  assert.deepEqual(await snapshot(), before);
});

test('their streams carry nothing either, live or replayed', async () => {
  const { agent, task, outsiders, assertNothingIn } = await setUp();
  const streams = await Promise.all(
    outsiders.map(({ caller, stream }) =>
      caller.events(stream, { 'last-event-id': 0 }),
    ),
  );
  await agent.setAvailability('online');
  await agent.deliver(task);
  for (const [index, { role, caller, company }] of outsiders.entries()) {
    // Events keep their order, so this one arrives after any that leaked.
    const marker = await company.addTask({
      agentId: role === 'agent' ? caller.id : null,
    });
    await streams[index].next('task', event => event.taskId === marker.id);
    assertNothingIn(streams[index].received);
  }
});
