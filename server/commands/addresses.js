import { stat } from 'node:fs/promises';
import { adminByEmail } from '../admins/accounts.js';
import { importAddresses } from '../geocode/importAddresses.js';
import { dataCommand, emailOption, withDatabase } from './options.js';

const MOST_BAD_ROWS_SHOWN = 100;

const figure = number => number.toLocaleString('en');

const importFile = async (database, path, { adminEmail }) => {
  const admin = await adminByEmail(database.db, adminEmail);
  let shown = 0;
  const { read, bad, added, total } = await importAddresses(database, {
    companyId: admin.companyId,
    path,
    onBadRow: ({ line, problem }) => {
      shown += 1;
      if (shown <= MOST_BAD_ROWS_SHOWN) {
        console.error(`Line ${line}: ${problem}`);
      }
    },
    onProgress: rows => console.error(`${figure(rows)} rows read`),
  });
  if (bad > MOST_BAD_ROWS_SHOWN) {
    console.error(`And ${figure(bad - MOST_BAD_ROWS_SHOWN)} more bad rows.`);
  }
  console.log(
    `Rows read: ${figure(read)}. New addresses: ${figure(added)}. Already known: ${figure(read - bad - added)}. Bad rows, left out: ${figure(bad)}. Addresses from files in all: ${figure(total)}.`,
  );
  if (bad === read) {
    throw new Error('The file has no usable address.');
  }
};

export const addAddressesCommand = program => {
  const addresses = program
    .command('addresses')
    .description('manage the addresses that the dashboard can find pins for');
  dataCommand(addresses, 'import')
    .description('load a CSV file of addresses and their coordinates')
    .argument('<file>', 'OpenAddresses, or address, latitude and longitude')
    .addOption(emailOption('--admin-email <email>', 'an admin of the company'))
    .action(async (path, options) => {
      // The file is read twice, first for its header, so a pipe will not do.
      if (!(await stat(path).catch(() => null))?.isFile()) {
        throw new Error(`There is no file at ${path}.`);
      }
      await withDatabase(options, database =>
        importFile(database, path, options),
      );
    });
};
