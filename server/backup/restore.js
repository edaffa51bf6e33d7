import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { needsSetup } from '../admins/firstStart.js';
import { copyTables } from '../database/copy.js';
import { usingDatabase } from '../database/index.js';
import { sqlitePath } from '../database/sqlite.js';
import { startNewReferenceSeries } from '../tasks/references.js';
import { copyPhotos } from './copyPhotos.js';
import { copyPrivately, fillEmptyFolder } from './folders.js';
import { readManifest } from './manifest.js';

// A phone that stayed signed in would trust what it saw after the backup over
// the restored data. Signed out, it starts afresh and sends its queue again.
const endEverySession = async trx => {
  await trx.deleteFrom('sessions').execute();
  await trx.deleteFrom('adminSessions').execute();
};

const refuseIfInUse = async ({ db }) => {
  if (!(await needsSetup(db))) {
    throw new Error(
      'That database already holds a company. Restore into an empty one.',
    );
  }
};

// The backup is only read. Its copy is migrated to one side, and becomes the
// live database last, so an interrupted restore is never served.
export const restore = async (folder, storage, { onProgress } = {}) => {
  const { dataDir, databaseUrl } = storage;
  const manifest = await readManifest(folder);
  const staging = join(dataDir, 'restoring');

  return fillEmptyFolder(dataDir, async () => {
    if (databaseUrl) {
      await usingDatabase(storage, refuseIfInUse);
    }
    await copyPrivately(sqlitePath(folder), sqlitePath(staging));
    await usingDatabase({ dataDir: staging }, async staged => {
      const { copied, missing } = await copyPhotos(staged, {
        from: folder,
        to: dataDir,
        onProgress,
      });
      if ((await needsSetup(staged.db)) || copied < manifest.photos.copied) {
        throw new Error(
          `The backup is damaged: it has ${copied} of its ${manifest.photos.copied} photos${missing[0] ? `, and lacks ${missing[0]}.jpg` : ', and no company'}. Nothing was restored.`,
        );
      }
      await staged.write(endEverySession);
      await staged.write(startNewReferenceSeries);
      if (databaseUrl) {
        await usingDatabase(storage, live => copyTables(staged, live));
      }
    });
    if (!databaseUrl) {
      await rename(sqlitePath(staging), sqlitePath(dataDir));
    }
    await rm(staging, { recursive: true });
    return manifest;
  });
};
