import {
  fetchActiveTasks,
  fetchHistory,
  fetchTask,
} from '../../Requests/taskRequests.js';
import { selectMissingTaskIds, selectSaved } from '../../Store/selectors.js';
import {
  historyReceived,
  listReceived,
  taskNotFound,
  taskReceived,
} from '../../Store/workActions.js';

// Brings the saved tasks up to date with no help from the live stream.
export const createRefresher = ({ clock, store, client, writer }) => {
  const saved = () => selectSaved(store.getState());
  // The list's seq when History's first page was last fetched.
  let historySeq = null;

  const loadTask = async taskId => {
    try {
      const reply = await fetchTask(client, taskId);
      const isOldHistory =
        reply.task.status === 'completed' && !saved().entries[taskId];
      if (!isOldHistory) {
        await writer.save(taskReceived(reply));
      }
      return reply.task;
    } catch (failure) {
      if (failure.code !== 'not_found') {
        throw failure;
      }
      await writer.save(taskNotFound(taskId));
      return null;
    }
  };

  const refreshActive = async () => {
    const list = await fetchActiveTasks(client, saved().etag);
    await writer.save(listReceived({ list, at: clock.now() }));
    // Was it cancelled, reassigned, or completed on another phone?
    for (const taskId of selectMissingTaskIds(store.getState())) {
      // The stream, or another refresh, may have told by now.
      if (saved().entries[taskId]?.isMissing) {
        await loadTask(taskId);
      }
    }
  };

  const loadHistory = async query => {
    const reply = await fetchHistory(client, query);
    if (query.page === 1 && !query.from && !query.to) {
      await writer.save(historyReceived(reply));
    }
    return reply;
  };

  const refreshAll = async () => {
    await refreshActive();
    const { listSeq } = saved();
    if (historySeq !== listSeq) {
      await loadHistory({ page: 1 });
      historySeq = listSeq;
    }
  };

  return { loadTask, loadHistory, refreshActive, refreshAll };
};
