import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readLoginId } from './loginId.js';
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
