import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { draftRecipe } from "../../src/core.js";
import { readPage } from "../../src/services/import/readPage.js";
import { PANCAKES, recipePage } from "../support/recipeSite.js";

const RUNS = { seed: 7, numRuns: Number(process.env.FUZZ_RUNS ?? 500) };
const HOSTS = [
  "recipes.example",
  "youtube.com",
  "tiktok.com",
  "instagram.com",
  "facebook.com",
  "pinterest.com",
];
const PIECES = [
  ..."<ul> </ul> <li> </li> <p> </p> <h2> </h2> <br> <b> </b> <table> <tr> <td> <svg> <title> <pre> <!-- < &#0; &amp;".split(
    " ",
  ),
  ...[
    "<h2>Ingredients</h2>",
    "<h2>Method</h2>",
    "Notes",
    "<li>2 eggs",
    "<li>200 g flour",
    "200 g",
    "Mix the batter.",
    "Serves 4",
  ],
  '<div itemscope itemtype="Recipe">',
  '<i itemprop="ingredients">',
  '<meta name="description" content="',
  '<script type="application/ld+json">',
  "</script>",
  '"videoDetails":"shortDescription":"',
  '"',
];

function assertSound(html, host = HOSTS[0]) {
  const { recipe } = readPage({ url: `https://${host}/`, bytes: Buffer.from(html) });
  if (recipe === null) return;
  for (const line of [...recipe.ingredients, ...recipe.steps]) assert.match(line, /^\S[^\n]*$/);
  const draft = draftRecipe(recipe, { strictness: "strict", dairyFree: true });
  assert.ok(draft.ingredients.length > 0);
  for (const count of [draft.baseServings, draft.totalMinutes])
    assert.ok(count === null || count > 0);
}

test("tag soup gives a sound recipe or none, on any site", () => {
  const piece = fc.oneof(
    { arbitrary: fc.constantFrom(...PIECES), weight: 9 },
    fc.string({ unit: "binary" }),
  );
  const soup = fc.array(piece, { maxLength: 60, size: "max" });
  fc.assert(
    fc.property(soup, (pieces) => HOSTS.forEach((host) => assertSound(pieces.join(""), host))),
    RUNS,
  );
});

test("any JSON in any field gives a sound recipe or none", () => {
  const field = fc.constantFrom(...Object.keys(PANCAKES), "recipeYield", "prepTime", "totalTime");
  const key = fc.constantFrom(
    "text",
    "name",
    "value",
    "item",
    "itemListElement",
    "unitCode",
    "toString",
  );
  const value = fc.anything({ key, maxDepth: 3 });
  fc.assert(
    fc.property(field, value, (name, json) => assertSound(recipePage({ [name]: json }))),
    RUNS,
  );
});

test("damaged JSON gives a sound recipe or none", () => {
  const html = recipePage();
  const damage = fc.tuple(fc.nat(html.length), fc.nat(20), fc.string());
  fc.assert(
    fc.property(damage, ([at, cut, text]) =>
      assertSound(html.slice(0, at) + text + html.slice(at + cut)),
    ),
    RUNS,
  );
});
