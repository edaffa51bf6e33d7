import { createRetrySchedule } from '../../../../contract/retry.js';
import { isCompleted } from '../../../../contract/taskStates.js';
import { uploadProgressed } from '../../Store/activitySlice.js';
import { findItem } from '../../Store/queueRules.js';
import { selectQueue } from '../../Store/selectors.js';
import { selectCanSend } from '../../Store/syncSelectors.js';
import {
  failedUploadsRetried,
  itemAnswered,
  itemRefused,
  uploadFailed,
} from '../../Store/workSlice.js';
import { reportUnexpected } from '../createLoop.js';
import { createPhotoTransfer } from './createPhotoTransfer.js';
import { photosReadyToSend } from './sendingOrder.js';

const UPLOADS_AT_ONCE = 2;
const RETRY_WAITS_MS = [2000, 8000, 30_000];
const LONGEST_WAIT_MS = RETRY_WAITS_MS.at(-1);
const FILE_MISSING = {
  code: 'file_missing',
  message: 'This photo is no longer on the phone. Take it again.',
};

// Keys of the retry schedule, beside photo ids. Failed photos share one wait
// and take turns, so a long queue does not flood a failing server.
const EVERY_PHOTO = 'everyPhoto';
const FAILED_PHOTOS = 'failedPhotos';
const hasFailed = photo => photo.uploadState === 'failed';
const retryKeyOf = photo => (hasFailed(photo) ? FAILED_PHOTOS : photo.id);

// Decides when each queued photo is tried, and saves what came of it.
export const startUploader = context => {
  const { device, clock, store, client, writer, connection } = context;
  const report = reportUnexpected(device);
  const transfer = createPhotoTransfer(context);
  const retries = createRetrySchedule({
    clock,
    onDue: () => fill(),
    waitMs: failures => RETRY_WAITS_MS[failures - 1],
  });
  // By photo id, the try under way: { controller, hasMoved, hasReconnected }.
  const attempts = new Map();
  const lastProgress = new Map();
  const turns = new Map();
  const turnsOf = ({ id }) => turns.get(id) ?? 0;
  let isStopped = false;

  const showPercent = (id, percent) => {
    if (!isStopped) {
      store.dispatch(uploadProgressed({ id, percent }));
    }
  };
  const retryFailed = () => writer.save(failedUploadsRetried()).catch(report);

  // These three give the change to save, if there is one.
  const send = async (photo, attempt) => {
    const { id } = photo;
    let startedFrom;
    const onProgress = fraction => {
      showPercent(id, Math.floor(fraction * 100));
      // A try that breaks early learns nothing, so its bytes count for the next.
      attempt.hasMoved ||= fraction > lastProgress.get(id);
      lastProgress.set(id, fraction);
      startedFrom ??= fraction;
      if (fraction > startedFrom) {
        retries.succeeded(id);
        // The server takes photos again.
        if (hasFailed(photo)) {
          retryFailed();
        }
      }
    };
    const { signal } = attempt.controller;
    const reply = await transfer(photo, { signal, onProgress });
    if (!reply) {
      return itemRefused({ id, refusal: FILE_MISSING });
    }
    // Late on a completed task means the agent's other phone was first.
    const isConflict = reply.late && !isCompleted(reply.task);
    return itemAnswered({ item: photo, reply, isConflict, at: clock.now() });
  };

  const spendRetry = photo => {
    const { id } = photo;
    if (!hasFailed(photo) && retries.failuresOf(id) < RETRY_WAITS_MS.length) {
      retries.failed(id);
      return null;
    }
    // Retry starts the count afresh.
    retries.succeeded(id);
    retries.wait(FAILED_PHOTOS, LONGEST_WAIT_MS);
    turns.set(id, turnsOf(photo) + 1);
    return uploadFailed(id);
  };

  const handleFailure = async (photo, attempt, failure) => {
    const { kind, code, message } = failure;
    report(failure);
    if (kind === 'refused') {
      return itemRefused({ id: photo.id, refusal: { code, message } });
    }
    if (kind === 'throttled') {
      const askedMs = failure.retryAfterSeconds * 1000;
      retries.wait(EVERY_PHOTO, Math.max(askedMs, RETRY_WAITS_MS[0]));
      return null;
    }
    const wasCutOff = kind === 'unreachable' && attempt.hasMoved;
    if (wasCutOff || kind === 'cancelled' || kind === 'outdated') {
      return null;
    }
    const isLinkAtFault =
      !failure.isFromServer &&
      (!(await connection.check()) || attempt.hasReconnected);
    return isLinkAtFault ? null : spendRetry(photo);
  };

  const upload = async photo => {
    const attempt = { controller: new AbortController() };
    attempts.set(photo.id, attempt);
    const change = await send(photo, attempt).catch(failure =>
      handleFailure(photo, attempt, failure),
    );
    await writer.save(change).catch(error => {
      report(error);
      retries.wait(retryKeyOf(photo), LONGEST_WAIT_MS);
    });
    attempts.delete(photo.id);
    showPercent(photo.id, null);
    fill();
  };

  const fill = ({ canSend = selectCanSend(store.getState()) } = {}) => {
    if (isStopped || client.isClosed()) {
      retries.cancelWaits();
      return;
    }
    const queue = selectQueue(store.getState());
    attempts.forEach(({ controller }, id) => {
      if (!findItem(queue, id)) {
        controller.abort();
      }
    });
    if (canSend && !retries.isWaiting(EVERY_PHOTO)) {
      photosReadyToSend(queue)
        .filter(photo => !attempts.has(photo.id))
        .filter(photo => !retries.isWaiting(retryKeyOf(photo)))
        .sort((a, b) => turnsOf(a) - turnsOf(b))
        .slice(0, UPLOADS_AT_ONCE - attempts.size)
        .forEach(upload);
    }
  };

  return {
    queueChanged: fill,
    tryNow: () => {
      attempts.forEach(attempt => (attempt.hasReconnected = true));
      retries.cancelWaits();
      retryFailed();
      // Waiting for /health to answer would cost a round trip at every drop.
      fill({ canSend: true });
    },
    stop: () => {
      isStopped = true;
      fill();
    },
  };
};
