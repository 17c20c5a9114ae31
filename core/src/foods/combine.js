import { worstBy } from "./severity.js";
import { wordsKey } from "./tokenize.js";

const PLAIN_CATEGORIES = ["produce", "spices", "oils"];
const COOKED_AS_DISHES = [
  "roots",
  "brassicas",
  "fruiting-vegetables",
  "stems-and-pods",
  "mushrooms",
];
const COOKED_WITH_MEAT = ["produce", "nuts", "legumes", "grains", "beers-and-wines"];
const UNKNOWN_DAIRY = { dairy: "unknown", dairyReason: "Its name doesn't say if it has dairy." };

/** The one food that several known words name, or null if together they could be anything. */
export function combine(modifiers, foods) {
  const noun = foods.at(-1);
  if (!noun) return null;
  const pieces = [...modifiers, ...foods];
  if (pieces.length === 1) return noun;
  if (noun.flavored && modifiers.length === 0) return { ...compound(pieces), parent: noun.id };
  if (noun.flavored || areAlike(foods)) return compound(pieces);
  if (noun.gluten !== "contains") return null;
  // Whatever "garlic pretzels" are, they have wheat in them; their dairy is anyone's guess.
  const dish = compound(pieces);
  return dish.dairy === "none_found" ? { ...dish, ...UNKNOWN_DAIRY } : dish;
}

/** Whether a name's parts read like a menu's dish, whose sauce goes unsaid: "beef with ginger". */
export function namesDish([first, ...others]) {
  const isMain = first.food?.category === "meat" || first.food?.group === "shellfish";
  const isSide = ({ joint, food }) =>
    joint === "and" &&
    [food?.category, food?.group].some((kind) => COOKED_WITH_MEAT.includes(kind));
  return isMain && others.some(isSide);
}

// "Lemon basil" is only a plant, whereas "garlic mushrooms" are a dish that may be breaded.
function areAlike(foods) {
  const noun = foods.at(-1);
  if (foods.every(({ group }) => group === noun.group)) return true;
  return (
    !COOKED_AS_DISHES.includes(noun.group) &&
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
