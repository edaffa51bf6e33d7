// Order files as shops and other delivery programs write them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unusedHeaders } from '../../contract/importFields.js';
import { workbook } from '../spreadsheets/testing/workbook.js';
import { addCompany } from '../testing/index.js';
import { refusesFields, serverForTests } from '../testing/suite.js';
import {
  outcomesOf,
  previewImport,
  runImport,
  sendImport,
  withoutNulls,
} from './testing/imports.js';

const server = serverForTests();
const preview = async (...file) =>
  previewImport(await addCompany(server), ...file);
const resultsOf = ({ rows }) =>
  rows.map(({ outcome, task, message }) =>
    outcome === 'new' ? withoutNulls(task) : `${outcome}: ${message}`,
  );
const skipped = word => `skipped: The file says that this order is ${word}.`;

const LAYOUTS = {
  Shopify: [
    `Name,Email,Financial Status,Paid at,Fulfillment Status,Shipping,Created at,Lineitem name,Lineitem fulfillment status,Billing Name,Billing Address1,Billing City,Billing Phone,Shipping Name,Shipping Street,Shipping Address1,Shipping Address2,Shipping Company,Shipping City,Shipping Zip,Shipping Province,Shipping Country,Shipping Phone,Notes,Cancelled at,Id,Location,Phone
#1001,a@example.com,paid,2026-12-18 09:12:00 +0100,unfulfilled,4.95,2026-12-18 09:11:00 +0100,Tea,pending,Paul Roy,1 Rue Basse,Lyon,0400000000,Zoé Roy,"8 Rue Haute, Bât. B",8 Rue Haute,Bât. B,Roy SARL,Paris,'75008,,FR,'+33612345678,Ring twice,,5001,,+33700000000
#1001,a@example.com,,,,,2026-12-18 09:11:00 +0100,Cups,pending,,,,,,,,,,,,,,,,,,,
#1002,b@example.com,paid,,partial,0.00,,Tea,fulfilled,Al Day,,,,,2 Elm St,2 Elm St,,Acme Inc,Boston,'02134,MA,US,,,,5002,,+16175550123
#1003,c@example.com,paid,,fulfilled,0.00,,Tea,fulfilled,Cy Fox,,,,Cy Fox,3 Elm St,3 Elm St,,,Boston,'02134,MA,US,,,,5003,,
#1003,c@example.com,,,,,,Cups,fulfilled,,,,,,,,,,,,,,,,,,,
#1004,d@example.com,paid,,unfulfilled,0.00,,Tea,pending,Di Orr,,,,Di Orr,4 Elm St,4 Elm St,,,Boston,'02134,MA,US,,,2026-12-18 10:00:00 +0100,5004,,`,
    {
      reference: '#1001',
      recipientName: 'Zoé Roy',
      recipientPhone: '+33612345678',
      address: '8 Rue Haute, Bât. B, Paris, 75008, FR',
      remarks: 'Ring twice',
    },
    {
      reference: '#1002',
      recipientName: 'Acme Inc',
      recipientPhone: '+16175550123',
      address: '2 Elm St, Boston, MA, 02134, US',
    },
    skipped('fulfilled'),
    skipped('cancelled'),
  ],
  Squarespace: [
    `Order ID,Financial Status,Paid at,Fulfillment Status,Shipping,Lineitem name,Billing Name,Billing Address1,Billing Phone,Shipping Name,Shipping Address1,Shipping Address2,Shipping City,Shipping Zip,Shipping Province,Shipping Country,Shipping Phone
00012,PAID,2026-12-18 09:12:00 -0500,pending,5.00,Tea,Paul Lee,1 Bill Road,6175550100,Ann Lee,2 Elm St,,Boston,02134,MA,United States,617-555-0123
00012,,,,,Cups,,,,,,,,,,,
00013,REFUNDED,,pending,5.00,Tea,,,,Bo Li,3 Elm St,,Boston,02134,MA,United States,`,
    {
      reference: '00012',
      recipientName: 'Ann Lee',
      recipientPhone: '617-555-0123',
      address: '2 Elm St, Boston, MA, 02134, United States',
    },
    skipped('refunded'),
  ],
  WooCommerce: [
    `order_id,order_number,order_date,status,billing_first_name,billing_last_name,billing_phone,billing_address_1,billing_city,shipping_first_name,shipping_last_name,shipping_address_1,shipping_address_2,shipping_postcode,shipping_city,shipping_state,customer_note
71,W-71,2026-12-18 09:11:00,processing,Paul,Lee,07400 123456,1 Bill Road,York,Ann,Lee,5 Quay,Flat 2,LS2 7EW,Leeds,WY,Side gate
72,W-72,2026-12-18 09:12:00,completed,,,,,,Bo,Li,6 Quay,,,Leeds,,
73,W-73,2026-12-18 09:13:00,cancelled,,,,,,Cy,Li,7 Quay,,,Leeds,,
74,W-74,2026-12-18 09:14:00,wc-refunded,,,,,,,,,,,,,`,
    {
      reference: 'W-71',
      recipientName: 'Ann Lee',
      recipientPhone: '07400 123456',
      address: '5 Quay, Flat 2, Leeds, WY, LS2 7EW',
      remarks: 'Side gate',
    },
    ...['completed', 'cancelled', 'refunded'].map(skipped),
  ],
  "WooCommerce's other plugin": [
    `Order Number,Order Status,Order Date,Customer Note,First Name (Billing),Last Name (Billing),Address 1&2 (Billing),City (Billing),Phone (Billing),First Name (Shipping),Last Name (Shipping),Address 1&2 (Shipping),City (Shipping),Postcode (Shipping)
81,Processing,2026-12-18 09:11,Side gate,Paul,Lee,1 Bill Road,York,07400 123456,Ann,Lee,"5 Quay, Flat 2",Leeds,LS2 7EW`,
    {
      reference: '81',
      recipientName: 'Ann Lee',
      recipientPhone: '07400 123456',
      address: '5 Quay, Flat 2, Leeds, LS2 7EW',
      remarks: 'Side gate',
    },
  ],
  Wix: [
    `Order number,Date created,Time,Note from customer,Item,Delivery method,Delivery time,Recipient name,Recipient phone,Delivery city,Delivery address,Delivery zip/postal code,Billing name,Billing address,Payment status,Fulfillment status
10021,"Dec 18, 2026",9:11:05 AM,Side gate,Tea,Standard,3 - 5 business days,Ann Lee,"""07400123456""",Leeds,5 Quay,"""LS2 7EW""",Paul Lee,1 Bill Road,Completed,Unfulfilled
10021,"Dec 18, 2026",9:11:05 AM,Side gate,Cups,Standard,3 - 5 business days,Ann Lee,"""07400123456""",Leeds,5 Quay,"""LS2 7EW""",Paul Lee,1 Bill Road,Completed,Fulfilled`,
    {
      reference: '10021',
      recipientName: 'Ann Lee',
      recipientPhone: '07400123456',
      address: '5 Quay, Leeds, LS2 7EW',
      remarks: 'Side gate',
    },
  ],
  Etsy: [
    `Sale Date,Order ID,Buyer User ID,Full Name,First Name,Last Name,Date Shipped,Street 1,Street 2,Ship City,Ship State,Ship Zipcode,Ship Country,Shipping,Buyer
12/18/26,3100200300,paul77,Ann Lee,Ann,Lee,,2 Elm St,Apt 4,Boston,MA,2134,United States,4.50,Paul Lee`,
    {
      reference: '3100200300',
      recipientName: 'Ann Lee',
      address: '2 Elm St, Apt 4, Boston, MA, 02134, United States',
    },
  ],
  Onfleet: [
    `Recipient_Name,Recipient_Phone,Address_Line1,Address_Line2,City/Town,State/Province,Postal_Code,Task_Details,completeAfter,completeBefore,Pickup
Ann Lee,+447400123456,5 Quay,Flat 2,Leeds,WY,LS2 7EW,Two boxes,12/20/2026 08:30,12/20/2026 1:00 PM,FALSE`,
    {
      recipientName: 'Ann Lee',
      recipientPhone: '+447400123456',
      address: '5 Quay, Flat 2, Leeds, WY, LS2 7EW',
      remarks: 'Two boxes',
      windowStart: '2026-12-20T08:30:00.000Z',
      windowEnd: '2026-12-20T13:00:00.000Z',
    },
  ],
  Detrack: [
    `Date,D.O. No.,Address,Delivery time,Deliver to,Phone No.,Assign to,Instructions,SKU
20/12/2026,DO-1,"5 Quay, Leeds",1pm-3pm,Ann Lee,07400 123456,,Side gate,TEA
20/12/2026,DO-1,"5 Quay, Leeds",1pm-3pm,Ann Lee,07400 123456,,Fragile,CUPS`,
    {
      reference: 'DO-1',
      recipientName: 'Ann Lee',
      recipientPhone: '07400 123456',
      address: '5 Quay, Leeds',
      remarks: 'Side gate\nFragile',
      windowStart: '2026-12-20T13:00:00.000Z',
      windowEnd: '2026-12-20T15:00:00.000Z',
    },
  ],
  OptimoRoute: [
    `Order ID,Date,Location name,Address,Longitude,Latitude,Duration,Time window from,Time window to,Notes
ORD1,2027-06-20,Quay Café,5 Quay,-1.54,53.79,10,08:00,10:00,Back door`,
    {
      reference: 'ORD1',
      recipientName: 'Quay Café',
      address: '5 Quay',
      lat: 53.79,
      lng: -1.54,
      remarks: 'Back door',
      windowStart: '2027-06-20T07:00:00.000Z',
      windowEnd: '2027-06-20T09:00:00.000Z',
    },
  ],
  'a courier, with the pickup first': [
    `Job no,Pickup name,Pickup address,Pickup city,Pickup phone,Pickup latitude,Pickup longitude,Pickup time,Drop-off name,Drop-off address,Drop-off city,Drop-off phone
J1,Mill Bakery,1 Mill Lane,York,01904 123456,53.96,-1.08,07:00,Ann Lee,5 Quay,Leeds,07400 123456`,
    {
      reference: 'J1',
      senderName: 'Mill Bakery',
      senderPhone: '01904 123456',
      senderAddress: '1 Mill Lane, York',
      recipientName: 'Ann Lee',
      recipientPhone: '07400 123456',
      address: '5 Quay, Leeds',
    },
  ],
};

for (const [source, [file, ...expected]] of Object.entries(LAYOUTS)) {
  test(`a file from ${source} is read with no columns chosen`, async () => {
    assert.deepEqual(resultsOf(await preview(file)), expected);
  });
}

test("Circuit's stops have no recipient, so each is named by its street", async () => {
  const file = `Address Line 1,Address Line 2,City,State,Zip,Earliest Time,Latest Time,Time at Stop,Colour
2 Elm St,Apt 4,Boston,MA,02134,9:00 AM,11:30 AM,5,`;
  assert.deepEqual(resultsOf(await preview(file, { date: '2026-12-20' })), [
    {
      recipientName: '2 Elm St',
      address: '2 Elm St, Apt 4, Boston, MA, 02134',
      windowStart: '2026-12-20T09:00:00.000Z',
      windowEnd: '2026-12-20T11:30:00.000Z',
    },
  ]);
});

test('orders with no column of names are not named by their street', async () => {
  for (const heading of ['Kunde', 'Order no']) {
    assert.deepEqual(
      resultsOf(await preview(`${heading},Address\nJo,5 Quay`)),
      ['invalid: No column is chosen for the recipient name.'],
    );
  }
});

test('a damaged character in a column that is not read stops nothing', async () => {
  const file = 'Name,Address,Item\nZoë,5 Quay,Caf\ufffd mug';
  assert.deepEqual(resultsOf(await preview(file)), [
    { recipientName: 'Zoë', address: '5 Quay' },
  ]);
});

test('the reply says which columns are read, and can be sent back as it is', async () => {
  const [file] = LAYOUTS.Wix;
  const reply = await preview(file);
  assert.deepEqual(unusedHeaders(reply), [
    'Date created',
    'Time',
    'Item',
    'Delivery method',
    'Delivery time',
    'Billing name',
    'Billing address',
  ]);
  for (const [content] of Object.values(LAYOUTS)) {
    const guessed = await preview(content);
    assert.deepEqual(
      await preview(content, { columns: guessed.columns }),
      guessed,
    );
  }
});

const ANN = { recipientName: 'Zoë Lee', address: '5 Quay, Leeds' };
const SAVED_AS = {
  'asterisks and hints':
    'Customer Name*,Address (required) *,Phone [e.g. +44…]\nZoë Lee,"5 Quay, Leeds",',
  'a title and blank rows':
    'Orders for Monday\nDate:,3 May\n\nName,Address\n\nZoë Lee,"5 Quay, Leeds"\n,\n',
  'semicolons and a byte-order mark':
    '\ufeffNAME;ADDRESS\r\nZoë Lee;5 Quay, Leeds\r\n',
  'a line of totals':
    'Name,Address,Price\nZoë Lee,"5 Quay, Leeds",4\n---,,\nTotal,,4',
  'pasted cells': 'Name\tAddress\nZoë Lee\t5 Quay, Leeds',
  'its header repeated':
    'Name,Address\nZoë Lee,"5 Quay, Leeds"\nName,Address\n',
  'the house number apart':
    'Name,Surname,House no,Street,Town\nZoë,Lee,5,Quay,Leeds',
  'dashes for blanks':
    'Name,Address,Phone,Date,Driver\nZoë Lee,"5 Quay, Leeds",N/A,-,-',
  'an empty first sheet': workbook({
    Sheet1: [],
    Orders: [['Name', 'Address'], Object.values(ANN)],
  }),
};
for (const [what, file] of Object.entries(SAVED_AS)) {
  test(`a file with ${what} reads as a clean one`, async () => {
    assert.deepEqual(resultsOf(await preview(file)), [ANN]);
  });
}

test('one reference at two addresses, or on two days, is two tasks', async () => {
  const reply = await preview(`Ref,Name,Address,Date
A,Ann,1 Quay,2026-12-20
A,Ann,2 Quay,2026-12-20
A,Ann,1 Quay,2026-12-21
a,,1 QUAY,2026-12-20`);
  assert.deepEqual(
    reply.rows.map(row => row.line),
    [2, 3, 4],
  );
});

test('of two columns with one heading, neither is guessed', async () => {
  const file = 'Name,Address,Name,Address\nMill,1 Mill Lane,Ann,5 Quay';
  assert.deepEqual(outcomesOf(await preview(file)), ['invalid']);
  const columns = {
    recipientName: ['Name (column 3)'],
    address: ['Address (column 4)'],
  };
  assert.deepEqual(resultsOf(await preview(file, { columns })), [
    { recipientName: 'Ann', address: '5 Quay' },
  ]);
});

test("headers in another language are chosen once, and remembered for that company's next file", async () => {
  const company = await addCompany(server);
  const fileOf = name =>
    `Vorname;Nachname;Straße;Ort\n${name};Roth;Ringweg 4;Ulm`;
  const unread = await previewImport(company, fileOf('Jo'));
  assert.deepEqual(unread.headers, ['Vorname', 'Nachname', 'Straße', 'Ort']);
  assert.match(unread.rows[0].message, /No column is chosen for the address/);

  const columns = {
    recipientName: ['Vorname', 'Nachname'],
    address: ['Straße', 'Ort'],
  };
  await refusesFields(
    sendImport(company, fileOf('Jo'), { columns: { address: ['Strasse'] } }),
    'columns',
  );
  await runImport(company, fileOf('Jo'), { columns });
  assert.deepEqual(resultsOf(await previewImport(company, fileOf('Eva'))), [
    { recipientName: 'Eva Roth', address: 'Ringweg 4, Ulm' },
  ]);
  assert.deepEqual((await preview(fileOf('Eva'))).columns, {});
});

test('every column of the template is read', async () => {
  const company = await addCompany(server);
  for (const format of ['csv', 'xlsx']) {
    const path = `/admin/tasks/template?format=${format}`;
    const reply = await preview((await company.admin.get(path)).body);
    assert.equal(Object.keys(reply.columns).length, 9);
    assert.deepEqual([unusedHeaders(reply), reply.rows], [[], []]);
  }
});
