import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { client } from '../testing/index.js';
import { answers, refusesFields, serverForTests } from '../testing/suite.js';

const webRoot = mkdtempSync(join(tmpdir(), 'fleet-field-web-'));
after(() => rmSync(webRoot, { recursive: true }));
const server = serverForTests({ webRoot });
const anyone = client(server);
const JSON_TYPE = { 'content-type': 'application/json' };

test('/health names the service, and answers HEAD', async () => {
  await answers(anyone.call('HEAD', '/health'), 200);
  assert.equal(
    (await answers(anyone.get('/health'), 200)).service,
    'fleet-field',
  );
});

test('/openapi.json describes every route, from the schemas that validate it', async () => {
  const { paths } = await answers(anyone.get('/openapi.json'), 200);
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  assert.deepEqual(
    described.sort(),
    server.app.routeTable.map(({ method, url }) => `${method} ${url}`).sort(),
  );
  const { schema } =
    paths['/admin/tasks'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['recipientName', 'address']);
});

test("malformed and oversized requests are refused in the API's own form", async () => {
  const { agent } = await server.withTask();
  const post = (text, headers = JSON_TYPE) =>
    anyone.post('/auth/refresh', text, headers);
  for (const text of ['{', '[]', '"text"', '{"__proto__": {}}']) {
    await refusesFields(post(text), 'body');
  }
  await refusesFields(post(''), 'refreshToken');
  await refusesFields(agent.get('/tasks/12'), 'id');
  await answers(agent.get('/tasks/%E0%A4'), 'invalid');
  await answers(agent.get(`/tasks/${'a'.repeat(200)}`), 'invalid');
  await answers(post('a=b', { 'content-type': 'text/plain' }), 415);
  await answers(post('{"refreshToken": "a"}'.padEnd(64 * 1024)), 401);
  await answers(post('{"refreshToken": "a"}'.padEnd(64 * 1024 + 1)), 413);
  await answers(anyone.get('/nowhere'), 'not_found');
});

test('an API reply has few headers, and is never cached', async () => {
  const { headers } = await (await server.withTask()).agent.get('/agent');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.ok([...headers].join().length < 200);
});

test('a web build is served once built, with its own routes, caching and policy', async () => {
  assert.match(
    (await answers(anyone.get('/dashboard/'), 404)).message,
    /npm run build/,
  );
  const dist = join(webRoot, 'dashboard', 'dist');
  mkdirSync(join(dist, 'assets'), { recursive: true });
  writeFileSync(join(dist, 'index.html'), 'the page');
  writeFileSync(join(dist, 'assets', 'main-1a2b.js'), 'the script');
  writeFileSync(
    join(dist, 'assets', 'main-1a2b.js.br'),
    brotliCompressSync('the script'),
  );
  writeFileSync(join(webRoot, 'dashboard', 'private.txt'), 'outside the build');

  assert.equal((await anyone.get('/')).headers.get('location'), '/dashboard/');
  await answers(anyone.call('HEAD', '/'), 302);
  await answers(anyone.call('HEAD', '/dashboard/'), 200);
  const page = await anyone.get('/dashboard/tasks/12?status=active');
  assert.equal(String(page.body), 'the page');
  assert.equal(page.headers.get('cache-control'), 'no-cache');
  assert.match(
    page.headers.get('content-security-policy'),
    /^default-src 'self';.*frame-ancestors 'none'/,
  );

  const script = await anyone.get('/dashboard/assets/main-1a2b.js', {
    'accept-encoding': 'br',
  });
  assert.deepEqual(
    [String(script.body), script.headers.get('content-encoding')],
    ['the script', 'br'],
  );
  assert.match(script.headers.get('cache-control'), /immutable/);
  await answers(anyone.get('/dashboard/assets/gone.js'), 404);
  const outside = await anyone.get('/dashboard/..%2Fprivate.txt');
  assert.ok([400, 404].includes(outside.status));
});
