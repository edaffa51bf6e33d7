import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { collectPublished } from './publish.js';
import { CHANNEL, createListener } from './postgresListener.js';
import { searchTasks } from './postgresTextSearch.js';

const SCHEMA_LOCK = 0x666c6565;

// Every bigint here is a time, a counter or a count, well inside a double.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export const openPostgres = (connectionString, changes) => {
  const settings = {
    connectionString,
    types,
    keepAlive: true,
    // The system's own wait is two hours, in which a cut LISTEN hears nothing.
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
  };
  const pool = new pg.Pool(settings);
  // A lost connection fails its own query, and the pool then replaces it.
  const report = error => changes.emit('connectionError', error);
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', report));

  const db = new Kysely({
    dialect: new PostgresDialect({ pool, cursor: Cursor }),
  });
  const listener = createListener(settings, changes);

  const read = work =>
    db.transaction().setIsolationLevel('repeatable read').execute(work);
  const write = work =>
    db.transaction().execute(async trx => {
      const { result, messages } = await collectPublished(trx, work);
      if (messages.length > 0) {
        const texts = messages.map(message => JSON.stringify(message));
        await sql`select pg_notify(${CHANNEL}, message)
          from unnest(${texts}::text[]) as message`.execute(trx);
      }
      return result;
    });

  return {
    dialect: 'postgres',
    db,
    slowDb: db,
    read,
    write,
    lockSchema: trx =>
      sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`.execute(trx),
    listen: listener.start,
    searchTasks: (...search) => read(trx => searchTasks(trx, ...search)),
    close: async () => {
      await listener.stop();
      await db.destroy();
    },
  };
};
