import {
  fetchUploadStatus,
  uploadPhoto,
  uploadPiece,
} from '../../Requests/photoRequests.js';
import { cancelled } from '../../Requests/RequestFailure.js';
import { selectQueue } from '../../Store/selectors.js';
import { watchUpload } from './watchUpload.js';

const SMALLEST_PIECE_BYTES = 2000;
const FIRST_PIECE_BYTES = 16_000;
const PIECE_MS = 6000;

/**
 * Gives `transfer(photo, { signal, onProgress })`, which makes one try at a
 * photo, from where the last one stopped. That resolves to the server's reply,
 * or to null if the photo's file is gone.
 *
 * A request carries all that is left, since the server keeps whatever reaches
 * it. But a buffering proxy throws a broken request away. So after a break,
 * requests carry a few seconds' worth, until the server shows part of one.
 */
export const createPhotoTransfer = context => {
  const { device, clock, store, client } = context;
  const { photoFiles } = device;
  // Photos queued before this may have been tried in an earlier session.
  const { nextOrder: firstNewOrder } = selectQueue(store.getState());
  // By photo id, the { offset, end } of its latest request.
  const ranges = new Map();
  let pieceBytes = Infinity;
  let mayBeBuffered = true;

  const resizePieces = bytes => {
    pieceBytes = Math.max(Math.round(bytes), SMALLEST_PIECE_BYTES);
  };

  const askServer = async (photo, signal) => {
    const status = await fetchUploadStatus(client, photo, signal);
    const { offset, end } = ranges.get(photo.id) ?? {};
    if (offset < status.received && status.received < end) {
      pieceBytes = Infinity;
      mayBeBuffered = false;
    }
    return status;
  };

  const sendFrom = async (photo, offset, { size, signal, onProgress }) => {
    const range = { offset, end: Math.min(offset + pieceBytes, size), size };
    const length = range.end - offset;
    const request = length === size ? uploadPhoto : uploadPiece;
    const startedAt = clock.now();
    let hasSentBytes = false;
    const onSent = () => (hasSentBytes = true);
    ranges.set(photo.id, range);
    try {
      const status = await watchUpload(context, {
        ...range,
        mayBeBuffered,
        signal,
        send: own => request(context, photo, { range, onSent, signal: own }),
        askServer: own => askServer(photo, own),
        onReceived: received => onProgress(received / size),
      });
      if (length === pieceBytes) {
        const tookMs = clock.now() - startedAt;
        resizePieces(length * Math.min(PIECE_MS / tookMs, 2));
      }
      return status;
    } catch (failure) {
      if (hasSentBytes && ['unreachable', 'blocked'].includes(failure.kind)) {
        resizePieces(Math.min(length / 2, FIRST_PIECE_BYTES));
        mayBeBuffered = true;
      }
      throw failure;
    }
  };

  return async (photo, { signal, onProgress }) => {
    const isNew = photo.order >= firstNewOrder && !ranges.has(photo.id);
    let status = isNew ? { received: 0 } : await askServer(photo, signal);
    while (!status.photo) {
      if (!(await photoFiles.exists(photo.fileName))) {
        return null;
      }
      const size = await photoFiles.sizeOf(photo.fileName);
      if (signal.aborted) {
        throw cancelled();
      }
      onProgress(status.received / size);
      const options = { size, signal, onProgress };
      status = await sendFrom(photo, status.received, options);
    }
    onProgress(1);
    return status.photo;
  };
};
