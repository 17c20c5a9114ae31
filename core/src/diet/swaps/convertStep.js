import roles from "../../../data/swaps/roles.json" with { type: "json" };
import { tokenize, wordsKey } from "../../foods/tokenize.js";
import { readAmount } from "../../recipes/lines/parseAmount.js";
import { scaledAmount } from "../../recipes/lines/scale.js";
import { adjustedAmount } from "./convertLine.js";
import { applyEdits, conflictsIn, isKindOf } from "./mentions.js";
import { swapForRoles } from "./rolesOf.js";
import { isVerb, verbEdits } from "./stepVerbs.js";
import { swapsForFood } from "./swapsFor.js";

const LOOK_BACK = 80;
const SERVED_WITH =
  /\bserv\w+\b[^.]*\b(?:with|over|on|alongside)\b(?![^.]*\b(?:the|each|your) $)[^.]*$/i;

const lastWord = (text) => tokenize(text).at(-1)?.word;
const textBefore = (step, { start }) => step.slice(Math.max(0, start - LOOK_BACK), start);

/** The swap for a food that a step names, or nothing if the words mean something that stays. */
function swapFor(mention, step, { changes, lines, profile }) {
  const { food, written } = mention;
  const change =
    changes.find((each) => each.food.id === food.id) ??
    changes.find((each) => isKindOf(each.food, food) || isKindOf(food, each.food)) ??
    changes.find((each) => lastWord(each.written ?? each.food.name) === lastWord(written));
  if (change) {
    // "The cheeses" may be several swapped lines, so a broad word stays broad.
    const isBroad =
      change.food.id !== food.id && changes.filter((each) => isKindOf(each.food, food)).length > 1;
    if (!isBroad) return change.swap;
  } else {
    // "The flour" may be the almond flour, and "the cake" is what the recipe makes.
    const isListed = lines.some(({ name }) =>
      ` ${wordsKey(name)} `.includes(` ${lastWord(written)} `),
    );
    const isAdded = roles.assumed.includes(food.id) || SERVED_WITH.test(textBefore(step, mention));
    if (isListed || !isAdded) return null;
  }
  return swapForRoles(swapsForFood(food, profile, written), []);
}

/** Replaces a mention, and with it an amount just before it that the swap changes. */
function editFor(mention, { plainName, ratio }, step) {
  const before = textBefore(step, mention);
  for (const { index } of ratio === 1 ? [] : before.matchAll(/[\d¼-¾⅐-⅞]+/g)) {
    const read = readAmount(before.slice(index));
    if (!read?.amount.unit || !/^(?:of )?(?:the )?$/.test(read.rest)) continue;
    const amount = scaledAmount(adjustedAmount(read.amount, ratio), 1, 1);
    return {
      ...mention,
      start: mention.start - before.length + index,
      words: `${amount} ${read.rest}${plainName}`,
    };
  }
  return { ...mention, words: plainName };
}

/** A step that names the swapped foods, given the converted `lines` and their `changes`. */
export function convertStep(step, conversion) {
  const { lines, profile } = conversion;
  const tokens = tokenize(step);
  const verbStarts = new Set(
    tokens.filter((_, at) => isVerb(tokens, at)).map(({ start }) => start),
  );
  const edits = conflictsIn(step, profile).flatMap((mention) => {
    const swap = !verbStarts.has(mention.start) && swapFor(mention, step, conversion);
    return swap?.name ? editFor(mention, swap, step) : [];
  });
  // Steps for a dough that keeps its wheat must not look converted.
  const flour = !lines.some(({ name, warning }) => warning && lastWord(name) === "flour");
  return applyEdits(step, [
    ...edits,
    ...verbEdits(step, tokens, { flour, butter: profile?.dairyFree }),
  ]);
}
