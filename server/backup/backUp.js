import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { needsSetup } from '../admins/firstStart.js';
import { saveAsSqlite } from '../database/copy.js';
import { usingDatabase } from '../database/index.js';
import { sqlitePath } from '../database/sqlite.js';
import { syncToDisk } from '../photos/files.js';
import { version } from '../version.js';
import {
  BACKUP_FORMAT,
  copyPhotos,
  fillEmptyFolder,
  MANIFEST,
} from './folders.js';

const nothingToBackUp = () =>
  new Error('There is no company to back up. Check --data and --database-url.');

// A photo's file is on disk before its row, is never rewritten, and outlasts
// its removal by a day. So the files of a snapshot can be copied afterwards.
export const backUp = async (storage, folder) => {
  if (!storage.databaseUrl && !existsSync(sqlitePath(storage.dataDir))) {
    throw nothingToBackUp();
  }
  return fillEmptyFolder(folder, async () => {
    const takenAt = new Date().toISOString();
    await usingDatabase(storage, async live => {
      if (await needsSetup(live.db)) {
        throw nothingToBackUp();
      }
      await saveAsSqlite(live, folder);
    });
    const photos = await usingDatabase({ dataDir: folder }, snapshot =>
      copyPhotos(snapshot, storage.dataDir, folder),
    );
    await syncToDisk(sqlitePath(folder));

    // Written last: a folder without it is an unfinished backup.
    const manifest = { format: BACKUP_FORMAT, version, takenAt, photos };
    await writeFile(
      join(folder, MANIFEST),
      `${JSON.stringify(manifest, null, 2)}\n`,
      {
        mode: 0o600,
        flush: true,
      },
    );
    return manifest;
  });
};
