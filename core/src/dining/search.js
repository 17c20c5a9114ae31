import { wordsKey } from "../foods/tokenize.js";
import { memoize } from "../memo.js";
import { catalogRestaurants } from "./catalog.js";

// People split and join brand names freely: "chickfila", "mc donalds", "pizza express".
const runTogether = memoize((name) => wordsKey(name.replaceAll(" ", "")).replaceAll(" ", ""));

/**
 * The chains whose name has every word of `text`, or is itself in it, as in "Chipotle on 5th".
 * Case, accents, apostrophes and spacing are ignored.
 */
export function searchRestaurants(text) {
  const phrase = wordsKey(text);
  // A lone letter is in most names, so initials are joined to what follows.
  const words = phrase.replace(/\b(\w) /g, "$1").split(" ");
  const matches = (name) =>
    words.every((word) => runTogether(name).includes(word)) ||
    ` ${phrase} `.includes(` ${wordsKey(name)} `);
  return catalogRestaurants().filter(({ name, otherNames }) => [name, ...otherNames].some(matches));
}
