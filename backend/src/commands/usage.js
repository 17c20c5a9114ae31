import path from "node:path";

// A packed install has the command, and no npm scripts.
const isPacked = import.meta.dirname.split(path.sep).includes("node_modules");
const START = isPacked ? "gluten-free-companion" : "npm start";
const LOAD = isPacked ? "gluten-free-companion products:load" : "npm run products:load --";
const FULL_EXPORT = "https://static.openfoodfacts.org/data/en.openfoodfacts.org.products.csv.gz";

export const LOAD_ALL_PRODUCTS = `${LOAD} ${FULL_EXPORT}`;

export const USAGE = `${START}
  Runs the server. Settings come from the environment, or from .env in the current folder.

${LOAD} FILE-OR-URL [--country NAME]...
  Loads an Open Food Facts export: CSV or JSONL, gzipped or not.
  --country keeps only products sold there. Give an English name or a two-letter code.

For example:
  ${LOAD_ALL_PRODUCTS} --country US`;
