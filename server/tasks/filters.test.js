import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCompany } from '../testing/index.js';
import {
  answers,
  idsOf,
  refusesFields,
  serverForTests,
} from '../testing/suite.js';
import { HOUR } from '../times.js';

const server = serverForTests();
const { clock } = server;
const listing = company => async (query, expected) =>
  assert.deepEqual(
    idsOf(await company.listTasks(query)),
    idsOf(expected),
    JSON.stringify(query),
  );

test('`by` chooses the time that a period bounds, and the order', async () => {
  const { company, agent, task: undated } = await server.withTask();
  const lists = listing(company);
  const add = window => company.addTask({ agentId: agent.id, ...window });
  const late = await add({
    windowStart: clock.iso(5 * HOUR),
    windowEnd: clock.iso(9 * HOUR),
  });
  const early = await add({ windowEnd: clock.iso(2 * HOUR) });
  await lists({}, [early, late, undated]);
  await lists({ by: 'due' }, [undated, early, late]);
  await lists({ by: 'due', q: 'okafor' }, [undated, early, late]);
  await lists({ by: 'due', from: early.windowEnd, to: late.windowStart }, [
    early,
  ]);

  await agent.deliver(late);
  clock.advance(HOUR);
  await agent.deliver(undated);
  await lists({ by: 'completed' }, [undated, late]);
  await lists({ by: 'completed', to: clock.iso() }, [late]);
  await refusesFields(
    company.admin.get('/admin/tasks?by=name&overdue=maybe'),
    'by',
    'overdue',
  );
});

test('a task is overdue while it is open and its window has ended', async () => {
  const ended = { windowEnd: clock.iso(-1) };
  const { company, agent, task } = await server.withTask(ended);
  await company.addTask({ windowStart: clock.iso(-HOUR) });
  await company.addTask({ windowEnd: clock.iso(HOUR) });
  await company.cancel(await company.addTask(ended));
  await agent.deliver(await company.addTask({ agentId: agent.id, ...ended }));
  await listing(company)({ overdue: true }, [task]);
});

test('`assigned` leaves out unassigned tasks, which `status` alone does not', async () => {
  const { company, task } = await server.withTask();
  const unassigned = await company.addTask();
  await listing(company)({ status: 'assigned' }, [unassigned, task]);
  await listing(company)({ status: 'assigned', assigned: true }, [task]);
});

test('`words` match in any order and any field, and `q` only as a whole', async () => {
  const { company, task: other } = await server.withTask();
  const task = await company.addTask({
    recipientName: "Zoë O'Brien-Müller",
    recipientPhone: '+44 7400 123456',
  });
  const lists = listing(company);
  for (const words of [
    'Zoe Muller',
    'müller, zoe',
    'obrien LEEDS',
    'zo mu',
    '07400 123 456',
  ]) {
    await lists({ words }, [task]);
  }
  await lists({ words: 'street high' }, [task, other]);
  await lists({ words: 'Zoe Okafor' }, []);
  await lists({ words: '%' }, []);
  await lists({ q: 'Zoe Muller' }, []);
});

test('an earlier customer is found once, by part of their name or phone', async () => {
  const company = await addCompany(server);
  const customer = {
    recipientName: 'Zoë Müller',
    recipientPhone: '07400 123456',
    address: '3 Mill Lane',
    lat: 53.8,
    lng: -1.55,
  };
  await company.addTask({ ...customer, recipientPhone: null });
  await company.addTask(customer);
  await company.addTask({
    senderName: 'Zoe Flowers',
    address: '1 Muller Road',
  });
  for (const q of ['zo', 'mull zoe', '123456', '07400 12', '+447400123456']) {
    const found = company.admin.get(
      `/admin/customers?${new URLSearchParams({ q })}`,
    );
    assert.deepEqual(await answers(found, 200), { customers: [customer] }, q);
  }
});

test('a corrected customer is found by the new name alone', async () => {
  const { company, task } = await server.withTask({ recipientName: 'Nadia' });
  const edit = { baseVersion: task.version, recipientName: 'Надя' };
  await answers(company.admin.patch(`/admin/tasks/${task.id}`, edit), 200);
  const namesFor = async q => {
    const path = `/admin/customers?${new URLSearchParams({ q })}`;
    const { customers } = await answers(company.admin.get(path), 200);
    return customers.map(customer => customer.recipientName);
  };
  assert.deepEqual(await namesFor('дя'), ['Надя']);
  assert.deepEqual(await namesFor('nadia'), []);
});

test('the last sender is that of the latest task that has one', async () => {
  const { company } = await server.withTask();
  const lastSender = async () =>
    (await company.admin.get('/admin/last-sender')).body.sender;
  assert.equal(await lastSender(), null);
  const sender = {
    senderName: 'Bloom',
    senderPhone: null,
    senderAddress: '1 Dock Road',
  };
  await company.addTask({ senderName: 'Earlier' });
  await company.addTask(sender);
  await company.addTask();
  assert.deepEqual(await lastSender(), sender);
});

test('a character or two, in any script, is found wherever it stands', async () => {
  const { company } = await server.withTask();
  const task = await company.addTask({
    recipientName: 'Ζέφυρος \\ & 王伟',
    address: '7 Улица Щ',
  });
  for (const q of ['ζ', 'φυ', 'ζεφυρος', '王伟', 'щ', '\\', '\\ &']) {
    await listing(company)({ q }, [task]);
  }
  await listing(company)({ q: '伟王' }, []);
});
