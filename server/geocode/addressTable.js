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
