import cues from "../../../../data/swaps/steps.json" with { type: "json" };

const REACH = 12;

const isEquipment = (token) => cues.equipment.includes(token?.word);
export const isManner = (token) => cues.manners.includes(token?.word);

/** The last token of the tin, board or surface that is named soon after `at`. */
export function equipmentAfter(tokens, at) {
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

export const hasObject = (tokens, at) =>
  tokens[at + 1] && !tokens[at + 1].pause && !cues.links.includes(tokens[at + 1].word);

/** The id of the food that the word at `at` puts in as a verb: "butter a dish", "a floured board". */
export function foodOfVerb(tokens, at, step) {
  const { word } = tokens[at];
  if (word === "floured") return "flour";
  if (word === "buttered") return hasObject(tokens, at) && equipmentAfter(tokens, at) && "butter";
  if (word === "flour" || word === "butter") return isVerb(tokens, at, step) && word;
  return word === "bread" && isVerb(tokens, at, step) && "breadcrumb";
}
