import { readFile, stat } from 'node:fs/promises';
import { Option } from 'commander';
import { date, timeZone } from '../../contract/fields.js';
import {
  countOutcomes,
  DATE_ORDERS,
  FILE_LIMITS,
  IMPORT_FIELDS,
  PIN_SOURCE_LABELS,
  unusedHeaders,
} from '../../contract/importFields.js';
import { countOf } from '../../contract/messages.js';
import { createWallClock } from '../days.js';
import { describeInvalidRows, importTasks } from '../imports/importTasks.js';
import { overSizeLimit } from '../imports/orderFile.js';
import { importCommand } from './importCommand.js';
import { checkedBy } from './options.js';

const ADVICE = {
  rows_invalid: 'Mend the file, or add --skip-invalid.',
  agent_offline: 'Nothing was imported. Add --override to assign anyway.',
};

// A file's text must not start a new line, or send codes to the terminal.
const print = text => console.log(text.replace(/\p{Cc}+/gu, ' '));

const describeRow = (row, wallClock) => {
  const { line, outcome, task, message, pinSource, agentName } = row;
  const time = (word, iso) => iso && `${word} ${wallClock(iso).slice(0, -3)}`;
  const sender = [task.senderName, task.senderAddress, task.senderPhone]
    .filter(Boolean)
    .join(', ');
  const facts = [
    task.reference,
    task.recipientName,
    task.address,
    task.recipientPhone,
    time('from', task.windowStart),
    time('until', task.windowEnd),
    pinSource && `${PIN_SOURCE_LABELS[pinSource]}: ${task.lat}, ${task.lng}`,
    agentName && `Agent: ${agentName}`,
    sender && `Sender: ${sender}`,
    task.remarks && `Remarks: ${task.remarks}`,
    message,
  ];
  return `Line ${line}: ${outcome}: ${facts.filter(Boolean).join(' | ')}`;
};

const printReply = (reply, options) => {
  const { columns, rows, sheetName, otherSheets, needsDateOrder } = reply;
  const chosen = Object.entries(columns).map(
    ([field, headings]) => `${field}=${headings.join(' + ')}`,
  );
  print(`Columns: ${chosen.join('; ')}`);
  const unused = unusedHeaders(reply);
  if (unused.length > 0) {
    print(`Not used, unless named with --column: ${unused.join('; ')}`);
  }
  if (otherSheets.length > 0) {
    print(`Read the sheet ${sheetName}, and not ${otherSheets.join('; ')}`);
  }
  const wallClock = createWallClock(options.timeZone);
  rows.forEach(row => print(describeRow(row, wallClock)));
  const counts = Object.entries(countOutcomes(rows)).map(
    ([outcome, count]) => `${count} ${outcome}`,
  );
  print(`${counts.join(', ')}. Times are in ${options.timeZone}.`);
  if (needsDateOrder && !options.dateOrder) {
    print('Add --date-order dmy if days come first, or mdy if months do.');
  }
};

const importFile = async (database, admin, path, { column, ...given }) => {
  if ((await stat(path)).size > FILE_LIMITS.bytes) {
    throw overSizeLimit();
  }
  const options = { ...given, corrections: column };
  const request = { admin, bytes: await readFile(path), options };
  const reply = await importTasks(database, request, Date.now()).catch(
    error => {
      if (ADVICE[error.code] && error.details) {
        printReply(error.details, options);
        error.message += `\n${ADVICE[error.code]}`;
      }
      throw error;
    },
  );
  printReply(reply, options);
  if (!options.dryRun) {
    print(`Created ${countOf(reply.created, 'task')}.`);
    return;
  }
  print('This was a dry run, so nothing was created.');
  const fault = describeInvalidRows(reply.rows);
  if (fault && !options.skipInvalid) {
    throw new Error(`${fault} ${ADVICE.rows_invalid}`);
  }
};

export const addTasksCommand = program => {
  const tasks = program
    .command('tasks')
    .description("manage a company's tasks");
  importCommand(tasks, IMPORT_FIELDS, importFile)
    .description('create tasks from a CSV or xlsx file of orders')
    .argument('<file>', "a shop's export, or your own spreadsheet")
    .option('--dry-run', 'show what each row would become, and create nothing')
    .option(
      '--time-zone <zone>',
      "the zone of the file's times",
      checkedBy(timeZone),
      new Intl.DateTimeFormat().resolvedOptions().timeZone,
    )
    .option(
      '--date <day>',
      'the day for rows that give none, as 2026-12-20 (default: today)',
      checkedBy(date),
    )
    .addOption(
      new Option('--date-order <order>', 'how to read 03/04/2027').choices(
        DATE_ORDERS,
      ),
    )
    .option('--override', 'assign to agents who are Offline')
    .option(
      '--skip-invalid',
      'import the valid rows though others are invalid',
    );
};
