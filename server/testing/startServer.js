import { manage } from './storage.js';

export const CHEAP_HASH = { memoryCost: 8, timeCost: 1, parallelism: 1 };

export const storeCompany = async (
  { database, passwords, now },
  { password, ...company },
) => {
  const { addCompany } = await import('../admins/accounts.js');
  const passwordHash = await passwords.hashNew(password);
  await database.write(trx =>
    addCompany(trx, { ...company, passwordHash }, now()),
  );
};

/**
 * The server in this process, with any options of buildApp. Gives
 * { url, app, dataDir, databaseUrl, halt(), start(), restart(), stop() }.
 */
export const startServer = async ({ port, ...options } = {}) => {
  const { buildApp } = await import('../app.js');
  const server = {
    createCompany: company => storeCompany(server.app.services, company),
  };
  return manage(server, { port, ...options }, async () => {
    const { dataDir, databaseUrl } = server;
    const app = await buildApp({
      hashCost: CHEAP_HASH,
      ...options,
      dataDir,
      databaseUrl,
    });
    server.app = app;
    server.url = await app.listen({ port: server.port, host: '127.0.0.1' });
    return () => app.close();
  });
};
