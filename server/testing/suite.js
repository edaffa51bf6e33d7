import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import pLimit from 'p-limit';
import * as z from 'zod';
import { ERROR_STATUS, errorReply } from '../../contract/errors.js';
import { addCompany } from './company.js';
import { assertFirstAppReadsReply } from './firstApp.js';
import { startServer } from './startServer.js';

const routeOf = (app, method, path) =>
  app.routeTable.find(
    route =>
      route.method === method &&
      new RegExp(`^${route.url.replace(/:\w+/g, '[^/]+')}(\\?|$)`).test(path),
  );

// The server does not check its replies as it sends them, so every test does.
// Parsing drops unknown fields, so the comparison also catches a leaked column.
const checkReply = (app, method, path, { status, body }) => {
  const route = routeOf(app, method, path);
  if (route) {
    assertFirstAppReadsReply(route, { status, body });
  }
  if (status >= 400) {
    assert.equal(ERROR_STATUS[errorReply.parse(body).code], status);
  } else if (route) {
    const schema = route.schema.response[status];
    assert.ok(schema, `${method} ${route.url} does not declare ${status}`);
    if (!Buffer.isBuffer(body)) {
      assert.deepEqual(z.parse(schema, body), body);
    }
  }
};

/**
 * One server for a test file, with a clock that moves only when told to. The
 * test client is its trusted proxy, and so can speak from any address.
 */
export const serverForTests = options => {
  let time = Date.now();
  const clock = {
    now: () => time,
    iso: (offset = 0) => new Date(time + offset).toISOString(),
    advance: ms => {
      time += ms;
    },
  };
  let running;
  const server = {
    clock,
    get url() {
      return running.url;
    },
    get app() {
      return running.app;
    },
    get dataDir() {
      return running.dataDir;
    },
    restart: () => running.restart(),
    createCompany: company => running.createCompany(company),
    checkReply: (...reply) => checkReply(running.app, ...reply),
    // A new company, with a signed-in agent who holds one task.
    withTask: async fields => {
      const company = await addCompany(server);
      const agent = await company.signedInAgent();
      const task = await company.addTask({ agentId: agent.id, ...fields });
      return { company, agent, task };
    },
  };
  before(async () => {
    running = await startServer({
      now: clock.now,
      trustProxy: '127.0.0.1',
      accessTokenSeconds: 24 * 3600,
      ...options,
    });
  });
  after(() => running.stop());
  return server;
};

// Asserts a reply's status or error code, and gives its body.
export const answers = async (call, expected) => {
  const { status, body } = await call;
  const actual = typeof expected === 'number' ? status : body.code;
  assert.equal(actual, expected, `Got ${status}: ${JSON.stringify(body)}`);
  return body;
};

export const refusesFields = async (call, ...names) => {
  const { fields } = await answers(call, 'invalid');
  assert.deepEqual(Object.keys(fields).sort(), names.sort());
  return fields;
};

// Asserts that a command worked, and gives what it printed.
export const succeeds = async command => {
  const { code, stdout, stderr } = await command;
  assert.equal(code, 0, stderr);
  return stdout;
};

export const failsWith = async (command, cause) => {
  const { code, stderr } = await command;
  assert.equal(code, 1);
  assert.match(stderr, cause);
};

// Asserts the fields that `expected` names, and passes over the rest.
export const hasFields = (actual, expected) =>
  assert.deepEqual(actual, { ...actual, ...expected });

export const times = (count, work) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));

// For more sign-ins than a slow machine gets through before the server is "busy".
export const timesFewAtOnce = (count, work) =>
  pLimit(20).map(Array(count).keys(), work);

export const kindsOf = task => task.events.map(event => event.kind);
export const idsOf = items => items.map(item => item.id);

// What a phone whose clock is years wrong sends for an action `age` ms old.
export const madeAgo = age => ({
  occurredAt: new Date(Date.UTC(2011, 0, 1) - age).toISOString(),
  sentAt: '2011-01-01T02:00:00+02:00',
});
