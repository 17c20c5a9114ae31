import cues from "../../../../data/swaps/steps.json" with { type: "json" };
import { tokenize } from "../../../foods/tokenize.js";
import { inNumberOf } from "../../../recipes/lines/inflect.js";
import { adviseIngredient } from "../../advise.js";
import { whyRuledOut } from "../convertLine.js";
import { concernWith, joinNeighbors, openMentions } from "../mentions.js";
import { swapForRoles } from "../rolesOf.js";
import { swapsForTarget } from "../swapsFor.js";
import { applyEdits } from "../wording.js";
import { followChange } from "./followChange.js";
import { couldBeAny, isAction, isBroughtIn, isDefinite, isFigurative } from "./senses.js";
import { isVerb, verbEdits } from "./verbs.js";

/** The ruled-out foods that a step names. "Buttered rice" is one. */
function foodsIn({ step, tokens, profile }) {
  const all = openMentions(tokens, step, profile);
  const prepares = (mention, next) =>
    mention?.kind === "carrier" &&
    cues.preparations.includes(mention.food.name) &&
    concernWith(mention.food, profile) &&
    next?.kind === "food" &&
    next.start === mention.end + 1 &&
    !isDefinite(mention, tokens);
  const ruledOut = all.filter((mention, at) => {
    if (prepares(mention, all[at + 1]) || prepares(all[at - 1], mention)) return true;
    if (mention.kind !== "food" || !concernWith(mention.food, profile)) return false;
    const isOneWord = mention.to - mention.from === 1;
    return !isOneWord || !(isVerb(tokens, mention.from, step) || isAction(mention, tokens, step));
  });
  return joinNeighbors(ruledOut, step).filter((mention) => !isFigurative(mention, tokens, step));
}

/** A food that no line lists gets its general swap, or else a warning beside it. */
function editUnlisted(mention, { step, profile }) {
  const { name, prepare } = swapForRoles(swapsForTarget(mention, profile), []);
  if (name) {
    const words = inNumberOf(mention.written, name).replace("certified ", "");
    return { ...mention, words: prepare ? `${words} (${prepare})` : words };
  }
  const advice = adviseIngredient(mention.written, profile);
  const warning = ` (${whyRuledOut(advice)})`;
  const isNeeded = advice.conflicts.length > 0 && !step.startsWith(warning, mention.end);
  return isNeeded ? { ...mention, words: mention.written + warning } : [];
}

/** The edit for a food that the recipe lists or makes: none if its name can stay, null for another food. */
function editListed(mention, listing, place) {
  const { step, tokens } = place;
  const { changed, suitable, isWarned, isMadeHere } = listing.about(mention);
  if (isWarned) return [];
  if (changed.length > 0) return followChange(mention, changed, place);
  if (suitable.length > 0) {
    const freeFrom = suitable.find(({ food }) => food.plain);
    if (freeFrom ? !couldBeAny(mention, tokens) : isDefinite(mention, tokens)) return [];
    const { written } = freeFrom ?? suitable[0];
    return { ...mention, words: inNumberOf(mention.written, written.toLowerCase()) };
  }
  return isMadeHere && !isBroughtIn(mention, tokens, step) ? [] : null;
}

/**
 * A step's `text` naming the swapped foods. `names` are the ruled-out foods that no line accounts
 * for, with their `conflicts`; in the text each is swapped or has a warning beside it.
 */
export function convertStep(step, listing, profile) {
  const tokens = tokenize(step);
  const place = { step, tokens, profile };
  const edits = verbEdits(step, tokens, listing, profile);
  const names = new Set();
  for (const mention of foodsIn(place)) {
    const listed = editListed(mention, listing(), place);
    if (!listed) names.add(mention.written);
    edits.push(listed ?? editUnlisted(mention, place));
  }
  const conflicts = [...names].flatMap((name) => adviseIngredient(name, profile).conflicts);
  return {
    text: applyEdits(step, edits.flat()),
    names: [...names],
    conflicts: [...new Set(conflicts)],
  };
}
