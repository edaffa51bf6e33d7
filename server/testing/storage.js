import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const onCluster = async (connectionString, statement) => {
  const { default: pg } = await import('pg');
  const connection = new pg.Client({ connectionString });
  await connection.connect();
  await connection.query(statement).finally(() => connection.end());
};

/**
 * A temporary data folder and, when FLEET_FIELD_TEST_DATABASE_URL names a
 * PostgreSQL cluster, a fresh database in it. What the caller brings is used
 * as it is and never removed. `databaseUrl: null` asks for SQLite.
 */
export const createStorage = async ({
  dataDir,
  databaseUrl,
  encoding,
} = {}) => {
  const cluster = process.env.FLEET_FIELD_TEST_DATABASE_URL;
  const storage = { dataDir, databaseUrl };
  const removals = [];
  if (!dataDir) {
    storage.dataDir = await mkdtemp(join(tmpdir(), 'fleet-field-'));
    removals.push(() => rm(storage.dataDir, { recursive: true, force: true }));
  }
  if (databaseUrl === undefined && cluster) {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const settings = encoding
      ? `template template0 locale 'C' encoding '${encoding}'`
      : '';
    await onCluster(cluster, `create database ${name} ${settings}`);
    storage.databaseUrl = cluster.replace(
      /^(\w+:\/\/[^/?]*)[^?]*/,
      `$1/${name}`,
    );
    removals.push(() => onCluster(cluster, `drop database ${name} (force)`));
  }
  storage.remove = () => Promise.all(removals.splice(0).map(one => one()));
  return storage;
};

/**
 * Gives `server` its storage and its controls. `launch` starts it, and gives
 * a function that halts it. It comes back on the same port and data.
 */
export const manage = async (server, options, launch) => {
  const { remove, ...storage } = await createStorage(options);
  let halt;
  Object.assign(server, storage, {
    port: options.port ?? 0,
    start: async () => {
      halt = await launch();
      server.port = Number(/:(\d+)$/.exec(server.url)[1]);
    },
    halt: async signal => {
      await halt?.(signal);
      halt = null;
    },
    restart: async signal => {
      await server.halt(signal);
      await server.start();
    },
    stop: async () => {
      await server.halt();
      await remove();
    },
  });
  try {
    await server.start();
  } catch (error) {
    await remove();
    throw error;
  }
  return server;
};
