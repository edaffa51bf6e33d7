import assert from 'node:assert/strict';
import { uniquePhoto } from '../world/createWorld.js';
import { scenario } from './scenario.js';

const onIphone = (name, run) => scenario(name, run, { platform: 'ios' });
const titles = notifications => notifications.map(({ title }) => title);
const statusOf = async s => (await s.world.readTask(s.task)).status;

const pocket = (s, seconds = 600) => {
  s.phone.background();
  return s.world.pass(seconds);
};

const hearsOfEdit = async (s, remarks) => {
  await s.world.edit(s.other, { remarks });
  await s.world.pass(40);
  return s.view(s.other).remarks === remarks;
};

onIphone('a delivery leaves an iPhone that is pocketed at once', async s => {
  // The photo needs 10 seconds.
  s.phone.link.setShape({ bitsPerSecond: 100_000 });
  await s.tap('start', s.view(s.task));
  await s.addPhoto(s.task, { bytes: uniquePhoto(125_000) });
  await s.tap('complete', s.view(s.task), '');
  await pocket(s);
  assert.equal(await statusOf(s), 'completed');
  assert.deepEqual(s.phone.held(), []);
  assert.deepEqual(s.phone.notifier.posted, []);
});

onIphone('an iPhone suspended with work left asks to be opened', async s => {
  s.phone.setSignal(false);
  await s.deliver(s.task);
  await s.world.pass(90);
  assert.deepEqual(s.phone.notifier.posted, []);

  await pocket(s, 60);
  await s.reconnect(600);
  assert.equal(await statusOf(s), 'assigned');
  assert.deepEqual(titles(s.phone.notifier.posted), [
    'Open Fleet Field to send 3 changes',
  ]);

  s.phone.foreground();
  await pocket(s);
  assert.equal(await statusOf(s), 'completed');
  assert.deepEqual(s.phone.notifier.shown, []);
});

const AT_WORK = {
  Online: s => s.tap('setAvailability', 'online'),
  'with a task in progress': s => s.tap('start', s.view(s.task)),
};
for (const [state, begin] of Object.entries(AT_WORK)) {
  scenario(`${state}, Android reconnects in a pocket`, async s => {
    await begin(s);
    await pocket(s, 3600);
    await s.world.restartServer();
    assert.ok(await hearsOfEdit(s, 'Ring twice'));
    assert.deepEqual(titles(s.phone.notifier.posted), ['Task updated: B']);
  });
}

scenario('Android holds the wake lock only until work is sent', async s => {
  s.phone.link.setCondition('proxy 502');
  await s.deliver(s.task);
  await pocket(s);
  s.phone.link.heal();
  await s.world.pass(60);
  assert.equal(await statusOf(s), 'completed');
  assert.deepEqual(s.phone.held(), ['plainService']);
  assert.ok(s.phone.isSuspended());
  assert.ok(await hearsOfEdit(s, 'The stream is still open'));
});

scenario('a resting agent who chose so gets no service', async s => {
  await s.tap('setPreferences', { backgroundOnlyWhileOnline: true });
  await pocket(s);
  assert.deepEqual(s.phone.held(), []);
  assert.equal(await hearsOfEdit(s, 'Heard later'), false);
  s.phone.foreground();
  await s.world.pass(3);
  assert.equal(s.view(s.other).remarks, 'Heard later');
});

scenario('a killed app is restarted, or else asks to be opened', async s => {
  s.phone.setSignal(false);
  await s.tap('setAvailability', 'online');
  await s.deliver(s.task);
  s.phone.kill();
  await s.phone.boot({ asService: true });
  await s.reconnect(3600);
  assert.equal(await statusOf(s), 'completed');
  assert.deepEqual(s.phone.notifier.posted, []);

  s.phone.kill();
  await s.world.pass(360);
  assert.deepEqual(titles(s.phone.notifier.shown), [
    'Open Fleet Field to get your tasks',
  ]);
  await s.phone.boot();
  assert.deepEqual(s.phone.notifier.shown, []);
});

scenario(
  'a restart that cannot read the session keeps the reminder',
  async s => {
    await s.tap('setAvailability', 'online');
    await s.world.pass(3);
    s.phone.kill();
    s.phone.isKeychainLocked = true;
    await s.phone.boot({ asService: true });
    assert.match(s.phone.errors.splice(0)[0].message, /keychain/);
    await s.world.pass(360);
    assert.deepEqual(s.phone.held(), []);
    assert.deepEqual(titles(s.phone.notifier.shown), [
      'Open Fleet Field to get your tasks',
    ]);
  },
);

scenario('signing out ends the service and the reminder', async s => {
  await s.tap('setAvailability', 'online');
  await s.phone.signOut();
  assert.deepEqual(s.phone.held(), []);
  s.phone.kill();
  await s.world.pass(3600);
  assert.deepEqual(s.phone.notifier.posted, []);
  await s.phone.boot({ asService: true });
  assert.deepEqual(s.phone.held(), []);
});
