import words from "../../data/grocery.json" with { type: "json" };
import { createPhraseMatcher } from "../foods/phraseMatcher.js";
import { tokenize } from "../foods/tokenize.js";
import { once } from "../memo.js";
import { noteMatters } from "./foodOfRow.js";

const buyingWords = once(() => createPhraseMatcher(words.buyingWords.map((word) => [word, word])));

/** What a shopper needs of a recipe line's note: "breaded" and "boneless", but not "chopped". */
export function noteForShop({ name, note }) {
  if (noteMatters({ name, note })) return note;
  const kept = (note?.split(/[,;] /) ?? [])
    .filter((clause) => buyingWords().findAll(tokenize(clause)).length > 0)
    .join(", ");
  // Out of its context, a clause could warn or clear: "no wheat, barley or rye variety".
  return kept && !noteMatters({ name, note: kept }) ? kept : null;
}
