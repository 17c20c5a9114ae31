import { pantryKeyOf, readFoodName } from "../../foods/readFoodName.js";
import { inNumberOf } from "../../recipes/lines/inflect.js";
import { adviseIngredient } from "../advise.js";
import { hasNumber, takesRatio } from "./adjustedAmount.js";
import { suits, wordsOf } from "./mentions.js";
import { rolesOf, swapForRoles } from "./rolesOf.js";
import { describe, swapsForTarget } from "./swapsFor.js";
import { targetsIn } from "./targets.js";
import { applyEdits } from "./wording.js";

const KEPT_CHOICE = "We kept the recipe's other choice.";

/** Before "or", a food may be only a flavor of the last noun: "chocolate or vanilla ice cream". */
function standsAlone({ food }, last, lastWords) {
  return (
    lastWords.length === 1 ||
    [last.food?.category, "oils"].includes(food.category) ||
    wordsOf(food.name).at(-1) === lastWords.at(-1)
  );
}

/** The choice in "A or B" that already suits the profile, if there is one. */
function suitableChoice(name, profile) {
  const { parts } = readFoodName(name);
  if (parts.length < 2 || parts.some(({ joint }) => joint !== "or")) return null;
  const lastWords = wordsOf(name.slice(parts.at(-1).start));
  return parts
    .map((part, at) => {
      if (!part.food || !standsAlone(part, parts.at(-1), lastWords)) return null;
      const written = name
        .slice(part.start, parts[at + 1]?.start)
        .replace(/[ ,(/]{0,3}(?:\b(?:and\/)?or )?\)?$/i, "");
      const isComplete = pantryKeyOf(written) === part.key && !hasNumber(written);
      return isComplete ? written : inNumberOf(name, part.food.name);
    })
    .find((choice) => choice && adviseIngredient(choice, profile).conflicts.length === 0);
}

function withSwap(target, line, { profile, context }) {
  const swaps = swapsForTarget(target, profile);
  const isAdjustable = target.isWhole && takesRatio(line);
  const usable = swaps.filter(({ ratio }) => isAdjustable || ratio === 1);
  const swap = swapForRoles(usable.length > 0 ? usable : swaps, rolesOf(target, line, context()));
  return { ...target, swap: isAdjustable ? swap : { ...swap, ratio: 1 } };
}

function wholeName({ written, shape, swap }, profile) {
  const name = swap.name && inNumberOf(written, swap.plainName);
  return name && shape && suits(name + shape, profile) ? name + shape.toLowerCase() : name;
}

/**
 * A ruled-out name made to suit the profile, and its `changes`: each a target with its `swap`.
 * "Certified" is left to the screens, as on any line, so that it follows a change of level.
 */
export function convertName(line, setting) {
  const targets = targetsIn(line.name, setting.profile);
  const choice = suitableChoice(line.name, setting.profile);
  if (choice) {
    const swap = describe({ name: choice, note: KEPT_CHOICE }, setting.profile);
    return { name: choice, changes: targets.map((target) => ({ ...target, swap })) };
  }
  const changes = targets.map((target) => withSwap(target, line, setting));
  if (changes[0]?.isWhole)
    return { name: wholeName(changes[0], setting.profile) ?? line.name, changes };
  const edits = changes
    .filter(({ swap }) => swap.name)
    .map(({ start, end, swap }) => ({
      start,
      end,
      words: inNumberOf(line.name.slice(start, end), swap.plainName),
    }));
  return { name: applyEdits(line.name, edits), changes };
}
