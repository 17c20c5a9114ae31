import { strictnessRank } from "./strictness.js";

/** The ratings, kindest first. */
export const MENU_RATINGS = ["safer", "ask", "avoid"];

// By rank: relaxed, moderate, strict.
const RATINGS = {
  gluten: ["avoid", "avoid", "avoid"],
  cross_contact: ["safer", "ask", "avoid"],
  no_wheat_declared: ["safer", "ask", "ask"],
  unknown: ["ask", "ask", "ask"],
  shared_kitchen: ["safer", "safer", "ask"],
  protected: ["safer", "safer", "safer"],
};

/** The rating that one piece of evidence gives a menu item at a level. */
export function menuRatingFor(evidence, level) {
  return RATINGS[evidence][strictnessRank(level)];
}
