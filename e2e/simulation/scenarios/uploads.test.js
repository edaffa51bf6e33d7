// Photos on links that are slow, keep breaking, or end at a failing server.
import assert from 'node:assert/strict';
import { uniquePhoto } from '../world/createWorld.js';
import { keepInterrupting } from '../world/interruptions.js';
import { scenario } from './scenario.js';

const PHOTO_ROUTES = /photos|uploads/;
const bodies = s => s.phone.link.sent(/^(POST .*photos|PATCH)/);
const uploadStates = s => s.view(s.task).photos.map(photo => photo.uploadState);

const deliver = async (s, sizes) => {
  const photos = sizes.map(size => uniquePhoto(size));
  await s.tap('start', s.view(s.task));
  for (const bytes of photos) {
    await s.addPhoto(s.task, { bytes });
  }
  await s.tap('complete', s.view(s.task), '');
  return photos;
};

const assertArrives = async (s, photos, seconds) => {
  const isSent = () => s.waiting().every(({ taskId }) => taskId !== s.task.id);
  await s.world.clock.runUntil(isSent, seconds * 1000);
  const task = await s.world.readTask(s.task);
  assert.equal(task.status, 'completed');
  const proof = await Promise.all(
    task.photos.map(photo => s.world.admin.download(photo.storageUrl)),
  );
  const [stored, taken] = [proof, photos].map(some =>
    Buffer.concat([...some].sort(Buffer.compare)),
  );
  assert.ok(stored.equals(taken), 'the proof is the photos that were taken');
};

const assertSentAtMost = (s, times, photos) => {
  const sent = s.phone.link.uplink.bytesCarried / Buffer.concat(photos).length;
  assert.ok(sent <= times, `${sent} times their bytes were sent`);
};

scenario(
  'on a good link, a photo is one call, begun with the signal',
  async s => {
    s.phone.setSignal(false);
    const photos = await deliver(s, [1e6]);
    await s.world.pass(60);
    await s.reconnect(0.02);
    assert.equal(bodies(s).length, 1);
    await assertArrives(s, photos, 5);
    assert.deepEqual(
      s.phone.link.sent(PHOTO_ROUTES).map(({ line }) => line),
      [`POST /tasks/${s.task.id}/photos`],
    );
  },
);

const OUTAGES = {
  'a database restart': async s =>
    s.phone.link.inject('server 503', { forMs: 50_000, only: /./ }),
  'a failing token refresh': async s => {
    s.phone.link.inject('server 500', { forMs: 1050_000, only: /refresh/ });
    await s.world.pass(1000);
  },
};
for (const [outage, begin] of Object.entries(OUTAGES)) {
  scenario(`a photo that failed during ${outage} goes by itself`, async s => {
    await begin(s);
    const photos = await deliver(s, [300_000]);
    await s.world.pass(49);
    assert.deepEqual(uploadStates(s), ['failed']);
    await assertArrives(s, photos, 60);
  });
}

scenario(
  'failed photos take turns, and one that always fails starves none',
  async s => {
    s.phone.link.inject('server 500', {
      times: Infinity,
      only: RegExp(`${s.other.id}/(photos|uploads)`),
    });
    s.phone.link.inject('server 500', { forMs: 700_000, only: PHOTO_ROUTES });
    await s.tap('start', s.view(s.other));
    await s.addPhoto(s.other);
    const photos = await deliver(s, [0, 0, 0, 0, 0]);
    await s.world.pass(100);
    const before = s.phone.link.sent(PHOTO_ROUTES).length;
    await s.world.pass(600);
    assert.ok(s.phone.link.sent(PHOTO_ROUTES).length - before <= 42);
    await assertArrives(s, photos, 60);
  },
);

scenario('a failed photo no longer shows as failed once it moves', async s => {
  s.phone.link.setShape({ bitsPerSecond: 50_000 });
  s.phone.link.inject('server 500', { forMs: 50_000, only: PHOTO_ROUTES });
  await deliver(s, [300_000]);
  await s.world.pass(85);
  assert.deepEqual(uploadStates(s), ['pending']);
  const [percent] = Object.values(s.phone.state().activity.uploadPercent);
  assert.ok(percent >= 15 && percent <= 35, `${percent}% has arrived`);
  await s.world.pass(60);
  assert.deepEqual(s.phone.state().activity.uploadPercent, {});
});

for (const hasBufferingProxy of [false, true]) {
  const route = hasBufferingProxy
    ? 'behind a buffering proxy'
    : 'with no proxy';

  for (const size of [300_000, 1e6]) {
    scenario(
      `at 50 kbit/s ${route}, two photos of ${size} bytes are sent once`,
      async s => {
        s.phone.link.setShape({
          bitsPerSecond: 50_000,
          roundTripMs: 1500,
          hasBufferingProxy,
        });
        const photos = await deliver(s, [size, size]);
        await assertArrives(s, photos, (1.1 * 2 * size * 8) / 50_000);
        assert.equal(bodies(s).length, 2);
      },
    );
  }

  // With a proxy, the first two forms are lost whole, and one may be waited for.
  for (const [kind, isReported, seconds] of [
    ['drop', true, 56],
    ['drop', false, 56],
    ['stall', true, 56],
    ['quiet drop', true, 75],
    ['quiet drop', false, 120],
  ]) {
    const told = isReported ? 'reported' : 'unreported';
    scenario(
      `${route}, 1 MB photos outlast one ${told} ${kind} after another`,
      async s => {
        s.phone.link.setShape({
          bitsPerSecond: 400_000,
          roundTripMs: 300,
          hasBufferingProxy,
        });
        keepInterrupting(s.world, s.phone, kind, () => isReported);
        const photos = await deliver(s, [1e6, 1e6]);
        const isLost = hasBufferingProxy && kind !== 'stall';
        await assertArrives(s, photos, isLost ? 4 * seconds : seconds);
        assertSentAtMost(s, isLost ? 2.25 : 1.01, photos);
      },
    );
  }
}

scenario('a moving upload outlasts a server that cannot say so', async s => {
  s.phone.link.setShape({ bitsPerSecond: 50_000 });
  s.phone.link.inject('server 503', { forMs: 40_000, only: /uploads/ });
  await assertArrives(s, await deliver(s, [400_000]), 70);
  assert.equal(bodies(s).length, 1);
});

scenario(
  'a photo that moves in short bursts never shows as failed',
  async s => {
    const states = new Set();
    s.phone.link.setShape({ bitsPerSecond: 200_000, roundTripMs: 300 });
    const photos = await deliver(s, [500_000]);
    s.phone.onChange.add(() => states.add(uploadStates(s)[0]));
    for (let burst = 0; burst < 10; burst += 1) {
      await s.world.pass(4);
      s.phone.link.cutConnections();
    }
    await assertArrives(s, photos, 1);
    assert.deepEqual(states, new Set(['pending', 'uploaded']));
  },
);

scenario('a photo that a proxy turns away whole goes in pieces', async s => {
  s.phone.link.firewall = /POST .*photos/;
  await assertArrives(s, await deliver(s, [1e6]), 10);
});

scenario('an upload goes on after the app and the server restart', async s => {
  s.phone.link.setShape({ bitsPerSecond: 400_000 });
  const photos = await deliver(s, [1e6]);
  await s.world.pass(7);
  await s.world.restartServer();
  await s.world.pass(7);
  s.phone.kill();
  s.phone.link.cutConnections();
  await s.phone.restart();
  await assertArrives(s, photos, 12);
  assert.equal(bodies(s).length, 3);
  assertSentAtMost(s, 1.01, photos);
});

scenario(
  'a photo whose reply is lost is settled without its bytes',
  async s => {
    s.phone.link.inject('lost reply', { only: /photos/ });
    await assertArrives(s, await deliver(s, [300_000]), 5);
    assert.equal(bodies(s).length, 1);
  },
);

scenario('an upload that dies unnoticed is begun again', async s => {
  s.phone.link.inject('lost request', { only: /photos/ });
  await assertArrives(s, await deliver(s, [100_000]), 20);
});

// The photos are confirmed after the backup, and their Complete is still queued.
const confirmPhotosOnly = async s => {
  await s.tap('start', s.view(s.task));
  const photos = [uniquePhoto(), uniquePhoto()];
  await s.addPhoto(s.task, { bytes: photos[0] });
  await s.world.pass(3);
  await s.world.server.backUp();
  await s.addPhoto(s.task, { bytes: photos[1] });
  await s.world.pass(3);
  assert.deepEqual(uploadStates(s), ['uploaded', 'uploaded']);
  s.phone.setSignal(false);
  return photos;
};
const restoreAndSignIn = async s => {
  await s.world.restoreServer();
  await s.reconnect();
  assert.equal(s.phone.session(), null);
  await s.phone.restart();
  assert.equal(s.phone.files.size, 2);
  await s.phone.signIn(s.agent);
};

scenario(
  'after a restore, a waiting Complete brings the photos that were lost',
  async s => {
    const photos = await confirmPhotosOnly(s);
    await s.tap('complete', s.view(s.task), '');
    await restoreAndSignIn(s);
    await assertArrives(s, photos, 5);
    assert.equal(bodies(s).length, 3);
    await s.world.pass(1);
    assert.equal(s.phone.files.size, 0);
  },
);

scenario(
  'after a restore, a waiting problem brings its photos too',
  async s => {
    await confirmPhotosOnly(s);
    // The stream shows the problem, though no reply confirms it.
    s.phone.link.inject('lost reply', { forMs: 9000, only: /problem/ });
    await s.reconnect();
    await s.tap('reportProblem', s.view(s.task), { reason: 'damaged' });
    await s.world.pass(3);
    await restoreAndSignIn(s);
    await s.world.pass(5);
    const { photos, problems } = await s.world.readTask(s.task);
    assert.deepEqual([photos.length, problems[0].photos.length], [0, 2]);
    assert.equal(s.phone.files.size, 0);
  },
);
