import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addressWarning } from './addressWarning.js';

const WARNED = {
  'only on this computer': [
    'http://127.0.0.1:8080',
    'https://127.8.0.1',
    'http://localhost:8080',
    'http://localhost.',
    'http://fleet.localhost',
    'http://0.0.0.0:8080',
    'http://[::1]:8080',
  ],
  'plain http': ['http://192.168.1.20:8080', 'http://fleet.example.com'],
  'leave this network': [
    'https://192.168.1.20:8443',
    'https://10.0.0.5',
    'https://172.31.4.1',
    'https://[fd12::1]',
    'https://depot-pc',
    'https://depot.local',
  ],
};

for (const [reason, addresses] of Object.entries(WARNED)) {
  test(`the admin is warned: ${reason}`, () => {
    for (const address of addresses) {
      assert.match(addressWarning(new URL(address)), new RegExp(reason));
    }
  });
}

test('a public https address gets no warning', () => {
  for (const address of [
    'https://fleet.example.com',
    'https://localhost.example.com',
    'https://10.0.0.5.example.com',
    'https://172.32.0.1:8443',
    'https://[2001:db8::1]',
  ]) {
    assert.equal(addressWarning(new URL(address)), null, address);
  }
});
