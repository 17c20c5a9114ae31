import { importsSetting } from "./drafts.js";
import { favourites } from "./favourites.js";
import { groceryItems } from "./groceries.js";
import { pantry } from "./pantry.js";
import { profileSetting } from "./profile.js";
import { ownRecipes } from "./recipes.js";
import { safeSpots } from "./safeSpots.js";
import { stores } from "./stores.js";

/** Everything that the user keeps on the device. */
export const collections = {
  pantry,
  favourites,
  recipes: ownRecipes,
  stores,
  groceryItems,
  safeSpots,
};
export const settings = { profile: profileSetting, imports: importsSetting };
