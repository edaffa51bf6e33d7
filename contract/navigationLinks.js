// Only links that no other app claims: Waze and ride apps also answer `geo:`,
// `google.navigation:` and maps.google.com.

export const TRAVEL_MODES = {
  car: 'Car',
  motorbike: 'Motorbike',
  bicycle: 'Bicycle',
  foot: 'On foot',
};

const DEFAULT_ROUTE_OPTIONS = {
  mode: 'car',
  avoidTolls: false,
  avoidHighways: false,
};

// `phones` lists where an app has a scheme of its own. Elsewhere its web link
// is the only one, and the system hands that to the app if it is installed.
// `modes` holds the travel modes that the app can do, in its own words.
export const NAVIGATION_APPS = {
  google: {
    name: 'Google Maps',
    scheme: 'comgooglemapsurl',
    phones: ['ios'],
    appPath: 'www.google.com/maps/dir/',
    webUrl: 'https://www.google.com/maps/dir/',
    maxLength: 2048,
    modes: {
      car: 'driving',
      motorbike: 'two-wheeler',
      bicycle: 'bicycling',
      foot: 'walking',
    },
    parameters: ({ pin, address, mode, avoidTolls, avoidHighways }) => ({
      api: '1',
      destination: pin ?? address,
      travelmode: mode,
      dir_action: 'navigate',
      avoid: [avoidTolls && 'tolls', avoidHighways && 'highways']
        .filter(Boolean)
        .join(','),
    }),
  },
  waze: {
    name: 'Waze',
    scheme: 'waze',
    phones: ['ios', 'android'],
    appPath: '',
    webUrl: 'https://waze.com/ul',
    maxLength: Infinity,
    // With no vehicle named, Waze keeps the driver's own setting, such as taxi.
    modes: { car: '', motorbike: 'motorcycle' },
    parameters: ({ pin, address, mode, avoidTolls, avoidHighways }) => ({
      ...(pin ? { ll: pin } : { q: address }),
      navigate: 'yes',
      vehicle_type: mode,
      avoid_tolls: avoidTolls && 'true',
      avoid_freeways: avoidHighways && 'true',
    }),
  },
};

const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;
const HALF_SURROGATE = /[\ud800-\udfff]/gu;
// What a reader sees as one character: a flag, or a letter or emoji with its
// accents, skin tone and joined parts.
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d[^]){0,16}/gu;

export const oneLine = address =>
  address
    .replace(HALF_SURROGATE, '\ufffd')
    .split(LINE_BREAK)
    .map(line => line.trim())
    .filter(Boolean)
    .reduce(
      (joined, line) =>
        joined ? `${joined}${joined.endsWith(',') ? '' : ','} ${line}` : line,
      '',
    );

const within = (degrees, max) =>
  Number.isFinite(degrees) && Math.abs(degrees) <= max;

// Where a task, or any { address }, leads: { pin: { lat, lng } | null, address }.
export const destinationOf = ({ lat, lng, address }) => ({
  pin: within(lat, 90) && within(lng, 180) ? { lat, lng } : null,
  address: oneLine(address ?? ''),
});

// Seven places are about a centimetre. String() would give `1e-7`.
const plainDecimal = degrees =>
  degrees
    .toFixed(7)
    .replace(/\.?0+$/, '')
    .replace(/^-0$/, '0');

export const formatPin = ({ lat, lng }, separator = ', ') =>
  [lat, lng].map(plainDecimal).join(separator);

export const supportsMode = (appId, mode) =>
  mode in NAVIGATION_APPS[appId].modes;

// The URL to ask the system about, or null where it cannot tell.
export const detectionUrl = (appId, platform) => {
  const { scheme, phones } = NAVIGATION_APPS[appId];
  return phones.includes(platform) ? `${scheme}://` : null;
};

// URLSearchParams would write spaces as `+`, which Waze does not document.
const queryOf = parameters =>
  Object.entries(parameters)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');

const cutToEncodedLength = (text, max) => {
  let room = max;
  return (text.match(CHARACTER) ?? [])
    .filter(character => (room -= encodeURIComponent(character).length) >= 0)
    .join('');
};

// The links to try, in order: the app's own if it has one here, then the web's.
export const navigationLinks = ({
  appId,
  destination,
  options,
  platform = 'web',
}) => {
  const app = NAVIGATION_APPS[appId];
  const { mode, ...avoid } = { ...DEFAULT_ROUTE_OPTIONS, ...options };
  const pin = destination.pin && formatPin(destination.pin, ',');
  const queryFor = address =>
    queryOf(app.parameters({ pin, address, mode: app.modes[mode], ...avoid }));

  const scheme = detectionUrl(appId, platform);
  const bases = scheme ? [scheme + app.appPath, app.webUrl] : [app.webUrl];
  return bases.map(base => {
    const allButAddress = `${base}?${queryFor('x')}`.length - 1;
    const room = app.maxLength - allButAddress;
    return `${base}?${queryFor(cutToEncodedLength(destination.address, room))}`;
  });
};
