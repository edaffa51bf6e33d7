import { notFound } from '../http/errors.js';
import { toIso } from '../times.js';
import { publishProfile } from './profile.js';
import { isLive, sessionsOf } from './rows.js';
import { endSessions } from './sessions.js';

// An agent's phones, as the admin sees and manages them.

export const listPhones = async (db, agent, now) => {
  const sessions = await sessionsOf(db, agent)
    .select(['id', 'number', 'model', 'platform', 'appVersion'])
    .select(['createdAt', 'lastUsedAt'])
    .where(isLive(now))
    .orderBy('number', 'desc')
    .execute();
  const reports = await db
    .selectFrom('phoneReports')
    .select(['id', 'sessionNumber', 'model', 'waiting', 'stuck', 'reportedAt'])
    .where('agentId', '=', agent.id)
    .where('waiting', '>', 0)
    .orderBy('sessionNumber', 'desc')
    .execute();
  return {
    sessions: sessions.map(({ createdAt, lastUsedAt, ...session }) => ({
      ...session,
      createdAt: toIso(createdAt),
      lastSeenAt: toIso(lastUsedAt),
    })),
    unsent: reports.map(report => ({
      ...report,
      reportedAt: toIso(report.reportedAt),
    })),
  };
};

export const signPhoneOut = async (trx, agent, sessionId, now) => {
  const session = await sessionsOf(trx, agent)
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) {
    throw notFound('session');
  }
  const ending = { reason: 'signed_out_by_admin', only: sessionId };
  await endSessions(trx, agent, ending, now);
};

// The count comes back if the phone reports again.
export const dismissUnsent = async (trx, agent, reportId) => {
  const dismissed = await trx
    .updateTable('phoneReports')
    .set({ waiting: 0, stuck: 0 })
    .where('agentId', '=', agent.id)
    .where('id', '=', reportId)
    .returning('id')
    .executeTakeFirst();
  if (!dismissed) {
    throw notFound('phone');
  }
  await publishProfile(trx, agent);
};
