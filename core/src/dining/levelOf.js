import { STRICTNESS_LEVELS } from "../diet/strictness.js";

/** A profile's level. An unknown one is strict. */
export const levelOf = ({ strictness }) =>
  STRICTNESS_LEVELS.includes(strictness) ? strictness : "strict";
