import { checkedPin, readCoordinates } from './coordinates.js';

const LINK =
  /\b(?:(?:https?|waze|maps|comgooglemaps(?:url)?):\/\/|geo:|(?:www\.|maps\.)?(?:google\.[a-z.]+\/|waze\.com\/|apple(?:\.com)?\/|(?:app\.)?goo\.gl\/))(?:, (?=[-\d])|[^\s<>])*/i;
const SHORT_LINK =
  /^https?:\/\/(?:(?:maps\.app\.)?goo\.gl|g\.co|share\.google|maps\.apple(?:\.com)?\/p|(?:\w+\.)?waze\.com\/ul(?=\/h))\//;
const PLUS_CODE_LINK = /^https?:\/\/plus\.codes\//;
// Gmail, Docs and Calendar wrap the links that they show.
const WRAPPED_LINK = /^https:\/\/www\.google\.com\/url\?/;
const CUT_SHORT = /(?:…|\.\.\.)$/;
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
  // Earlier marks in a link belong to the search that led to the place.
  const mark = Array.from(
    unescaped(url.pathname + url.search).matchAll(
      /!3d(-?\d+(?:\.\d+)?)!4d(-?\d+(?:\.\d+)?)/g,
    ),
  ).at(-1);
  if (mark && kind !== 'dir') {
    return checkedPin(Number(mark[1]), Number(mark[2]));
  }
  return (
    pinInParameters(url, ['destination', 'daddr', 'query', 'q']) ??
    pinIn(kind === 'dir' ? places.slice(1).at(-1) : places[0])
  );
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
    read: url => pinInParameters(url, ['to', 'll', 'latlng', 'q']),
  },
  {
    name: 'Apple Maps',
    matches: /^maps:|^https?:\/\/maps\.apple(?:\.com)?\//,
    read: url =>
      pinInParameters(url, ['destination', 'daddr', 'coordinate', 'll', 'q']),
  },
  {
    name: 'geo:',
    matches: /^geo:/,
    read: geoPin,
  },
];

// Gives { pin, label }, { hint }, or null when the text holds no map's link.
// The link is only ever read, never fetched.
export const readMapLink = text => {
  const link = LINK.exec(text)?.[0]
    .replaceAll('&amp;', '&')
    .replace(/["'”’»!?]+[.,]?$/, '');
  if (!link || PLUS_CODE_LINK.test(link)) {
    return null;
  }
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
