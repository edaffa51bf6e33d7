import { ADDRESS_FIELDS } from '../geocode/addressColumns.js';
import { importAddresses } from '../geocode/importAddresses.js';
import { importCommand } from './importCommand.js';

const MOST_BAD_ROWS_SHOWN = 100;

const figure = number => number.toLocaleString('en');

const importFile = async (database, admin, path, { column }) => {
  let shown = 0;
  const { read, bad, added, total } = await importAddresses(database, {
    companyId: admin.companyId,
    path,
    columns: column,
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
  importCommand(addresses, ADDRESS_FIELDS, importFile)
    .description('load a CSV or xlsx file of addresses and their coordinates')
    .argument('<file>', 'OpenAddresses, or address, latitude and longitude');
};
