import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCompany, signInAdmin, signInAgent } from '../testing/index.js';
import {
  answers,
  refusesFields,
  serverForTests,
  times,
} from '../testing/suite.js';

const server = serverForTests();
const newPassword = 'my own choice of words';

for (const role of ['agent', 'admin']) {
  const setUp = async () => {
    const company = await addCompany(server);
    const account = role === 'agent' ? await company.addAgent() : company;
    const signIn = password =>
      (role === 'agent' ? signInAgent : signInAdmin)(server, {
        ...account,
        password,
      });
    const session = await signIn(account.password);
    const change = (body, key) =>
      session.put(`/${role}/password`, body, key && { 'idempotency-key': key });
    return { currentPassword: account.password, signIn, change };
  };

  test(`an ${role} cannot change their password to itself`, async () => {
    const { currentPassword, change } = await setUp();
    const fields = await refusesFields(
      change({ currentPassword, newPassword: currentPassword }),
      'newPassword',
    );
    assert.match(fields.newPassword, /not your current one/);
  });

  test(`an ${role}'s change can be repeated under its key, with no further effect`, async () => {
    const { currentPassword, signIn, change } = await setUp();
    const body = { currentPassword, newPassword };
    await answers(
      change({ ...body, currentPassword: 'not the password' }, 'one'),
      'wrong_password',
    );
    await times(4, () => answers(change(body, 'one'), 204));

    const other = await signIn(newPassword);
    await answers(change(body, 'one'), 204);
    await answers(other.get(role === 'agent' ? '/agent' : '/admin/me'), 200);
    await answers(change(body, 'two'), 'wrong_password');
  });

  test(`a used key never tells an ${role} that another change was made`, async () => {
    const { currentPassword, signIn, change } = await setUp();
    await answers(change({ currentPassword, newPassword }, 'one'), 204);
    await answers(
      change({ currentPassword, newPassword: 'a second thought' }, 'one'),
      'wrong_password',
    );
    await signIn(newPassword);
  });
}
