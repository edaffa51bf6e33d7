import { execFile } from 'node:child_process';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const CHECKOUT = join(import.meta.dirname, '..', '..');
const SQLITE = join('node_modules', 'better-sqlite3');
const SQLITE_BINARY = join(SQLITE, 'build', 'Release', 'better_sqlite3.node');
const INSTALL = ['install', '--no-audit', '--no-fund'];

export const run = async (cwd, program, ...words) =>
  (await promisify(execFile)(program, words, { cwd })).stdout;

const sqliteVersionIn = async root =>
  JSON.parse(await readFile(join(root, SQLITE, 'package.json'))).version;

// Compiling better-sqlite3 takes minutes, so the checkout's binary is reused
// when it is of the version that the install chose.
const installTarball = async folder => {
  const packing = ['pack', '--ignore-scripts', '--pack-destination', folder];
  const tarball = `./${(await run(CHECKOUT, 'npm', ...packing)).trim()}`;
  const shortCuts = ['--ignore-scripts', '--prefer-offline'];
  await run(folder, 'npm', ...INSTALL, ...shortCuts, tarball);
  if ((await sqliteVersionIn(folder)) === (await sqliteVersionIn(CHECKOUT))) {
    await cp(join(CHECKOUT, SQLITE_BINARY), join(folder, SQLITE_BINARY));
  } else {
    await run(folder, 'npm', 'rebuild', 'better-sqlite3');
  }
};

// FLEET_FIELD_TEST_INSTALL names something else to install, such as a git URL,
// with no short cut.
export const installPackage = async folder => {
  await writeFile(join(folder, 'package.json'), '{"private": true}');
  const other = process.env.FLEET_FIELD_TEST_INSTALL;
  await (other
    ? run(folder, 'npm', ...INSTALL, other)
    : installTarball(folder));
};
