import { identifyFood, pantryKeyOf } from "../../foods/readFoodName.js";
import { adviseLine } from "../advise.js";
import { qualifierIn } from "../noteEvidence.js";
import { adjustedAmount } from "./adjustedAmount.js";
import { convertName } from "./convertName.js";
import { convertNote } from "./convertNote.js";
import { recipeToSee } from "./recipeToSee.js";

const BY_HAND = "We couldn't swap it. Change it yourself or leave it out.";
const DROPPED_CHOICE = "We left out the choice that does.";

const conflicts = (line, profile) => adviseLine(line, profile).conflicts.length > 0;

/** "contains dairy", "may contain gluten". */
export function whyRuledOut({ conflicts, evidence }) {
  const gluten = evidence === "contains" ? "contains gluten" : "may contain gluten";
  if (conflicts.length === 1) return conflicts[0] === "dairy" ? "contains dairy" : gluten;
  return evidence === "contains" ? `${gluten} and dairy` : `contains dairy and ${gluten}`;
}

function explain(advice, swaps) {
  const brings = [...new Set(swaps.flatMap((swap) => swap.brings))];
  const notes = swaps.length > 0 ? new Set(swaps.map((swap) => swap.note)) : [DROPPED_CHOICE];
  const sentences = [`The original ${whyRuledOut(advice)}.`, ...notes];
  if (brings.length > 0) sentences.push(`This swap brings in ${brings.join(" and ")}.`);
  return sentences.join(" ");
}

/** The line's name if it is ruled out, with the word of its note that makes it so: "oats, regular". */
function ruledOutName(line, profile) {
  const qualifier = line.note && qualifierIn(line.note);
  if (!conflicts({ ...line, note: qualifier }, profile)) return null;
  return conflicts({ ...line, note: null }, profile) ? line.name : `${qualifier} ${line.name}`;
}

/** An oil that the note offers for a ruled-out fat joins the name: "butter, melted, or olive oil". */
function withOfferedOil(line, profile) {
  const clauses = line.note?.split(", ") ?? [];
  const offer = clauses.find(
    (clause) => /^or \D+ oil$/i.test(clause) && identifyFood(clause)?.category === "oils",
  );
  if (!offer || !ruledOutName(line, profile)) return line;
  const note = clauses.filter((clause) => clause !== offer).join(", ") || null;
  return { ...line, name: `${line.name} ${offer.replace(/ use\b/, "")}`, note };
}

function withWarning(line, advice, swaps, { profile, context }) {
  const refusal = swaps.find((swap) => !swap.name) ?? { note: BY_HAND };
  return {
    ...line,
    warning: `This ${whyRuledOut(advice)}. ${refusal.note}`,
    seeRecipeId: recipeToSee(refusal, profile, context().title),
  };
}

/** A line made to suit the profile, or else given a warning, and the `changes` for the steps to follow. */
export function convertLine(original, setting) {
  const { profile } = setting;
  const { warning, seeRecipeId, ...unwarned } = original;
  const line = withOfferedOil(unwarned, profile);
  const advice = adviseLine(line, profile);
  if (advice.conflicts.length === 0) return { line: warning ? line : original, changes: [] };

  const ruledOut = ruledOutName(line, profile);
  const { name, changes } = ruledOut
    ? convertName({ ...line, name: ruledOut }, setting)
    : { ...line, changes: [] };
  const note = convertNote(line, name, profile);
  const swaps = [...changes, ...note.changes].map(({ swap }) => swap);
  const main = changes[0]?.isWhole ? changes[0].swap : { ratio: 1 };
  const isSwapped = name !== line.name;
  // What the user said about the old food says nothing about the new one.
  const { answers, ...unanswered } = line;
  const converted = {
    ...adjustedAmount(isSwapped ? unanswered : line, main.ratio),
    name,
    note: [...note.clauses, main.prepare].filter(Boolean).join(", ") || null,
    pantryKey: pantryKeyOf(name),
    substitutedFrom: line.substitutedFrom ?? (isSwapped ? line.name : `${line.name}, ${line.note}`),
    swapNote: explain(advice, swaps),
  };
  return conflicts(converted, profile)
    ? { line: withWarning(line, advice, swaps, setting), changes: [] }
    : { line: converted, changes: [...changes, ...note.changes] };
}
