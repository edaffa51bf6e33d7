import { REQUEST_SILENCE_MS } from '../../Requests/createHttp.js';
import { uploadPhoto } from '../../Requests/photoRequests.js';
import { uploadProgressed } from '../../Store/activitySlice.js';
import { selectQueue } from '../../Store/selectors.js';
import {
  failedUploadsRetried,
  itemAnswered,
  itemRefused,
  uploadFailed,
} from '../../Store/workSlice.js';
import { reportUnexpected } from '../Timing/createLoop.js';
import { createRests } from '../Timing/createRests.js';
import { photosReadyToSend } from './sendingOrder.js';

const UPLOADS_AT_ONCE = 2;
const RETRY_WAITS_MS = [2000, 8000, 30_000];
const LONGEST_WAIT_MS = RETRY_WAITS_MS[RETRY_WAITS_MS.length - 1];
const LONGEST_REPLY_MS = 120_000;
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
  // Set while the server is away or busy, so that the rest of a backlog is not tried in vain.
  const pause = createRests(clock, () => fill());
  // Outcomes that a full phone could not save, kept so as not to upload again.
  const unsaved = new Map();
  // Progress counts bytes given to the system, whose buffer can take a whole
  // photo. On a slow link the silence after that is long, so this learns to wait.
  let replyMs = REQUEST_SILENCE_MS;
  let chances = 0;
  let isStopped = false;

  const showPercent = (id, percent) => {
    const shown = store.getState().activity.uploadPercent[id] ?? null;
    if (!isStopped && shown !== percent) {
      store.dispatch(uploadProgressed({ id, percent }));
    }
  };

  // This and the next give the change to save, if there is one.
  const send = async (photo, signal) => {
    const { id } = photo;
    if (!(await device.photoFiles.exists(photo.fileName))) {
      return itemRefused({ id, refusal: FILE_MISSING });
    }
    const reply = await uploadPhoto(client, photo, {
      photoFiles: device.photoFiles,
      clock,
      signal,
      replyMs,
      onSent: fraction =>
        uploads.has(id) && showPercent(id, Math.floor(fraction * 20) * 5),
    });
    // Late on a completed task means the agent's other phone was first.
    const isConflict = reply.late && reply.task.status !== 'completed';
    return itemAnswered({ item: photo, reply, isConflict, at: clock.now() });
  };

  const handleFailure = async ({ id }, failure, chancesBefore) => {
    const { kind, code, message } = failure;
    report(failure);
    if (kind === 'cancelled') {
      return null;
    }
    if (kind === 'refused') {
      return itemRefused({ id, refusal: { code, message } });
    }
    if (kind === 'throttled') {
      const askedMs = failure.retryAfterSeconds * 1000;
      pause.begin('link', Math.max(askedMs, RETRY_WAITS_MS[0]));
      return null;
    }
    if (kind && !failure.reply) {
      if (!(await connection.check())) {
        pause.begin('link', LONGEST_WAIT_MS);
        return null;
      }
      // It was begun before a reconnect, so the link was at fault.
      if (chances > chancesBefore) {
        return null;
      }
      replyMs = Math.min(2 * replyMs, LONGEST_REPLY_MS);
    }
    const spent = retriesSpent.get(id) ?? 0;
    if (spent === RETRY_WAITS_MS.length) {
      retriesSpent.delete(id);
      return uploadFailed(id);
    }
    retriesSpent.set(id, spent + 1);
    rests.begin(id, RETRY_WAITS_MS[spent]);
    return null;
  };

  const upload = async photo => {
    const { id } = photo;
    const chancesBefore = chances;
    const controller = new AbortController();
    uploads.set(id, controller);
    const change =
      unsaved.get(id) ??
      (await send(photo, controller.signal).catch(failure =>
        handleFailure(photo, failure, chancesBefore),
      ));
    unsaved.delete(id);
    await writer.save(change).catch(error => {
      report(error);
      unsaved.set(id, change);
      rests.begin(id, LONGEST_WAIT_MS);
    });
    uploads.delete(id);
    showPercent(id, null);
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
      chances += 1;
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
