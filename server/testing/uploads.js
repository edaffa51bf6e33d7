import { PIECE_TYPE } from '../../contract/uploadSchemas.js';
import { bodyOf } from './client.js';

// One photo's resumable upload, as `caller` sees it.
export const resumable = (caller, task, photoId, bytes) => {
  const path = `/tasks/${task.id}/uploads/${photoId}`;
  return {
    status: () => bodyOf(caller.get(path)),
    send: (offset, end, fields) =>
      caller.patch(
        `${path}?${new URLSearchParams({ offset, size: bytes.length, ...fields })}`,
        bytes.subarray(offset, end),
        { 'content-type': PIECE_TYPE },
      ),
  };
};
