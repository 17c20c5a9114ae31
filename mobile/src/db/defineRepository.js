import { withDatabase } from "./connection.js";

const asStored = (value) => value;

/** How each kind of column is read back. */
export const column = {
  plain: asStored,
  boolean: Boolean,
  json: JSON.parse,
};

/**
 * Reads and writes one table whose rows have an `id` and a `createdAt`. Rows travel as a single
 * JSON parameter, so a batch of any size is one statement and one trip to the database.
 */
export function defineRepository(table, ownColumns) {
  const columns = Object.entries({ id: column.plain, createdAt: column.plain, ...ownColumns });
  const list = (format) => columns.map(([name]) => format(name)).join(", ");
  const upsert = `
    INSERT INTO ${table} (${list(asStored)})
    SELECT ${list((name) => `value ->> '${name}'`)} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${list((name) => `${name} = excluded.${name}`)}`;
  const decode = (row) =>
    Object.fromEntries(columns.map(([name, read]) => [name, read(row[name])]));

  return {
    async readAll() {
      const select = `SELECT * FROM ${table} ORDER BY createdAt, rowid`;
      const rows = await withDatabase((database) => database.getAllAsync(select));
      return rows.map(decode);
    },
    async write(database, { put = [], remove = [] }) {
      if (remove.length) {
        const erase = `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`;
        await database.runAsync(erase, JSON.stringify(remove));
      }
      if (put.length) await database.runAsync(upsert, JSON.stringify(put));
    },
  };
}
