import path from "node:path";
import { parseArgs } from "node:util";
import { openDatabase } from "../config/database.js";
import { loadEnvironment } from "../config/envFile.js";
import { readSettings } from "../config/settings.js";
import { countryTag } from "../services/products/countryTag.js";
import { isUrl } from "../services/products/exportLines.js";
import { loadProducts } from "../services/products/loadProducts.js";
import { USAGE } from "./usage.js";

const PROGRESS_EVERY_ROWS = 20_000;

const figure = (number) => Math.round(number).toLocaleString("en-US");

function printProgress({ rows, saved }) {
  if (rows % PROGRESS_EVERY_ROWS) return;
  const rate = rows / process.uptime();
  console.error(`${figure(rows)} rows read, ${figure(saved)} saved (${figure(rate)} rows/s)`);
}

function printSummary({ rows, saved, superseded, elsewhere, unseenCountries, skipped }) {
  console.log(`Saved ${figure(saved)} of ${figure(rows)} rows.`);
  if (elsewhere) console.log(`Left out ${figure(elsewhere)}: not sold in the chosen countries`);
  if (superseded) console.log(`Left out ${figure(superseded)}: the barcode has a newer record`);
  for (const [reason, { count, firstLine }] of skipped) {
    console.log(`Skipped ${figure(count)}, first on line ${firstLine}: ${reason}`);
  }
  for (const tag of unseenCountries) {
    console.log(`No row has ${tag} in countries_tags. Check the country's name.`);
  }
}

async function load(source, countryTags) {
  const env = loadEnvironment();
  // npm runs scripts from the package's folder, and keeps the user's in INIT_CWD.
  const location = isUrl(source) ? source : path.resolve(env.INIT_CWD ?? "", source);
  const db = await openDatabase(readSettings(env));
  try {
    const tally = await loadProducts(db, location, { countryTags, onProgress: printProgress });
    printSummary(tally);
    if (tally.saved + tally.superseded === 0) throw new Error("No row gave a product.");
  } finally {
    await db.destroy();
  }
}

export async function loadProductsCommand(args) {
  try {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: {
        country: { type: "string", multiple: true, default: [] },
        help: { type: "boolean", short: "h" },
      },
    });
    const countryTags = values.country.flatMap((list) => list.split(",")).map(countryTag);
    if (values.help) console.log(USAGE);
    else if (positionals.length === 1) await load(positionals[0], countryTags);
    else throw new Error(`Give one file or URL.\n\n${USAGE}`);
  } catch (error) {
    const causes = [error.message || error.code, error.cause?.message].filter(Boolean);
    console.error(`The load stopped: ${causes.join(": ")}`);
    process.exitCode = 1;
  }
}
