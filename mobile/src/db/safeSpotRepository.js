import { column, defineRepository } from "./defineRepository.js";

export const safeSpotRepository = defineRepository("safeSpots", {
  restaurantId: column.plain,
  name: column.plain,
  note: column.plain,
  rating: column.plain,
  strictness: column.plain,
});
