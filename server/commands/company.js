import { newCompany } from '../../contract/adminSchemas.js';
import { addCompany } from '../admins/accounts.js';
import { needsSetup } from '../admins/firstStart.js';
import { usingDatabase } from '../database/index.js';
import {
  checkedBy,
  dataCommand,
  emailOption,
  namedStorage,
  option,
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
      const isFirst = await usingDatabase(namedStorage(options), database =>
        database.write(async trx => {
          const wasEmpty = await needsSetup(trx);
          await addCompany(
            trx,
            { companyName, email, passwordHash },
            Date.now(),
          );
          return wasEmpty;
        }),
      );
      console.log(`Created ${companyName}, with ${email} as its admin.`);
      if (isFirst) {
        console.log(
          'It is the first company in a new database. To add it to a server that you already run, give that server’s --data.',
        );
      }
    });
};
