import { newCompany } from '../../contract/adminSchemas.js';
import { addCompany } from '../admins/accounts.js';
import {
  checkedBy,
  dataCommand,
  emailOption,
  option,
  withDatabase,
} from './options.js';
import { passwordOption, readPasswordHash } from './passwordInput.js';

export const addCompanyCommands = program => {
  dataCommand(program.command('company').description('manage companies'), 'add')
    .description('create a company and its first admin')
    .addOption(
      option('--name <name>', "the company's name")
        .argParser(checkedBy(newCompany.shape.companyName))
        .makeOptionMandatory(),
    )
    .addOption(emailOption('--admin-email <email>', "its admin's email"))
    .addOption(passwordOption())
    .action(async options => {
      const { name: companyName, adminEmail: email } = options;
      const passwordHash = await readPasswordHash();
      await withDatabase(options, database =>
        database.write(trx =>
          addCompany(trx, { companyName, email, passwordHash }, Date.now()),
        ),
      );
      console.log(`Created ${companyName}, with ${email} as its admin.`);
    });
};
