import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { jsonl, row, startShop } from "../support/products.js";

const named = (...names) => jsonl(names.map((product_name, at) => row(at, { product_name })));

test("a barcode gives the record, and a search also gives the other matches", async (t) => {
  const { api, load } = await startShop(t);
  const malt = { product_name: "Malt Crunch", ingredients_text: "wheat flour, barley malt" };
  const tags = {
    allergens_tags: ["en:gluten"],
    traces_tags: ["en:milk"],
    labels_tags: ["en:vegan"],
  };
  await load(jsonl([row(8, { ...malt, ...tags }), row(15)]));
  const record = {
    barcode: "2000000000008",
    name: "Malt Crunch",
    brand: "Nobody's",
    ingredientsText: "wheat flour, barley malt",
    allergenTags: ["en:gluten"],
    tracesTags: ["en:milk"],
    labelTags: ["en:vegan"],
  };
  await api.get("/products?barcode=2000000000008").expect(200, record);
  const { body: other } = await api.get("/products?barcode=2000000000015").expect(200);
  await api.get("/products?q=crunch").expect(200, { ...record, otherMatches: [other] });
});

test("every form of a barcode finds its product, whichever was loaded", async (t) => {
  const { api, load } = await startShop(t);
  const forms = {
    "Loaded as UPC-A": [
      "042100005264",
      "0042100005264",
      "00042100005264",
      "04252614",
      "0 42100-00526 4",
    ],
    "Loaded as UPC-E": ["01234565", "012345000065", "0012345000065"],
    "Loaded as EAN-8": ["20000004", "0000020000004"],
  };
  await load(
    jsonl(Object.entries(forms).map(([product_name, [code]]) => row(0, { code, product_name }))),
  );
  for (const [name, barcodes] of Object.entries(forms)) {
    for (const barcode of barcodes) {
      assert.equal((await api.get("/products").query({ barcode })).body.name, name, barcode);
    }
  }
});

test("a miss and a bad query each name their cause", async (t) => {
  const { api, load } = await startShop(t);
  assert.equal((await api.get("/products?q=rice").expect(404)).body.code, "no_products");
  await load(named("Test Puffs"));
  const cases = [
    ["barcode=2000000000008", 404, "product_not_found"],
    ["q=zorbs", 404, "product_not_found"],
    ["", 400, "query_required"],
    ["barcode=1234", 400, "barcode_invalid"],
    ["barcode=2e12345678", 400, "barcode_invalid"],
    ["barcode=20000004&barcode=20000011", 400, "barcode_invalid"],
    ["q=a", 400, "search_too_short"],
    ["q=test&q=puffs", 400, "search_too_short"],
    [`q=${"a".repeat(101)}`, 400, "search_too_long"],
  ];
  for (const [query, status, code] of cases) {
    assert.equal((await api.get(`/products?${query}`).expect(status)).body.code, code, query);
  }
  await api.get("/products?barcode=2000000000009").expect(404, /mistyped/);
});

test("a product stays among the matches at every letter typed", async (t) => {
  const { load, namesFor } = await startShop(t);
  const names = [
    "Zoe's Berries & Tomatoes",
    "Crème Brûlée d'Essai",
    "Test Cheese Fries 2%",
    "Тест",
  ];
  await load(named(...names));
  for (const name of names) {
    for (let length = 2; length <= name.length; length++) {
      const typed = name.slice(0, length);
      assert.ok((await namesFor(typed)).includes(name), typed);
    }
  }
});

test("search ignores case, accents, apostrophes, plurals and order", async (t) => {
  const { load, namesFor } = await startShop(t);
  await load(named("Zoe’s Crème Cookies", "Test Creme Soda"));
  const searches = ["ZOES CREME", "zoe's cookie", "cookies crème".normalize("NFD"), "nobodys zoe"];
  for (const q of searches) assert.deepEqual(await namesFor(q), ["Zoe’s Crème Cookies"], q);
  assert.deepEqual(await namesFor("soda crème"), ["Test Creme Soda"]);
  assert.deepEqual(await namesFor("soda cookies"), []);
});

test("whole words and short names come first, and twenty at most", async (t) => {
  const { load, namesFor } = await startShop(t);
  await load(named("Zorbington", "Big Salty Zorb Mix", "Zorb", "Zorb Mix"));
  assert.deepEqual(await namesFor("zorb"), [
    "Zorb",
    "Zorb Mix",
    "Big Salty Zorb Mix",
    "Zorbington",
  ]);
  await load(jsonl(Array.from({ length: 30 }, (_, at) => row(100 + at))));
  assert.equal((await namesFor("crun")).length, 20);
});

test("any text is only ever a search, and stays out of the log", async (t) => {
  const { api, load, logs, namesFor } = await startShop(t);
  await load(named("Test Puffs", "Test Rings"));
  for (const q of ['"puffs', "puffs*", "(puffs:*", "!puffs", "-puffs\0", "^puffs\\", "%puffs_"]) {
    assert.deepEqual(await namesFor(q), ["Test Puffs"], q);
  }
  for (const q of ["puffs OR rings", "puffs | rings", "'; drop table products; --", "%%", "🌾🌾"]) {
    assert.deepEqual(await namesFor(q), [], q);
  }
  const isAnswered = async (q) => (await api.get("/products").query({ q })).status < 500;
  await fc.assert(fc.asyncProperty(fc.string({ unit: "binary" }), isAnswered), { seed: 6 });
  assert.doesNotMatch(logs.join(""), /puffs/);
});
