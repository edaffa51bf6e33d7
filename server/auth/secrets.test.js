import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TABLES } from '../database/migrations/index.js';
import { addCompany } from '../testing/index.js';
import { answers, serverForTests } from '../testing/suite.js';

const lines = [];
const server = serverForTests({
  log: { level: 'debug', stream: { write: line => lines.push(line) } },
});

test('no password or token is in the logs or the database', async () => {
  const company = await addCompany(server);
  const phone = await company.signedInAgent();
  const { loginId, refreshToken } = phone;
  const [wrong, newPassword] = [
    'a mistyped password',
    'my own choice of words',
  ];
  const tokens = await answers(
    phone.post('/auth/refresh', { refreshToken }),
    200,
  );
  await answers(phone.post('/auth/login', { loginId, password: wrong }), 401);
  await answers(
    phone.post('/auth/login', `{"password": "${wrong}`, {
      'content-type': 'application/json',
    }),
    400,
  );
  await answers(phone.get(`/nowhere?token=${refreshToken}`), 404);
  await answers(
    phone.put('/agent/password', {
      currentPassword: phone.password,
      newPassword,
    }),
    204,
  );
  await answers(phone.post('/auth/logout', tokens), 204);

  const { db } = server.app.services.database;
  const stored = JSON.stringify(
    await Promise.all(
      TABLES.map(table => db.selectFrom(table).selectAll().execute()),
    ),
  );
  const logged = lines.join('');
  assert.ok(stored.includes(loginId));
  assert.ok(
    lines
      .map(JSON.parse)
      .some(
        line =>
          line.code === 'bad_credentials' && line.req.route === '/auth/login',
      ),
  );

  const secrets = [
    company.password,
    company.admin.headers.cookie.split('=')[1],
    phone.password,
    phone.accessToken,
    refreshToken,
    wrong,
    newPassword,
    ...Object.values(tokens),
  ];
  assert.deepEqual(
    secrets.filter(secret => (logged + stored).includes(secret)),
    [],
  );
});
