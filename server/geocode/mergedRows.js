import Sqlite from 'better-sqlite3';
import { addressKey } from '../addressWords.js';
import { keyOf } from './addressTable.js';

/**
 * Looks for rows of a file that read as one address though they have different
 * pins, and differ at any of the `unread` places. Gives null, or all such
 * `places`, with the `label` and `lines` of the first pair.
 */
export const findMergedRows = async (rows, addressOf, unread) => {
  // A nameless database is a temporary file, so memory stays flat.
  const scratch = new Sqlite('');
  try {
    scratch.exec(
      'create table seen (key text primary key, line, pin, others); begin',
    );
    const firstWithKey = scratch.prepare(
      'insert into seen values (?, ?, ?, ?) on conflict do update set line = line returning *',
    );
    const places = new Set();
    let example;
    for await (const { line, cells } of rows) {
      const { label, lat, lng } = addressOf(cells);
      if (!label) {
        continue;
      }
      const key = keyOf(addressKey(label));
      const pin = `${lat},${lng}`;
      const others = unread.map(at => cells[at] ?? '');
      const first = firstWithKey.get(key, line, pin, JSON.stringify(others));
      if (first.pin !== pin) {
        JSON.parse(first.others).forEach((cell, index) => {
          if (cell !== others[index]) {
            places.add(unread[index]);
            example ??= { label, lines: [first.line, line] };
          }
        });
      }
    }
    return example ? { ...example, places: [...places] } : null;
  } finally {
    scratch.close();
  }
};
