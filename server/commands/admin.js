import {
  addAdmin,
  adminByEmail,
  removeAdmin,
  setAdminPassword,
} from '../admins/accounts.js';
import { dataCommand, emailOption, withDatabase } from './options.js';
import { passwordOption, readPasswordHash } from './passwordInput.js';

const changeAdmin = (options, email, change) =>
  withDatabase(options, database =>
    database.write(async trx => change(trx, await adminByEmail(trx, email))),
  );

export const addAdminCommands = program => {
  const parent = program.command('admin').description('manage admins');
  const command = (name, description) =>
    dataCommand(parent, name)
      .description(description)
      .addOption(emailOption('--email <email>', "the admin's email"));

  command('add', 'add another admin to a company')
    .addOption(
      emailOption('--admin-email <email>', 'an existing admin of that company'),
    )
    .addOption(passwordOption())
    .action(async ({ email, adminEmail, ...options }) => {
      const passwordHash = await readPasswordHash();
      await changeAdmin(options, adminEmail, (trx, { companyId }) =>
        addAdmin(trx, { companyId, email, passwordHash }, Date.now()),
      );
      console.log(`Added ${email} to the company of ${adminEmail}.`);
    });

  command('remove', 'remove an admin, and end their sessions').action(
    async ({ email, ...options }) => {
      await changeAdmin(options, email, removeAdmin);
      console.log(`Removed ${email}.`);
    },
  );

  command('reset-password', "set an admin's password, and end their sessions")
    .addOption(passwordOption())
    .action(async ({ email, ...options }) => {
      const passwordHash = await readPasswordHash();
      await changeAdmin(options, email, (trx, admin) =>
        setAdminPassword(trx, admin, passwordHash),
      );
      console.log(`Set a new password for ${email}.`);
    });
};
