import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  addCompany,
  client,
  createStorage,
  runCli,
  signInAdmin,
  spawnServer,
} from '../testing/index.js';
import {
  answers,
  failsWith,
  refusesFields,
  succeeds,
  times,
} from '../testing/suite.js';

let server;
before(async () => {
  server = await spawnServer({
    env: {
      FLEET_FIELD_APP_DOWNLOAD_URL: 'https://example.com/app',
      // Each would stop the server from starting if it were read.
      FLEET_FIELD_HOST: '',
      FLEET_FIELD_ACCESS_TOKEN_SECONDS: '',
    },
  });
});
after(() => server.stop());

const password = 'a long admin passphrase';
const run = (line, input) => runCli(server, line.split(' '), { input });

test('the first start prints a link that creates one company, once', async () => {
  const [, token] = server.setupLink.split('/dashboard/#setup=');
  const setUp = fields =>
    client(server).post('/admin/setup', {
      token,
      companyName: 'First',
      email: 'first@example.com',
      password,
      ...fields,
    });
  const isNeeded = async () =>
    (await client(server).get('/admin/setup')).body.needed;

  assert.equal(await isNeeded(), true);
  await answers(setUp({ token: 'a guess' }), 404);
  await refusesFields(setUp({ password: 'password' }), 'password');
  const replies = await times(3, index =>
    setUp({ email: `first${index}@example.com` }),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 404, 404]);

  const { headers } = replies.find(reply => reply.status === 201);
  const [cookie] = headers.get('set-cookie').split(';');
  const me = await answers(client(server, { cookie }).get('/admin/me'), 200);
  assert.equal(me.appDownloadUrl, 'https://example.com/app');
  assert.equal(await isNeeded(), false);
  assert.ok(!server.output.stderr.includes(token));
  await server.restart();
  assert.equal(server.setupLink, undefined);
});

test('admins are added, reset and removed while the server runs', async () => {
  const company = await addCompany(server);
  const task = await company.addTask();
  const email = 'second@example.com';
  const add = `admin add --email ${email} --admin-email ${company.email} --password-stdin`;

  await succeeds(run(add, `${password}\r\nmore input\n`));
  await failsWith(run(add, password), /already an admin/);
  const second = await signInAdmin(server, { email, password });
  await answers(second.get(`/admin/tasks/${task.id}`), 200);

  await succeeds(
    run(
      `admin reset-password --email ${email} --password-stdin`,
      ' spaces are kept ',
    ),
  );
  await answers(second.get('/admin/me'), 401);
  const again = await signInAdmin(server, {
    email,
    password: ' spaces are kept ',
  });

  await succeeds(run(`admin remove --email ${email}`));
  await answers(again.get('/admin/me'), 401);
  await failsWith(run(`admin remove --email ${company.email}`), /only admin/);
});

test('a mistake is answered with its cause', async () => {
  const add =
    'company add --name Depot --admin-email new@example.com --password-stdin';
  await failsWith(run(add, ''), /Enter a password/);
  await failsWith(run(add, 'password\n'), /too common/);
  await failsWith(
    run('admin remove --email nobody@example.com'),
    /No admin has/,
  );
  await failsWith(run('serve --port 70000'), /65535 or less/);
  const elsewhere = await createStorage();
  await failsWith(
    runCli(elsewhere, ['serve', '--port', String(server.port)]).finally(
      elsewhere.remove,
    ),
    /is in use/,
  );
});
