import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCompany, client, signInAgent } from '../testing/index.js';
import { answers, serverForTests } from '../testing/suite.js';
import { DAY } from '../times.js';

const server = serverForTests();
const { clock } = server;

const setUp = async () => {
  const company = await addCompany(server);
  const agent = await company.addAgent();
  const path = `/admin/agents/${agent.id}`;
  return {
    company,
    path,
    signInOn: id => signInAgent(server, agent, { id, model: 'Pixel 7' }),
    phones: () => answers(company.admin.get(`${path}/sessions`), 200),
    waiting: async () => (await company.readAgent(agent)).waiting,
  };
};
const checkIn = (phone, waiting, stuck) =>
  answers(phone.post('/agent/check-in', { waiting, stuck, seq: 0 }), 200);
const signOut = ({ post, refreshToken }, waiting) =>
  post('/auth/logout', { refreshToken, waiting });

test('a phone has one session however often it signs in, and two of a model differ', async () => {
  const { company, signInOn, phones } = await setUp();
  const colleague = await signInAgent(server, await company.addAgent(), {
    id: 'A',
  });
  const first = await signInOn('A');
  await first.setAvailability('online');
  await signInOn('A');
  assert.equal((await signInOn('A')).availability, 'online');
  const other = await signInOn('B');

  await answers(first.get('/agent'), 'unauthorized');
  await answers(first.post('/auth/refresh', first), 'unauthorized');
  await answers(colleague.get('/agent'), 200);
  assert.deepEqual(
    (await phones()).sessions.map(one => one.number),
    [other.sessionNumber, 3],
  );
});

test('a sign-in repeated under its key ends no session, and still needs the password', async () => {
  const company = await addCompany(server);
  const { id, loginId, password } = await company.addAgent();
  const login = changes =>
    client(server).post(
      '/auth/login',
      { loginId, password, device: { id: 'A' }, ...changes },
      { 'idempotency-key': 'one' },
    );
  const refresh = tokens => client(server).post('/auth/refresh', tokens);
  const first = await answers(login(), 200);
  await answers(login({ password: 'not the password' }), 401);
  assert.equal((await answers(login(), 200)).agent.sessionNumber, 1);
  await answers(refresh(first), 200);

  await company.admin.post(`/admin/agents/${id}/password`, { password });
  await answers(refresh(await answers(login(), 200)), 200);
});

test('unsent work is counted for each phone, and the other phone hears of it', async () => {
  const { company, signInOn } = await setUp();
  const a = await signInOn('A');
  await checkIn(a, 3, 1);
  const b = await signInOn('B');
  assert.equal(b.waitingElsewhere, 3);
  assert.equal((await checkIn(b, 2, 2)).waitingElsewhere, 3);
  const { waiting, stuck } = await company.readAgent(a);
  assert.deepEqual([waiting, stuck], [5, 3]);

  const stream = await b.events('/events');
  await checkIn(a, 0);
  await stream.next('profile');
  assert.equal((await b.get('/agent')).body.waitingElsewhere, 0);
});

test('sessions with no device id share one count', async () => {
  const { signInOn, waiting } = await setUp();
  await checkIn(await signInOn('A'), 1);
  await checkIn(await signInOn(), 7);
  await checkIn(await signInOn(), 2);
  assert.equal(await waiting(), 3);
});

test("a count outlives its session, and a late sign-out does not undo the phone's newer one", async () => {
  const { signInOn, waiting } = await setUp();
  await signOut(await signInOn('A'), 3);
  const replaced = await signInOn('A');
  assert.deepEqual([await waiting(), replaced.waitingElsewhere], [3, 0]);
  await checkIn(await signInOn('A'), 0);
  await signOut(replaced, 3);
  assert.equal(await waiting(), 0);
});

test("the admin dismisses one phone's count, which returns if the phone reports again", async () => {
  const { company, path, signInOn, phones, waiting } = await setUp();
  await checkIn(await signInOn('A'), 1);
  const lost = await signInOn('B');
  await checkIn(lost, 3);
  const [{ id }] = (await phones()).unsent;
  await answers(company.admin.delete(`${path}/unsent/${id}`), 204);
  assert.deepEqual([await waiting(), (await phones()).unsent.length], [1, 1]);
  await checkIn(lost, 3);
  assert.equal(await waiting(), 4);
});

test('a count lapses 60 days after it was reported', async () => {
  const { signInOn, waiting } = await setUp();
  await checkIn(await signInOn('A'), 3);
  clock.advance(59 * DAY);
  assert.equal(await waiting(), 3);
  clock.advance(DAY);
  assert.equal(await waiting(), 0);
});

test('a device token goes with its session, however that ends', async () => {
  const { company, path, signInOn } = await setUp();
  const [a] = await Promise.all(
    ['A', 'B', 'C'].map(async token => {
      const phone = await signInOn(token);
      await phone.post('/devices', { token, platform: 'android' });
      return phone;
    }),
  );
  const tokens = async () => {
    const rows = await server.app.services.database.db
      .selectFrom('deviceTokens')
      .select('token')
      .orderBy('token')
      .execute();
    return rows.map(({ token }) => token);
  };
  await signOut(a);
  assert.deepEqual(await tokens(), ['B', 'C']);
  await signInOn('B');
  assert.deepEqual(await tokens(), ['C']);
  await company.admin.post(`${path}/password`, {});
  assert.deepEqual(await tokens(), []);
});
