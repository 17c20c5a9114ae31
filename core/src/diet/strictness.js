/** The levels, strictest first. */
export const STRICTNESS_LEVELS = ["strict", "moderate", "relaxed"];

// The columns follow STRICTNESS_LEVELS.
const ADVICE_TABLE = new Map([
  ["contains", ["avoid", "avoid", "avoid"]],
  ["oats_uncertified", ["avoid", "avoid", "note"]],
  ["may_contain", ["avoid", "check_label", "note"]],
  ["unrecognised", ["not_checked", "not_checked", "not_checked"]],
  ["varies", ["buy_labelled", "check_label", "check_label"]],
  ["oats", ["buy_labelled", "buy_labelled", "note"]],
  ["often_contaminated", ["buy_labelled", "note", "fine"]],
  ["none", ["fine", "fine", "fine"]],
]);

const columnOf = (level) => Math.max(0, STRICTNESS_LEVELS.indexOf(level));

/** Relaxed is 0, moderate 1 and strict 2. An unknown level is strict. */
export function strictnessRank(level) {
  return STRICTNESS_LEVELS.length - 1 - columnOf(level);
}

/** What a person at `level` should do about a food with this gluten evidence. */
export function adviceFor(evidence, level) {
  return (ADVICE_TABLE.get(evidence) ?? ADVICE_TABLE.get("unrecognised"))[columnOf(level)];
}
