import { listingOf } from "../../diet/swaps/steps/listing.js";
import { readStep } from "../../diet/swaps/steps/readStep.js";
import { once } from "../../memo.js";

/** For each step, the foods that `readStep` finds. */
export function stepFoodsOf(recipe, profile) {
  const listing = once(() => listingOf(recipe));
  // A test proves that catalog steps add nothing to their lines, which spares reading them at each start.
  return (recipe.steps ?? []).map((step) =>
    recipe.source === "catalog" ? [] : readStep(step, listing, profile).foods,
  );
}
