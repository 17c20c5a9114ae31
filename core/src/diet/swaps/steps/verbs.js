import cues from "../../../../data/swaps/steps.json" with { type: "json" };

const FLOUR = "gluten-free flour";
const BUTTER = "dairy-free butter";
const REACH = 12;

const isEquipment = (token) => cues.equipment.includes(token?.word);
const isManner = (token) => cues.manners.includes(token?.word);

/** The last token of the tin, board or surface that is named soon after `at`. */
function equipmentAfter(tokens, at) {
  for (let next = at + 1; next < Math.min(tokens.length, at + REACH); next += 1) {
    const [token, after] = [tokens[next], tokens[next + 1]];
    if (cues.links.includes(token.word) && token.word !== "or" && after?.word !== "side")
      return null;
    if (isEquipment(token) && !(isEquipment(after) && !after.pause)) return token;
  }
  return null;
}

/** Whether the token at `at` is a food's name used as a verb: "flour the tin", "cream together". */
export function isVerb(tokens, at, step) {
  const [before, token, after] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (!cues.verbs.includes(token?.word) || token.end - token.start > token.word.length)
    return false;
  const isPaired = before?.word === "and" && cues.greasing.includes(tokens[at - 2]?.word);
  if (!token.pause && isManner(before)) return true;
  if (isPaired && (tokens[at - 2].word === "grease" || opensClause(tokens, at - 2))) {
    return tokens[at - 2].word === "grease" || equipmentAfter(tokens, at) !== null;
  }
  if (!after || after.pause) return false;
  if (after.word === "and") {
    const next = tokens[at + 2]?.word;
    return (
      opensClause(tokens, at) &&
      (next === "line" || (next === "flour" && isVerb(tokens, at + 2, step)))
    );
  }
  const isAdverbial =
    after.word === "together"
      ? token.word !== "cream"
      : cues.amounts.includes(tokens[at + 2]?.word);
  const takesObject = cues.objects.includes(after.word) && !isAdverbial;
  if (before?.word === "and")
    return takesObject && (after.word !== "together" || tokens[at + 2]?.word === "the");
  // Terse steps drop the article: "Butter bread slices", "Cream butter and sugar".
  const opensSentence = !before || /[.!?]/.test(step.slice(before.end, token.start));
  const isTerse = isEquipment(after) || (opensSentence && cues.terseObjects.includes(after.word));
  return opensClause(tokens, at) && (takesObject || isTerse);
}

export function opensClause(tokens, at) {
  return at === 0 || tokens[at].pause || cues.beforeVerbs.includes(tokens[at - 1].word);
}

const hasObject = (tokens, at) =>
  tokens[at + 1] && !tokens[at + 1].pause && !cues.links.includes(tokens[at + 1].word);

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

/** Edits for flour and butter that a step brings in by a verb: "butter a dish", "a floured board". */
export function verbEdits(step, tokens, listing, profile) {
  return tokens.flatMap((token, at) => {
    const { word } = token;
    // Steps for a dough that keeps its wheat must not look converted.
    if (word.startsWith("flour") && !listing().keepsWheatFlour) {
      if (word === "floured") return flouredEdit(step, tokens, at);
      if (isVerb(tokens, at, step)) return flourEdit(step, tokens, at);
    }
    if (word.startsWith("butter") && profile?.dairyFree) {
      const isGreased = word === "buttered" && hasObject(tokens, at) && equipmentAfter(tokens, at);
      if (isGreased) return { ...token, words: "greased" };
      if (isVerb(tokens, at, step)) return butterEdit(tokens, at);
    }
    return [];
  });
}
