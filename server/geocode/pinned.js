// "taskPins" holds each pin that a task gave an address. The latest of an
// address is copied into "addresses", where it is searched for.
import { ADDRESS_KEY, addressRow, EARLIER_TASK } from './addressTable.js';

const hasPin = ({ lat }) => Number.isFinite(lat);
const rowOf = ({ companyId, address, lat, lng }) =>
  addressRow(companyId, EARLIER_TASK, { label: address, lat, lng });
const placeOf = ({ companyId, houseNumber, searchKey }) => ({
  companyId,
  houseNumber,
  searchKey,
});
const having = columns => eb => eb.and(columns);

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
    const latest = new Map(
      rows.map(row => [`${row.houseNumber} ${row.searchKey}`, row]),
    );
    await upsert(trx, 'addresses', ADDRESS_KEY, [...latest.values()]);
  }
};

// Withdraws some of the pins of a task's address, and offers the latest one left.
const withdraw = async (trx, task, which) => {
  const place = placeOf(rowOf(task));
  await trx
    .deleteFrom('taskPins')
    .where(having({ ...place, ...which }))
    .execute();
  const latest = await trx
    .selectFrom('taskPins')
    .select(['label', 'lat', 'lng'])
    .where(having(place))
    .orderBy('pinnedAt', 'desc')
    .orderBy('taskNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  const key = { ...place, source: EARLIER_TASK };
  await (latest
    ? upsert(trx, 'addresses', ADDRESS_KEY, [{ ...key, ...latest }])
    : trx.deleteFrom('addresses').where(having(key)).execute());
};

// A wrong pin is a common reason to cancel, and a wrong pin is worse than none.
export const withdrawPin = async (trx, task) => {
  if (hasPin(task)) {
    await withdraw(trx, task, { taskNumber: task.number });
  }
};

// When an admin changes only the address or only the pin, the two were a wrong
// pair, which is not offered again.
export const repin = async (trx, task, before) => {
  const { lat, lng } = before;
  const sameAddress = task.address === before.address;
  const samePin = task.lat === lat && task.lng === lng;
  if (sameAddress && samePin) {
    return;
  }
  if ((sameAddress || samePin) && hasPin(before)) {
    await withdraw(trx, before, { lat, lng });
  }
  await rememberPins(trx, [task]);
};
