export { STRICTNESS_LEVELS, adviceFor, strictnessRank } from "./strictness.js";
