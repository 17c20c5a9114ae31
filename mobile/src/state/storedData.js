import { favourites } from "./favourites.js";
import { pantry } from "./pantry.js";
import { profileSetting } from "./profile.js";
import { ownRecipes } from "./recipes.js";
import { safeSpots } from "./safeSpots.js";

/** Everything that the user keeps on the device. */
export const collections = { pantry, favourites, recipes: ownRecipes, safeSpots };
export const settings = { profile: profileSetting };
