export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = ms => (ms === null ? null : new Date(ms).toISOString());
export const fromIso = iso => (iso ? Date.parse(iso) : null);

// When the agent acted. Only the difference between the phone's two times is
// used, so a clock that is steadily wrong cancels out.
export const actionTime = ({ occurredAt, sentAt }, now, notBefore) => {
  const age = occurredAt && sentAt ? fromIso(sentAt) - fromIso(occurredAt) : 0;
  return Math.max(now - Math.max(age, 0), notBefore);
};

// For a record of when something was done, and when the server heard of it.
export const withIsoTimes = record => ({
  ...record,
  at: toIso(record.at),
  receivedAt: toIso(record.receivedAt),
});
