import { stat, statfs } from 'node:fs/promises';
import { inBatches } from '../batches.js';
import { isDiskFull } from '../database/faults.js';
import { prepared } from '../database/prepared.js';
import { ifPresent, photoPath } from './files.js';

const GB = 1e9;
const SIZES_PER_WRITE = 200;

export const sizeOfFile = path =>
  ifPresent(
    stat(path).then(({ size }) => size),
    null,
  );

const saveSize = prepared((db, $) =>
  db
    .updateTable('photos')
    .set({ bytes: $.bytes })
    .where('fileId', '=', $.fileId),
);

const photosOf = (db, companyId) =>
  db
    .selectFrom('photos')
    .where('state', '!=', 'removed')
    .where(
      'agentId',
      'in',
      db.selectFrom('agents').select('id').where('companyId', '=', companyId),
    );

// Version 1.0.0 saved no sizes, so its photos are measured here, once.
export const readPhotoSpace = async ({ database, dataDir }, companyId) => {
  const photos = photosOf(database.slowDb, companyId);
  const unmeasured = await photos
    .select('fileId')
    .where('bytes', 'is', null)
    .execute();
  let unsavedBytes = 0;
  for await (const batch of inBatches(unmeasured, SIZES_PER_WRITE)) {
    const sizes = await Promise.all(
      batch.map(({ fileId }) => sizeOfFile(photoPath(dataDir, fileId))),
    );
    try {
      await database.write(async trx => {
        for (const [at, { fileId }] of batch.entries()) {
          await saveSize(trx, { fileId, bytes: sizes[at] ?? 0 });
        }
      });
    } catch (error) {
      // A full disk is when the answer is needed most.
      if (!isDiskFull(error)) {
        throw error;
      }
      unsavedBytes = sizes.reduce((sum, size) => sum + size, unsavedBytes);
    }
  }
  const { count, bytes } = await photos
    .select(({ fn }) => [
      fn.countAll().as('count'),
      fn.sum('bytes').as('bytes'),
    ])
    .executeTakeFirstOrThrow();
  return { photoCount: count, photoBytes: Number(bytes) + unsavedBytes };
};

// A tenth of the disk, but 10 GB is months of photos on any disk.
export const isNearlyFull = ({ freeBytes, totalBytes }) =>
  freeBytes < Math.min(totalBytes / 10, 10 * GB);

export const readDiskSpace = async dataDir => {
  const { bsize, bavail, blocks } = await statfs(dataDir);
  const disk = { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
  return { ...disk, isNearlyFull: isNearlyFull(disk) };
};
