import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { LIMITS } from '../../contract/limits.js';
import { jpeg, photoForm } from '../testing/index.js';
import {
  answers,
  idsOf,
  refusesFields,
  serverForTests,
  times,
} from '../testing/suite.js';

const server = serverForTests();
const remove = (agent, task, id) =>
  agent.delete(`/tasks/${task.id}/photos/${id}`);
const countFiles = async () =>
  (await readdir(server.dataDir, { recursive: true })).filter(name =>
    name.includes('.jpg'),
  ).length;
const countStatus = (replies, status) =>
  replies.filter(reply => reply.status === status).length;

test('a photo is served as uploaded, to its agent and their admin', async () => {
  const { company, agent, task } = await server.withTask();
  const [key, bytes] = [
    randomUUID(),
    await jpeg({ width: 1600, height: 1200 }),
  ];
  const photo = await answers(agent.upload(task, { key, bytes }), 201);
  assert.deepEqual(
    [photo.id, photo.late, idsOf(photo.task.photos)],
    [key, false, [key]],
  );
  await server.restart();
  for (const viewer of [agent, company.admin]) {
    const { body, headers } = await viewer.get(photo.storageUrl);
    assert.ok(bytes.equals(body));
    assert.equal(headers.get('content-type'), 'image/jpeg');
    assert.equal(
      headers.get('cache-control'),
      viewer === agent ? 'no-store' : 'private, no-cache',
    );
    await answers(
      viewer.get(photo.storageUrl, { 'if-none-match': headers.get('etag') }),
      304,
    );
  }
});

test("the form's fields may come before the file", async () => {
  const { company, agent, task } = await server.withTask();
  await company.assign(task, null);
  await company.assign(task, agent);
  const form = new FormData();
  form.append('baseVersion', '1');
  form.append('photo', photoForm(await jpeg()).get('photo'));
  assert.equal(
    (await answers(agent.post(`/tasks/${task.id}/photos`, form), 201)).late,
    true,
  );
});

test('repeats make one photo and one file, and never replace its bytes', async () => {
  const { agent, task } = await server.withTask();
  const [key, bytes, files] = [randomUUID(), await jpeg(), await countFiles()];
  await times(5, () => answers(agent.upload(task, { key, bytes }), 201));
  await agent.start(task);
  await agent.complete(task);
  const repeat = await answers(agent.upload(task, { key }), 201);
  assert.deepEqual(
    [repeat.late, repeat.task.status, repeat.task.photos.length],
    [false, 'completed', 1],
  );
  assert.ok(bytes.equals((await agent.get(repeat.storageUrl)).body));
  assert.equal(await countFiles(), files + 1);
});

test("a key or id that another agent used never touches that agent's photo", async () => {
  const [first, second] = await times(2, () => server.withTask());
  const key = randomUUID();
  const mine = await answers(first.agent.upload(first.task, { key }), 201);
  const theirs = await answers(second.agent.upload(second.task, { key }), 201);
  assert.notEqual(theirs.storageUrl, mine.storageUrl);
  await answers(remove(second.agent, second.task, key), 200);
  await answers(first.agent.get(mine.storageUrl), 200);
});

test('a task takes 5 photos, and removing one makes room', async () => {
  const { agent, task } = await server.withTask();
  const replies = await times(8, () => agent.upload(task));
  assert.deepEqual(
    [countStatus(replies, 201), countStatus(replies, 422)],
    [5, 3],
  );
  await answers(agent.upload(task), 'photo_limit');
  const { body: photo } = replies.find(reply => reply.status === 201);
  await answers(agent.upload(task, { key: photo.id }), 201);
  assert.equal(
    (await answers(remove(agent, task, photo.id), 200)).task.photos.length,
    4,
  );
  await answers(agent.get(photo.storageUrl), 404);
  await answers(agent.upload(task), 201);
});

test('photos of a completed task are late work, 20 at most', async () => {
  const { company, agent, task } = await server.withTask();
  const done = await agent.deliver(task);
  const replies = await times(21, () => agent.upload(task));
  assert.deepEqual(
    [countStatus(replies, 201), countStatus(replies, 422)],
    [20, 1],
  );
  assert.deepEqual((await agent.get(`/tasks/${task.id}`)).body, done);
  assert.equal((await company.readTask(task)).lateWork.photos.length, 20);
});

test('a removed photo stays removed, whether its upload came before or after', async () => {
  const { company, agent, task } = await server.withTask();
  const [early, late] = [randomUUID(), randomUUID()];
  await agent.upload(task, { key: early });
  for (const key of [early, late]) {
    await answers(remove(agent, task, key), 200);
    const repeat = await answers(agent.upload(task, { key }), 201);
    assert.deepEqual([repeat.id, repeat.task.photos], [key, []]);
  }
  await company.cancel(task);
  await answers(remove(agent, task, early), 200);
  await answers(agent.upload(task, { key: late }), 201);
  assert.equal((await company.readTask(task)).hasLateWork, false);
});

const CLOSINGS = {
  cancelled: ['task_changed', ({ company, task }) => company.cancel(task)],
  reassigned: [
    'task_changed',
    ({ company, task }) => company.assign(task, null),
  ],
  completed: ['task_closed', ({ agent, task }) => agent.deliver(task)],
};
for (const [name, [code, close]] of Object.entries(CLOSINGS)) {
  test(`an uploaded photo cannot be removed once the task is ${name}`, async () => {
    const scene = await server.withTask();
    const { agent, task, company } = scene;
    const { body: photo } = await agent.upload(task);
    await close(scene);
    await answers(remove(agent, task, photo.id), code);
    await answers(remove(agent, task, randomUUID()), 200);
    await answers(company.admin.get(photo.storageUrl), 200);
  });
}

test('what is not a whole JPEG within the limits is refused, and leaves no file', async () => {
  const { agent, task } = await server.withTask();
  const upload = bytes => agent.upload(task, { bytes });
  const good = await jpeg({ width: 200, height: 200 });
  const padded = size => Buffer.concat([good], size);
  const claimingHuge = Buffer.from(good);
  claimingHuge.writeUInt32BE(0xf000f000, good.indexOf('ffc0', 'hex') + 5);
  const files = await countFiles();

  for (const bytes of [
    await sharp(good).png().toBuffer(),
    Buffer.alloc(0),
    good.subarray(0, 100),
    good.subarray(0, -2000),
  ]) {
    await answers(upload(bytes), 415);
  }
  await refusesFields(upload(claimingHuge), 'photo');
  await refusesFields(upload(await jpeg({ width: 4097, height: 8 })), 'photo');
  await answers(upload(padded(LIMITS.photoBytes + 1)), 413);
  await answers(upload(padded(3 * LIMITS.photoBytes)), 413);
  await refusesFields(
    agent.upload(task, { baseVersion: 'x', sentAt: 'now' }),
    'baseVersion',
    'sentAt',
  );
  await refusesFields(
    agent.upload(task, { key: '../../name' }),
    'idempotency-key',
  );

  const path = `/tasks/${task.id}/photos`;
  const two = photoForm(good);
  two.append('photo', two.get('photo'));
  const multipart = { 'content-type': 'multipart/form-data; boundary=b' };
  const cutOff =
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc';
  for (const [body, headers] of [
    [{}],
    [new FormData()],
    [two],
    ['junk', multipart],
    [cutOff, multipart],
  ]) {
    await refusesFields(agent.post(path, body, headers), 'photo');
  }
  assert.equal(await countFiles(), files);

  await answers(upload(padded(LIMITS.photoBytes)), 201);
  await answers(upload(await jpeg({ width: 8, height: 4096 })), 201);
});
