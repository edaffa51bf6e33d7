import { accessSync, constants, existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const debianPostgresFolders = () =>
  (existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [])
    .sort((one, other) => other - one)
    .map(version => join(DEBIAN_POSTGRES, version, 'bin'));

// What the tests need that npm does not install.
const PROGRAMS = {
  chromium: {
    setting: 'FLEET_FIELD_CHROMIUM',
    names: ['chromium', 'chromium-browser', 'google-chrome'],
    debian: 'chromium',
  },
  postgres: {
    setting: 'FLEET_FIELD_PG_CTL',
    names: ['pg_ctl'],
    folders: debianPostgresFolders,
    debian: 'postgresql',
  },
  nginx: {
    setting: 'FLEET_FIELD_NGINX',
    names: ['nginx'],
    folders: () => ['/usr/sbin'],
    debian: 'nginx-light',
  },
  openssl: {
    setting: 'FLEET_FIELD_OPENSSL',
    names: ['openssl'],
    debian: 'openssl',
  },
  webkit: {
    setting: 'FLEET_FIELD_WEBKIT_DRIVER',
    names: ['WebKitWebDriver'],
    debian: 'webkit2gtk-driver',
  },
  xvfb: { setting: 'FLEET_FIELD_XVFB', names: ['Xvfb'], debian: 'xvfb' },
};

const isProgram = path => {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
};

const search = ({ names, folders }) =>
  [...(folders?.() ?? []), ...(process.env.PATH ?? '').split(delimiter)]
    .flatMap(folder => names.map(name => join(folder, name)))
    .find(isProgram);

const locate = program => {
  const chosen = process.env[program.setting];
  if (chosen && !isProgram(chosen)) {
    throw new Error(`${program.setting} is ${chosen}, which is not a program.`);
  }
  return chosen || search(program);
};

export const programPath = name => {
  const program = PROGRAMS[name];
  const path = locate(program);
  if (!path) {
    throw new Error(
      `The tests need ${program.names[0]}. Install it (on Debian: sudo apt-get install ${program.debian}), or set ${program.setting} to its path.`,
    );
  }
  return path;
};

export const missingPackages = (names = Object.keys(PROGRAMS)) =>
  [...new Set(names)]
    .map(name => PROGRAMS[name])
    .filter(program => !locate(program))
    .map(({ debian }) => debian);

// The settings that point the tests at each program.
export const settingsFor = names =>
  Object.fromEntries(
    names.map(name => [PROGRAMS[name].setting, programPath(name)]),
  );
