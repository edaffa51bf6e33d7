import * as z from 'zod';
import { count, date, id, textOrNull, timeZone, version } from './fields.js';
import {
  DATE_ORDERS,
  FILE_LIMITS,
  IMPORT_FIELDS,
  IMPORT_OUTCOMES,
  PIN_SOURCE_LABELS,
} from './importFields.js';
import { EDITABLE_FIELDS } from './taskStates.js';

const MOST_COLUMNS_PER_FIELD = 20;

const flag = z.boolean('Must be true or false').nullish();
const names = z.array(z.string('Must be text'), 'Must be a list');
const columnsOf = headings => z.partialRecord(z.enum(IMPORT_FIELDS), headings);

export const importOptions = z.object({
  timeZone,
  dryRun: flag,
  date: date.nullish(),
  dateOrder: z.enum(DATE_ORDERS, 'Must be dmy or mdy').nullish(),
  columns: columnsOf(
    names.max(
      MOST_COLUMNS_PER_FIELD,
      `Choose ${MOST_COLUMNS_PER_FIELD} columns or fewer`,
    ),
  ).nullish(),
  agentId: id.nullish(),
  override: flag,
  skipInvalid: flag,
  alsoLines: z.array(version, 'Must be a list').max(FILE_LIMITS.rows).nullish(),
});

export const importReply = z.object({
  columns: columnsOf(names),
  headers: names,
  examples: names,
  headerLine: version,
  sheetName: textOrNull,
  otherSheets: names,
  needsDateOrder: z.boolean(),
  created: count,
  rows: z.array(
    z.object({
      line: version,
      outcome: z.enum(IMPORT_OUTCOMES),
      // An invalid row has whatever could be read of it.
      task: z.record(
        z.enum([...EDITABLE_FIELDS, 'agentId']),
        z.union([textOrNull, z.number()]),
      ),
      message: textOrNull,
      pinSource: z.enum(Object.keys(PIN_SOURCE_LABELS)).nullable(),
      agentName: textOrNull,
    }),
  ),
});
