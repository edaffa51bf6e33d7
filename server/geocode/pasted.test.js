import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readCoordinates } from './coordinates.js';
import { readMapLink } from './mapLinks.js';
import { readPasted } from './pasted.js';
import { readPlusCode } from './plusCodes.js';

const LONDON = [51.5034, -0.1276];
const SYDNEY = [-33.8568, 151.2153];

const expectEach = (read, cases) => {
  for (const [text, expected] of Object.entries(cases)) {
    test(`${read.name}: ${JSON.stringify(text)}`, () => {
      const result = read(text);
      if (expected === null) {
        assert.equal(result, null);
      } else if (expected instanceof RegExp) {
        assert.equal(result.pin, undefined);
        assert.match(result.hint, expected);
      } else {
        assert.deepEqual(result.pin, { lat: expected[0], lng: expected[1] });
      }
    });
  }
};

expectEach(readCoordinates, {
  '51.5034, -0.1276': LONDON,
  '51.5034,-0.1276': LONDON,
  '  51.5034   -0.1276\n': LONDON,
  '51.5034\t-0.1276': LONDON,
  '(51.5034, −0.1276)': LONDON,
  '51,5034; -0,1276': LONDON,
  '51,5034 -0,1276': LONDON,
  '51,5034, -0,1276': LONDON,
  '51,5034,-0,1276': LONDON,
  '"51.5034, -0.1276"': LONDON,
  '51.5034, -.1276,': LONDON,
  'GPS: 51.5034, -0.1276': LONDON,
  '{"lng": -0.1276, "lat": 51.5034}': LONDON,
  'Latitude: 51.5034 / Longitude: -0.1276': LONDON,
  '51.5034 North, 0.1276 West': LONDON,
  '51.5034 N, 0.1276 W': LONDON,
  '51.5034° N 0.1276° W': LONDON,
  '51.5034n0.1276w': LONDON,
  'N 51.5034 W 0.1276': LONDON,
  '0.1276 W, 51.5034 N': LONDON,
  'Lat: 51.5034, Long: -0.1276': LONDON,
  'latitude 51.5034 longitude -0.1276': LONDON,
  '\u200e٥١٫٥٠٣٤، -٠٫١٢٧٦': LONDON,
  '51°30\'12.24"N 0°07\'39.36"W': LONDON,
  '51º 30′ 12,24″ N, 0º 7′ 39,36″ W': LONDON,
  "51°30'12.24'', -0°7'39.36''": LONDON,
  '51 30 12.24 N 0 7 39.36 W': LONDON,
  'N51°30.204 W000°07.656': LONDON,
  '33.8568S 151.2153E': SYDNEY,
  '-33.8568/+151.2153': SYDNEY,
  '0, 32.58': [0, 32.58],
  '51.48, -0.0': [51.48, 0],
  '50,45027° N, 30,52414° O': /O is east in German and west in Spanish/,
  '23.55 S, 46.63 L': /N, S, E and W/,
  '51,5,12': /one way only/,
  '51.5 N 0.12': /one way only/,
  '51.5 N, 0.12 S': /one way only/,
  '51.5 N, -0.12 W': /one way only/,
  "51°75'N 0°7'W": /one way only/,
  '51.5, -0.12, 35': /one way only/,
  '-33.8568 - 151.2153': /one way only/,
  '51,50': /one number/,
  51.5034: /one number/,
  '151.2153, -33.8568': /swapped/,
  '51.5, 200.1': /Longitude must be/,
  '530047, 179951': /and 90\.$/,
  '0, 0': /ocean/,
  '12 Main Street': null,
  '63 64': null,
  10115: null,
  '': null,
});

const GOOGLE = 'https://www.google.com/maps';
const stopAt = (lng, lat) => `!1m5!1m1!1s0x1:0x2!2m2!1d${lng}!2d${lat}`;
expectEach(readMapLink, {
  [`${GOOGLE}/place/Depot/@51.49,-0.2,14z/data=!3m1!4b1!4m6!3m5!1s0x0:0x1!8m2!3d51.5034!4d-0.1276!16zL2?entry=ttu`]:
    LONDON,
  [`${GOOGLE}/place/B/@1,2,14z/data=!4m13!1m7!8m2!3d10.1!4d20.2!3m4!8m2!3d51.5034!4d-0.1276`]:
    LONDON,
  [`${GOOGLE}/place/100%/data=%213d51.5034%214d-0.1276`]: LONDON,
  [`${GOOGLE}/place/51%C2%B030'12.24%22N+0%C2%B007'39.36%22W/@1,2,17z`]: LONDON,
  [`${GOOGLE}/search/51.5034,+-0.1276?entry=tts`]: LONDON,
  [`${GOOGLE}/search/?api=1&query=51.5034%2C-0.1276`]: LONDON,
  [`${GOOGLE}/dir/?api=1&amp;origin=1.5,2.5&amp;destination=51.5034%2C-0.1276`]:
    LONDON,
  [`${GOOGLE}/dir/1.5,2.5/51.5034,-0.1276/@9,9,12z/data=!4m2`]: LONDON,
  'Meet here: https://maps.google.co.uk/?q=loc:51.5034,-0.1276&ll=1,2 thanks':
    LONDON,
  'maps.google.com/?q=51.5034, -0.1276': LONDON,
  '"https://maps.google.com/?q=51.5034,-0.1276"': LONDON,
  'https://maps.google.com/?q=Depot@51.5034,-0.1276': LONDON,
  [`${GOOGLE}/dir//51.5034,-0.1276/`]: LONDON,
  [`${GOOGLE}/dir/51.5034,-0.1276//@1,2,9z`]: /no pin/,
  [`${GOOGLE}/dir/51.5034,-0.1276/`]: /no pin/,
  [`${GOOGLE}/search/@51.5034,-0.1276`]: /no pin/,
  'https://waze.com/ul?ll=-33.8568%2C151.2153&navigate=yes': SYDNEY,
  'https://www.waze.com/live-map/directions?from=ll.1.5%2C2.5&to=ll.-33.8568%2C151.2153':
    SYDNEY,
  'waze://?ll=-33.8568,151.2153': SYDNEY,
  'https://maps.apple.com/?q=Opera&ll=-33.8568,151.2153': SYDNEY,
  'https://maps.apple.com/place?coordinate=-33.8568%2C151.2153&name=Opera':
    SYDNEY,
  'http://maps.apple.com/?saddr=1.5,2.5&daddr=-33.8568,151.2153': SYDNEY,
  'geo:-33.8568,151.2153': SYDNEY,
  'GEO:-33.8568,151.2153,40;u=35?z=11': SYDNEY,
  'geo:0,0?q=-33.8568,151.2153(Opera)': SYDNEY,
  'geo:-33,8568,151,2153': SYDNEY,
  'https://www.google.com/url?q=https://maps.google.com/?q%3D51.5034,-0.1276&sa=D':
    LONDON,
  [`https://www.google.com/url?q=${GOOGLE}/@51.5034,-0.1276`]: /no pin/,
  'geo:51.5034,-0.1276?q=12+Main+Street': /no pin/,
  'https://maps.google.com/?q=51.5034,-0.1…': /cut short/,
  'https://waze.com/ul?ll=51.5034,-0...': /cut short/,
  [`${GOOGLE}/@51.5034,-0.1276,15z`]: /no pin/,
  [`${GOOGLE}/search/cafe/@51.5034,-0.1276,15z`]: /no pin/,
  [`${GOOGLE}/dir/51.5034,-0.1276/Oxford/@1,2,9z`]: /no pin/,
  'https://maps.google.com/?q=cafe&ll=51.5034,-0.1276': /no pin/,
  'https://waze.com/ul?q=12%20Main%20Street': /no pin/,
  'https://maps.apple.com/?q=cafe&sll=51.5034,-0.1276': /no pin/,
  'geo:0,0?q=12+Main+Street': /no pin/,
  'https://maps.app.goo.gl/AbCdEf123': /short link/,
  'goo.gl/maps/AbCdEf': /short link/,
  'https://waze.com/ul/hu33db2m3e': [52.51630068, 13.37772131],
  'https://waze.com/ul/hu33db': /no pin/,
  'maps.apple.com/?ll=53.8,-1.5&z=8': /no pin/,
  'https://waze.com/ul?q=cafe&ll=53.8,-1.5': /no pin/,
  [`${GOOGLE}/dir/Depot/Shop/@52.5,13.4,13z/data=!4m14!4m13${stopAt(13.3777, 52.5163)}${stopAt(13.4353, 52.4816)}!3e0`]:
    [52.4816, 13.4353],
  [`${GOOGLE}/dir//Shop/data=!4m8!4m7!1m0${stopAt(-0.1276, 51.5034)}?entry=ttu`]:
    LONDON,
  [`${GOOGLE}/dir/Depot/Shop/data=!4m9!4m8${stopAt(13.3777, 52.5163)}!1m0!3e0`]:
    /no pin/,
  [`${GOOGLE}/dir/Depot//data=!4m8!4m7${stopAt(13.3777, 52.5163)}`]: /no pin/,
  'geo:51.5034,-0.1276 or geo:52.0554,-2.7152': /different places/,
  'https://maps.apple/p/AbCd': /short link/,
  'https://google.com.example.org/maps?q=51.5034,-0.1276': /not a Google/,
  'https://[': /not a Google/,
  '12 Apple Street': null,
});

expectEach(readPlusCode, {
  '8FVC9G8F+6X': [47.3655625, 8.5249375],
  ' 8fvc9g8f+6x, Zürich': [47.3655625, 8.5249375],
  '9G8F+6X Zürich': /not a full plus code/,
  '+44 7400 123456': null,
  'Smith + Sons': null,
});

const HEREFORD = [52.0554, -2.7152];
expectEach(readPasted, {
  'Depot\nhttps://maps.example.org/s/AbC\ngeo:52.0554,-2.7152?z=17': HEREFORD,
  'I am here https://maps.example.org/s/AbC (52.0554, -2.7152)': HEREFORD,
  'https://maps.app.goo.gl/AbCd [52.0554,-2.7152] by the gate': HEREFORD,
  'https://maps.example.org/s/AbC (52.0554, -2.7152) (51.5034, -0.1276)':
    /not a Google/,
  [`${GOOGLE}/dir/8FVC9G8F%2B6X/Shop`]: /no pin/,
});

test('a plus code for a wide area says how wide', () => {
  assert.match(readPlusCode('8FVC9G00+').label, /about 5,600 m across/);
  assert.doesNotMatch(readPlusCode('8FVC9G8F+6X').label, /across/);
});

test('any pin reads back from each way of writing it', () => {
  const degrees = max =>
    fc.integer({ min: -max * 1e6, max: max * 1e6 }).map(whole => whole / 1e6);
  const side = (value, sides) =>
    `${Math.abs(value).toFixed(6)}°${sides[Number(value < 0)]}`;
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      fc.pre(lat !== 0 || lng !== 0);
      const pair = [lat.toFixed(6), lng.toFixed(6)];
      for (const text of [
        pair.join(', '),
        pair.join(' ').replaceAll('.', ','),
        `${side(lng, 'EW')} ${side(lat, 'NS')}`,
      ]) {
        assert.deepEqual(readCoordinates(text), { pin: { lat, lng } });
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});
