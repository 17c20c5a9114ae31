import { betterList, isPoorList } from "./betterList.js";
import { cleanRecipe } from "./cleanRecipe.js";
import { flattenPage } from "./flattenPage.js";
import { readJsonLd } from "./readers/jsonLd.js";
import { readMicrodata } from "./readers/microdata.js";
import { readPageTitle } from "./readers/pageTitle.js";
import { readPlainPage } from "./readers/plainPage.js";

const READERS = [readJsonLd, readMicrodata, readPageTitle, readPlainPage];

const filledFields = (fields) =>
  Object.fromEntries(Object.entries(fields ?? {}).filter(([, value]) => value?.length > 0));

/**
 * The recipe on a web page, in the shape that `readRecipeText` gives, or null.
 * Readers run in order of trust; a later one only fills what the earlier ones left empty.
 */
export function extractRecipe(html) {
  let flattened;
  const source = { html, page: () => (flattened ??= flattenPage(html)) };
  let found = {};
  for (const read of READERS) {
    found = { ...filledFields(read(source)), ...found };
    if (found.title && found.ingredients && found.steps) break;
  }
  const recipe = cleanRecipe(found);
  if (!recipe || !isPoorList(recipe.ingredients)) return recipe;
  const shown = cleanRecipe(filledFields(readPlainPage(source)))?.ingredients ?? [];
  return { ...recipe, ingredients: betterList(recipe.ingredients, shown) };
}
