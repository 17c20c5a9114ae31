import { wordsKey } from "../../foods/tokenize.js";

/** The forms that half-typed words may stand for: whole keys, and the start of longer ones. */
export function readingsOf(typed) {
  return {
    key: wordsKey(typed),
    // "berri" and "berrie" are on their way to "berries", which is indexed as "berry".
    plurals: [wordsKey(`${typed}s`), wordsKey(`${typed}es`)],
    // An extra letter keeps the s of "chees" from being read as a plural.
    prefix: wordsKey(`${typed}x`).slice(0, -1),
  };
}
