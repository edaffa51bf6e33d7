import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startCluster } from '../../../scripts/postgres.js';
import { usingDatabase } from '../../database/index.js';
import { MIGRATIONS } from '../../database/migrations/index.js';
import { photosDir } from '../../photos/files.js';
import {
  addCompany,
  bodyOf,
  client,
  createStorage,
  jpeg,
  photoForm,
  spawnServer,
} from '../../testing/index.js';
import { resumable } from '../../testing/uploads.js';
import { keepDelivering } from '../testing/deliveries.js';
import { halfUpload } from '../testing/slowUpload.js';
import { eventually, filesIn } from '../testing/support.js';

const cluster = await startCluster();
const storage = await createStorage({ databaseUrl: cluster.url });
const starts = [spawnServer(storage), spawnServer(storage)];
after(async () => {
  await Promise.allSettled(starts.map(async start => (await start).stop()));
  await Promise.all([cluster.stop(), storage.remove()]);
});
const servers = await Promise.all(starts);
const [one, other] = servers;

const company = await addCompany(one);
const via = (server, { headers }) => client(server, headers);

test('two processes that start together migrate once', async () => {
  const applied = await usingDatabase(storage, ({ db }) =>
    db.selectFrom('migrations').select('number').orderBy('number').execute(),
  );
  assert.deepEqual(
    applied.map(({ number }) => number),
    MIGRATIONS.map((_, at) => at + 1),
  );
  servers.forEach(({ output }) => assert.doesNotMatch(output.stderr, /error/));
});

test('events, photos and sign-outs cross between them', async () => {
  const agent = await company.signedInAgent();
  const phone = await via(other, agent).events('/events');
  const board = await via(other, company.admin).events('/admin/events');
  await Promise.all([phone.next('availability'), board.next('heartbeat')]);

  await agent.setAvailability('online');
  await board.next('agent', ({ availability }) => availability === 'online');
  const task = await company.addTask({ agentId: agent.id });
  assert.equal((await phone.next('task')).data.task.id, task.id);

  const bytes = await jpeg();
  const { storageUrl } = await bodyOf(agent.upload(task, { bytes }));
  assert.deepEqual((await via(other, agent).get(storageUrl)).body, bytes);

  await agent.post('/auth/logout', { refreshToken: agent.refreshToken });
  await phone.ended();
  assert.equal((await via(other, agent).get('/agent')).status, 401);
  board.close();
});

test('an upload that broke off at one goes on at the other, and back', async () => {
  const agent = await company.signedInAgent();
  const task = await company.addTask({ agentId: agent.id });
  const [id, bytes] = [randomUUID(), await jpeg({ width: 320, height: 240 })];
  const [atOne, atOther] = servers.map(server =>
    resumable(via(server, agent), task, id, bytes),
  );
  const form = await halfUpload(one, agent, task, bytes, id);
  const received = await eventually(async () => {
    const status = await atOther.status();
    assert.ok(status.received > 0);
    return status.received;
  });
  form.hangUp();

  await bodyOf(atOther.send(received, -100));
  const { photo } = await bodyOf(atOne.send(bytes.length - 100));
  assert.deepEqual((await atOther.status()).photo, photo);
  assert.deepEqual((await via(other, agent).get(photo.storageUrl)).body, bytes);
});

test('failed sign-ins are counted across both', async () => {
  const { loginId, password } = await company.addAgent();
  const signIn = (server, typed) =>
    client(server).post('/auth/login', { loginId, password: typed });
  for (let tries = 0; tries < 10; tries += 1) {
    assert.equal((await signIn(servers[tries % 2], 'wrong guess')).status, 401);
  }
  for (const server of servers) {
    assert.equal((await signIn(server, password)).status, 429);
  }
});

test('a request repeated on both at once applies once', async () => {
  const agent = await company.signedInAgent();
  const repeat = (caller, path, body) => {
    const key = { 'idempotency-key': randomUUID() };
    return Promise.all(
      [...servers, ...servers, ...servers].map(server =>
        bodyOf(via(server, caller).post(path, body, key)),
      ),
    );
  };
  const filesBefore = await filesIn(photosDir(storage.dataDir));

  const created = await repeat(company.admin, '/admin/tasks', {
    recipientName: 'Ben Okafor',
    address: '12 High Street',
    agentId: agent.id,
    override: true,
  });
  assert.equal(new Set(created.map(({ id }) => id)).size, 1);
  const path = `/tasks/${created[0].id}`;
  await repeat(agent, `${path}/start`, { baseVersion: 1 });
  await repeat(agent, `${path}/photos`, photoForm(await jpeg()));
  await repeat(agent, `${path}/complete`, { baseVersion: 1 });

  const { events, photos, lateWork } = await company.readTask(created[0]);
  assert.deepEqual(
    events.map(({ kind }) => kind),
    ['created', 'assigned', 'started', 'completed'],
  );
  assert.equal(photos.length, 1);
  assert.deepEqual(lateWork, { actions: [], photos: [] });
  const files = await filesIn(photosDir(storage.dataDir));
  assert.equal(files.length, filesBefore.length + 1);
});

// Follows an agent's stream as the phone does: whenever it ends, it resumes
// from the last event, on the next server.
const follow = agent => {
  const heard = [];
  let stream;
  let turn = 0;
  const resume = async () => {
    heard.push(...(stream?.received.filter(({ id }) => id) ?? []));
    stream = null;
    stream = await via(servers[turn++ % 2], agent).events('/events', {
      'last-event-id': heard.at(-1)?.id ?? '0',
    });
  };
  let isFollowing = true;
  const following = (async () => {
    while (isFollowing) {
      await eventually(resume);
      // This also gives up on a stream that has been quiet for a while.
      await stream.ended().catch(stream.close);
    }
  })();
  return {
    events: () => [...heard, ...(stream?.received ?? [])].filter(e => e.id),
    stop: () => {
      isFollowing = false;
      stream?.close();
      return following;
    },
  };
};

const deliverThrough = async trouble => {
  const agent = await company.signedInAgent();
  const stream = follow(agent);
  const run = keepDelivering({ servers, company, agent, drivers: 4 });
  try {
    for (let round = 0; round < 2; round += 1) {
      await run.progress(20);
      await trouble(run);
    }
    await run.progress(20);
    await run.finish();
    await run.check(other);
    await eventually(() =>
      assert.equal(stream.events().length, run.deliveries.length * 3),
    );
  } finally {
    await Promise.allSettled([run.finish(), stream.stop()]);
  }
  const ids = stream.events().map(({ id }) => Number(id));
  assert.deepEqual(
    ids,
    [...new Set(ids)].sort((first, second) => first - second),
  );
  return run;
};

test('killing one process loses nothing, and the stream catches up', async () => {
  const { faults } = await deliverThrough(async run => {
    await one.halt('SIGKILL');
    await run.progress(20);
    await one.start();
  });
  assert.deepEqual(faults, []);
});

test('a crash of PostgreSQL loses nothing, and the stream catches up', async () => {
  const { faults } = await deliverThrough(async run => {
    const faultsBefore = run.faults.length;
    await cluster.crash();
    await eventually(() => assert.ok(run.faults.length > faultsBefore));
    await cluster.start();
  });
  assert.deepEqual([...new Set(faults)], ['unavailable']);
});

test('an idle stream hears what happens after PostgreSQL restarts', async () => {
  const agent = await company.signedInAgent();
  const phone = await via(other, agent).events('/events');
  await phone.next('availability');
  await cluster.crash();
  await cluster.start();
  const task = await eventually(() => company.addTask({ agentId: agent.id }));
  assert.equal((await phone.next('task')).data.task.id, task.id);
  phone.close();
});
