import { uploadPhoto } from '../../Requests/photoRequests.js';
import { uploadProgressed } from '../../Store/activitySlice.js';
import { selectQueue } from '../../Store/selectors.js';
import {
  failedUploadsRetried,
  itemAnswered,
  itemRefused,
  uploadFailed,
} from '../../Store/workActions.js';
import { reportUnexpected } from '../Timing/createLoop.js';
import { createRests } from '../Timing/createRests.js';
import { photosReadyToSend } from './sendingOrder.js';

const UPLOADS_AT_ONCE = 2;
const RETRY_WAITS_MS = [2000, 8000, 30_000];
const LONGEST_WAIT_MS = RETRY_WAITS_MS[RETRY_WAITS_MS.length - 1];
const FILE_MISSING = {
  code: 'file_missing',
  message: 'This photo is no longer on the phone. Take it again.',
};

// Uploads queued photos, alongside the sender.
export const startUploader = context => {
  const { device, clock, store, client, writer, connection } = context;
  const uploads = new Map();
  const retriesSpent = new Map();
  const rests = createRests(clock, () => fill());
  const report = reportUnexpected(device);
  // Set while the server is away, so that the rest of a backlog is not tried in vain.
  const pause = createRests(clock, () => fill());
  let isStopped = false;

  const showPercent = (id, percent) => {
    const shown = store.getState().activity.uploadPercent[id] ?? null;
    if (!isStopped && shown !== percent) {
      store.dispatch(uploadProgressed({ id, percent }));
    }
  };

  const send = async (photo, signal) => {
    const { id } = photo;
    if (!(await device.photoFiles.exists(photo.fileName))) {
      return writer.save(itemRefused({ id, refusal: FILE_MISSING }));
    }
    const reply = await uploadPhoto(client, photo, {
      photoFiles: device.photoFiles,
      clock,
      signal,
      onSent: fraction =>
        uploads.has(id) && showPercent(id, Math.floor(fraction * 20) * 5),
    });
    // Late on a completed task means the agent's other phone was first.
    const isConflict = reply.late && reply.task.status !== 'completed';
    return writer.save(
      itemAnswered({ item: photo, reply, isConflict, at: clock.now() }),
    );
  };

  const handleFailure = async ({ id }, failure) => {
    const { kind, code, message } = failure;
    report(failure);
    if (kind === 'cancelled') {
      return;
    }
    if (kind === 'refused') {
      await writer.save(itemRefused({ id, refusal: { code, message } }));
      return;
    }
    const isLinkInDoubt = kind && !failure.reply;
    if (isLinkInDoubt && !(await connection.check())) {
      pause.begin('link', LONGEST_WAIT_MS);
      return;
    }
    const spent = retriesSpent.get(id) ?? 0;
    if (spent < RETRY_WAITS_MS.length) {
      retriesSpent.set(id, spent + 1);
      const asked = (failure.retryAfterSeconds ?? 0) * 1000;
      rests.begin(id, Math.max(RETRY_WAITS_MS[spent], asked));
    } else {
      retriesSpent.delete(id);
      await writer.save(uploadFailed(id));
    }
  };

  const upload = async photo => {
    const controller = new AbortController();
    uploads.set(photo.id, controller);
    await send(photo, controller.signal)
      .catch(failure => handleFailure(photo, failure))
      .catch(error => {
        report(error);
        rests.begin(photo.id, LONGEST_WAIT_MS);
      });
    uploads.delete(photo.id);
    showPercent(photo.id, null);
    fill();
  };

  const fill = () => {
    if (isStopped || client.isClosed()) {
      rests.endAll();
      pause.endAll();
      return;
    }
    const queue = selectQueue(store.getState());
    uploads.forEach((controller, id) => {
      if (!queue.photos.some(photo => photo.id === id)) {
        controller.abort();
      }
    });
    if (!pause.has('link')) {
      photosReadyToSend(queue)
        .filter(({ id }) => !uploads.has(id) && !rests.has(id))
        .slice(0, UPLOADS_AT_ONCE - uploads.size)
        .forEach(upload);
    }
  };

  return {
    queueChanged: fill,
    tryNow: () => {
      rests.endAll();
      pause.endAll();
      writer.save(failedUploadsRetried()).catch(report);
      fill();
    },
    stop: () => {
      isStopped = true;
      fill();
    },
  };
};
