import { sql } from 'kysely';
import * as z from 'zod';
import { id, optionalText, time } from '../../contract/fields.js';
import { LIMITS } from '../../contract/limits.js';
import { within } from '../database/paging.js';
import {
  IS_CANCELLED,
  IS_COMPLETED,
  IS_OPEN,
  IS_TO_CHECK,
  isOverdueAt,
} from '../database/taskConditions.js';
import { inOrder, ORDERS } from '../database/taskOrders.js';
import { flagText } from '../http/validation.js';
import { LOWER_REFERENCE } from './references.js';
import { searchTermOf, searchTermsOf } from './searchText.js';

const UNASSIGNED = 'none';

const STATUS_CONDITIONS = {
  assigned: sql`${IS_OPEN} and "status" = 'assigned'`,
  in_progress: sql`${IS_OPEN} and "status" = 'in_progress'`,
  completed: IS_COMPLETED,
  cancelled: IS_CANCELLED,
  active: IS_OPEN,
};

export const taskFilters = z.object({
  status: z.enum(Object.keys(STATUS_CONDITIONS)).optional(),
  agentId: z
    .union([id, z.literal(UNASSIGNED)], `Must be a UUID or ${UNASSIGNED}`)
    .optional(),
  assigned: flagText,
  overdue: flagText,
  toCheck: flagText,
  by: z.enum(Object.keys(ORDERS)).default('created'),
  from: time.optional(),
  to: time.optional(),
  q: optionalText(LIMITS.address),
  words: optionalText(LIMITS.address),
  reference: optionalText(LIMITS.name),
});

// The texts that a task must all hold.
export const termsOf = ({ q, words }) => [
  ...(q ? [searchTermOf(q)] : []),
  ...(words ? searchTermsOf(words) : []),
];

const holderCondition = agentId =>
  agentId === UNASSIGNED ? sql`"agentId" is null` : sql`"agentId" = ${agentId}`;

// Few tasks meet these conditions, so each is looked up first in its own index.
// SQLite would rather read every task of the company in the list's order.
const rareConditions = ({ toCheck, reference, agentId, status }) =>
  [
    toCheck && IS_TO_CHECK,
    agentId &&
      status === 'active' &&
      sql`${holderCondition(agentId)} and ${IS_OPEN}`,
    reference && sql`${LOWER_REFERENCE} = lower(${reference})`,
  ].filter(Boolean);

/**
 * Narrows a query over tasks by every filter but the text, and puts it in the
 * list's order. `now` tells which are overdue.
 */
export const matching = (companyId, filters, now) => query => {
  const { status, agentId, assigned, overdue, by } = filters;
  const order = ORDERS[by];
  const allOf = conditions => sql.join(conditions.filter(Boolean), sql` and `);
  const inCompany = sql`"companyId" = ${companyId}`;
  const rare = rareConditions(filters);
  return query
    .where(
      allOf([
        rare.length > 0
          ? sql`"tasks"."id" in (select "id" from "tasks" where ${allOf([inCompany, ...rare])})`
          : inCompany,
        STATUS_CONDITIONS[status],
        agentId && holderCondition(agentId),
        assigned && sql`"agentId" is not null`,
        overdue && isOverdueAt(now),
        by === 'completed' && IS_COMPLETED,
      ]),
    )
    .$call(within(order.key, filters))
    .$call(inOrder(order));
};
