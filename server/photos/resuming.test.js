import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { LIMITS } from '../../contract/limits.js';
import { cleanUp } from '../cleanUp.js';
import { halfUpload } from '../system-tests/testing/slowUpload.js';
import { eventually } from '../system-tests/testing/support.js';
import { jpeg } from '../testing/index.js';
import {
  answers,
  idsOf,
  madeAgo,
  refusesFields,
  serverForTests,
  times,
} from '../testing/suite.js';
import { resumable } from '../testing/uploads.js';
import { DAY, HOUR, MINUTE } from '../times.js';
import { partialPath, PARTIALS_PER_AGENT, partialsDir } from './partials.js';

const server = serverForTests();
const bytes = await jpeg({ width: 320, height: 240 });

const setUp = async (photoBytes = bytes) => {
  const scene = await server.withTask();
  const id = randomUUID();
  const upload = resumable(scene.agent, scene.task, id, photoBytes);
  return { ...scene, id, upload };
};
const partialsOf = agent =>
  readdir(join(partialsDir(server.dataDir), agent.id));
const setWrittenAt = ({ agent, task, id }, ms) =>
  utimes(
    partialPath(server.dataDir, { agent, taskId: task.id, id }),
    new Date(ms),
    new Date(ms),
  );
const assertStored = async (agent, photo) => {
  assert.ok(bytes.equals((await agent.get(photo.storageUrl)).body));
  assert.deepEqual(await partialsOf(agent), []);
};

test('a form that breaks off goes on from where it stopped, after a restart', async () => {
  const { agent, task, id, upload } = await setUp();
  const form = await halfUpload(server, agent, task, bytes, id);
  await eventually(async () =>
    assert.ok((await upload.status()).received > 0.45 * bytes.length),
  );
  form.hangUp();
  await server.restart();

  const { received, photo: unfinished } = await upload.status();
  assert.equal(unfinished, null);
  assert.ok(received > 0.45 * bytes.length);
  const { photo } = await answers(upload.send(received), 200);
  assert.deepEqual([photo.late, idsOf(photo.task.photos)], [false, [id]]);
  await assertStored(agent, photo);
});

test('pieces may overlap or repeat, and one that would leave a gap is passed over', async () => {
  const { agent, upload } = await setUp();
  const receivedAfter = async (...range) =>
    (await answers(upload.send(...range), 200)).received;
  assert.equal(await receivedAfter(500, 900), 0);
  assert.equal(await receivedAfter(0, 1000), 1000);
  assert.equal(await receivedAfter(600, 3000), 3000);
  assert.equal(await receivedAfter(0, 1000), 3000);
  assert.equal(await receivedAfter(3001), 3000);
  await assertStored(agent, (await answers(upload.send(3000), 200)).photo);
});

test('a photo that has arrived is given by the status, and by any repeat', async () => {
  const { agent, task, id, upload } = await setUp();
  const photo = await answers(agent.upload(task, { key: id, bytes }), 201);
  assert.deepEqual((await upload.status()).photo, photo);
  assert.deepEqual((await answers(upload.send(0, 100), 200)).photo, photo);
  await assertStored(agent, photo);
});

test('a form and pieces that race make one whole photo', async () => {
  const { company, agent, task, id, upload } = await setUp();
  const form = await halfUpload(server, agent, task, bytes, id);
  await answers(upload.send(0, 2000), 200);
  form.sendRest();
  await times(6, () => answers(upload.send(2000), 200));
  assert.equal((await form.outcome).status, 201);
  const { photos } = await company.readTask(task);
  assert.deepEqual(idsOf(photos), [id]);
  await assertStored(agent, photos[0]);
});

test("the last piece's fields date the photo and decide whether it is late", async () => {
  const { company, task, upload } = await setUp();
  await answers(upload.send(0, 1000), 200);
  await company.assign(task, await company.signedInAgent());
  server.clock.advance(HOUR);
  const fields = { baseVersion: task.version, ...madeAgo(10 * MINUTE) };
  const { photo } = await answers(upload.send(1000, undefined, fields), 200);
  assert.equal(photo.late, true);
  const [kept] = (await company.readTask(task)).lateWork.photos;
  assert.equal(kept.takenAt, server.clock.iso(-10 * MINUTE));
});

test('pieces that make no JPEG are refused, and thrown away', async () => {
  const { agent, upload } = await setUp(Buffer.alloc(5000, 'x'));
  await answers(upload.send(0, 1000), 200);
  await answers(upload.send(1000), 'unsupported_type');
  assert.deepEqual(await partialsOf(agent), []);
});

test("a piece cannot pass the photo's size, nor the size the limit", async () => {
  const { upload } = await setUp();
  await answers(upload.send(0, 2000, { size: 1000 }), 'too_large');
  const size = LIMITS.photoBytes + 1;
  await refusesFields(upload.send(0, 10, { size }), 'size');
  assert.equal((await upload.status()).received, 0);
});

test("the task's next holder cannot see or add to an agent's partial upload", async () => {
  const { company, task, id, upload } = await setUp();
  await answers(upload.send(0, 1000), 200);
  const next = await company.signedInAgent();
  await company.assign(task, next);
  const theirs = resumable(next, task, id, bytes);
  assert.deepEqual(await answers(theirs.send(1000), 200), {
    received: 0,
    photo: null,
  });
  assert.equal((await upload.status()).received, 1000);
});

test('past the cap, the partial upload that has waited longest makes room', async () => {
  const { agent, task } = await server.withTask();
  const uploads = [];
  for (let count = 0; count <= PARTIALS_PER_AGENT; count += 1) {
    const id = randomUUID();
    uploads.push(resumable(agent, task, id, bytes));
    await answers(uploads.at(-1).send(0, 100), 200);
    await setWrittenAt({ agent, task, id }, count * MINUTE);
  }
  const statuses = await Promise.all(uploads.map(upload => upload.status()));
  assert.deepEqual(
    statuses.map(({ received }) => received),
    [0, ...Array(PARTIALS_PER_AGENT).fill(100)],
  );
});

test('a partial upload goes when its photo is removed', async () => {
  const { agent, task, id, upload } = await setUp();
  await answers(upload.send(0, 1000), 200);
  await answers(agent.delete(`/tasks/${task.id}/photos/${id}`), 200);
  assert.deepEqual(await partialsOf(agent), []);
});

test('a partial upload goes a day after its last byte', async () => {
  const scene = await setUp();
  await answers(scene.upload.send(0, 1000), 200);
  const receivedAtAge = async age => {
    await setWrittenAt(scene, server.clock.now() - age);
    await cleanUp(server.app.services);
    return (await scene.upload.status()).received;
  };
  assert.equal(await receivedAtAge(DAY - MINUTE), 1000);
  assert.equal(await receivedAtAge(DAY + MINUTE), 0);
});
