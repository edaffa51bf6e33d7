import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCompany, signInAgent } from '../testing/index.js';
import { answers, refusesFields, serverForTests } from '../testing/suite.js';
import { updateAgent } from './rows.js';

const server = serverForTests();

const add = ({ admin }, fields) =>
  admin.post('/admin/agents', {
    name: 'Ana',
    loginId: 'ana@example.com',
    ...fields,
  });

test('a new mobile number with digits missing is refused, and one in an unlisted range is not', async () => {
  const company = await addCompany(server);
  const path = `/admin/agents/${(await company.addAgent()).id}`;
  for (const loginId of [
    '+44 7400 123',
    '+44 7400 12345',
    '+49 151 2345',
    '+91 98765 432',
    '+52 1 55 1234 567',
  ]) {
    for (const call of [
      add(company, { loginId }),
      company.admin.patch(path, { loginId }),
    ]) {
      assert.match((await refusesFields(call, 'loginId')).loginId, /digits/);
    }
  }
  for (const loginId of ['+44 7700 900123', '+1 999 555 0100', '+298 211234']) {
    await answers(add(company, { loginId }), 201);
  }
});

test('a short number that was stored earlier still signs in, and its agent can be edited', async () => {
  const company = await addCompany(server);
  const { id, password } = await company.addAgent();
  const loginId = '+447400123';
  await server.app.services.database.write(trx =>
    updateAgent(trx, { id, loginId }),
  );
  await answers(
    company.admin.patch(`/admin/agents/${id}`, { name: 'Ana Costa', loginId }),
    200,
  );
  const phone = await signInAgent(server, {
    loginId: '+44 7400 123',
    password,
  });
  assert.equal(phone.name, 'Ana Costa');
});

test('a temporary password that cannot be read off a card is refused', async () => {
  const company = await addCompany(server);
  const path = `/admin/agents/${(await company.addAgent()).id}/password`;
  for (const password of [
    'green van 9 ',
    ' green van 9',
    'green\u200bvan 9',
    'green\u00a0van 9',
  ]) {
    for (const call of [
      add(company, { password }),
      company.admin.post(path, { password }),
    ]) {
      assert.match(
        (await refusesFields(call, 'password')).password,
        /cannot be seen/,
      );
    }
  }
  await answers(company.admin.post(path, { password: 'green van 9' }), 200);
});

test('a name that shows as nothing is refused', async () => {
  const company = await addCompany(server);
  for (const name of ['\u200b', '\u200e \u2060', '\u3164']) {
    assert.match(
      (await refusesFields(add(company, { name }), 'name')).name,
      /invisible/,
    );
  }
});

test('a new name or login ID reaches the open app of an Offline agent', async () => {
  const company = await addCompany(server);
  const phone = await company.signedInAgent();
  const stream = await phone.events('/events');
  const edit = { name: 'Ana Costa', loginId: 'costa@example.com' };
  await company.admin.patch(`/admin/agents/${phone.id}`, edit);
  await stream.next('profile');
  const { name, loginId } = (await phone.get('/agent')).body;
  assert.deepEqual({ name, loginId }, edit);
});
