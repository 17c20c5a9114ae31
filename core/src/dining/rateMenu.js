import { levelOf } from "./levelOf.js";
import { MENU_RATINGS } from "../diet/menuRatings.js";

const DAIRY_BEST_FIRST = ["none_found", "unknown", "may_contain", "contains"];

/**
 * A chain's items with their `rating` and `questions` for a profile, best first. Dairy never
 * changes a rating; for a dairy-free profile it orders the items within one.
 */
export function rateMenu(restaurant, profile) {
  const level = levelOf(profile);
  const ratingRank = (item) => MENU_RATINGS.indexOf(item.rating);
  const dairyRank = (item) => (profile.dairyFree ? DAIRY_BEST_FIRST.indexOf(item.dairy) : 0);
  return restaurant.menuItems
    .map((item) => ({
      ...item,
      rating: item.riskByStrictness[level],
      questions: item.questionsByStrictness[level],
    }))
    .sort((a, b) => ratingRank(a) - ratingRank(b) || dairyRank(a) - dairyRank(b));
}

function standingOf({ rating, dairy }, { dairyFree }) {
  if (!dairyFree || rating === "avoid" || dairy === "none_found") return rating;
  return dairy === "unknown" ? "dairyUnchecked" : "dairy";
}

/**
 * What a chain offers a profile, counting each item once. For a dairy-free profile, an item counts
 * as `safer` or `ask` only when no dairy was found in it.
 */
export function countMenu(restaurant, profile) {
  const counts = { safer: 0, ask: 0, avoid: 0, dairy: 0, dairyUnchecked: 0 };
  for (const item of rateMenu(restaurant, profile)) counts[standingOf(item, profile)] += 1;
  return counts;
}
