import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCompany, client, signInAdmin } from '../testing/index.js';
import { answers, serverForTests } from '../testing/suite.js';

const appDownloadUrl = 'https://example.com/get-the-app';
const server = serverForTests({ appDownloadUrl });

test('sign-in sets an HttpOnly, SameSite=Strict cookie, Secure over HTTPS', async () => {
  const { email, password, companyName } = await addCompany(server);
  const login = headers =>
    client(server).post(
      '/admin/login',
      { email: ` ${email.toUpperCase()}`, password },
      headers,
    );
  const { body, headers } = await login();
  assert.deepEqual(body, { ...body, email, companyName, appDownloadUrl });
  assert.match(headers.get('set-cookie'), /; HttpOnly; SameSite=Strict$/);
  const proxied = await login({ 'x-forwarded-proto': 'https' });
  assert.match(proxied.headers.get('set-cookie'), /; Secure/);
});

test("an agent's credentials do not open the dashboard, nor the reverse", async () => {
  const company = await addCompany(server);
  const { loginId, password } = await company.addAgent();
  await answers(
    client(server).post('/admin/login', { email: loginId, password }),
    401,
  );
  await answers(
    client(server).post('/auth/login', {
      loginId: company.email,
      password: company.password,
    }),
    401,
  );
});

test('every admin write from a foreign origin is refused; its own or none is fine', async () => {
  const { admin } = await addCompany(server);
  const writes = server.app.routeTable.filter(
    ({ method, url }) => method !== 'GET' && url.startsWith('/admin/'),
  );
  assert.ok(writes.length > 10);
  for (const { method, url } of writes) {
    for (const origin of [
      'https://other.example',
      'null',
      'http://127.0.0.1',
    ]) {
      await answers(admin.call(method, url, {}, { origin }), 'foreign_origin');
    }
  }
  const task = { recipientName: 'Ben', address: '1 Mill Lane' };
  await answers(admin.post('/admin/tasks', task, { origin: server.url }), 201);
  await answers(admin.post('/admin/tasks', task), 201);
});

test('sign-out ends that session and its stream, and no other', async () => {
  const company = await addCompany(server);
  const other = await signInAdmin(server, company);
  const stream = await company.admin.events('/admin/events');
  const { headers } = await company.admin.post('/admin/logout');
  assert.match(headers.get('set-cookie'), /Max-Age=0/);
  await stream.ended();
  await answers(company.admin.get('/admin/me'), 401);
  await answers(company.admin.post('/admin/logout'), 204);
  await answers(other.get('/admin/me'), 200);
});

test('an admin changes their password, which ends their other sessions', async () => {
  const company = await addCompany(server);
  const other = await signInAdmin(server, company);
  const newPassword = 'another long passphrase';
  const change = currentPassword =>
    company.admin.put('/admin/password', { currentPassword, newPassword });
  await answers(change('not the password'), 'wrong_password');
  await answers(change(company.password), 204);
  await answers(company.admin.get('/admin/me'), 200);
  await answers(other.get('/admin/me'), 401);
  await assert.rejects(signInAdmin(server, company), /bad_credentials/);
  await signInAdmin(server, { ...company, password: newPassword });
});

test('signing in again ends the session that the browser held', async () => {
  const { admin, email, password } = await addCompany(server);
  await answers(admin.post('/admin/login', { email, password }), 200);
  await answers(admin.get('/admin/me'), 'unauthorized');
});
