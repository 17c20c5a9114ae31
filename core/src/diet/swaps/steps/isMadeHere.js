import makings from "../../../../data/swaps/makings.json" with { type: "json" };
import { concernWith, STRICTEST } from "../mentions.js";
import { isBrand } from "../wording.js";
import { meantBy } from "./listing.js";
import { stageOf } from "./senses.js";
import { isAdded, isBroken, isBroughtIn, isDefinite, isMeasured } from "./sources.js";

const SIDE_DISH = / (?:with|on|in|over) |$/i;

const lists = (kinds, ids) => ids.some((id) => kinds().has(id));
const needsFlour = ({ food }) => makings.flourGroups.includes(food.group);

/** The food that the title calls the dish: the soup of "Dumpling soup with croutons". */
function dishOf({ title, dishes }) {
  const main = dishes().findLast(({ end }) => end <= title.search(SIDE_DISH));
  return main && !/ (?:and|&) $/i.test(title.slice(0, main.start)) ? main : null;
}

function isTheDish(mention, listing) {
  const dish = dishOf(listing);
  if (!dish || meantBy(mention, [dish]).length === 0) return false;
  if (makings.boughtGroups.includes(mention.food.group)) return false;
  // A "Tomato pasta" that lists no flour doesn't make its own pasta.
  return !needsFlour(dish) || lists(listing.kinds, makings.flours);
}

/** Whether a step says that it makes a food: "For the custard", "stir to form a roux". */
const isAnnounced = ({ written }, { method }) =>
  makings.announcements.some((cue) => method().includes(`${cue} ${written.toLowerCase()}`));

/** The `kind` of thing that the lines can make a food as, if they can. */
function kindOf(mention, listing) {
  const { id } = mention.food.plain ?? mention.food;
  const making = makings.foods.find(
    ({ foods, from, needsBulk }) =>
      foods.includes(id) && lists(needsBulk ? listing.bulkKinds : listing.kinds, from),
  );
  if (!making) return null;
  if (making.kind !== "sole-dish" || meantBy(mention, listing.dishes()).length > 0)
    return making.kind;
  const dish = dishOf(listing);
  return dish && concernWith(dish.food, STRICTEST) ? null : making.kind;
}

/** Whether a food that no line lists is what the recipe makes, or a part that it makes on the way. */
export function isMadeHere(mention, listing, { step, tokens }) {
  if (isBroughtIn(mention, tokens, step)) return false;
  if (mention.preparation) return lists(listing.kinds, makings.preparations[mention.preparation]);
  if (isTheDish(mention, listing)) return true;
  const kind = kindOf(mention, listing);
  if (!kind || isBrand(mention.written) || isBroken(mention, tokens)) return false;
  if (kind === "byproduct" || stageOf(mention, tokens) || isAnnounced(mention, listing))
    return true;
  if (kind === "mixture") return isDefinite(mention, tokens);
  if (kind === "part" && isDefinite(mention, tokens)) return true;
  return !isAdded(mention, tokens) && !isMeasured(mention, tokens);
}
