import assert from "node:assert/strict";
import { test } from "node:test";
import { catalogRecipes } from "../core/src/index.js";
import { openApp } from "./support/app.js";

const shownTitles = async (app) =>
  (await app.page.getByTestId("recipe-card").filter({ visible: true }).allInnerTexts()).map(
    (card) => card.split("\n")[0],
  );

const shownCount = async (app) => parseInt(await app.text(/^\d+ recipes$/).innerText());

test("acceptance 1, empty pantry: it prompts; a typed pantry then ranks recipes, and is kept", async (t) => {
  const app = await openApp(t, { profile: null });
  await app.tap("I understand");
  await app.tap("Continue");
  await app.tap("Start cooking");
  await app.tap(/^What can I make/);
  await app.see("Your pantry is empty");
  await app.tap("Add pantry items");
  await app.type("What do you have?", "eggs, rice, butter");
  await app.page.keyboard.press("Enter");
  await app.see("Added 3 items");

  await app.restart();
  await app.tap(/^What can I make/);
  await app.tap(/^Buttered egg rice .* Ready now/);
  await app.see("In your pantry: butter");
});

test("acceptance 2, scaling: 200 g of flour for 4 is 300 g for 6", async (t) => {
  const app = await openApp(t);
  await app.openRecipe("Fluffy pancakes");
  await app.see(/^200 g gluten-free flour/);
  await app.tap("More servings");
  await app.tap("More servings");
  await app.see(/^300 g gluten-free flour/);
});

test("acceptance 4, dairy-free: a search for cheese gives only dairy-free recipes", async (t) => {
  const app = await openApp(t);
  await app.switchDiet({ toggleDairy: true });
  await app.tap("Recipes", "tab");
  await app.type("Search recipes", "cheese");
  await app.see("Cashew cheese dip");
  const isDairyFree = (title) =>
    catalogRecipes().some((recipe) => recipe.title === title && recipe.isDairyFree);
  const titles = await shownTitles(app);
  assert.deepEqual(titles.filter(isDairyFree), titles);
});

test("filters and the scroll position survive opening a recipe", async (t) => {
  const app = await openApp(t);
  await app.tap("Recipes", "tab");
  await app.tap(/^30 min/, "checkbox");
  const [count] = (await app.control(/^30 min/, "checkbox").innerText()).match(/\d+$/);
  await app.see(`${count} recipes`);
  await app.page.getByTestId("recipe-card").nth(4).waitFor();
  const card = app.text((await shownTitles(app))[4]);
  await card.evaluate((title) => title.scrollIntoView({ block: "center" }));
  await card.hover();
  const before = await card.boundingBox();
  await card.click();
  await app.see("Ingredients");
  await app.tap("Back");
  await card.hover({ trial: true });
  assert.deepEqual(await card.boundingBox(), before);
  await app.see(`${count} recipes`);
});

test("results are still drawn after a recipe is opened in the middle of a scroll", async (t) => {
  const app = await openApp(t);
  await app.tap("Recipes", "tab");
  const cards = app.page.getByTestId("recipe-card");
  await cards.first().hover();
  const [firstTitle] = await shownTitles(app);
  await app.page.mouse.wheel(0, 3000);
  await app.seeNo(firstTitle);
  await app.page.mouse.wheel(0, 10);
  await cards.first().dispatchEvent("click");
  await app.tap("More servings");
  await app.page.waitForTimeout(200);
  await app.tap("Back");
  await app.page.waitForFunction(() =>
    [400, 420].some((y) => document.elementFromPoint(200, y).closest("[data-testid=recipe-card]")),
  );
});

test("a change of level or dairy reaches Recipes, an open recipe, Pantry and Check", async (t) => {
  const app = await openApp(t, { profile: { strictness: "relaxed" }, expectedProblems: /404/ });
  await app.addToPantry("regular oats, milk");
  await app.tap("Check", "tab");
  await app.type("Ingredient, product or barcode", "oats");
  await app.see(/^At Relaxed: traces are possible/);
  await app.tap("Recipes", "tab");
  const relaxedCount = await shownCount(app);
  await app.openRecipe("Creamy oatmeal");
  await app.see(/^Traces are possible in .*oats/);

  await app.switchDiet({ level: "Strict", toggleDairy: true });
  await app.see(/^Use certified gluten-free .*oats/);
  await app.see("Doesn't fit dairy-free");
  await app.tap("Open the dairy-free version");
  await app.seeNo("Doesn't fit dairy-free");
  await app.tap("Back");
  await app.tap("Clear search");
  await app.see(/^\d{3} recipes · \d+ hidden by your diet/);
  assert.ok((await shownCount(app)) < relaxedCount);

  await app.tap("Check", "tab");
  await app.see(/^At Strict: use it only from a pack labelled gluten-free/);
  await app.tap("Home", "tab");
  await app.tap(/^Pantry/);
  await app.see("Avoid at Strict");
  await app.see("Not dairy-free");
  await app.switchDiet({ level: "Relaxed", toggleDairy: true });
  await app.seeNo(/^(Avoid at|Not dairy-free)/);
});

test("a second tab says why it can't open the data", async (t) => {
  const app = await openApp(t);
  const first = app.page;
  app.page = await app.context.newPage();
  await app.page.goto(app.backend.url);
  await app.see(/^The app is open in another tab/);
  await first.close();
  await app.tap("Try again");
  await app.see("Your kitchen");
});
