import { text } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import readXlsx from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { FILE_LIMITS, MEGABYTE } from '../../contract/importFields.js';
import { DAY, SECOND } from '../times.js';
import { elementsOf, prepareSheet, zeroFormatsOf } from './xlsxXml.js';

const WORKBOOK = 'xl/workbook.xml';
const RELATIONS = 'xl/_rels/workbook.xml.rels';
const FILLED_PAST_ZZ =
  /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]{3,}\d+)"[^<>/]*><(?!\/)/;
// A time with no date is on the first day of the workbook's calendar.
const FIRST_REAL_DATE = Date.UTC(1905, 0);

export class WorkbookTooLarge extends Error {}

const refuseOverSize = size => {
  if (size > FILE_LIMITS.unzippedBytes) {
    throw new WorkbookTooLarge(
      `The workbook is over ${FILE_LIMITS.unzippedBytes / MEGABYTE} MB unzipped.`,
    );
  }
};

// yauzl stops any part that outgrows the size which it declares.
const unzip = async bytes => {
  const zip = await yauzl.fromBufferPromise(bytes);
  const parts = new Map();
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    refuseOverSize(size);
    if (/\.(?:xml|rels)$/.test(entry.fileName)) {
      const stream = await zip.openReadStreamPromise(entry);
      parts.set(entry.fileName, await text(stream));
    }
  }
  return parts;
};

const zip = parts =>
  zipSync(
    Object.fromEntries(
      Array.from(parts, ([path, xml]) => [path, Buffer.from(xml)]),
    ),
    { level: 0 },
  );

const visibleSheets = parts => {
  const relations = elementsOf(parts.get(RELATIONS), 'Relationship');
  return elementsOf(parts.get(WORKBOOK), 'sheet')
    .map(sheet => ({ ...sheet, ...relations.find(r => r.Id === sheet.id) }))
    .map((sheet, at) => ({ ...sheet, number: at + 1 }))
    .filter(
      ({ state, Type }) => !/hidden/i.test(state) && /worksheet$/.test(Type),
    )
    .map(({ number, Target }) => ({
      number,
      path: Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`,
    }));
};

// The library puts the time on the wall in a Date's UTC fields.
const wallTime = date => Math.round(date / SECOND) * SECOND;

const textOf = (value, columnHasTimes) => {
  if (value instanceof Date) {
    const [day, time] = new Date(wallTime(value)).toISOString().split(/[T.]/);
    if (value < FIRST_REAL_DATE) {
      return time;
    }
    return columnHasTimes ? `${day} ${time}` : day;
  }
  // Spreadsheets show 15 digits. The rest are noise from binary fractions.
  return String(
    typeof value === 'number' ? Number(value.toPrecision(15)) : (value ?? ''),
  );
};

const rowsOf = (data, lines) => {
  const hasTimes = data[0]?.map((_, at) =>
    data.some(row => row[at] instanceof Date && wallTime(row[at]) % DAY !== 0),
  );
  return data
    .map((row, index) => ({
      line: lines[index],
      cells: row.map((value, at) => textOf(value, hasTimes[at])),
    }))
    .filter(({ cells }) => cells.some(Boolean));
};

// Any number of cells can share one stored text, so a small file can hold much.
const refuseRepeatedText = sheets => {
  let size = 0;
  for (const row of sheets.flatMap(sheet => sheet.data)) {
    size += row.reduce((sum, cell) => sum + (cell?.length ?? 0), 0);
  }
  refuseOverSize(size);
};

// Gives [{ name, rows: [{ line, cells }] }], for the sheets that show anything.
export const readWorkbook = async bytes => {
  const parts = await unzip(bytes);
  // The library knows only this spelling of the 1904 calendar.
  parts.set(
    WORKBOOK,
    parts.get(WORKBOOK).replace('date1904="true"', 'date1904="1"'),
  );
  const zeroFormats = zeroFormatsOf(parts.get('xl/styles.xml') ?? '');
  const sheets = visibleSheets(parts).map(({ number, path }) => {
    const [, farCell] = FILLED_PAST_ZZ.exec(parts.get(path)) ?? [];
    if (farCell) {
      throw new WorkbookTooLarge(`Cell ${farCell} is past column ZZ.`);
    }
    const { xml, lines } = prepareSheet(parts.get(path), zeroFormats);
    parts.set(path, xml);
    return { number, lines };
  });
  const read = await readXlsx(zip(parts), {
    sheets: sheets.map(({ number }) => number),
  });
  refuseRepeatedText(read);
  return read
    .map(({ sheet, data }, at) => ({
      name: sheet,
      rows: rowsOf(data, sheets[at].lines),
    }))
    .filter(({ rows }) => rows.length > 0);
};
