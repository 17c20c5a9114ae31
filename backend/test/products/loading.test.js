import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { checkProduct } from "../../src/core.js";
import { csv, jsonl, row, startShop } from "../support/products.js";

const reasonsIn = ({ skipped }) =>
  [...skipped].map(([reason, { firstLine }]) => `${firstLine}: ${reason}`);

test("every format gives the same record", async (t) => {
  const { load, product } = await startShop(t);
  const formats = [
    csv,
    jsonl,
    (rows) => gzipSync(csv(rows)),
    (rows) => gzipSync(jsonl(rows)),
    (rows) => csv(rows, ","),
    (rows) => `\uFEFFMy products\n\n${csv(rows, ";")}\n`.replaceAll("\n", "\r\n"),
    (rows) => Buffer.from(`\uFEFF${csv(rows)}`, "utf16le"),
  ];
  const text = '"Pâte" (farine de _blé_; sel), 12" of "rye';
  const change = {
    product_name: "Test &amp; Try",
    ingredients_text: text,
    traces_tags: ["en:milk", "fr:épeautre"],
  };
  for (const [at, format] of formats.entries()) {
    assert.equal((await load(format([row(at, change), row(99)]))).saved, 2);
    const { name, ingredientsText, tracesTags } = await product(at);
    assert.deepEqual([name, ingredientsText, tracesTags], ["Test & Try", text, change.traces_tags]);
  }
});

test("a warning survives wherever the row keeps it", async (t) => {
  const { load, product } = await startShop(t);
  const cutList = `${"rice, ".repeat(41)}sea salt`;
  const cases = [
    [{}, "none_found"],
    [{ ingredients_text: `${"rice, ".repeat(3000)}barley.` }, "likely_gluten"],
    [{ ingredients_text: "rice,\0wheat" }, "likely_gluten"],
    [{ ingredients_text: "farine de bl&eacute;" }, "likely_gluten"],
    [{ ingredients_text: "", ingredients_text_de: "Weizenmehl" }, "likely_gluten"],
    [{ ingredients_text_fr: "riz, sucre, malt d'orge." }, "likely_gluten"],
    [{ ingredients_text_en: "rice, sugar. May contain wheat." }, "may_contain"],
    [{ allergens_tags: ["en:nuts"], allergens: "en:gluten" }, "likely_gluten"],
    [{ traces_tags: ["en:nuts"], traces: "nuts, wheat" }, "may_contain"],
    [{ ingredients_text: cutList }, "unknown"],
    [{ ingredients_text: `  ${cutList}  ` }, "unknown"],
    [{ ingredients_text: cutList, ingredients_text_fr: "lait" }, "unknown"],
  ];
  await load(jsonl(cases.map(([change], at) => row(at, change))));
  for (const [at, [change, verdict]] of cases.entries()) {
    assert.equal(checkProduct(await product(at)).verdict, verdict, JSON.stringify(change));
  }
});

test("a translation that adds no warning is left out", async (t) => {
  const { load, product } = await startShop(t);
  await load(jsonl([row(1, { ingredients_text: "wheat", ingredients_text_fr: "blé" })]));
  assert.equal((await product(1)).ingredientsText, "wheat");
});

test("a row that can't be kept whole is skipped, with its line and reason", async (t) => {
  const { count, load } = await startShop(t);
  const faulty = [
    row(1, { code: "2E+12" }),
    row(2, { traces_tags: { en: "gluten" } }),
    row(3, { ingredients_text: "riz, bl\uFFFD" }),
    row(4, { ingredients_text: "rice, ".repeat(9000) }),
    row(7, { last_modified_t: "1.7E+09" }),
  ];
  assert.deepEqual(reasonsIn(await load(`${jsonl([row(0), ...faulty])}{"code": "20`)), [
    "2: no barcode of up to 14 digits",
    "3: a field that is neither text nor a list of texts",
    "4: damaged letters (the file must be UTF-8)",
    "5: over 50,000 characters of ingredients and tags",
    "6: a last_modified_t that is not plain digits",
    "7: not a JSON object",
  ]);
  const slipped = [
    row(5, { ingredients_text: "rice,\twheat" }),
    row(6, { additives_n: "en:gluten" }),
  ];
  assert.deepEqual(reasonsIn(await load(csv(slipped))), [
    "2: more or fewer cells than the header",
    "3: cells in the wrong columns",
  ]);
  assert.equal(await count(), 1);
});

test("a file that could hide warnings is refused", async (t) => {
  const { count, load } = await startShop(t);
  await assert.rejects(load(csv([row(1)]).replace("traces_tags", "x")), /lacks.*traces_tags/);
  await assert.rejects(load(csv([row(1)]).replace("brands", "allergens")), /two columns/);
  await assert.rejects(load("<html>Sign in</html>"), /not an Open Food Facts export/);
  assert.equal(await count(), 0);
});

test("the newest record wins, in one load or across loads, and in search too", async (t) => {
  const { load, namesFor, product } = await startShop(t);
  const older = row(1, { product_name: "Test Puffs" });
  const newer = row(1, {
    product_name: "Test Rings",
    ingredients_text: "rye",
    last_modified_t: 2000,
  });
  await load(jsonl([older]));
  await load(jsonl([newer, older]));
  assert.equal((await load(jsonl([older]))).superseded, 1);
  assert.equal((await product(1)).ingredientsText, "rye");
  assert.deepEqual([await namesFor("test"), await namesFor("puffs")], [["Test Rings"], []]);
});

test("a newer row that can't be read takes away the stored all-clear", async (t) => {
  const { load, product } = await startShop(t);
  await load(csv([row(1), row(2)]));
  const ingredients_text = "rice,\twheat";
  await load(
    csv([
      row(1, { ingredients_text, last_modified_t: 2000 }),
      row(2, { ingredients_text, last_modified_t: 500 }),
    ]),
  );
  assert.equal(checkProduct(await product(1)).verdict, "unknown");
  assert.equal(checkProduct(await product(2)).verdict, "none_found");
});
