import { parseIncompletePhoneNumber } from 'libphonenumber-js/min';

const FIRST_NUMBER =
  /(?:\+\s*)?\p{Nd}(?:[\p{Nd}\p{Pd}\p{Cf}\s().]|\/(?=\p{Nd}))*/u;

// A dispatcher types phones freely: "+44 (0)20 7946 0000 ext 12, after 5".
// Only the first number is dialled, and never a * or # service code.
export const dialableNumber = phone => {
  const [number = ''] = FIRST_NUMBER.exec(phone) ?? [];
  return parseIncompletePhoneNumber(number.replace('(0)', ''));
};
