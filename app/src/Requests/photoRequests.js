import { PIECE_TYPE, uploadStatus } from '../../../contract/uploadSchemas.js';
import { json } from './accepting.js';
import { idempotencyHeader, timesOf } from './queuedItems.js';
import { photoRemovalReply, photoReply } from './taskReplies.js';

const statusReply = uploadStatus.extend({ photo: photoReply.nullable() });
const uploadUrl = photo => `/tasks/${photo.taskId}/uploads/${photo.id}`;

// React Native's forms take only text.
const fieldsOf = (photo, clock) =>
  Object.fromEntries(
    Object.entries({
      baseVersion: photo.baseVersion,
      ...(photo.fromGallery && { fromGallery: true }),
      ...timesOf(photo, clock),
    }).map(([name, value]) => [name, String(value)]),
  );

// This and the next two give the upload's status.
export const fetchUploadStatus = (client, photo, signal) =>
  client.send(() => ({
    url: uploadUrl(photo),
    signal,
    accept: json(statusReply),
  }));

export const uploadPhoto = ({ client, device, clock }, photo, signal) =>
  client.send(async () => ({
    method: 'POST',
    url: `/tasks/${photo.taskId}/photos`,
    headers: idempotencyHeader(photo),
    data: await device.photoFiles.uploadForm(
      photo.fileName,
      fieldsOf(photo, clock),
    ),
    signal,
    isUpload: true,
    accept: json(photoReply.transform(reply => ({ photo: reply }))),
  }));

export const uploadPiece = async (
  { client, device, clock },
  photo,
  signal,
  { offset, end, size },
) => {
  const blob = await device.photoFiles.blobOf(photo.fileName);
  return client.send(() => ({
    method: 'PATCH',
    url: uploadUrl(photo),
    params: { offset, size, ...fieldsOf(photo, clock) },
    headers: { 'Content-Type': PIECE_TYPE },
    data: blob.slice(offset, end, PIECE_TYPE),
    // axios does not recognise React Native's Blob, and would send it as JSON.
    transformRequest: [],
    signal,
    isUpload: true,
    accept: json(statusReply),
  }));
};

export const sendPhotoRemoval = (client, action) =>
  client.send(() => ({
    method: 'DELETE',
    url: `/tasks/${action.taskId}/photos/${action.payload.photoId}`,
    headers: idempotencyHeader(action),
    accept: json(photoRemovalReply),
  }));

// An error's body is a blob too, so an expired token is not recognised.
export const downloadPhoto = (client, storageUrl) =>
  client.send(() => ({
    url: storageUrl,
    responseType: 'blob',
    accept: ({ status, headers, data }) =>
      status === 200 && headers['content-type'] === 'image/jpeg'
        ? data
        : undefined,
  }));
