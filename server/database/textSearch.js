import { sql } from 'kysely';

// `before` and `after` are LIKE patterns for the rest of the task's text.
export const holdsText = (term, before = '%', after = '%') => {
  const pattern = before + term.replace(/[!%_]/g, '!$&') + after;
  return sql`"tasks"."searchText" like ${pattern} escape '!'`;
};

export const containing = terms => query =>
  terms.reduce((narrowed, term) => narrowed.where(holdsText(term)), query);
