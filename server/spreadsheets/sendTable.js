import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import * as z from 'zod';
import { FILE_LIMITS } from '../../contract/importFields.js';
import { countOf } from '../../contract/messages.js';
import { ApiError } from '../http/errors.js';
import { withTextMark } from './cells.js';
import { onThread } from './onThread.js';

const CSV_OPTIONS = {
  record_delimiter: 'windows',
  // Where Excel parts cells at semicolons, it must not part users' text.
  quoted_match: /[;\t\r\n]/,
  cast: { string: withTextMark, object: ({ wallTime }) => wallTime },
};

const rowsOf = (items, columns) =>
  items.map(item => Object.values(columns).map(cellOf => cellOf(item)));

async function* csvChunks({ columns, batches }) {
  // The byte-order mark tells Excel that the file is UTF-8.
  yield stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true });
  for await (const items of batches) {
    yield stringify(rowsOf(items, columns), CSV_OPTIONS);
  }
}

const tooLargeForXlsx = cause =>
  new ApiError('too_large', `${cause} Choose CSV, or narrow the filters.`);

const xlsxBytes = async ({ columns, batches }) => {
  const most = FILE_LIMITS.exportedXlsxRows;
  const rows = [];
  for await (const items of batches) {
    if (rows.push(...rowsOf(items, columns)) > most) {
      throw tooLargeForXlsx(
        `An xlsx export holds at most ${countOf(most, 'row')}.`,
      );
    }
  }
  const headings = Object.keys(columns);
  const made = await onThread('xlsxWritingThread.js', { headings, rows });
  if (made.tooLarge) {
    throw tooLargeForXlsx(made.tooLarge);
  }
  return Buffer.from(made.bytes);
};

const FORMATS = {
  csv: {
    type: 'text/csv; charset=utf-8',
    bodyOf: table => Readable.from(csvChunks(table), { objectMode: false }),
  },
  xlsx: {
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    bodyOf: xlsxBytes,
  },
};

export const formatQuery = z.object({
  format: z.enum(Object.keys(FORMATS), 'Must be csv or xlsx').default('csv'),
});
export const fileReply = { 200: z.file().describe('A CSV or xlsx file') };

/**
 * Sends a table as a download. `batches` gives its items a few at a time, and
 * `columns` is { heading: item => cell }. A cell is text, a number, null, or
 * { wallTime } with a day, or a day and time.
 */
export const sendTable = async (reply, { name, format, ...table }) => {
  const { type, bodyOf } = FORMATS[format];
  const body = await bodyOf(table);
  return reply
    .type(type)
    .header('content-disposition', `attachment; filename="${name}.${format}"`)
    .send(body);
};
