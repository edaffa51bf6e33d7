import { isValidPhoneNumber } from 'libphonenumber-js/max';
import { readLoginId } from '../../contract/loginId.js';
import { invalid } from '../http/errors.js';

const EXTRA_DIGITS = ['2', '22', '222', '2222', '22222', '222222'];

const isReal = typed => isValidPhoneNumber(readLoginId(typed).loginId ?? '');

// Sign-in takes any number of a possible length, so that every stored ID works.
// A new ID is also refused if it is only the start of a real number. One in a
// range that the library does not list yet is still accepted.
export const refuseIfCutShort = loginId => {
  if (
    !loginId.includes('@') &&
    !isReal(loginId) &&
    EXTRA_DIGITS.some(digits => isReal(loginId + digits))
  ) {
    throw invalid({ loginId: 'That number has digits missing' });
  }
};
