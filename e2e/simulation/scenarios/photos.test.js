import assert from 'node:assert/strict';
import { uniquePhoto } from '../world/createWorld.js';
import { scenario } from './scenario.js';

const started = run => async s => {
  await s.tap('start', s.view(s.task));
  await s.world.pass(2);
  await run(s);
};
const uploads = s => s.phone.link.sent(/^POST .*photos/);
const proofIds = async s =>
  (await s.world.readTask(s.task)).photos.map(({ id }) => id);

scenario(
  'retries come at 2, 8 and 30 s, then Failed, and Retry sends it',
  started(async s => {
    s.phone.link.inject('server 500', { times: 4, only: /photos/ });
    const { id } = await s.addPhoto(s.task);
    await s.tap('complete', s.view(s.task), '');
    await s.world.pass(45);
    const times = uploads(s).map(({ at }) => at);
    assert.deepEqual(
      times.slice(1).map((at, index) => Math.floor((at - times[index]) / 1000)),
      [2, 8, 30],
    );
    assert.equal(s.view(s.task).photos[0].uploadState, 'failed');
    assert.deepEqual(s.phone.link.sent(/complete/), []);

    await s.tap('retry', id);
    await s.world.pass(3);
    assert.equal((await s.world.readTask(s.task)).status, 'completed');
  }),
);

scenario(
  'uploads that time out on a live link fail, and go at once on a reconnect',
  started(async s => {
    s.phone.link.inject('lost request', { times: 4, only: /photos/ });
    const { id } = await s.addPhoto(s.task);
    await s.world.pass(110);
    assert.equal(s.view(s.task).photos[0].uploadState, 'failed');
    await s.reconnect(2);
    assert.deepEqual(await proofIds(s), [id]);
  }),
);

scenario(
  'time without signal spends no retries',
  started(async s => {
    s.phone.setSignal(false);
    await s.addPhoto(s.task);
    await s.world.pass(3600);
    assert.equal(s.view(s.task).photos[0].uploadState, 'pending');
    s.phone.link.inject('server 500', { times: 3, only: /photos/ });
    await s.reconnect(45);
    assert.equal((await proofIds(s)).length, 1);
  }),
);

scenario(
  'two upload at a time, and the switch does not wait for them',
  started(async s => {
    s.phone.link.inject('lost request', { times: 2, only: /photos/ });
    for (let count = 0; count < 5; count += 1) {
      await s.addPhoto(s.task);
    }
    await s.tap('complete', s.view(s.task), '');
    await s.tap('setAvailability', 'online');
    await s.world.pass(2);
    assert.equal(uploads(s).length, 2);
    assert.equal((await s.world.readAgent(s.agent)).availability, 'online');
  }),
);

scenario(
  'a sixth photo is refused, and five can be swapped offline',
  started(async s => {
    for (let count = 0; count < 5; count += 1) {
      await s.addPhoto(s.task);
    }
    await s.world.pass(5);
    await assert.rejects(s.addPhoto(s.task), /5 photos at most/);
    assert.equal(s.phone.files.size, 5);

    s.phone.setSignal(false);
    const [removed, ...kept] = s.view(s.task).photos.map(({ id }) => id);
    await s.tap('removePhoto', s.view(s.task), removed);
    const unsent = await s.addPhoto(s.task);
    const added = await s.addPhoto(s.task, { replaces: unsent.id });
    await s.tap('complete', s.view(s.task), '');
    s.phone.link.inject('late request', { only: /DELETE/ });
    await s.reconnect(60);
    assert.deepEqual((await proofIds(s)).sort(), [...kept, added.id].sort());
    assert.deepEqual(s.waiting(), []);
  }),
);

const SPOILED = {
  missing: [
    async s => {
      const photo = await s.addPhoto(s.task);
      s.phone.files.clear();
      return photo;
    },
    /no longer on the phone/,
  ],
  refused: [s => s.addPhoto(s.task, { bytes: Buffer.from('GIF89a') }), /JPEG/],
};
for (const [how, [addSpoiled, problem]] of Object.entries(SPOILED)) {
  scenario(
    `a ${how} photo shows, and can be retaken while Complete waits`,
    started(async s => {
      s.phone.setSignal(false);
      const { id } = await addSpoiled(s);
      await s.tap('complete', s.view(s.task), '');
      await s.reconnect();
      const [shown] = s.view(s.task).photos;
      assert.match(shown.failure, problem);
      assert.ok(shown.canRemove && s.view(s.task).hasFailed);

      const retaken = await s.addPhoto(s.task, { replaces: id });
      await s.world.pass(5);
      assert.deepEqual(await proofIds(s), [retaken.id]);
      assert.equal(s.view(s.task).status, 'completed');
    }),
  );
}

scenario(
  'a file stays until the server has it and its task is closed',
  started(async s => {
    s.phone.link.inject('lost reply', { only: /photos/ });
    const photo = await s.addPhoto(s.task);
    await s.world.pass(10);
    assert.equal(s.view(s.task).photos[0].uploadState, 'uploaded');
    assert.match(await s.tap('photoUri', photo), /^file:/);
    await s.tap('complete', s.view(s.task), '');
    await s.world.pass(3);
    assert.equal(s.phone.files.size, 0);
  }),
);

scenario(
  'uploads cut off by one tunnel after another spend no retries',
  started(async s => {
    s.phone.link.inject('lost request', { times: 4, only: /photos/ });
    const { id } = await s.addPhoto(s.task);
    for (let tunnels = 0; tunnels < 4; tunnels += 1) {
      await s.world.clock.runUntil(() => uploads(s).length > tunnels, 60_000);
      s.phone.setSignal(false);
      await s.world.pass(2);
      await s.reconnect(1);
    }
    await s.world.pass(15);
    assert.deepEqual(await proofIds(s), [id]);
  }),
);

scenario(
  'Confirm waits for a photo that is still being resized',
  started(async s => {
    await s.addPhoto(s.task);
    await s.world.pass(2);
    s.phone.resizeMs = 2000;
    const { uri } = s.world.takePhoto(s.phone);
    const adding = s.phone.session().addPhoto(s.view(s.task), uri);
    await s.tap('complete', s.view(s.task), '');
    await s.phone.finish(adding);
    await s.world.pass(5);
    assert.equal((await proofIds(s)).length, 2);
  }),
);

scenario(
  'a full phone does not upload the same photos over and over',
  started(async s => {
    s.phone.setSignal(false);
    for (let count = 0; count < 5; count += 1) {
      await s.addPhoto(s.task);
    }
    s.phone.isFull = true;
    await s.reconnect(600);
    const arrived = uploads(s).filter(({ status }) => status === 201);
    assert.equal(arrived.length, 5);

    s.phone.isFull = false;
    await s.world.pass(31);
    assert.deepEqual(s.waiting(), []);
    assert.ok(s.phone.errors.splice(0).length > 0);
  }),
);

scenario(
  'a 429 holds back all photos for as long as it asks, and fails none',
  started(async s => {
    s.phone.link.inject('server 429', { times: 20, only: /photos/ });
    for (let count = 0; count < 5; count += 1) {
      await s.addPhoto(s.task);
    }
    await s.world.pass(4);
    assert.equal(uploads(s).length, 2);
    await s.world.pass(120);
    assert.equal((await proofIds(s)).length, 5);
  }),
);

scenario(
  'photos keep their places, whichever is sent first',
  started(async s => {
    const shown = () =>
      s.view(s.task).photos.map(({ id, uploadState }) => [id, uploadState]);
    s.phone.link.inject('server 500', { times: 2, only: /photos/ });
    const first = await s.addPhoto(s.task);
    await s.world.pass(4);
    const second = await s.addPhoto(s.task);
    await s.world.pass(2);
    assert.deepEqual(shown(), [
      [first.id, 'pending'],
      [second.id, 'uploaded'],
    ]);
  }),
);

scenario(
  "a Complete does not wait for the photos of its task's next assignment",
  started(async s => {
    s.phone.link.inject('server 500', { forMs: 20_000, only: /complete/ });
    await s.addPhoto(s.task);
    await s.tap('complete', s.view(s.task), '');
    await s.world.assign(s.task, null);
    await s.world.assign(s.task, s.agent);
    await s.world.pass(3);
    await s.tap('reportProblem', s.view(s.task), { reason: 'no_access' });
    await s.deliver(s.task);
    await s.world.pass(60);
    assert.deepEqual(s.waiting(), []);
  }),
);

scenario(
  "removing the only photo leaves an earlier assignment's Complete alone",
  started(async s => {
    s.phone.link.inject('server 500', { forMs: 20_000, only: /complete/ });
    await s.addPhoto(s.task);
    await s.tap('complete', s.view(s.task), 'In the porch');
    await s.world.assign(s.task, null);
    await s.world.assign(s.task, s.agent);
    await s.world.pass(3);
    await s.tap('start', s.view(s.task));
    const { id } = await s.addPhoto(s.task);
    await s.tap('removePhoto', s.view(s.task), id);
    await s.world.pass(60);
    const { lateWork } = await s.world.readTask(s.task);
    assert.deepEqual(
      lateWork.actions.map(({ note }) => note),
      ['In the porch'],
    );
  }),
);

scenario(
  'the admin can tell a photo from the gallery, also one sent in pieces',
  started(async s => {
    s.phone.link.setShape({ bitsPerSecond: 100_000 });
    await s.addPhoto(s.task);
    await s.world.pass(2);
    for (const bytes of [uniquePhoto(), uniquePhoto(100_000)]) {
      await s.addPhoto(s.task, { bytes, fromGallery: true });
    }
    await s.world.pass(3);
    s.phone.link.cutConnections();
    await s.world.pass(15);
    const { photos } = await s.world.readTask(s.task);
    assert.deepEqual(
      photos.map(photo => photo.fromGallery),
      [false, true, true],
    );
  }),
);
