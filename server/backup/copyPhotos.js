import { link, mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import pLimit from 'p-limit';
import { photoPath, photosDir, syncToDisk } from '../photos/files.js';
import { sizeOfFile } from '../photos/space.js';
import { copyPrivately } from './folders.js';

const COPIES_AT_ONCE = 8;

const explainLinkFault = error => {
  throw ['EXDEV', 'EPERM', 'ENOTSUP'].includes(error.code)
    ? new Error(
        `--link-to needs both backups on one disk that has hard links (${error.code}).`,
      )
    : error;
};

// An earlier copy of another size is damaged, and is not passed on.
const linkOrCopy = async ({ source, earlier, copy }) => {
  const size = earlier && (await sizeOfFile(earlier));
  if (size && size === ((await sizeOfFile(source)) ?? size)) {
    await mkdir(dirname(copy), { recursive: true, mode: 0o700 });
    await link(earlier, copy).catch(explainLinkFault);
  } else {
    await copyPrivately(source, copy);
  }
};

// Copies the files that a database refers to, or hard-links those that the
// backup at `linkTo` holds. Gives { copied, missing }.
export const copyPhotos = async ({ db }, { from, to, linkTo, onProgress }) => {
  const photos = await db
    .selectFrom('photos')
    .select('fileId')
    .where('state', '!=', 'removed')
    .execute();
  const missing = [];
  const folders = new Set();
  const faults = [];
  let done = 0;
  await pLimit(COPIES_AT_ONCE).map(photos, async ({ fileId }) => {
    if (faults.length === 0) {
      const [source, copy, earlier] = [from, to, linkTo].map(
        dir => dir && photoPath(dir, fileId),
      );
      await linkOrCopy({ source, earlier, copy }).then(
        () => folders.add(dirname(copy)).add(photosDir(to)),
        error =>
          error.code === 'ENOENT' ? missing.push(fileId) : faults.push(error),
      );
      done += 1;
      onProgress?.(done, photos.length);
    }
  });
  // Thrown only now, when no copy is still under way.
  if (faults.length > 0) {
    throw faults[0];
  }
  await Promise.all(Array.from(folders, syncToDisk));
  return { copied: photos.length - missing.length, missing };
};
