import { needsSetup } from '../admins/firstStart.js';
import { saveAsSqlite } from '../database/copy.js';
import { usingDatabase } from '../database/index.js';
import { sqlitePath } from '../database/sqlite.js';
import { syncToDisk } from '../photos/files.js';
import { copyPhotos } from './copyPhotos.js';
import { fillEmptyFolder } from './folders.js';
import { readManifest, writeManifest } from './manifest.js';

// A photo's file is on disk before its row, is never rewritten, and outlasts
// its removal by a day. So the files of a snapshot can be copied afterwards.
const writeBackup = async (live, copying) => {
  const folder = copying.to;
  const takenAt = new Date().toISOString();
  await saveAsSqlite(live, folder);
  const photos = await usingDatabase({ dataDir: folder }, snapshot =>
    copyPhotos(snapshot, copying),
  );
  await syncToDisk(sqlitePath(folder));
  await writeManifest(folder, { takenAt, photos });
  return { takenAt, photos };
};

export const backUp = (storage, folder, { linkTo, onProgress } = {}) =>
  usingDatabase({ ...storage, mustExist: true }, async live => {
    if (await needsSetup(live.db)) {
      throw new Error(
        'There is no company to back up. Check --data and --database-url.',
      );
    }
    if (linkTo) {
      await readManifest(linkTo);
    }
    return fillEmptyFolder(folder, () =>
      writeBackup(live, {
        from: storage.dataDir,
        to: folder,
        linkTo,
        onProgress,
      }),
    );
  });
