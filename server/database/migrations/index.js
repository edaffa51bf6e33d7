import {
  createFirstTables,
  TABLES as FIRST_TABLES,
} from './001-first-tables.js';
import { createAddresses } from './002-addresses.js';
import { addProblemsAndStops } from './003-problems-and-stops.js';
import { extendAccounts } from './004-accounts.js';
import { addOrders, TABLES as ORDER_TABLES } from './005-orders.js';
import { addPinsAndSizes } from './006-pins-and-sizes.js';

// Append only: a migration's place in this list is its number. Each is called
// with the transaction and the dialect's name.
export const MIGRATIONS = [
  createFirstTables,
  createAddresses,
  addProblemsAndStops,
  extendAccounts,
  addOrders,
  addPinsAndSizes,
];

// What a backup copies. Each table comes after those that it refers to.
export const TABLES = [
  ...FIRST_TABLES,
  'addresses',
  'problems',
  'phoneReports',
  ...ORDER_TABLES,
  'taskPins',
];
