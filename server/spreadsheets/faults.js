import { ApiError } from '../http/errors.js';

export const HOW_TO_SAVE = 'Save the file as "CSV UTF-8" or as xlsx.';
// Columns A to ZZ.
export const MOST_COLUMNS = 702;

const refusal = code => message =>
  new ApiError(code, message, { fields: { file: message } });

export const unreadableFile = refusal('invalid');
export const fileTooLarge = refusal('too_large');
