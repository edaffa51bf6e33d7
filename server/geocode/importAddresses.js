import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { inBatches } from '../batches.js';
import { readAddressFile } from './addressFile.js';
import {
  ADDRESS_FILE,
  ADDRESS_KEY,
  addressesOf,
  addressRow,
  keyOf,
} from './addressTable.js';

// Small enough that the server's own writes never wait long for the lock.
const BATCH_ROWS = 500;
// Rows are saved in key order, this many at a time, so that a batch rewrites a
// few neighbouring pages and not one page for each row.
const SORTED_ROWS = 25_000;
// About 100 m. Files list a building's doors separately, a few metres apart.
const SAME_PLACE_DEGREES = 0.001;

// Within one file an address's first pin stands; a later file replaces it.
const firstOfFile = column =>
  sql`case when addresses."importId" = excluded."importId"
    then ${sql.ref(`addresses.${column}`)} else ${sql.ref(`excluded.${column}`)} end`;

const saveBatch = async (trx, rows, importId) => {
  const firsts = new Map(rows.toReversed().map(row => [keyOf(row), row]));
  const saved = await trx
    .insertInto('addresses')
    .values(Array.from(firsts.values(), row => ({ ...row, importId })))
    .onConflict(conflict =>
      conflict.columns(ADDRESS_KEY).doUpdateSet({
        label: firstOfFile('label'),
        lat: firstOfFile('lat'),
        lng: firstOfFile('lng'),
        importId,
      }),
    )
    .returning(['houseNumber', 'searchKey', 'lat', 'lng'])
    .execute();
  return new Map(saved.map(row => [keyOf(row), row]));
};

const clashOf = (row, saved) =>
  Math.hypot(row.lat - saved.lat, row.lng - saved.lng) > SAME_PLACE_DEGREES &&
  `"${row.label}" is higher in the file with another pin (${saved.lat}, ${saved.lng}), which was kept.`;

const countAddresses = async (db, companyId) => {
  const { count } = await addressesOf(db, companyId, ADDRESS_FILE)
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return count;
};

// Calls onBadRow({ line, problem }) in file order, and onProgress(rowsRead).
export const importAddresses = async (
  { db, write },
  { companyId, path, columns, onBadRow, onProgress },
) => {
  const importId = randomBytes(6).toString('base64url');
  const before = await countAddresses(db, companyId);
  const totals = { read: 0, bad: 0 };

  const saveAndReport = async entries => {
    const good = entries
      .filter(({ problem }) => !problem)
      .sort((one, other) => (one.key > other.key) - (one.key < other.key));
    for await (const batch of inBatches(good, BATCH_ROWS)) {
      const rows = batch.map(({ row }) => row);
      const saved = await write(trx => saveBatch(trx, rows, importId));
      batch.forEach(entry => {
        entry.problem = clashOf(entry.row, saved.get(entry.key));
      });
    }
    const bad = entries.filter(({ problem }) => problem);
    bad.forEach(({ line, problem }) => onBadRow({ line, problem }));
    totals.bad += bad.length;
    totals.read += entries.length;
  };

  const entries = [];
  const file = readAddressFile(path, columns);
  for await (const { line, problem, ...address } of file) {
    const row = !problem && addressRow(companyId, ADDRESS_FILE, address);
    entries.push({ line, problem, row, key: row && keyOf(row) });
    if (entries.length === SORTED_ROWS) {
      await saveAndReport(entries.splice(0));
      onProgress(totals.read);
    }
  }
  await saveAndReport(entries);
  const total = await countAddresses(db, companyId);
  return { ...totals, added: total - before, total };
};
