// Recipe markup has no place for a group's name, so sites list it among the ingredients.
// A line that could be bought is a name only if the lines under it make it: a lost one could hide gluten.
import words from "../../../data/drafts/groups.json" with { type: "json" };
import { isSmall } from "../../diet/swaps/context.js";
import { tagsOf } from "../../foods/doubts.js";
import { foodsMentioned } from "../../foods/foodsMentioned.js";
import { identifyFood, readFoodName } from "../../foods/readFoodName.js";
import { wordsKey } from "../../foods/tokenize.js";

const MARKED = /^(?:[^\d¼-¾]{1,50}:|for the(?: [a-z-]+){1,3}|(?:day|part|stage) \d)$/i;
const PLAIN = /^[^\d¼-¾,:;(]{1,60}$/;
const FILLERS = /^the | optional$/g;

const keyOf = ({ text }) => wordsKey(text).replace(FILLERS, "");
const endingOf = (key, endings) => endings.find((ending) => ` ${key}`.endsWith(` ${ending}`));
const isPlain = ({ text, quantity }) => !quantity && PLAIN.test(text.replace(/\(optional\)/i, ""));

/** "To brush on the dough" is about what is made, whereas "to serve crusty bread" adds a food. */
function statesPurpose({ text }) {
  const [first, second] = wordsKey(text).split(" ");
  return (
    words.purposes.includes(`${first} ${second}`) &&
    /^\S+ \S+(?:$|(?: \S+)? the )/i.test(text) &&
    foodsMentioned(text).every(({ start }) => / the $/i.test(text.slice(0, start)))
  );
}

/** The measured lines that follow a line. */
function groupUnder(lines, at) {
  const end = lines.findIndex((line, other) => other > at && !line.quantity);
  return lines.slice(at + 1, end < 0 ? undefined : end);
}

/** Whether a line ends in a food's name of several words, such as "fish sauce" or "pie crust". */
function namesProduct({ text }) {
  const last = foodsMentioned(text).at(-1);
  return last?.end === text.length && text.slice(last.start).includes(" ");
}

/** "Marinade", or "Apple filling" above the apples. */
function namesMixture(line, group) {
  const key = keyOf(line);
  if (group.length < 2 || !endingOf(key, words.mixtures) || namesProduct(line)) return false;
  const listed = group.flatMap(({ name }) => wordsKey(name).split(" "));
  return key
    .split(" ")
    .slice(0, -1)
    .every((word) => words.places.includes(word) || (identifyFood(word) && listed.includes(word)));
}

const hasTag = ({ name }, tags) =>
  readFoodName(name).foods.some((food) => tagsOf(food).some((tag) => tags.includes(tag)));

/** "Final dough" above the flour. Flour that comes after the apples belongs to something else. */
function isMadeBy(line, group, rules) {
  const rule = rules.find(({ endings }) => endingOf(keyOf(line), endings));
  if (!rule) return false;
  const at = group.findIndex((each) => hasTag(each, rule.from) && !isSmall(each));
  return at >= 0 && !group.slice(0, at).some((each) => hasTag(each, words.fillings));
}

/** Parsed lines without those that only name a group of the others. */
export function withoutGroupNames(lines, title) {
  const [sure, likely] = [new Set(), new Set()];
  for (const [at, line] of lines.slice(0, -1).entries()) {
    if (MARKED.test(line.text)) sure.add(line);
    const key = keyOf(line);
    if (!isPlain(line) || key.split(" ").some((word) => words.bought.includes(word))) continue;
    const group = groupUnder(lines, at);
    if (
      words.names.includes(key) ||
      endingOf(key, words.endings) ||
      statesPurpose(line) ||
      namesMixture(line, group) ||
      (line.text === title && isMadeBy(line, group, [...words.dishes, ...words.parts]))
    )
      sure.add(line);
    else if (!sure.has(lines[at - 1]) && isMadeBy(line, group, words.parts))
      (namesProduct(line) ? likely : sure).add(line);
  }
  // "Pie crust" may be a bought one, unless the list names other groups too.
  return lines.filter((line) => !sure.has(line) && !(sure.size > 0 && likely.has(line)));
}
