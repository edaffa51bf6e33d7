import { readPasted } from '../geocode/pasted.js';
import { isLeadTime, looksLikeTime } from './moments.js';

const ADDRESS_PARTS =
  'unit house street secondLine thirdLine suburb city region postcode country'.split(
    ' ',
  );
const RECIPIENT_PARTIES = ['delivery', 'plain', 'billing'];

// The columns of those kinds, the most likely first.
const allOf = (columns, kinds, parties = RECIPIENT_PARTIES) =>
  parties.flatMap(party =>
    columns
      .filter(column => column.party === party && kinds.includes(column.kind))
      .sort((one, other) => one.rank - other.rank),
  );

// Of two columns with one heading, either could be meant, so neither is taken.
const bestOf = (columns, kind, parties) =>
  allOf(columns, [kind], parties)
    .slice(0, 1)
    .filter(column => !column.isRepeated);

const firstFound = lists => lists.find(list => list.length > 0) ?? [];

const nameOf = (columns, parties) =>
  firstFound(
    parties.flatMap(party => {
      const [name, first, last] = ['name', 'firstName', 'lastName'].map(kind =>
        bestOf(columns, kind, [party]),
      );
      // Beside Surname alone, Name is the first name.
      return first.length > 0
        ? [name, [...first, ...last]]
        : [[...name, ...last]];
    }),
  );

const addressOf = (columns, parties) =>
  bestOf(columns, 'street', parties).length > 0
    ? ADDRESS_PARTS.flatMap(kind => bestOf(columns, kind, parties))
    : [];

// One address may mix the two, as in Street 1 and Ship City.
const deliveryAddressOf = columns => {
  const withStreet = ['delivery', 'plain'].filter(
    party => allOf(columns, ['street'], [party]).length > 0,
  );
  return addressOf(
    columns,
    [['billing'], ['delivery', 'plain'], ['delivery']][withStreet.length],
  );
};

const isPin = cell => Boolean(readPasted(cell).source);

// After a date that is not read, such as Date created, Time belongs to that.
const isTimeOfOtherDate = ({ heading, at }, columns) =>
  /^time$/i.test(heading) &&
  columns.some(
    other => other.at === at - 1 && !other.kind && /date/i.test(other.heading),
  );

// Settles the headings whose meaning only their cells can tell.
const kindByCells = (column, columns) => {
  const { kind, party, samples } = column;
  const all = test => samples.length > 0 && samples.every(test);
  const has = (other, parties) => allOf(columns, [other], parties).length > 0;
  const ifNoStreet = has('street') ? undefined : 'street';
  switch (kind) {
    case 'name':
      return party === 'plain' &&
        has('name', ['delivery', 'billing']) &&
        all(cell => /^\S*\d\S*$/.test(cell))
        ? 'reference'
        : kind;
    case 'window':
      return all(isLeadTime) || isTimeOfOtherDate(column, columns)
        ? undefined
        : kind;
    case 'from':
      return samples.some(looksLikeTime) ? 'windowStart' : undefined;
    case 'to':
      return samples.some(looksLikeTime) ? 'windowEnd' : undefined;
    case 'street':
      return all(cell => /^(?:true|false|yes|no)$/i.test(cell))
        ? undefined
        : kind;
    case 'location':
      return all(isPin) ? 'pin' : ifNoStreet;
    default:
      return kind;
  }
};

// Gives { field: [heading, …] } for the columns of an order file.
export const guessColumns = fileColumns => {
  const columns = fileColumns.map(column => ({
    ...column,
    kind: kindByCells(column, fileColumns),
  }));
  const address = deliveryAddressOf(columns);
  const names = [
    nameOf(columns, RECIPIENT_PARTIES),
    bestOf(columns, 'company'),
  ];
  // A route planner's bare list of stops names nobody, and a task needs a name.
  const isBareList = columns.every(({ kind, samples }) =>
    kind
      ? !['reference', 'phone', 'name'].includes(kind)
      : !samples.some(cell => /\p{L}/u.test(cell)),
  );
  const street = address.filter(
    ({ kind }) => isBareList && ['house', 'street'].includes(kind),
  );
  const [recipientName = street, fallbackName] = names.filter(
    list => list.length > 0,
  );
  const phones = allOf(columns, ['phone']);
  const singleFields =
    'reference agent date window windowStart windowEnd timeZone stop lat lng';
  const guess = {
    ...Object.fromEntries(
      singleFields.split(' ').map(field => [field, bestOf(columns, field)]),
    ),
    recipientName,
    fallbackName,
    recipientPhone: phones.slice(0, 1),
    fallbackPhone: phones.slice(1, 2),
    address,
    pin: allOf(columns, ['pin', 'reversedPin']).slice(0, 1),
    remarks: columns.filter(({ kind }) => kind === 'remarks'),
    status: allOf(columns, ['status', 'paymentStatus', 'cancelledAt']),
    senderName: firstFound([
      nameOf(columns, ['pickup']),
      bestOf(columns, 'company', ['pickup']),
    ]),
    senderPhone: bestOf(columns, 'phone', ['pickup']),
    senderAddress: addressOf(columns, ['pickup']),
  };
  return Object.fromEntries(
    Object.entries(guess)
      .filter(([, found]) => found?.length > 0)
      .map(([field, found]) => [field, found.map(({ heading }) => heading)]),
  );
};
