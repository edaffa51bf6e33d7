import { sql } from 'kysely';

// The tasks' indexes are built on these expressions, and serve only a query
// that spells them the same way. None names `status`, so a Start moves no index
// entry and has far fewer pages to sync.

export const IS_OPEN = sql`("tasks"."completedAt" is null and "tasks"."cancelledAt" is null)`;
export const IS_COMPLETED = sql`"tasks"."completedAt" is not null`;
export const IS_CANCELLED = sql`"tasks"."cancelledAt" is not null`;
export const IS_TO_CHECK = sql`("tasks"."hasOpenProblem" = 1 or "tasks"."lateWorkToCheck" = 1 or "tasks"."locationToCheck" = 1)`;
export const IS_UNCHECKED_CANCELLATION = sql`"tasks"."cancellationToCheck" = 1`;

export const DUE_AT = sql`coalesce("tasks"."windowStart", "tasks"."windowEnd", "tasks"."createdAt")`;

export const isOverdueAt = now =>
  sql`${IS_OPEN} and "tasks"."windowEnd" < ${now}`;
