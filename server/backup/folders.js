import { constants } from 'node:fs';
import { chmod, copyFile, mkdir, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { syncToDisk } from '../photos/files.js';

export const copyPrivately = async (from, to) => {
  await mkdir(dirname(to), { recursive: true, mode: 0o700 });
  await copyFile(from, to, constants.COPYFILE_FICLONE);
  await chmod(to, 0o600);
  await syncToDisk(to);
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
