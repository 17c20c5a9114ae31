import { concernWith } from "../mentions.js";

/** The foods from `readStep` that no line accounts for and the profile rules out, as `{ name, conflicts }`. */
export function misfitsAmong(foods, profile) {
  const misfits = new Map();
  for (const { isOutside, name, evidence } of foods) {
    const concern = isOutside && concernWith(evidence, profile);
    const hasBoth = concern === "gluten" && profile.dairyFree && evidence.dairy === "contains";
    if (concern)
      misfits.set(name.toLowerCase(), {
        name,
        conflicts: hasBoth ? [concern, "dairy"] : [concern],
      });
  }
  return [...misfits.values()];
}
