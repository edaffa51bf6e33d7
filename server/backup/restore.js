import { readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { needsSetup } from '../admins/firstStart.js';
import { copyTables } from '../database/copy.js';
import { usingDatabase } from '../database/index.js';
import { sqlitePath } from '../database/sqlite.js';
import {
  BACKUP_FORMAT,
  copyPhotos,
  copyPrivately,
  fillEmptyFolder,
  MANIFEST,
} from './folders.js';

const readManifest = async folder => {
  const manifest = await readFile(join(folder, MANIFEST), 'utf8')
    .then(JSON.parse)
    .catch(error => {
      throw new Error(
        `${folder} is not a finished backup: ${MANIFEST} could not be read (${error.code ?? error.name}).`,
      );
    });
  if (manifest.format > BACKUP_FORMAT) {
    throw new Error(
      `This backup was made by a newer Fleet Field (${manifest.version}). Upgrade Fleet Field. Nothing was changed.`,
    );
  }
  return manifest;
};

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
export const restore = async (folder, storage) => {
  const { dataDir, databaseUrl } = storage;
  const manifest = await readManifest(folder);
  const staging = join(dataDir, 'restoring');

  return fillEmptyFolder(dataDir, async () => {
    if (databaseUrl) {
      await usingDatabase(storage, refuseIfInUse);
    }
    await copyPrivately(sqlitePath(folder), sqlitePath(staging));
    await usingDatabase({ dataDir: staging }, async staged => {
      const { copied, missing } = await copyPhotos(staged, folder, dataDir);
      if ((await needsSetup(staged.db)) || copied < manifest.photos.copied) {
        throw new Error(
          `The backup is damaged: it has ${copied} of its ${manifest.photos.copied} photos${missing[0] ? `, and lacks ${missing[0]}.jpg` : ', and no company'}. Nothing was restored.`,
        );
      }
      await staged.write(endEverySession);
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
