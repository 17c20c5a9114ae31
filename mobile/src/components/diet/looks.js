// Each look pairs a colour with its own icon, so colour is never the only signal.
const STOP = { tone: "red", icon: "circle-x" };
const CARE = { tone: "amber", icon: "triangle-alert" };
const UNKNOWN = { tone: "quiet", icon: "circle-question-mark" };
const CLEAR = { tone: "green", icon: "circle-check" };

/** For the advice on a food and the rating of a menu item. */
export const ADVICE_LOOKS = {
  avoid: STOP,
  buy_labelled: { tone: "amber", icon: "tag" },
  check_label: CARE,
  note: { tone: "brown", icon: "info" },
  not_checked: UNKNOWN,
  fine: CLEAR,
  ask: CARE,
  safer: CLEAR,
};

export const DAIRY_LOOKS = {
  contains: STOP,
  may_contain: CARE,
  unknown: UNKNOWN,
  none_found: CLEAR,
};

/** Dairy is a warning only for someone who avoids it. */
export const dairyLookFor = (dairy, { dairyFree }) =>
  dairyFree ? DAIRY_LOOKS[dairy] : { tone: "quiet", icon: "milk" };
