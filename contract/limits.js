// Text limits count code points, so an emoji counts once.
export const LIMITS = {
  jsonBytes: 64 * 1024,
  photoBytes: 5 * 1024 * 1024,
  photoSidePixels: 4096,
  photosPerTask: 5,
  latePhotosPerAgentAndTask: 20,
  passwordMin: 8,
  passwordMax: 128,
  loginId: 254,
  name: 200,
  address: 500,
  note: 500,
  remarks: 2000,
  pageSize: 100,
  activeTasksPerAgent: 1000,
  tasksPerBulkChange: 500,
  // A sign-out can carry all the taps that a phone's queue can hold.
  signOutChanges: 6000,
  signOutBytes: 1536 * 1024,
};

export const DEFAULT_PAGE_SIZE = 20;
export const HEARTBEAT_SECONDS = 20;
// A stream that has missed two heartbeats is reopened.
export const STREAM_SILENCE_MS = (2 * HEARTBEAT_SECONDS + 5) * 1000;
export const CHECK_IN_SECONDS = 60;
