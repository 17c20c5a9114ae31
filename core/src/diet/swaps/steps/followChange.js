import words from "../../../../data/swaps/words.json" with { type: "json" };
import { foodsMentioned } from "../../../foods/foodsMentioned.js";
import { identifyFood } from "../../../foods/readFoodName.js";
import { inNumberOf } from "../../../recipes/lines/inflect.js";
import { readAmount } from "../../../recipes/lines/parseAmount.js";
import { scaledAmount } from "../../../recipes/lines/scale.js";
import { adjustedAmount } from "../adjustedAmount.js";
import { genericName, isBrand, suitableForm } from "../wording.js";

const LOOK_BACK = 40;

/** "The pasta" stays pasta when the penne is now gluten-free penne, but "the milk" becomes soy milk. */
function nameInStep(mention, changes, profile) {
  const [{ food: original, swap }] = changes;
  const { plainName } = swap;
  const foods = foodsMentioned(plainName).map(({ food }) => food.plain ?? food);
  const isSameFood =
    identifyFood(plainName)?.plain &&
    (original.id !== mention.food.id || foods.some(({ id }) => id === original.id));
  const differ = changes.some((change) => change.swap.plainName !== plainName);
  const keepsWords = (isSameFood || differ) && !isBrand(mention.written);
  const claimed = keepsWords && suitableForm(genericName(mention), profile);
  return inNumberOf(mention.written, claimed || plainName);
}

/** The text before a mention, with an amount that ends it multiplied. */
function withRatio(before, ratio) {
  for (const { index } of before.matchAll(/[\d¼-¾⅐-⅞]+/g)) {
    const read = readAmount(before.slice(index));
    if (!read?.amount.unit || !/^(?:of )?(?:the )?$/.test(read.rest)) continue;
    const amount = scaledAmount(adjustedAmount(read.amount, ratio), 1, 1);
    return `${before.slice(0, index)}${amount} ${read.rest}`;
  }
  return before;
}

/** The edit that makes a mention name its line's swap, with the words before it that must change too. */
export function followChange(mention, changes, { step, tokens, profile }) {
  const name = nameInStep(mention, changes, profile);
  const { ratio } = changes[0].swap;
  let { from } = mention;
  while (!tokens[from].pause && words.kinds.includes(tokens[from - 1]?.word)) from -= 1;
  const edit = { start: tokens[from].start, end: mention.end, words: name };
  if (changes.length > 1 || (ratio === 1 && !words.liquidOils.includes(name))) return edit;

  const before = step.slice(Math.max(0, edit.start - LOOK_BACK), edit.start);
  const reworded = withRatio(before, ratio).replace(
    /\b([Mm])elt( (?:the |[\d¼-¾⅐-⅞][^,;]*)?)$/,
    (_, initial, rest) => `${initial === "M" ? "H" : "h"}eat${rest}`,
  );
  let same = 0;
  while (same < before.length && before[same] === reworded[same]) same += 1;
  return { ...edit, start: edit.start - before.length + same, words: reworded.slice(same) + name };
}
