import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { importAddresses } from '../geocode/importAddresses.js';
import { addCompany, bodyOf } from '../testing/index.js';
import { answers, serverForTests, times } from '../testing/suite.js';
import {
  outcomesOf,
  previewImport,
  runImport,
  sendImport,
} from './testing/imports.js';

const server = serverForTests();

const tasksOf = async company =>
  (await bodyOf(company.admin.get('/admin/tasks?limit=100'))).tasks.reverse();
const stopsOf = async agent =>
  (await bodyOf(agent.get('/tasks?status=active'))).tasks
    .map(({ stop, reference }) => `${stop} ${reference}`)
    .sort();

const TWO_ORDERS = 'Ref,Name,Address\nA1,Ann,1 Quay\n,Bo,2 Quay';

test('a preview creates nothing, and its tasks are what the import then makes', async () => {
  const company = await addCompany(server);
  const { rows, created } = await previewImport(company, TWO_ORDERS);
  assert.deepEqual([created, await tasksOf(company)], [0, []]);
  assert.equal((await runImport(company, TWO_ORDERS)).created, 2);
  const [made] = await tasksOf(company);
  assert.deepEqual({ ...made, ...rows[0].task }, made);
  await answers(company.admin.post('/admin/tasks', rows[1].task), 201);
});

test('importing twice, or twice at once, doubles nothing', async () => {
  const company = await addCompany(server);
  const replies = await times(3, () => runImport(company, TWO_ORDERS));
  assert.deepEqual(replies.map(reply => reply.created).sort(), [0, 0, 2]);
  const again = await runImport(company, TWO_ORDERS);
  assert.deepEqual(outcomesOf(again), ['duplicate', 'duplicate']);
  assert.equal(again.rows[0].message, 'Already entered as A1.');
  assert.equal((await tasksOf(company)).length, 2);
});

test('a duplicate is imported anyway by its line, and once if the reply is lost', async () => {
  const company = await addCompany(server);
  await runImport(company, TWO_ORDERS);
  const options = { alsoLines: [3], key: 'one click' };
  assert.deepEqual(outcomesOf(await runImport(company, TWO_ORDERS, options)), [
    'duplicate',
    'new',
  ]);
  assert.equal((await runImport(company, TWO_ORDERS, options)).created, 0);
  assert.equal((await tasksOf(company)).length, 3);
});

test('rows match tasks as first entered, whatever has happened to them since', async () => {
  const company = await addCompany(server);
  await runImport(company, TWO_ORDERS);
  for (const task of await tasksOf(company)) {
    const edit = {
      reference: `new ${task.reference}`,
      recipientName: 'Cy',
      address: '9 Hill',
      windowStart: '2031-01-01T10:00:00Z',
    };
    await bodyOf(company.edit(task, edit));
    await bodyOf(company.cancel(task));
  }
  const reply = await previewImport(company, `${TWO_ORDERS}\nnew A1,Cy,9 Hill`);
  assert.deepEqual(outcomesOf(reply), ['duplicate', 'duplicate', 'new']);
});

test('a reference is a duplicate with its recipient or address, unless the file gives another day', async () => {
  const company = await addCompany(server);
  const header = 'Ref,Name,Address,Date\n';
  await runImport(company, `${header}A1,Ann,1 Quay,2031-05-20`);
  for (const [row, outcome] of Object.entries({
    'a1,ANN,9 Hill,2031-05-20': 'duplicate',
    'A1,Bo,1 quay.,': 'duplicate',
    'A1,Bo,9 Hill,2031-05-20': 'new',
    'A1,Ann,1 Quay,2031-05-21': 'new',
    'A2,Ann,1 Quay,2031-05-20': 'new',
  })) {
    const reply = await previewImport(company, header + row, {
      date: '2031-06-01',
    });
    assert.deepEqual(outcomesOf(reply), [outcome], row);
  }
});

test('identical rows with no reference match one for one, on their day', async () => {
  const company = await addCompany(server);
  const fileOf = count => `Name,Address${'\nAnn,1 Quay'.repeat(count)}`;
  const date = '2031-05-20';
  assert.equal((await runImport(company, fileOf(2), { date })).created, 2);
  assert.deepEqual(outcomesOf(await runImport(company, fileOf(3), { date })), [
    'duplicate',
    'duplicate',
    'new',
  ]);
  assert.equal(
    (await runImport(company, fileOf(1), { date: '2031-05-21' })).created,
    1,
  );
});

test('an invalid row stops all of them, unless it is skipped', async () => {
  const company = await addCompany(server);
  const file = `Name,Address,Notes\nAnn,1 Quay,"two\nlines"\nBo,,\nCy,3 Quay,${'x'.repeat(2001)}\nDi,4,Quay,Leeds`;
  const refusal = await answers(sendImport(company, file), 'rows_invalid');
  assert.deepEqual(
    refusal.rows.map(({ line, message }) => [line, message?.slice(0, 38)]),
    [
      [2, undefined],
      [4, 'It has no address.'],
      [5, 'Remarks: Use 2000 characters or fewer.'],
      [6, 'It has more cells than the header. A v'],
    ],
  );
  assert.deepEqual([refusal.created, await tasksOf(company)], [0, []]);
  assert.equal(
    (await runImport(company, file, { skipInvalid: true })).created,
    1,
  );
});

test("a driver is named or given by login ID, and rows become stops after the day's last", async () => {
  const company = await addCompany(server);
  const ana = await company.signedInAgent({ name: 'Ana Šilva' });
  const ben = await company.signedInAgent({
    name: 'Ben Roy',
    loginId: '+447400555001',
  });
  await company.admin.patch('/admin/company', { country: 'GB' });
  await ana.setAvailability('online');
  const file = `Ref,Name,Address,Driver
C,Ann,1 Quay,ana  silva
X,Ann,2 Quay,07400 555001
A,Ann,3 Quay,${ana.loginId.toUpperCase()}
Y,Ann,4 Quay,447400555001
U,Ann,5 Quay,`;
  const refusal = await answers(sendImport(company, file), 'agent_offline');
  assert.equal(refusal.message, 'Ben Roy is Offline');
  assert.deepEqual(await tasksOf(company), []);

  await runImport(company, file, { override: true });
  assert.deepEqual(await stopsOf(ben), ['1 X', '2 Y']);
  assert.equal((await tasksOf(company)).at(-1).agentId, null);

  const more =
    'Ref,Name,Address,Stop\nF,Bo,1 Hill,\nE,Bo,2 Hill,10\nD,Bo,3 Hill,9';
  await runImport(company, more, { agentId: ana.id });
  assert.deepEqual(await stopsOf(ana), ['1 C', '2 A', '3 D', '4 E', '5 F']);
});

test('a name that fits no agent, two, or a disabled one is a fault of its row', async () => {
  const company = await addCompany(server);
  await times(2, () => company.addAgent({ name: 'Sam Lee' }));
  const gone = await company.addAgent({ name: 'Jo Day' });
  await company.admin.patch(`/admin/agents/${gone.id}`, { active: false });
  const outsider = await (await addCompany(server)).addAgent();
  const names = ['Sam Lee', 'Sam', 'Jo Day', outsider.loginId];
  for (const heading of ['Assign to', 'Assigned to']) {
    const file = `Name,Address,${heading}${names.map(name => `\nAnn,1 Quay,${name}`).join('')}`;
    assert.deepEqual(
      (await previewImport(company, file)).rows.map(row => row.message),
      [
        '2 agents are called "Sam Lee". Write the whole name or the login ID.',
        '2 agents are called "Sam". Write the whole name or the login ID.',
        'The agent Jo Day is disabled.',
        `No agent has the name or login ID "${outsider.loginId}".`,
      ],
    );
  }
  await answers(sendImport(company, TWO_ORDERS, { agentId: outsider.id }), 404);
});

test('a first name, with or without an initial, names the one agent whom it fits', async () => {
  const company = await addCompany(server);
  for (const name of [
    'José Ruiz',
    'Sam Lee',
    'Sam Patel',
    'Jo',
    'Jo Day',
    'Van 12',
    'Ana Ruiz García',
    'Ana Ramos',
    'Jean-Paul Le Lay',
  ]) {
    await company.addAgent({ name });
  }
  const meanings = {
    jose: 'José Ruiz',
    'Sam P.': 'Sam Patel',
    Jo: 'Jo',
    Sam: 'invalid',
    'Jose Diaz': 'invalid',
    'Van 1': 'invalid',
    'Ana R': 'invalid',
    'Ana G': 'Ana Ruiz García',
    'Jean-Paul': 'Jean-Paul Le Lay',
    'Jean Paul L': 'Jean-Paul Le Lay',
    Jean: 'invalid',
  };
  const lines = Object.keys(meanings).map(name => `\nAnn,1 Quay,${name}`);
  const { rows } = await previewImport(
    company,
    `Name,Address,Driver${lines.join('')}`,
  );
  assert.deepEqual(
    rows.map(row => row.agentName ?? row.outcome),
    Object.values(meanings),
  );
});

test('a pin comes from the row, or from exactly the same saved address', async () => {
  const company = await addCompany(server);
  const path = join(server.dataDir, 'addresses.csv');
  await writeFile(path, 'address,lat,lon\n"1 Dock Street, Leeds",53.1,-1.1');
  const { id: companyId } = await bodyOf(company.admin.get('/admin/company'));
  await importAddresses(server.app.services.database, {
    companyId,
    path,
    onProgress: () => {},
  });
  await company.addTask({
    address: '2 Dock Street, Leeds',
    lat: 53.2,
    lng: -1.2,
  });
  const file = `Name;Address;Pin
Ann;1 DOCK ST, Leeds;
Ann;2 Dock Street, Leeds;
Ann;2 Dock Street, Leeds;53.3, -1.3
Ann;1A Dock Street, Leeds;
Ann;Flat 3, 1 Dock Street, Leeds;
Ann;1 Dock Street;`;
  const pinsFor = async one =>
    (await previewImport(one, file)).rows.map(
      ({ pinSource, task }) => pinSource && [pinSource, task.lat],
    );
  assert.deepEqual(await pinsFor(company), [
    ['address_file', 53.1],
    ['earlier_task', 53.2],
    ['row', 53.3],
    null,
    null,
    null,
  ]);
  assert.deepEqual((await pinsFor(await addCompany(server))).filter(Boolean), [
    ['row', 53.3],
  ]);
});
