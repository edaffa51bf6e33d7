import assert from 'node:assert/strict';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { get } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { LIMITS } from '../../contract/limits.js';
import { photosDir } from '../photos/files.js';
import { DEFAULT_SETTINGS } from '../settings.js';
import { addCompany, jpeg, photoForm, startServer } from '../testing/index.js';
import { answers, times } from '../testing/suite.js';
import { MINUTE } from '../times.js';
import { halfUpload } from './testing/slowUpload.js';
import { eventually, filesIn, owned } from './testing/support.js';

const setUp = async (t, settings) => {
  const server = await owned(t, startServer(settings));
  const company = await addCompany(server);
  const agent = await company.signedInAgent();
  const task = await company.addTask({ agentId: agent.id });
  return { server, company, agent, task };
};

test('a session past its request rate waits, and no other does', async t => {
  let time = Date.now();
  const { company, agent } = await setUp(t, {
    requestsPerMinute: 10,
    now: () => time,
  });
  const colleague = await company.signedInAgent();
  for (let count = 0; count < 10; count += 1) {
    await answers(agent.get('/agent'), 200);
  }
  time += MINUTE / 4;
  const { status, headers } = await agent.get('/agent');
  assert.deepEqual([status, headers.get('retry-after')], [429, '45']);
  await answers(colleague.get('/agent'), 200);
  time += MINUTE;
  await answers(agent.get('/agent'), 200);
});

test("one stream past a session's cap closes its oldest, and no other", async t => {
  const { company, agent, task } = await setUp(t);
  const readers = [
    [agent, '/events'],
    [company.admin, '/admin/events'],
  ];
  for (const [reader, path] of readers) {
    const streams = [];
    while (streams.length <= DEFAULT_SETTINGS.streamsPerSession) {
      streams.push(await reader.events(path));
    }
    await streams.shift().ended();
    await company.edit(await company.readTask(task), { remarks: path });
    await Promise.all(streams.map(stream => stream.next('task')));
  }
});

const photoSizes = async ({ dataDir }) =>
  Promise.all(
    (await filesIn(photosDir(dataDir))).map(
      async name => (await stat(join(photosDir(dataDir), name))).size,
    ),
  );
const largePhoto = async () => Buffer.concat([await jpeg()], LIMITS.photoBytes);

test('an unfinished upload waits on disk, not in memory, and goes with its caller', async t => {
  const { server, agent, task } = await setUp(t);
  const upload = await halfUpload(server, agent, task, await largePhoto());
  await eventually(async () =>
    assert.ok((await photoSizes(server))[0] > LIMITS.photoBytes * 0.49),
  );
  upload.hangUp();
  await eventually(async () => assert.deepEqual(await photoSizes(server), []));
});

test('an oversized upload is refused before it has all arrived', async t => {
  const { server, agent, task } = await setUp(t);
  const bytes = Buffer.concat([await jpeg()], 3 * LIMITS.photoBytes);
  const upload = await halfUpload(server, agent, task, bytes);
  assert.equal((await upload.outcome).status, 413);
  assert.deepEqual(await photoSizes(server), []);
  upload.hangUp();
});

// As nginx calls: one request to a connection, sent whole before any reading.
const sendThenRead = async (server, path, headers, body) => {
  const head = Object.entries({
    ...headers,
    host: '127.0.0.1',
    connection: 'close',
    'content-length': body.length,
  }).map(([name, value]) => `${name}: ${value}\r\n`);
  const socket = connect(server.port, '127.0.0.1');
  socket.write(`POST ${path} HTTP/1.1\r\n${head.join('')}\r\n`);
  socket.write(body);
  await once(socket, 'drain');
  return JSON.parse((await text(socket)).split('\r\n\r\n')[1]);
};

test('a refusal reaches a caller who was still sending', async t => {
  const { server, agent, task } = await setUp(t);
  const form = new Response(photoForm(Buffer.alloc(5 * LIMITS.photoBytes)));
  const body = Buffer.from(await form.arrayBuffer());
  const asForm = Object.fromEntries(form.headers);
  const photos = `/tasks/${task.id}/photos`;
  for (const [path, headers, code] of [
    [photos, { ...asForm, authorization: 'Bearer expired' }, 'unauthorized'],
    [photos, { ...asForm, ...agent.headers }, 'too_large'],
    ['/auth/login', { 'content-type': 'application/json' }, 'too_large'],
  ]) {
    assert.equal((await sendThenRead(server, path, headers, body)).code, code);
  }
});

test('a stalled upload is dropped, and leaves nothing', async t => {
  const { server, company, agent, task } = await setUp(t);
  // Lowered only now, so that a busy machine cannot time out the set-up.
  assert.equal(server.app.server.timeout, DEFAULT_SETTINGS.stallSeconds * 1000);
  server.app.server.timeout = 500;
  const upload = await halfUpload(server, agent, task, await largePhoto());
  assert.deepEqual(await upload.outcome, { code: 'ECONNRESET' });
  server.app.server.timeout = 0;

  await eventually(async () => assert.deepEqual(await photoSizes(server), []));
  assert.deepEqual((await company.readTask(task)).photos, []);
});

for (const [name, path] of [
  ['an agent', '/events'],
  ['a board', '/admin/events'],
]) {
  test(`${name} that never reads its stream is dropped before much is held for it`, async t => {
    const { server, company, agent } = await setUp(t);
    const { headers } = path === '/events' ? agent : company.admin;
    const accepting = once(server.app.server, 'connection');
    const call = get(server.url + path, { headers, agent: false });
    const [[socket], [reply]] = await Promise.all([
      accepting,
      once(call, 'response'),
    ]);
    t.after(() => reply.destroy());

    const large = {
      agentId: agent.id,
      remarks: '😀'.repeat(LIMITS.remarks),
      address: '😀'.repeat(LIMITS.address),
      senderAddress: '😀'.repeat(LIMITS.address),
    };
    let mostHeld = 0;
    for (let rounds = 0; !socket.destroyed; rounds += 1) {
      assert.ok(rounds < 200, 'The reader was never dropped');
      await times(10, async () => company.cancel(await company.addTask(large)));
      mostHeld = Math.max(mostHeld, socket.writableLength);
    }
    assert.ok(mostHeld < 4 * 1024 * 1024, `${mostHeld} bytes were held`);
  });
}
