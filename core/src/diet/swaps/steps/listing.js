import { lineageOf } from "../../../foods/dictionary.js";
import { foodsMentioned } from "../../../foods/foodsMentioned.js";
import { readFoodName } from "../../../foods/readFoodName.js";
import { memoize, once } from "../../../memo.js";
import { adviseLine } from "../../advise.js";
import { isSmall } from "../context.js";
import { concernWith, restates, STRICTEST, wordsOf } from "../mentions.js";

/** The items that a mention means: the same food, or else kinds of it, or else longer names for it. */
export function meantBy({ food: named, words }, items) {
  const food = named.plain ?? named;
  const tests = [
    (item) => item.food.id === food.id,
    (item) => item.kinds.includes(food.id),
    (item) => item.noun === words.at(-1) && words.every((word) => item.words.includes(word)),
    (item) => item.food.group === food.group && restates(food, item.food),
  ];
  const test = tests.find((each) => items.some(each));
  return test ? items.filter(test) : [];
}

function itemOf(named) {
  const { food, written } = named;
  const words = wordsOf(written);
  // "The milk" may be the almond milk, but "the butter" is never the peanut butter.
  const isOtherButter = words.at(-1) === "butter" && (food.plain ?? food).dairy !== "contains";
  return {
    ...named,
    words,
    noun: isOtherButter ? null : words.at(-1),
    kinds: [...lineageOf(food).map(({ id }) => id), `group:${food.group}`],
  };
}

const itemsIn = (text) =>
  foodsMentioned(text).map((found) =>
    itemOf({ ...found, written: text.slice(found.start, found.end) }),
  );

/** A name is read as a whole too: "light cream cheese" is not light cream and cheese. */
function itemsNamedBy(name, text) {
  const items = itemsIn(text);
  const isNew = ({ id }) => !items.some(({ food }) => food.id === id);
  const others = readFoodName(name).foods.filter(isNew);
  return [...items, ...others.map((food) => itemOf({ food, written: food.name }))];
}

const itemsOfLine = memoize(
  ({ name, note }) => {
    const line = note ? `${name}, ${note}` : name;
    const conflicts = once(() => adviseLine({ name, note }, STRICTEST).conflicts);
    return itemsNamedBy(name, line).flatMap((item) => {
      const concern = concernWith(item.food, STRICTEST);
      if (!concern) return { ...item, line };
      // A line can name a food without listing it: "oil, in place of butter".
      if (!conflicts().includes(concern)) return [];
      return { ...item, line, concern, kinds: [...item.kinds, `kept:${item.food.group}`] };
    });
  },
  ({ name, note }) => `${name}\n${note}`,
);

const kindsIn = (lines) =>
  new Set(
    lines.flatMap((items) =>
      items.length > 0 ? items.flatMap(({ kinds }) => kinds) : "unrecognised",
    ),
  );

/**
 * What a recipe lists and is called, for telling what a step means by a food's name. A `listed`
 * item with gluten or dairy has that as its `concern`. Only `changed` depends on a conversion's
 * `changes`, so a second one finds nothing more to rewrite.
 */
export function listingOf({ title, ingredients, steps }, changes = []) {
  const lines = ingredients.map((line) => itemsOfLine(line));
  const inBulk = () => lines.filter((_, at) => !isSmall(ingredients[at]));
  return {
    title: title ?? "",
    changed: changes.map(itemOf),
    listed: lines.flat(),
    kinds: once(() => kindsIn(lines)),
    bulkKinds: once(() => kindsIn(inBulk())),
    dishes: once(() => itemsIn(title ?? "")),
    method: once(() => steps.join("\n").toLowerCase()),
  };
}
