import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCompany, signInAgent } from '../testing/index.js';
import {
  answers,
  madeAgo,
  refusesFields,
  serverForTests,
  times,
} from '../testing/suite.js';
import { HOUR, MINUTE } from '../times.js';

const server = serverForTests();
const { clock } = server;

const setUp = async () => {
  const company = await addCompany(server);
  const phone = await company.signedInAgent();
  const path = `/admin/agents/${phone.id}/availability`;
  return {
    company,
    phone,
    adminSets: availability => company.admin.put(path, { availability }),
    changes: async () => (await answers(company.admin.get(path), 200)).changes,
  };
};
const stands = async (call, availability) =>
  assert.equal((await answers(call, 200)).availability, availability);
const signOut = ({ post, refreshToken }) =>
  post('/auth/logout', { refreshToken });

test('each real change raises seq and is listed, newest first, with both times', async () => {
  const { phone, company, changes } = await setUp();
  assert.deepEqual(await changes(), []);
  const online = { availability: 'online', seq: 1 };
  assert.deepEqual(
    (await phone.setAvailability('online', madeAgo(2 * HOUR))).body,
    online,
  );
  assert.deepEqual(
    (await phone.setAvailability('online', madeAgo(HOUR))).body,
    online,
  );
  await phone.setAvailability('offline', madeAgo(MINUTE));

  const entry = {
    actor: 'agent',
    receivedAt: clock.iso(),
    timeIsApproximate: false,
  };
  assert.deepEqual(await changes(), [
    { ...entry, availability: 'offline', at: clock.iso(-MINUTE) },
    { ...entry, availability: 'online', at: clock.iso(-2 * HOUR) },
  ]);
  const { availabilityChangedAt, seq } = await company.readAgent(phone);
  assert.deepEqual([availabilityChangedAt, seq], [clock.iso(-MINUTE), 2]);
});

test('the list of changes comes whole, unless a limit is given', async () => {
  const { phone, company, changes } = await setUp();
  for (let shift = 0; shift < 51; shift += 1) {
    await phone.setAvailability('online');
    await phone.setAvailability('offline');
  }
  assert.equal((await changes()).length, 102);
  const { body } = await company.admin.get(
    `/admin/agents/${phone.id}/availability?page=2&limit=50`,
  );
  assert.deepEqual([body.changes.length, body.hasMore], [50, true]);
});

test("a session's changes apply in the order they arrive, whatever their times", async () => {
  const { phone } = await setUp();
  await stands(phone.setAvailability('online'), 'online');
  await stands(phone.setAvailability('offline', madeAgo(HOUR)), 'offline');
});

test('a late or concurrent repeat has no effect, and reports what stands', async () => {
  const { phone, changes } = await setUp();
  await times(5, () =>
    stands(phone.setAvailability('online', { key: 'a' }), 'online'),
  );
  await phone.setAvailability('offline', { key: 'b' });
  await stands(phone.setAvailability('online', { key: 'a' }), 'offline');
  assert.equal((await changes()).length, 2);
});

test("a phone's new session follows its old one, whatever its clock says", async () => {
  const { phone: agent } = await setUp();
  const signInOn = id => signInAgent(server, agent, { id });
  const old = await signInOn('van');
  await old.setAvailability('online');
  const renewed = await signInOn('van');
  const another = await signInOn('depot');
  await stands(another.setAvailability('offline', madeAgo(HOUR)), 'online');
  await stands(renewed.setAvailability('offline', madeAgo(HOUR)), 'offline');
  await answers(old.setAvailability('online'), 'unauthorized');
});

test("a change does not override another session's later one", async () => {
  const { phone } = await setUp();
  const second = await signInAgent(server, phone);
  await second.setAvailability('online', madeAgo(10 * MINUTE));
  await stands(
    phone.setAvailability('offline', madeAgo(11 * MINUTE)),
    'online',
  );
  await stands(
    phone.setAvailability('offline', madeAgo(9 * MINUTE)),
    'offline',
  );
});

test("the admin's Offline outranks earlier changes, even if it changed nothing", async () => {
  const { phone, adminSets, changes } = await setUp();
  await stands(adminSets('offline'), 'offline');
  clock.advance(MINUTE);
  await stands(phone.setAvailability('online', madeAgo(2 * MINUTE)), 'offline');
  await stands(phone.setAvailability('online'), 'online');
  await stands(adminSets('offline'), 'offline');
  assert.deepEqual(
    (await changes()).map(one => one.actor),
    ['admin', 'agent'],
  );
  await refusesFields(adminSets('online'), 'availability');
});

test('disabling an agent sets Offline, whatever is in flight', async () => {
  const { phone, company } = await setUp();
  await phone.setAvailability('online');
  await Promise.all([
    company.admin.patch(`/admin/agents/${phone.id}`, { active: false }),
    times(10, () => phone.setAvailability('online')),
  ]);
  assert.equal((await company.readAgent(phone)).availability, 'offline');
});

test("a late sign-out leaves a newer session's choice, whichever arrives first", async () => {
  const { phone: first } = await setUp();
  const second = await signInAgent(server, first);
  await second.setAvailability('online');
  await signOut(first);
  await stands(second.get('/agent'), 'online');

  const third = await signInAgent(server, first);
  clock.advance(10 * MINUTE);
  await signOut(second);
  await stands(third.get('/agent'), 'offline');
  await stands(third.setAvailability('online', madeAgo(5 * MINUTE)), 'online');
});

test('a task names former holders whose phones have not heard that they lost it', async () => {
  const { company, agent, task } = await server.withTask();
  const unaware = async () =>
    (await company.readTask(task)).stillOnPhoneOf.map(one => one.agentId);
  const catchUp = async () =>
    agent.post('/agent/check-in', {
      waiting: 0,
      seq: (await agent.get('/agent')).body.seq,
    });

  await catchUp();
  await company.assign(task, null);
  assert.deepEqual(await unaware(), [agent.id]);
  await catchUp();
  await company.addTask({ agentId: agent.id });
  assert.deepEqual(await unaware(), []);

  await company.assign(task, agent);
  assert.deepEqual(await unaware(), []);
  await company.assign(task, await company.addAgent());
  assert.deepEqual(await unaware(), [agent.id]);
  await signOut(agent);
  assert.deepEqual(await unaware(), []);
});

test('going Offline hides no task', async () => {
  const { agent } = await server.withTask();
  await agent.setAvailability('online');
  await agent.setAvailability('offline');
  assert.equal((await agent.get('/tasks?status=active')).body.tasks.length, 1);
});

test('a check-in tells the board what waits, and which changes reached the phone', async () => {
  const { company, agent, task } = await server.withTask();
  const checkIn = (waiting, seq) =>
    answers(agent.post('/agent/check-in', { waiting, seq }), 200);
  const notOnPhone = async () => (await company.readTask(task)).notOnPhone;

  clock.advance(5000);
  assert.deepEqual(await checkIn(4, 0), (await agent.get('/agent')).body);
  const shown = await company.readAgent(agent);
  assert.deepEqual(shown, {
    ...shown,
    waiting: 4,
    lastSeenAt: clock.iso(),
    activeTasks: 1,
    inProgressTasks: 0,
  });
  assert.equal(await notOnPhone(), true);

  await checkIn(0, 1000);
  assert.equal(await notOnPhone(), true);
  await checkIn(0, shown.seq);
  assert.equal(await notOnPhone(), false);
  const { body: edited } = await company.edit(task, { remarks: 'Side door' });
  assert.equal(await notOnPhone(), true);
  await agent.start(edited);
  assert.equal(await notOnPhone(), false);
  assert.equal((await company.readAgent(agent)).inProgressTasks, 1);
});
