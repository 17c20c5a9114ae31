import { foodsMentioned } from "../../foods/foodsMentioned.js";
import { identifyFood } from "../../foods/readFoodName.js";

const REACH = 2;

/** Whether `longer` is the name of one food, which the diet treats unlike the food in `name`. */
export function isAnotherFood(longer, name) {
  const [mention] = foodsMentioned(longer);
  if (mention?.start !== 0 || mention.end < longer.replace(/[,;:.]$/, "").length) return false;
  const food = identifyFood(name);
  return mention.food.gluten !== food?.gluten || mention.food.dairy !== food?.dairy;
}

/** Widens a name's `[start, end]` among words so that no food is cut in two: "chili with beans". */
export function wholeFood(words, start, end) {
  const name = words.slice(start, end).join(" ");
  const wider = [
    [start - 1, end],
    [start, end + REACH],
  ];
  return (
    wider.find(
      ([from, to]) =>
        from >= 0 && to <= words.length && isAnotherFood(words.slice(from, to).join(" "), name),
    ) ?? [start, end]
  );
}
