import pLimit from 'p-limit';
import { lastingReason } from '../../Requests/RequestFailure.js';
import {
  fetchActiveTasks,
  fetchHistory,
  fetchTask,
} from '../../Requests/taskRequests.js';
import { refreshEnded } from '../../Store/activitySlice.js';
import {
  selectHighestSeq,
  selectMissingTaskIds,
  selectSaved,
} from '../../Store/selectors.js';
import { selectCanSend } from '../../Store/syncSelectors.js';
import {
  historyReceived,
  listReceived,
  oldTasksForgotten,
  serverRolledBack,
  taskNotFound,
  taskReceived,
} from '../../Store/workSlice.js';

// Brings the saved tasks up to date with no help from the live stream.
export const createRefresher = ({ device, clock, store, client, writer }) => {
  const { appVersion } = device;
  const saved = () => selectSaved(store.getState());
  // A second refresh waits for the first, whose ETag then saves it the download.
  const runExclusive = pLimit(1);
  // The list's seq when History's first page was last fetched.
  let historySeq = null;
  let hasFailedBefore = false;
  let screensOnOldTasks = 0;

  // Resolves to whether the server knows the task as this agent's.
  const loadTask = async taskId => {
    try {
      await writer.save(taskReceived(await fetchTask(client, taskId)));
      return true;
    } catch (failure) {
      if (failure.code !== 'not_found') {
        throw failure;
      }
      await writer.save(taskNotFound(taskId));
      return false;
    }
  };

  const loadList = async () => {
    const seqBefore = selectHighestSeq(store.getState());
    // An older app dropped the fields that it did not know.
    const mayBeUnchanged =
      saved().appVersion === appVersion && saved().listSeq === seqBefore;
    const reply = await fetchActiveTasks(
      client,
      mayBeUnchanged && saved().etag,
    );
    const received = {
      list: reply && { ...reply, appVersion },
      at: clock.now(),
    };
    // A seq never falls, unless the server's data was put back to an earlier day.
    const hasFallen = reply && reply.seq < seqBefore;
    await writer.save((hasFallen ? serverRolledBack : listReceived)(received));

    // Was it cancelled, reassigned, or completed on another phone?
    for (const taskId of selectMissingTaskIds(store.getState())) {
      // The stream, or another refresh, may have told by now.
      if (saved().entries[taskId]?.isMissing) {
        await loadTask(taskId);
      }
    }
    await writer.save(() => screensOnOldTasks === 0 && oldTasksForgotten());
  };

  // One request that gets no reply is most likely lost signal.
  const noteFailure = failure => {
    const canSend = !client.isClosed() && selectCanSend(store.getState());
    if (canSend && (hasFailedBefore || failure.kind !== 'unreachable')) {
      store.dispatch(refreshEnded({ failure: lastingReason(failure) }));
    }
    hasFailedBefore = canSend;
    throw failure;
  };

  const refreshActive = async () => {
    await runExclusive(loadList).catch(noteFailure);
    hasFailedBefore = false;
    store.dispatch(refreshEnded({ failure: null }));
  };

  const loadHistory = async query => {
    const reply = await fetchHistory(client, query);
    const isNewestPage = query.page === 1 && !query.from && !query.to;
    await writer.save(historyReceived({ ...reply, isNewestPage }));
    return reply;
  };

  const refreshAll = async () => {
    await refreshActive();
    const { listSeq, hasHistory } = saved();
    if (historySeq !== listSeq || !hasHistory) {
      await loadHistory({ page: 1 });
      historySeq = listSeq;
    }
  };

  // Old tasks are not forgotten until the function that this gives is called.
  const keepOldTasks = () => {
    screensOnOldTasks += 1;
    return () => {
      screensOnOldTasks -= 1;
    };
  };

  return { loadTask, loadHistory, refreshActive, refreshAll, keepOldTasks };
};
