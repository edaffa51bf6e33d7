import { dictionary } from '@zxcvbn-ts/language-common';

const LISTED = new Set(dictionary['passwords-common']);

// zxcvbn finds repeats and runs by pattern, and so leaves them off its list,
// though 12341234 and 87654321 are among the commonest of all.
const REPEAT = /^([ -~]{1,4})\1+$/;
const RUNS = ['01234567890', 'abcdefghijklmnopqrstuvwxyz'].flatMap(run => [
  run,
  [...run].reverse().join(''),
]);
// Nothing longer is typed often enough to be on the list.
const LONGEST_COMMON = 20;

export const isCommon = password => {
  const text = password.toLowerCase();
  return (
    LISTED.has(text) ||
    RUNS.some(run => run.includes(text)) ||
    (text.length <= LONGEST_COMMON && REPEAT.test(text))
  );
};
