import { createHash } from 'node:crypto';
import {
  IMPORT_FIELDS,
  NEEDED_FIELDS,
  SUPPORTING_FIELDS,
} from '../../contract/importFields.js';
import { invalid } from '../http/errors.js';
import { quoted } from '../spreadsheets/cells.js';
import { guessColumns } from './guessColumns.js';

export const headingsOf = file => file.columns.map(({ heading }) => heading);

const keyOf = (companyId, file) => ({
  companyId,
  headerHash: createHash('sha256')
    .update(JSON.stringify(headingsOf(file).sort()))
    .digest('base64url'),
});

const readRemembered = async (db, companyId, file) => {
  const row = await db
    .selectFrom('importColumns')
    .select('columns')
    .where(eb => eb.and(keyOf(companyId, file)))
    .executeTakeFirst();
  return row && JSON.parse(row.columns);
};

export const rememberColumns = (trx, companyId, file, chosen) => {
  const columns = JSON.stringify(chosen);
  return trx
    .insertInto('importColumns')
    .values({ ...keyOf(companyId, file), columns })
    .onConflict(conflict =>
      conflict.columns(['companyId', 'headerHash']).doUpdateSet({ columns }),
    )
    .execute();
};

// Another company's export names agents who do not work for this one.
const guessFor = (file, agents) => {
  const guess = guessColumns(file.columns);
  const names = file.columns.find(({ kind }) => kind === 'agent')?.samples;
  const isForeignExport =
    file.isTaskExport && !names?.some(name => agents.named(name).length > 0);
  return isForeignExport ? { ...guess, agent: [] } : guess;
};

const refuseUnknown = (file, headings) => {
  const known = new Set(headingsOf(file));
  const unknown = headings.find(heading => !known.has(heading));
  if (unknown !== undefined) {
    throw invalid({ columns: `The file has no column ${quoted(unknown)}` });
  }
};

/**
 * Gives { field: [heading, …] }: what was remembered for this header, or else
 * the guess. `corrections` replace some fields of that. `columns` replaces all,
 * except any needed or supporting field that it does not mention.
 */
export const chooseColumns = async (db, file, request) => {
  const { companyId, agents, columns, corrections } = request;
  const given = columns ?? corrections ?? {};
  const taken = Object.values(given).flat();
  refuseUnknown(file, taken);
  const usual =
    (await readRemembered(db, companyId, file)) ?? guessFor(file, agents);
  const kept = columns
    ? [...NEEDED_FIELDS, ...SUPPORTING_FIELDS]
    : IMPORT_FIELDS;
  const usualOf = field =>
    kept.includes(field) && usual[field]?.filter(one => !taken.includes(one));
  return Object.fromEntries(
    IMPORT_FIELDS.map(field => [
      field,
      [...new Set(given[field] ?? (usualOf(field) || []))],
    ]).filter(([, headings]) => headings.length > 0),
  );
};
