import assert from 'node:assert/strict';
import {
  selectActiveTasks,
  selectAgent,
} from '../../../app/src/Store/selectors.js';
import { MESSAGES } from '../../../contract/messages.js';
import { scenario } from './scenario.js';

const EXPIRY_SECONDS = 901;
const sessionOf = s => s.phone.state().session;
const onDisk = s => [...s.phone.disk.values()].join();
const adminOf = s => (method, path, body) =>
  s.world.admin(method, `/agents/${s.agent.id}${path}`, body);

scenario('tokens are in the keychain and nowhere else', async s => {
  const { tokens } = JSON.parse(s.phone.keychain.get('session')).data;
  for (const token of [tokens.accessToken, tokens.refreshToken]) {
    assert.ok(token.length > 20);
    assert.ok(!(onDisk(s) + JSON.stringify(s.phone.state())).includes(token));
  }
  assert.ok(![...s.phone.keychain.values()].join().includes(s.agent.password));
});

scenario('tokens left by an earlier install are discarded', async s => {
  s.phone.disk.clear();
  await s.phone.restart();
  assert.deepEqual(
    [sessionOf(s).status, s.phone.keychain.size],
    ['signedOut', 0],
  );
});

scenario('a keychain error leads to Sign-in with the queue kept', async s => {
  s.phone.setSignal(false);
  await s.deliver(s.task);
  s.phone.isKeychainLocked = true;
  await s.phone.restart();
  assert.equal(sessionOf(s).status, 'signedOut');
  assert.equal(sessionOf(s).holdsUnsentWork, true);
  assert.ok(s.phone.errors.splice(0).length > 0);

  s.phone.setSignal(true);
  await s.phone.signIn(s.agent);
  await s.world.pass(5);
  assert.equal((await s.world.readTask(s.task)).status, 'completed');
});

scenario('a cold start with no signal opens the saved tasks', async s => {
  s.phone.setSignal(false);
  await s.world.pass(EXPIRY_SECONDS);
  await s.phone.restart();
  assert.equal(s.phone.select(selectActiveTasks).length, 2);
});

scenario('many 401s at once cause one refresh', async s => {
  s.phone.setSignal(false);
  await s.deliver(s.task);
  await s.world.pass(EXPIRY_SECONDS);
  await s.reconnect();
  const answered = s.phone.link.requests.filter(({ status }) => status);
  assert.ok(answered.filter(({ status }) => status === 401).length >= 3);
  assert.equal(answered.filter(({ line }) => /refresh/.test(line)).length, 1);
  assert.deepEqual(s.waiting(), []);
});

for (const fault of [
  'lost request',
  'lost reply',
  'server 500',
  'portal 401',
]) {
  scenario(`a refresh with a ${fault} signs nobody out`, async s => {
    await s.world.pass(EXPIRY_SECONDS);
    s.phone.link.inject(fault, { times: 999, only: /refresh/ });
    await s.tap('start', s.view(s.task));
    await s.world.pass(60);
    s.phone.link.heal();
    s.phone.setSignal(false);
    await s.world.pass(3600);
    assert.equal(s.waiting().length, 1);
    await s.reconnect();
    assert.deepEqual([sessionOf(s).status, s.waiting()], ['signedIn', []]);
  });
}

scenario('new tokens are saved before they are used', async s => {
  await s.world.pass(EXPIRY_SECONDS);
  s.phone.isFull = true;
  await assert.rejects(s.tap('syncNow'), /ENOSPC/);
  const { tokens } = JSON.parse(s.phone.keychain.get('session')).data;
  const used = s.phone.link.sent(/tasks/).map(r => r.headers.Authorization);
  assert.deepEqual([...new Set(used)], [`Bearer ${tokens.accessToken}`]);
  assert.ok(s.phone.errors.splice(0).length > 0);
});

const ENDINGS = {
  'a reset': [
    s => adminOf(s)('POST', '/password', { password: s.agent.password }),
    /password/i,
  ],
  'sixty idle days': [s => s.world.pass(61 * 24 * 3600), /expired/i],
};
for (const [cause, [endSession, reason]] of Object.entries(ENDINGS)) {
  scenario(`${cause} ends the session, says why, and keeps work`, async s => {
    s.phone.setSignal(false);
    await s.deliver(s.task);
    s.phone.kill();
    await endSession(s);
    await s.phone.boot();
    await s.reconnect();
    await s.phone.restart();
    assert.match(sessionOf(s).ending.message, reason);
    assert.equal(sessionOf(s).ending.waiting, 3);
    assert.equal(sessionOf(s).lastLoginId, s.agent.loginId);

    await s.phone.signIn(s.agent);
    await s.world.pass(5);
    assert.equal((await s.world.readTask(s.task)).status, 'completed');
  });
}

scenario('a disabled agent is out at once with the app open', async s => {
  await adminOf(s)('PATCH', '', { active: false });
  await s.world.pass(2);
  assert.equal(sessionOf(s).ending.message, MESSAGES.accountDisabled);
  await assert.rejects(s.phone.signIn(s.agent), {
    message: MESSAGES.accountDisabled,
  });
});

scenario('a lost phone drops its tasks when it is signed out', async s => {
  await s.tap('start', s.view(s.task));
  await s.addPhoto(s.task);
  await s.world.pass(3);
  assert.match(onDisk(s), /Quay Street/);
  const { sessions } = await adminOf(s)('GET', '/sessions');
  await adminOf(s)('DELETE', `/sessions/${sessions[0].id}`);
  await s.world.pass(3);
  assert.doesNotMatch(onDisk(s) + JSON.stringify(s.phone.state()), /Quay/);
  assert.deepEqual([s.phone.keychain.size, s.phone.files.size], [0, 0]);
});

scenario('the next agent sees, sends and erases nothing', async s => {
  const next = await s.world.addAgent();
  const oldSession = s.phone.session();
  const seen = s.view(s.other);
  await s.world.edit(s.other, { remarks: 'Private' });
  await s.world.pass(EXPIRY_SECONDS);
  assert.equal(s.phone.notifier.shown.length, 1);
  // Their 401s arrive once the next agent is in.
  s.phone.link.inject('held reply', { times: 3, only: /tasks/ });
  await s.deliver(s.task);
  await s.phone.signOut();
  assert.deepEqual(s.phone.notifier.shown, []);
  assert.deepEqual(
    [sessionOf(s).holdsUnsentWork, sessionOf(s).ending],
    [true, null],
  );

  const sentBefore = s.phone.link.sent(/^POST \/tasks/).length;
  await s.phone.signIn(next);
  await assert.rejects(oldSession.start(seen), /no longer signed in/);
  await s.world.pass(120);
  assert.doesNotMatch(JSON.stringify(s.phone.state()), /porter|Quay/);
  assert.equal(s.phone.link.sent(/^POST \/tasks/).length, sentBefore);
  await s.phone.signOut();

  await s.phone.signIn(s.agent);
  await s.world.pass(20);
  assert.equal((await s.world.readTask(s.task)).photos.length, 1);
  await s.phone.signOut();
  assert.equal(sessionOf(s).holdsUnsentWork, false);
});

scenario('signing out first sends what is waiting', async s => {
  s.phone.link.setCondition('down');
  await s.deliver(s.task);
  await s.world.pass(300);
  assert.equal(await s.tap('sendWaiting'), 3);
  s.phone.link.setCondition('good');
  assert.equal(await s.tap('sendWaiting'), 0);
});

// Every write of a sign-out is tried as the moment of a kill, and then none.
for (const writesBeforeKill of [1, 2, 3, 4, 5, null]) {
  scenario(
    `signing out with no signal (kill: ${writesBeforeKill})`,
    async s => {
      await s.tap('setAvailability', 'online');
      await s.world.pass(3);
      s.phone.setSignal(false);
      await s.tap('setAvailability', 'offline');
      await s.tap('setAvailability', 'online');
      await s.tap('start', s.view(s.task));
      s.phone.writesBeforeKill = writesBeforeKill;
      await s.phone.signOut();
      await s.phone.restart();
      assert.equal(sessionOf(s).status, 'signedOut');
      assert.doesNotMatch(onDisk(s), /Quay|"availability"/);

      await s.reconnect();
      const { availability, waiting } = await s.world.readAgent(s.agent);
      assert.deepEqual([availability, waiting], ['offline', 1]);
      assert.equal(
        (await adminOf(s)('GET', '/availability')).changes.length,
        4,
      );
      assert.deepEqual((await adminOf(s)('GET', '/sessions')).sessions, []);
      assert.equal(s.phone.keychain.size, 0);
    },
  );
}

scenario('many taps on Sign in make one request', async s => {
  await s.phone.signOut();
  const { account } = s.phone.runtime;
  const wrong = { loginId: s.agent.loginId, password: 'not the password' };
  await assert.rejects(
    s.phone.finish(Promise.all([1, 2, 3].map(() => account.signIn(wrong)))),
    { message: MESSAGES.badCredentials },
  );
  assert.equal(s.phone.link.sent(/login/).length, 2);
});

for (const [condition, message] of Object.entries({
  down: /^No connection$/,
  silent: /^No connection$/,
  'portal 200': /^No connection$/,
  'portal 401': /^No connection$/,
  'portal 403': /^No connection$/,
  'proxy 502': /server has a problem/,
  'server 500': /server has a problem/,
  'server 503': /server is busy/,
})) {
  scenario(`${condition} at sign-in is not a wrong password`, async s => {
    await s.phone.signOut();
    s.phone.link.setCondition(condition);
    await assert.rejects(s.phone.signIn(s.agent), { message });
  });
}

scenario('a changed password is no longer temporary', async s => {
  assert.equal(s.phone.select(selectAgent).passwordIsTemporary, true);
  await s.tap('changePassword', {
    currentPassword: s.agent.password,
    newPassword: 'nine green gates',
  });
  await s.phone.restart();
  await s.world.pass(3);
  assert.equal(s.phone.select(selectAgent).passwordIsTemporary, false);
});

scenario('a password change whose reply was lost ends as changed', async s => {
  const passwords = {
    currentPassword: s.phone.session().temporaryPassword(),
    newPassword: 'nine green gates',
  };
  s.phone.link.inject('lost reply', { times: 1, only: /password/ });
  await assert.rejects(s.tap('changePassword', passwords), /No connection/);
  await s.tap('changePassword', passwords);
  assert.equal(s.phone.session().temporaryPassword(), null);
  // The key is spent, so it vouches for no later change.
  await assert.rejects(s.tap('changePassword', passwords), /incorrect/);
  await s.world.addPhone({ ...s.agent, password: passwords.newPassword });
});

scenario(
  'the temporary password is held briefly, and in memory only',
  async s => {
    const held = () => s.phone.session().temporaryPassword();
    assert.equal(held(), s.agent.password);
    assert.ok(!(onDisk(s) + JSON.stringify(s.phone.state())).includes(held()));
    await s.world.pass(15 * 60);
    assert.equal(held(), null);
    await s.phone.signOut();
    await s.phone.signIn(s.agent);
    await s.phone.restart();
    assert.equal(held(), null);
  },
);

scenario(
  "an Offline agent's new name and ID reach the app, and Sign-in",
  async s => {
    const edit = { name: 'Ana Costa', loginId: `new.${s.agent.loginId}` };
    await adminOf(s)('PATCH', '', edit);
    await s.world.admin('PATCH', '/company', { country: 'MX' });
    await s.world.pass(3);
    assert.equal(s.phone.select(selectAgent).name, edit.name);
    await s.phone.signOut();
    await s.phone.restart();
    const { lastLoginId, lastCountry } = sessionOf(s);
    assert.deepEqual([lastLoginId, lastCountry], [edit.loginId, 'MX']);
  },
);

scenario('sign-ins whose replies were lost leave one session', async s => {
  await s.phone.signOut();
  s.phone.link.inject('lost reply', { times: 2, only: /login/ });
  await assert.rejects(s.phone.signIn(s.agent), { kind: 'unreachable' });
  await assert.rejects(s.phone.signIn(s.agent), { kind: 'unreachable' });
  await s.phone.signIn(s.agent);
  assert.equal((await adminOf(s)('GET', '/sessions')).sessions.length, 1);
});

scenario('a late copy of a sign-in does not end its session', async s => {
  await s.phone.signOut();
  s.phone.link.inject('doubled request', { times: 1, only: /login/ });
  await s.phone.signIn(s.agent);
  await s.world.pass(60);
  assert.equal(sessionOf(s).status, 'signedIn');
});

scenario('a sign-in is not cut short by a return to the front', async s => {
  await s.phone.signOut();
  s.phone.setSignal(false);
  await s.world.pass(1);
  s.phone.link.setCondition('good');
  const signingIn = s.phone.runtime.account.signIn(s.agent);
  s.world.clock.setTimeout(s.phone.foreground, 10);
  await s.phone.finish(signingIn);
  assert.ok(s.phone.session());
});
