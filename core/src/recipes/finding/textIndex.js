import search from "../../../data/search.json" with { type: "json" };
import { lineageOf } from "../../foods/dictionary.js";
import { foodsMentioned } from "../../foods/foodsMentioned.js";
import { readFoodName } from "../../foods/readFoodName.js";
import { tokenize, wordsKey } from "../../foods/tokenize.js";
import { memoize } from "../../memo.js";
import { positionsBy } from "./positionsBy.js";

const wordsOf = (text) => tokenize(text).map((token) => token.word);

const namesOf = memoize(
  (food) => food.names.map((name) => wordsKey(name)),
  (food) => food.id,
);

const titleTerms = memoize((title) => ({
  words: wordsOf(title),
  names: foodsMentioned(title).flatMap((mention) => namesOf(mention.food)),
}));

/** The names that find a food: its own, its parents' and its group's ("cheese" finds paneer). */
function namesFinding(food) {
  // An egg can be used as a yolk, but a search for yolks shouldn't find every omelet.
  const kinds = lineageOf(food).filter(({ id }) => !food.gives?.includes(id));
  return [...kinds.flatMap((kind) => namesOf(kind)), ...(search.groupNames[food.group] ?? [])];
}

const lineTerms = memoize((name) => ({
  words: wordsOf(name),
  names: readFoodName(name).foods.flatMap(namesFinding),
}));

/** Indexes each distinct text once: `words` and food `names` lead to texts, and those to recipes. */
function indexField(recipes, textsOf, termsOf) {
  const recipesByText = positionsBy(recipes, textsOf);
  const terms = [...recipesByText.keys()].map((text) => termsOf(text));
  return {
    recipesOf: [...recipesByText.values()],
    words: positionsBy(terms, (term) => term.words),
    names: positionsBy(terms, (term) => term.names),
  };
}

/** What search looks in: titles, ingredient lines, and phrases that describe whole recipes. */
export function indexText(recipes) {
  const every = recipes.map((_, position) => position);
  const phrases = new Map(search.fillers.map((filler) => [wordsKey(filler), every]));
  phrases.set(
    "dairy free",
    every.filter((position) => recipes[position].isDairyFree),
  );
  const lineNames = (recipe) => recipe.ingredients.map((line) => line.name);
  return {
    phrases,
    titles: indexField(recipes, (recipe) => [recipe.title], titleTerms),
    lines: indexField(recipes, lineNames, lineTerms),
  };
}
