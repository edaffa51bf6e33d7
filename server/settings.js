import { HEARTBEAT_SECONDS } from '../contract/limits.js';

export const DEFAULT_SETTINGS = {
  accessTokenSeconds: 900,
  appDownloadUrl: null,
  // For each session, or each address before sign-in.
  requestsPerMinute: 60_000,
  streamsPerSession: 20,
  heartbeatSeconds: HEARTBEAT_SECONDS,
  // A connection that moves no bytes for this long is dropped.
  stallSeconds: 60,
};
