import { screen } from "@testing-library/react-native";
import { openApp, switchDiet, tap, type } from "./support/app.js";
import { storage } from "./support/fakeSqlite.js";
import { importLink, openMyRecipes, readyReply, storedRecipes } from "./support/imports.js";

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const seeNo = (text) => expect(screen.queryByText(text)).not.toBeOnTheScreen();
const valueOf = (label) => screen.getByLabelText(label).props.value;

async function openDraft(changes, profile) {
  await openApp({ profile });
  await openMyRecipes();
  await importLink(readyReply(changes));
  await see("Draft");
}

test("flour typed into a line or a step is flagged at once, and one tap swaps it", async () => {
  await openDraft();
  await type("Ingredient 1", "250 g flour");
  await see("Avoid at Strict");
  seeNo("Instead of plain flour");
  await tap("Swap Ingredient 1");
  expect(valueOf("Ingredient 1")).toMatch(/^250 g gluten-free/);
  await see("Instead of flour");

  await type("Step 2", "Dust the pan with flour.");
  await see("This step doesn't fit your diet");
  await tap("Swap Step 2");
  expect(valueOf("Step 2")).toMatch(/with (gluten-free|rice) .*flour/);
  seeNo(/fit your diet/);
});

test("a change of diet in the header flags the lines that stop fitting", async () => {
  await openDraft({}, { strictness: "relaxed" });
  await type("Ingredient 2", "50 g regular oats");
  seeNo(/fit your diet/);
  await switchDiet({ level: "Strict", toggleDairy: true });
  await see("2 lines don't fit your diet");
  await see("Not dairy-free");
  await tap("Swap all");
  await see("3 swaps made");
  seeNo(/fit your diet/);
});

test("an answer stays with its food when lines move, and goes when the food changes", async () => {
  await openDraft({ ingredients: ["2 eggs", "1 cup zorblax", "1 cup quuxle"] });
  await tap(/zorblax.* Yes$/);
  await tap("Delete Ingredient 1");
  await type("Ingredient 1", "2 cups zorblax");
  seeNo(/We don't know “zorblax”/);
  await tap(/quuxle.* Yes$/);
  await type("Ingredient 2", "1 cup frobnit");
  await see(/We don't know “frobnit”/);
  await tap("Save");
  await see("Doesn't fit Strict");
  const lines = JSON.parse(storedRecipes()[0].ingredients);
  expect(lines.map((line) => line.answers)).toEqual([{ glutenFree: true }, undefined]);
});

test("a yeast dough warns, points to the catalog, asks before saving, and stays in My recipes", async () => {
  await openDraft({ title: "Pizza night", ingredients: ["500 g bread flour", "7 g yeast"] });
  await tap(/^See /);
  await see("Gluten notes for Strict");
  await tap("Back");
  await tap("Save");
  await tap("Save anyway");
  await see("Doesn't fit Strict");
  await tap("Back");
  expect(screen.getByTestId("recipe-card")).toHaveTextContent(/Pizza night.*Avoid at Strict/);
});

test("a yield of 3 dozen asks for servings before saving, and leaving asks first", async () => {
  await openDraft({ yieldText: "about 3 dozen" });
  await see(/The recipe says “about 3 dozen”/);
  await tap("Save");
  await see("Enter how many people it serves, from 1 to 100.");
  await type("Servings", "12");
  await tap("Back");
  await tap("Keep editing");
  expect([valueOf("Servings"), storedRecipes()]).toEqual(["12", []]);
});

test("a blank recipe is typed, survives a failed write, and is then edited and deleted", async () => {
  await openApp();
  await openMyRecipes();
  await tap("Enter manually");
  await tap("Start with a blank recipe");
  await type("Title", "Egg rice");
  await type("Servings", "2");
  await tap("Save");
  await see("Add at least one ingredient.");
  await type("Ingredient 1", "150 g rice\n2 eggs\n");
  storage.beforeWrite = () => Promise.reject(new Error("Disk full"));
  await tap("Save");
  await see(/^Couldn't save/);
  storage.beforeWrite = null;
  await tap("Save");

  await tap("Edit recipe");
  await type("Ingredient 2", "3 eggs");
  await tap("Save");
  await see("3 eggs");
  expect(storedRecipes()).toHaveLength(1);
  await tap("Back");
  await tap("Delete Egg rice");
  await see("No recipes of your own yet");
});
