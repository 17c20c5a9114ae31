import { t } from "i18next";
import { safeSpotRepository } from "../db/safeSpotRepository.js";
import { createCollection } from "./createCollection.js";
import { showToast } from "./toast.js";

export const safeSpots = createCollection(safeSpotRepository);

export async function saveSafeSpot(spot) {
  const isSaved = await safeSpots.save({ put: [spot] });
  if (isSaved) showToast(t("dining.spots.saved", { name: spot.name }));
  return isSaved;
}

export const removeSafeSpot = (spot) =>
  safeSpots.removeWithUndo(spot, t("common.removed", { name: spot.name }));
