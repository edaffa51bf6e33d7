import { randomUUID } from 'node:crypto';
import { ApiError } from '../http/errors.js';
import { storageUrlOf } from '../tasks/views.js';
import {
  discardPhoto,
  keepPhoto,
  photoPath,
  uncheckedPath,
  writeUnchecked,
} from './files.js';
import { checkJpeg } from './jpegCheck.js';
import { partialPath, removePartial } from './partials.js';
import { recordPhoto } from './records.js';
import { sizeOfFile } from './space.js';

export const photoReplyOf = ({ photo, taskAndSeq }) => ({
  id: photo.id,
  storageUrl: storageUrlOf(photo),
  late: photo.state === 'late',
  ...taskAndSeq,
});

/**
 * Checks a photo, puts it on disk and records it. `upload` is { agent, taskId,
 * id, arrivedAt }. `receive(write)` hands its bytes to `write` as a stream, and
 * gives its fields.
 */
export const savePhoto = async ({ database, dataDir }, upload, receive) => {
  const fileId = randomUUID();
  const partial = partialPath(dataDir, upload);
  const discardAndThrow = async error => {
    await discardPhoto(dataDir, fileId);
    throw error;
  };

  const fields = await receive(stream =>
    writeUnchecked(dataDir, fileId, stream),
  ).catch(discardAndThrow);
  let recorded;
  try {
    await checkJpeg(uncheckedPath(dataDir, fileId));
    await keepPhoto(dataDir, fileId).catch(discardAndThrow);
    const bytes = await sizeOfFile(photoPath(dataDir, fileId));
    const details = { ...fields, ...upload, fileId, bytes };
    recorded = await database.write(trx =>
      recordPhoto(trx, details, upload.arrivedAt),
    );
  } catch (error) {
    // After any other fault the row may have been committed, so the file stays.
    if (error instanceof ApiError) {
      await Promise.all([
        discardPhoto(dataDir, fileId),
        removePartial(partial),
      ]);
    }
    throw error;
  }
  if (recorded.photo.fileId !== fileId) {
    await discardPhoto(dataDir, fileId);
  }
  await removePartial(partial);
  return photoReplyOf(recorded);
};
