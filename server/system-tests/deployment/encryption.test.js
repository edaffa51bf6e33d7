import assert from 'node:assert/strict';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { transportOf } from '../../commands/transport.js';
import {
  addCompany,
  client,
  createStorage,
  runCli,
  spawnServer,
} from '../../testing/index.js';
import { failsWith } from '../../testing/suite.js';
import { eventually, owned, scratchFolder } from '../testing/support.js';
import { makeCertificate } from '../testing/tls.js';

const COMPANY = {
  companyName: 'Harbour Couriers',
  email: 'dispatch@example.com',
  password: 'a long admin passphrase',
};

test('the default is loopback, with data that only its owner can read', async t => {
  const dataDir = join(await scratchFolder(t), 'data');
  const server = await spawnServer({ dataDir });
  try {
    assert.match(server.url, /^http:\/\/127\.0\.0\.1:/);
    const company = await addCompany(server);
    const agent = await company.signedInAgent();
    await agent.deliver(await company.addTask({ agentId: agent.id }));

    const names = await readdir(dataDir, { recursive: true });
    assert.ok(names.some(name => name.endsWith('.jpg')));
    assert.ok(names.some(name => name.endsWith('.db-wal')));
    for (const name of ['.', ...names]) {
      assert.equal((await stat(join(dataDir, name))).mode % 0o100, 0, name);
    }
  } finally {
    await server.stop();
  }
});

// Judged without listening, so that no test opens a port to the network.
test('any other address needs TLS or a named proxy', async t => {
  const { cert, key } = await makeCertificate(await scratchFolder(t));
  for (const host of ['0.0.0.0', '::', '', '192.0.2.1', '127.0.0.1.example']) {
    await assert.rejects(transportOf({ host }), /--tls-cert.*--trust-proxy/);
    assert.ok((await transportOf({ host, tlsCert: cert, tlsKey: key })).https);
    assert.deepEqual(await transportOf({ host, trustProxy: '192.0.2.7' }), {
      trustProxy: '192.0.2.7',
      https: undefined,
    });
  }
});

test('a mistaken option stops the server from starting, and is named', async t => {
  const storage = await owned(t, createStorage());
  const { cert } = await makeCertificate(await scratchFolder(t));
  for (const [args, cause] of [
    [['--tls-cert', cert], /--tls-cert and --tls-key together/],
    [['--tls-cert', cert, '--tls-key', cert], /--tls-key/],
    [['--tls-cert', `${cert}.lost`, '--tls-key', cert], /cert\.pem\.lost/],
    [['--trust-proxy', 'true'], /--trust-proxy/],
  ]) {
    const serve = ['serve', '--port', '0', ...args];
    await failsWith(runCli(storage, serve), cause);
  }
});

test('with a certificate: HTTPS only, a Secure cookie and a strict policy', async t => {
  const { cert, key, call, signIn } = await makeCertificate(
    await scratchFolder(t),
  );
  const args = ['--tls-cert', cert, '--tls-key', key];
  const server = await owned(t, spawnServer({ args }));
  await server.createCompany(COMPANY);

  const [cookie] = (await signIn(server.url, COMPANY)).headers['set-cookie'];
  for (const flag of ['Secure', 'HttpOnly', 'SameSite=Strict']) {
    assert.ok(cookie.split('; ').includes(flag), flag);
  }
  await assert.rejects(fetch(`${server.url.replace('https', 'http')}/health`));

  for (const page of ['/dashboard/', '/app/']) {
    const { statusCode, headers } = (await call(server.url + page)).resume();
    const policy = headers['content-security-policy'];
    assert.equal(statusCode, 200);
    assert.match(policy, /default-src 'self'(;|$)/);
    assert.match(policy, /frame-ancestors 'none'/);
    assert.doesNotMatch(policy, /script-src|unsafe-eval|\*|https?:/);
    assert.match(headers['strict-transport-security'], /max-age=\d{8}/);
  }
});

// The first address is the caller's own claim; the proxy added the second.
const FORWARDED = {
  'x-forwarded-for': '198.51.100.1, 203.0.113.9',
  'x-forwarded-proto': 'https',
};
for (const [name, args, ip, isSecure] of [
  ['the named proxy', ['--trust-proxy', '127.0.0.1'], '203.0.113.9', true],
  ['another address', ['--trust-proxy', '192.0.2.7'], '127.0.0.1', false],
  ['anyone, by default', [], '127.0.0.1', false],
]) {
  test(`forwarded headers from ${name} are ${isSecure ? '' : 'not '}believed`, async t => {
    const server = await owned(t, spawnServer({ args }));
    await server.createCompany(COMPANY);
    const { headers } = await client(server, FORWARDED).post(
      '/admin/login',
      COMPANY,
    );
    assert.equal(headers.get('set-cookie').includes('Secure'), isSecure);
    await eventually(() => assert.match(server.output.stderr, /signed in/));
    assert.equal(/"ip":"(.*?)"/.exec(server.output.stderr)[1], ip);
  });
}
