import words from "../../../data/swaps/words.json" with { type: "json" };
import { isClaim } from "../../foods/claims.js";
import { foodsMentioned } from "../../foods/foodsMentioned.js";
import { identifyFood } from "../../foods/readFoodName.js";
import { tokenize, wordsKey } from "../../foods/tokenize.js";
import { readTerms } from "../../foods/vocabulary.js";
import { leadingPhrase } from "../../recipes/lines/leadingPhrase.js";
import { adviseLine } from "../advise.js";
import { hasNumber } from "./adjustedAmount.js";
import { says } from "./context.js";
import { conflictsIn, wordsOf } from "./mentions.js";
import { swapForRoles } from "./rolesOf.js";
import { swapsForTarget } from "./swapsFor.js";
import { applyEdits } from "./wording.js";

const example = leadingPhrase(words.examples);
const addition = leadingPhrase(words.additions);
const state = leadingPhrase(words.states);

/** A note's clauses. One that `offers` names a choice or an example, or goes on with a list of them. */
function clausesOf(note) {
  let inList = false;
  return (note?.split(/[,;] /) ?? []).map((text) => {
    const parts = text.split(" ");
    const adds = addition(parts) > 0;
    const isPreparation = (hasNumber(text) || /ed\b/.test(text)) && !foodsMentioned(text).length;
    inList = example(parts) > 0 || (inList && !adds && !isPreparation);
    return { text, adds, offers: inList };
  });
}

/** "Gluten-free if needed" and "regular" say which kind to buy, which the swap has settled. */
function picksKind(text) {
  const terms = readTerms(tokenize(text));
  return terms.some((term) => isClaim(term) || term.kind === "ordinary");
}

/** Whether a clause spoke only of the food that was replaced: its brands, kinds and other names. */
function isOutdated({ text, adds, offers }, conflicts) {
  if (adds) return false;
  const isGoodChoice = /^or /i.test(text) && foodsMentioned(text).length > 0 && !conflicts;
  const isOtherName = conflicts && !hasNumber(text) && identifyFood(text);
  return (offers && !isGoodChoice) || isOtherName || picksKind(text);
}

/** Words in the old name that say what state to use it in: "cold", "cooked", "9-inch". */
function statesLost(oldName, name) {
  const parts = oldName.toLowerCase().split(/,? /);
  if (parts.includes("or")) return [];
  return parts
    .map((word, at) =>
      parts.slice(at, at + (state(parts, at) || +word.endsWith("-inch"))).join(" "),
    )
    .filter((phrase) => phrase && !` ${wordsKey(name)} `.includes(` ${wordsKey(phrase)} `));
}

/** The note for a line's new `name`: foods that it adds are swapped, and what no longer applies is dropped. */
export function convertNote(line, name, profile) {
  const isSwapped = name !== line.name;
  const isNowOil = isSwapped && words.liquidOils.includes(name);
  const changes = [];
  const kept = clausesOf(line.note).flatMap((clause) => {
    const conflicts = adviseLine({ name, note: clause.text }, profile).conflicts.length > 0;
    if (isSwapped ? isOutdated(clause, conflicts) : clause.offers && conflicts) return [];
    if (isNowOil && !clause.adds && says(wordsOf(clause.text), words.solidFat)) return [];
    const swapped = (conflicts ? conflictsIn(clause.text, profile) : [])
      // In a note a claim covers one food's name, so "cheddar cheese" is shortened to "cheddar".
      .map((target) =>
        foodsMentioned(target.written).length > 1
          ? { ...target, written: target.food.name }
          : target,
      )
      .map((target) => ({ ...target, swap: swapForRoles(swapsForTarget(target, profile), []) }))
      .filter(({ swap }) => swap.name);
    changes.push(...swapped);
    const edits = swapped.map((change) => ({ ...change, words: change.swap.plainName }));
    return applyEdits(clause.text, edits);
  });
  return { clauses: [...statesLost(line.name, name).filter(() => !isNowOil), ...kept], changes };
}
