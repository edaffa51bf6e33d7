import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { readLoginId } from '../../contract/loginId.js';
import { searchable } from '../../contract/plainText.js';

// One to a line. Searches and their indexes rely on this order.
const SEARCHED_FIELDS = [
  'reference',
  'senderName',
  'senderPhone',
  'senderAddress',
  'recipientName',
  'recipientPhone',
  'address',
];

export const searchTextOf = task =>
  SEARCHED_FIELDS.map(field => searchable(task[field] ?? '')).join('\n');

// A phone number is found by the digits that every way of writing it has:
// those after the country code or the leading 0.
export const searchTermOf = typed => {
  const { loginId } = readLoginId(typed);
  return loginId?.startsWith('+')
    ? parsePhoneNumberFromString(loginId).nationalNumber
    : searchable(typed).replace(/^0{1,2}(?=\d{7,}$)/, '') || typed;
};

// Each word is a term, but a phone number is one however it is spaced.
export const searchTermsOf = typed => {
  const words = typed.split(/[\s,]+/).filter(searchable);
  return /\p{L}/u.test(typed) && words.length > 0
    ? [...new Set(words.map(searchTermOf))]
    : [searchTermOf(typed)];
};
