import words from "../../../data/swaps/words.json" with { type: "json" };
import { lineageOf } from "../../foods/dictionary.js";
import { mentionsIn } from "../../foods/foodsMentioned.js";
import { tokenize } from "../../foods/tokenize.js";
import { adviseIngredient } from "../advise.js";
import { adviceFor } from "../strictness.js";

const LONGEST_COMPOUND = 3;

/** Rules out every food that any profile does. */
export const STRICTEST = { strictness: "strict", dairyFree: true };

export const wordsOf = (text) => tokenize(text ?? "").map(({ word }) => word);
const isKindOf = (food, broader) => lineageOf(food).some(({ id }) => id === broader.id);

/** Why a food is ruled out for the profile: "gluten", else "dairy", else null. */
export function concernWith(food, profile) {
  if (adviceFor(food.gluten, profile?.strictness) === "avoid") return "gluten";
  return profile?.dairyFree && food.dairy === "contains" ? "dairy" : null;
}

/** Whether a name is recognised and not ruled out. */
export function suits(name, profile) {
  const { food, conflicts } = adviseIngredient(name, profile);
  return food !== null && conflicts.length === 0;
}

/** Whether a noun adds nothing to the food before it: "parmesan cheese", "macaroni noodles". */
export function restates(noun, food) {
  return isKindOf(food, noun) || (words.broadNouns.includes(noun.id) && noun.group === food.group);
}

/** Several mentions as one, of their noun. "Cheese ravioli" is ravioli. */
export function joinMentions(mentions, text) {
  const [first, last] = [mentions[0], mentions.at(-1)];
  const { food } = mentions.reduce((noun, next) =>
    next.kind !== "food" || (noun.kind === "food" && restates(next.food, noun.food)) ? noun : next,
  );
  const { from, start } = first;
  return { food, from, start, to: last.to, end: last.end, written: text.slice(start, last.end) };
}

/** Joins the mentions that only a space parts, if they are of one `kindOf`. */
export function joinNeighbors(mentions, text, kindOf = () => null) {
  const runs = [];
  for (const [at, mention] of mentions.entries()) {
    const before = mentions[at - 1];
    const continues =
      before && text.slice(before.end, mention.start) === " " && kindOf(before) === kindOf(mention);
    if (continues) runs.at(-1).push(mention);
    else runs.push([mention]);
  }
  return runs.map((run) => joinMentions(run, text));
}

/** The mentions among tokens, less those that end a longer name that suits: "dairy-free cheddar cheese". */
export function openMentions(tokens, text, profile) {
  const mentions = mentionsIn(tokens);
  return mentions.filter(({ food, end }, at) => {
    if (!concernWith(food, profile)) return true;
    for (let first = at - 1; first >= Math.max(0, at - LONGEST_COMPOUND); first -= 1) {
      if (mentions[first].end + 1 !== mentions[first + 1].start) break;
      if (suits(text.slice(mentions[first].start, end), profile)) return false;
    }
    return true;
  });
}

/** The foods in a text that the profile rules out. */
export function conflictsIn(text, profile) {
  const ruledOut = openMentions(tokenize(text), text, profile).filter(
    ({ kind, food }) => kind === "food" && concernWith(food, profile),
  );
  return joinNeighbors(ruledOut, text);
}
