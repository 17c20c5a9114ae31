import { parseIngredientLine } from "@companion/core";
import { screen } from "@testing-library/react-native";
import { openApp, openRecipe, tap } from "./support/app.js";
import { storage } from "./support/fakeSqlite.js";
import { restartOnList, shownRows } from "./support/groceryList.js";

const ownRecipe = (title, line) => ({
  source: "manual",
  title,
  baseServings: 4,
  ingredients: [parseIngredientLine(line)],
  steps: ["Boil."],
});
const rows = {
  recipes: [ownRecipe("Monday bowl", "300 g rice"), ownRecipe("Friday bowl", "200 g rice")],
};

async function addMissing(toast) {
  await tap("Add missing to list");
  expect(await screen.findByText(toast)).toBeOnTheScreen();
}

test("acceptance 3, add missing: with only eggs, rice and butter are added and tagged", async () => {
  await openApp({ pantry: ["eggs"] });
  await openRecipe("Buttered egg rice");
  await addMissing("2 added");
  await addMissing("0 added");
  await tap("Back");
  await tap("List", "tab");
  expect(shownRows()).toEqual([
    "2 tbsp butter | Buttered egg rice",
    "¾ cup rice | Buttered egg rice",
  ]);
  expect(storage.rows("SELECT name, recipeId FROM groceryItems")).toEqual([
    { name: "rice", recipeId: "buttered-egg-rice" },
    { name: "butter", recipeId: "buttered-egg-rice" },
  ]);
});

test("two recipes share one row, which outlives them", async () => {
  await openApp({ rows });
  await openRecipe("Monday bowl");
  await addMissing("1 added");
  await tap("Back");
  await openRecipe("Friday bowl");
  await addMissing("0 added");
  await tap("Delete recipe");
  await restartOnList();
  expect(shownRows()).toEqual(["500 g rice | Monday bowl · Friday bowl"]);
  await tap("By recipe", "radio");
  expect(screen.getByRole("heading", { name: "Friday bowl" })).toBeOnTheScreen();
  await tap("200 g rice", "checkbox");
  expect(shownRows({ checked: true })).toEqual(["200 g rice", "300 g rice"]);
});

test("200 g of rice for 4 goes on the list as 300 g for 6", async () => {
  await openApp({ rows });
  await openRecipe("Friday bowl");
  await tap("More servings");
  await tap("More servings");
  await addMissing("1 added");
  await restartOnList();
  expect(shownRows()).toEqual(["300 g rice | Friday bowl"]);
});

test("Buy one thing adds its food once", async () => {
  await openApp({ pantry: ["eggs", "rice"] });
  await tap("What can I make?");
  await tap(/^Add butter to the list/);
  await screen.findByText("Added butter");
  await tap(/^Add butter to the list/);
  await screen.findByText("Already on your list: butter");
  await restartOnList();
  expect(shownRows()).toEqual(["butter"]);
});
