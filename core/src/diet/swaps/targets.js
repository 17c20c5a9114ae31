import words from "../../../data/swaps/words.json" with { type: "json" };
import { foodById } from "../../foods/dictionary.js";
import { mentionsIn } from "../../foods/foodsMentioned.js";
import { readFoodName } from "../../foods/readFoodName.js";
import { tokenize } from "../../foods/tokenize.js";
import { concernWith, conflictsIn, joinMentions } from "./mentions.js";

/** The one food that a choice stands for, with the author's words for it, or null if unsure. */
function targetOf(text, reading, profile) {
  const tokens = tokenize(text);
  const mentions = mentionsIn(tokens);
  const noun = mentions.length > 0 ? joinMentions(mentions, text) : null;
  const listed = reading.food && foodById(reading.food.id);
  // The text alone may lack the noun, as "rye" does in "rye or white bread".
  if (listed) return listed.id === noun?.food.id ? noun : { food: listed, written: listed.name };
  if (reading.food?.gluten === "oats_uncertified") {
    return noun && { ...noun, food: reading.food };
  }
  // Unknown words before the food, such as a brand, go with it. One after it may be the real noun.
  const isSure = reading.food || (noun?.to === tokens.length && concernWith(noun.food, profile));
  return isSure && noun?.food.id ? noun : null;
}

/**
 * The foods to replace in a name, as `{ food, written }`. One thing, or a choice of things, is one
 * target that `isWhole`, with the `shape` that follows it (" slices").
 * In a list each food is a target, with its `start` and `end`.
 */
export function targetsIn(name, profile) {
  const { parts } = readFoodName(name);
  if (parts.some(({ joint }) => joint !== "or")) return conflictsIn(name, profile);
  const targets = parts
    .map((part, at) => ({ part, text: name.slice(part.start, parts[at + 1]?.start) }))
    .filter(({ part }) => part.evidence.some((food) => concernWith(food, profile)))
    .flatMap(({ part, text }) => targetOf(text, part, profile) ?? []);
  // In "cheese or spinach ravioli" only the last choice has the noun.
  const lendsNoun =
    words.flavorGroups.includes(targets[0]?.food.group) &&
    !words.flavorGroups.includes(targets.at(-1).food.group);
  const target = lendsNoun ? targets.at(-1) : targets[0];
  if (!target) return [];
  const shape = parts.length === 1 && target.end ? name.slice(target.end) : "";
  return [{ ...target, start: 0, end: name.length, isWhole: true, shape }];
}
