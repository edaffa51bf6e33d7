import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addCompany, client, signInAgent } from '../testing/index.js';
import { answers, serverForTests, times } from '../testing/suite.js';
import { DAY, HOUR, MINUTE, SECOND } from '../times.js';

const server = serverForTests({ accessTokenSeconds: 900 });
const { clock } = server;
const refresh = ({ refreshToken }) =>
  client(server).post('/auth/refresh', { refreshToken });
const logout = ({ refreshToken }, waiting) =>
  client(server).post('/auth/logout', { refreshToken, waiting });
const use = ({ accessToken }) =>
  client(server).get('/agent', { authorization: `Bearer ${accessToken}` });
const newPhone = async () => (await addCompany(server)).signedInAgent();

test('an access token lasts its own lifetime, refreshed or not', async () => {
  const phone = await newPhone();
  await answers(refresh(await answers(refresh(phone), 200)), 200);
  clock.advance(899 * SECOND);
  await answers(use(phone), 200);
  clock.advance(SECOND);
  await answers(use(phone), 'unauthorized');
});

test('neither kind of token stands in for the other', async () => {
  const phone = await newPhone();
  await answers(use({ accessToken: phone.refreshToken }), 'unauthorized');
  await answers(refresh({ refreshToken: phone.accessToken }), 'unauthorized');
});

test('a refresh whose reply was lost can be repeated an hour later', async () => {
  const phone = await newPhone();
  const [lost] = await times(5, () => answers(refresh(phone), 200));
  assert.notEqual(lost.refreshToken, phone.refreshToken);
  clock.advance(HOUR);
  await answers(use(await answers(refresh(phone), 200)), 200);
  await answers(refresh(lost), 200);
});

test('using a new token retires its parent and siblings, which then change nothing', async () => {
  const parent = await newPhone();
  const [used, sibling] = await times(2, () => answers(refresh(parent), 200));
  const next = await answers(refresh(used), 200);
  clock.advance(10 * MINUTE);
  await answers(refresh(parent), 'unauthorized');
  await answers(refresh(sibling), 'unauthorized');
  await answers(use(next), 200);
  await answers(refresh(used), 200);
  await answers(refresh(next), 200);
});

test('a token retired over 10 minutes ago ends its own session only', async () => {
  const parent = await newPhone();
  const otherPhone = await signInAgent(server, parent);
  const latest = await answers(
    refresh(await answers(refresh(parent), 200)),
    200,
  );
  clock.advance(10 * MINUTE + 1);
  await answers(refresh(parent), 'unauthorized');
  await answers(use(latest), 'unauthorized');
  await answers(refresh(latest), 'unauthorized');
  await answers(use(otherPhone), 200);
});

test('a session ends after 60 days unused, and each use starts the count again', async () => {
  const company = await addCompany(server);
  let tokens = await company.signedInAgent();
  for (let round = 0; round < 2; round += 1) {
    clock.advance(60 * DAY - MINUTE);
    tokens = await answers(refresh(tokens), 200);
    await answers(company.admin.get('/admin/me'), 200);
  }
  clock.advance(60 * DAY);
  assert.match((await answers(refresh(tokens), 401)).message, /expired/);
  await answers(company.admin.get('/admin/me'), 401);
});

test('sign-out takes any token of the session, can be repeated, and goes Offline once', async () => {
  const company = await addCompany(server);
  const phone = await company.signedInAgent();
  const leaving = await signInAgent(server, phone);
  await leaving.setAvailability('online');
  const latest = await answers(
    refresh(await answers(refresh(leaving), 200)),
    200,
  );

  await answers(logout(leaving, 3), 204);
  await answers(use(latest), 401);
  await answers(refresh(latest), 401);
  const { availability, waiting } = await company.readAgent(phone);
  assert.deepEqual([availability, waiting], ['offline', 3]);

  await phone.setAvailability('online');
  await answers(logout(latest, 9), 204);
  await answers(logout({ refreshToken: 'unknown' }), 204);
  const later = await company.readAgent(phone);
  assert.deepEqual([later.availability, later.waiting], ['online', 3]);
});

test("a disabled agent's tokens get 403 on all but sign-out, and 401 once enabled", async () => {
  const company = await addCompany(server);
  const phone = await company.signedInAgent();
  const setActive = active =>
    company.admin.patch(`/admin/agents/${phone.id}`, { active });
  await setActive(false);
  const routes = server.app.routeTable.filter(({ access }) =>
    access.startsWith('agent'),
  );
  assert.ok(routes.length > 10);
  for (const { method, url } of routes) {
    await answers(
      phone.call(method, url.replace(/:\w+/g, randomUUID())),
      'account_disabled',
    );
  }
  await answers(refresh(phone), 'account_disabled');
  await setActive(true);
  await answers(use(phone), 'unauthorized');
  await answers(refresh(phone), 'unauthorized');
  await setActive(false);
  await answers(logout(phone), 204);
});

test("the admin sees an agent's phones, and signs one out", async () => {
  const company = await addCompany(server);
  const agent = await company.addAgent();
  const device = { model: 'Pixel 7', platform: 'android', appVersion: '1.0.0' };
  const lost = await signInAgent(server, agent, device);
  const kept = await signInAgent(server, agent);
  const createdAt = clock.iso();
  clock.advance(2 * MINUTE);
  await use(lost);

  const path = `/admin/agents/${agent.id}/sessions`;
  const list = async () =>
    (await answers(company.admin.get(path), 200)).sessions;
  const [, { id, ...shown }] = await list();
  assert.deepEqual(shown, {
    ...device,
    number: 1,
    createdAt,
    lastSeenAt: clock.iso(),
  });

  await answers(company.admin.delete(`${path}/${id}`), 204);
  assert.match((await answers(refresh(lost), 401)).message, /admin signed/);
  await answers(use(lost), 401);
  await answers(use(kept), 200);
  assert.equal((await list()).length, 1);
  await answers(company.admin.delete(`${path}/${randomUUID()}`), 404);
});

test('sessions survive a restart', async () => {
  const company = await addCompany(server);
  const phone = await company.signedInAgent();
  await server.restart();
  await answers(use(phone), 200);
  await answers(company.admin.get('/admin/me'), 200);
});
