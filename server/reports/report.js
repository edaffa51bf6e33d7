import { parseDate } from '@internationalized/date';
import { byName } from '../../contract/agentOrder.js';
import { SHIFT_MARK_LABELS } from '../../contract/reportRules.js';
import { prepared } from '../database/prepared.js';
import { IS_COMPLETED } from '../database/taskConditions.js';
import { dayBounds, daysBetween } from '../days.js';
import { MINUTE } from '../times.js';
import { readShifts } from './shifts.js';

const countsByAgent = (time, source) => {
  const query = prepared((db, $) =>
    source(db)
      .select(eb => ['agentId', eb.fn.countAll().as('count')])
      .where('companyId', '=', $.companyId)
      .where(time, '>=', $.from)
      .where(time, '<', $.to)
      .groupBy('agentId'),
  );
  return async (db, values) =>
    new Map((await query(db, values)).map(row => [row.agentId, row.count]));
};

const countCompleted = countsByAgent('completedAt', db =>
  db.selectFrom('tasks').where(IS_COMPLETED),
);
const countProblems = countsByAgent('at', db =>
  db.selectFrom('agents').innerJoin('problems', 'agentId', 'agents.id'),
);

const daysOf = ({ from, to, timeZone }) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => {
    const date = parseDate(from).add({ days }).toString();
    return { date, ...dayBounds(date, timeZone) };
  });

const onlineDuring = (day, shifts) => {
  const overlap = ({ from, to }) =>
    Math.min(to, day.to) - Math.max(from, day.from);
  const worked = shifts.filter(shift => overlap(shift) > 0);
  const time = worked.reduce((sum, shift) => sum + overlap(shift), 0);
  return {
    onlineMinutes: Math.round(time / MINUTE),
    marks: [...new Set(worked.flatMap(shift => shift.marks))],
  };
};

// Gives each day's rows in turn: one for each agent who worked, by name.
export async function* reportDays(db, companyId, query, now) {
  const days = daysOf(query);
  const period = { from: days[0].from, to: days.at(-1).to };
  const agents = await db
    .selectFrom('agents')
    .select(['id', 'name', 'loginId'])
    .where('companyId', '=', companyId)
    .execute();
  agents.sort(byName);
  const shifts = await readShifts(
    db,
    agents.map(agent => agent.id),
    period,
    now,
  );
  for (const day of days) {
    const completed = await countCompleted(db, { companyId, ...day });
    const problems = await countProblems(db, { companyId, ...day });
    yield agents
      .map(({ id, name, loginId }) => ({
        date: day.date,
        agentId: id,
        agentName: name,
        loginId,
        completed: completed.get(id) ?? 0,
        problems: problems.get(id) ?? 0,
        ...onlineDuring(day, shifts.get(id)),
      }))
      .filter(row => row.completed + row.problems + row.onlineMinutes > 0);
  }
}

export const REPORT_COLUMNS = {
  Date: row => ({ wallTime: row.date }),
  Agent: row => row.agentName,
  'Login ID': row => row.loginId,
  Completed: row => row.completed,
  Problems: row => row.problems,
  'Online minutes': row => row.onlineMinutes,
  'Online hours': row => Number((row.onlineMinutes / 60).toFixed(2)),
  Check: row =>
    row.marks.map(mark => SHIFT_MARK_LABELS[mark]).join(', ') || null,
};
