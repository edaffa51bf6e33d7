import { inBatches } from '../batches.js';
import { readPage } from '../database/paging.js';
import { after, ORDERS } from '../database/taskOrders.js';
import { holdsTerms } from '../database/textSearch.js';
import { matching, termsOf } from './filters.js';
import { findTasks } from './rows.js';
import { adminViews } from './views.js';

const IDS_PER_READ = 5000;
const TASKS_PER_BATCH = 100;

const viewsOf = (database, companyId, rows) =>
  database.read(async db => {
    const ids = rows.map(row => row.id);
    return adminViews(db, await findTasks(db, { ids, companyId }));
  });

// The page is chosen apart from loading it, so that a slow search runs where
// it holds nothing up.
export const listTasks = async (database, companyId, filters, now) => {
  const terms = termsOf(filters);
  const refine = tasks =>
    tasks.select('tasks.id').$call(matching(companyId, filters, now));
  const { rows, ...paging } = await (terms.length > 0
    ? database.searchTasks({ companyId, terms }, refine, filters)
    : readPage(refine(database.slowDb.selectFrom('tasks')), filters));
  return { tasks: await viewsOf(database, companyId, rows), ...paging };
};

// Every match, in the list's order, as batches of the admin's views. Each read
// goes on from the last row of the one before, so memory stays flat.
export async function* matchingTasks(database, companyId, filters, now) {
  const order = ORDERS[filters.by];
  const first = database.slowDb
    .selectFrom('tasks')
    .select(['id', 'number', order.key.as('time')])
    .where(holdsTerms({ terms: termsOf(filters) }))
    .$call(matching(companyId, filters, now))
    .limit(IDS_PER_READ);

  let query = first;
  while (query) {
    const rows = await query.execute();
    for await (const batch of inBatches(rows, TASKS_PER_BATCH)) {
      yield await viewsOf(database, companyId, batch);
    }
    query =
      rows.length === IDS_PER_READ
        ? first.$call(after(order, rows.at(-1)))
        : null;
  }
}
