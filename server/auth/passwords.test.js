import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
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
  await passwords.checking(async matches => {
    assert.equal(await matches(undefined, 'green van nine'), false);
    // Only a real verification would look at the password, and refuse this one.
    await assert.rejects(matches(undefined, null));
  });
});

test('two hashes run at once, and a flood is refused, not queued without end', async () => {
  const passwords = createPasswords();
  let running = 0;
  let most = 0;
  const outcomes = await times(2100, () =>
    passwords
      .checking(async () => {
        most = Math.max(most, ++running);
        await setImmediate();
        running -= 1;
        return 'checked';
      })
      .catch(error => error.code),
  );
  assert.equal(most, 2);
  assert.deepEqual([...new Set(outcomes)], ['checked', 'unavailable']);
});

test('a generated password is four short words, and never the same', () => {
  const generated = Array.from({ length: 200 }, generatePassword);
  generated.forEach(one => assert.match(one, /^[a-z]{4,5}(-[a-z]{4,5}){3}$/));
  assert.equal(new Set(generated).size, 200);
});
