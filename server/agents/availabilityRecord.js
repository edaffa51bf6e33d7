import { readPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { MINUTE, toIso } from '../times.js';

// An agent's Online and Offline times, in order of `at` and then `seq`. A tap
// that arrives late is entered at its own time. An entry that changes nothing
// is kept with `isRepeat`, as a late one before it can make it a change.

const ENTRY = [
  'availability',
  'actor',
  'at',
  'receivedAt',
  'timeIsApproximate',
];

const entriesOf = (db, agentId) =>
  db.selectFrom('availabilityChanges').where('agentId', '=', agentId);
const inOrder = direction => query =>
  query.orderBy('at', direction).orderBy('seq', direction);

const firstEntry = (direction, narrow) => {
  const query = prepared((db, $) =>
    narrow(entriesOf(db, $.agentId), $)
      .selectAll()
      .$call(inOrder(direction))
      .limit(1),
  );
  return async (db, agent, values) =>
    (await query(db, { agentId: agent.id, ...values }))[0];
};

export const entryInForce = firstEntry('desc', (entries, $) =>
  entries.where('at', '<=', $.at),
);
export const entryAfter = firstEntry('asc', (entries, $) =>
  entries.where('at', '>', $.at),
);
export const laterEntryOfSession = firstEntry('desc', (entries, $) =>
  entries.where('at', '>', $.at).where('sessionNumber', '=', $.sessionNumber),
);
export const latestChange = firstEntry('desc', entries =>
  entries.where('isRepeat', '=', 0),
);

const insertEntry = prepared((db, $) =>
  db.insertInto('availabilityChanges').values(eb => ({
    ...Object.fromEntries(
      [...ENTRY, 'agentId', 'sessionNumber', 'isRepeat'].map(c => [c, $[c]]),
    ),
    seq: entriesOf(eb, $.agentId).select(({ fn, lit }) =>
      eb(fn.coalesce(fn.max('seq'), lit(0)), '+', lit(1)).as('next'),
    ),
  })),
);

export const redated = (entry, at) => ({
  ...entry,
  at,
  timeIsApproximate:
    entry.timeIsApproximate || Math.abs(at - entry.at) > MINUTE,
});

const insertInPlace = async (trx, agent, entry) => {
  const before = await entryInForce(trx, agent, entry);
  const after = await entryAfter(trx, agent, entry);
  await insertEntry(trx, {
    ...entry,
    agentId: agent.id,
    sessionNumber: entry.sessionNumber ?? 0,
    timeIsApproximate: entry.timeIsApproximate ? 1 : 0,
    isRepeat: Number(
      entry.availability === (before?.availability ?? 'offline'),
    ),
  });
  if (after) {
    await trx
      .updateTable('availabilityChanges')
      .set({ isRepeat: Number(after.availability === entry.availability) })
      .where('agentId', '=', agent.id)
      .where('seq', '=', after.seq)
      .execute();
  }
};

// Once the server's clock has stepped back, these would sort after newer ones.
const redateFutureEntries = async (trx, agent, now) => {
  let entry;
  while ((entry = await entryAfter(trx, agent, { at: now }))) {
    await trx
      .deleteFrom('availabilityChanges')
      .where('agentId', '=', agent.id)
      .where('seq', '=', entry.seq)
      .execute();
    await insertInPlace(trx, agent, redated(entry, now));
  }
};

// The agent must be locked.
export const addEntries = async (trx, agent, entries, now) => {
  await redateFutureEntries(trx, agent, now);
  for (const entry of entries) {
    await insertInPlace(trx, agent, { ...entry, receivedAt: now });
  }
};

export const listAvailabilityChanges = async (db, agent, query) => {
  const { rows, ...paging } = await readPage(
    entriesOf(db, agent.id)
      .select(ENTRY)
      .where('isRepeat', '=', 0)
      .$call(inOrder('desc')),
    query,
  );
  const changes = rows.map(row => ({
    ...row,
    at: toIso(row.at),
    receivedAt: toIso(row.receivedAt),
    timeIsApproximate: Boolean(row.timeIsApproximate),
  }));
  return { changes, ...paging };
};
