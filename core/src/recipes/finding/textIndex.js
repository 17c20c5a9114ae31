import search from "../../../data/search.json" with { type: "json" };
import { wordsKey } from "../../foods/tokenize.js";
import { positionsBy } from "./positionsBy.js";
import { lineTerms, tagTerms, titleTerms } from "./searchTerms.js";

const QUICK_MINUTES = 30;

const titlesOf = ({ title, keywords }) => [title].concat(keywords ?? []);

const lineNamesOf = ({ ingredients }) => ingredients.map((line) => line.name);

function tagsOf({ cuisine, meals, difficulty, totalMinutes }) {
  const speed = totalMinutes && totalMinutes <= QUICK_MINUTES && "quick";
  return [cuisine, difficulty, speed].concat(meals).filter(Boolean);
}

/** Indexes each distinct text once: `words` and `names` lead to texts, and those to recipes. */
function indexField(recipes, textsOf, termsOf) {
  const recipesByText = positionsBy(recipes, textsOf);
  const terms = [...recipesByText.keys()].map((text) => termsOf(text));
  return {
    recipesOf: [...recipesByText.values()],
    words: positionsBy(terms, (term) => term.words),
    names: positionsBy(terms, (term) => term.names),
  };
}

/** What search looks in: titles, tags, ingredient lines, and phrases that describe whole recipes. */
export function indexText(recipes) {
  const every = recipes.map((_, position) => position);
  const dairyFree = every.filter((position) => recipes[position].isDairyFree);
  return {
    phrases: new Map([
      ...search.fillers.map((filler) => [wordsKey(filler), every]),
      ...search.dairyFree.map((phrase) => [wordsKey(phrase), dairyFree]),
    ]),
    titles: indexField(recipes, titlesOf, titleTerms),
    tags: indexField(recipes, tagsOf, tagTerms),
    lines: indexField(recipes, lineNamesOf, lineTerms),
  };
}
