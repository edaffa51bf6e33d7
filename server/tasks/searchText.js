const SEARCHED_FIELDS = [
  'reference',
  'senderName',
  'senderPhone',
  'senderAddress',
  'recipientName',
  'recipientPhone',
  'address',
];

// Case, accents, spacing and the punctuation of phones and addresses all go.
const fold = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\s\p{Cf}\p{Pd}().,/+]/gu, '');

export const searchTextOf = task =>
  SEARCHED_FIELDS.map(field => fold(task[field] ?? '')).join('\n');

// A phone number is found by its national form too, without the leading 0.
export const searchTermOf = typed =>
  fold(typed).replace(/^0{1,2}(?=\d{7,}$)/, '') || typed;
