import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

// What Kysely needs of better-sqlite3, with each statement prepared once.
export const connect = (path, options) => {
  const native = new Database(path, options);
  const statements = new LRUCache({
    max: 500,
    memoMethod: text => native.prepare(text),
  });
  return {
    native,
    prepare: text => statements.memo(text),
    close: () => native.close(),
  };
};
