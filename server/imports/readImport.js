import { timeZone as timeZoneName } from '../../contract/fields.js';
import { readCompany } from '../admins/company.js';
import { withPauses } from '../batches.js';
import { dayOf } from '../days.js';
import { quoted } from '../spreadsheets/cells.js';
import { readAgentNames } from './agentNames.js';
import { chooseColumns } from './chosenColumns.js';
import { dateOrderOf } from './dates.js';
import { tidyTimes } from './moments.js';
import { readOrderFile } from './orderFile.js';
import { readOrderRow } from './orderRow.js';
import { readOrders, textOf } from './orders.js';
import { addSavedPins } from './pins.js';
import { RowFault } from './RowFault.js';
import { TIME_FIELDS } from './windows.js';

const datesIn = orders => {
  const texts = orders.flatMap(({ fields }) =>
    TIME_FIELDS.map(field => textOf(fields[field])),
  );
  return dateOrderOf([...new Set(texts)].map(tidyTimes));
};

// Checking a zone's name is slow, so each that passes is checked once.
const createZoneReader = usual => {
  const known = new Set(['']);
  return name => {
    if (!known.has(name) && !timeZoneName.safeParse(name).success) {
      throw new RowFault(
        `${quoted(name)} is not a time zone, such as Europe/London.`,
      );
    }
    known.add(name);
    return name || usual;
  };
};

// Reads an order file for a company, and judges each row on its own.
export const readImport = async (db, { companyId, bytes, options }, now) => {
  const file = await readOrderFile(bytes);
  const company = await readCompany(db, companyId);
  const agents = await readAgentNames(db, company, options.agentId);
  const columns = await chooseColumns(db, file, {
    ...options,
    companyId,
    agents,
  });
  const orders = await readOrders(file, columns);
  const { order, needsOrder } = datesIn(orders);
  const settings = {
    columns,
    agents,
    country: company.country,
    zoneOf: createZoneReader(options.timeZone),
    dateOrder: options.dateOrder ?? order,
    date: options.date,
    today: dayOf(now, options.timeZone),
  };
  const rows = [];
  for await (const one of withPauses(orders)) {
    rows.push(readOrderRow(one, settings));
  }
  const valid = rows.filter(({ outcome }) => outcome === 'new');
  await addSavedPins(db, companyId, valid);
  return { file, columns, rows, needsDateOrder: needsOrder };
};
