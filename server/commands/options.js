import { resolve } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import { adminEmail } from '../../contract/adminSchemas.js';
import { usingDatabase } from '../database/index.js';

// --database-url can also be given as FLEET_FIELD_DATABASE_URL, and so on.
// A variable left empty, as in a template of settings, counts as not set.
export const option = (flags, description) => {
  const built = new Option(flags, description);
  const name = `FLEET_FIELD_${built.name().toUpperCase().replaceAll('-', '_')}`;
  return process.env[name] === '' ? built : built.env(name);
};

// Turns a zod schema into a parser of an option's value.
export const checkedBy = schema => text => {
  const { success, data, error } = schema.safeParse(text);
  if (!success) {
    throw new InvalidArgumentError(error.issues[0].message);
  }
  return data;
};

export const emailOption = (flags, description) =>
  option(flags, description)
    .argParser(checkedBy(adminEmail))
    .makeOptionMandatory();

export const dataCommand = (parent, name) =>
  parent
    .command(name)
    .addOption(option('--data <dir>', 'the data folder').default('./data'))
    .addOption(
      option('--database-url <url>', 'use PostgreSQL instead of SQLite'),
    );

export const storageOf = ({ data, databaseUrl }) => {
  // Checked here because commander's own refusal would print the password.
  if (databaseUrl && !/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new Error('--database-url must start with postgres://');
  }
  return { dataDir: resolve(data), databaseUrl };
};

// The default folder depends on where a command is run, so each says which it used.
export const namedStorage = options => {
  const storage = storageOf(options);
  console.log(`Data folder: ${storage.dataDir}`);
  return storage;
};

export const withDatabase = (options, work) =>
  usingDatabase({ ...namedStorage(options), mustExist: true }, work);
