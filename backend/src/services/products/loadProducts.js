import {
  forgetOlderIngredients,
  saveProducts,
  tuneProductSearch,
} from "../../models/products/index.js";
import { exportRows } from "./exportRows.js";

const BATCH_SIZE = 2000;

function noteSkip({ skipped }, reason, line) {
  if (!skipped.has(reason)) skipped.set(reason, { count: 0, firstLine: line });
  skipped.get(reason).count += 1;
}

function batchWriter(db, tally) {
  const batch = new Map();

  async function flush() {
    const products = [...batch.values()];
    batch.clear();
    const saved = await saveProducts(db, products);
    tally.saved += saved;
    tally.superseded += products.length - saved;
  }

  async function add(product) {
    const twin = batch.get(product.barcode);
    if (twin) tally.superseded += 1;
    const isOlder = (product.modifiedAt ?? Infinity) < (twin?.modifiedAt ?? 0);
    if (!isOlder) batch.set(product.barcode, product);
    if (batch.size === BATCH_SIZE) await flush();
  }

  return { add, flush };
}

/**
 * Streams an Open Food Facts export into the database. Each batch is one transaction, so a load can
 * be stopped at any moment and run again. Gives the tally that `onProgress` sees after every row.
 */
export async function loadProducts(db, source, { countryTags = [], onProgress } = {}) {
  const counts = { rows: 0, saved: 0, superseded: 0, elsewhere: 0 };
  const tally = { ...counts, skipped: new Map(), unseenCountries: new Set(countryTags) };
  const writer = batchWriter(db, tally);

  function isWanted(product) {
    const soldIn = countryTags.filter((tag) => product.countryTags.includes(tag));
    for (const tag of soldIn) tally.unseenCountries.delete(tag);
    return countryTags.length === 0 || soldIn.length > 0;
  }

  for await (const { line, product, skip } of exportRows(source)) {
    tally.rows += 1;
    if (skip) noteSkip(tally, skip, line);
    else if (isWanted(product)) await writer.add(product);
    else tally.elsewhere += 1;
    // The row that can't be read may be the one that says the recipe has changed.
    if (skip && product) await forgetOlderIngredients(db, product);
    onProgress?.(tally);
  }
  await writer.flush();
  await tuneProductSearch(db);
  return tally;
}
