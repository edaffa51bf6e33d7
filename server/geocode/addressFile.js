import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { readHeader, readRow } from './addressColumns.js';

const SEPARATORS = [',', ';', '\t', '|'];
const MOST_LINES_ABOVE_HEADER = 50;
const LONGEST_ROW = 64 * 1024;

class AddressFileError extends Error {}

// Each row with the line that it starts on. Blank rows are left out.
async function* rowsOf(path, delimiter) {
  let line = 1;
  const parser = parse({
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    max_record_size: LONGEST_ROW,
    on_record: record => {
      const row = { line, cells: record.map(cell => cell.trim()) };
      line += 1 + (record.join().match(/\r\n?|\n/g)?.length ?? 0);
      return row.cells.some(Boolean) ? row : null;
    },
  });
  try {
    // Errors reach this loop through the parser.
    yield* pipeline(createReadStream(path), parser, () => {});
  } catch (error) {
    throw error instanceof CsvError
      ? new AddressFileError(
          `Line ${line} never ends: a quote is not closed, or this is not a CSV file.`,
        )
      : error;
  }
}

const findHeader = async path => {
  let nearest = { missing: { length: 3 } };
  let unreadable;
  for (const separator of SEPARATORS) {
    try {
      for await (const { line, cells } of rowsOf(path, separator)) {
        const header = { ...readHeader(cells), line, separator };
        if (header.missing.length === 0) {
          return header;
        }
        if (header.missing.length < nearest.missing.length) {
          nearest = header;
        }
        if (line > MOST_LINES_ABOVE_HEADER) {
          break;
        }
      }
    } catch (error) {
      if (!(error instanceof AddressFileError)) {
        throw error;
      }
      unreadable ??= error;
    }
  }
  if (nearest.line) {
    throw new AddressFileError(
      `The header on line ${nearest.line} has no column for ${nearest.missing.join(' or for ')}.`,
    );
  }
  throw (
    unreadable ??
    new AddressFileError(
      'No header was found. The file must be CSV, with columns named address, latitude and longitude, or LON, LAT, NUMBER and STREET.',
    )
  );
};

// Yields { line, label, lat, lng } or { line, problem } for each row.
export async function* readAddressFile(path) {
  const header = await findHeader(path);
  if (header.rivals.length > 0) {
    throw new AddressFileError(
      `The header on line ${header.line} names one thing twice: ${header.rivals.join(', ')}. Remove or rename the column that should not be used.`,
    );
  }
  for await (const { line, cells } of rowsOf(path, header.separator)) {
    if (line > header.line) {
      yield { line, ...readRow(cells, header.columns) };
    }
  }
}
