import { byName } from '../../contract/agentOrder.js';
import { isAmong, prepared } from '../database/prepared.js';
import { IS_OPEN } from '../database/taskConditions.js';
import { toIso } from '../times.js';
import { sumOfPhones } from './rows.js';

const countActiveTasks = eb =>
  eb
    .selectFrom('tasks')
    .select(eb.fn.countAll().as('count'))
    .whereRef('tasks.agentId', '=', 'agents.id')
    .where(IS_OPEN);

const selectForAdmin = db =>
  db
    .selectFrom('agents')
    .select([
      'id',
      'name',
      'loginId',
      'active',
      'availability',
      'availabilityChangedAt',
      'lastSeenAt',
      'passwordIsTemporary',
      'seq',
      'syncedSeq',
    ])
    .select(eb => [
      sumOfPhones(eb, 'waiting').as('waiting'),
      sumOfPhones(eb, 'stuck').as('stuck'),
      countActiveTasks(eb).as('activeTasks'),
      countActiveTasks(eb)
        .where('status', '=', 'in_progress')
        .as('inProgressTasks'),
    ]);

const adminView = agent => ({
  ...agent,
  active: Boolean(agent.active),
  passwordIsTemporary: Boolean(agent.passwordIsTemporary),
  availabilityChangedAt: toIso(agent.availabilityChangedAt),
  lastSeenAt: toIso(agent.lastSeenAt),
});

const agentsById = prepared((db, $) =>
  selectForAdmin(db).where(isAmong(db, 'agents.id', $.ids)),
);
const agentsByCompany = prepared((db, $) =>
  selectForAdmin(db).where('companyId', '=', $.companyId),
);

// Agents as their company's admins see them.
export const readAdminAgentsById = async (db, ids) =>
  (await agentsById(db, { ids: JSON.stringify(ids) })).map(adminView);

export const readAdminAgent = async (db, id) =>
  (await readAdminAgentsById(db, [id]))[0];

export const readAdminAgents = async (db, companyId) =>
  (await agentsByCompany(db, { companyId })).map(adminView).sort(byName);
