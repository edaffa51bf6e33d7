import { ADDRESS_KEY, addressRow, EARLIER_TASK } from './addressTable.js';

const rowOf = (companyId, { address, lat, lng }) =>
  addressRow(companyId, EARLIER_TASK, { label: address, lat, lng });

// Keeps the company's latest pin for each address. A pin that an admin takes
// off an unchanged address was wrong, so it is not offered again.
export const rememberPin = async (trx, companyId, task, before) => {
  const sameAddress = task.address === before?.address;
  if (sameAddress && task.lat === before.lat && task.lng === before.lng) {
    return;
  }
  if (Number.isFinite(task.lat)) {
    const row = rowOf(companyId, task);
    await trx
      .insertInto('addresses')
      .values(row)
      .onConflict(conflict => conflict.columns(ADDRESS_KEY).doUpdateSet(row))
      .execute();
  } else if (sameAddress) {
    const { label, ...row } = rowOf(companyId, before);
    await trx
      .deleteFrom('addresses')
      .where(({ and }) => and(row))
      .execute();
  }
};
