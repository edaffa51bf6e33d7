import { createHash, randomUUID } from 'node:crypto';

const zero = column => column.notNull().defaultTo(0);
const required = column => column.notNull();

const NEW_COLUMNS = [
  ['companies', 'phone', 'text'],
  ['companies', 'country', 'text'],
  // While the agent is Offline because an admin made them so, since when.
  ['agents', 'setOfflineAt', 'bigint'],
  // Random, and new with each change to a task of theirs. It tells equal seqs
  // apart after the data has been rolled back.
  ['agents', 'seqTag', 'bigint', zero],
  // Rises when what GET /agent gives this session has changed.
  ['sessions', 'profileVersion', 'bigint', zero],
  // 0 where no session is known to have made the change.
  ['availabilityChanges', 'sessionNumber', 'bigint', zero],
  ['availabilityChanges', 'isRepeat', 'bigint', zero],
  ['availabilityChanges', 'timeIsApproximate', 'bigint', zero],
  [
    'deviceTokens',
    'sessionId',
    'text',
    column => column.references('sessions.id').onDelete('cascade'),
  ],
];

const INDEXES = {
  availabilityChangesByTime: ['availabilityChanges', 'agentId', 'at', 'seq'],
  deviceTokensBySession: ['deviceTokens', 'sessionId'],
};

const createPhoneReports = db =>
  db.schema
    .createTable('phoneReports')
    .addColumn('agentId', 'text', column =>
      column.notNull().references('agents.id'),
    )
    // Empty for all the sessions that gave no device id.
    .addColumn('deviceId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('sessionNumber', 'bigint', zero)
    .addColumn('model', 'text')
    .addColumn('waiting', 'bigint', zero)
    .addColumn('stuck', 'bigint', zero)
    .addColumn('reportedAt', 'bigint', required)
    .addPrimaryKeyConstraint('phoneReportsKey', ['agentId', 'deviceId'])
    .execute();

// An agent's one count came from the phone that was used last.
const moveWaitingToPhones = async db => {
  const agents = await db
    .selectFrom('agents')
    .select(['id', 'waiting', 'lastSeenAt'])
    .where('waiting', '>', 0)
    .execute();
  for (const { id: agentId, waiting, lastSeenAt } of agents) {
    const session = await db
      .selectFrom('sessions')
      .select(['deviceId', 'model'])
      .where('agentId', '=', agentId)
      .orderBy('lastUsedAt', 'desc')
      .executeTakeFirst();
    await db
      .insertInto('phoneReports')
      .values({
        agentId,
        deviceId: session?.deviceId ?? '',
        id: randomUUID(),
        model: session?.model,
        waiting,
        reportedAt: lastSeenAt,
      })
      .execute();
  }
  await db.schema.alterTable('agents').dropColumn('waiting').execute();
};

const tieDeviceTokensToSessions = async db => {
  await db
    .updateTable('deviceTokens')
    .set(eb => ({
      sessionId: eb
        .selectFrom('sessions')
        .select('sessions.id')
        .whereRef('sessions.agentId', '=', 'deviceTokens.agentId')
        .where('endReason', 'is', null)
        .orderBy('lastUsedAt', 'desc')
        .limit(1),
    }))
    .execute();
  await db.deleteFrom('deviceTokens').where('sessionId', 'is', null).execute();
};

// The phones and browsers that have a session have signed in before. The keys
// are those of auth/throttle.js, written out because a migration never changes.
const rememberDevices = async db => {
  const FIVE_YEARS = 5 * 365 * 86_400_000;
  const devices = {
    agents: db
      .selectFrom('sessions')
      .innerJoin('agents', 'agents.id', 'sessions.agentId')
      .select(['loginId as name', 'deviceId', 'lastUsedAt'])
      .where('deviceId', 'is not', null),
    admins: db
      .selectFrom('adminSessions')
      .innerJoin('admins', 'admins.id', 'adminSessions.adminId')
      .select(['email as name', 'tokenHash as deviceId', 'lastUsedAt']),
  };
  for (const [table, query] of Object.entries(devices)) {
    for (const { name, deviceId, lastUsedAt } of await query.execute()) {
      const hash = createHash('sha256').update(deviceId).digest('base64url');
      await db
        .insertInto('signInFailures')
        .values({
          account: `${table}:${name}`,
          source: `device:${hash}`,
          familiar: 1,
          forgetAt: lastUsedAt + FIVE_YEARS,
        })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
  }
};

export const extendAccounts = async db => {
  for (const [table, ...column] of NEW_COLUMNS) {
    await db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  }
  for (const [name, [table, ...columns]] of Object.entries(INDEXES)) {
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
  await db.schema
    .alterTable('signInFailures')
    .renameColumn('address', 'source')
    .execute();
  await createPhoneReports(db);
  await moveWaitingToPhones(db);
  await tieDeviceTokensToSessions(db);
  await rememberDevices(db);
};
