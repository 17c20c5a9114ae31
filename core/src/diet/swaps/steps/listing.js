import cues from "../../../../data/swaps/steps.json" with { type: "json" };
import { lineageOf } from "../../../foods/dictionary.js";
import { foodsMentioned } from "../../../foods/foodsMentioned.js";
import { readFoodName } from "../../../foods/readFoodName.js";
import { memoize } from "../../../memo.js";
import { concernWith, conflictsIn, restates, wordsOf } from "../mentions.js";

/** The items that a mention means: the same food, or else kinds of it, or else longer names for it. */
function meantBy({ food, written }, items) {
  const words = wordsOf(written);
  const tests = [
    (item) => item.food.id === food.id,
    (item) => item.kinds.includes(food.id),
    (item) => item.words.at(-1) === words.at(-1) && words.every((w) => item.words.includes(w)),
    (item) => item.food.group === food.group && restates(food, item.food),
  ];
  return tests.map((test) => items.filter(test)).find((found) => found.length > 0) ?? [];
}

const withWords = (item) => ({
  ...item,
  words: wordsOf(item.written),
  kinds: lineageOf(item.food).map(({ id }) => id),
});

const foodsOf = memoize((name) =>
  foodsMentioned(name).map(({ food, start, end }) =>
    withWords({ food, written: name.slice(start, end) }),
  ),
);

/**
 * What a converted recipe lists and makes, for telling what a step means by a food's name.
 * Only `changed` depends on this conversion, so a second one finds nothing more to rewrite.
 */
export function listingOf({ title, lines, changes }, profile) {
  const changed = changes.map(withWords);
  const warned = lines
    .filter(({ warning }) => warning)
    .flatMap(({ name, note }) => conflictsIn(`${name}, ${note ?? ""}`, profile))
    .map(withWords);
  const suitable = lines
    .flatMap(({ name }) => foodsOf(name))
    .filter(({ food }) => !concernWith(food, profile))
    // "The milk" may be the almond milk, but "the butter" is never the peanut butter.
    .filter(({ food, words }) => food.plain || words.at(-1) !== "butter");
  const foods = lines.map(({ name }) => readFoodName(name).food);
  const dishes = foodsOf(title ?? "");
  // An unrecognised line could be the makings of anything.
  const canMake = (concern) =>
    foods.some((food) => !food || cues.makings[concern].includes(food.group));

  function isMadeHere(mention) {
    const { id, group } = mention.food;
    const concern = concernWith(mention.food, profile);
    if (cues.boughtGroups.includes(group)) return false;
    // A "Tomato pasta" that lists no flour doesn't make its own pasta.
    const isMakeable = ({ food }) => !cues.needsMakings.includes(food.group) || canMake(concern);
    return (
      meantBy(mention, dishes).some(isMakeable) ||
      warned.some(({ food }) => concernWith(food, profile) === concern) ||
      ((cues.madeGroups.includes(group) || cues.madeFoods.includes(id)) && canMake(concern))
    );
  }

  return {
    keepsWheatFlour: warned.some(({ food }) => food.group === "wheat-flours"),
    about: memoize(
      (mention) => ({
        changed: meantBy(mention, changed),
        suitable: meantBy(mention, suitable),
        isWarned: meantBy(mention, warned).length > 0,
        isMadeHere: isMadeHere(mention),
      }),
      ({ written }) => written,
    ),
  };
}
