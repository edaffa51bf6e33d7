import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { buffer, json } from 'node:stream/consumers';
import { test } from 'node:test';
import { freePort } from '../../../scripts/freePort.js';
import {
  addCompany,
  jpeg,
  photoForm,
  spawnServer,
} from '../../testing/index.js';
import { runNginx } from '../testing/nginx.js';
import { eventually, owned, scratchFolder } from '../testing/support.js';
import { makeCertificate } from '../testing/tls.js';

const MANUAL = new URL('../../../docs/server.md', import.meta.url);

// The manual's own block, with only its addresses and certificate replaced.
const startNginx = async (t, folder, server, { cert, key }) => {
  const address = `127.0.0.1:${await freePort()}`;
  const site = /```nginx\n(.*?)```/s
    .exec(await readFile(MANUAL, 'utf8'))[1]
    .replace('listen 443', `listen ${address}`)
    .replace(/\S+fullchain\.pem/, cert)
    .replace(/\S+privkey\.pem/, key)
    .replace('http://127.0.0.1:8080', server.url);
  assert.deepEqual(site.match(/(?:listen|proxy_pass) [^\s;]+/g), [
    `listen ${address}`,
    `proxy_pass ${server.url}`,
  ]);
  t.after(await runNginx(folder, site));
  return `https://${address}`;
};

test("the manual's nginx set-up carries the live stream, sign-in and photos", async t => {
  const folder = await scratchFolder(t);
  const certificate = await makeCertificate(folder);
  const { call, signIn } = certificate;
  const args = ['--trust-proxy', '127.0.0.1'];
  const server = await owned(t, spawnServer({ args }));
  const company = await addCompany(server);
  const agent = await company.signedInAgent();
  const url = await startNginx(t, folder, server, certificate);
  await eventually(() => call(`${url}/health`));

  const login = await signIn(url, company, { 'x-forwarded-for': '192.0.2.1' });
  assert.equal(login.statusCode, 200);
  assert.match(login.headers['set-cookie'][0], /; Secure/);

  const stream = await call(`${url}/events`, { headers: agent.headers });
  let heard = '';
  stream.setEncoding('utf8').on('data', text => (heard += text));
  await eventually(() => assert.match(heard, /event: availability/));
  const task = await company.addTask({ agentId: agent.id });
  await eventually(() => assert.ok(heard.includes(task.id)));
  stream.destroy();

  const bytes = await jpeg({ width: 2800, height: 2400 });
  assert.ok(bytes.length > 4_000_000);
  const form = new Response(photoForm(bytes));
  const upload = await call(`${url}/tasks/${task.id}/photos`, {
    method: 'POST',
    headers: { ...agent.headers, ...Object.fromEntries(form.headers) },
    body: Buffer.from(await form.arrayBuffer()),
  });
  assert.equal(upload.statusCode, 201);
  const { storageUrl } = await json(upload);
  const photo = await call(url + storageUrl, { headers: agent.headers });
  assert.ok(bytes.equals(await buffer(photo)));
  assert.doesNotMatch(server.output.stderr, /192\.0\.2\.1/);
});
