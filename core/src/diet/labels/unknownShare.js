import { phrasesOf } from "./claims.js";
import { LANGUAGES } from "./lexicon.js";

// One unknown ingredient in a list of up to this many is too much.
const SHORT_LIST = 8;
// Lists run from most to least, so these make up the bulk of a pack.
const MAIN_INGREDIENTS = 4;
const PLAIN = ["none", "often_contaminated"];
const UNKNOWN_QUALIFIER_DOUBT = 1 / SHORT_LIST;

const isUnknown = (term) => term.role === "unknown";
const isFood = (term) => term.role === "food";

/**
 * `isMuchUnknown` if the unknown words in these items are too many, or too well placed, for a
 * verdict. `hasUnreadIngredient` if even one ingredient could be anything.
 */
export function weighUnknowns(items) {
  const terms = items.flatMap((item) => item.terms).filter(({ role }) => role !== "amount");
  const isMostlyUnknown = terms.filter(isUnknown).length * 2 > terms.length;
  const ingredients = items
    .filter((item) => !isRemark(item) && !hasOwnIngredients(item))
    .flatMap((item) => phrasesOf(item.terms))
    .map((phrase) => phrase.filter((term) => isFood(term) || isUnknown(term)))
    .filter((name) => name.length > 0 && (name[0].clause !== "traces" || name.some(isUnknown)));
  const doubts = ingredients.map(doubtAbout);
  const total = doubts.reduce((sum, doubt) => sum + doubt, 0);
  const isMainUnread = ingredients.slice(0, MAIN_INGREDIENTS).some((name) => !name.some(isFood));
  return {
    isMuchUnknown: isMostlyUnknown || isMainUnread || total * SHORT_LIST >= ingredients.length,
    hasUnreadIngredient: doubts.some((doubt) => doubt >= 1),
  };
}

// The species, variety or origin of a plain food: "hazelnuts (Tonda Gentile)".
function isRemark({ head, terms }) {
  if (!head || head.list.length > 2 || terms.some(isFood)) return false;
  if (terms.some(({ clause }) => clause !== "list")) return false;
  const foods = head.terms.filter(isFood);
  const isPlain = ({ food, sense }) => !sense.isGeneric && (!food || PLAIN.includes(food.gluten));
  return foods.length > 0 && foods.every(isPlain);
}

// The list speaks for a name that we don't know: "zorblax (sugar, almonds, honey)".
function hasOwnIngredients({ terms, list, isClosed, head }) {
  const isIngredient = (term) => isFood(term) && term.clause === "list";
  const inBrackets = list.filter((item) => item.head !== head && item.terms.some(isIngredient));
  return isClosed && inBrackets.length > 2 && terms.some(isUnknown);
}

// "Zorblax dates" are likely dates, but "almond zorblax" or "zorbled cod" could be anything.
function doubtAbout(name) {
  if (!name.some(isUnknown)) return 0;
  const food = name.find((term) => isFood(term) && !term.sense.isGeneric);
  // No length of list makes up for "contains zorblax" or "zorblax protein".
  if (!food) return name[0].clause !== "list" || name.some(isFood) ? Infinity : 1;
  const noun = name.at(LANGUAGES[food.language]?.nounStands === "first" ? 0 : -1);
  const isTreated = name.some((term) => isUnknown(term) && term.words[0].endsWith("ed"));
  return isUnknown(noun) || isTreated ? 1 : UNKNOWN_QUALIFIER_DOUBT;
}
