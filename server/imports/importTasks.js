import { FILE_LIMITS } from '../../contract/importFields.js';
import { countOf } from '../../contract/messages.js';
import { claimIdempotencyKey } from '../database/idempotencyKeys.js';
import { ApiError } from '../http/errors.js';
import { fileTooLarge } from '../spreadsheets/faults.js';
import { createTasks } from '../tasks/creation.js';
import { headingsOf, rememberColumns } from './chosenColumns.js';
import { findDuplicates } from './duplicates.js';
import { readImport } from './readImport.js';

const withOutcome = (rows, outcome) =>
  rows.filter(row => row.outcome === outcome);

const markDuplicates = async (db, rows, { alsoLines, ...search }) => {
  const wanted = new Set(alsoLines);
  const found = await findDuplicates(db, withOutcome(rows, 'new'), search);
  for (const [row, { reference }] of found) {
    row.outcome = wanted.has(row.line) ? 'new' : 'duplicate';
    row.message = `Already entered as ${reference}.`;
  }
  const { length } = withOutcome(rows, 'new');
  if (length > FILE_LIMITS.newTasks) {
    throw fileTooLarge(
      `The file has ${countOf(length, 'new order')}, and an import makes at most ${countOf(FILE_LIMITS.newTasks, 'task')}. Split it.`,
    );
  }
};

const offlineNamesIn = rows =>
  [...new Set(withOutcome(rows, 'new').map(row => row.agent))]
    .filter(agent => agent?.availability === 'offline')
    .map(agent => agent.name);

const replyOf = ({ file, columns, rows, needsDateOrder }, created) => ({
  columns,
  headers: headingsOf(file),
  examples: file.columns.map(({ samples }) => samples[0] ?? ''),
  headerLine: file.headerLine,
  sheetName: file.sheetName,
  otherSheets: file.otherSheets,
  needsDateOrder,
  created,
  rows: rows.map(({ line, outcome, task, message, pinSource, agent }) => ({
    line,
    outcome,
    task,
    message,
    pinSource,
    agentName: agent?.name ?? null,
  })),
});

export const describeInvalidRows = rows => {
  const { 0: first, length } = withOutcome(rows, 'invalid');
  return (
    first &&
    `The file has ${countOf(length, 'invalid row')}. Line ${first.line}: ${first.message}`
  );
};

const refuseUnlessAllowed = (reading, { skipInvalid, override }) => {
  const fault = describeInvalidRows(reading.rows);
  if (fault && !skipInvalid) {
    throw new ApiError(
      'rows_invalid',
      `Nothing was imported. ${fault}`,
      replyOf(reading, 0),
    );
  }
  const names = offlineNamesIn(reading.rows);
  if (names.length > 0 && !override) {
    throw new ApiError(
      'agent_offline',
      `${names.join(', ')} ${names.length > 1 ? 'are' : 'is'} Offline`,
      replyOf(reading, 0),
    );
  }
};

// Rows with no stop number follow those with one, in the file's order.
const byStopColumn = rows =>
  rows.toSorted(
    (one, other) =>
      (one.stop ?? Number.MAX_VALUE) - (other.stop ?? Number.MAX_VALUE),
  );

// Two imports at once take turns, so the second sees what the first made.
const lockCompany = (trx, id) =>
  trx
    .selectFrom('companies')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();

// Imports the file's `bytes`, or previews that. A repeated `key` creates nothing.
export const importTasks = async (database, request, now) => {
  const { admin, bytes, options, key } = request;
  const { companyId } = admin;
  const { timeZone, override, alsoLines } = options;
  const reading = await readImport(
    database.db,
    { companyId, bytes, options },
    now,
  );
  const { file, columns, rows } = reading;
  const search = { companyId, timeZone, now };
  if (options.dryRun) {
    await markDuplicates(database.slowDb, rows, { ...search, alsoLines });
    return replyOf(reading, 0);
  }

  const create = async trx => {
    const keyed = { ownerId: companyId, key: `import ${key}` };
    if (key && !(await claimIdempotencyKey(trx, keyed))) {
      await markDuplicates(trx, rows, search);
      return 0;
    }
    await lockCompany(trx, companyId);
    await markDuplicates(trx, rows, { ...search, alsoLines });
    refuseUnlessAllowed(reading, options);
    if (options.columns ?? options.corrections) {
      await rememberColumns(trx, companyId, file, columns);
    }
    const bodies = byStopColumn(withOutcome(rows, 'new')).map(row => row.task);
    await createTasks(trx, { admin, bodies, override, timeZone }, now);
    return bodies.length;
  };
  return replyOf(reading, await database.write(create, { isLarge: true }));
};
