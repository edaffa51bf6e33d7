import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addCompany, startServer } from '../testing/index.js';
import { addressImporter, labelsFor, lookUp } from './testing/lookUps.js';

const server = await startServer();
after(server.stop);

const BRISBANE = { lat: -27.37, lng: 153.08 };

// Each saved address, with what finds it and what must not.
const SAVED = {
  '18 Moor Park, LS6 4BB': {
    same: ['18 Moor Park', '18 Moor Park, Leeds, LS64BB', '18 Moor Pa'],
    other: [
      '18 Moor Park Mount, LS6 4ZZ',
      '18 Moor Park Mount, LS6 4BB',
      '18 Moor Park Mount',
      '18 Moor Park, LS6 4ZZ',
      '18 Moor Park, Preston',
    ],
  },
  '20 Ash Grove View, Leeds': {
    same: [
      '20 Ash Grove View, 2nd floor, Leeds, England',
      '20 Ash Grove View, Lee',
    ],
    other: ['20 Ash Grove, Leeds', '20 Grove View', '20 Ash Grove, Lee'],
  },
  '2 High Street, Newport, NP20 1FX': {
    same: [
      '2 High St, Newport, Wales',
      '2 High Street, Newport, Gwent, NP20 1FX',
      '2 High Street Newport Gwent NP20 1FX',
      '2HighStreet,Newport',
    ],
    other: [
      '2 High Street, Newport Pagnell',
      '2 High Street Newport Pagnell',
      '2 High Street, Newport, Shropshire',
      '2 High Street, Newport-on-Tay',
    ],
  },
  '4 High Street, Newport Pagnell': {
    same: [
      '4 High Street',
      'The Bakery, 4 High Street, Newport Pagnell, MK16 8AQ',
    ],
    other: ['4 High Street, Newport', '4 High Street, Newport, UK'],
  },
  '5 улица Ленина, Новгород': {
    same: ['Новгород, улица Ленина, 5'],
    other: ['Нижний Новгород, улица Ленина, 5'],
  },
  '31 Main St, Springfield, IL': {
    same: ['31 Main, Springfield', '31 Main Street, Springfield IL 62701, USA'],
    other: [
      '31 Main St, West Springfield',
      '31 Main Ave, Springfield',
      '31 Main St, Springfield, MA',
    ],
  },
  'Building 5, 12 Palm Way, Hull': {
    same: ['Building 5, 12 Palm Way'],
    other: [
      '5 Palm Way, Hull',
      '5 Palm Wa',
      '5 Hull',
      'Building 5, 14 Palm Way',
    ],
  },
  'Whg. 7, Hauptstraße 9, 50667 Köln': {
    same: ['Whg 7, Hauptstr. 9'],
    other: [
      'Hauptstraße 7, Köln',
      'Hauptstraße 7, 50667 Köln',
      'Whg. 7, Hauptstraße 19',
    ],
  },
  '1015 Example Road, Banyo': {
    same: ['11/1015 Example Road, Banyo', 'Unit 11 / 1015 Example Rd'],
    other: ['1015/11 Example Road, Banyo'],
  },
  '11 Example Road, Banyo': {
    pin: BRISBANE,
    same: ['12/11 Example Road, Banyo'],
    other: ['11/1015 Example Road, Banyo', '11/13 Example Road, Banyo'],
  },
  '3 Marchmont Road, Edinburgh': {
    same: ['3 Marchmont Rd'],
    other: ['12/3 Marchmont Road, Edinburgh'],
  },
  '2-8 芝公園四丁目, 港区, 東京都': {
    same: [
      '東京都港区芝公園四丁目2-8',
      '東京都港区芝公園４丁目２番８号',
      '港区芝公園4-2-8',
      '〒105-0011 東京都港区芝公園4-2-8',
    ],
    other: [
      '東京都港区芝公園3-2-8',
      '東京都港区芝公園4-2-9',
      '東京都北区芝公園4-2-8',
      '東京都港区西芝公園4-2-8',
    ],
  },
  '1-6-1 丸の内, 千代田区': {
    same: ['千代田区丸の内1-6-1', '千代田区丸の内一丁目6番1号'],
    other: ['千代田区丸の内1-6-11'],
  },
  '7 Calle Mayor, Madrid': {
    same: ['C/ Mayor 7, Madrid', 'C/Mayor, 7, Madrid, España', '7 c/ mayor'],
    other: ['C/ Mayor 17, Madrid', 'Plaza Mayor 7, Madrid'],
  },
  '9 C/ de Alcalá, Madrid': {
    same: ['Calle de Alcala 9', 'C/ Alcalá, 9, 28014 Madrid'],
    other: ['Calle de Alcalá 9C'],
  },
};

const withFile = await addCompany(server);
const withTasks = await addCompany(server);
const rows = Object.entries(SAVED).map(([address, { pin }]) => ({
  address,
  lat: 50,
  lng: 1,
  ...pin,
}));
await addressImporter(server)(withFile, [
  'address,lat,lng',
  ...rows.map(({ address, lat, lng }) => `"${address}",${lat},${lng}`),
]);
await Promise.all(rows.map(row => withTasks.addTask(row)));

for (const [saved, { same, other }] of Object.entries(SAVED)) {
  test(`${saved} is offered for that door and no other`, async () => {
    for (const company of [withFile, withTasks]) {
      const finding = [];
      for (const typed of [...same, ...other]) {
        if ((await labelsFor(company, typed)).includes(saved)) {
          finding.push(typed);
        }
      }
      assert.deepEqual(finding, same);
    }
  });
}

test('the address to save loses nothing that was typed', async () => {
  const company = await addCompany(server);
  for (const address of [
    'Flat 7, 40 Dock Street, Leeds',
    '42 Dock Street, Leeds',
  ]) {
    await company.addTask({ address, ...BRISBANE });
  }
  for (const [typed, address] of Object.entries({
    'Flat 3, 40 Dock Street': 'Flat 3, 40 Dock Street, Leeds',
    '40 dock st apt. 3B': 'apt. 3B, 40 Dock Street, Leeds',
    'Flat 3 42 Dock Stre': 'Flat 3, 42 Dock Street, Leeds',
    'Top floor, 42 Dock Street': 'Top floor, 42 Dock Street, Leeds',
    '3/42 Dock Street': 'Unit 3, 42 Dock Street, Leeds',
    'Basement, 40 Dock Street': 'Basement, 40 Dock Street',
    '42 Dock Street #4': '42 Dock Street #4',
    '40 Dock': 'Flat 7, 40 Dock Street, Leeds',
  })) {
    const { results } = await lookUp(company, typed);
    assert.deepEqual(
      [typed, ...results.map(result => result.address)],
      [typed, address],
    );
  }
});
