import { constants } from 'node:fs';
import { chmod, copyFile, mkdir, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import pLimit from 'p-limit';
import { photoPath, photosDir, syncToDisk } from '../photos/files.js';

export const MANIFEST = 'backup.json';
export const BACKUP_FORMAT = 1;
const COPIES_AT_ONCE = 8;

export const copyPrivately = async (from, to) => {
  await mkdir(dirname(to), { recursive: true, mode: 0o700 });
  await copyFile(from, to, constants.COPYFILE_FICLONE);
  await chmod(to, 0o600);
  await syncToDisk(to);
};

// Copies the files that a database refers to. Gives { copied, missing }.
export const copyPhotos = async ({ db }, from, to) => {
  const photos = await db
    .selectFrom('photos')
    .select('fileId')
    .where('state', '!=', 'removed')
    .execute();
  const missing = [];
  const folders = new Set();
  const faults = [];
  await pLimit(COPIES_AT_ONCE).map(photos, async ({ fileId }) => {
    if (faults.length === 0) {
      const [source, copy] = [from, to].map(dir => photoPath(dir, fileId));
      await copyPrivately(source, copy).then(
        () => folders.add(dirname(copy)).add(photosDir(to)),
        error =>
          error.code === 'ENOENT' ? missing.push(fileId) : faults.push(error),
      );
    }
  });
  // Thrown only now, when no copy is still under way.
  if (faults.length > 0) {
    throw faults[0];
  }
  await Promise.all(Array.from(folders, syncToDisk));
  return { copied: photos.length - missing.length, missing };
};

// A disk that is mounted on a folder brings lost+found with it.
const contentsOf = async folder =>
  (await readdir(folder)).filter(name => name !== 'lost+found');

// Fills a new or empty folder, and leaves it empty if `work` fails.
export const fillEmptyFolder = async (folder, work) => {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await contentsOf(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Choose a new or empty folder.`);
  }
  try {
    const result = await work();
    await syncToDisk(folder);
    return result;
  } catch (error) {
    for (const name of await contentsOf(folder)) {
      await rm(join(folder, name), { recursive: true });
    }
    throw error;
  }
};
