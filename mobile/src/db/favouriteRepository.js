import { defineRepository } from "./defineRepository.js";

/** A row's id is the id of the recipe that it marks. */
export const favouriteRepository = defineRepository("favourites", {});
