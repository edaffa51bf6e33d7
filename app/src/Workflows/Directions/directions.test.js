import { destinationOf } from '../../../../contract/navigationLinks.js';
import { appIdsInOrder, isKnownMissing, openDirections } from './directions.js';

const google = (scheme, place) =>
  `${scheme}://www.google.com/maps/dir/?api=1&destination=${place}&travelmode=driving&dir_action=navigate`;

const TASKS = {
  pin: { lat: -33.86, lng: 151.21, address: '1 High St' },
  address: { lat: null, lng: null, address: '1 High St' },
};
const LINKS = {
  google: {
    pin: {
      app: google('comgooglemapsurl', '-33.86%2C151.21'),
      web: google('https', '-33.86%2C151.21'),
    },
    address: {
      app: google('comgooglemapsurl', '1%20High%20St'),
      web: google('https', '1%20High%20St'),
    },
  },
  waze: {
    pin: {
      app: 'waze://?ll=-33.86%2C151.21&navigate=yes',
      web: 'https://waze.com/ul?ll=-33.86%2C151.21&navigate=yes',
    },
    address: {
      app: 'waze://?q=1%20High%20St&navigate=yes',
      web: 'https://waze.com/ul?q=1%20High%20St&navigate=yes',
    },
  },
};

// What the system answers, and which of the app and the web will open.
const SITUATIONS = {
  installed: { detects: true, opens: ['app', 'web'] },
  missing: { detects: false, opens: ['web'] },
  'wrongly thought missing': { detects: false, opens: ['app', 'web'] },
  'detection rejecting': { detects: new Error(), opens: ['app', 'web'] },
  'the app rejecting': { detects: true, opens: ['web'] },
  'everything rejecting': { detects: true, opens: [] },
};

// situation, links tried, opened, labelled as missing
const WITH_OWN_SCHEME = [
  ['installed', ['app'], true, false],
  ['missing', ['app', 'web'], true, true],
  ['wrongly thought missing', ['app'], true, true],
  ['detection rejecting', ['app'], true, false],
  ['the app rejecting', ['app', 'web'], true, false],
  ['everything rejecting', ['app', 'web'], false, false],
];
const WEB_LINK_ONLY = WITH_OWN_SCHEME.map(([situation, , opened]) => [
  situation,
  ['web'],
  opened,
  false,
]);

describe.each([
  ['google', 'ios', WITH_OWN_SCHEME],
  ['google', 'android', WEB_LINK_ONLY],
  ['google', 'web', WEB_LINK_ONLY],
  ['waze', 'ios', WITH_OWN_SCHEME],
  ['waze', 'android', WITH_OWN_SCHEME],
  ['waze', 'web', WEB_LINK_ONLY],
])('%s on %s', (appId, platform, rows) => {
  describe.each(Object.keys(TASKS))('to a %s', kind => {
    test.each(rows)('%s tries %j', async (name, routes, opened, isMissing) => {
      const { detects, opens } = SITUATIONS[name];
      const tried = [];
      const links = {
        canOpen: () =>
          detects instanceof Error
            ? Promise.reject(detects)
            : Promise.resolve(detects),
        async open(url) {
          tried.push(url);
          if (!opens.includes(url.startsWith('https:') ? 'web' : 'app')) {
            throw new Error('Nothing opens this');
          }
        },
      };
      const device = { platform, links };
      const destination = destinationOf(TASKS[kind]);

      expect(await isKnownMissing(device, appId)).toBe(isMissing);
      expect(await openDirections(device, { appId, destination })).toBe(opened);
      expect(tried).toEqual(routes.map(route => LINKS[appId][kind][route]));
    });
  });
});

test('both apps are always offered, the last choice first', () => {
  expect(appIdsInOrder(null)).toEqual(['google', 'waze']);
  expect(appIdsInOrder('google')).toEqual(['google', 'waze']);
  expect(appIdsInOrder('waze')).toEqual(['waze', 'google']);
});
