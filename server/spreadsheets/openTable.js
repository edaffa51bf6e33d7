import { createReadStream } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { ApiError } from '../http/errors.js';
import { csvSheets } from './csvSheets.js';
import { fileTooLarge } from './faults.js';
import { xlsxSheets } from './xlsxSheets.js';

const MOST_ROWS_ABOVE_HEADER = 50;
// Old spreadsheets save all of their 65,536 rows, used or not.
const MOST_SPARE_ROWS = 2 ** 16;
// A title, or a line such as "Date: 3 May", can hold one heading by chance.
const FEWEST_HEADINGS = 2;
// A header names nearly all columns, and a title above it only a few.
const NAMED_SHARE = 0.7;
// Small, since a chunk of very short rows is slow to parse.
const CHUNK_BYTES = 1024;

// A source gives a file's chunks from the start, each time that it is called.
export const fileSource = path => () => createReadStream(path);
export const bytesSource = bytes =>
  async function* () {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
      yield bytes.subarray(at, at + CHUNK_BYTES);
      // Other requests are served between chunks.
      await setImmediate();
    }
  };

const isZip = async source => {
  for await (const chunk of source()) {
    return chunk.toString('latin1', 0, 4) === 'PK\x03\x04';
  }
  return false;
};

const filledCells = ({ cells }) => cells.filter(Boolean).length;

const firstWithMost = (items, measure) => {
  const measures = items.map(measure);
  return items[measures.indexOf(Math.max(...measures))];
};

// A fault here may only mean that the delimiter was the wrong one.
const readTop = async sheet => {
  const top = [];
  try {
    for await (const row of sheet.rows()) {
      if (top.push({ ...row, sheet }) > MOST_ROWS_ABOVE_HEADER) {
        break;
      }
    }
  } catch (fault) {
    if (!(fault instanceof ApiError)) {
      throw fault;
    }
    return { top, fault };
  }
  return { top };
};

const headerByHeadings = (readings, countHeadings) => {
  const best = firstWithMost(
    readings.flatMap(({ top }) => top),
    ({ cells }) => countHeadings(cells),
  );
  return best && countHeadings(best.cells) >= FEWEST_HEADINGS ? best : null;
};

const headerByShape = readings => {
  const { top } = firstWithMost(
    readings,
    reading => reading.top.filter(row => filledCells(row) > 1).length,
  ) ?? { top: [] };
  const widest = Math.max(...top.map(filledCells));
  return top.find(row => filledCells(row) > NAMED_SHARE * widest);
};

async function* rowsUnder({ sheet, line }) {
  let spare = 0;
  for await (const row of sheet.rows()) {
    const isBlank = !row.cells.some(Boolean);
    spare += isBlank ? 1 : -1;
    if (spare > MOST_SPARE_ROWS) {
      throw fileTooLarge(
        `The file has over ${MOST_SPARE_ROWS.toLocaleString('en')} empty rows. Delete them.`,
      );
    }
    if (row.line > line && !isBlank) {
      yield row;
    }
  }
}

/**
 * Finds the table in a CSV, TSV or xlsx file, or gives null if it is empty.
 * The header is the row in which `countHeadings(cells)` knows the most, or else
 * the first that is about as wide as the table.
 *
 *   header        { line, cells }
 *   rows()        streams the rows under it in that form, without blank ones
 *   sheetName     undefined unless the file is a workbook
 *   otherSheets   the names of those that are not read
 *
 * Every cell is trimmed text. A workbook's dates read as 2026-12-20 08:30:00.
 */
export const openTable = async (source, countHeadings) => {
  const sheets = (await isZip(source))
    ? await xlsxSheets(source)
    : csvSheets(source);
  const readings = await Promise.all(sheets.map(readTop));
  const header =
    headerByHeadings(readings, countHeadings) ?? headerByShape(readings);
  if (!header) {
    const { fault } = readings.find(reading => reading.fault) ?? {};
    if (fault) {
      throw fault;
    }
    return null;
  }
  const { sheet, line, cells } = header;
  return {
    header: { line, cells },
    rows: () => rowsUnder(header),
    sheetName: sheet.name,
    otherSheets: sheets
      .map(({ name }) => name)
      .filter(name => name !== sheet.name),
  };
};
