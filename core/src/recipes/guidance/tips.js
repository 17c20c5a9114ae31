import tips from "../../../data/tips.json" with { type: "json" };
import { strictnessRank } from "../../diet/strictness.js";
import { lineageOf } from "../../foods/dictionary.js";
import { foodsMentioned } from "../../foods/foodsMentioned.js";
import { readFoodName } from "../../foods/readFoodName.js";
import { wordsKey } from "../../foods/tokenize.js";

// More would push the steps off the screen and go unread.
const MOST_KITCHEN_TIPS = 4;

function suits(tip, { strictness, reason, dairyFree }) {
  return (
    (tip.levels?.some((level) => strictnessRank(level) === strictnessRank(strictness)) ?? true) &&
    (tip.reasons?.includes(reason ?? "self") ?? true) &&
    (dairyFree || !tip.dairyFree)
  );
}

function wordedFor(tip, { reason }) {
  return { id: tip.id, text: (reason === "caregiver" && tip.caregiver) || tip.text };
}

/** Whether the recipe has or makes one of a tip's `foods` (ids or groups), and says one of its `words`. */
function cueTestFor({ title, ingredients, steps }) {
  const text = ` ${wordsKey((steps ?? []).join(" "))} `;
  const ids = ingredients
    .flatMap((line) => readFoodName(line.name).foods)
    .concat(foodsMentioned(title ?? "").map((mention) => mention.food))
    .flatMap((food) => lineageOf(food))
    .flatMap((food) => [food.id, food.group]);
  return ({ foods, words }) =>
    (foods?.some((id) => ids.includes(id)) ?? true) &&
    (words?.some((phrase) => text.includes(` ${wordsKey(phrase)} `)) ?? true);
}

/** Cross-contact tips for this profile: first for what the recipe does, then for any cooking. */
export function kitchenTips(recipe, profile) {
  const suitsProfile = (tip) => suits(tip, profile);
  const general = tips.anyRecipe.filter(suitsProfile);
  const particular = tips.byRecipe.filter(suitsProfile).filter(cueTestFor(recipe));
  return [...particular.slice(0, MOST_KITCHEN_TIPS - general.length), ...general].map((tip) =>
    wordedFor(tip, profile),
  );
}

/** The tip of the day for a profile. `dayNumber` is any whole number that rises by one each day. */
export function homeTip(profile, dayNumber) {
  const suitable = tips.home.filter((tip) => suits(tip, profile));
  return wordedFor(suitable.at(dayNumber % suitable.length), profile);
}
