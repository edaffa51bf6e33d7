import { dueAt } from '../../contract/taskOrder.js';
import { lockAgent, raiseSeq, updateAgent } from '../agents/rows.js';
import { prepared } from '../database/prepared.js';
import { publish } from '../database/publish.js';
import { DUE_AT, IS_OPEN } from '../database/taskConditions.js';
import { dayBounds, dayOf } from '../days.js';
import { lockRows, updateTask } from './rows.js';

const lastStops = prepared((db, $) =>
  db
    .selectFrom('tasks')
    .select(['agentId', 'stop'])
    .where('companyId', '=', $.companyId)
    .where(DUE_AT, '>=', $.from)
    .where(DUE_AT, '<', $.to)
    .where('stop', 'is not', null)
    .orderBy('stop'),
);

// The stop of each of an agent's open tasks, if any were set after that seq.
export const readStops = prepared((db, $) =>
  db
    .selectFrom('agents')
    .innerJoin('tasks', 'tasks.agentId', 'agents.id')
    .select(['tasks.id', 'stop'])
    .where('agents.id', '=', $.agentId)
    .where('stopsSeq', '>', $.ifSetAfter)
    .where(IS_OPEN),
);

// Gives nextStop(task): the number after its agent's last on its day.
export const createStopCounter = (trx, timeZone) => {
  const days = [];
  const readDay = async (companyId, time) => {
    const bounds = dayBounds(dayOf(time, timeZone), timeZone);
    const rows = await lastStops(trx, { companyId, ...bounds });
    const stops = new Map(rows.map(row => [row.agentId, row.stop]));
    days.push({ ...bounds, stops });
    return days.at(-1);
  };
  return async task => {
    const time = dueAt(task);
    const { stops } =
      days.find(({ from, to }) => from <= time && time < to) ??
      (await readDay(task.companyId, time));
    stops.set(task.agentId, (stops.get(task.agentId) ?? 0) + 1);
    return stops.get(task.agentId);
  };
};

// A task that was reassigned meanwhile is passed over.
export const setStops = async (trx, { companyId, agentId, taskIds }) => {
  const rows = await lockRows(trx, { ids: taskIds, companyId });
  await lockAgent(trx, { id: agentId, companyId });
  const theirs = rows.filter(row => row.agentId === agentId);
  for (const [index, { id }] of theirs.entries()) {
    await updateTask(trx, { id, stop: index + 1 });
  }
  const stopsSeq = await raiseSeq(trx, agentId);
  await updateAgent(trx, { id: agentId, stopsSeq });
  publish(trx, { companyId, agentIds: [agentId], stopsOf: agentId });
};
