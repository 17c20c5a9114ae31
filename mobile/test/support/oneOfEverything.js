import { openApp, openRecipe, restartApp, tap, type } from "./app.js";
import { addToList } from "./groceryList.js";
import { importLink, openMyRecipes, readyReply } from "./imports.js";

/** Fills every table through the screens, and ends on Home. */
export async function storeOneOfEverything() {
  await openApp({ profile: { strictness: "moderate", reason: "caregiver" } });
  await tap("Add pantry items");
  await type("What do you have?", "eggs, crème fraîche, stock cubes");
  await tap("Add");
  await tap(/labelled gluten-free\? Yes/);
  await tap("Back");

  await openMyRecipes();
  await importLink(readyReply());
  await tap("Save");
  await tap("Add missing to list");
  await restartApp();
  await openRecipe("Fluffy pancakes");
  await tap("Favourite", "checkbox");
  await tap("Add missing to list");
  await tap("Back");

  await tap("List", "tab");
  await addToList("2 kg potatoes");
  await tap("2 kg potatoes", "checkbox");
  await tap("Stores");
  await tap("Add a store");
  await type("Store name", "Farmers' market");
  await tap("Save");
  await tap("Back");
  await tap("Assign stores");
  await tap("milk at Farmers' market", "radio");
  await tap("Back");

  await tap("Eat out", "tab");
  await tap("Safe spots");
  await tap("Add a place");
  await type("Name", "Example café");
  await type("Note", "Own fryer 🍟");
  await tap("4 out of 5", "radio");
  await tap("Save");
  await restartApp();
}
