import makings from "../../../../data/swaps/makings.json" with { type: "json" };
import { allFoods } from "../../../foods/dictionary.js";
import { memoize, once } from "../../../memo.js";
import { concernWith, STRICTEST, wordsOf } from "../mentions.js";

const OTHER_WORDS = ["floured", "soy", ...Object.keys(makings.preparations)];
const BITS = { gluten: 1, dairy: 2 };
const NO_MORE = "";

/** The concerns, as bits, of the names that are one word, or end with one word and then another. */
const endings = once(() => {
  const byFirst = new Map();
  function add(name, bits) {
    const [first, second = NO_MORE] = wordsOf(name).slice(-2);
    const bySecond = byFirst.get(first) ?? new Map();
    byFirst.set(first, bySecond.set(second, bySecond.get(second) | bits));
  }
  for (const word of OTHER_WORDS) add(word, BITS.gluten | BITS.dairy);
  for (const food of allFoods()) {
    const concern = concernWith(food, STRICTEST);
    if (concern) food.names.forEach((name) => add(name, BITS[concern]));
  }
  return byFirst;
});

// Recipes repeat a few thousand words, so each is tokenized once.
const readChunk = memoize((chunk) => {
  const words = wordsOf(chunk);
  const seconds = words.map((word) => endings().get(word));
  const bits = seconds.reduce(
    (all, each, at) => all | each?.get(NO_MORE) | each?.get(words[at + 1]),
    0,
  );
  return { bits, first: words[0], bySecond: seconds.at(-1) };
});

/** A quick test, never false for a step that names a food which the profile rules out. */
export function mayNameConcern(step, profile) {
  const wanted = profile?.dairyFree ? BITS.gluten | BITS.dairy : BITS.gluten;
  let awaited;
  for (const chunk of step.split(" ")) {
    const { bits, first, bySecond } = readChunk(chunk);
    if ((bits | awaited?.get(first)) & wanted) return true;
    if (first) awaited = bySecond;
  }
  return false;
}
