import { LIMITS } from '../../contract/limits.js';
import { countCharacters } from '../../contract/fields.js';
import { checkedPin, readDegrees } from './coordinates.js';

const COLUMN_OF_HEADING = new Map(
  Object.entries({
    lat: 'lat latitude',
    lng: 'lon lng long longitude',
    address: 'address fulladdress streetaddress address1 addressline1',
    secondLine: 'address2 addressline2',
    house: 'housenumber houseno streetnumber streetno',
    number: 'number',
    street: 'street streetname',
    unit: 'unit',
    city: 'city town towncity citytown',
    region: 'region state',
    postcode: 'postcode postalcode zip zipcode zippostalcode',
  }).flatMap(([column, names]) => names.split(' ').map(name => [name, column])),
);

const columnOf = heading =>
  COLUMN_OF_HEADING.get(
    heading.toLowerCase().replace(/\(.*\)|[^\p{L}\d]/gu, ''),
  );

// Gives what a row lacks to be the header, and where its columns are.
export const readHeader = cells => {
  const columns = cells.map(columnOf);
  const has = column => columns.includes(column);
  return {
    columns,
    missing: [
      !has('address') && !has('street') && 'address (or number and street)',
      !has('lat') && 'latitude',
      !has('lng') && 'longitude',
    ].filter(Boolean),
    rivals: cells.filter(
      (_, at) =>
        columns[at] &&
        columns.indexOf(columns[at]) !== columns.lastIndexOf(columns[at]),
    ),
  };
};

// Beside a whole address, a column named only "number" may be an order's.
const firstLineOf = ({ address, house, number, street }) => {
  if (!address) {
    return street && `${house || number || ''} ${street}`;
  }
  const lacksHouse =
    house && !` ${address} `.replaceAll(',', ' ').includes(` ${house} `);
  return lacksHouse ? `${house} ${address}` : address;
};

const labelOf = ({ secondLine, unit, city, region, postcode, ...row }) => {
  const line = firstLineOf(row);
  if (!line) {
    return '';
  }
  const flat = /^(?:\S*\d\S*|.)$/.test(unit ?? '') ? `Unit ${unit}` : unit;
  const afterStreet = line.toLowerCase().split(/[,\n]/).slice(1).join();
  return [
    line,
    ...[secondLine, flat, city, region, postcode].filter(
      part => part && !afterStreet.includes(part.toLowerCase()),
    ),
  ]
    .join(', ')
    .replace(/[\s,]*[\r\n][\s,]*/g, ', ')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
};

// A spreadsheet may save house number 1600 as 1600.0 or 1,600.
const withoutNumberFormat = cell =>
  cell.replace(/^(?:(\d{1,2})[.,\s](\d{3})|(\d+))(?:[.,]0+)?$/, '$1$2$3');

const shown = cell => JSON.stringify(cell.slice(0, 40));

// Gives { label, lat, lng } or { problem }.
export const readRow = (cells, columns) => {
  if (cells.slice(columns.length).some(Boolean)) {
    return {
      problem:
        'It has more cells than the header. A value that holds the separator, such as a decimal comma, needs quotes.',
    };
  }
  if (cells.some(cell => cell.includes('\n') && cell.includes('"'))) {
    return { problem: 'A quote is not closed, so several lines run together.' };
  }
  const row = { lat: '', lng: '' };
  cells.forEach((cell, at) => {
    const column = columns[at];
    row[column] = ['lat', 'lng'].includes(column)
      ? cell
      : withoutNumberFormat(cell);
  });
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
    return { problem: `Latitude ${shown(row.lat)} is not in degrees.` };
  }
  if (Number.isNaN(lng)) {
    return { problem: `Longitude ${shown(row.lng)} is not in degrees.` };
  }
  const { pin, hint } = checkedPin(lat, lng);
  return pin ? { label, ...pin } : { problem: hint };
};
