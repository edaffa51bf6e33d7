import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { importForm } from '../imports/testing/imports.js';
import { bodyOf, client, jpeg, photoForm } from '../testing/index.js';
import { serverForTests } from '../testing/suite.js';
import { badBody, badText, badValue, escaped } from './testing/badInput.js';

const SEED = Number(process.env.FLEET_FIELD_TEST_SEED ?? 20270106);
const RUNS_PER_INPUT = Number(process.env.FLEET_FIELD_TEST_RUNS ?? 8);
const TIME = '2027-03-01T10:00:00Z';
// A company exists, so no first-start link can be right.
const NEVER_SUCCEEDS = ['POST /admin/setup'];

const server = serverForTests();
const photo = await jpeg();

// A request with every input right. Spoiling one input at a time then reaches
// the code behind the validation, and the database behind that.
const goodInputs = async ({ url, access }, { company, agent, colleague }) => {
  const needsTask = /tasks\/(:id|bulk)|stops|^\/photos/.test(url);
  const task = needsTask && (await company.addTask({ agentId: agent.id }));
  let id = url.includes('/agents/') ? colleague.id : task.id;
  if (url.endsWith('/complete') || url === '/photos/:id') {
    await bodyOf(agent.start(task));
    const { storageUrl } = await bodyOf(agent.upload(task, { bytes: photo }));
    id = url === '/photos/:id' ? storageUrl.split('/').at(-1) : id;
  }
  if (url === '/admin/admins/:id') {
    const body = { email: `${randomUUID()}@example.com` };
    ({ id } = (await bodyOf(company.admin.post('/admin/admins', body))).admin);
  }
  if (url.endsWith('/accept')) {
    await bodyOf(company.assign(task, null));
    await bodyOf(agent.upload(task, { bytes: photo }));
    await agent.complete(task);
  }
  const { password } = /admin/i.test(access) ? company : agent;
  const isLogin = url === '/auth/login';
  return {
    id,
    password,
    photo,
    offset: 0,
    size: photo.length,
    photoId: randomUUID(),
    sessionId: colleague.sessionId,
    ...each('agentId agentIds', agent.id),
    loginId: isLogin ? agent.loginId : `${randomUUID()}@example.com`,
    email:
      url === '/admin/login' ? company.email : `${randomUUID()}@example.com`,
    currentPassword: password,
    newPassword: 'another long passphrase',
    reportId: colleague.reportId,
    changes: [{ id: randomUUID(), availability: 'online', occurredAt: TIME }],
    country: 'GB',
    phone: '0113 496 0000',
    stuck: 1,
    refreshToken: colleague.refreshToken,
    'idempotency-key': randomUUID(),
    device: { id: 'a', model: 'b', platform: 'ios', appVersion: '1' },
    platform: 'ios',
    availability: 'offline',
    status: 'active',
    reason: 'refused',
    by: 'due',
    action: 'move',
    date: '2027-03-02',
    timeZone: 'Europe/London',
    photoIds: [randomUUID()],
    taskIds: [task.id],
    tasks: [{ id: task.id }],
    ...each('assigned overdue toCheck compact', true),
    ...each('clockPhoneAt clockServerAt', TIME),
    ...each('active override fromGallery timeIsApproximate', true),
    ...each('baseVersion waiting seq page limit lat lng last-event-id', 1),
    ...each('occurredAt sentAt from to windowStart windowEnd', TIME),
    ...each('name companyName token note q reference remarks', 'Some text'),
    ...each('words senderName senderPhone senderAddress', 'Some text'),
    ...each('recipientName recipientPhone address', '12 High Street'),
    format: 'csv',
    file: 'Name,Address\nAnn,1 Quay',
    options: JSON.stringify({ timeZone: 'UTC' }),
    ...(url.includes('/report') && each('from to', '2027-03-02')),
    ...(url.endsWith('/accept') && { baseVersion: 3 }),
  };
};

const each = (names, value) =>
  Object.fromEntries(names.split(' ').map(name => [name, value]));
const namesIn = schema => [
  ...new Set(
    (schema?.options ?? [schema]).flatMap(one => Object.keys(one?.shape ?? {})),
  ),
];

const send = async (route, scene, spoilt, rawBody) => {
  const { method, url, access, schema } = route;
  const inputs = { ...(await goodInputs(route, scene)), ...spoilt };
  const entriesOf = (part, write = value => value) =>
    namesIn(schema[part]).map(name => {
      assert.ok(name in inputs, `goodInputs has no ${name}`);
      return [name, write(inputs[name])];
    });

  // fetch would resolve a dot segment, and so call another route.
  const path = url.replace(/:(\w+)/g, (_, name) =>
    escaped(inputs[name]).replace(/^\.\.?$/, '...'),
  );
  const query = entriesOf('querystring', escaped).map(pair => pair.join('='));
  const headers = Object.fromEntries(entriesOf('headers', escaped));
  const caller = {
    agent: scene.agent,
    agentOrAdmin: scene.agent,
    admin: scene.company.admin,
  }[access];
  const api = client(server, { ...caller?.headers, ...headers });

  if (schema.produces?.includes('text/event-stream')) {
    const stream = await api.events(path);
    stream.close();
    return stream;
  }
  if (rawBody) {
    return api.call(method, path, rawBody[1], { 'content-type': rawBody[0] });
  }
  const address = [path, ...query].join('&').replace('&', '?');
  if (schema.consumes) {
    const type = { 'content-type': schema.consumes[0] };
    return api.call(method, address, photo, type);
  }
  const { photo: bytes, ...form } = Object.fromEntries(entriesOf('form'));
  if ('file' in form) {
    const parts = importForm(form.file);
    parts.set('options', form.options);
    return api.call(method, address, parts);
  }
  const body = schema.body && Object.fromEntries(entriesOf('body'));
  return api.call(method, address, schema.form ? photoForm(bytes, form) : body);
};

const newScene = async () => {
  const { company, agent } = await server.withTask();
  const colleague = await company.signedInAgent();
  await colleague.post('/agent/check-in', { waiting: 1, seq: 0 });
  const { sessions, unsent } = await bodyOf(
    company.admin.get(`/admin/agents/${colleague.id}/sessions`),
  );
  return {
    company,
    agent,
    colleague: {
      ...colleague,
      sessionId: sessions[0].id,
      reportId: unsent[0].id,
    },
  };
};

const damagedPhoto = fc
  .array(fc.tuple(fc.nat(photo.length - 1), fc.nat(255)), { maxLength: 9 })
  .map(changes => {
    const bytes = Buffer.from(photo);
    changes.forEach(([at, byte]) => (bytes[at] = byte));
    return bytes;
  });

const badInputsOf = ({ method, schema }) => [
  ...['params', 'querystring', 'headers', 'form', 'body'].flatMap(part =>
    namesIn(schema[part]).map(name => {
      const bad = {
        photo: damagedPhoto,
        device: fc.record({ model: badValue }),
        changes: badValue.map(id => [{ id, availability: 'online' }]),
      };
      const value = bad[name] ?? (part === 'body' ? badValue : badText);
      return value.map(spoilt => [{ [name]: spoilt }]);
    }),
  ),
  ...(['GET', 'HEAD'].includes(method) ? [] : [badBody, badBody]).map(body =>
    body.map(raw => [{}, raw]),
  ),
];

test('no malformed or oversized input gets a 5xx', async t => {
  let seed = SEED;
  for (const route of server.app.routeTable) {
    const name = `${route.method} ${route.url}`;
    await t.test(name, async () => {
      const { status, body } = await send(route, await newScene());
      assert.equal(
        status < 300,
        !NEVER_SUCCEEDS.includes(name),
        `The good request got ${status}: ${JSON.stringify(body)}`,
      );

      for (const badInput of badInputsOf(route)) {
        const scene = await newScene();
        await fc.assert(
          fc.asyncProperty(badInput, async ([spoilt, raw]) => {
            const reply = await send(route, scene, spoilt, raw);
            assert.ok(reply.status < 500, `Got ${reply.status}`);
            if (reply.body?.code === 'invalid') {
              assert.notDeepEqual(reply.body.fields, {});
            }
          }),
          { seed: seed++, numRuns: RUNS_PER_INPUT, endOnFailure: true },
        );
        // Had a session ended, the later requests would only have got a 401.
        await bodyOf(scene.agent.get('/agent'));
        await bodyOf(scene.company.admin.get('/admin/me'));
      }
    });
  }
});

test('no odd path or credential gets a 5xx', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(
        '/',
        '/app/',
        '/dashboard/assets/',
        '/photos/',
        '/tasks/',
      ),
      badText,
      fc.constantFrom('', '.js'),
      fc.constantFrom('authorization', 'cookie', 'range', 'if-none-match'),
      async (start, text, ending, header) => {
        const { status } = await client(server).get(
          start + escaped(text) + ending,
          { [header]: escaped(text) },
        );
        assert.ok(status < 500, `Got ${status}`);
      },
    ),
    { seed: SEED, numRuns: RUNS_PER_INPUT * 20 },
  ));
