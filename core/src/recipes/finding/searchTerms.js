// What one text is found by: its own `words`, and `names` that are matched as a whole.
import search from "../../../data/search.json" with { type: "json" };
import { lineageOf } from "../../foods/dictionary.js";
import { foodsMentioned } from "../../foods/foodsMentioned.js";
import { readFoodName } from "../../foods/readFoodName.js";
import { tokenize, wordsKey } from "../../foods/tokenize.js";
import { memoize } from "../../memo.js";

const { before, after, diets } = search.claims;

const isNegation = (word) => before.includes(word) || after.includes(word);

/** Words that promise an absence. Matched loosely, "nut-free" would find cashews in gluten-free sauce. */
export const isClaimWord = (word) => isNegation(word) || diets.includes(word);

const namesOf = memoize(
  (food) =>
    (food.plain ?? food).names
      .map((name) => wordsKey(name))
      .filter((name) => !name.split(" ").some(isClaimWord)),
  (food) => food.id,
);

/** A negation counts only with the word that it negates: "no bake", "egg free". */
function negationsIn(words) {
  return words.flatMap((word, at) => {
    if (before.includes(word)) return words.slice(at, at + 2).join(" ");
    return at > 0 && after.includes(word) ? `${words[at - 1]} ${word}` : [];
  });
}

/** "Stir-fry" is also typed "stirfry". */
function closedUpIn(text, tokens) {
  return tokens.flatMap(({ word, start }, at) =>
    at > 0 && text[start - 1] === "-" ? tokens[at - 1].word + word : [],
  );
}

export const titleTerms = memoize((title) => {
  const tokens = tokenize(title);
  const words = tokens.map((token) => token.word);
  const foods = foodsMentioned(title).flatMap((mention) => namesOf(mention.food));
  return {
    words: words.filter((word) => !isNegation(word)),
    names: [...foods, ...negationsIn(words), ...closedUpIn(title, tokens)],
  };
});

const plainWordsOf = (text) =>
  tokenize(text)
    .map((token) => token.word)
    .filter((word) => !isClaimWord(word));

export const tagTerms = (tag) => ({ words: plainWordsOf(tag), names: [] });

/** The names that find a food: its own, its parents' and its group's ("cheese" finds paneer). */
function namesFinding(food) {
  // An egg can be used as a yolk, but a search for yolks shouldn't find every omelet.
  const kinds = lineageOf(food).filter(({ id }) => !food.gives?.includes(id));
  return [...kinds.flatMap((kind) => namesOf(kind)), ...(search.groupNames[food.group] ?? [])];
}

export const lineTerms = memoize((name) => ({
  words: plainWordsOf(name),
  names: [wordsKey(name), ...readFoodName(name).foods.flatMap(namesFinding)],
}));
