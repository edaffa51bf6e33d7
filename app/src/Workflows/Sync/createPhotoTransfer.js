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
// By now the first bytes of a request have arrived, even over 2G.
const FIRST_BYTES_MS = 4000;

/**
 * Gives `transfer(photo, { signal, onProgress })`, which makes one try at a
 * photo, from where the last one stopped. That resolves to the server's reply,
 * or to null if the photo's file is gone.
 *
 * A request carries all that is left, since the server keeps whatever reaches
 * it. But a buffering proxy throws a broken request away. So once requests break
 * with nothing to show, each carries only a few seconds' worth.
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
  let wastedMs = 0;

  const resizePieces = bytes => {
    pieceBytes = Math.max(Math.round(bytes), SMALLEST_PIECE_BYTES);
    mayBeBuffered = true;
  };

  const askServer = async (photo, signal) => {
    const status = await fetchUploadStatus(client, photo, signal);
    const { offset, end } = ranges.get(photo.id) ?? {};
    const showsPartOfRequest =
      offset < status.received && status.received < end;
    if (showsPartOfRequest) {
      pieceBytes = Infinity;
      mayBeBuffered = false;
      wastedMs = 0;
    }
    return status;
  };

  const sendFrom = async (photo, offset, { size, signal, onProgress }) => {
    const length = Math.min(pieceBytes, size - offset);
    const range = { offset, end: offset + length, size };
    const request = length === size ? uploadPhoto : uploadPiece;
    const startedAt = clock.now();
    const tookMs = () => Math.abs(clock.now() - startedAt);
    ranges.set(photo.id, range);
    try {
      const status = await watchUpload(context, {
        ...range,
        mayBeBuffered,
        isShort: pieceBytes < size,
        signal,
        send: own => request(context, photo, own, range),
        askServer: own => askServer(photo, own),
        onReceived: received => onProgress(received / size),
      });
      if (length === pieceBytes) {
        resizePieces(length * Math.min(PIECE_MS / tookMs(), 2));
      }
      return status;
    } catch (failure) {
      const hasBroken = failure.kind === 'unreachable';
      if (hasBroken) {
        wastedMs += tookMs();
      }
      // A proxy may also turn a request away for its size.
      if (
        (hasBroken && wastedMs > FIRST_BYTES_MS) ||
        failure.kind === 'blocked'
      ) {
        resizePieces(Math.min(length / 2, FIRST_PIECE_BYTES));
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
