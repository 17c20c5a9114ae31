import { adviseIngredient } from "../diet/advise.js";

const DEPENDS_ON_PACK = ["buy_labelled", "check_label", "not_checked"];

/** What only the label on the user's own pack can settle. */
export function labelDoubts({ gluten, dairy, conflicts }, profile) {
  if (conflicts.length) return [];
  const doubts = DEPENDS_ON_PACK.includes(gluten) ? ["gluten"] : [];
  return profile.dairyFree && dairy !== "none_found" ? [...doubts, "dairy"] : doubts;
}

/** Those of the concerns, "gluten" and "dairy", that the user has not answered for. */
export function unanswered(concerns, answers) {
  return concerns.filter((concern) => typeof answers?.[`${concern}Free`] !== "boolean");
}

/** `adviseIngredient` for a pantry item, with the `questions` about its label still to ask. */
export function advisePantryItem({ name, answers }, profile) {
  const advice = adviseIngredient(name, profile, answers);
  return { ...advice, questions: unanswered(labelDoubts(advice, profile), answers) };
}
