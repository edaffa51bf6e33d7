export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Writing a time is slow, and a task's view holds the same one several times over.
let lastWritten = { ms: null };
export const toIso = ms => {
  if (ms === null) {
    return null;
  }
  if (ms !== lastWritten.ms) {
    lastWritten = { ms, iso: new Date(ms).toISOString() };
  }
  return lastWritten.iso;
};
export const fromIso = iso => (iso ? Date.parse(iso) : null);

// Two datings that differ by less than this are a slow request, and not a changed clock.
const CLOCK_TOLERANCE_MS = MINUTE;

/**
 * A phone's clock is used only for the time between two of its readings, so a
 * steady error cancels out. An action is dated back from its sending, and also
 * on from the phone's last clock check. If the two differ, the clock was changed
 * in between, and the right one lies between that check and now.
 */
const dateByPhone = (times, now) => {
  const occurredAt = fromIso(times.occurredAt);
  const age = fromIso(times.sentAt) - occurredAt;
  const checkedAt = fromIso(times.clockServerAt);
  const bySending = now - age;
  const byCheck = checkedAt + occurredAt - fromIso(times.clockPhoneAt);

  const hasCheck = times.clockPhoneAt && checkedAt && checkedAt <= now;
  const wasSentAtOnce = age >= 0 && age < CLOCK_TOLERANCE_MS;
  const bothAgree = Math.abs(bySending - byCheck) < CLOCK_TOLERANCE_MS;
  if (!hasCheck || wasSentAtOnce) {
    return { at: bySending, isExact: age > -CLOCK_TOLERANCE_MS };
  }
  const possible = (bothAgree ? [bySending] : [byCheck, bySending]).filter(
    at => at > checkedAt - CLOCK_TOLERANCE_MS && at < now + CLOCK_TOLERANCE_MS,
  );
  return { at: possible[0] ?? now, isExact: possible.length === 1 };
};

// When the agent acted, as the columns `at` and `timeIsApproximate`.
export const datedAction = (times, now, notBefore) => {
  const { at, isExact } =
    times.occurredAt && times.sentAt
      ? dateByPhone(times, now)
      : { at: now, isExact: true };
  return {
    at: Math.max(Math.min(at, now), notBefore),
    timeIsApproximate: times.timeIsApproximate || !isExact ? 1 : 0,
  };
};
