import assert from "node:assert/strict";
import { test } from "node:test";
import { draftRecipe } from "../../src/core.js";
import { extractRecipe } from "../../src/services/import/extractRecipe.js";
import { PANCAKES, recipePage, scriptPage } from "../support/recipeSite.js";

const { name: TITLE, recipeIngredient: INGREDIENTS, recipeInstructions: STEPS } = PANCAKES;
const [WHISK, FRY] = STEPS;
const JSON_TEXT = JSON.stringify(PANCAKES);

const step = (text) => ({ "@type": "HowToStep", name: "Step", text });
const each = (lines, tag, attributes = "") =>
  lines.map((line) => `<${tag} ${attributes}>${line}</${tag}>`).join("");
const list = (lines) => `<ul>${each(lines, "li")}</ul>`;
const article = (
  body,
) => `<title>${TITLE} | Our Kitchen</title><nav>${list(["Ingredients", "Bread"])}</nav>
  <h1>Our Kitchen</h1><article><h2>${TITLE}</h2>${body}</article><footer>Try the other 20 cakes</footer>`;
const METHOD = `<h3>Method</h3>${list(STEPS)}`;
const draftOf = (html) => draftRecipe(extractRecipe(html), { strictness: "strict" });

const SAME_RECIPE = {
  "steps as nested lists": recipePage({ recipeInstructions: [[step(WHISK)], [[FRY]]] }),
  "steps in a HowToSection": recipePage({
    recipeInstructions: STEPS.map((text) => ({
      "@type": "HowToSection",
      name: "Part",
      itemListElement: [step(text)],
    })),
  }),
  "steps in an ItemList": recipePage({
    recipeInstructions: {
      "@type": "ItemList",
      itemListElement: STEPS.map((text) => ({ item: step(text) })),
    },
  }),
  "steps as one numbered text": recipePage({ recipeInstructions: `1. ${WHISK}\r\n2. ${FRY}` }),
  "steps as escaped HTML": recipePage({
    recipeInstructions: each(STEPS, "p").replaceAll("<", "&lt;"),
  }),
  "ingredients as PropertyValue": recipePage({
    recipeIngredient: [
      { "@type": "PropertyValue", value: 200, unitText: "g", name: "plain flour" },
      { "@type": "PropertyValue", value: "2", name: "eggs" },
      { "@type": "PropertyValue", value: 300, unitCode: "MLT", name: "milk" },
    ],
  }),
  "ingredients as one text": recipePage({ recipeIngredient: INGREDIENTS.join("<br>") }),
  "markup without amounts, which the page has":
    recipePage({ recipeIngredient: ["plain flour", "eggs", "milk"] }) +
    article(list(INGREDIENTS) + METHOD),
  "markup that runs the list together":
    recipePage({ recipeIngredient: `${INGREDIENTS.join("")} (1 cup)` }) +
    article(list(INGREDIENTS) + METHOD),
  "a recipe in a graph": scriptPage(
    JSON.stringify({ "@graph": [{}, { ...PANCAKES, "@type": ["Article", "Recipe"] }] }),
  ),
  "a trailing comma and a raw line break": scriptPage(
    JSON_TEXT.replace("]", ",]").replace("Weekend ", "Weekend\n") + ";",
  ),
  "JSON in CDATA": scriptPage(`/*<![CDATA[*/${JSON_TEXT}/*]]>*/`),
  "JSON without steps, which the page has":
    recipePage({ recipeInstructions: [] }) + article(list(INGREDIENTS) + METHOD),
  "JSON cut off inside its list, and the page whole":
    scriptPage(JSON_TEXT.slice(0, JSON_TEXT.indexOf(',"300'))) +
    article(list(INGREDIENTS) + METHOD),
  "microdata with an author": `<div itemscope itemtype="https://schema.org/Recipe">
    <p itemprop="author" itemscope><b itemprop="name">Sam</b></p><h1 itemprop="name">${TITLE}</h1>
    ${each(INGREDIENTS, "li", 'itemprop="recipeIngredient"')}<div itemprop="recipeInstructions">${METHOD}</div></div>`,
  "headings and lists, then comments": article(
    `<h3>Ingredients</h3><button>Scale up</button>${list(INGREDIENTS)}${METHOD}<h3>Comments</h3><p>2 cups rye flour works</p>`,
  ),
  "line breaks and no headings": article(`<p>${INGREDIENTS.join("<br>")}</p>${each(STEPS, "p")}`),
  "amounts on lines of their own": article(
    each(["Ingredients", "200 g", "plain flour", "2", "eggs", "300 ml", "milk"], "div") + METHOD,
  ),
  "a table": article(
    `<b>INGREDIENTS:</b><table><tr><td>200 g<td>plain flour<tr><td>2<td>eggs<tr><td>300 ml<td>milk</table>${METHOD}`,
  ),
  "amounts in elements of their own": article(
    list([
      '<i class="n">200</i><i class="u">g</i><a>plain flour</a>',
      "<div>2</div><div>eggs</div>",
      "300&nbsp;ml milk",
    ]) + METHOD,
  ),
  "a list given in the post and again on a card": article(
    `<h3>Ingredients</h3>${list(INGREDIENTS.slice(1))}<h3>Ingredients</h3>${list(INGREDIENTS)}${METHOD}`,
  ),
};

for (const [name, html] of Object.entries(SAME_RECIPE)) {
  test(`${name}: plain lines, in order`, () => {
    const { title, ingredients, steps } = extractRecipe(html);
    assert.deepEqual([title, ingredients, steps], [TITLE, INGREDIENTS, STEPS]);
  });
}

test("markup without amounts is kept when the page's list lacks one of its foods", () => {
  const recipeIngredient = ["semolina", "eggs", "milk"];
  const html = recipePage({ recipeIngredient }) + article(list(INGREDIENTS) + METHOD);
  assert.deepEqual(extractRecipe(html).ingredients, recipeIngredient);
});

test("a list further down the page is not lost", () => {
  const sauce = ["2 tbsp soy sauce", "1 tsp honey"];
  for (const heading of ["Ingredients for the glaze", "For the glaze"]) {
    const html = article(
      `<h3>Ingredients</h3>${list(INGREDIENTS)}${METHOD}<h3>${heading}</h3>${list(sauce)}`,
    );
    assert.deepEqual(extractRecipe(html).ingredients, [...INGREDIENTS, ...sauce]);
  }
});

test("steps above the ingredients are read", () => {
  const html = article(`${METHOD}<h3>Ingredients</h3>${list(INGREDIENTS)}`);
  const { ingredients, steps } = extractRecipe(html);
  assert.deepEqual([ingredients, steps], [INGREDIENTS, STEPS]);
});

test("a list in two systems of units is read once, but a second batch is kept", () => {
  const cups = ["2 cups flour", "2 eggs", "1 cup milk"];
  const read = (lines) => extractRecipe(article(list(lines) + METHOD)).ingredients;
  assert.deepEqual(read([...cups, "250 g flour", "2 eggs", "240 ml milk"]), cups);
  assert.equal(read([...cups, "1 cup flour", "1 egg", "½ cup milk"]).length, 6);
});

test("lines with no amount are kept at either end of a list with no heading", () => {
  const lines = ["Grandma's shake", "Breadcrumbs", ...INGREDIENTS, "Semolina, for dusting"];
  assert.deepEqual(extractRecipe(article(list(lines) + METHOD)).ingredients, lines);
});

test("a yield that doesn't count people gives no servings", () => {
  for (const recipeYield of [
    "about 3 dozen",
    "0.75 cup",
    ["3", "3 dozen"],
    [1, "1 loaf"],
    0,
    undefined,
  ]) {
    assert.equal(draftOf(recipePage({ recipeYield })).baseServings, null);
  }
  for (const recipeYield of [4, ["4", "4 servings"], ["12 pancakes", "Serves 4"]]) {
    assert.equal(draftOf(recipePage({ recipeYield })).baseServings, 4);
  }
});

test("yield and times are read from markup and from plain pages", () => {
  const pages = [
    recipePage({ recipeYield: "6", prepTime: "PT10M", cookTime: "PT1H5M" }),
    article(
      `<p>Serves 6</p><dl><dt>Prep time<dd>10 mins<dt>Cook time<dd>1 hr 5 mins</dl>${list(INGREDIENTS)}${METHOD}`,
    ),
  ];
  for (const { baseServings, prepMinutes, cookMinutes } of pages.map(draftOf)) {
    assert.deepEqual([baseServings, prepMinutes, cookMinutes], [6, 10, 65]);
  }
});

test("a page with no recipe, or with a list too long to keep whole, gives null", () => {
  const pages = [
    "",
    article("<p>We had 2 eggs for breakfast and then walked to the lake.</p>"),
    article(list(["10 chicken dinners", "25 pasta ideas", "12 cakes for fall"])),
    recipePage({ recipeIngredient: [] }),
    recipePage({ recipeIngredient: Array(201).fill("1 egg") }),
  ];
  for (const html of pages) assert.equal(extractRecipe(html), null);
});
