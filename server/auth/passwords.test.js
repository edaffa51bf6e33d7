import assert from 'node:assert/strict';
import { test } from 'node:test';
import { times } from '../testing/suite.js';
import { createPasswords, generatePassword } from './passwords.js';

const OWASP_ARGON2ID = /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/;

test("passwords are salted and hashed with Argon2id at OWASP's settings", async () => {
  const passwords = createPasswords();
  const hashes = await times(2, () => passwords.hashNew('green van nine'));
  assert.match(hashes[0], OWASP_ARGON2ID);
  assert.notEqual(hashes[0], hashes[1]);
});

test('an unknown account is checked against a real hash of the same cost', async () => {
  const passwords = createPasswords();
  assert.match(await passwords.warmUp(), OWASP_ARGON2ID);
  await passwords.runCheck({ caller: 'anyone' }, async matches => {
    assert.equal(await matches(undefined, 'green van nine'), false);
    // Only a real verification would look at the password, and refuse this one.
    await assert.rejects(matches(undefined, null));
  });
});

test('a generated password is three groups of four digits, and never the same', () => {
  const generated = Array.from({ length: 200 }, generatePassword);
  generated.forEach(one => assert.match(one, /^\d{4}-\d{4}-\d{4}$/));
  assert.equal(new Set(generated).size, 200);
});
