import { createInterface } from 'node:readline';
import * as z from 'zod';
import { password } from '../../contract/fields.js';
import { parse } from '../http/validation.js';
import { option } from './options.js';

// A password in an argument would show in the process list and shell history.
export const passwordOption = () =>
  option(
    '--password-stdin',
    'read the password as one line of input',
  ).makeOptionMandatory();

const readLine = async () => {
  const lines = createInterface({ input: process.stdin });
  const { value } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  process.stdin.destroy();
  return value;
};

export const readPasswordHash = async () => {
  const typed = parse(z.object({ password }), { password: await readLine() });
  const { createPasswords } = await import('../auth/passwords.js');
  return createPasswords().hashNew(typed.password);
};
