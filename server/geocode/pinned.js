// "taskPins" holds each pin that a task gave an address. The latest of an
// address is copied into "addresses", where it is searched for.
import { deleter, prepared } from '../database/prepared.js';
import {
  ADDRESS_KEY,
  addressRow,
  EARLIER_TASK,
  keyOf,
} from './addressTable.js';

const hasPin = ({ lat }) => Number.isFinite(lat);
const rowOf = ({ companyId, address, lat, lng }) =>
  addressRow(companyId, EARLIER_TASK, { label: address, lat, lng });
const placeOf = ({ companyId, houseNumber, searchKey }) => ({
  companyId,
  houseNumber,
  searchKey,
});

const deletePins = deleter('taskPins');
const deleteAddress = deleter('addresses');
const latestPins = prepared((db, $) =>
  db
    .selectFrom('taskPins')
    .select(['label', 'lat', 'lng'])
    .where(eb => eb.and(placeOf($)))
    .orderBy('pinnedAt', 'desc')
    .orderBy('taskNumber', 'desc')
    .limit(1),
);

const upsert = (trx, table, key, rows) =>
  trx
    .insertInto(table)
    .values(rows)
    .onConflict(conflict =>
      conflict
        .columns(key)
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(
            Object.keys(rows[0]).map(column => [
              column,
              ref(`excluded.${column}`),
            ]),
          ),
        ),
    )
    .execute();

export const rememberPins = async (trx, tasks) => {
  const pinned = tasks.filter(hasPin);
  if (pinned.length > 0) {
    const rows = pinned.map(rowOf);
    await upsert(
      trx,
      'taskPins',
      ['companyId', 'houseNumber', 'searchKey', 'taskNumber'],
      rows.map(({ source, ...row }, at) => ({
        ...row,
        taskNumber: pinned[at].number,
        pinnedAt: pinned[at].updatedAt,
      })),
    );
    const latest = new Map(rows.map(row => [keyOf(row), row]));
    await upsert(trx, 'addresses', ADDRESS_KEY, [...latest.values()]);
  }
};

// Withdraws a task's pin, or `which` of its address's, and offers the latest left.
export const withdrawPin = async (
  trx,
  task,
  which = { taskNumber: task.number },
) => {
  if (!hasPin(task)) {
    return;
  }
  const place = placeOf(rowOf(task));
  await deletePins(trx, { ...place, ...which });
  const [latest] = await latestPins(trx, place);
  const key = { ...place, source: EARLIER_TASK };
  await (latest
    ? upsert(trx, 'addresses', ADDRESS_KEY, [{ ...key, ...latest }])
    : deleteAddress(trx, key));
};

// A task gives only the pin that it has now. If only the address or only
// the pin changed, the two were a wrong pair on any other task too.
export const repin = async (trx, task, before) => {
  const { lat, lng } = before;
  const sameAddress = task.address === before.address;
  const samePin = task.lat === lat && task.lng === lng;
  if (sameAddress && samePin) {
    return;
  }
  await withdrawPin(
    trx,
    before,
    sameAddress || samePin ? { lat, lng } : undefined,
  );
  await rememberPins(trx, [task]);
};
