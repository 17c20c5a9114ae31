import { setTimeout } from "node:timers/promises";
import { DETAIL_COLUMNS, UNLESS_OLDER } from "./rows.js";

const MERGE_PAGES = 500;
const MERGE_PAUSE_MS = 20;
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

export function search(db, { words, prefix }, limit) {
  const terms = [...new Set(words)].map((word) => `"${word}"`).concat(prefix ? `"${prefix}"*` : []);
  return db.raw(SEARCH, [terms.join(" "), limit]);
}

/** In short steps, since FTS5's "optimize" would lock a running server's writes out for seconds. */
export async function tune(db) {
  const changes = async () => (await db.raw("select total_changes() as count"))[0].count;
  // A negative count of pages starts a full merge, and a step that changes under two rows ends it.
  for (let pages = -MERGE_PAGES; ; pages = MERGE_PAGES) {
    const before = await changes();
    await db.raw(`insert into product_search (product_search, rank) values ('merge', ${pages})`);
    if ((await changes()) - before < 2) return;
    await setTimeout(MERGE_PAUSE_MS);
  }
}
