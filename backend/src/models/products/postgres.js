import { UNLESS_OLDER } from "./rows.js";

const UPSERT = `
  insert into products select * from json_populate_recordset(null::products, ?) ${UNLESS_OLDER}`;

export async function save(db, rows) {
  return (await db.raw(UPSERT, [JSON.stringify(rows)])).rowCount;
}

export function search(db, { words, prefix }, limit) {
  const terms = [...new Set(words)].concat(prefix ? `${prefix}:*` : []);
  return db("products")
    .whereRaw("words @@ ?::tsquery", [terms.join(" & ")])
    .orderBy(["search_rank", "barcode"])
    .limit(limit);
}

export const tune = (db) => db.raw("vacuum analyze products");
