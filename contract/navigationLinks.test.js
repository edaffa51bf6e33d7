import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  destinationOf,
  NAVIGATION_APPS,
  navigationLinks,
  TRAVEL_MODES,
} from './navigationLinks.js';

const GOOGLE = 'https://www.google.com/maps/dir/?api=1&destination=';
const WAZE = 'https://waze.com/ul?';

const linksTo = (task, route) =>
  navigationLinks({ destination: destinationOf(task), ...route });

// Node's own URL parser reads each link back.
const readBack = link => {
  const query = new URL(link).searchParams;
  const places = ['destination', 'll', 'q'].flatMap(key => query.getAll(key));
  assert.equal(places.length, 1);
  assert.deepEqual(
    [...query.getAll('dir_action'), ...query.getAll('navigate')],
    [query.has('api') ? 'navigate' : 'yes'],
  );
  return places[0];
};

const HOLDS = [
  [{ lat: -33.86, lng: 151.21, remarks: 'Ring twice' }, '-33.86,151.21'],
  [{ lat: 0, lng: 32.58 }, '0,32.58'],
  [{ lat: 51.48, lng: 0.0000001 }, '51.48,0.0000001'],
  [{ lat: 10, lng: -1e-12 }, '10,0'],
  [{ lat: -90, lng: 180 }, '-90,180'],
  [{ lat: 51.48, lng: null }, '1 High St'],
  [{ lat: 91, lng: 10 }, '1 High St'],
  [{ lat: 10, lng: -180.5 }, '1 High St'],
  [{ lat: NaN, lng: 10 }, '1 High St'],
  [{ address: 'Flat 2,\r\n 1 High St \n\nHove' }, 'Flat 2, 1 High St, Hove'],
  [{ address: 'Half \ud83d a pair' }, 'Half \ufffd a pair'],
  ...[
    'Brighton & Hove',
    'Cra 18#63-64 B, Bogotá',
    '7FG8+2V 100% Cotton Rd',
    '١٢ شارع التحرير، القاهرة',
    '๙๙ ถนนสุขุมวิท กรุงเทพฯ',
    '🏠 blue door 👨‍👩‍👧',
    'https://example.com/?q=elsewhere#top',
    '1 High St&navigate=no&ll=1,1',
  ].map(address => [{ address }, address]),
];
for (const [fields, held] of HOLDS) {
  test(`every link for ${JSON.stringify(fields)} holds ${held}`, () => {
    for (const appId of Object.keys(NAVIGATION_APPS)) {
      const task = { address: '1 High St', ...fields };
      for (const link of linksTo(task, { appId, platform: 'ios' })) {
        assert.equal(readBack(link), held);
        assert.doesNotMatch(link, /[+ ]|Ring/);
      }
    }
  });
}

const OPTIONS = [
  [{}, 'driving&dir_action=navigate', ''],
  [{ mode: 'bicycle' }, 'bicycling&dir_action=navigate', ''],
  [{ mode: 'foot' }, 'walking&dir_action=navigate', ''],
  [
    { mode: 'motorbike', avoidTolls: true, avoidHighways: true },
    'two-wheeler&dir_action=navigate&avoid=tolls%2Chighways',
    '&vehicle_type=motorcycle&avoid_tolls=true&avoid_freeways=true',
  ],
  [
    { avoidHighways: true },
    'driving&dir_action=navigate&avoid=highways',
    '&avoid_freeways=true',
  ],
];
for (const [options, google, waze] of OPTIONS) {
  test(`${JSON.stringify(options)} is passed on as far as each app takes it`, () => {
    const task = { lat: 1.5, lng: 2 };
    assert.deepEqual(linksTo(task, { appId: 'google', options }), [
      `${GOOGLE}1.5%2C2&travelmode=${google}`,
    ]);
    assert.deepEqual(linksTo(task, { appId: 'waze', options }), [
      `${WAZE}ll=1.5%2C2&navigate=yes${waze}`,
    ]);
  });
}

for (const character of ['ที่', '😀', '👨‍👩‍👧', '👍🏽', '🇹🇭', 'e\u0301\u0323']) {
  test(`an address of ${character} too long for Google is cut at a whole one`, () => {
    const address = character.repeat(500);
    const route = { appId: 'google', platform: 'ios' };
    for (const link of linksTo({ address }, route)) {
      const spare = 2048 - link.length;
      assert.ok(spare >= 0 && spare < encodeURIComponent(character).length);
      assert.equal(readBack(link).replaceAll(character, ''), '');
    }
    assert.equal(readBack(linksTo({ address }, { appId: 'waze' })[0]), address);
  });
}

const anyRoute = fc.record({
  appId: fc.constantFrom(...Object.keys(NAVIGATION_APPS)),
  platform: fc.constantFrom('ios', 'android', 'web'),
  options: fc.record({
    mode: fc.constantFrom(...Object.keys(TRAVEL_MODES)),
    avoidTolls: fc.boolean(),
    avoidHighways: fc.boolean(),
  }),
});
const forAll = (...property) =>
  fc.assert(fc.property(...property), { seed: 5, numRuns: 500 });

test('any pin is read back from plain decimals, to a centimetre', () => {
  const degrees = max => fc.double({ min: -max, max, noNaN: true });
  forAll(anyRoute, degrees(90), degrees(180), (route, lat, lng) => {
    for (const link of linksTo({ lat, lng, address: 'Not this' }, route)) {
      const held = readBack(link);
      assert.match(held, /^-?\d+(\.\d+)?,-?\d+(\.\d+)?$/);
      const [heldLat, heldLng] = held.split(',').map(Number);
      assert.ok(Math.hypot(heldLat - lat, heldLng - lng) < 1e-7);
    }
  });
});

test('any one-line address is read back whole, or as much of it as fits', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'&#?%+=/, '),
  );
  const anyAddress = fc
    .string({ unit, maxLength: 500, size: 'max' })
    .map(text => text.replace(/[\p{Zl}\p{Zp}]/gu, '').trim())
    .filter(Boolean);
  forAll(anyRoute, anyAddress, (route, address) => {
    const { maxLength } = NAVIGATION_APPS[route.appId];
    for (const link of linksTo({ address }, route)) {
      const held = readBack(link);
      assert.ok(link.length <= maxLength);
      assert.ok(address.startsWith(held));
      assert.ok(held === address || link.length > maxLength - 100);
    }
  });
});
