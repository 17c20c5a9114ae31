import cooking from "./001-cooking.js";
import grocery from "./002-grocery.js";
import safeSpots from "./003-safe-spots.js";

/** Applied in order; `PRAGMA user_version` counts those done. Never edit a released one. */
export const migrations = [cooking, grocery, safeSpots];
