// What earlier tasks can fill in on a new one.
import { searchable } from '../../contract/plainText.js';
import { SENDER_FIELDS } from '../../contract/taskStates.js';
import { matching } from './filters.js';
import { searchTermsOf } from './searchText.js';

const MOST_CUSTOMERS = 8;
const RECENT_TASKS = 100;

const newestOf = companyId => matching(companyId, { by: 'created' });

export const findCustomers = async (database, companyId, typed) => {
  const { rows } = await database.searchTasks(
    { companyId, terms: searchTermsOf(typed), ofRecipient: true },
    tasks =>
      tasks
        .select(['recipientName', 'recipientPhone', 'address', 'lat', 'lng'])
        .$call(newestOf(companyId)),
    { by: 'created', page: 1, limit: RECENT_TASKS },
  );
  const latest = new Map();
  for (const row of rows) {
    const key = [row.recipientName, row.address].map(searchable).join('\n');
    latest.set(key, latest.get(key) ?? row);
  }
  return [...latest.values()].slice(0, MOST_CUSTOMERS);
};

export const readLastSender = async (db, companyId) => {
  const senders = await db
    .selectFrom('tasks')
    .select(SENDER_FIELDS)
    .$call(newestOf(companyId))
    .limit(RECENT_TASKS)
    .execute();
  return senders.find(sender => Object.values(sender).some(Boolean)) ?? null;
};
