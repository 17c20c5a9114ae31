import { isPostgres } from "../../config/database.js";
import { barcodeForms, wordsKey } from "../../core.js";
import * as postgres from "./postgres.js";
import { fromRow, toRow } from "./rows.js";
import { queryWords } from "./searchWords.js";
import * as sqlite from "./sqlite.js";

const MAX_MATCHES = 20;

const dialectOf = (db) => (isPostgres(db) ? postgres : sqlite);

export const hasProducts = async (db) => Boolean(await db("products").first("barcode"));

/** Saves products with distinct barcodes, all or none. Gives how many weren't older than ours. */
export const saveProducts = (db, products) => dialectOf(db).save(db, products.map(toRow));

/** Empties an older record's ingredients, so that its verdict can no longer be an all-clear. */
export function forgetOlderIngredients(db, { barcode, modifiedAt }) {
  return db("products")
    .where("barcode", Number(barcode))
    .whereRaw("coalesce(modified_at < ?, true)", [modifiedAt])
    .update({ ingredients_text: "" });
}

/** Compacts the search index after a load. */
export const tuneProductSearch = (db) => dialectOf(db).tune(db);

export async function productByBarcode(db, barcode) {
  for (const form of barcodeForms(barcode)) {
    const row = await db("products").where("barcode", Number(form)).first();
    if (row) return fromRow(row);
  }
  return undefined;
}

/** Products whose name or brand has every word, best first. The last word may be unfinished. */
export async function searchProducts(db, text) {
  const { words, lastAsTyped } = queryWords(text);
  if (words.length === 0) return [];
  const search = (terms) => dialectOf(db).search(db, terms, MAX_MATCHES);

  const whole = await search({ words });
  const hasRoom = whole.length < MAX_MATCHES;
  const begun = hasRoom ? await search({ words: words.slice(0, -1), prefix: lastAsTyped }) : [];
  const named = whole.filter((row) => wordsKey(row.name) === words.join(" "));
  const distinct = new Map([...named, ...whole, ...begun].map((row) => [row.barcode, row]));
  return [...distinct.values()].slice(0, MAX_MATCHES).map(fromRow);
}
