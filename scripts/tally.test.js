import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tally } from './tally.js';

const CASES = {
  'a plain check passes by its exit code': [undefined, '', 0, 1, 0],
  'a plain check fails by its exit code': [undefined, '', 2, 0, 1],
  'node:test': ['node', 'ℹ tests 9\nℹ pass 7\nℹ fail 2\n', 1, 7, 2],
  'a skipped test fails': ['node', 'ℹ pass 7\nℹ skipped 1\n', 0, 7, 1],
  'no test at all fails': ['node', 'ℹ pass 0\nℹ fail 0\n', 0, 0, 1],
  'Jest counts tests, not suites': [
    'jest',
    'Test Suites: 2 passed, 2 total\nTests:       1 failed, 30 passed, 31 total',
    1,
    30,
    1,
  ],
  'a suite that crashed fails': ['jest', 'Tests: 3 passed, 3 total', 1, 3, 1],
  Playwright: ['playwright', '  1 flaky\n  12 passed (1.2m)\n', 0, 12, 1],
};

for (const [name, row] of Object.entries(CASES)) {
  const [summary, output, exitCode, passed, failed] = row;
  test(name, () => {
    assert.deepEqual(tally({ summary, output, exitCode }), { passed, failed });
  });
}
