import { claimsOf } from "./claims.js";
import { foodById, lineageOf } from "./dictionary.js";
import { freeFromForm } from "./freeFrom.js";
import { worstBy } from "./severity.js";
import { wordsKey } from "./tokenize.js";

const ANIMAL_CATEGORIES = ["meat", "seafood"];
const PLAIN_CATEGORIES = ["produce", "spices", "oils"];

/**
 * Reads terms that name one thing. `food` is null unless every word is accounted for; `evidence`
 * holds whatever is known either way, so that wheat stays wheat beside an unknown word.
 */
export function readPart(terms) {
  const claims = claimsOf(terms);
  const foods = withoutBroader(ofKind(terms, "food").map((term) => term.food));
  const modifiers = [
    ...ofKind(terms, "carrier").map((term) => term.food),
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

// "Penne pasta" and "cheddar cheese" each name one food.
function withoutBroader(foods) {
  const distinct = [...new Set(foods)];
  return distinct.filter(
    (food) => !distinct.some((other) => other !== food && lineageOf(other).includes(food)),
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

/** The one food that several known words name, or null if together they could be anything. */
function combine(modifiers, foods) {
  const noun = foods.at(-1);
  if (!noun) return null;
  const pieces = [...modifiers, ...foods];
  if (pieces.length === 1) return noun;
  if (noun.flavored && modifiers.length === 0) return { ...compound(pieces), parent: noun.id };
  if (noun.flavored || areAlike(foods)) return compound(pieces);
  if (noun.gluten !== "contains") return null;
  // Whatever "garlic pretzels" are, they have wheat in them; their dairy is anyone's guess.
  const dish = compound(pieces);
  return dish.dairy === "none_found" ? { ...dish, dairy: "unknown", dairyReason: undefined } : dish;
}

// "Lemon basil" is only a plant, whereas "lemon chicken" is a dish that may be battered.
function areAlike(foods) {
  return (
    foods.every(({ group }) => group === foods[0].group) ||
    foods.every(({ category }) => PLAIN_CATEGORIES.includes(category))
  );
}

function compound(pieces) {
  const noun = pieces.at(-1);
  const name = pieces.map((piece) => piece.name).join(" ");
  const { gluten, reason } = worstBy("gluten", [noun, ...pieces]);
  const { dairy, dairyReason } = worstBy("dairy", [noun, ...pieces]);
  return {
    id: wordsKey(name).replaceAll(" ", "-"),
    name,
    names: [name],
    parent: `group:${noun.group}`,
    group: noun.group,
    category: noun.category,
    gluten,
    dairy,
    reason,
    dairyReason,
  };
}
