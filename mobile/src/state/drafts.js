import { randomUUID } from "expo-crypto";
import { newRecord } from "./createCollection.js";
import { createSetting } from "./createSetting.js";
import { ownRecipes } from "./recipes.js";

/** `saved` counts every link import ever saved, so deleting a recipe gives none back. */
export const importsSetting = createSetting("imports", { saved: 0 });

let held = {};

/** Keeps one unsaved recipe in memory, and gives the id by which the editor asks for it. */
export function holdDraft(recipe) {
  const draftId = randomUUID();
  held = { [draftId]: recipe };
  return draftId;
}

export const recipeToEdit = ({ recipeId, draftId } = {}) =>
  ownRecipes.find(recipeId) ?? held[draftId] ?? {};

/** Stores the editor's `fields` for a draft or a saved recipe. Resolves to its id, or to null. */
export async function saveEditedRecipe({ id, source = "manual", sourceUrl = null }, fields) {
  if (id) return (await ownRecipes.update(id, fields)) ? id : null;
  const recipe = newRecord({ ...fields, source, sourceUrl });
  if (!(await ownRecipes.save({ put: [recipe] }))) return null;
  if (source === "imported")
    await importsSetting.update({ saved: importsSetting.value().saved + 1 });
  return recipe.id;
}
