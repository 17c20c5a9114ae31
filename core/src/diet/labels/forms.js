import { foodById } from "../../foods/dictionary.js";
import { LANGUAGES, lexicon } from "./lexicon.js";

// The plants that each form can be made from, and the doubt that it leaves even then.
const FORMS = {
  milled: { plants: ["starchy", "creamy", "other"], skipsFillers: true },
  paste: { plants: ["starchy", "creamy", "other"] },
  grain: { plants: ["starchy"] },
  noodle: { plants: ["starchy"], leaves: "mixed-flour-dough" },
  milk: { plants: ["creamy"] },
  cream: { plants: ["creamy"], leaves: "plant-flavored-cream" },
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
    if (!source) return;
    term.food = foodById(FORMS[term.sense.form].leaves);
    source.start = Math.min(source.start, term.start);
    source.end = Math.max(source.end, term.end);
  });
}

// Where a source can stand: "rice flour", "farine de riz".
function neighbors(terms, at) {
  const { language, form } = terms[at].sense;
  const next = (from, step) => {
    let index = from + step;
    while (FORMS[form].skipsFillers && terms[index]?.role === "filler") index += step;
    return index;
  };
  const before = LANGUAGES[language].nounStands === "last" && terms[next(at, -1)];
  const link = next(at, 1);
  return [before, terms[link]?.role === "of" && terms[next(link, 1)]].filter(Boolean);
}

function isGlutenGrainOf(term, { role, food, sense }) {
  const areGluten = term.food.gluten === "contains" && food?.gluten === "contains";
  return areGluten && role === "food" && sense.isAllergen;
}

/** Whether `term` is a form that can be made from the plant that `source` names. */
export function isMadeFrom({ sense }, source) {
  if (!sense.form || source.role !== "food") return false;
  const noun = source.words.at(LANGUAGES[sense.language].nounStands === "last" ? -1 : 0);
  return FORMS[sense.form].plants.some((kind) => namesPlant(source, kind, [noun]));
}

/** Whether a term, or one of these words of it, is a plant of this kind. */
export function namesPlant(term, kind, words = term.words) {
  const { senses } = lexicon();
  const fits = ({ language, plants }) => language === term.sense.language && plants?.includes(kind);
  return fits(term.sense) || words.some((word) => senses.get(word)?.some(fits));
}
