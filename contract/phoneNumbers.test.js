import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPhoneNumbers } from './phoneNumbers.js';

const dialled = (typed, country) =>
  readPhoneNumbers(typed, country).map(({ dial }) => dial);

const ONE = [
  '07700 900123',
  '(07700) 900-123',
  '07700 900123 (2nd floor)',
  '07700 900123 2nd floor',
  '07700 900123 - 9am to 5pm',
  '07700 900123 9-5',
  '07700 900123 10-4pm',
  '07700 900123 09:00-17:00',
  '07700 900123 ext 12, after 5',
  '07700 900123 until 12/03/2027',
  '07700 900123 10-16',
  '07700 900123 - 10 to 4',
  '07700 900123 9.30-17.00',
  '07700 900123 24/7',
  '07700 900123 18h30',
  '07700 900123 2. Stock',
  '07700 900123 (24 hours)',
  '07700 900123/4',
  '07700 900123 / 900456',
  'Apt 4: 07700 900123',
  'Apt 4 - 07700 900123',
  'Flat 12 07700 900123',
  'Mobile: ٠٧٧٠٠ ٩٠٠١٢٣',
  '\u202a07700\u00a0900123\u202c',
  '07700 900123 or 07700900123',
];
for (const typed of ONE) {
  test(`${JSON.stringify(typed)} is one number, with or without a country`, () => {
    assert.deepEqual(dialled(typed, 'GB'), ['+447700900123']);
    assert.deepEqual(dialled(typed, 'DE'), ['+497700900123']);
    assert.deepEqual(dialled(typed, null), ['07700900123']);
  });
}

const TWO = [
  '07700900123/07700900456',
  '07700900123 07700900456',
  '07700 900123 07700 900456',
  '07700 900123 / 07700 900456',
  '07700 900123, 07700 900456',
  '07700900123;07700900456',
  '07700 900123\n07700 900456',
  '1. 07700 900123 2. 07700 900456',
  '(07700) 900123 (07700) 900456',
  'Home 07700 900123 work 07700 900456',
];
for (const typed of TWO) {
  test(`${JSON.stringify(typed)} is a choice of two`, () => {
    assert.deepEqual(dialled(typed, 'GB'), ['+447700900123', '+447700900456']);
    assert.deepEqual(dialled(typed, 'DE'), ['+497700900123', '+497700900456']);
    assert.deepEqual(dialled(typed, null), ['07700900123', '07700900456']);
  });
}

for (const [typed, country, expected] of [
  ['030 / 1234567', 'DE', ['+49301234567']],
  ['030 / 1234567', null, ['0301234567']],
  ['030 1234567 8-16 Uhr', 'DE', ['+49301234567']],
  ['030 123456-0', 'DE', ['+49301234560']],
  ['030 12345 - 6', 'DE', ['+4930123456']],
  ['030 123 456 7', 'DE', ['+49301234567']],
  ['030 123 456 7', null, ['0301234567']],
  ['030 1234567 / 7654321', 'DE', ['+49301234567']],
  ['0049 (0)6221/12345', 'DE', ['+49622112345']],
  ['8 912 345 12-14', 'RU', ['+79123451214']],
  ['61234567/91234567', 'SG', ['+6561234567', '+6591234567']],
  ['07700 900123 order 123456789', 'GB', ['+447700900123']],
  ['71234567', 'BO', ['+59171234567']],
  ['612345678', 'NL', ['+31612345678']],
  ['06 - 12345678', 'NL', ['+31612345678']],
  ['06.12.34.56.78', 'FR', ['+33612345678']],
  ['+33 6 12 34 56 78', 'GB', ['+33612345678']],
  ['+44 (0)20 7946-0000', null, ['+442079460000']],
  ['0044 20 7946 0000', 'DE', ['+442079460000']],
  ['0044 20 7946 0000', null, ['00442079460000']],
  ['7700900123', 'GB', ['+447700900123']],
  ['212 555 0100 212 555 0101', 'US', ['+12125550100', '+12125550101']],
  ['020 7946 0000, +33 612345678', null, ['02079460000', '+33612345678']],
  ['07700 900123', 'ZZ', ['07700900123']],
]) {
  test(`${typed} in ${country} dials ${expected}`, () => {
    assert.deepEqual(dialled(typed, country), expected);
  });
}

test('nothing is dialled where no number is sure', () => {
  for (const typed of [
    null,
    '',
    'ask at reception',
    'Apt 4',
    '12/03/2027',
    '*#06#',
    '4.477009001E+11',
    '0770090012307700900456',
  ]) {
    assert.deepEqual(dialled(typed, 'GB'), [], typed);
    assert.deepEqual(dialled(typed, null), [], typed);
  }
  assert.deepEqual(dialled('496 0000', 'GB'), []);
});

test('a number is shown as people in the company’s country write it', () => {
  assert.deepEqual(
    readPhoneNumbers('+447700900123 or +33612345678', 'GB').map(n => n.shown),
    ['07700 900123', '+33 6 12 34 56 78'],
  );
});
