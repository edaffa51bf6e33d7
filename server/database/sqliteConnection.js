import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

// The system caches the file too, and every commit empties a reader's own cache.
const CACHE_KB = 2000;

// Rows cross from SQLite as arrays and get their names here, which takes half
// as long as having the driver name them.
const namerOf = statement => {
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map(name => [name, null]));
  return values => {
    const row = { ...blank };
    for (let at = 0; at < names.length; at += 1) {
      row[names[at]] = values[at];
    }
    return row;
  };
};

const readerOf = statement => {
  // Only once it has run does a statement know of another connection's migration.
  let namer;
  const rowOf = values => (namer ??= namerOf(statement))(values);
  statement.raw();
  return {
    reader: true,
    all: parameters => statement.all(parameters).map(rowOf),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) {
        yield rowOf(values);
      }
    },
  };
};

// What Kysely needs of better-sqlite3, with each statement prepared once.
export const connect = (path, options) => {
  const native = new Database(path, options);
  native.pragma('synchronous = FULL');
  native.pragma(`cache_size = -${CACHE_KB}`);
  const statements = new LRUCache({
    max: 500,
    memoMethod: text => {
      const statement = native.prepare(text);
      return statement.reader ? readerOf(statement) : statement;
    },
  });
  return {
    native,
    prepare: text => statements.memo(text),
    runNow: (text, parameters = []) => {
      const statement = statements.memo(text);
      if (statement.reader) {
        return statement.all(parameters);
      }
      statement.run(parameters);
      return [];
    },
    close: () => native.close(),
  };
};
