import { ADDRESS_KEY, addressRow, EARLIER_TASK } from './addressTable.js';

const rowOf = (companyId, { address, lat, lng }) =>
  addressRow(companyId, EARLIER_TASK, { label: address, lat, lng });

// Keeps the company's latest pin for each address. When an admin changes only
// one of the two, they were a wrong pair, which is not offered again.
export const rememberPin = async (trx, companyId, task, before) => {
  const sameAddress = task.address === before?.address;
  const samePin = task.lat === before?.lat && task.lng === before?.lng;
  if (sameAddress && samePin) {
    return;
  }
  if ((sameAddress || samePin) && Number.isFinite(before.lat)) {
    const { label, ...row } = rowOf(companyId, before);
    await trx
      .deleteFrom('addresses')
      .where(({ and }) => and(row))
      .execute();
  }
  if (Number.isFinite(task.lat)) {
    const row = rowOf(companyId, task);
    await trx
      .insertInto('addresses')
      .values(row)
      .onConflict(conflict => conflict.columns(ADDRESS_KEY).doUpdateSet(row))
      .execute();
  }
};
