import { DEFAULT_PAGE_SIZE } from '../../../contract/limits.js';
import { json } from './accepting.js';
import { idempotencyHeader, timesOf } from './queuedItems.js';
import { activeTasksReply, historyReply, taskReply } from './taskReplies.js';

// Gives null when the list is still the one that `etag` names.
export const fetchActiveTasks = (client, etag) =>
  client.send(() => ({
    url: '/tasks?status=active',
    headers: etag ? { 'If-None-Match': etag } : {},
    accept: response => {
      if (etag && response.status === 304) {
        return null;
      }
      const list = json(activeTasksReply)(response);
      return list && { ...list, etag: response.headers.etag ?? null };
    },
  }));

export const fetchHistory = (client, { from, to, page }) =>
  client.send(() => ({
    url: '/tasks/history',
    params: { from, to, page, limit: DEFAULT_PAGE_SIZE },
    accept: json(historyReply),
  }));

export const fetchTask = (client, taskId) =>
  client.send(() => ({
    url: `/tasks/${encodeURIComponent(taskId)}`,
    accept: json(taskReply),
  }));

export const sendTaskStep = (client, action, clock) =>
  client.send(() => ({
    method: 'POST',
    url: `/tasks/${action.taskId}/${action.kind}`,
    headers: idempotencyHeader(action),
    data: {
      baseVersion: action.baseVersion,
      ...action.payload,
      ...timesOf(action, clock),
    },
    accept: json(taskReply),
  }));
