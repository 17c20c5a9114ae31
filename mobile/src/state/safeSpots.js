import { safeSpotRepository } from "../db/safeSpotRepository.js";
import { createCollection } from "./createCollection.js";

export const safeSpots = createCollection(safeSpotRepository);
