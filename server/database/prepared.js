import { sql, SqliteAdapter } from 'kysely';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) });

/**
 * A query that is built and compiled once per dialect, for hot paths:
 *
 *   const byId = prepared((db, $) => db.selectFrom('t').where('id', '=', $.id));
 *   const rows = await byId(trx, { id });
 */
export const prepared = build => {
  const byDialect = new Map();
  return async (db, values) => {
    const executor = db.getExecutor();
    const { constructor: dialect, runNow } = executor.adapter;
    if (!byDialect.has(dialect)) {
      byDialect.set(dialect, build(db, slots).compile());
    }
    const compiled = byDialect.get(dialect);
    const parameters = compiled.parameters.map(parameter =>
      parameter instanceof Slot ? values[parameter.name] : parameter,
    );
    return runNow
      ? runNow(compiled.sql, parameters)
      : (await executor.executeQuery({ ...compiled, parameters })).rows;
  };
};

// Whether a column's text is in a JSON array. Unlike `in (?, ?, …)`, this is one
// statement for any number of values.
export const isAmong = (db, column, json) =>
  db.getExecutor().adapter instanceof SqliteAdapter
    ? sql`${sql.ref(column)} in (select "value" from json_each(${json}))`
    : sql`${sql.ref(column)} = any(array(select json_array_elements_text(${json})))`;

// A column whose value is undefined is left out.
const byColumns = build => {
  const queries = new Map();
  return (db, row) => {
    const columns = Object.keys(row).filter(name => row[name] !== undefined);
    const shape = columns.join();
    if (!queries.has(shape)) {
      const slotsOf = $ => Object.fromEntries(columns.map(c => [c, $[c]]));
      queries.set(
        shape,
        prepared((builder, $) => build(builder, slotsOf($))),
      );
    }
    return queries.get(shape)(db, row);
  };
};

export const inserter = table =>
  byColumns((db, row) => db.insertInto(table).values(row));

// Sets the columns given on the row with that `id`.
export const updater = table =>
  byColumns((db, { id, ...changes }) =>
    db.updateTable(table).set(changes).where('id', '=', id),
  );

// Deletes the rows that have all of the columns given.
export const deleter = table =>
  byColumns((db, columns) => db.deleteFrom(table).where(eb => eb.and(columns)));
