import { randomUUID } from 'node:crypto';
import { prepared } from '../database/prepared.js';
import { publishProfile } from './profile.js';

// How much unsent work each phone last said that it holds. A report outlives
// its session, because the work stays on a phone that is signed out.

const reportsOfPhone = prepared((db, $) =>
  db
    .selectFrom('phoneReports')
    .select(['sessionNumber', 'waiting'])
    .where('agentId', '=', $.agentId)
    .where('deviceId', '=', $.deviceId),
);

const saveReport = prepared((db, $) => {
  const { id, agentId, deviceId } = $;
  const { sessionNumber, model, waiting, stuck, reportedAt } = $;
  const report = { sessionNumber, model, waiting, stuck, reportedAt };
  return db
    .insertInto('phoneReports')
    .values({ id, agentId, deviceId, ...report })
    .onConflict(conflict =>
      conflict.columns(['agentId', 'deviceId']).doUpdateSet(report),
    );
});

export const reportWaiting = async (trx, caller, { waiting, stuck }, now) => {
  const { sessionNumber, model } = caller;
  const phone = { agentId: caller.id, deviceId: caller.deviceId ?? '' };
  const [last] = await reportsOfPhone(trx, phone);
  // A sign-out can arrive after the same phone has signed in and reported.
  if (caller.deviceId && sessionNumber < last?.sessionNumber) {
    return;
  }
  await saveReport(trx, {
    ...phone,
    id: randomUUID(),
    sessionNumber,
    model,
    waiting,
    stuck: stuck ?? 0,
    reportedAt: now,
  });
  if (waiting !== (last?.waiting ?? 0)) {
    await publishProfile(trx, caller, { except: caller.sessionId });
  }
};
