import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { loadProducts } from "../../src/services/products/loadProducts.js";
import { startServer } from "./testServer.js";

const COMMAND = path.resolve(import.meta.dirname, "../../server.js");

/** A made-up product as an export's row. Barcodes that start with 2 belong to no maker. */
export const row = (number, change) => ({
  code: String(2_000_000_000_000 + number),
  last_modified_t: 1000,
  product_name: `Test Crunch ${number}`,
  brands: "Nobody's",
  labels_tags: [],
  countries_tags: ["en:united-states"],
  ingredients_text: "rice, sugar, salt.",
  allergens: "",
  traces_tags: [],
  additives_n: 0,
  ...change,
});

export const jsonl = (rows) => rows.map((each) => `${JSON.stringify(each)}\n`).join("");

/** Tabs and no quoting, as published, or quoted as a spreadsheet saves it. */
export function csv(rows, delimiter = "\t") {
  const cell = (value) => (delimiter === "\t" ? value : `"${String(value).replaceAll('"', '""')}"`);
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values)];
  return lines.map((cells) => `${cells.map(cell).join(delimiter)}\n`).join("");
}

/** Starts `products:load`; `finished` gives its `{ code, output }`. */
function startCommand(env, args) {
  const child = spawn(process.execPath, [COMMAND, "products:load", ...args], {
    env: { ...process.env, ...env },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  return { child, finished: once(child, "close").then(([code]) => ({ code, output })) };
}

/** A server with an empty table, and ways to fill and read it. */
export async function startShop(t) {
  const server = await startServer(t);
  const { api, db, env } = server;

  function file(content) {
    const location = path.join(env.DATA_DIR, randomUUID());
    writeFileSync(location, content);
    return location;
  }

  return {
    ...server,
    file,
    load: (content) => loadProducts(db, file(content)),
    command: (...args) => startCommand(env, args),
    count: async () => Number((await db("products").count({ rows: "*" }).first()).rows),
    product: async (number) => (await api.get(`/products?barcode=${row(number).code}`)).body,
    async namesFor(q) {
      const { status, body } = await api.get("/products").query({ q });
      return status === 404 ? [] : [body, ...body.otherMatches].map(({ name }) => name);
    },
  };
}
