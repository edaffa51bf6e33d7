import assert from 'node:assert/strict';
import { selectSetOfflineAt } from '../../../app/src/Store/selectors.js';
import {
  selectAgent,
  selectAvailability,
} from '../../../app/src/Store/selectors.js';
import { MESSAGES } from '../../../contract/messages.js';
import { scenario } from './scenario.js';

const HOUR_MS = 3_600_000;
const switchOn = phone => phone.select(selectAvailability).availability;

// The agent goes Online at hour 0, with signal. Times are in hours since then.
const startShift = async ({ world, agent, tap }) => {
  const start = world.clock.now();
  const path = `/agents/${agent.id}/availability`;
  await tap('setAvailability', 'online');
  await world.pass(3);
  return {
    until: hour =>
      world.pass((start + hour * HOUR_MS - world.clock.now()) / 1000),
    setOffline: () => world.admin('PUT', path, { availability: 'offline' }),
    resetPassword: () =>
      world.admin('POST', `/agents/${agent.id}/password`, {
        password: agent.password,
      }),
    record: async () =>
      (await world.admin('GET', path)).changes
        .map(({ availability, at, timeIsApproximate }) => {
          const minutes = Math.round((Date.parse(at) - start) / 60_000);
          return `${availability} ${timeIsApproximate ? 'about ' : ''}${minutes / 60}`;
        })
        .reverse()
        .join(', '),
  };
};

for (const correctionMs of [0, -4 * HOUR_MS]) {
  scenario(
    `taps and a sign-out with no signal get their true times (clock moved ${correctionMs} ms)`,
    async s => {
      const { until, record } = await startShift(s);
      s.phone.setSignal(false);
      await until(0.25);
      await s.tap('setAvailability', 'offline');
      await until(0.5);
      await s.tap('setAvailability', 'online');
      await until(1);
      await s.phone.signOut();
      s.phone.kill();
      await until(3);
      s.phone.clockOffsetMs += correctionMs;
      await s.phone.boot();
      s.phone.link.inject('lost reply', { times: 1, only: /logout/ });
      await s.reconnect(60);
      assert.equal(
        await record(),
        'online 0, offline 0.25, online 0.5, offline 1',
      );
      assert.equal(s.phone.keychain.size, 0);
    },
  );
}

scenario(
  'a sign-out that arrives late leaves the next phone Online',
  async s => {
    const { until, record } = await startShift(s);
    s.phone.setSignal(false);
    await until(0.25);
    await s.phone.signOut();
    await until(0.5);
    const next = await s.world.addPhone(s.agent);
    await s.reconnect();
    assert.equal(switchOn(next), 'online');
    assert.equal(await record(), 'online 0, offline 0.25, online 0.5');
  },
);

scenario(
  'the next phone hears of unsent work, and the board keeps its count',
  async s => {
    s.phone.setSignal(false);
    await s.deliver(s.task);
    await s.phone.signOut();
    await s.reconnect();
    const next = await s.world.addPhone(s.agent);
    const counts = async () => {
      await s.world.pass(15);
      const { waiting } = await s.world.readAgent(s.agent);
      return [waiting, next.select(selectAgent).waitingElsewhere];
    };
    assert.deepEqual(await counts(), [3, 3]);
    await s.phone.signIn(s.agent);
    assert.deepEqual(await counts(), [0, 0]);
  },
);

scenario(
  'a sign-out that 1.0.0 left in the keychain is still sent',
  async s => {
    await startShift(s);
    s.phone.kill();
    const { key, tokens } = JSON.parse(s.phone.keychain.get('session')).data;
    const data = [{ key, refreshToken: tokens.refreshToken, waiting: 0 }];
    s.phone.keychain.set('signOuts', JSON.stringify({ format: 1, data }));
    await s.phone.boot();
    await s.world.pass(3);
    const { availability } = await s.world.readAgent(s.agent);
    assert.deepEqual([availability, s.phone.keychain.size], ['offline', 0]);
  },
);

for (const hasSignal of [true, false]) {
  scenario(
    `the admin's Offline is notified once (signal: ${hasSignal})`,
    async s => {
      const { setOffline } = await startShift(s);
      const notified = () => s.phone.notifier.shown.map(({ title }) => title);
      s.phone.setSignal(hasSignal);
      await setOffline();
      await s.reconnect();
      assert.deepEqual(notified(), [MESSAGES.setOfflineByAdmin]);

      await s.phone.restart();
      await s.world.pass(3);
      assert.ok(s.phone.select(selectSetOfflineAt));
      s.phone.setSignal(false);
      await s.tap('setAvailability', 'online');
      await s.tap('setAvailability', 'offline');
      await s.reconnect(15);
      assert.deepEqual(
        [notified(), s.phone.select(selectSetOfflineAt)],
        [[], null],
      );
    },
  );
}

scenario('a sign-out on a full phone is saved once there is room', async s => {
  const { until, record } = await startShift(s);
  s.phone.setSignal(false);
  await until(0.25);
  s.phone.isFull = true;
  await s.phone.signOut();
  await s.world.pass(5);
  s.phone.isFull = false;
  await s.world.pass(60);
  await s.phone.restart();
  await s.reconnect();
  assert.equal(await record(), 'online 0, offline 0.25');
  assert.ok(s.phone.errors.splice(0).length > 0);
});

scenario(
  'a tap that waited through a password reset holds again from the sign-in',
  async s => {
    const { until, resetPassword, record } = await startShift(s);
    s.phone.link.inject('server 503', {
      only: /availability/,
      times: Infinity,
    });
    await until(0.05);
    await s.tap('setAvailability', 'offline');
    await until(0.1);
    await s.tap('setAvailability', 'online');
    await until(0.15);
    await resetPassword();
    await until(0.2);
    await s.phone.signIn(s.agent);
    await until(0.25);
    await s.tap('setAvailability', 'offline');
    await until(0.3);
    s.phone.link.heal();
    await s.reconnect();
    assert.equal(
      await record(),
      'online 0, offline 0.05, online 0.1, offline 0.15, online 0.2, offline 0.25',
    );
  },
);

scenario(
  'a second password reset ends a tap that was made after the first',
  async s => {
    const { until, resetPassword, record } = await startShift(s);
    s.phone.setSignal(false);
    await until(0.05);
    await resetPassword();
    await s.tap('setAvailability', 'offline');
    await until(0.1);
    await s.tap('setAvailability', 'online');
    await until(0.15);
    await resetPassword();
    await s.reconnect();
    await until(0.2);
    await s.phone.signIn(s.agent);
    await s.world.pass(5);
    assert.equal(
      await record(),
      'online 0, offline 0.05, online 0.1, offline 0.15, online 0.2',
    );
  },
);

scenario(
  "a sign-out that is slow to arrive does not outrank the same phone's next tap",
  async s => {
    s.phone.link.setShape({ roundTripMs: 12_000 });
    await s.phone.signOut();
    await s.world.pass(1);
    s.phone.link.setShape();
    await s.phone.signIn(s.agent);
    await s.tap('setAvailability', 'online');
    await s.world.pass(15);
    assert.equal(s.phone.link.sent(/logout/).length, 1);
    assert.equal((await s.world.readAgent(s.agent)).availability, 'online');
  },
);
