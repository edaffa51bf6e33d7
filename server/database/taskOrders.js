import { sql } from 'kysely';
import { DUE_AT } from './taskConditions.js';

// What `from` and `to` bound, and the list's order.
export const ORDERS = {
  created: { key: sql.ref('createdAt'), direction: 'desc' },
  due: { key: DUE_AT, direction: 'asc' },
  completed: { key: sql.ref('completedAt'), direction: 'desc' },
};

export const inOrder =
  ({ key, direction }) =>
  query =>
    query.orderBy(key, direction).orderBy('number', direction);

// Keeps the tasks that follow `position`, a { time, number }, if there is one.
export const after =
  ({ key, direction }, position) =>
  query => {
    if (!position) {
      return query;
    }
    const { time, number } = position;
    const beyond = direction === 'asc' ? '>' : '<';
    return query
      .where(key, `${beyond}=`, time)
      .where(sql`(${key}, "number")`, beyond, sql`(${time}, ${number})`);
  };
