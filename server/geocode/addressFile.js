import { fileSource, openTable } from '../spreadsheets/openTable.js';
import { readHeader, readRow } from './addressColumns.js';
import { findMergedRows } from './mergedRows.js';

const NEEDED_COLUMNS = 3;

const refuseHeader = ({ line, cells }, { missing, rivals }, named) => {
  const absent = Object.values(named)
    .flat()
    .find(heading => !cells.includes(heading));
  if (line && absent) {
    throw new Error(`The header on line ${line} has no column "${absent}".`);
  }
  if (missing.length === NEEDED_COLUMNS) {
    throw new Error(
      'No header was found. The file must be CSV or xlsx, with columns named address, latitude and longitude, or LON, LAT, NUMBER and STREET. Name others with --column.',
    );
  }
  if (missing.length > 0) {
    throw new Error(
      `The header on line ${line} has no column for ${missing.join(' or for ')}. Name it with --column.`,
    );
  }
  if (rivals.length > 0) {
    throw new Error(
      `The header on line ${line} names one thing twice: ${rivals.join(', ')}. Choose one with --column.`,
    );
  }
};

/**
 * Yields { line, label, lat, lng } or { line, problem } for each row. `named`
 * is { field: [heading, …] }, for columns that are not to be guessed.
 */
export async function* readAddressFile(path, named = {}) {
  const table = await openTable(
    fileSource(path),
    cells => Object.keys(readHeader(cells, named).columns).length,
  );
  const header = table?.header ?? { cells: [] };
  const { columns, unread, ...faults } = readHeader(header.cells, named);
  refuseHeader(header, faults, named);

  const addressOf = cells => readRow(cells, columns, header.cells.length);
  const merged =
    unread.length > 0 &&
    (await findMergedRows(table.rows(), addressOf, unread));
  if (merged) {
    const headings = merged.places.map(at => header.cells[at]);
    throw new Error(
      `Lines ${merged.lines.join(' and ')} both read as "${merged.label}", with different pins. Only columns that are not read tell such rows apart: ${headings.join(', ')}. Say what each holds, as in --column "unit=${headings[0]}", or that it is no part of the address, with --column "ignored=${headings[0]}". Nothing was imported.`,
    );
  }
  for await (const { line, cells } of table.rows()) {
    yield { line, ...addressOf(cells) };
  }
}
