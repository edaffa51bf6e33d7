import { LONG_SHIFT_HOURS } from '../../contract/reportRules.js';
import { prepared } from '../database/prepared.js';
import { HOUR } from '../times.js';

// An agent's changes in a period, and the nearest on either side of it, since a
// shift is judged by its whole length.
const changesAround = prepared((db, $) => {
  const changes = db
    .selectFrom('availabilityChanges')
    .where('agentId', '=', $.agentId)
    .where('isRepeat', '=', 0);
  const nearest = (sign, time, direction) =>
    db.fn.coalesce(
      changes
        .select('at')
        .where('at', sign, time)
        .orderBy('at', direction)
        .limit(1),
      time,
    );
  return changes
    .select(['availability', 'at', 'timeIsApproximate'])
    .where('at', '>=', nearest('<=', $.from, 'desc'))
    .where('at', '<=', nearest('>=', $.to, 'asc'))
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

// The stretches of Online that touch a period, as [{ from, to, marks }].
export const readShifts = async (db, agentId, { from, to }, now) => {
  const changes = await changesAround(db, { agentId, from, to });
  return changes.flatMap((change, index) =>
    change.availability === 'online' && change.at < to
      ? shiftOf(change, changes[index + 1], now)
      : [],
  );
};
