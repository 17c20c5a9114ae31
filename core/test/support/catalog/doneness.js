import { readFoodName } from "../../../src/foods/readFoodName.js";

const POULTRY_F = 165;
const GROUND_MEAT_F = 160;
// Anything hotter is the oven or the oil.
const BOILING_F = 212;

function neededHeatOf({ id, group, category }) {
  if (group === "poultry") return POULTRY_F;
  return category === "meat" && id.startsWith("ground-") ? GROUND_MEAT_F : 0;
}

/** The inside temperature in °F that raw poultry or ground meat needs and no step names, or 0. */
export function unnamedInsideHeat({ ingredients, steps }) {
  const raw = ingredients.filter((line) => !line.name.startsWith("cooked "));
  const needed = Math.max(
    0,
    ...raw.flatMap((line) => readFoodName(line.name).foods).map(neededHeatOf),
  );
  const named = [...steps.join(" ").matchAll(/(\d+)°F/g)].map(([, degrees]) => Number(degrees));
  return named.some((degrees) => degrees >= needed && degrees < BOILING_F) ? 0 : needed;
}
