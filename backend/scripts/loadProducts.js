import path from "node:path";
import { parseArgs } from "node:util";
import { openDatabase } from "../src/config/database.js";
import { loadEnvironment } from "../src/config/envFile.js";
import { readSettings } from "../src/config/settings.js";
import { isUrl } from "../src/services/products/exportLines.js";
import { LOAD_COMMAND, loadProducts } from "../src/services/products/loadProducts.js";

const PROGRESS_EVERY_MS = 2000;
const USAGE = `Loads an Open Food Facts export: CSV or JSONL, gzipped or not.

  npm run products:load -- FILE-OR-URL [--country NAME]...

  --country  Keep only products sold there: an English name or a two-letter code.

For example:
  ${LOAD_COMMAND} --country US`;

const figure = (number) => Math.round(number).toLocaleString("en-US");

function progressPrinter() {
  const start = Date.now();
  let printedAt = start;
  return ({ rows, saved }) => {
    if (Date.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = Date.now();
    const rate = (rows / (printedAt - start)) * 1000;
    console.error(`${figure(rows)} rows read, ${figure(saved)} saved (${figure(rate)} rows/s)`);
  };
}

function printSummary({ rows, saved, superseded, elsewhere, skipped }) {
  console.log(`Saved ${figure(saved)} of ${figure(rows)} rows.`);
  if (elsewhere) console.log(`Left out ${figure(elsewhere)}: not sold in the chosen countries`);
  if (superseded) console.log(`Left out ${figure(superseded)}: the barcode has a newer record`);
  for (const [reason, { count, firstLine }] of skipped) {
    console.log(`Skipped ${figure(count)}, first on line ${firstLine}: ${reason}`);
  }
}

async function load(source, countries) {
  const env = loadEnvironment();
  // npm runs scripts from the package's folder, and keeps the user's in INIT_CWD.
  const location = isUrl(source) ? source : path.resolve(env.INIT_CWD ?? "", source);
  const db = await openDatabase(readSettings(env));
  try {
    const tally = await loadProducts(db, location, { countries, onProgress: progressPrinter() });
    printSummary(tally);
    if (tally.saved + tally.superseded === 0) throw new Error("No row gave a product.");
  } finally {
    await db.destroy();
  }
}

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      country: { type: "string", multiple: true, default: [] },
      help: { type: "boolean", short: "h" },
    },
  });
  const countries = values.country.flatMap((list) => list.split(","));
  if (values.help) console.log(USAGE);
  else if (positionals.length === 1) await load(positionals[0], countries);
  else throw new Error(`Give one file or URL.\n\n${USAGE}`);
} catch (error) {
  const causes = [error.message || error.code, error.cause?.message].filter(Boolean);
  console.error(`The load stopped: ${causes.join(": ")}`);
  process.exitCode = 1;
}
