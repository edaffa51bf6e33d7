import { MIGRATIONS } from './migrations/index.js';

// One transaction under one lock: of several processes starting together, one
// migrates, and a failure leaves the database as it was.
export const migrate = database =>
  database.write(async trx => {
    await database.lockSchema(trx);
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('number', 'integer', column => column.primaryKey())
      .execute();
    const { applied } = await trx
      .selectFrom('migrations')
      .select(eb =>
        eb.fn.coalesce(eb.fn.max('number'), eb.lit(0)).as('applied'),
      )
      .executeTakeFirst();

    if (applied > MIGRATIONS.length) {
      throw new Error(
        `This database was written by a newer Fleet Field (format ${applied}; this version reads up to ${MIGRATIONS.length}). Upgrade Fleet Field. Nothing was changed.`,
      );
    }
    for (let number = applied + 1; number <= MIGRATIONS.length; number += 1) {
      await MIGRATIONS[number - 1](trx, database.dialect);
      await trx.insertInto('migrations').values({ number }).execute();
    }
  });
