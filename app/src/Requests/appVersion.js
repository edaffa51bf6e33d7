import { compareVersions, validate } from 'compare-versions';

// Any reply may name the oldest app that the server still works with.
export const needsNewerApp = (reply, appVersion) =>
  [reply?.minAppVersion, appVersion].every(validate) &&
  compareVersions(appVersion, reply.minAppVersion) < 0;
