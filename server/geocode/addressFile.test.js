import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { workbook } from '../spreadsheets/testing/workbook.js';
import { readAddressFile } from './addressFile.js';

const folder = await mkdtemp(join(tmpdir(), 'fleet-field-csv-'));
after(() => rm(folder, { recursive: true }));

const read = async (content, named) => {
  const path = join(folder, 'addresses.csv');
  await writeFile(path, content);
  const rows = [];
  for await (const row of readAddressFile(path, named)) {
    rows.push(row);
  }
  return rows;
};

const LABEL = '12 Rue de l’Église, Orléans';
const SAVED_AS = {
  plain: `address,latitude,longitude\n"${LABEL}",47.9,-1.25\n`,
  OpenAddresses:
    'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH\n-1.25,47.9,12,Rue de l’Église,,Orléans,,,,7,ab12',
  'a byte-order mark and CRLF': `\ufeffAddress,Lat,Lng\r\n"${LABEL}",47.9,-1.25\r\n`,
  'semicolons and decimal commas': `Address;Latitude;Longitude\n${LABEL};47,9;-1,25\n`,
  'quoted decimal commas': `address,lat,lon\n"${LABEL}","47,9","-1,25"\n`,
  'Unicode text with tabs': Buffer.from(
    `\ufeffaddress\tlat\tlon\r\n${LABEL}\t47.9\t-1.25\r\n`,
    'utf16le',
  ),
  'a title and blank rows': `sep=;\nOur 5" list, by address;;\n;;\n\naddress;lat;lon\n\n${LABEL};47,9;-1,25\n;;\n`,
  'other columns in another order': `Notes, Longitude (WGS84) ,Full address,Latitude,\nblue door, -1.25 , "${LABEL}", 47.9,\n`,
  'the town in its own column': `address,city,lat,lon\n12 Rue de l’Église,Orléans,47.9,-1.25\n`,
  'a row number and a house number': `Number,House No.,Street name,Town/City,lat,lon\n1,12,Rue de l’Église,Orléans,47.9,-1.25\n`,
  'the house apart from the address': `House number,Address,City,lat,lon\n12,Rue de l’Église,Orléans,47.9,-1.25\n`,
  'the house in both': `Street number,Address,lat,lon\n12,"${LABEL}",47.9,-1.25\n`,
  'a column for each line': `Address line 1,Address line 2,lat,lon\n12 Rue de l’Église,Orléans,47.9,-1.25\n`,
  'the town in both': `address,city,lat,lon\n"${LABEL}",Orléans,47.9,-1.25\n`,
  'an address on two lines': `address,lat,lon\n"12 Rue de l’Église\nOrléans",47.9,-1.25\n`,
  'numbers as floats': `lon,lat,number,street,city\n-1.25E+00,4.79E+01,12.0,Rue de l’Église,Orléans\n`,
  'a workbook': workbook({
    Addresses: [
      ['address', 'lat', 'lon'],
      [LABEL, 47.9, -1.25],
    ],
  }),
  'degrees and minutes': `address;lat;lon\n${LABEL};47°54'N;1°15'W\n`,
};
for (const [name, content] of Object.entries(SAVED_AS)) {
  test(`a file saved with ${name} gives the same address`, async () => {
    const rows = (await read(content)).map(({ line, ...row }) => row);
    assert.deepEqual(rows, [{ label: LABEL, lat: 47.9, lng: -1.25 }]);
  });
}

test('a house number and a postcode lose their thousands separator', async () => {
  for (const mark of [',', '.', '\u00a0']) {
    assert.deepEqual(
      await read(
        `lon;lat;number;street;zip\n1.250;47.900;1${mark}600;Main St;20${mark}500`,
      ),
      [{ line: 2, label: '1600 Main St, 20500', lat: 47.9, lng: 1.25 }],
    );
  }
});

const REFUSED = [
  ['', /No header was found/],
  ['1 Main St,47.9,1.25\n', /No header was found/],
  ['Depots\naddress,lat,x\n', /line 2 has no column for longitude/],
  ['address,lat,latitude,lon\n', /names one thing twice: lat, latitude/],
  ['address,lat,lon\nA,1,2\n"B,1,2\nC,1,2\n', /Line 3 never ends/],
];
for (const [content, cause] of REFUSED) {
  test(`${JSON.stringify(content)} is refused with its cause`, () =>
    assert.rejects(read(content), cause));
}

test('each bad row is named by its line, and the rest are read', async () => {
  const lines = [
    ['address,lat,lon'],
    ['"1 Good St\r\nLeeds",1.5,1E-05'],
    [''],
    ['2 Main St,51,5,0,1', 5, /more cells than the header/],
    ['3 Main St,,1.5', 6, /Latitude "" is not in degrees/],
    ['4 Main St,1.5,1.234.567', 7, /Longitude "1.234.567"/],
    ['5 Main St,151.2,-33.8', 8, /swapped/],
    ['6 Main St,0,0', 9, /ocean/],
    [',1.5,2.5', 10, /no address/],
    ['7 Main St,1.5 W,2.5', 11, /Latitude "1.5 W"/],
    ['8 Caf\xe9 St,1.5,2.5', 12, /not UTF-8/],
    [`${'x'.repeat(501)},1.5,2.5`, 13, /over 500 characters/],
    ['"9 Main St,1.5,2.5\r\n"10 Main St",1.5,2.5', 14, /quote is not closed/],
  ];
  const [good, ...bad] = await read(
    Buffer.from(lines.map(([text]) => text).join('\r\n'), 'latin1'),
  );
  assert.deepEqual(good, {
    line: 2,
    label: '1 Good St, Leeds',
    lat: 1.5,
    lng: 0.00001,
  });
  const expected = lines.filter(([, line]) => line);
  assert.equal(bad.length, expected.length);
  expected.forEach(([, line, problem], at) => {
    assert.equal(bad[at].line, line);
    assert.match(bad[at].problem, problem);
  });
});

const labelsOf = async (...file) => (await read(...file)).map(row => row.label);

test("a council's file gives each street's type and quadrant, and each house's letter", async () => {
  const file = `STREET_NAME,STREET_TYPE,STREET_QUAD,HOUSE_NUMBER,HOUSE_ALPHA,longitude,latitude
ELM,DR,NW,12,A,-114.1001,51.1001
ELM,DR,NW,12,,-114.1002,51.1002
ELM,PL,NW,12,,-114.1003,51.1003
ELM,DR,SE,12,,-114.0004,51.0004`;
  assert.deepEqual(await labelsOf(file), [
    '12A ELM DR NW',
    '12 ELM DR NW',
    '12 ELM PL NW',
    '12 ELM DR SE',
  ]);
});

test('rows that only an unread column tells apart are refused until it is named', async () => {
  const file = `id,street,KIND,number,Ward,lon,lat
1,Elm,Drive,12,North,-114.1001,51.1001
2,Oak,Drive,3,North,-114.2,51.2
3,Elm,Place,12,North,-114.1002,51.1002`;
  await assert.rejects(
    read(file),
    /Lines 2 and 4 both read as "12 Elm".* apart: KIND\. /,
  );
  assert.deepEqual(await labelsOf(file, { street: ['street', 'KIND'] }), [
    '12 Elm Drive',
    '3 Oak Drive',
    '12 Elm Place',
  ]);
  assert.equal((await read(file, { ignored: ['KIND'] })).length, 3);
});

test('two customers at one address and pin are no reason to refuse a file', async () => {
  const file = 'customer,address,lat,lon\nAnn,1 Quay,50,-5\nBo,1 Quay,50,-5';
  assert.deepEqual(await labelsOf(file), ['1 Quay', '1 Quay']);
});

test('headings in another language can be named, and a wrong name is refused', async () => {
  const file = 'Liste\nStraße;Nr;Ort;Breite;Länge\nRingweg;4;Ulm;48,4;9,99';
  const named = {
    street: ['Straße', 'Nr'],
    city: ['Ort'],
    lat: ['Breite'],
    lng: ['Länge'],
  };
  assert.deepEqual(await read(file, named), [
    { line: 3, label: 'Ringweg 4, Ulm', lat: 48.4, lng: 9.99 },
  ]);
  await assert.rejects(
    read(file, { ...named, city: ['Stadt'] }),
    /line 2 has no column "Stadt"/,
  );
});

test('a unit is kept though its digit is also in the postcode', async () => {
  const file = 'address,unit,lat,lon\n"5 Quay, Leeds LS2 7EW",2,53.8,-1.5';
  assert.deepEqual(await labelsOf(file), ['5 Quay, Leeds LS2 7EW, Unit 2']);
});
