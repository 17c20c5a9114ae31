import { suitableForm } from "../wording.js";
import { equipmentAfter, hasObject, isManner } from "./verbs.js";

const FLOUR = "gluten-free flour";
const BUTTER = "dairy-free butter";

function flourEdit(step, tokens, at) {
  const { start, end } = tokens[at];
  if (!hasObject(tokens, at)) return { start, end, words: `dust with ${FLOUR}` };
  const thing = equipmentAfter(tokens, at);
  if (!thing) return { start, end, words: `dust ${FLOUR} over` };
  return { start, end: thing.end, words: `dust${step.slice(end, thing.end)} with ${FLOUR}` };
}

function flouredEdit(step, tokens, at) {
  const { start, end } = tokens[at];
  const thing = hasObject(tokens, at) && equipmentAfter(tokens, at);
  if (!thing)
    return { start, end, words: hasObject(tokens, at) ? "dusted" : `dusted with ${FLOUR}` };
  // "A greased and lightly floured tin" becomes "a tin greased and lightly dusted with ...".
  let first = isManner(tokens[at - 1]) ? at - 1 : at;
  if (tokens[first - 1]?.word === "and" && /^(?:greas|butter)ed$/.test(tokens[first - 2]?.word))
    first -= 2;
  const manner = tokens.slice(first, at).map(({ word }) => word.replace("buttered", "greased"));
  const words = [step.slice(end, thing.end).trim(), ...manner, `dusted with ${FLOUR}`].join(" ");
  return { start: tokens[first].start, end: thing.end, words };
}

function butterEdit(tokens, at) {
  const { start, end } = tokens[at];
  const isFood = hasObject(tokens, at) && !equipmentAfter(tokens, at);
  return { start, end, words: isFood ? `spread ${BUTTER} on` : "grease" };
}

/** The edit for a word that `foodOfVerb` found. */
export function verbEdit({ from: at, start, end }, { step, tokens, profile }) {
  const { word } = tokens[at];
  if (word === "flour") return flourEdit(step, tokens, at);
  if (word === "floured") return flouredEdit(step, tokens, at);
  if (word === "butter") return butterEdit(tokens, at);
  if (word === "buttered") return { start, end, words: "greased" };
  return { start, end, words: `press ${suitableForm("breadcrumbs", profile)} onto` };
}
