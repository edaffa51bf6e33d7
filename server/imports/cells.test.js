// Dates, times, numbers and pins as people type them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  dateCell,
  errorCell,
  phoneCell,
  workbook,
  zipCell,
} from '../spreadsheets/testing/workbook.js';
import { addCompany } from '../testing/index.js';
import { serverForTests } from '../testing/suite.js';
import { outcomesOf, previewImport } from './testing/imports.js';

const server = serverForTests();

// Each of `rows` is the cells under `headings`, parted by bars.
const preview = async (headings, rows, { country, ...options } = {}) => {
  const company = await addCompany(server);
  await company.admin.patch('/admin/company', { country });
  const lines = [
    `Name|Address|${headings}`,
    ...rows.map(r => `Ann|5 Quay|${r}`),
  ];
  return previewImport(company, lines.join('\n'), options);
};

// `cases` maps a row to what read(task) gives, or to the pattern of its fault.
const check = async (headings, read, cases, options) => {
  const { rows } = await preview(headings, Object.keys(cases), options);
  Object.entries(cases).forEach(([cells, expected], at) => {
    const { outcome, task, message } = rows[at];
    if (expected instanceof RegExp) {
      assert.equal(outcome, 'invalid', cells);
      assert.match(message, expected);
    } else {
      assert.equal(outcome, 'new', `${cells}: ${message}`);
      assert.deepEqual(read(task), expected, cells);
    }
  });
};

const windowOf = task =>
  [task.windowStart, task.windowEnd]
    .map(time => time?.slice(5, 16).replace('T', ' ') ?? '')
    .join(' > ');
const dayOf = task => task.windowEnd.slice(0, 10);

test('a date is that whole day, however it is written', async () => {
  const written = `20/12/2026; 12/20/26; 20.12.2026; 2026-12-20; Dec 20, 2026; 20-Dec-26;
    Sunday, 20th December 2026; 2026/12/20; 20261220; 46376; 2026-12-20 00:00:00`;
  await check('Date', windowOf, {
    ...Object.fromEntries(
      written.split(/;\s+/).map(date => [date, '12-20 00:00 > 12-20 23:59']),
    ),
    '31/02/2027': /no such date/,
    '20 Dec': /cannot be read/,
    20.12: /not a whole date/,
    'next week': /cannot be read/,
  });
});

test('days and months are never swapped silently', async () => {
  const both = ['03/04/2027', '05/05/2027'];
  const asked = await preview('Date', both);
  assert.equal(asked.needsDateOrder, true);
  assert.deepEqual(outcomesOf(asked), ['invalid', 'new']);
  assert.match(
    asked.rows[0].message,
    /"03\/04\/2027" could be day first or month first/,
  );

  await check(
    'Date',
    dayOf,
    { '03/04/2027': '2027-03-04', '13/04/2027': /not in the order month, day/ },
    { dateOrder: 'mdy' },
  );
  await check(
    'Date',
    dayOf,
    { '03/04/2027': '2027-04-03' },
    { dateOrder: 'dmy' },
  );
  await check('Date', dayOf, {
    '03/04/2027': '2027-04-03',
    '13/04/2027': '2027-04-13',
  });
  await check('Date', dayOf, {
    '03/04/2027': /day first or month first/,
    '13/04/2027': '2027-04-13',
    '04/14/2027': '2027-04-14',
  });
});

test('a window is read as written, over midnight if need be', async () => {
  await check(
    'Time window',
    windowOf,
    {
      '08:30': '12-20 08:30 > ',
      '8h': '12-20 08:00 > ',
      '8h30 – 10h': '12-20 08:30 > 12-20 10:00',
      '1pm-3pm': '12-20 13:00 > 12-20 15:00',
      '1-3 p.m.': '12-20 13:00 > 12-20 15:00',
      '11 to 1pm': '12-20 11:00 > 12-20 13:00',
      '9am-noon': '12-20 09:00 > 12-20 12:00',
      '13:00 - 15:00': '12-20 13:00 > 12-20 15:00',
      '0900-1130': '12-20 09:00 > 12-20 11:30',
      '9.30-11.00': '12-20 09:30 > 12-20 11:00',
      '22:00-06:00': '12-20 22:00 > 12-21 06:00',
      '18:00-24:00': '12-20 18:00 > 12-21 00:00',
      'by 5pm': ' > 12-20 17:00',
      '2026-12-22 12:00 - 2026-12-22 13:00': '12-22 12:00 > 12-22 13:00',
      '22/12/2026 12:00-13:00': '12-22 12:00 > 12-22 13:00',
      '2026-12-22T12:00:00-05:00': '12-22 17:00 > ',
      'Any time': '12-20 00:00 > 12-20 23:59',
      '3 - 5 business days': '12-20 00:00 > 12-20 23:59',
      '9-5': /morning or afternoon/,
      '1-3': /morning or afternoon/,
      '1:00-3:00': /morning or afternoon/,
      'by 4.30': /morning or afternoon/,
      '01:00-03:00': '12-20 01:00 > 12-20 03:00',
      '6-14': '12-20 06:00 > 12-20 14:00',
      '25:00': /no such time/,
      Morning: /"Morning" cannot be read/,
      '2026-12-22 12:00 - 2026-12-21 13:00': /ends before it starts/,
    },
    { date: '2026-12-20' },
  );
});

test('a window keeps its times of day across a clock change', async () => {
  await check('Date|From|To', windowOf, {
    '2027-03-27|22:00|06:00': '03-27 22:00 > 03-28 05:00',
    '2027-03-28||': '03-28 00:00 > 03-28 22:59',
  });
});

test('with no day anywhere, a time is today in the zone, and no time is no window', async () => {
  const timeZone = 'Pacific/Kiritimati';
  const { rows } = await preview('Time', ['14:00', ''], { timeZone });
  const today = server.clock.iso(14 * 3_600_000).slice(0, 10);
  assert.deepEqual(
    rows.map(({ task }) => task.windowStart),
    [`${today}T00:00:00.000Z`, null],
  );
});

const phoneOf = task => task.recipientPhone;

test("a phone number's lost 0 or + is mended where the country settles it", async () => {
  await check(
    'Phone',
    phoneOf,
    {
      7400123456: '07400123456',
      '7400123456.0': '07400123456',
      447400123456: '+447400123456',
      '4.47400123456E+11': '+447400123456',
      33612345678: '+33612345678',
      "'+44 7400 123456": '+44 7400 123456',
      '="07400123456"': '07400123456',
      '07400 123456 (after 5)': '07400 123456 (after 5)',
      '4.474E+11': /"4.474E\+11" has lost digits/,
    },
    { country: 'GB' },
  );
  await check(
    'Phone',
    phoneOf,
    { 6175550123: '6175550123' },
    { country: 'US' },
  );
  await check(
    'Phone',
    phoneOf,
    { 236618300: '0236618300', 3123456789: '3123456789' },
    { country: 'IT' },
  );
});

test("a postcode's lost 0 is mended by the row's country, or else the company's", async () => {
  await check(
    'Zip|Country',
    task => task.address,
    {
      '1067|': '5 Quay, 01067',
      '1010|AT': '5 Quay, 1010, AT',
      '800|Australia': '5 Quay, 0800, Australia',
    },
    { country: 'DE' },
  );
});

test('with no country, a number that may have lost its 0 is kept and named', async () => {
  const [{ task, message }] = (await preview('Phone|Zip', ['7400123456|2134']))
    .rows;
  assert.deepEqual(
    [task.recipientPhone, task.address],
    ['7400123456', '5 Quay, 2134'],
  );
  assert.match(message, /7400123456 may have lost .* 2134 may have lost/);
});

test("a workbook's own dates, times, formats and errors are read", async () => {
  const Orders = [
    ['Name', 'Address', 'Zip', 'Phone', 'Date', 'From'],
    [
      'Ann',
      '5 Quay',
      zipCell(2134),
      phoneCell(7400123456),
      dateCell(46376),
      dateCell(0.5),
    ],
    ['Bo', errorCell('#N/A')],
  ];
  const { rows } = await previewImport(
    await addCompany(server),
    workbook({ Orders }),
  );
  const [{ task }, { message }] = rows;
  assert.deepEqual(
    [task.address, task.recipientPhone, windowOf(task)],
    ['5 Quay, 02134', '07400 123456', '12-20 12:00 > '],
  );
  assert.equal(message, 'Address is the spreadsheet error "#N/A".');
});

test('a pin is read in either order, from one cell, from a link, and with decimal commas', async () => {
  const pinOf = ({ lat, lng }) => [lat, lng];
  const [PIN, NONE] = [
    [53.79, -1.54],
    [null, null],
  ];
  await check('Longitude|Latitude', pinOf, {
    '-1.54|53.79': PIN,
    '-1,54|53,79': PIN,
    '0|0': NONE,
    '-1.54|': /both latitude and longitude/,
    '53.79|153': /swapped/,
    'west|53.79': /Longitude "west"/,
  });
  await check('Coordinates', pinOf, {
    '53.79, -1.54': PIN,
    '53,79; -1,54': PIN,
    'POINT(-1.54 53.79)': PIN,
    'https://www.google.com/maps?q=53.79,-1.54': PIN,
    'https://maps.app.goo.gl/abc': NONE,
  });
  for (const heading of ['Lon/Lat', 'Coordinates (lng, lat)']) {
    await check(heading, pinOf, { '-1.54, 53.79': PIN });
  }
});
