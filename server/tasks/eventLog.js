// Both ways to log an event store it, put it in the stream of each of
// `agentIds`, and give those agents' new seqs in a Map.
import { raiseSeq } from '../agents/rows.js';
import { inserter } from '../database/prepared.js';
import { publish } from '../database/publish.js';

const insertEvent = inserter('taskEvents');
const insertAgentEvent = inserter('agentEvents');

const publishEvent = (trx, { companyId }, { taskId, position }, agentIds) =>
  publish(trx, { companyId, agentIds, taskId, position });

export const logEvent = async (trx, task, event, agentIds) => {
  const { taskId, position } = event;
  await insertEvent(trx, event);
  const seqs = new Map();
  for (const agentId of agentIds) {
    const seq = await raiseSeq(trx, agentId);
    await insertAgentEvent(trx, { agentId, seq, taskId, position });
    seqs.set(agentId, seq);
  }
  publishEvent(trx, task, event, agentIds);
  return seqs;
};

// For many events in one write: nothing is stored until save(), which needs only
// a few statements. `agents` is a Map of the locked rows of all that they name.
export const createEventBatch = (trx, agents) => {
  const rows = { taskEvents: [], agentEvents: [] };

  const log = (task, event, agentIds) => {
    const { taskId, position } = event;
    rows.taskEvents.push(event);
    const seqs = new Map();
    for (const agentId of agentIds) {
      const seq = (agents.get(agentId).seq += 1);
      rows.agentEvents.push({ agentId, seq, taskId, position });
      seqs.set(agentId, seq);
    }
    publishEvent(trx, task, event, agentIds);
    return seqs;
  };

  const save = async () => {
    for (const [table, values] of Object.entries(rows)) {
      if (values.length > 0) {
        await trx.insertInto(table).values(values).execute();
      }
    }
    const ids = rows.agentEvents.map(row => row.agentId);
    for (const id of new Set(ids)) {
      await raiseSeq(trx, id, ids.filter(other => other === id).length);
    }
  };

  return { agents, log, save };
};
