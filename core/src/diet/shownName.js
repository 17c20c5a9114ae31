import { readFoodName } from "../foods/readFoodName.js";
import { adviceFor } from "./strictness.js";

/** The name with "certified gluten-free" or "dairy-free" before each food that needs it. */
export function shownNameFor(name, profile) {
  let shown = "";
  let copied = 0;
  let previous = "";
  for (const { food, start, sharesNoun } of readFoodName(name).parts) {
    const prefix = food ? prefixFor(food, profile) : "";
    // One prefix serves all of "chicken or vegetable stock".
    shown += name.slice(copied, start) + (sharesNoun && prefix === previous ? "" : prefix);
    copied = start;
    previous = prefix;
  }
  return shown + name.slice(copied);
}

function prefixFor(food, { strictness, dairyFree }) {
  const advice = adviceFor(food.gluten, strictness);
  // "Dairy-free bread" would read as advice to buy it.
  if (advice === "avoid") return "";
  const gluten = advice === "buy_labelled" ? "certified gluten-free " : "";
  return dairyFree && food.dairy === "may_contain" ? `${gluten}dairy-free ` : gluten;
}
