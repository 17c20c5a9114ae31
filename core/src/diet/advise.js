import { namesDish } from "../foods/combine.js";
import { readFoodName } from "../foods/readFoodName.js";
import { worstBy } from "../foods/severity.js";
import { withAnswers } from "./answers.js";
import { partsOfferedBy } from "./noteChoices.js";
import { foodsAddedBy, qualifierIn } from "./noteEvidence.js";
import { subjectOf } from "./question.js";
import { shownNameFor } from "./shownName.js";
import { adviceFor } from "./strictness.js";

const UNRECOGNISED = {
  gluten: "unrecognised",
  dairy: "unknown",
  reason: "We don't know this food, so it hasn't been checked for gluten.",
  dairyReason: "We don't know this food, so it hasn't been checked for dairy.",
};

/**
 * What an ingredient means for a profile. Where it names several foods, the worst decides.
 * @returns {{ gluten: string, dairy: string, evidence: string, food: object | null,
 *   reason: string | null, dairyReason: string | null, shownName: string, conflicts: string[] }}
 */
export function adviseIngredient(name, profile, answers) {
  return adviseLine({ name: subjectOf(name), answers }, profile);
}

/** `adviseIngredient` for a recipe line, heeding its answers and what its note says. */
export function adviseLine({ name, note, answers }, profile) {
  const { strictness, dairyFree } = profile ?? {};
  const qualifier = note && qualifierIn(note);
  const suffix = qualifier ? `, ${qualifier}` : "";
  const { food, parts } = readFoodName(name + suffix);
  const findings = parts
    .concat(note ? partsOfferedBy(note, name) : [])
    .flatMap((part) => (part.food ? part.evidence : [...part.evidence, UNRECOGNISED]))
    .concat(namesDish(parts) ? UNRECOGNISED : [])
    .concat(note ? foodsAddedBy(note, name) : [])
    .flatMap((finding) => (answers ? withAnswers(finding, answers) : finding));

  // The worst evidence need not give the worst advice: at Relaxed, "varies" outranks "may contain".
  const { advice, reason } = worstBy(
    "advice",
    findings.map((finding) => ({
      advice: adviceFor(finding.gluten, strictness),
      reason: finding.reason,
    })),
  );
  const { dairy, dairyReason } = worstBy("dairy", findings);
  const shown = shownNameFor(name + suffix, { strictness, dairyFree });
  return {
    gluten: advice,
    dairy,
    evidence: worstBy("gluten", findings).gluten,
    food,
    reason: reason ?? null,
    dairyReason: dairyReason ?? null,
    shownName: shown.slice(0, shown.length - suffix.length),
    conflicts: [
      advice === "avoid" && "gluten",
      dairyFree && dairy === "contains" && "dairy",
    ].filter(Boolean),
  };
}
