import assert from 'node:assert/strict';
import { open } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from 'kysely';
import { photosDir } from '../../photos/files.js';
import { addCompany, bodyOf, jpeg, startServer } from '../../testing/index.js';
import { filesIn, owned } from '../testing/support.js';

// Filling a real disk needs root. SQLite's page limit raises the very error of
// a full disk, and the photo's write is made to fail as the system would.
const setUp = async t => {
  const server = await owned(t, startServer({ databaseUrl: null }));
  const company = await addCompany(server);
  const agent = await company.signedInAgent();
  return { server, company, agent };
};

const assertFull = ({ status, body }) => {
  assert.equal(status, 507);
  assert.equal(body.code, 'storage_full');
  assert.match(body.message, /disk is full/);
};

test('a full database refuses writes clearly, serves reads, and recovers', async t => {
  const { server, company, agent } = await setUp(t);
  const limitPages = count =>
    server.app.services.database.write(trx =>
      sql.raw(`pragma max_page_count = ${count}`).execute(trx),
    );
  const add = number =>
    company.admin.post(
      '/admin/tasks',
      {
        recipientName: 'Ben Okafor',
        address: '12 High Street',
        remarks: 'x'.repeat(1500),
        agentId: agent.id,
        override: true,
      },
      { 'idempotency-key': `task ${number}` },
    );
  const countActive = async () =>
    (await bodyOf(agent.get('/tasks?status=active'))).tasks.length;

  await limitPages(1);
  const numbers = Array.from({ length: 20 }, (_, number) => number);
  const replies = await Promise.all(numbers.map(add));
  const refused = replies.filter(({ status }) => status !== 201);
  assert.ok(refused.length > 0);
  refused.forEach(assertFull);
  assert.equal(await countActive(), numbers.length - refused.length);

  await limitPages(1_000_000);
  await Promise.all(numbers.map(number => bodyOf(add(number))));
  assert.equal(await countActive(), numbers.length);
});

test('a photo that does not fit is refused clearly, and its retry is kept', async t => {
  const { server, company, agent } = await setUp(t);
  const task = await company.addTask({ agentId: agent.id });
  const bytes = await jpeg({ width: 1200, height: 900 });
  const upload = () => agent.upload(task, { bytes, key: task.id });

  const anyFile = await open(server.dataDir);
  await anyFile.close();
  const writing = t.mock.method(
    Object.getPrototypeOf(anyFile),
    'writeFile',
    async function (stream) {
      for await (const chunk of stream) {
        await this.write(chunk);
        const fault = { code: 'ENOSPC', syscall: 'write' };
        throw Object.assign(new Error('no space left on device'), fault);
      }
    },
  );
  assertFull(await upload());
  assert.deepEqual(await filesIn(photosDir(server.dataDir)), []);
  assert.deepEqual((await company.readTask(task)).photos, []);

  writing.mock.restore();
  const { storageUrl } = await bodyOf(upload());
  assert.ok(bytes.equals(await bodyOf(agent.get(storageUrl))));
});
