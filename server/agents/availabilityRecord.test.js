import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addCompany, signInAdmin, signInAgent } from '../testing/index.js';
import { answers, madeAgo, serverForTests } from '../testing/suite.js';
import { DAY, HOUR, MINUTE } from '../times.js';

const server = serverForTests();
const { clock } = server;

// A day that starts at hour 0 with phone A signed in. Times are in its hours.
const startDay = async () => {
  const company = await addCompany(server);
  const agent = await company.addAgent();
  const path = `/admin/agents/${agent.id}`;
  const start = clock.now();
  const madeAt = hour => madeAgo(clock.now() - start - hour * HOUR);
  const signInOn = id => signInAgent(server, agent, { id });
  const day = {
    company,
    path,
    madeAt,
    signInOn,
    a: await signInOn('A'),
    at: hour => clock.advance(start + hour * HOUR - clock.now()),
    signOut: (phone, hour, taps = []) =>
      answers(
        phone.post('/auth/logout', {
          refreshToken: phone.refreshToken,
          ...madeAt(hour),
          changes: taps.map(([tappedAt, availability, id = randomUUID()]) => ({
            id,
            availability,
            occurredAt: madeAt(tappedAt).occurredAt,
          })),
        }),
        204,
      ),
    setOffline: () =>
      company.admin.put(`${path}/availability`, { availability: 'offline' }),
    // Also checks that the board shows the record's last change.
    record: async () => {
      const admin = await signInAdmin(server, company);
      const { changes } = (await admin.get(`${path}/availability`)).body;
      const [shown] = (await admin.get('/admin/agents')).body.agents;
      assert.deepEqual(
        [shown.availability, shown.availabilityChangedAt],
        [changes[0].availability, changes[0].at],
      );
      return changes
        .map(({ availability, at, actor, timeIsApproximate }) =>
          [
            availability,
            timeIsApproximate && 'about',
            String((Date.parse(at) - start) / HOUR),
            actor === 'admin' && 'by admin',
          ]
            .filter(Boolean)
            .join(' '),
        )
        .reverse()
        .join(', ');
    },
  };
  return day;
};

test('taps and a sign-out made with no signal each get their true time, once', async () => {
  const { a, at, signOut, record } = await startDay();
  at(1);
  await a.setAvailability('online', { key: 'reply lost' });
  at(9);
  const taps = [
    [1, 'online', 'reply lost'],
    [3, 'offline'],
    [4, 'online'],
  ];
  await signOut(a, 6, taps);
  await signOut(a, 6, taps);
  assert.equal(await record(), 'online 1, offline 3, online 4, offline 6');
});

test('a sign-out takes more taps than fit in any other request', async () => {
  const { a, at, signOut, record } = await startDay();
  at(1000);
  const taps = Array.from({ length: 799 }, (_, hour) => [
    hour,
    hour % 2 ? 'offline' : 'online',
  ]);
  await signOut(a, 900, taps);
  assert.equal((await record()).split(', ').length, 800);
});

test('a tap dated after its sign-out cannot put the agent Online', async () => {
  const { a, at, signInOn, signOut, record } = await startDay();
  await signInOn('B');
  at(9);
  await signOut(a, 6, [[8, 'online']]);
  assert.equal(await record(), 'online about 6, offline 6');
});

test("unsent taps from before the admin's Offline are entered in their places", async () => {
  const { a, at, madeAt, setOffline, signOut, record } = await startDay();
  await a.setAvailability('online');
  at(12);
  await setOffline();
  at(13);
  await a.setAvailability('offline', madeAt(4));
  await a.setAvailability('online', madeAt(5));
  assert.equal(
    await record(),
    'online 0, offline 4, online 5, offline 12 by admin',
  );
  await signOut(a, 9, [[8, 'offline']]);
  assert.equal(await record(), 'online 0, offline 4, online 5, offline 8');
});

test("overtaken taps keep their phone's order when a slow request dates one late", async () => {
  const { a, at, madeAt, setOffline, record } = await startDay();
  await a.setAvailability('online');
  at(12);
  await setOffline();
  await a.setAvailability('offline', madeAt(4));
  await a.setAvailability('online', madeAt(3.999));
  assert.equal(
    await record(),
    'online 0, offline 4, online 4, offline 12 by admin',
  );
});

for (const next of ['A', 'B']) {
  test(`phone A's late sign-out leaves a later sign-in on ${next} Online, and records the gap`, async () => {
    const { a, at, signInOn, signOut, record } = await startDay();
    await a.setAvailability('online');
    at(5);
    await signInOn(next);
    at(7);
    await signOut(a, 3, [
      [1, 'offline'],
      [2, 'online'],
    ]);
    assert.equal(
      await record(),
      'online 0, offline 1, online 2, offline 3, online 5',
    );
  });
}

test('between phones that were both signed in, the latest choice stands', async () => {
  const { a, at, signInOn, signOut, record } = await startDay();
  const [b, c] = [await signInOn('B'), await signInOn('C')];
  await a.setAvailability('online');
  at(4);
  await b.setAvailability('online');
  at(7);
  await signOut(a, 3);
  assert.equal(await record(), 'online 0, offline 3, online 4');
  await signOut(c, 6);
  assert.equal(await record(), 'online 0, offline 3, online 4, offline 6');
});

test("the admin signing out an agent's last phone sets Offline, and any other does not", async () => {
  const { company, path, a, at, signInOn, record } = await startDay();
  await signInOn('B');
  await a.setAvailability('online');
  const { sessions } = (await company.admin.get(`${path}/sessions`)).body;
  for (const [index, { id }] of sessions.entries()) {
    at(index + 1);
    await company.admin.delete(`${path}/sessions/${id}`);
  }
  assert.equal(await record(), 'online 0, offline 2 by admin');
});

test('a password reset sets Offline, so the agent cannot be assigned by mistake', async () => {
  const { company, path, a, at, record } = await startDay();
  await a.setAvailability('online');
  at(2);
  await company.admin.post(`${path}/password`, {});
  assert.equal(await record(), 'online 0, offline 2 by admin');
  await assert.rejects(
    company.addTask({ agentId: a.id, override: false }),
    /agent_offline/,
  );
});

test('a tap that waited through a reset stands, without the hours that had no session', async () => {
  const { company, path, a, at, madeAt, signInOn, record } = await startDay();
  at(2);
  await company.admin.post(`${path}/password`, { password: a.password });
  at(5);
  await (await signInOn('A')).setAvailability('online', madeAt(1));
  assert.equal(await record(), 'online 1, offline 2 by admin, online 5');
});

for (const first of ['admin', 'agent']) {
  test(`when the last session idles out, the ${first} finds Offline from its last use`, async () => {
    const { a, at, signInOn, record } = await startDay();
    await a.setAvailability('online');
    at(8);
    await a.get('/agent');
    clock.advance(60 * DAY);
    if (first === 'agent') {
      assert.equal((await signInOn('A')).availability, 'offline');
    }
    assert.equal(await record(), 'online 0, offline about 8');
  });
}

test("a tap stands after the server's clock steps back past the admin's Offline", async () => {
  const { a, at, setOffline, record } = await startDay();
  await a.setAvailability('online');
  at(5);
  await setOffline();
  at(4);
  await a.setAvailability('online', madeAgo(300));
  at(4.5);
  await a.setAvailability('offline');
  assert.equal(
    await record(),
    'online 0, offline about 4 by admin, online 4, offline 4.5',
  );
});

test('a time that the phone could not be sure of is marked', async () => {
  const { a, at, madeAt, record } = await startDay();
  at(9);
  const unsure = hour => ({ ...madeAt(hour), timeIsApproximate: true });
  await a.setAvailability('online', unsure(1));
  await a.post('/auth/logout', {
    refreshToken: a.refreshToken,
    ...madeAt(3),
    changes: [{ id: 'tap', availability: 'offline', ...unsure(2) }],
  });
  assert.equal(await record(), 'online about 1, offline about 2');
});

test("the agent learns of the admin's Offline, until they choose again", async () => {
  const { a, setOffline } = await startDay();
  const told = async () => (await a.get('/agent')).body.setOfflineAt;
  await a.setAvailability('online');
  const stream = await a.events('/events');
  await setOffline();
  await stream.next('profile');
  clock.advance(MINUTE);
  await a.setAvailability('online', madeAgo(2 * MINUTE));
  assert.equal(await told(), clock.iso(-MINUTE));
  await a.setAvailability('online');
  assert.equal(await told(), null);
});
