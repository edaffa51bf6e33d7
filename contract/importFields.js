import { FIELD_LABELS } from './taskStates.js';

export const MEGABYTE = 2 ** 20;
export const FILE_LIMITS = {
  bytes: 5 * MEGABYTE,
  unzippedBytes: 50 * MEGABYTE,
  rows: 10_000,
  newTasks: 2500,
  exportedXlsxRows: 10_000,
};

// These are no field of a task, but decide how a row is read.
const SUPPORTING_LABELS = {
  fallbackName: 'Name, if that is blank',
  fallbackPhone: 'Phone, if that is blank',
  status: 'Status',
  timeZone: 'Time zone',
};
export const SUPPORTING_FIELDS = Object.keys(SUPPORTING_LABELS);

// What a column of an order file can hold. An export uses these labels as
// headings.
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
  ...SUPPORTING_LABELS,
};
export const IMPORT_FIELDS = Object.keys(COLUMN_LABELS);
export const NEEDED_FIELDS = ['recipientName', 'address'];
// The import knows an export of ours by this.
export const EXPORT_ONLY_HEADING = 'Work after cancellation';

export const IMPORT_OUTCOMES = ['new', 'duplicate', 'skipped', 'invalid'];
export const DATE_ORDERS = ['dmy', 'mdy'];
export const PIN_SOURCE_LABELS = {
  row: 'Pin from the row',
  address_file: 'Pin from the address file',
  earlier_task: 'Pin from an earlier task',
};

export const unusedHeaders = ({ headers, columns }) => {
  const used = new Set(Object.values(columns).flat());
  return headers.filter(header => !used.has(header));
};

export const countOutcomes = rows =>
  Object.fromEntries(
    IMPORT_OUTCOMES.map(outcome => [
      outcome,
      rows.filter(row => row.outcome === outcome).length,
    ]),
  );
