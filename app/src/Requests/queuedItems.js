// What every request for a queued action or photo carries.
const toIso = ms => new Date(ms).toISOString();
const SENT_AT_ONCE_MS = 60_000;

export const idempotencyHeader = item => ({ 'Idempotency-Key': item.id });

// The clock check from before the tap lets the server notice a clock that was
// changed since. An item that waited without one cannot vouch for its time.
export const timesOf = ({ createdAt, clockCheck, isEstimate }, clock) => {
  const hasWaited = clock.now() - Date.parse(createdAt) > SENT_AT_ONCE_MS;
  return {
    occurredAt: createdAt,
    sentAt: toIso(clock.now()),
    ...(clockCheck && {
      clockPhoneAt: toIso(clockCheck.phoneAt),
      clockServerAt: toIso(clockCheck.serverAt),
    }),
    ...((isEstimate || (hasWaited && !clockCheck)) && {
      timeIsApproximate: true,
    }),
  };
};
