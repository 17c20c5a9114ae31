import { saveProducts, tuneProductSearch } from "../../models/products/index.js";
import { exportRecords } from "./exportRecords.js";
import { productFrom } from "./productFrom.js";

const BATCH_SIZE = 2000;

export const LOAD_COMMAND =
  "npm run products:load -- " +
  "https://static.openfoodfacts.org/data/en.openfoodfacts.org.products.csv.gz";

/** "US", "United States" and "en:united-states" all give the last. */
function countryTag(country) {
  const regions = new Intl.DisplayNames("en", { type: "region" });
  const name = /^[a-z]{2}$/i.test(country) ? regions.of(country.toUpperCase()) : country;
  const plain = name
    .toLowerCase()
    .normalize("NFD")
    .replace(/^en:|\p{M}/gu, "");
  return `en:${plain.replace("&", "and").replace(/[^a-z]+/g, "-")}`;
}

function countryFilter(countries) {
  const tags = countries.map((country) => countryTag(country.trim()));
  return (product) => tags.length === 0 || tags.some((tag) => product.countryTags.includes(tag));
}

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
export async function loadProducts(db, source, { countries = [], onProgress } = {}) {
  const tally = { rows: 0, saved: 0, superseded: 0, elsewhere: 0, skipped: new Map() };
  const isWanted = countryFilter(countries);
  const writer = batchWriter(db, tally);

  for await (const record of exportRecords(source)) {
    const { product, skip } = record.skip ? record : productFrom(record.fields);
    tally.rows += 1;
    if (skip) noteSkip(tally, skip, record.line);
    else if (isWanted(product)) await writer.add(product);
    else tally.elsewhere += 1;
    onProgress?.(tally);
  }
  await writer.flush();
  await tuneProductSearch(db);
  return tally;
}
