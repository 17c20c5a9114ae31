import { clear, namesSource, phrasesOf } from "./claims.js";
import { isMadeFrom, namesPlant } from "./forms.js";
import { lexicon } from "./lexicon.js";

const LONGEST_NAME = 6;

const isFood = (term) => term.role === "food" && term.clause === "list";

/**
 * Lets a compound's own bracketed list speak for it: "pasta (corn flour, rice flour)". The list must
 * show what takes the place of wheat or milk, which "flour (iron, niacin)" does not.
 */
export function judgeByOwnList(compound) {
  const { terms, list } = compound;
  if (!hasOwnList(compound)) return;
  const ingredients = list
    .flatMap((item) => phrasesOf(item.terms))
    .map((phrase) => phrase.filter(isFood))
    .filter((foods) => foods.length > 0);
  if (ingredients.length === 0) return;
  const name = phrasesOf(terms)
    .at(-1)
    .filter(({ role }) => role !== "amount")
    .slice(-LONGEST_NAME);
  for (const term of name) {
    for (const concern of term.food ? ["gluten", "dairy"] : []) {
      if (isExplained(term, concern, ingredients, name.at(-1))) clear(term, concern);
    }
  }
}

// Neither "pasta (with peas, rice)" nor "pasta: 40%, peas, rice" says what the pasta is made of.
function hasOwnList({ list, isClosed, head }) {
  if (list.length === 0 || !isClosed || list[0].terms[0]?.role === "with") return false;
  const afterColon = list.find((item) => item.head === head);
  return !afterColon || afterColon.terms.some(isFood);
}

function isExplained(term, concern, ingredients, noun) {
  if (ingredients.length === 1) return isMadeFrom(term, ingredients[0][0]) && isPlainForm(term);
  if (namesSource(term, concern) || term.food[concern].startsWith("oats")) return false;
  if (term.food[concern] !== "contains") return true;
  if (concern === "gluten") return replacesWheat(ingredients);
  // "Ice cream (almond, vanilla)" gives flavors.
  if (ingredients.length < 3 && !ingredients.some(isWater)) return false;
  if (isOnlyUsuallyDairy(term, noun)) return true;
  const main = ingredients.find((foods) => !isWater(foods));
  return Boolean(main?.some((food) => namesPlant(food, "creamy")));
}

// "Pesto" and "cream filling" are recipes, while "cream" and "milk chocolate" are milk.
function isOnlyUsuallyDairy(term, noun) {
  const isDairyWord = (word) => lexicon().senses.get(word)?.[0].food?.category === "dairy";
  if (term.food.category !== "dairy") return !term.words.some(isDairyWord);
  return term.sense.form === "cream" && noun !== term && noun.sense.alone?.id === "unnamed-part";
}

const isWater = (foods) => foods.at(-1).food?.id === "water";

// "Flour (rice)" gives a source, but "yogurt (hazelnut)" may give a flavor.
const isPlainForm = (term) => ["milled", "grain"].includes(term.sense.form);

// Corn flour can, while corn syrup cannot, and "bread (potato, rosemary)" gives flavors.
function replacesWheat(ingredients) {
  const isFlour = ({ sense, food }) => sense.form === "milled" || /(flour|starch)$/.test(food?.id);
  const isStarchy = (term) =>
    namesPlant(term, "starchy", term.words.slice(-1)) || term.food?.category === "grains";
  const isStaple = (foods) => foods.every(isStarchy);
  if (ingredients.some((foods) => foods.some(isFlour))) return true;
  const isRecipe = ingredients.length > 2 || ingredients.some(isWater);
  return isRecipe ? ingredients.some(isStaple) : ingredients.every(isStaple);
}
