import { prepared } from './prepared.js';

const insertKey = prepared((db, $) =>
  db
    .insertInto('idempotencyKeys')
    .values({ ownerId: $.ownerId, key: $.key, taskId: $.taskId })
    .onConflict(conflict => conflict.doNothing())
    .returning('key'),
);

// Records a key, and says whether it is new. A write that is refused
// rolls this back, so its key can be used again.
export const claimIdempotencyKey = async (
  trx,
  { ownerId, key, taskId = null },
) => (await insertKey(trx, { ownerId, key, taskId })).length > 0;

export const taskIdOfKey = async (trx, { ownerId, key }) => {
  const { taskId } = await trx
    .selectFrom('idempotencyKeys')
    .select('taskId')
    .where('ownerId', '=', ownerId)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  return taskId;
};

export const isIdempotencyKeyUsed = async (db, { ownerId, key }) =>
  Boolean(
    await db
      .selectFrom('idempotencyKeys')
      .select('key')
      .where(eb => eb.and({ ownerId, key }))
      .executeTakeFirst(),
  );
