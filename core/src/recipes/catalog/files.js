import baking from "../../../data/recipes/baking.json" with { type: "json" };
import breakfast from "../../../data/recipes/breakfast.json" with { type: "json" };
import desserts from "../../../data/recipes/desserts.json" with { type: "json" };
import meat from "../../../data/recipes/dinners-meat.json" with { type: "json" };
import poultry from "../../../data/recipes/dinners-poultry.json" with { type: "json" };
import seafood from "../../../data/recipes/dinners-seafood.json" with { type: "json" };
import vegetarian from "../../../data/recipes/dinners-vegetarian.json" with { type: "json" };
import lunch from "../../../data/recipes/lunch.json" with { type: "json" };
import sides from "../../../data/recipes/sides.json" with { type: "json" };
import snacks from "../../../data/recipes/snacks.json" with { type: "json" };
import soups from "../../../data/recipes/soups.json" with { type: "json" };

/** The entries of each bundled recipe file, by file name. */
export const CATALOG_FILES = {
  breakfast,
  lunch,
  "dinners-meat": meat,
  "dinners-poultry": poultry,
  "dinners-seafood": seafood,
  "dinners-vegetarian": vegetarian,
  soups,
  sides,
  snacks,
  baking,
  desserts,
};
