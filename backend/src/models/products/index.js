import { isPostgres } from "../../config/database.js";
import { barcodeForms } from "../../core.js";
import * as postgres from "./postgres.js";
import { fromRow, searchWords, toRow } from "./rows.js";
import * as sqlite from "./sqlite.js";

const MAX_MATCHES = 20;
const MIN_PREFIX = 3;

const dialectOf = (db) => (isPostgres(db) ? postgres : sqlite);

export const hasProducts = async (db) => Boolean(await db("products").first("barcode"));

/** Saves products with distinct barcodes, all or none. Gives how many weren't older than ours. */
export const saveProducts = (db, products) => dialectOf(db).save(db, products.map(toRow));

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
  const words = searchWords(text);
  if (words.length === 0) return [];
  const search = (lastIsPrefix) =>
    dialectOf(db).search(db, words, { lastIsPrefix, limit: MAX_MATCHES });

  const whole = await search(false);
  const hasRoom = whole.length < MAX_MATCHES && words.at(-1).length >= MIN_PREFIX;
  const begun = hasRoom ? await search(true) : [];
  const named = whole.filter((row) => searchWords(row.name).join() === words.join());
  const distinct = new Map([...named, ...whole, ...begun].map((row) => [row.barcode, row]));
  return [...distinct.values()].slice(0, MAX_MATCHES).map(fromRow);
}
