import { execFile } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { ROOT } from "../../scripts/support/run.js";

// Made-up products, with barcodes from the range that is kept for shops' own use.
export const MALT_CRUNCH = {
  code: "2000000000015",
  product_name: "Test Malt Crunch",
  brands: "Example Foods",
  ingredients_text: "Rice, sugar, barley malt, skimmed milk powder, salt",
};
const RICE_CRUNCH = {
  code: "2000000000022",
  product_name: "Test Rice Crunch",
  brands: "Example Foods",
  ingredients_text: "Rice, sugar, salt",
};

/** Puts them in the backend's table through the real loader. */
export async function loadProducts({ dataDir }) {
  const file = join(dataDir, "products.jsonl");
  writeFileSync(
    file,
    [MALT_CRUNCH, RICE_CRUNCH].map((product) => `${JSON.stringify(product)}\n`).join(""),
  );
  await promisify(execFile)(process.execPath, ["backend/scripts/loadProducts.js", file], {
    cwd: ROOT,
    env: { ...process.env, DATA_DIR: dataDir, DATABASE_URL: "" },
  });
}
