// Agents' open tasks in the order that their phones list them.
import { daysAhead, groupTasks, isOverdue } from '../../contract/taskOrder.js';
import { isInProgress } from '../../contract/taskStates.js';
import { inBatches } from '../batches.js';
import { isAmong } from '../database/prepared.js';
import { IS_COMPLETED, IS_OPEN } from '../database/taskConditions.js';
import { dayBounds, dayOf } from '../days.js';
import { DAY, MINUTE } from '../times.js';
import { countStillOnPhones } from './formerHolders.js';

const AGENTS_PER_READ = 20;
// In every time zone, days begin on a quarter of an hour.
const QUARTER = 15 * MINUTE;

const SHOWN = ['id', 'reference', 'status', 'recipientName', 'address', 'stop'];

const readOpenTasks = (db, agentIds) =>
  db
    .selectFrom('tasks')
    .select(['id', 'agentId', 'status', 'stop', 'windowStart', 'windowEnd'])
    .select(['createdAt', 'hasOpenProblem', 'reportedDone', 'adminChangeSeq'])
    .where('agentId', 'in', agentIds)
    .where(IS_OPEN)
    .execute();

// For contract/taskOrder.js. Finding a time's day is slow, so it is remembered.
const calendarOf = ({ timeZone, now }) => {
  const days = new Map();
  const numberOfDay = time => {
    const quarter = Math.floor(time / QUARTER);
    if (!days.has(quarter)) {
      days.set(quarter, Date.parse(dayOf(time, timeZone)) / DAY);
    }
    return days.get(quarter);
  };
  return { now, dayOf: numberOfDay };
};

// A started task is today's work, whenever it is due.
const workDayOf = (task, calendar) =>
  isInProgress(task) ? 0 : daysAhead(task, calendar);

// The stops that are still to be driven to, `day` days from today.
const stopsLeftOn = (day, tasks, calendar) =>
  groupTasks(
    tasks.filter(task => workDayOf(task, calendar) === day),
    calendar,
  )
    .filter(group => group.key !== 'waiting')
    .flatMap(group => group.tasks);

export const countStopsBefore = async (db, task, today) => {
  const calendar = calendarOf(today);
  const tasks = await readOpenTasks(db, [task.agentId]);
  const stops = stopsLeftOn(workDayOf(task, calendar), tasks, calendar);
  const place = stops.findIndex(({ id }) => id === task.id);
  return place < 0 ? null : place;
};

const progressOf = ({ id, done, syncedSeq }, tasks, calendar) => {
  const count = isCounted => tasks.filter(isCounted).length;
  const [next] = stopsLeftOn(0, tasks, calendar);
  return {
    agentId: id,
    done,
    total: done + count(task => workDayOf(task, calendar) === 0),
    overdue: count(task => isOverdue(task, calendar.now)),
    problems: count(task => task.hasOpenProblem),
    notOnPhone: count(task => task.adminChangeSeq > syncedSeq),
    task: next ?? null,
  };
};

// Only one task of each agent is shown, so only those have their text read.
const withShownTasks = async (db, lines) => {
  const ids = JSON.stringify(lines.flatMap(({ task }) => task?.id ?? []));
  const shown = await db
    .selectFrom('tasks')
    .select(SHOWN)
    .where(isAmong(db, 'id', ids))
    .execute();
  const byId = new Map(shown.map(task => [task.id, task]));
  return lines.map(line => ({
    ...line,
    task: line.task && byId.get(line.task.id),
  }));
};

// Today so far, for each agent who has tasks on their phone or has completed any.
export const readProgress = async (db, companyId, today) => {
  const { timeZone, now, agentIds } = today;
  const calendar = calendarOf(today);
  const { from, to } = dayBounds(dayOf(now, timeZone), timeZone);
  const agents = await db
    .selectFrom('agents')
    .select(eb => [
      'id',
      'syncedSeq',
      eb
        .selectFrom('tasks')
        .select(eb.fn.countAll().as('count'))
        .whereRef('tasks.agentId', '=', 'agents.id')
        .where(IS_COMPLETED)
        .where('completedAt', '>=', from)
        .where('completedAt', '<', to)
        .as('done'),
    ])
    .where('companyId', '=', companyId)
    .$if(Boolean(agentIds), query =>
      query.where('id', 'in', [null, ...agentIds]),
    )
    .execute();
  const lost = await countStillOnPhones(
    db,
    agents.map(agent => agent.id),
  );

  const progress = [];
  for await (const batch of inBatches(agents, AGENTS_PER_READ)) {
    const open = new Map(batch.map(agent => [agent.id, []]));
    for (const task of await readOpenTasks(db, [...open.keys()])) {
      open.get(task.agentId).push(task);
    }
    for (const agent of batch) {
      const tasks = open.get(agent.id);
      const stillOnPhone = lost.get(agent.id) ?? 0;
      if (agent.done + tasks.length + stillOnPhone > 0) {
        progress.push({ ...progressOf(agent, tasks, calendar), stillOnPhone });
      }
    }
  }
  return withShownTasks(db, progress);
};
