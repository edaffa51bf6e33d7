import { SESSION_IDLE_LIMIT } from '../auth/sessionLife.js';
import { setOfflineWithoutSession } from './availability.js';
import { publishProfile } from './profile.js';
import { isLive } from './rows.js';

const hasLapsed = now => eb => eb('reportedAt', '<=', now - SESSION_IDLE_LIMIT);

const isOnlineWithoutSession = now => eb =>
  eb('availability', '=', 'online').and(
    eb.not(
      eb.exists(
        eb
          .selectFrom('sessions')
          .select('sessions.id')
          .whereRef('agentId', '=', 'agents.id')
          .where(isLive(now)),
      ),
    ),
  );

const hasLapsedReport = now => eb =>
  eb.exists(
    eb
      .selectFrom('phoneReports')
      .select('phoneReports.id')
      .whereRef('agentId', '=', 'agents.id')
      .where(hasLapsed(now)),
  );

/**
 * Applies what time alone does to a locked agent: a phone's count lapses, and
 * when the last session idles out they are Offline from when it was last used.
 */
export const applyExpiry = async (trx, agent, now) => {
  await trx
    .deleteFrom('phoneReports')
    .where('agentId', '=', agent.id)
    .where(hasLapsed(now))
    .execute();
  const isAbandoned = await trx
    .selectFrom('agents')
    .select('id')
    .where('id', '=', agent.id)
    .where(isOnlineWithoutSession(now))
    .executeTakeFirst();
  if (isAbandoned) {
    const { lastSeenAt, availabilityChosenAt, availabilityChangedAt } = agent;
    const at = Math.min(
      Math.max(lastSeenAt, availabilityChosenAt, availabilityChangedAt),
      now,
    );
    const ending = { actor: 'agent', at, timeIsApproximate: true };
    await setOfflineWithoutSession(trx, agent, ending, now);
  }
};

// No request marks an expiry, so this runs while an admin is there to see it.
export const applyExpiryInCompany = async (trx, companyId, now) => {
  const agents = await trx
    .selectFrom('agents')
    .selectAll()
    .where('companyId', '=', companyId)
    .where(eb =>
      eb.or([isOnlineWithoutSession(now)(eb), hasLapsedReport(now)(eb)]),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const agent of agents) {
    await applyExpiry(trx, agent, now);
    await publishProfile(trx, agent);
  }
};
