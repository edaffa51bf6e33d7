import { readdir, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { SESSION_IDLE_LIMIT } from './auth/sessionLife.js';
import { ifPresent, photosDir } from './photos/files.js';
import { removePartialsBefore } from './photos/partials.js';
import { DAY, HOUR, MINUTE } from './times.js';

const FIRST_RUN_AFTER = MINUTE;
const RUN_EVERY = 6 * HOUR;
// Long enough for any upload to finish, and any backup to copy its files.
const FILE_GRACE = DAY;
const FILES_AT_ONCE = 500;

const notAfter = (column, time) => eb => eb(column, '<=', time);

// A session keeps its newest, which tells its phone from a stranger.
const isOldAccessToken = now => eb =>
  eb('expiresAt', '<=', now - DAY).and(
    eb.exists(
      eb
        .selectFrom('accessTokens as newer')
        .select('newer.sessionId')
        .whereRef('newer.sessionId', '=', 'accessTokens.sessionId')
        .whereRef('newer.expiresAt', '>', 'accessTokens.expiresAt'),
    ),
  );

const removeExpiredRows = async (database, now) => {
  const idleSince = now - SESSION_IDLE_LIMIT;
  const expiries = {
    sessions: notAfter('lastUsedAt', idleSince),
    adminSessions: notAfter('lastUsedAt', idleSince),
    refreshTokens: notAfter('retiredAt', idleSince),
    accessTokens: isOldAccessToken(now),
    signInFailures: notAfter('forgetAt', now),
  };
  for (const [table, hasExpired] of Object.entries(expiries)) {
    await database.write(trx =>
      trx.deleteFrom(table).where(hasExpired).execute(),
    );
  }
};

const namesInUse = async (db, names, removedSince) => {
  const rows = await db
    .selectFrom('photos')
    .select('fileId')
    .where(
      'fileId',
      'in',
      names.map(name => basename(name, '.jpg')),
    )
    .where(eb =>
      eb('state', '!=', 'removed').or('updatedAt', '>', removedSince),
    )
    .execute();
  return new Set(rows.map(({ fileId }) => `${fileId}.jpg`));
};

const orphansIn = async (db, folder, removedSince) => {
  const unchecked = await readdir(folder);
  const orphans = [];
  while (unchecked.length > 0) {
    const names = unchecked.splice(0, FILES_AT_ONCE);
    const inUse = await namesInUse(db, names, removedSince);
    orphans.push(...names.filter(name => !inUse.has(name)));
  }
  return orphans.map(name => join(folder, name));
};

const removeOrphanedFiles = async ({ slowDb: db }, dataDir, now) => {
  // Files older than this database are another's: a server started with the
  // wrong --database-url must not empty the photo folder.
  const { since } = await db
    .selectFrom('companies')
    .select(eb => eb.fn.min('createdAt').as('since'))
    .executeTakeFirst();
  const until = now - FILE_GRACE;
  const folders = await ifPresent(readdir(photosDir(dataDir)), []);

  for (const prefix of folders.filter(name => /^[0-9a-f]{2}$/.test(name))) {
    const folder = join(photosDir(dataDir), prefix);
    for (const path of await orphansIn(db, folder, until)) {
      const { mtimeMs } = await ifPresent(stat(path), {});
      if (mtimeMs >= (since ?? Infinity) && mtimeMs < until) {
        await rm(path, { force: true });
      }
    }
  }
};

// Clears away expired sessions and tokens, files that no photo refers to, and
// uploads that were never finished.
export const cleanUp = async ({ database, dataDir, now }) => {
  await removeExpiredRows(database, now());
  await removeOrphanedFiles(database, dataDir, now());
  await removePartialsBefore(dataDir, now() - FILE_GRACE);
};

// Gives a function that stops the schedule.
export const scheduleCleanUp = (services, log) => {
  const run = () =>
    cleanUp(services).catch(err => log.warn({ err }, 'clean-up failed'));
  const timers = [
    setTimeout(run, FIRST_RUN_AFTER),
    setInterval(run, RUN_EVERY),
  ];
  return () => timers.forEach(clearTimeout);
};
