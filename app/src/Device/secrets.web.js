import { openDatabase } from './database.web.js';
import { onlyTab } from './otherTab.web.js';

// A browser has no keychain.
const database = openDatabase('fleet-field-secrets');

export const secrets = {
  read: name => onlyTab.then(() => database.getItem(name)),
  write: (name, text) => onlyTab.then(() => database.setItem(name, text)),
  remove: name => onlyTab.then(() => database.removeItem(name)),
};
