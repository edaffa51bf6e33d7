import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { EDITABLE_FIELDS } from '../../contract/taskStates.js';
import { runImport } from '../imports/testing/imports.js';
import { sendTable } from '../spreadsheets/sendTable.js';
import { addCompany, bodyOf } from '../testing/index.js';
import { serverForTests } from '../testing/suite.js';

const server = serverForTests();

const download = (company, query) =>
  bodyOf(
    company.admin.get(
      `/admin/tasks/export?${new URLSearchParams({ timeZone: 'Asia/Kolkata', ...query })}`,
    ),
  );
const csvRows = async (...call) =>
  parse(await download(...call), { bom: true, columns: true });

test('an export has the work on each task, with times in the chosen zone', async () => {
  server.clock.advance(Date.parse('2031-06-02T20:00Z') - server.clock.now());
  const { company, agent, task } = await server.withTask({
    reference: 'A1',
    lat: 53.8,
    lng: -1.5,
  });
  const problem = { baseVersion: 1, reason: 'no_access', note: 'Gate locked' };
  const waiting = await bodyOf(
    agent.post(`/tasks/${task.id}/problem`, problem),
  );
  server.clock.advance(3_600_000);
  await agent.deliver(waiting, { note: 'With the neighbour' });

  const [row] = await csvRows(company);
  assert.deepEqual(
    Object.fromEntries(Object.entries(row).filter(([, cell]) => cell)),
    {
      Reference: 'A1',
      Status: 'Completed',
      Agent: 'Ana Silva',
      'Recipient name': 'Ben Okafor',
      Address: '12 High Street, Leeds',
      Latitude: '53.8',
      Longitude: '-1.5',
      Created: '2031-06-03 01:30:00',
      Started: '2031-06-03 02:30:00',
      Completed: '2031-06-03 02:30:00',
      'Time zone': 'Asia/Kolkata',
      'Completion note': 'With the neighbour',
      Problems: 'No access (2031-06-03 01:30:00, Ana Silva): Gate locked',
      Photos: '1',
      'Work after cancellation': 'No',
    },
  );
  const [headings, cells] = await readSheet(
    await download(company, { format: 'xlsx' }),
  );
  assert.deepEqual(
    ['Longitude', 'Created'].map(heading => cells[headings.indexOf(heading)]),
    [-1.5, new Date('2031-06-03T01:30Z')],
  );
});

test('only work that arrived after the cancellation is said to have', async () => {
  const { company, agent, task: before } = await server.withTask();
  const after = await company.addTask({ agentId: agent.id });
  await company.addTask();
  await company.assign(before, null);
  await agent.start(before);
  server.clock.advance(1000);
  await Promise.all([before, after].map(company.cancel));
  await agent.start(after);
  const rows = await csvRows(company, { status: 'cancelled' });
  assert.deepEqual(
    rows.map(row => [row.Reference, row['Work after cancellation']]),
    [
      [after.reference, 'Yes'],
      [before.reference, 'No'],
    ],
  );
});

const AWKWARD = [
  {
    reference: '00123',
    recipientName: '=HYPERLINK("x")',
    recipientPhone: '+44 7400 123456',
    address: '5 Quay;=1+1\nLeeds',
    remarks: '"Rose Cottage"\n- 2 boxes, 5" tall <b>&amp; 🙂',
    senderName: '@mill',
    senderPhone: '07400123456',
    senderAddress: "'t Hoekje 4, Utrecht",
    lat: -33.86,
    lng: -0.000001,
    windowStart: '2031-06-03T03:00:00.000Z',
    windowEnd: '2031-06-03T18:30:00.000Z',
  },
  { reference: '24.001', remarks: '-' },
  { reference: '24.001', remarks: 'The second box' },
  // The second 01:30 of the night on which New York's clocks go back.
  { windowEnd: '2031-11-02T06:30:00.000Z' },
];

test("users' text stays text in a spreadsheet", async () => {
  const { company } = await server.withTask(AWKWARD[0]);
  const [row] = await csvRows(company);
  const [headings, cells] = await readSheet(
    await download(company, { format: 'xlsx' }),
  );
  for (const [heading, text] of Object.entries({
    Reference: '00123',
    'Recipient name': '=HYPERLINK("x")',
    'Recipient phone': '+44 7400 123456',
    'Sender name': '@mill',
  })) {
    assert.equal(row[heading], `'${text}`);
    assert.equal(cells[headings.indexOf(heading)], text);
  }
});

const FROM_MIDNIGHT = [{ windowStart: '2031-06-03T04:00:00.000Z' }];

for (const [format, name, [first, ...others]] of [
  ['csv', 'open tasks', AWKWARD],
  ['xlsx', 'open tasks', AWKWARD],
  ['xlsx', 'tasks due from midnight', FROM_MIDNIGHT],
]) {
  test(`${name} exported as ${format} import into another company with the same fields`, async () => {
    const { company } = await server.withTask(first);
    await Promise.all(others.map(company.addTask));
    const other = await addCompany(server);
    await runImport(
      other,
      await download(company, {
        format,
        status: 'active',
        timeZone: 'America/New_York',
      }),
    );
    const fieldsIn = async ({ admin }) =>
      (await bodyOf(admin.get('/admin/tasks'))).tasks
        .map(task => EDITABLE_FIELDS.map(field => task[field]))
        .sort();
    assert.deepEqual(await fieldsIn(other), await fieldsIn(company));
  });
}

test('an export goes on past the first batch of tasks', async () => {
  const company = await addCompany(server);
  await runImport(company, `Name,Address${'\nAnn,1 Quay'.repeat(230)}`);
  const rows = await csvRows(company);
  assert.equal(new Set(rows.map(row => row.Reference)).size, 230);
});

test('an xlsx export past its limit is refused, and points to CSV', async () => {
  const table = {
    format: 'xlsx',
    columns: { A: () => 1 },
    batches: [Array(10_001).fill()],
  };
  await assert.rejects(sendTable(null, table), {
    code: 'too_large',
    message: /at most 10,000 rows. Choose CSV/,
  });
});
