import { foodsOnPacks } from "../../core.js";
import { pixelsOf } from "./pixels.js";
import { readText } from "./readText.js";

/** The foods named on the packs in a photo, or null if the photo is damaged. */
export async function findFoods(bytes) {
  const pixels = await pixelsOf(bytes);
  return pixels && foodsOnPacks(await readText(pixels));
}
