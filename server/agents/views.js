import { byName } from '../../contract/agentOrder.js';
import { prepared } from '../database/prepared.js';
import { ACTIVE } from '../tasks/stages.js';
import { toIso } from '../times.js';

const profiles = prepared((db, $) =>
  db
    .selectFrom('agents')
    .innerJoin('companies', 'companies.id', 'agents.companyId')
    .select([
      'agents.id',
      'agents.name',
      'companies.name as companyName',
      'loginId',
      'availability',
      'passwordIsTemporary',
      'seq',
    ])
    .where('agents.id', '=', $.id),
);

export const readOwnProfile = async (db, id) => {
  const [agent] = await profiles(db, { id });
  return { ...agent, passwordIsTemporary: Boolean(agent.passwordIsTemporary) };
};

const countActiveTasks = eb =>
  eb
    .selectFrom('tasks')
    .select(eb.fn.countAll().as('count'))
    .whereRef('tasks.agentId', '=', 'agents.id')
    .where('tasks.stage', '=', ACTIVE);

const selectManaged = db =>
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
      'waiting',
      'seq',
      'syncedSeq',
    ])
    .select(eb => [
      countActiveTasks(eb).as('activeTasks'),
      countActiveTasks(eb)
        .where('status', '=', 'in_progress')
        .as('inProgressTasks'),
    ]);

const managedView = agent => ({
  ...agent,
  active: Boolean(agent.active),
  passwordIsTemporary: Boolean(agent.passwordIsTemporary),
  availabilityChangedAt: toIso(agent.availabilityChangedAt),
  lastSeenAt: toIso(agent.lastSeenAt),
});

const managedById = prepared((db, $) =>
  selectManaged(db).where('id', '=', $.id),
);
const managedByCompany = prepared((db, $) =>
  selectManaged(db).where('companyId', '=', $.companyId),
);

// An agent as their company's admins see them.
export const readManagedAgent = async (db, id) =>
  managedView((await managedById(db, { id }))[0]);

export const readManagedAgents = async (db, companyId) =>
  (await managedByCompany(db, { companyId })).map(managedView).sort(byName);
