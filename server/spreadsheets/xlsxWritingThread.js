import { parentPort, workerData } from 'node:worker_threads';
import writeXlsx from 'write-excel-file/universal-single-thread';

const WIDEST_COLUMN = 50;
const ROWS_MEASURED = 100;

const { headings, rows } = workerData;

const cellOf = value => {
  if (value?.wallTime) {
    const [day, time] = value.wallTime.split(' ');
    return {
      value: new Date(`${day}T${time ?? '00:00'}Z`),
      format: time ? 'yyyy-mm-dd hh:mm' : 'yyyy-mm-dd',
    };
  }
  // With this format, text stays text even when its cell is edited.
  return typeof value === 'string' ? { value, format: '@' } : value;
};

const widthOf = (heading, at) => {
  const lengths = rows
    .slice(0, ROWS_MEASURED)
    .map(row => String(row[at]?.wallTime ?? row[at] ?? '').length);
  return Math.min(Math.max(heading.length, ...lengths) + 2, WIDEST_COLUMN);
};

const bytes = await writeXlsx(
  [
    headings.map(value => ({ value, fontWeight: 'bold' })),
    ...rows.map(row => row.map(cellOf)),
  ],
  {
    columns: headings.map((heading, at) => ({ width: widthOf(heading, at) })),
    stickyRowsCount: 1,
  },
).toArrayBuffer();
parentPort.postMessage({ bytes });
