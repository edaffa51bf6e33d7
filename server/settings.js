import { HEARTBEAT_SECONDS } from '../contract/limits.js';

export const DEFAULT_SETTINGS = {
  accessTokenSeconds: 900,
  appDownloadUrl: null,
  // The oldest app that this release works with. An older one asks to be updated.
  minAppVersion: '1.0.0',
  // For each session, or each address before sign-in.
  requestsPerMinute: 60_000,
  streamsPerSession: 20,
  heartbeatSeconds: HEARTBEAT_SECONDS,
  // A connection that moves no bytes for this long is dropped.
  stallSeconds: 60,
};
