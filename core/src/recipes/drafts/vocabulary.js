import words from "../../../data/drafts/words.json" with { type: "json" };
import { createPhraseMatcher } from "../../foods/phraseMatcher.js";
import { wordsKey } from "../../foods/tokenize.js";
import { once } from "../../memo.js";

const setOf = (list) => new Set(list.map(wordsKey));
const matcherOf = (lists) =>
  createPhraseMatcher(
    Object.entries(lists).flatMap(([name, list]) => list.map((phrase) => [phrase, name])),
  );

export const vocabulary = once(() => ({
  headings: matcherOf(words.headings),
  openers: matcherOf({
    verb: words.verbs,
    verbBeforeArticle: words.verbsBeforeArticle,
    leadIn: words.leadIns,
    group: words.groupOpeners,
  }),
  chatter: matcherOf({ chatter: words.chatter }),
  articles: setOf(words.articles),
  controls: setOf(words.controls),
  notCounted: setOf(words.notCounted),
  nutrients: setOf(words.nutrients),
  nutritionFillers: setOf(words.nutritionFillers),
  servingWords: setOf(words.servingWords),
  yieldFillers: setOf(words.yieldFillers),
}));

/** A line's words with its numbers left out: "43g protein" gives "g" and "protein". */
export const wordsBesideNumbers = (tokens) =>
  tokens.map(({ word }) => (word[0] <= "9" ? word.replace(/^\d+/, "") : word)).filter(Boolean);
