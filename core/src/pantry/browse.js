import pantryData from "../../data/pantry.json" with { type: "json" };
import { lineageOf } from "../foods/dictionary.js";
import { pantryKeyOf, readFoodName } from "../foods/readFoodName.js";
import { tokenize, wordsKey } from "../foods/tokenize.js";
import { memoize } from "../memo.js";
import { readingsOf } from "../recipes/finding/readingsOf.js";
import { keysOffered } from "./matching.js";

/** Everyday foods to offer as one-tap additions: none that is held or conflicts with the profile. */
export function commonPantryItems(pantry, profile, limit = 12) {
  const held = new Set(pantry.map((item) => pantryKeyOf(item.name)));
  return pantryData.common
    .filter((name) => !held.has(pantryKeyOf(name)) && keysOffered({ name }, profile).length > 0)
    .slice(0, limit);
}

const searchableText = memoize((name) => {
  const { foods } = readFoodName(name);
  const synonyms = foods.flatMap((food) => food.names);
  const broader = foods.flatMap((food) => lineageOf(food)).map((food) => food.name);
  return ` ${wordsKey([name, ...synonyms, ...broader].join(" "))} `;
});

/** The items with every word of `text` in their name, a synonym or a broader food's name. */
export function searchPantry(pantry, text) {
  const words = tokenize(text).map(({ start, end }) => readingsOf(text.slice(start, end)));
  return pantry.filter((item) => {
    const known = searchableText(item.name);
    return words.every(
      ({ key, plurals, prefix }) =>
        known.includes(` ${prefix}`) ||
        [key, ...plurals].some((word) => known.includes(` ${word} `)),
    );
  });
}
