import { asciiDigit } from './digits.js';

// Accents of Latin, Greek and Cyrillic, and the optional vowels of Hebrew and
// Arabic. The marks of other scripts are letters in their own right.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const UNACCENTED = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(UNACCENTED).join('')}]`, 'g');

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

// Plain text without its case, accents and apostrophes.
export const foldText = text =>
  plainText(text.replace(/['’‘`´ʼºª°]/g, ''))
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(SPECIAL_LETTER, letter => UNACCENTED[letter]);

// What every search compares. Spacing goes too, with the punctuation of phone
// numbers and addresses.
export const searchable = text => foldText(text).replace(/[ ().,/+#-]/g, '');
