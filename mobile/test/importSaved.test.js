import { screen } from "@testing-library/react-native";
import { openApp, switchDiet, tap, type } from "./support/app.js";
import { importLink, openMyRecipes, readyReply } from "./support/imports.js";

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const seeNo = (text) => expect(screen.queryByText(text)).not.toBeOnTheScreen();

async function importRecipe(changes) {
  await openApp();
  await openMyRecipes();
  await importLink(readyReply({ title: "Red soup", ingredients: ["4 tomatoes"], ...changes }));
  await see("Draft");
}

test("gluten that only a step has is named in the banner, in the notes and on the step", async () => {
  await importRecipe();
  await type("Step 2", "Add 50 g crushed biscuits.");
  await tap("Save");
  await tap("Save anyway");
  await see("Because of biscuits in step 2.");
  await see("Avoid biscuits in step 2");
  await see("Avoid at Strict: biscuits");
  seeNo(/No ingredient needs extra care/);
});

test("dairy in a saved step is flagged once dairy-free is turned on, and one tap swaps it", async () => {
  await importRecipe({ steps: ["Simmer.", "Top with parmesan."] });
  await tap("Save");
  await see(/No ingredient needs extra care/);
  await switchDiet({ toggleDairy: true });
  await see("Doesn't fit dairy-free");
  await see("Not dairy-free: parmesan");
  await tap("Edit recipe");
  await tap("Swap Step 2");
  await tap("Save");
  await see("Top with dairy-free parmesan.");
  seeNo(/Doesn't fit/);
});

test("a line with no reliable swap opens the catalog's recipe, and Back returns", async () => {
  await importRecipe({ title: "Pizza night", ingredients: ["500 g bread flour", "7 g yeast"] });
  await tap("Save");
  await tap("Save anyway");
  await see("Doesn't fit Strict");
  await tap(/^See .*pizza/i);
  seeNo("Doesn't fit Strict");
  await tap("Back");
  await see("Doesn't fit Strict");
});

test("Check offers the catalog's recipe only for a food with no reliable swap", async () => {
  await openApp();
  await tap("Check", "tab");
  await type("Ingredient, product or barcode", "soy sauce");
  await see("Instead of soy sauce");
  seeNo(/^See |Has soy/);
  await type("Ingredient, product or barcode", "seitan");
  await tap(/^See .*tofu/i);
  await see("Gluten notes for Strict");
});
