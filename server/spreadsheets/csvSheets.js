import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import {
  fileTooLarge,
  HOW_TO_SAVE,
  MOST_COLUMNS,
  unreadableFile,
} from './faults.js';

// A tie goes to the earlier, since commas are also common inside cells.
const DELIMITERS = ['\t', ';', '|', ','];
const LONGEST_ROW = 64 * 1024;

async function* rowsOf(source, delimiter) {
  let line = 1;
  const parser = parse({
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    max_record_size: LONGEST_ROW,
    // Empty cells do not count toward the row's size. Past this many, the rest
    // of the row is one cell, which does.
    ignore_last_delimiters: MOST_COLUMNS + 1,
    on_record: record => {
      const row = { line, cells: record.map(cell => cell.trim()) };
      line += 1 + (record.join().match(/\r\n?|\n/g)?.length ?? 0);
      if (row.cells.splice(MOST_COLUMNS)[0]?.replaceAll(delimiter, '')) {
        throw fileTooLarge(`Line ${row.line} has over ${MOST_COLUMNS} cells.`);
      }
      return row;
    },
  });
  try {
    // Errors reach this loop through the parser.
    yield* pipeline(source(), parser, () => {});
  } catch (error) {
    throw error instanceof CsvError
      ? unreadableFile(
          `Line ${line} never ends: a quote is not closed, it is over ${LONGEST_ROW / 1024} KB, or this is not a CSV file. ${HOW_TO_SAVE}`,
        )
      : error;
  }
}

// One reading of the text for each delimiter. Its header tells which is right.
export const csvSheets = source =>
  DELIMITERS.map(delimiter => ({ rows: () => rowsOf(source, delimiter) }));
