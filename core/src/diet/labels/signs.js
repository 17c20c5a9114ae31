import reasons from "../../../data/labels/reasons.json" with { type: "json" };

const REASON_FIELDS = { gluten: "reason", dairy: "dairyReason" };
const LEVELS = {
  contains: "contains",
  may_contain: "may_contain",
  oats_uncertified: "may_contain",
};
const SETTLED_BY_LABEL = ["oats", "varies", "often_contaminated"];
// A pack has to name any milk in these.
const MILK_IS_DECLARED_IN = ["flavoring", "culture", "nisin"];

/**
 * What the terms of a label say about gluten and dairy, in the order of the text.
 * @returns {{ start, end, concern, evidence, level, reason, foodId }[]}
 */
export function signsIn(terms, isLabelledGlutenFree) {
  const signs = [];
  for (const term of terms) {
    const food = term.role === "food" ? term.food : term.sense.resembles;
    if (!food) continue;
    const isSettled = isLabelledGlutenFree && isOnlyDoubt(food, term);
    if (food.gluten !== "none" && !isSettled) signs.push(signOf(term, food, "gluten"));
    if (food.dairy !== "none_found") signs.push(signOf(term, food, "dairy"));
  }
  return signs.filter(Boolean).sort((a, b) => a.start - b.start);
}

// A gluten-free label answers a doubt, such as an unnamed starch, but never evidence or a warning.
function isOnlyDoubt({ gluten, group }, { clause }) {
  return SETTLED_BY_LABEL.includes(gluten) || (group === "label-ingredients" && clause === "list");
}

function signOf(term, food, concern) {
  const found = !term.cleared?.[concern] && evidenceOf(term, food, concern);
  if (!found) return null;
  const { start, end } = term;
  const level = LEVELS[found.evidence] ?? "note";
  return { start, end, concern, level, ...found, foodId: food.id ?? null };
}

function evidenceOf({ role, clause }, food, concern) {
  const texts = reasons[concern];
  const evidence = food[concern] === "oats" ? "oats_uncertified" : food[concern];
  if (role === "unknown") {
    return { evidence: "unrecognised", reason: reasons.resembles.replace("{food}", food.name) };
  }
  if (clause === "traces") {
    const matters = evidence === "contains" || (concern === "gluten" && LEVELS[evidence]);
    return matters && { evidence: "may_contain", reason: texts.traces };
  }
  const own = evidence !== "oats_uncertified" && food[REASON_FIELDS[concern]];
  const reason = own || texts[evidence];
  const isRemark = concern === "dairy" && MILK_IS_DECLARED_IN.includes(food.id);
  return { evidence: isRemark ? "none" : evidence, reason };
}

/** Signs as highlights. Where two about the same concern overlap, the graver one covers both. */
export function toHighlights(signs) {
  const highlights = [];
  const latest = {};
  const gravity = ({ level }) => ["note", "may_contain", "contains"].indexOf(level);
  for (const { evidence, ...sign } of signs) {
    const last = latest[sign.concern];
    if (last?.end > sign.start) {
      const span = { start: last.start, end: Math.max(last.end, sign.end) };
      Object.assign(last, gravity(sign) > gravity(last) ? sign : {}, span);
    } else highlights.push((latest[sign.concern] = sign));
  }
  return highlights;
}
