import { groceryRepository } from "../db/groceryRepository.js";
import { createCollection } from "./createCollection.js";

export const groceryItems = createCollection(groceryRepository);
