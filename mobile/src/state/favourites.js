import { useMemo } from "react";
import { favouriteRepository } from "../db/favouriteRepository.js";
import { createCollection, newRecord } from "./createCollection.js";

export const favourites = createCollection(favouriteRepository);

/** A dairy-free version shares its original's mark, so that the mark outlives a change of diet. */
export const favouriteIdOf = (recipe) => recipe.variantOf ?? recipe.id;

export function useFavouriteIds() {
  const marks = favourites.useItems();
  return useMemo(() => marks.map((mark) => mark.id), [marks]);
}

export function toggleFavourite(recipe) {
  const id = favouriteIdOf(recipe);
  return favourites.save(
    favourites.find(id) ? { remove: [id] } : { put: [{ ...newRecord(), id }] },
  );
}
