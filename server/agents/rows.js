import { randomInt } from 'node:crypto';
import { SESSION_IDLE_LIMIT } from '../auth/sessionLife.js';
import { publish } from '../database/publish.js';
import { prepared, updater } from '../database/prepared.js';
import { notFound } from '../http/errors.js';

// To rule out deadlocks, a write locks a company or a task first, then agents
// in the order of their ids.

export const updateAgent = updater('agents');

const selectAgent = (db, $) =>
  db
    .selectFrom('agents')
    .selectAll()
    .where('id', '=', $.id)
    .where('companyId', '=', $.companyId);

const oneAgent =
  query =>
  async (db, { id, companyId }) => {
    const [agent] = await query(db, { id, companyId });
    if (!agent) {
      throw notFound('agent');
    }
    return agent;
  };

export const findAgent = oneAgent(prepared(selectAgent));
export const lockAgent = oneAgent(
  prepared((db, $) => selectAgent(db, $).forNoKeyUpdate()),
);

export const sessionsOf = (db, agent) =>
  db.selectFrom('sessions').where('agentId', '=', agent.id);

// A condition on sessions: neither ended nor idled out.
export const isLive = now => eb =>
  eb('endReason', 'is', null).and('lastUsedAt', '>', now - SESSION_IDLE_LIMIT);

// A count over all of an agent's phones. Uncast, PostgreSQL would give text.
export const sumOfPhones = (eb, column) =>
  eb
    .selectFrom('phoneReports')
    .select(({ cast, fn, lit }) =>
      cast(fn.coalesce(fn.sum(column), lit(0)), 'bigint').as('total'),
    )
    .whereRef('phoneReports.agentId', '=', 'agents.id');

const seqs = prepared((db, $) =>
  db.selectFrom('agents').select('seq').where('id', '=', $.id),
);
export const readSeq = async (db, id) => (await seqs(db, { id }))[0].seq;

const raisedSeqs = prepared((db, $) =>
  db
    .updateTable('agents')
    .set(eb => ({ seq: eb('seq', '+', $.by), seqTag: $.seqTag }))
    .where('id', '=', $.id)
    .returning('seq'),
);
export const raiseSeq = async (trx, id, by = 1) =>
  (await raisedSeqs(trx, { id, by, seqTag: randomInt(2 ** 31) }))[0].seq;

// Wakes the agent's streams, and updates the agent on the company's board.
export const publishAgent = (trx, { id, companyId }) =>
  publish(trx, { companyId, agentIds: [id] });
