import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCompany, signInAdmin, signInAgent } from '../testing/index.js';
import { answers, refusesFields, serverForTests } from '../testing/suite.js';

const server = serverForTests();

test("an edit changes only the fields given, and reaches the company's agents and admins", async () => {
  const company = await addCompany(server);
  const agent = await company.signedInAgent();
  const stream = await agent.events('/events');
  const edit = fields =>
    answers(company.admin.patch('/admin/company', fields), 200);

  await edit({ phone: ' 0113 496 0000 ', country: 'gb' });
  const { id, ...edited } = await edit({ name: 'Quay Couriers' });
  assert.deepEqual(edited, {
    name: 'Quay Couriers',
    phone: '0113 496 0000',
    country: 'GB',
  });
  assert.deepEqual(
    await edit({}),
    (await company.admin.get('/admin/company')).body,
  );

  await stream.next('profile');
  const seen = [
    (await agent.get('/agent')).body,
    await signInAgent(server, agent),
    (await company.admin.get('/admin/me')).body,
  ];
  for (const { companyName: name, companyPhone: phone, country } of seen) {
    assert.deepEqual({ name, phone, country }, edited);
  }
  assert.deepEqual(await edit({ phone: '', country: null }), {
    id,
    name: 'Quay Couriers',
    phone: null,
    country: null,
  });
});

test('a blank name, an unknown country and a phone with no digits are refused', async () => {
  const { admin } = await addCompany(server);
  await refusesFields(
    admin.patch('/admin/company', {
      name: ' ',
      phone: 'ask Jo',
      country: 'UK',
    }),
    'name',
    'phone',
    'country',
  );
});

test('an added admin signs in with the password shown, until they are removed', async () => {
  const company = await addCompany(server);
  const add = email => company.admin.post('/admin/admins', { email });
  const { admin, password } = await answers(add(' Second@Example.com'), 201);
  await answers(add('second@example.com'), 'login_id_taken');
  const second = await signInAdmin(server, { ...admin, password });
  const emails = async () =>
    (await company.admin.get('/admin/admins')).body.admins.map(
      one => one.email,
    );
  assert.deepEqual(await emails(), [company.email, 'second@example.com']);

  const stream = await second.events('/admin/events');
  await answers(company.admin.delete(`/admin/admins/${admin.id}`), 204);
  await stream.ended();
  await answers(second.get('/admin/me'), 401);
  await answers(company.admin.delete(`/admin/admins/${admin.id}`), 404);
  assert.deepEqual(await emails(), [company.email]);
});

test('the last admin stays, even when two remove each other at once', async () => {
  const company = await addCompany(server);
  const { body: first } = await company.admin.get('/admin/me');
  await answers(
    company.admin.delete(`/admin/admins/${first.id}`),
    'last_admin',
  );

  const { body } = await company.admin.post('/admin/admins', {
    email: 'rival@example.com',
  });
  const second = await signInAdmin(server, { ...body.admin, ...body });
  const replies = await Promise.all([
    company.admin.delete(`/admin/admins/${body.admin.id}`),
    second.delete(`/admin/admins/${first.id}`),
  ]);
  assert.equal(replies.filter(({ status }) => status === 204).length, 1);
});
