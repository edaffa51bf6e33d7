import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCompany, client, signInAgent } from '../testing/index.js';
import { answers, refusesFields, serverForTests } from '../testing/suite.js';

const server = serverForTests();
const login = (loginId, password) =>
  client(server).post('/auth/login', { loginId, password });

test('an agent signs in with the login ID however it is typed', async () => {
  const company = await addCompany(server);
  const agent = await company.addAgent({ loginId: '0044 7400 123456' });
  assert.equal(agent.loginId, '+447400123456');
  const spellings = ['+44 (0)7400-123456', '\u202a+٤٤ ٧٤٠٠ ١٢٣٤٥٦'];
  for (const [index, typed] of spellings.entries()) {
    const reply = await answers(login(typed, agent.password), 200);
    assert.deepEqual(reply.agent, {
      id: agent.id,
      name: agent.name,
      companyName: company.companyName,
      companyPhone: null,
      country: null,
      loginId: '+447400123456',
      availability: 'offline',
      setOfflineAt: null,
      waitingElsewhere: 0,
      sessionNumber: index + 1,
      passwordIsTemporary: true,
      seq: 0,
    });
    const me = client(server, { authorization: `Bearer ${reply.accessToken}` });
    assert.deepEqual(await answers(me.get('/agent'), 200), {
      ...reply.agent,
      minAppVersion: '1.0.0',
    });
  }
  const fields = await refusesFields(
    login('07400 123456', 'x'),
    'loginId',
    'password',
  );
  assert.match(fields.loginId, /country code/);
});

test('a login ID is unique across companies', async () => {
  const [first, second] = [await addCompany(server), await addCompany(server)];
  await first.addAgent({ loginId: 'taken@example.com' });
  const other = await second.addAgent();
  const loginId = ' Taken@Example.COM ';
  await answers(
    second.admin.post('/admin/agents', { name: 'B', loginId }),
    'login_id_taken',
  );
  await answers(
    second.admin.patch(`/admin/agents/${other.id}`, { loginId }),
    'login_id_taken',
  );
});

test('a changed login ID replaces the old one', async () => {
  const company = await addCompany(server);
  const agent = await company.addAgent();
  const edit = { loginId: 'New@Example.com', name: 'Ana Costa' };
  await answers(company.admin.patch(`/admin/agents/${agent.id}`, edit), 200);
  await answers(login(agent.loginId, agent.password), 'bad_credentials');
  const reply = await answers(login('new@example.com', agent.password), 200);
  assert.equal(reply.agent.name, 'Ana Costa');
});

test('an unknown ID is answered exactly like a wrong password', async () => {
  const agent = await (await addCompany(server)).addAgent();
  const wrong = await answers(login(agent.loginId, 'not the password'), 401);
  assert.deepEqual(wrong, {
    code: 'bad_credentials',
    message: 'Login ID or password is incorrect',
  });
  assert.deepEqual(
    await answers(login('nobody@example.com', 'not the password'), 401),
    wrong,
  );
});

test('a password is never trimmed or changed in case', async () => {
  const password = ' Green Van 9 ';
  const agent = await (await addCompany(server)).signedInAgent();
  await agent.put('/agent/password', {
    currentPassword: agent.password,
    newPassword: password,
  });
  await answers(login(agent.loginId, password.trim()), 401);
  await answers(login(agent.loginId, password.toLowerCase()), 401);
  await answers(login(agent.loginId, password), 200);
});

test('a password is 8 to 128 characters, and not a common one, wherever it is set', async () => {
  const company = await addCompany(server);
  const { admin } = company;
  const agent = await company.signedInAgent({ password: '🚚'.repeat(128) });
  await company.addAgent({ password: 'x'.repeat(128) });
  const setters = [
    [
      'password',
      password =>
        admin.post('/admin/agents', {
          name: 'B',
          loginId: 'b@example.com',
          password,
        }),
    ],
    [
      'password',
      password =>
        admin.post(`/admin/agents/${agent.id}/password`, { password }),
    ],
    [
      'newPassword',
      newPassword =>
        agent.put('/agent/password', {
          currentPassword: agent.password,
          newPassword,
        }),
    ],
    [
      'newPassword',
      newPassword =>
        admin.put('/admin/password', {
          currentPassword: company.password,
          newPassword,
        }),
    ],
  ];
  const reasons = {
    'van 123': /8 or more/,
    ['ab'.repeat(64) + 'c']: /128/,
    Password1: /too common/,
    12345678: /too common/,
    987654321: /too common/,
    Abcdefgh: /too common/,
    12341234: /too common/,
    '00000000': /too common/,
  };
  for (const [field, set] of setters) {
    for (const [password, reason] of Object.entries(reasons)) {
      assert.match((await refusesFields(set(password), field))[field], reason);
    }
  }
});

test('a disabled agent is told so only when the password is right', async () => {
  const company = await addCompany(server);
  const agent = await company.addAgent();
  await company.admin.patch(`/admin/agents/${agent.id}`, { active: false });
  await answers(login(agent.loginId, 'not the password'), 'bad_credentials');
  assert.deepEqual(await answers(login(agent.loginId, agent.password), 403), {
    code: 'account_disabled',
    message: 'Your account is disabled',
  });
  await company.admin.patch(`/admin/agents/${agent.id}`, { active: true });
  await answers(login(agent.loginId, agent.password), 200);
});

test('changing the password needs the current one, and ends the other sessions', async () => {
  const phone = await (await addCompany(server)).signedInAgent();
  const other = await signInAgent(server, phone);
  const newPassword = 'my own choice of words';
  const change = currentPassword =>
    phone.put('/agent/password', { currentPassword, newPassword });

  await answers(change('not the password'), 'wrong_password');
  await answers(other.get('/agent'), 200);
  await answers(change(phone.password), 204);

  assert.equal(
    (await answers(phone.get('/agent'), 200)).passwordIsTemporary,
    false,
  );
  assert.match((await answers(other.get('/agent'), 401)).message, /changed/);
  await answers(login(phone.loginId, phone.password), 401);
  await answers(login(phone.loginId, newPassword), 200);
});

test('a reset ends every session, and makes the password temporary again', async () => {
  const company = await addCompany(server);
  const phone = await company.signedInAgent();
  await phone.put('/agent/password', {
    currentPassword: phone.password,
    newPassword: 'my own choice of words',
  });
  const { password } = await answers(
    company.admin.post(`/admin/agents/${phone.id}/password`),
    200,
  );

  await answers(phone.get('/agent'), 401);
  const refresh = phone.post('/auth/refresh', {
    refreshToken: phone.refreshToken,
  });
  assert.match((await answers(refresh, 401)).message, /reset your password/);
  await answers(login(phone.loginId, 'my own choice of words'), 401);
  const { agent } = await answers(login(phone.loginId, password), 200);
  assert.equal(agent.passwordIsTemporary, true);
});

test('a device token belongs to the agent who registered it last', async () => {
  const company = await addCompany(server);
  const agents = [await company.signedInAgent(), await company.signedInAgent()];
  for (const agent of agents) {
    await answers(
      agent.post('/devices', { token: 'shared', platform: 'android' }),
      204,
    );
  }
  const owners = await server.app.services.database.db
    .selectFrom('deviceTokens')
    .select('agentId')
    .where('token', '=', 'shared')
    .execute();
  assert.deepEqual(owners, [{ agentId: agents[1].id }]);
});
