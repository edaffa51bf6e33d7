import { FIELD_LABELS } from './taskStates.js';

export const MEGABYTE = 2 ** 20;
export const FILE_LIMITS = {
  bytes: 5 * MEGABYTE,
  unzippedBytes: 50 * MEGABYTE,
  rows: 10_000,
  newTasks: 2500,
  exportedXlsxRows: 10_000,
};

// What a column of an order file can hold. An export and the template use
// these labels as headings, and the import knows them all.
export const COLUMN_LABELS = {
  ...FIELD_LABELS,
  lat: 'Latitude',
  lng: 'Longitude',
  windowStart: 'Window start',
  windowEnd: 'Window end',
  agent: 'Agent',
  date: 'Date',
  window: 'Time window',
  pin: 'Pin',
  stop: 'Stop',
};
export const IMPORT_FIELDS = Object.keys(COLUMN_LABELS);
export const NEEDED_FIELDS = ['recipientName', 'address'];

export const IMPORT_OUTCOMES = ['new', 'duplicate', 'skipped', 'invalid'];
export const DATE_ORDERS = ['dmy', 'mdy'];
export const PIN_SOURCE_LABELS = {
  row: 'Pin from the row',
  address_file: 'Pin from the address file',
  earlier_task: 'Pin from an earlier task',
};
