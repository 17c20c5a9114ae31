import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { openApp } from "./support/app.js";

const EXPORT = readFileSync(
  new URL("../mobile/test/fixtures/1.0.0/export.json", import.meta.url),
  "utf8",
);

/** What is stored, as an export gives it after a restart. */
async function storedRows(app) {
  await app.restart();
  await app.tap("Settings");
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.tap(/^Export to a file/),
  ]);
  return JSON.parse(readFileSync(await download.path(), "utf8")).rows;
}

test("acceptance 12, delete all data: back to onboarding, with empty lists", async (t) => {
  const app = await openApp(t);
  await app.tap("Settings");
  await app.restore(EXPORT);
  assert.deepEqual(await storedRows(app), JSON.parse(EXPORT).rows);

  await app.tap("Delete all data");
  await app.tap("Delete");
  for (const button of ["I understand", "Continue", "Start cooking"]) await app.tap(button);
  await app.tap("List", "tab");
  await app.see("Your list is empty");
  assert.deepEqual(Object.values(await storedRows(app)).flat(), []);
});

test("a browser killed in a burst of writes keeps each whole or not at all, in order", async (t) => {
  const app = await openApp(t);
  // A browser writes its settings to disk only now and then, or as it closes.
  await app.restart();
  await app.addToPantry("eggs, rice");
  await app.tap(/^Pantry/);
  const pairs = [..."bcdfghjk"].map((letter) => [`zz${letter} one`, `zz${letter} two`]);
  for (const pair of pairs) {
    await app.type("What do you have?", pair.join(", "));
    await app.page.keyboard.press("Enter");
  }
  await app.kill();

  const names = (await storedRows(app)).pantry.map((item) => item.name);
  assert.deepEqual(names, ["eggs", "rice", ...pairs.slice(0, names.length / 2 - 1).flat()]);
});

test("a double tap on each Save stores one thing", async (t) => {
  const app = await openApp(t);
  const doubleTap = (name) =>
    app.control(name).evaluate((button) => {
      button.click();
      button.click();
    });

  await app.tap(/^Add pantry items/);
  await app.type("What do you have?", "eggs");
  await doubleTap("Add");
  await app.tap("Edit eggs");
  await app.type("Name", "duck eggs");
  await doubleTap("Save");
  await app.see("What do you have?");
  await app.tap("Back");

  await app.tap("Recipes", "tab");
  await app.tap("My recipes");
  await app.tap("Enter manually");
  await app.type(
    "Recipe or caption",
    "Rice and peas\nServes 2\n200 g rice\n100 g peas\n1 tsp salt\nBoil it all.",
  );
  await app.tap("Convert recipe");
  await doubleTap("Save");
  await doubleTap("Add missing to list");
  await app.tap("Back");
  await app.tap("Back");

  await app.tap("List", "tab");
  await app.tap("Edit rice");
  await app.tap("Add a store");
  await app.type("Store name", "Market");
  await doubleTap("Save");
  await app.type("Note", "long grain");
  await doubleTap("Save");

  await app.tap("Eat out", "tab");
  await app.tap(/^Safe spots/);
  await app.tap("Add a place");
  await app.type("Name", "Example café");
  await app.tap("4 out of 5", "radio");
  await doubleTap("Save");
  await app.see("Saved Example café");

  const { pantry, recipes, stores, groceryItems, safeSpots } = await storedRows(app);
  assert.deepEqual(
    [pantry, recipes, stores, safeSpots].map((rows) => rows.length),
    [1, 1, 1, 1],
  );
  assert.deepEqual(
    groceryItems.map(({ quantity, moreShares }) => [quantity, moreShares]),
    [
      [200, []],
      [100, []],
    ],
  );
});
