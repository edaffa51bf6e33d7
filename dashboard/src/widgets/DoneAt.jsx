import { formatTime } from '../time.js';

const WORTH_SAYING_MS = 60_000;

// When something was done, and when the server heard of it if that was later.
export const DoneAt = ({ at, receivedAt }) =>
  new Date(receivedAt) - new Date(at) >= WORTH_SAYING_MS
    ? `Done: ${formatTime(at)} · Received: ${formatTime(receivedAt)}`
    : formatTime(at);
