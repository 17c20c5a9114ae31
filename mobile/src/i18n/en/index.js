import account from "./account.js";
import check from "./check.js";
import common from "./common.js";
import diet from "./diet.js";
import dining from "./dining.js";
import finder from "./finder.js";
import grocery from "./grocery.js";
import home from "./home.js";
import myRecipes from "./myRecipes.js";
import onboarding from "./onboarding.js";
import pantry from "./pantry.js";
import premium from "./premium.js";
import products from "./products.js";
import recipe from "./recipe.js";
import recipes from "./recipes.js";
import settings from "./settings.js";
import snap from "./snap.js";

export const english = {
  account,
  check,
  common,
  diet,
  dining,
  finder,
  grocery,
  home,
  myRecipes,
  onboarding,
  pantry,
  premium,
  products,
  recipe,
  recipes,
  settings,
  snap,
};
