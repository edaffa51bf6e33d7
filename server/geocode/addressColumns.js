import { LIMITS } from '../../contract/limits.js';
import { countCharacters } from '../../contract/fields.js';
import {
  joinAddress,
  quoted,
  shapeFault,
  withoutNumberFormat,
} from '../spreadsheets/cells.js';
import { checkedPin, readDegrees } from './coordinates.js';

const HEADINGS = {
  lat: 'lat latitude',
  lng: 'lon lng long longitude',
  address: 'address fulladdress streetaddress address1 addressline1',
  secondLine: 'address2 addressline2',
  house: 'housenumber houseno streetnumber streetno',
  houseSuffix:
    'housealpha houseletter housesuffix housenumbersuffix numbersuffix',
  number: 'number',
  streetPrefix: 'streetprefix predirection predirectional predir',
  street: 'street streetname',
  streetType: 'streettype streetsuffix',
  streetQuadrant:
    'streetquad streetquadrant quadrant postdirection postdirectional postdir',
  unit: 'unit',
  city: 'city town towncity citytown',
  region: 'region state',
  postcode: 'postcode postalcode zip zipcode zippostalcode',
  // Known to be no part of an address.
  ignored: 'id hash objectid fid gid uuid',
};
export const ADDRESS_FIELDS = Object.keys(HEADINGS);
const STREET_PARTS = ['streetPrefix', 'street', 'streetType', 'streetQuadrant'];

const fieldOf = heading => {
  const name = heading.toLowerCase().replace(/\(.*\)|[^\p{L}\d]/gu, '');
  return ADDRESS_FIELDS.find(field =>
    HEADINGS[field].split(' ').includes(name),
  );
};

/**
 * Reads a header, with the headings that the user `named` for any field.
 *
 *   columns   for each field, the places of its cells in a row
 *   missing   what the row lacks to be the header
 *   rivals    headings that name one thing twice
 *   unread    the places of cells that may belong to the address, and are left out
 */
export const readHeader = (cells, named) => {
  const namedHeadings = Object.values(named).flat();
  const guessed = cells.map(
    heading => !namedHeadings.includes(heading) && fieldOf(heading),
  );
  const places = [...cells.keys()];
  const guessedAs = field => places.filter(at => guessed[at] === field);
  const columns = Object.fromEntries(
    ADDRESS_FIELDS.map(field => [
      field,
      named[field]?.map(heading => cells.indexOf(heading)) ?? guessedAs(field),
    ]).filter(([, found]) => found.length > 0 && !found.includes(-1)),
  );
  const outranked = columns.address
    ? ['number', 'houseSuffix', ...STREET_PARTS]
    : [];
  const settled = Object.keys(columns)
    .filter(field => !outranked.includes(field))
    .flatMap(field => columns[field])
    .concat(guessedAs('ignored'));
  return {
    columns,
    missing: [
      !columns.address && !columns.street && 'address (or number and street)',
      !columns.lat && 'latitude',
      !columns.lng && 'longitude',
    ].filter(Boolean),
    rivals: ADDRESS_FIELDS.filter(
      field =>
        field !== 'ignored' && !named[field] && columns[field]?.length > 1,
    ).flatMap(field => columns[field].map(at => cells[at])),
    unread: places.filter(at => cells[at] && !settled.includes(at)),
  };
};

// 12 and A make 12A, and 12 and 1/2 make 12 1/2.
const withSuffix = (house, suffix = '') =>
  house && `${house}${/^\d/.test(suffix) ? ' ' : ''}${suffix}`;

const firstLineOf = ({ address, number, houseSuffix, ...row }) => {
  const house = withSuffix(row.house || (address ? '' : number), houseSuffix);
  if (!address) {
    return (
      row.street &&
      [house, ...STREET_PARTS.map(part => row[part])].filter(Boolean).join(' ')
    );
  }
  const lacksHouse =
    house &&
    ![house, row.house].some(written =>
      ` ${address} `.replaceAll(',', ' ').includes(` ${written} `),
    );
  return lacksHouse ? `${house} ${address}` : address;
};

const labelOf = ({ secondLine, unit, city, region, postcode, ...row }) => {
  const line = firstLineOf(row);
  if (!line) {
    return '';
  }
  const flat = /^(?:\S*\d\S*|.)$/.test(unit ?? '') ? `Unit ${unit}` : unit;
  return joinAddress(
    [line, secondLine, flat, city, region, postcode].filter(Boolean),
  )
    .replace(/[\s,]*[\r\n][\s,]*/g, ', ')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
};

// Gives { label, lat, lng } or { problem }.
export const readRow = (cells, columns, headerWidth) => {
  const problem = shapeFault(cells, headerWidth);
  if (problem) {
    return { problem };
  }
  const row = {};
  for (const [field, places] of Object.entries(columns)) {
    const text = places
      .map(at => cells[at])
      .join(' ')
      .trim();
    row[field] = ['lat', 'lng'].includes(field)
      ? text
      : withoutNumberFormat(text);
  }
  const label = labelOf(row);
  if (!/[\p{L}\p{N}]/u.test(label)) {
    return { problem: 'It has no address.' };
  }
  if (label.includes('\ufffd')) {
    return { problem: 'It is not UTF-8. Save the file as "CSV UTF-8".' };
  }
  if (countCharacters(label) > LIMITS.address) {
    return { problem: `The address is over ${LIMITS.address} characters.` };
  }
  const lat = readDegrees(row.lat, 'lat');
  const lng = readDegrees(row.lng, 'lng');
  if (Number.isNaN(lat)) {
    return { problem: `Latitude ${quoted(row.lat)} is not in degrees.` };
  }
  if (Number.isNaN(lng)) {
    return { problem: `Longitude ${quoted(row.lng)} is not in degrees.` };
  }
  const { pin, hint } = checkedPin(lat, lng);
  return pin ? { label, ...pin } : { problem: hint };
};
