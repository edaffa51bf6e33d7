import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addCompany, bodyOf, startServer } from '../testing/index.js';
import { addressImporter, labelsFor, lookUp } from './testing/lookUps.js';

const server = await startServer();
after(server.stop);

const importFile = addressImporter(server);

const CITY = [
  'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE',
  '-1.5401,53.8001,12,HIGH STREET,,LEEDS,,,LS1 4AB',
  '-1.5402,53.8002,120,HIGH STREET,,LEEDS,,,LS1 4AB',
  '-1.5403,53.8003,12A,HIGH STREET,,LEEDS,,,LS1 4AB',
  '-1.5404,53.8004,5,HIGH STREET,12,LEEDS,,,LS1 4AB',
  '-1.5405,53.8005,14-16,HIGH STREET,,LEEDS,,,LS1 4AB',
  '-1.5406,53.8006,12,HIGHGATE STREET,,LEEDS,,,LS2 9ZZ',
  "-6.2601,53.3501,3,O'Connell St.,,Dublin 1,,,",
  '1.9001,47.9001,7,Rue de l’Église,,Saint-Denis,,,93200',
  '6.9601,50.9301,9,Hauptstraße,,Köln,,,50667',
  '19.4501,51.7701,4,Żółta,,Łódź,,,',
  '-97.5001,35.5001,12,Route 66,,Tulsa,,,',
  '-74.0701,4.6501,63-64,Carrera 18,,Bogotá,,,',
  '-77.0301,38.8901,1600,Pennsylvania Ave,,,,,',
  '31.2301,30.0401,15,شارع التحرير,,القاهرة,,,',
  '-73.9601,40.7501,14,E 34th St,,New York,,NY,10016',
  '-1.5407,53.8007,,Rose Cottage,,Otley,,,LS21 1AA',
];
const HIGH_12 = '12 HIGH STREET, LEEDS, LS1 4AB';
const FOUND = {
  '12 High Street, Leeds': [HIGH_12],
  '12, high st. LEEDS': [HIGH_12],
  'High Street 12': [HIGH_12],
  'Flat 5, 12 High Street, Leeds, United Kingdom': [HIGH_12],
  '12 High Street\nLeeds\nLS14AB': [HIGH_12],
  '12 Highg': ['12 HIGHGATE STREET, LEEDS, LS2 9ZZ'],
  '12-a High Street': ['12A HIGH STREET, LEEDS, LS1 4AB'],
  'Apt 12, 5 High St': ['5 HIGH STREET, Unit 12, LEEDS, LS1 4AB'],
  '14–16 High Street': ['14-16 HIGH STREET, LEEDS, LS1 4AB'],
  '3 o connell street': ["3 O'Connell St., Dublin 1"],
  '7 RUE DE L EGLISE SAINT DENIS': ['7 Rue de l’Église, Saint-Denis, 93200'],
  'Hauptstr. 9, 50667 Koln': ['9 Hauptstraße, Köln, 50667'],
  'ul. zolta 4, lodz': ['4 Żółta, Łódź'],
  '12 route 66': ['12 Route 66, Tulsa'],
  'Carrera 18 #63-64, Bogota': ['63-64 Carrera 18, Bogotá'],
  '1600 Pennsylvania Avenue, Washington': ['1600 Pennsylvania Ave'],
  '١٥ شارع التحرير': ['15 شارع التحرير, القاهرة'],
  'rose cottage': ['Rose Cottage, Otley, LS21 1AA'],
  'No. 12 High Street': [HIGH_12],
  'Room 120, 12 High Street, Leeds': [HIGH_12],
  'Acme Ltd 12 High Street, Leeds': [HIGH_12],
  '12, High Street, Leeds, UK': [HIGH_12],
  '12 LS1 4AB': [HIGH_12],
  'Hauptstraße, Nr. 9, Köln, Deutschland': ['9 Hauptstraße, Köln, 50667'],
  '14 East 34th Street': ['14 E 34th St, New York, NY, 10016'],
  '14 E 34th St, New York, NY 10016-4312, US': [
    '14 E 34th St, New York, NY, 10016',
  ],
  '12 High Street, Leeds, LS14AB, UK, 07700 900123': [HIGH_12],
  '12 High Street, Yeadon, Leeds, LS19 7PP': [],
  '14 E 34th St, New York, MO': [],
  '12 High Street Close, Leeds': [],
  '14 W 34th St, New York': [],
  '14 E 34th St, New York, MO 64644': [],
  'Gate 12, 13 High Street, Leeds': [],
  '#12, 13 High Street, Leeds': [],
  '12 Old High Street, Leeds': [],
  '12 High Street North, Leeds': [],
  '12 Leeds Street': [],
  'Alte Hauptstraße 9, Köln': [],
  '1 High Street, Leeds': [],
  '13 High Street, Leeds': [],
  '12B High Street, Leeds': [],
  '14 High Street, Leeds': [],
  '12-14 High Street, Leeds': [],
  '12 High Street, Oxford': [],
  'High Street, Leeds': [],
  '1 O’Connell Street, Dublin': [],
  '3 O’Connell Street, Dublin 8': [],
  '66 Route 12, Tulsa': [],
  'Carrera 63 #18-64, Bogotá': [],
  '%': [],
};

test('addresses of an imported file', async t => {
  const company = await addCompany(server);
  assert.match((await importFile(company, CITY)).stdout, /New addresses: 16\./);

  for (const [typed, labels] of Object.entries(FOUND)) {
    await t.test(JSON.stringify(typed), async () =>
      assert.deepEqual(await labelsFor(company, typed), labels),
    );
  }
  await t.test('longitude comes first in the file', async () =>
    assert.deepEqual(await lookUp(company, '12 High Street'), {
      results: [
        {
          lat: 53.8001,
          lng: -1.5401,
          label: HIGH_12,
          address: HIGH_12,
          source: 'address_file',
        },
      ],
    }),
  );
  await t.test('importing twice doubles nothing', async () => {
    const { stdout } = await importFile(company, CITY);
    assert.match(stdout, /New addresses: 0\. Already known: 16\..* all: 16\./);
  });
  await t.test('another company finds none of them', async () =>
    assert.deepEqual(await labelsFor(await addCompany(server), HIGH_12), []),
  );
});

test('a file that pins one address twice is told so; a later file corrects it', async () => {
  const company = await addCompany(server);
  const filler = Array.from({ length: 1200 }, (_, at) => `${at} Mill Rd,1,1`);
  const first = await importFile(company, [
    'address,lat,lon',
    '1 Quay Road,50.1,-5.1',
    '2 Quay Road,north,-5.1',
    ...filler,
    '1 QUAY RD,50.10001,-5.1',
    '1 Quay Rd.,58.9,-3.2',
  ]);
  assert.equal(first.code, 0);
  assert.match(first.stdout, /New addresses: 1,201\..*left out: 2\./);
  assert.match(first.stderr, /^Line 3: Latitude "north".*\nLine 1205: .*kept/);
  assert.equal((await lookUp(company, '1 quay road')).results[0].lat, 50.1);

  await importFile(company, ['address,lat,lon', '1 Quay Road,50.2,-5.1']);
  assert.equal((await lookUp(company, '1 quay road')).results[0].lat, 50.2);
});

test('an import that loads nothing fails, and says why', async () => {
  const company = await addCompany(server);
  for (const [who, lines, cause] of [
    [company, ['address,lat,lon'], /no usable address/],
    [company, ['address,lat'], /no column for longitude/],
    [{ email: 'nobody@example.com' }, CITY, /No admin has the email/],
  ]) {
    const { code, stderr } = await importFile(who, lines);
    assert.equal(code, 1);
    assert.match(stderr, cause);
  }
});

test('part of an address that the company pinned finds its latest pin', async () => {
  const company = await addCompany(server);
  const address = 'Café Olé, 221B Baker Street, London NW1 6XE';
  const task = await company.addTask({ address, lat: 51.5, lng: -0.15 });
  await company.addTask({ address: '9 Baker Street, with no pin' });
  await company.addTask({
    address: '東京都港区芝公園4',
    lat: 35.6,
    lng: 139.7,
  });

  for (const part of ['cafe ole', 'BAKER STRE', '221b baker', 'nw1 6xe']) {
    assert.deepEqual(await lookUp(company, part), {
      results: [
        {
          lat: 51.5,
          lng: -0.15,
          label: address,
          address,
          source: 'earlier_task',
        },
      ],
    });
  }
  await company.addTask({ address: 'Building 5, Palm Way', lat: 25, lng: 55 });
  assert.deepEqual(await labelsFor(company, 'Building 7, Palm Way'), []);
  for (const part of ['芝公園', '港区', '港区 芝公園']) {
    assert.deepEqual(await labelsFor(company, part), ['東京都港区芝公園4']);
  }
  for (const other of [
    '221B London Street',
    '221 Baker Street',
    '21B Baker',
    '9 Baker Street',
  ]) {
    assert.deepEqual(await labelsFor(company, other), []);
  }
  assert.deepEqual(await labelsFor(await addCompany(server), 'baker'), []);

  const moved = await bodyOf(company.edit(task, { lat: 51.6, lng: -0.15 }));
  assert.equal((await lookUp(company, 'baker')).results[0].lat, 51.6);
  await bodyOf(company.edit(moved, { lat: null, lng: null }));
  assert.deepEqual(await labelsFor(company, 'baker'), []);
});

test('another unit, postcode or street is another place', async () => {
  const company = await addCompany(server);
  for (const [address, same, other] of [
    [
      'Unit 5, Mill Park, Leeds',
      'Unit 5 Mill Park Leeds UK',
      'Unit 7, Mill Park, Leeds',
    ],
    ['Gasse 5, 1010 Wien', 'Gasse 5, Wien, Austria', 'Gasse 5, 1140 Wien'],
    ['6 Rose House, Elm Road, Hull', '6 Rose House Elm Road', '6 Hull Road'],
    ['4 York Road, Bath', '4 York Rd Bath', '4 Bath Road, York'],
  ]) {
    await company.addTask({ address, lat: 50, lng: 1 });
    assert.deepEqual(await labelsFor(company, same), [address]);
    assert.deepEqual(await labelsFor(company, other), []);
  }
});

test('an address that was corrected gives up its pin, kept or not', async () => {
  const company = await addCompany(server);
  const pin = { lat: 53.8, lng: -1.54 };
  const task = await company.addTask({ address: '4 Mill Lane', ...pin });
  const kept = await bodyOf(
    company.edit(task, { address: '40 Mill Lane', ...pin }),
  );
  assert.deepEqual(await labelsFor(company, 'mill lane'), ['40 Mill Lane']);

  const address = '40 Mill Lane, Otley';
  await bodyOf(company.edit(kept, { address, lat: 53.9, lng: -1.69 }));
  assert.deepEqual(await labelsFor(company, 'mill lane'), [address]);
});

test('a cancelled task gives its address back the pin that it had before', async () => {
  const company = await addCompany(server);
  const pinsOffered = async () =>
    (await lookUp(company, '4 Mill Lane')).results.map(({ lat }) => lat);
  const good = await company.addTask({
    address: '4 Mill Lane',
    lat: 53.8,
    lng: -1.54,
  });
  const mistyped = await company.addTask({
    address: '4 Mill Ln',
    lat: 35.8,
    lng: -1.54,
  });
  const copied = await company.addTask({
    address: '4 Mill Ln',
    lat: 35.8,
    lng: -1.54,
  });

  await bodyOf(company.cancel(copied));
  assert.deepEqual(await pinsOffered(), [35.8]);
  await bodyOf(company.bulk([mistyped], { action: 'cancel' }));
  assert.deepEqual(await pinsOffered(), [53.8]);
  await bodyOf(company.cancel(good));
  assert.deepEqual(await pinsOffered(), []);
});

test('pasted places name their source, and nothing sure gives a hint', async () => {
  const company = await addCompany(server);
  for (const [text, source, lat] of [
    ['51,5034; -0,1276', 'coordinates', 51.5034],
    ['geo:51.5034,-0.1276', 'link', 51.5034],
    ['8FVC9G8F+6X', 'plus_code', 47.3655625],
    ['https://plus.codes/8FVC9G8F%2B6X', 'plus_code', 47.3655625],
  ]) {
    const { results, hint } = await lookUp(company, text);
    assert.deepEqual(
      [results.map(result => [result.source, result.lat]), hint],
      [[[source, lat]], undefined],
    );
  }
  for (const [text, expected] of [
    ['51,5,12', /one way only/],
    ['https://maps.app.goo.gl/AbCd', /short link/],
    ['1 Nowhere Lane', /No saved address matches/],
  ]) {
    const { results, hint } = await lookUp(company, text);
    assert.deepEqual(results, []);
    assert.match(hint, expected);
  }
});
