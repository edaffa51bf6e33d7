import assert from 'node:assert/strict';
import { test } from 'node:test';
import writeXlsx from 'write-excel-file/node';
import { bytesSource, openTable } from './openTable.js';
import {
  dateCell,
  errorCell,
  phoneCell,
  workbook,
  zipCell,
} from './testing/workbook.js';

const HEADER = ['name', 'address'];
const countHeadings = cells => cells.filter(c => HEADER.includes(c)).length;

const readSource = async source => {
  const { rows, ...table } = await openTable(source, countHeadings);
  const all = [];
  for await (const row of rows()) {
    all.push(row);
  }
  return { ...table, rows: all };
};
const read = content => readSource(bytesSource(Buffer.from(content)));
const cellsOf = async file => (await read(file)).rows.map(row => row.cells);

test('a header of unknown names is found under a title, with its delimiter', async () => {
  const { header, rows } = await read(
    'Tournée, lundi\n\nNom;Adresse\nZoé;3, rue Haute, Lyon\nLuc;9, quai Bas, Lyon',
  );
  assert.deepEqual(header, { line: 3, cells: ['Nom', 'Adresse'] });
  assert.deepEqual(rows[1], { line: 5, cells: ['Luc', '9, quai Bas, Lyon'] });
});

test('an empty file has no table', async () => {
  for (const file of [
    Buffer.from(''),
    Buffer.from('\n \n'),
    workbook({ A: [] }),
  ]) {
    assert.equal(await openTable(bytesSource(file), countHeadings), null);
  }
});

for (const [what, filler, cause] of [
  ['a line of commas', ',', /Line 2 never ends/],
  ['an open quote', '"a', /Line 2 never ends/],
  ['empty rows', ',\n', /over 65,536 empty rows/],
]) {
  test(`10 MB of ${what} is refused without being read`, async () => {
    const bytes = Buffer.from(`name,address\n${''.padEnd(1e7, filler)}`);
    let furthest = 0;
    const source = async function* () {
      let size = 0;
      for await (const chunk of bytesSource(bytes)()) {
        size += chunk.length;
        furthest = Math.max(furthest, size);
        yield chunk;
      }
    };
    await assert.rejects(readSource(source), cause);
    assert.ok(furthest < 500_000, `${furthest} bytes were read`);
  });
}

test("a workbook's cells read as the spreadsheet shows them", async () => {
  const row = [
    [zipCell(2134), '02134'],
    [phoneCell(7700900123), '07700 900123'],
    [447400123456, '447400123456'],
    [0.1 + 0.2, '0.3'],
    [errorCell('#N/A'), '#N/A'],
    [dateCell(46376), '2026-12-20'],
    [dateCell(46376.354166666664), '2026-12-20 08:30:00'],
    [dateCell(0.5416666666666666), '13:00:00'],
    ['a < b & c', 'a < b & c'],
  ];
  assert.deepEqual(
    await cellsOf(workbook({ Orders: [HEADER, row.map(([cell]) => cell)] })),
    [row.map(([, text]) => text)],
  );
});

test('midnight is a time in a column that has others', async () => {
  const rows = [HEADER, ['a', dateCell(46376.5)], ['b', dateCell(46377)]];
  const [, [, midnight]] = await cellsOf(workbook({ Orders: rows }));
  assert.equal(midnight, '2026-12-21 00:00:00');
});

test('the 1904 calendar is read in either spelling', async () => {
  const Orders = [HEADER, [dateCell(44914), dateCell(0.5)]];
  for (const date1904 of ['1', 'true']) {
    assert.deepEqual(await cellsOf(workbook({ Orders }, { date1904 })), [
      ['2026-12-20', '12:00:00'],
    ]);
  }
});

test('empty, hidden and cover sheets are passed over', async () => {
  const { sheetName, otherSheets, rows } = await read(
    workbook(
      {
        Empty: [],
        Old: [HEADER, ['Bo', '2 Quay']],
        Cover: [['Orders for Monday']],
        Orders: [HEADER, ['Ann', '1 Quay']],
      },
      { hidden: ['Old'] },
    ),
  );
  assert.deepEqual([sheetName, otherSheets], ['Orders', ['Cover']]);
  assert.deepEqual(rows, [{ line: 2, cells: ['Ann', '1 Quay'] }]);
});

test('a stray cell far below the table is one row, with its line', async () => {
  const Orders = { 2: HEADER, 4: ['Ann', '1 Quay'], 1048575: { 600: 'x' } };
  const { header, rows } = await read(workbook({ Orders }));
  assert.deepEqual(
    [header, ...rows].map(row => row.line),
    [3, 5, 1048576],
  );
});

test('a workbook past a limit, or damaged, is refused with the cause', async () => {
  const small = workbook({ Orders: [HEADER, ['Ann', '1 Quay']] });
  await assert.rejects(read(small.subarray(0, -40)), /damaged/);
  await assert.rejects(
    read(workbook({ Orders: [HEADER, { 16383: 'x' }] })),
    /Cell XFD2 is past column ZZ/,
  );
  await assert.rejects(read(workbook({ Orders: [['x'.repeat(53e6)]] })), {
    code: 'too_large',
    message: /over 50 MB unzipped/,
  });
});

test('a small workbook whose cells all share one long text is refused', async () => {
  const rows = Array(200).fill(Array(10).fill('x'.repeat(30_000)));
  const bytes = await writeXlsx(rows).toBuffer();
  assert.ok(bytes.length < 50_000);
  await assert.rejects(read(bytes), /over 50 MB unzipped/);
});
