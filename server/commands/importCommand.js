import { stat } from 'node:fs/promises';
import { InvalidArgumentError } from 'commander';
import { adminByEmail } from '../admins/accounts.js';
import { dataCommand, emailOption, withDatabase } from './options.js';

// Gathers each --column into { field: [heading, …] }.
const columnsOf =
  fields =>
  (text, columns = {}) => {
    const [, field, heading] = /^(\w+)=(.*)$/s.exec(text) ?? [];
    if (!fields.includes(field)) {
      throw new InvalidArgumentError(
        `Write FIELD=HEADING, where FIELD is one of ${fields.join(', ')}.`,
      );
    }
    const headings = [...(columns[field] ?? []), heading.trim()];
    return { ...columns, [field]: headings.filter(Boolean) };
  };

// An `import FILE` command, which calls work(database, admin, path, options).
export const importCommand = (parent, fields, work) =>
  dataCommand(parent, 'import')
    .addOption(emailOption('--admin-email <email>', 'an admin of the company'))
    .option(
      '--column <field=heading>',
      `say what a column holds, and repeat for more. Fields: ${fields.join(', ')}`,
      columnsOf(fields),
    )
    .action(async (path, options) => {
      // The file is read twice, first for its header, so a pipe will not do.
      if (!(await stat(path).catch(() => null))?.isFile()) {
        throw new Error(`There is no file at ${path}.`);
      }
      await withDatabase(options, async database => {
        const admin = await adminByEmail(database.db, options.adminEmail);
        await work(database, admin, path, options);
      });
    });
