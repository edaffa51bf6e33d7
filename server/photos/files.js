import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

// Files are named by the server, never by the phone, and are never rewritten.
export const photosDir = dataDir => join(dataDir, 'photos');
export const photoPath = (dataDir, fileId) =>
  join(photosDir(dataDir), fileId.slice(0, 2), `${fileId}.jpg`);
// An upload gets its real name only once it is checked and on disk.
export const uncheckedPath = (dataDir, fileId) =>
  `${photoPath(dataDir, fileId)}.part`;

export const ifPresent = (promise, otherwise) =>
  promise.catch(error =>
    error.code === 'ENOENT' ? otherwise : Promise.reject(error),
  );

const withFile = async (path, flags, work) => {
  const file = await open(path, flags, 0o600);
  try {
    return await work(file);
  } finally {
    await file.close();
  }
};

export const syncToDisk = path => withFile(path, 'r', file => file.sync());

export const writeUnchecked = async (dataDir, fileId, stream) => {
  const path = uncheckedPath(dataDir, fileId);
  if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) {
    await Promise.all([syncToDisk(photosDir(dataDir)), syncToDisk(dataDir)]);
  }
  await withFile(path, 'wx', file => file.writeFile(stream));
};

export const readStart = (path, length) =>
  withFile(path, 'r', async file => {
    const { buffer } = await file.read(Buffer.alloc(length), 0, length, 0);
    return buffer;
  });

export const keepPhoto = async (dataDir, fileId) => {
  const path = photoPath(dataDir, fileId);
  await syncToDisk(uncheckedPath(dataDir, fileId));
  await rename(uncheckedPath(dataDir, fileId), path);
  await syncToDisk(dirname(path));
};

export const discardPhoto = (dataDir, fileId) =>
  Promise.all(
    [uncheckedPath, photoPath].map(pathOf =>
      rm(pathOf(dataDir, fileId), { force: true }),
    ),
  );
