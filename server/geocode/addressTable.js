import { addressKey } from '../addressWords.js';

export const EARLIER_TASK = 'earlier_task';
export const ADDRESS_FILE = 'address_file';
export const ADDRESS_KEY = ['companyId', 'source', 'houseNumber', 'searchKey'];

export const addressRow = (companyId, source, { label, lat, lng }) => ({
  companyId,
  source,
  ...addressKey(label),
  label,
  lat,
  lng,
});

// The same for two rows of one company and source only if they are one address.
export const keyOf = ({ houseNumber, searchKey }) =>
  `${houseNumber} ${searchKey}`;

export const addressesOf = (db, companyId, source) =>
  db
    .selectFrom('addresses')
    .where('companyId', '=', companyId)
    .where('source', '=', source);
