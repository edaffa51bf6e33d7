// What every request for a queued action or photo carries.
export const idempotencyHeader = item => ({ 'Idempotency-Key': item.id });

export const timesOf = (item, clock) => ({
  occurredAt: item.createdAt,
  sentAt: new Date(clock.now()).toISOString(),
});
