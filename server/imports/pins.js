import { LIMITS } from '../../contract/limits.js';
import { withPauses } from '../batches.js';
import { prepared } from '../database/prepared.js';
import { ADDRESS_FILE, EARLIER_TASK } from '../geocode/addressTable.js';
import { addressKey } from '../addressWords.js';
import { checkedPin, readDegrees } from '../geocode/coordinates.js';
import { readPasted } from '../geocode/pasted.js';
import { quoted } from '../spreadsheets/cells.js';
import { textOf } from './orders.js';
import { RowFault } from './RowFault.js';

const PAIR =
  /^(?:point ?)?[([]? ?([+-]?\d+(?:[.,]\d+)?)(?: ?[,;] ?| )([+-]?\d+(?:[.,]\d+)?) ?[)\]]?$/i;

const degreesOf = (text, axis, name) => {
  const degrees = readDegrees(text, axis);
  if (Number.isNaN(degrees)) {
    throw new RowFault(
      text
        ? `${name} ${quoted(text)} is not in degrees.`
        : 'A pin needs both latitude and longitude.',
    );
  }
  return degrees;
};

const readPair = (latText, lngText) => {
  const lat = degreesOf(latText, 'lat', 'Latitude');
  const lng = degreesOf(lngText, 'lng', 'Longitude');
  // Programs write 0, 0 for a place that they could not find.
  return lat === 0 && lng === 0 ? {} : checkedPin(lat, lng);
};

const readPinCell = cells => {
  const text = textOf(cells, '; ').slice(0, LIMITS.remarks);
  const [, first, second] = PAIR.exec(text) ?? [];
  const isLngFirst =
    ['reversedPin', 'lng'].includes(cells[0]?.kind) || /^point/i.test(text);
  if (first && isLngFirst) {
    return readPair(second, first);
  }
  return text ? { source: 'text', ...readPasted(text) } : {};
};

// Gives { lat, lng } or nothing. Wrong coordinates are a fault, and a link or
// other text that holds no pin is only a warning.
export const readRowPin = (fields, { warn }) => {
  const [lat, lng] = [textOf(fields.lat), textOf(fields.lng)];
  const {
    pin,
    hint,
    source = 'coordinates',
  } = lat || lng ? readPair(lat, lng) : readPinCell(fields.pin);
  if (!pin && source !== 'coordinates') {
    warn(`${quoted(textOf(fields.pin))} gives no pin. ${hint ?? ''}`.trim());
  } else if (!pin && hint) {
    throw new RowFault(hint);
  }
  return pin;
};

const savedAt = prepared((db, $) =>
  db
    .selectFrom('addresses')
    .select(['source', 'lat', 'lng'])
    .where('companyId', '=', $.companyId)
    .where('source', 'in', [ADDRESS_FILE, EARLIER_TASK])
    .where('houseNumber', '=', $.houseNumber)
    .where('searchKey', '=', $.searchKey)
    .orderBy('source'),
);

// Gives each row that has no pin the one saved for exactly its address. Where
// a task's pin differs from the address file's, an admin has corrected it.
export const addSavedPins = async (db, companyId, rows) => {
  const unpinned = rows.filter(row => !row.pinSource);
  for await (const row of withPauses(unpinned)) {
    const key = { companyId, ...addressKey(row.task.address) };
    const [first, last = first] = await savedAt(db, key);
    if (first) {
      const { lat, lng } = last;
      Object.assign(row.task, { lat, lng });
      const agree = first.lat === lat && first.lng === lng;
      row.pinSource = (agree ? first : last).source;
    }
  }
};
