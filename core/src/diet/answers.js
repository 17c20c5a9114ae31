const GLUTEN_AFTER_YES = { gluten: "none", reason: "You said that this is gluten-free." };
const DAIRY_AFTER_YES = { dairy: "none_found", dairyReason: "You said that this is dairy-free." };
const DAIRY_AFTER_NO = { dairy: "contains", dairyReason: "You said that this isn't dairy-free." };
const NOT_LABELLED = "You said that yours isn't labelled gluten-free.";
const GLUTEN_AFTER_NO = {
  unrecognised: { gluten: "contains", reason: "You said that this isn't gluten-free." },
  oats: { gluten: "oats_uncertified", reason: NOT_LABELLED },
  varies: { gluten: "may_contain", reason: NOT_LABELLED },
};
const SETTLED = ["contains", "oats_uncertified", "none", "none_found"];

/**
 * The evidence about a food once the user's answers are heard. They settle only what is
 * unrecognised or depends on the pack. A "no" adds to the evidence, so it never softens advice.
 */
export function withAnswers(food, { glutenFree, dairyFree }) {
  const isDairyOpen = !SETTLED.includes(food.dairy);
  const answered = {
    ...food,
    ...(glutenFree === true && !SETTLED.includes(food.gluten) && GLUTEN_AFTER_YES),
    ...(dairyFree === true && isDairyOpen && DAIRY_AFTER_YES),
    ...(dairyFree === false && isDairyOpen && DAIRY_AFTER_NO),
  };
  return glutenFree === false
    ? [{ ...answered, ...GLUTEN_AFTER_NO[food.gluten] }, answered]
    : [answered];
}
