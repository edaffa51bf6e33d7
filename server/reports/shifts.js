import { LONG_SHIFT_HOURS } from '../../contract/reportRules.js';
import { inBatches } from '../batches.js';
import { isAmong, prepared } from '../database/prepared.js';
import { HOUR } from '../times.js';

const AGENTS_PER_READ = 50;

// Each agent's changes in a period, and the nearest on either side of it, since
// a shift is judged by its whole length.
const changesAround = prepared((db, $) => {
  const nearest = (eb, sign, time, direction) =>
    eb.fn.coalesce(
      eb
        .selectFrom('availabilityChanges')
        .select('at')
        .whereRef('agentId', '=', 'agents.id')
        .where('isRepeat', '=', 0)
        .where('at', sign, time)
        .orderBy('at', direction)
        .limit(1),
      time,
    );
  const spans = db
    .selectFrom('agents')
    .select(eb => [
      'id',
      nearest(eb, '<=', $.from, 'desc').as('first'),
      nearest(eb, '>=', $.to, 'asc').as('last'),
    ])
    .where(isAmong(db, 'id', $.ids));
  return db
    .with(
      table => table('spans').materialized(),
      () => spans,
    )
    .selectFrom('spans')
    .crossJoin('availabilityChanges')
    .select(['agentId', 'availability', 'at', 'timeIsApproximate'])
    .whereRef('agentId', '=', 'spans.id')
    .whereRef('at', '>=', 'first')
    .whereRef('at', '<=', 'last')
    .where('isRepeat', '=', 0)
    .orderBy('at')
    .orderBy('seq');
});

const shiftOf = (start, end, now) => {
  const [from, to] = [start.at, end?.at ?? now];
  const marks = [
    to - from > LONG_SHIFT_HOURS * HOUR && 'long_shift',
    (start.timeIsApproximate || end?.timeIsApproximate) && 'approximate',
    !end && 'still_online',
  ];
  return { from, to, marks: marks.filter(Boolean) };
};

const shiftsIn = (changes, to, now) =>
  changes.flatMap((change, index) =>
    change.availability === 'online' && change.at < to
      ? shiftOf(change, changes[index + 1], now)
      : [],
  );

// By agent id, the stretches of Online that touch a period, as
// [{ from, to, marks }].
export const readShifts = async (db, agentIds, { from, to }, now) => {
  const shifts = new Map();
  for await (const some of inBatches(agentIds, AGENTS_PER_READ)) {
    const changesOf = new Map(some.map(id => [id, []]));
    const ids = JSON.stringify(some);
    for (const change of await changesAround(db, { ids, from, to })) {
      changesOf.get(change.agentId).push(change);
    }
    changesOf.forEach((changes, id) =>
      shifts.set(id, shiftsIn(changes, to, now)),
    );
  }
  return shifts;
};
