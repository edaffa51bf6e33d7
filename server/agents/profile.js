import { chosenSessions } from '../auth/sessionLife.js';
import { prepared } from '../database/prepared.js';
import { toIso } from '../times.js';
import { publishAgent, sumOfPhones } from './rows.js';

const profiles = prepared((db, $) =>
  db
    .selectFrom('agents')
    .innerJoin('companies', 'companies.id', 'agents.companyId')
    .select(eb => [
      'agents.id',
      'agents.name',
      'companies.name as companyName',
      'companies.phone as companyPhone',
      'country',
      'loginId',
      'availability',
      'setOfflineAt',
      'passwordIsTemporary',
      'seq',
      sumOfPhones(eb, 'waiting')
        .where('deviceId', '!=', $.deviceId)
        .as('waitingElsewhere'),
    ])
    .where('agents.id', '=', $.id),
);

// An agent as they see themselves, on one of their phones.
export const readProfile = async (db, { id, deviceId, sessionNumber }) => {
  const [agent] = await profiles(db, { id, deviceId: deviceId ?? '' });
  return {
    ...agent,
    sessionNumber,
    setOfflineAt: toIso(agent.setOfflineAt),
    passwordIsTemporary: Boolean(agent.passwordIsTemporary),
  };
};

// Tells the agent's open apps to read the profile again.
export const publishProfile = async (trx, agent, which) => {
  await trx
    .updateTable('sessions')
    .set(eb => ({ profileVersion: eb('profileVersion', '+', eb.lit(1)) }))
    .where('agentId', '=', agent.id)
    .where('endReason', 'is', null)
    .$call(chosenSessions(which))
    .execute();
  publishAgent(trx, agent);
};
