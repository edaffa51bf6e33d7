import { fromIso } from '../times.js';

// Without a limit, the first page holds everything.
export const readPage = async (query, { page, limit }) => {
  if (!limit) {
    return {
      rows: page > 1 ? [] : await query.execute(),
      page,
      hasMore: false,
    };
  }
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
