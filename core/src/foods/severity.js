const WORST_FIRST = {
  gluten: [
    "contains",
    "oats_uncertified",
    "may_contain",
    "unrecognised",
    "varies",
    "oats",
    "often_contaminated",
    "none",
  ],
  dairy: ["contains", "unknown", "may_contain", "none_found"],
  advice: ["avoid", "not_checked", "buy_labelled", "check_label", "note", "fine"],
};

/** Whether one food's evidence is worse than another's, for gluten or for dairy. */
export function isWorse(food, other) {
  return ["gluten", "dairy"].some((field) => worstBy(field, [other, food]) !== other);
}

/** The first of the items whose `field` ("gluten", "dairy" or "advice") is the worst. */
export function worstBy(field, items) {
  const rank = (item) => WORST_FIRST[field].indexOf(item[field]);
  return items.reduce((worst, item) => (rank(item) < rank(worst) ? item : worst));
}
