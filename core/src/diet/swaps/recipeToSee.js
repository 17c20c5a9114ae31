import recipes from "../../../data/swaps/recipes.json" with { type: "json" };

/** The catalog recipe that a swap points to: the nearest to the `title`'s words, in the profile's version. */
export function recipeToSee({ role, seeRecipeId = null }, profile, title = []) {
  const [id = seeRecipeId] =
    Object.entries(recipes.byTitle[role] ?? {}).find(([, cues]) =>
      cues.some((cue) => title.includes(cue)),
    ) ?? [];
  return profile?.dairyFree && recipes.withDairy.includes(id) ? `${id}-dairy-free` : id;
}
