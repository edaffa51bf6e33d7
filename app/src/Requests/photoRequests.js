import { json } from './accepting.js';
import { idempotencyHeader, timesOf } from './queuedItems.js';
import { photoRemovalReply, photoReply } from './taskReplies.js';

export const uploadPhoto = (
  client,
  photo,
  { photoFiles, clock, signal, onSent, replyMs },
) =>
  client.send(async () => ({
    method: 'POST',
    url: `/tasks/${photo.taskId}/photos`,
    headers: idempotencyHeader(photo),
    data: await photoFiles.uploadForm(photo.fileName, {
      baseVersion: String(photo.baseVersion),
      ...timesOf(photo, clock),
    }),
    signal,
    onSent,
    replyMs,
    accept: json(photoReply),
  }));

export const sendPhotoRemoval = (client, action) =>
  client.send(() => ({
    method: 'DELETE',
    url: `/tasks/${action.taskId}/photos/${action.payload.photoId}`,
    headers: idempotencyHeader(action),
    accept: json(photoRemovalReply),
  }));

// An error's body is a blob too, so an expired token reads as `unreachable`.
export const downloadPhoto = (client, storageUrl) =>
  client.send(() => ({
    url: storageUrl,
    responseType: 'blob',
    accept: ({ status, headers, data }) =>
      status === 200 && headers['content-type'] === 'image/jpeg'
        ? data
        : undefined,
  }));
