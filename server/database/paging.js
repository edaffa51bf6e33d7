import { fromIso } from '../times.js';

export const readPage = async (query, { page, limit }) => {
  const rows = await query
    .limit(limit + 1)
    .offset((page - 1) * limit)
    .execute();
  return { rows: rows.slice(0, limit), page, hasMore: rows.length > limit };
};

export const within =
  (column, { from, to }) =>
  query =>
    query
      .$if(Boolean(from), bounded => bounded.where(column, '>=', fromIso(from)))
      .$if(Boolean(to), bounded => bounded.where(column, '<', fromIso(to)));
