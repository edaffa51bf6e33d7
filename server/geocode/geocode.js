import { findAddresses } from './addressSearch.js';
import { readPasted } from './pasted.js';

const MOST_RESULTS = 8;
const NOTHING_FOUND =
  'No saved address matches. Paste coordinates, a map link or a full plus code, or save the task without a pin.';

// Saved addresses are searched even when the text reads as a pin: "50 N 100 E"
// is a street address in Utah.
export const geocode = async (db, companyId, text) => {
  const { source, pin, label, hint = NOTHING_FOUND } = readPasted(text);
  const pasted = pin ? [{ ...pin, label, source }] : [];
  const saved =
    source === 'link' ? [] : await findAddresses(db, companyId, text);
  const results = [
    ...pasted,
    ...saved.filter(({ lat, lng }) => lat !== pin?.lat || lng !== pin?.lng),
  ].slice(0, MOST_RESULTS);
  return results.length > 0 ? { results } : { results, hint };
};
