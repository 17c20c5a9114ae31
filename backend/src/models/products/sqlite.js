import { DETAIL_COLUMNS, UNLESS_OLDER } from "./rows.js";

const COLUMNS = ["barcode", ...DETAIL_COLUMNS];

const UPSERT = `
  insert into products (${COLUMNS.join(", ")})
  select ${COLUMNS.map((column) => `value ->> '${column}'`).join(", ")}
  from jsonb_each(?) where true ${UNLESS_OLDER}`;

// Not a trigger: FTS5 is fast only when ids arrive in rising order.
const INDEX = `
  insert into product_search (rowid, words)
  select (search_rank << 47) | barcode as search_id, words from products
  where barcode in (select value from json_each(?))
    and not exists (select 1 from product_search where rowid = search_id)
  order by search_id`;

const SEARCH = `
  select products.* from (
    select rowid as id from product_search where product_search match ? order by rowid limit ?
  ) as hit
  join products on barcode = hit.id & ((1 << 47) - 1)
  order by hit.id`;

export function save(db, rows) {
  return db.transaction(async (trx) => {
    const { changes } = await trx.raw(UPSERT, [JSON.stringify(rows)]);
    await trx.raw(INDEX, [JSON.stringify(rows.map((row) => row.barcode))]);
    return changes;
  });
}

export function search(db, words, { lastIsPrefix, limit }) {
  const query = words.map((word) => `"${word}"`).join(" ") + (lastIsPrefix ? "*" : "");
  return db.raw(SEARCH, [query, limit]);
}

export const tune = (db) => db("product_search").insert({ product_search: "optimize" });
