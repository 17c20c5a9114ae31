import { claimsOf } from "./claims.js";
import { combine } from "./combine.js";
import { foodById, lineageOf } from "./dictionary.js";
import { withDoubts } from "./doubts.js";
import { freeFromForm } from "./freeFrom.js";
import { isWorse } from "./severity.js";
import { tokenize } from "./tokenize.js";
import { readTerms } from "./vocabulary.js";

export const ANIMAL_CATEGORIES = ["meat", "seafood"];
const CLEAR = { gluten: "none", dairy: "none_found" };

/**
 * Reads terms that name one thing. `food` is null unless every word is accounted for; `evidence`
 * holds whatever is known either way, so that wheat stays wheat beside an unknown word.
 */
export function readPart(written) {
  const claims = claimsOf(written);
  const terms = withDoubts(written);
  const foods = withoutBroader(ofKind(terms, "food").map(({ food }) => rejoined(food, terms)));
  const modifiers = [
    ...ofKind(terms, "carrier", "trace").map((term) => term.food),
    ...impliedModifiers(terms, foods),
  ];
  const unknownWords = wordsOf(ofKind(terms, "unknown"));
  const plain = unknownWords.length === 0 ? combine(modifiers, foods) : null;
  const food = plain && freeFromForm(plain, claims);
  const claimed = (known) => (food ? [food] : known.map((each) => freeFromForm(each, claims)));
  return {
    ...claims,
    food,
    foods: claimed(foods),
    evidence: claimed([...foods, ...modifiers]),
    unknownWords,
    key: food ? food.id.replaceAll("-", " ") : wordsOf(terms).join(" "),
  };
}

function ofKind(terms, ...kinds) {
  return terms.filter(({ kind }) => kinds.includes(kind));
}

function wordsOf(terms) {
  return terms.flatMap(({ tokens }) => tokens.map(({ word }) => word));
}

// A name whose words were parted keeps its warning: "beans, baked", "smoked firm tofu".
function rejoined(food, terms) {
  // Tamari stands in for soy sauce, but "light tamari" is not light soy sauce.
  const nouns = lineageOf(food).filter((noun) => noun === food || !isWorse(noun, CLEAR));
  for (const { tokens } of ofKind(terms, "descriptor")) {
    for (const { name } of nouns) {
      const [{ food: joined }, ...rest] = readTerms([...tokens, ...tokenize(name)]);
      if (joined && rest.length === 0 && isWorse(joined, food) && !isWorse(food, joined))
        return joined;
    }
  }
  return food;
}

// "Penne pasta" and "cheddar cheese" each name one food, but "milk almond milk" names two.
function withoutBroader(foods) {
  const distinct = [...new Set(foods)];
  return distinct.filter(
    (food, at) =>
      !distinct.some(
        (other, otherAt) =>
          other !== food &&
          lineageOf(other).includes(food) &&
          (otherAt < at || !isWorse(food, other)),
      ),
  );
}

// Harmless words that change certain foods: "regular" oats, and "vegan" chicken, which may be seitan.
function impliedModifiers(terms, foods) {
  if (ofKind(terms, "ordinary").length > 0 && foods.some(({ gluten }) => gluten === "oats")) {
    return [{ ...foodById("regular-oat"), name: "regular" }];
  }
  const isAnimal = ANIMAL_CATEGORIES.includes(foods.at(-1)?.category);
  if (isAnimal && ofKind(terms, "vegan", "meatless").length > 0) {
    return [{ ...foodById("meat-substitute"), name: "meatless" }];
  }
  return [];
}
