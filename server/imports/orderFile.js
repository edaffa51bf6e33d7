import {
  EXPORT_ONLY_HEADING,
  FILE_LIMITS,
  MEGABYTE,
} from '../../contract/importFields.js';
import { LIMITS } from '../../contract/limits.js';
import { countOf } from '../../contract/messages.js';
import {
  fileTooLarge,
  HOW_TO_SAVE,
  unreadableFile,
} from '../spreadsheets/faults.js';
import { bytesSource, openTable } from '../spreadsheets/openTable.js';
import { readHeading } from './headings.js';

const SAMPLES_PER_COLUMN = 20;
// eslint-disable-next-line no-control-regex
const UNDECODED = /[\u0000\ufffd]/;

export const overSizeLimit = () =>
  fileTooLarge(
    `The file is over ${FILE_LIMITS.bytes / MEGABYTE} MB. Split it, or export fewer orders.`,
  );

const countHeadings = cells =>
  cells.filter(
    cell => cell && cell.length <= LIMITS.name && readHeading(cell).kind,
  ).length;

export const refuseUndecoded = ({ line, cells }) => {
  if (cells.some(cell => UNDECODED.test(cell))) {
    throw unreadableFile(`Line ${line} is not UTF-8 text. ${HOW_TO_SAVE}`);
  }
};

const readRows = async ({ header, rows }) => {
  const found = [];
  for await (const row of rows()) {
    // Two exports pasted into one file repeat the header.
    const isHeader = header.cells.every((cell, at) => cell === row.cells[at]);
    if (!isHeader && found.push(row) > FILE_LIMITS.rows) {
      throw fileTooLarge(
        `The file has over ${countOf(FILE_LIMITS.rows, 'row')}. Split it, or export fewer orders.`,
      );
    }
  }
  return found;
};

const samplesOf = (rows, width) => {
  const samples = Array.from({ length: width }, () => []);
  for (const { cells } of rows) {
    cells.forEach((cell, at) => {
      if (cell && samples[at]?.length < SAMPLES_PER_COLUMN) {
        samples[at].push(cell.slice(0, LIMITS.address));
      }
    });
  }
  return samples;
};

// Columns are chosen by heading, so each gets one that no other has.
const columnsOf = (header, rows) => {
  const written = header.cells.map(cell =>
    cell.slice(0, LIMITS.name).toWellFormed().replace(/\s+/g, ' '),
  );
  const taken = new Set();
  return samplesOf(rows, written.length).flatMap((samples, at) => {
    const text = written[at];
    if (!text && samples.length === 0) {
      return [];
    }
    let heading = text || `Column ${at + 1}`;
    while (taken.has(heading)) {
      heading += ` (column ${at + 1})`;
    }
    taken.add(heading);
    const isRepeated = written.indexOf(text) !== written.lastIndexOf(text);
    return { ...readHeading(text), heading, at, isRepeated, samples };
  });
};

/**
 * Reads a whole order file, within its limits.
 *
 *   columns        [{ heading, at, kind, party, rank, isRepeated, samples }]
 *   rows           [{ line, cells }]
 *   isTaskExport   whether this product wrote it, with one row for each task
 */
export const readOrderFile = async bytes => {
  const table = await openTable(bytesSource(bytes), countHeadings);
  if (!table) {
    throw unreadableFile('The file is empty.');
  }
  const { header, sheetName = null, otherSheets } = table;
  refuseUndecoded(header);
  const rows = await readRows(table);
  return {
    columns: columnsOf(header, rows),
    rows,
    isTaskExport: header.cells.includes(EXPORT_ONLY_HEADING),
    width: header.cells.length,
    headerLine: header.line,
    sheetName,
    otherSheets,
  };
};
