import cooking from "./001-cooking.js";
import safeSpots from "./003-safe-spots.js";

/** Applied in order; `PRAGMA user_version` counts those done. Never edit a released one. */
export const migrations = [cooking, safeSpots];
