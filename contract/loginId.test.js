import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLoginId, suggestLoginId } from './loginId.js';
import { loginIdInLink, signInLink } from './signInLink.js';

const ACCEPTED = {
  ' Ana@Example.COM ': 'ana@example.com',
  'ana @example.com\u200b': 'ana@example.com',
  '+44 7400 123456': '+447400123456',
  '+44 (0)7400-123456': '+447400123456',
  '+44 07400 123456': '+447400123456',
  '0044 7400 123456': '+447400123456',
  '(+44) 7400.123.456': '+447400123456',
  '\u202a+44\u00a07400\u2011123456\u202c': '+447400123456',
  '+٤٤ ٧٤٠٠ ١٢٣٤٥٦': '+447400123456',
  '+४४ ७४०० १२३४५६': '+447400123456',
  '๐๐๔๔ ๗๔๐๐ ๑๒๓๔๕๖': '+447400123456',
  '＋４４７４００１２３４５６': '+447400123456',
  '+52 1 55 1234 5678': '+525512345678',
  '+298 211234': '+298211234',
  '+1 999 555 0100': '+19995550100',
  '+39 06 6988 4857': '+390669884857',
};
for (const [typed, loginId] of Object.entries(ACCEPTED)) {
  test(`${JSON.stringify(typed)} is ${loginId}`, () => {
    assert.deepEqual(readLoginId(typed), { loginId });
    assert.deepEqual(readLoginId(loginId), { loginId });
  });
}

const REFUSED = {
  '07400 123456': /Start with \+ and the country code/,
  '': /email or mobile number/,
  ana: /email or mobile number/,
  'ana@example': /valid email/,
  '+44 7400': /number of digits/,
  '+999 123456789': /country code/,
  '+44 7400 123456 ext 9': /email or mobile number/,
};
for (const [typed, problem] of Object.entries(REFUSED)) {
  test(`${JSON.stringify(typed)} is refused with its cause`, () => {
    assert.match(readLoginId(typed).problem, problem);
  });
}

const SUGGESTIONS = [
  ['07400 123456', null, 'en-GB', '+44 7400 123456'],
  ['(07400) 123-456', 'GB', 'en-US', '+44 7400 123456'],
  ['447400123456', 'GB', 'en', '+44 7400 123456'],
  ['55 1234 5678', 'MX', 'en-US', '+52 55 1234 5678'],
  ['۰۹۱۲ ۳۴۵ ۶۷۸۹', null, 'fa-Arab-IR', '+98 912 345 6789'],
  ['07400 123456', 'US', 'en-GB', '+44 7400 123456'],
  ['07400 123456', null, 'en-US', null],
  ['07400 123456', null, 'es-419', null],
  ['07400 123', 'GB', 'en-GB', null],
  ['+44 7400 123456', 'GB', 'en-GB', null],
  ['07400123456@example.com', 'GB', 'en-GB', null],
];
for (const [typed, country, locale, offered] of SUGGESTIONS) {
  test(`${typed} at a company in ${country}, on an ${locale} phone, is offered ${offered}`, () => {
    assert.equal(suggestLoginId(typed, { country, locale }), offered);
  });
}

test('a sign-in link carries the login ID and nothing else is read from it', () => {
  for (const loginId of ['+447400123456', 'ana+van@example.com']) {
    assert.equal(loginIdInLink(signInLink(loginId)), loginId);
    assert.equal(
      loginIdInLink(`${signInLink(loginId)}&server=x&password=y`),
      loginId,
    );
  }
  assert.equal(loginIdInLink('fleetfield://sign-in?loginId=%E0'), null);
  assert.equal(loginIdInLink('fleetfield://sign-in?loginId=nonsense'), null);
  assert.equal(loginIdInLink('other://sign-in?loginId=a%40b.com'), null);
});
