import { numericQuantity } from "numeric-quantity";

const NUMBER = String.raw`(?:\d+ \d/\d|\d/\d|\d+(?:\.\d+)?[¼½¾]?|[¼½¾⅓⅔])`;
const DURATION = new RegExp(
  String.raw`(?<!(?:every|last|final|after|first) (?:about )?(?:\d+(?: to |-|–))?)(?<![\d/.])(${NUMBER})(?:(?: to | or |-|–)(${NUMBER}))? (?:more )?(second|minute|hour)s?( (?:per|a|on each|each) side)?`,
  "gi",
);
const MINUTES_IN = { second: 1 / 60, minute: 1, hour: 60 };

/** The minutes that a step names, at the upper end of ranges; none if it runs alongside another. */
export function minutesNamed(step) {
  if (/^(Meanwhile|While)\b/.test(step)) return 0;
  return [...step.matchAll(DURATION)].reduce(
    (sum, [, from, to, unit, perSide]) =>
      sum + numericQuantity(to ?? from) * MINUTES_IN[unit] * (perSide ? 2 : 1),
    0,
  );
}

const AMOUNT = new RegExp(
  String.raw`${NUMBER} ?(?:cups?|tbsp|tsp|tablespoons?|teaspoons?|g|grams?|kg|ml|liters?|oz|ounces?|lbs?|pounds?)\b`,
  "g",
);
const PER_PORTION = /\b(each|per|at a time|apiece|portions|balls|mounds|scoops)\b/i;
const COOKWARE = /^[^,.]{0,25}\b(pan|tin|dish|ramekin|jar|pot|measure|ladle|scoop|mug|mold)s?\b/;

/** Amounts in a step that scaling would outdate. Portion and cookware sizes stay the same. */
export function scalableAmounts(step) {
  return step
    .split(/(?<=[.!?]) /)
    .filter((sentence) => !PER_PORTION.test(sentence))
    .flatMap((sentence) =>
      [...sentence.matchAll(AMOUNT)]
        .filter((match) => !COOKWARE.test(sentence.slice(match.index + match[0].length)))
        .map(([amount]) => amount),
    );
}

const TEMPERATURE = /(\d+) ?°([FC])/g;
// Oven dials are marked in round numbers: 350°F is 180°C, and 400°F is 200°C.
const DIAL_ROUNDING = 8;

/** Temperatures in a step that lack their equal on the other scale. */
export function unpairedTemperatures(step) {
  const found = [...step.matchAll(TEMPERATURE)].map(([text, degrees, scale]) => ({
    text,
    scale,
    celsius: scale === "C" ? Number(degrees) : (degrees - 32) / 1.8,
  }));
  const pairs = (a, b) => a.scale !== b.scale && Math.abs(a.celsius - b.celsius) <= DIAL_ROUNDING;
  return found.filter((one) => !found.some((other) => pairs(one, other))).map(({ text }) => text);
}

/** Whether the steps bake or roast without saying how hot the oven is. */
export function lacksOvenHeat(steps) {
  const usesOven = steps.some((step) => /(^|\. )(Bake|Roast)\b|heat the oven/i.test(step));
  return usesOven && !steps.some((step) => /oven|bake|roast/i.test(step) && step.includes("°F"));
}
