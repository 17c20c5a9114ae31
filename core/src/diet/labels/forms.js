import { foodById } from "../../foods/dictionary.js";
import { phrasesOf } from "./claims.js";
import { LANGUAGES, lexicon } from "./lexicon.js";

const MOST_FOODS_IN_NAME = 3;
// The kinds of plant that each form can be made from, with the doubt that each leaves even then.
const FORMS = {
  milled: { starchy: null, creamy: null, other: null },
  paste: { starchy: "mixed-flour-dough", creamy: null, other: null },
  grain: { starchy: null },
  noodle: { starchy: "mixed-flour-dough" },
  milk: { creamy: null },
  cream: { creamy: "plant-flavored-cream" },
};

/**
 * A form such as "flour" or "lait" means wheat or milk unless its source stands beside it, as in
 * "Reismehl" or "lait de coco". The source then speaks for both words.
 */
export function resolveForms({ terms }) {
  terms.forEach((term, at) => {
    if (term.role !== "food" || !term.sense.form) return;
    const source = neighbors(terms, at).find(
      (other) => isMadeFrom(term, other) || isGlutenGrainOf(term, other),
    );
    // A warning that has lost its commas: "may contain nuts milk".
    if (!source || (term.clause !== "list" && term.sense.isAllergen && source.sense.isAllergen))
      return;
    term.food = foodById(FORMS[term.sense.form][plantKindOf(term, source)]);
    source.start = Math.min(source.start, term.start);
    source.end = Math.max(source.end, term.end);
  });
}

// Where a source can stand: "rice flour", "farine de riz", "farina mais".
function neighbors(terms, at) {
  const { language, form } = terms[at].sense;
  const next = (from, step) => {
    let index = from + step;
    while (form === "milled" && terms[index]?.role === "filler") index += step;
    return index;
  };
  const isNounLast = LANGUAGES[language].nounStands === "last";
  const link = next(at, 1);
  const beside = isNounLast ? terms[next(at, -1)] : form === "milled" && terms[link];
  const isOneName = beside?.start === terms[at].start || !hasLostCommas(terms, at);
  return [isOneName && beside, terms[link]?.role === "of" && terms[next(link, 1)]].filter(Boolean);
}

// "Sugar cocoa flour salt"
function hasLostCommas(terms, at) {
  const near = terms.slice(Math.max(0, at - MOST_FOODS_IN_NAME), at + MOST_FOODS_IN_NAME + 1);
  const phrase = phrasesOf(near).find((each) => each.includes(terms[at]));
  const starts = phrase.filter(({ role }) => role === "food").map(({ start }) => start);
  return new Set(starts).size > MOST_FOODS_IN_NAME;
}

function isGlutenGrainOf(term, { role, food, sense }) {
  const areGluten = term.food.gluten === "contains" && food?.gluten === "contains";
  return areGluten && role === "food" && sense.isAllergen;
}

/** Whether `term` is a form that can be made from the plant that `source` names. */
export function isMadeFrom(term, source) {
  return plantKindOf(term, source) !== undefined;
}

function plantKindOf({ sense }, source) {
  if (!sense.form || source.role !== "food") return undefined;
  const noun = source.words.at(LANGUAGES[sense.language].nounStands === "last" ? -1 : 0);
  return Object.keys(FORMS[sense.form]).find((kind) => namesPlant(source, kind, [noun]));
}

/** Whether a term, or one of these words of it, is a plant of this kind. */
export function namesPlant(term, kind, words = term.words) {
  const { senses } = lexicon();
  const fits = ({ language, plants }) => language === term.sense.language && plants?.includes(kind);
  return fits(term.sense) || words.some((word) => senses.get(word)?.some(fits));
}
