import geohash from 'ngeohash';
import { checkedPin, readCoordinates } from './coordinates.js';

const LINK =
  /\b(?:(?:https?|waze|maps|comgooglemaps(?:url)?):\/\/(?!plus\.codes\/)|geo:|(?:www\.|maps\.)?(?:google\.[a-z.]+\/|waze\.com\/|apple(?:\.com)?\/|(?:app\.)?goo\.gl\/))(?:, (?=[-\d])|[^\s<>])*/gi;
const SHORT_LINK =
  /^https?:\/\/(?:(?:maps\.app\.)?goo\.gl|g\.co|share\.google|maps\.apple(?:\.com)?\/p)\//;
// Gmail, Docs and Calendar wrap the links that they show.
const WRAPPED_LINK = /^https:\/\/www\.google\.com\/url\?/;
const CUT_SHORT = /(?:…|\.\.\.)$/;
// A Google link's data marks places. Earlier ones belong to the search that led
// to the last. In a route each stop begins with !1m, and may have no mark.
const GOOGLE_PLACE = /.*!3d(?<lat>-?[\d.]+)!4d(?<lng>-?[\d.]+)/;
const GOOGLE_LAST_STOP = /!2m2(?!.*!1m)!1d(?<lng>-?[\d.]+)!2d(?<lat>-?[\d.]+)/;
// Under eight characters, a geohash is wider than a house.
const WAZE_GEOHASH = /^\/ul\/h([\db-hjkmnp-z]{8,12})\b/;
const HOW_TO_PIN =
  'Right-click or long-press the door on the map, copy its coordinates, and paste those.';

// A value such as "loc:51.5,-0.12 (Depot)" or "Depot@51.5,-0.12".
const pinIn = value => {
  const read = readCoordinates(
    (value ?? '').replace(/^(?:loc:|ll\.|.*@)|\(.*\)$/g, ''),
  );
  return read?.pin ? read : null;
};

// The first parameter present decides: with a destination given by name, the
// link's other coordinates are only where the map was looking.
const pinInParameters = (url, names) =>
  pinIn(names.map(name => url.searchParams.get(name)).find(Boolean));

const unescaped = text =>
  new URLSearchParams(`text=${text.replaceAll('&', '%26')}`).get('text');

const googlePin = url => {
  const [, kind, rest = ''] =
    /\/maps\/(place|search|dir)\/(.*)/.exec(url.pathname) ?? [];
  // An empty place is a route's end that has not been chosen yet.
  const places = rest
    .replace(/(?:^|\/)(?:(?:@|data=|am=).*)?$/, '')
    .split('/')
    .map(unescaped);
  const marked = pattern => {
    const mark = pattern.exec(unescaped(url.pathname + url.search))?.groups;
    return mark && pinIn(`${mark.lat};${mark.lng}`);
  };
  const given = pinInParameters(url, ['destination', 'daddr', 'query', 'q']);
  if (kind !== 'dir') {
    return marked(GOOGLE_PLACE) ?? given ?? pinIn(places[0]);
  }
  const lastStop = places.slice(1).at(-1);
  return (
    given ?? (lastStop ? (pinIn(lastStop) ?? marked(GOOGLE_LAST_STOP)) : null)
  );
};

const wazePin = url => {
  const hash = WAZE_GEOHASH.exec(url.pathname)?.[1];
  if (!hash) {
    return pinInParameters(url, ['to', 'q', 'll', 'latlng']);
  }
  const { latitude, longitude } = geohash.decode(hash);
  return checkedPin(latitude, longitude);
};

// `ll` is the map's centre, and is a pin only where `q` or `address` names it.
const applePin = url => {
  const isNamed = ['q', 'address'].some(name => url.searchParams.get(name));
  return pinInParameters(url, [
    'destination',
    'daddr',
    'coordinate',
    ...(isNamed ? ['ll', 'q'] : []),
  ]);
};

// With a search in `q`, the coordinates before it only say where to look.
const geoPin = url => {
  const numbers = unescaped(url.pathname).split(';')[0].split(',');
  // A third number is the altitude. A fourth means decimal commas.
  const pair =
    numbers.length > 3 ? numbers.join() : numbers.slice(0, 2).join(';');
  return pinIn(url.searchParams.get('q') || pair);
};

const MAPS = [
  {
    name: 'Google Maps',
    matches:
      /^comgooglemaps|^https?:\/\/(?:\w+\.)?google(?:\.[a-z]{2,3}){1,2}\//,
    read: googlePin,
  },
  {
    name: 'Waze',
    matches: /^waze:|^https?:\/\/(?:\w+\.)?waze\.com\//,
    read: wazePin,
  },
  {
    name: 'Apple Maps',
    matches: /^maps:|^https?:\/\/maps\.apple(?:\.com)?\//,
    read: applePin,
  },
  {
    name: 'geo:',
    matches: /^geo:/,
    read: geoPin,
  },
];

const readOneLink = found => {
  const link = found.replaceAll('&amp;', '&').replace(/["'”’»!?]+[.,]?$/, '');
  const url = URL.parse(/^[a-z]+:/i.test(link) ? link : `https://${link}`);
  if (SHORT_LINK.test(url?.href)) {
    return {
      hint: 'A short link holds no coordinates. Open it, then paste the full link from the address bar, or the coordinates.',
    };
  }
  if (CUT_SHORT.test(link)) {
    return { hint: 'That link is cut short. Copy the whole of it.' };
  }
  if (WRAPPED_LINK.test(url?.href)) {
    return readMapLink(url.searchParams.get('q') ?? '');
  }
  const map = url && MAPS.find(({ matches }) => matches.test(url.href));
  if (!map) {
    return {
      hint: `That is not a Google Maps, Waze, Apple Maps or geo: link. ${HOW_TO_PIN}`,
    };
  }
  const read = map.read(url);
  return read?.pin
    ? { pin: read.pin, label: `Pin in the ${map.name} link` }
    : {
        hint: `That link has no pin, only a search or a view of the map. ${HOW_TO_PIN}`,
      };
};

// Gives { pin, label }, { hint }, or null when the text holds no link. Links
// are only ever read, never fetched.
export const readMapLink = text => {
  const readings = (text.match(LINK) ?? []).map(readOneLink).filter(Boolean);
  const pinned = readings.filter(({ pin }) => pin);
  if (new Set(pinned.map(({ pin }) => `${pin.lat},${pin.lng}`)).size > 1) {
    return { hint: 'Those links are to different places. Paste only one.' };
  }
  return pinned[0] ?? readings[0] ?? null;
};

export const withoutLinks = text => text.replace(LINK, ' ');
