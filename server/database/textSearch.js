import { sql } from 'kysely';

// `before` and `after` are LIKE patterns for the rest of the task's text.
export const holdsText = (term, before = '%', after = '%') => {
  const pattern = before + term.replace(/[!%_]/g, '!$&') + after;
  return sql`"tasks"."searchText" like ${pattern} escape '!'`;
};

// Narrows a query to the tasks that hold every one of `terms`.
export const containing =
  ({ terms, holds = holdsText }) =>
  query =>
    terms.reduce((narrowed, term) => narrowed.where(holds(term)), query);
