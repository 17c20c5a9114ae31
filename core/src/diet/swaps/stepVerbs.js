import roles from "../../../data/swaps/roles.json" with { type: "json" };

const FLOUR = "gluten-free flour";
const VERBS = ["flour", "butter", "cream", "bread", "toast", "roll", "wrap"];
const REACH = 9;

/** Whether the token at `at` is a food's name used as a verb: "flour the tin", "cream together". */
export function isVerb(tokens, at) {
  const [before, token, after] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (!VERBS.includes(token?.word) || !after || after.pause) return false;
  const opensClause = !before || token.pause || roles.beforeVerbs.includes(before.word);
  if (after.word === "and")
    return (
      opensClause && (tokens[at + 2]?.word === "line" || isVerb(tokens.slice(at + 1, at + 4), 1))
    );
  if (token.word === "cream" && ["butter", "softened", "sugar", "dairy"].includes(after.word))
    return true;
  const isAdverbial =
    ["little", "bit", "at"].includes(tokens[at + 2]?.word) ||
    (after.word === "together" && !opensClause);
  return (
    (opensClause || before.word === "and") && roles.objects.includes(after.word) && !isAdverbial
  );
}

/** The last token of the tin, board or surface that is named soon after `at`. */
function equipmentAfter(tokens, at) {
  const isEquipment = (token) => roles.equipment.includes(token?.word);
  for (let next = at + 1; next < Math.min(tokens.length, at + REACH); next += 1) {
    if (["and", "on", "with", "then", "into"].includes(tokens[next].word) && next > at + 1)
      return null;
    if (isEquipment(tokens[next]) && !(isEquipment(tokens[next + 1]) && !tokens[next + 1].pause))
      return tokens[next];
  }
  return null;
}

function flourEdit(step, tokens, at) {
  const { word, start, end } = tokens[at];
  const thing = equipmentAfter(tokens, at);
  const object = thing && step.slice(end, thing.end).trim();
  if (word === "flour") {
    return thing
      ? { start, end: thing.end, words: `dust ${object} with ${FLOUR}` }
      : { start, end, words: `dust ${FLOUR} over` };
  }
  const before = tokens[at - 1];
  if (!thing || before?.word === "and") return { start, end, words: `dusted (with ${FLOUR})` };
  const manner = /ly$|^well$/.test(before?.word) ? before : null;
  const words = [object, manner?.word, `dusted with ${FLOUR}`].filter(Boolean).join(" ");
  return { start: manner?.start ?? start, end: thing.end, words };
}

function butterEdit(tokens, at) {
  const { word, start, end } = tokens[at];
  const [verb, participle] = equipmentAfter(tokens, at)
    ? ["grease", "greased"]
    : ["spread dairy-free butter on", "oiled"];
  return { start, end, words: word === "butter" ? verb : participle };
}

/** Edits for flour and butter that a step brings in by a verb: "butter a dish", "a floured board". */
export function verbEdits(step, tokens, { flour, butter }) {
  return tokens.flatMap(({ word }, at) => {
    const uses = (food) => word === `${food}ed` || (word === food && isVerb(tokens, at));
    if (flour && uses("flour")) return flourEdit(step, tokens, at);
    return butter && uses("butter") ? butterEdit(tokens, at) : [];
  });
}
