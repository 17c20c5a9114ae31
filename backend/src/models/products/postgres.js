import { UNLESS_OLDER } from "./rows.js";

// Short names rank first and match least, so a walk in rank order takes longer than the planner
// expects. Told to plan for more rows than are read, it keeps that walk for the commonest words.
const PLANNED_ROWS = 400;

const UPSERT = `
  insert into products select * from json_populate_recordset(null::products, ?) ${UNLESS_OLDER}`;

export async function save(db, rows) {
  return (await db.raw(UPSERT, [JSON.stringify(rows)])).rowCount;
}

export function search(db, { words, prefix }, limit) {
  const terms = [...new Set(words)].concat(prefix ? `${prefix}:*` : []);
  const matches = db("products")
    .whereRaw("words @@ ?::tsquery", [terms.join(" & ")])
    .orderBy(["search_rank", "barcode"])
    .limit(PLANNED_ROWS);
  return db.withMaterialized("matches", matches).from("matches").limit(limit);
}

export const tune = (db) => db.raw("vacuum analyze products");
