import { asciiDigit } from '../../contract/loginId.js';

// Evens out what keyboards and the clipboard vary: width, invisible marks,
// kinds of space and dash, and the digits of other scripts.
export const plainText = text =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/(?![0-9])\p{Nd}/gu, asciiDigit)
    .trim();
