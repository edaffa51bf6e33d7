import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { newTaskBody, taskFaults } from '../../contract/adminTaskSchemas.js';
import { workbook } from '../spreadsheets/testing/workbook.js';
import { addCompany } from '../testing/index.js';
import { answers, refusesFields, serverForTests } from '../testing/suite.js';
import { importForm, sendImport } from './testing/imports.js';

const server = serverForTests({ requestsPerMinute: 100_000 });

const rowsOf = count => `Name,Address${'\nAnn,1 Quay'.repeat(count)}`;

const REFUSALS = {
  'an empty file': ['', 'invalid', /is empty/],
  'a file in a Windows code page': [
    Buffer.from('Name,Address\nAnn,1 Quay\nZoë,2 Quay', 'latin1'),
    'invalid',
    /^Line 3 is not UTF-8 text. Save the file as "CSV UTF-8" or as xlsx.$/,
  ],
  'an old xls workbook': [
    Buffer.from('d0cf11e0a1b11ae100000000', 'hex'),
    'invalid',
    /Save the file as/,
  ],
  'an unclosed quote': [
    'Name,Address\nAnn,"1 Quay\nBo,2 Quay',
    'invalid',
    /Line 2 never ends/,
  ],
  '10 MB of commas': [','.repeat(1e7), 'too_large', /over 5 MB/],
  '10,001 rows': [rowsOf(10_001), 'too_large', /over 10,000 rows/],
  '2,501 orders': [rowsOf(2501), 'too_large', /at most 2,500 tasks/],
};
for (const [what, [file, code, cause]] of Object.entries(REFUSALS)) {
  test(`${what} is refused with its cause`, async () => {
    const refusal = await answers(
      sendImport(await addCompany(server), file),
      code,
    );
    assert.match(refusal.message, cause);
  });
}

test("the form's parts come in any order, and each fault names its part", async () => {
  const company = await addCompany(server);
  const post = form => company.admin.post('/admin/tasks/import', form);
  const formOf = (...parts) => {
    const form = new FormData();
    parts.forEach(part => form.set(...part));
    return form;
  };
  const [file, options] = importForm(rowsOf(1));
  await answers(post(formOf(options, file)), 200);
  await answers(post(formOf(['options', new Blob([options[1]])], file)), 200);
  await refusesFields(post(formOf(options)), 'file');
  await refusesFields(post({}), 'file');
  await refusesFields(post(formOf(file)), 'timeZone');
  await refusesFields(post(formOf(file, ['options', '{'])), 'options');
  await refusesFields(
    sendImport(company, rowsOf(1), {
      timeZone: 'Mars',
      date: '0000-01-01',
      dateOrder: 'ymd',
    }),
    'timeZone',
    'date',
    'dateOrder',
  );
});

const TABLE = [
  'Ref,Name,Address,Zip,Phone,Date,Time window,Lat,Lng,Stop,Status,Notes',
  'A1,Zoë,1 Quay,2134,7400123456,20/12/2026,1pm-3pm,53.8,-1.5,2,open,Gate',
  'A1,,,,,,,,,,,Fragile',
  ',Bo,2 Quay,,,2026-12-21,22:00-06:00,,,,,',
].map(line => line.split(','));
const csvOf = table => Buffer.from(table.map(row => row.join()).join('\n'));

const place = fc.nat();
const fragment = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.constantFrom(
    ...'"|,|;|\t|\n|\r|\0|\'|=|-|0|99|E+|pm|:|/|.|#N/A|__proto__'.split('|'),
  ),
);
const withChangedCells = fc
  .array(fc.tuple(place, place, place, fragment), {
    minLength: 1,
    maxLength: 5,
  })
  .map(changes => {
    const table = structuredClone(TABLE);
    for (const [line, column, offset, text] of changes) {
      const row = table[line % table.length];
      const cell = row[column % row.length];
      const at = offset % (cell.length + 1);
      row[column % row.length] = cell.slice(0, at) + text + cell.slice(at);
    }
    return table;
  });
const damaged = bytes =>
  fc
    .tuple(place, fc.nat(40), fc.uint8Array({ maxLength: 4 }))
    .map(([offset, cut, added]) => {
      const at = offset % bytes.length;
      return Buffer.concat([
        bytes.subarray(0, at),
        added,
        bytes.subarray(at + cut),
      ]);
    });
const malformedFile = fc.oneof(
  { weight: 30, arbitrary: withChangedCells.map(csvOf) },
  { weight: 12, arbitrary: damaged(csvOf(TABLE)) },
  {
    weight: 1,
    arbitrary: withChangedCells.map(Orders => workbook({ Orders })),
  },
  { weight: 1, arbitrary: damaged(workbook({ Orders: TABLE })) },
  { weight: 2, arbitrary: fc.uint8Array() },
);

test('a malformed file gives valid tasks or named faults, and a second import adds nothing', async () => {
  const company = await addCompany(server);
  const send = file => sendImport(company, file, { skipInvalid: true });
  const property = fc.asyncProperty(malformedFile, async file => {
    const { status, body } = await send(file);
    if (status !== 200) {
      assert.ok(body.fields?.file, JSON.stringify(body));
      return;
    }
    for (const { outcome, task, message } of body.rows) {
      if (outcome === 'new') {
        newTaskBody.parse(task);
        assert.deepEqual(taskFaults(task), {});
        assert.doesNotMatch(JSON.stringify(task), /\ufffd/);
      } else {
        assert.ok(message);
      }
    }
    if (body.created > 0) {
      assert.equal((await send(file)).body.created, 0);
    }
  });
  await fc.assert(property, {
    seed: 17,
    numRuns: 200,
  });
});
