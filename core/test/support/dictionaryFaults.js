import { z } from "zod/v3";
import { tokenize, wordsKey } from "../../src/foods/tokenize.js";
import { LONGEST_PHRASE } from "../../src/foods/vocabulary.js";

const FREE_FROM_PREFIX = /^(gluten-free-)?(dairy-free-)?/;

// A mistyped key of reasons.json is left as it is, and so is no sentence.
const sentence = z
  .string()
  .regex(/^[A-Z].*\.$/)
  .optional();
const foodSchema = z.object({
  names: z.array(z.string().refine(canBeMatched)).nonempty(),
  gluten: z.enum([
    "contains",
    "oats_uncertified",
    "may_contain",
    "varies",
    "oats",
    "often_contaminated",
    "none",
  ]),
  dairy: z.enum(["contains", "may_contain", "none_found"]),
  reason: sentence,
  dairyReason: sentence,
});

function canBeMatched(name) {
  const tokens = tokenize(name);
  return tokens.length > 0 && tokens.length <= LONGEST_PHRASE && !tokens.some(({ pause }) => pause);
}

/** Everything that is wrong with a list of foods, as lines to read. */
export function dictionaryFaults(foods) {
  const byId = new Map(foods.map((food) => [food.id, food]));
  const find = (id) => byId.get(id) ?? byId.get(id?.replace(FREE_FROM_PREFIX, ""));
  const faultsOf = (food) => [...fieldFaults(food), ...linkFaults(food, find)];
  return [
    ...repeated(foods.flatMap((food) => food.names)).map((name) => `"${name}" is listed twice`),
    ...foods.flatMap((food) => faultsOf(food).map((fault) => `${food.id}: ${fault}`)),
  ];
}

/** The names that read the same as an earlier one. */
export function repeated(names) {
  const seen = new Set();
  return names.filter((name) => seen.size === seen.add(wordsKey(name)).size);
}

function fieldFaults(food) {
  const issues = foodSchema.safeParse(food).error?.issues ?? [];
  if (issues.length > 0) return issues.map(({ path }) => `bad ${path[0]}`);
  return [
    food.gluten !== "none" && !food.reason && "no reason",
    food.dairy !== "none_found" && !food.dairyReason && "no dairyReason",
  ].filter(Boolean);
}

function linkFaults(food, find) {
  const linksOf = ({ parent, group, gives = [] }) =>
    parent === `group:${group}` ? gives : [parent, ...gives];
  const faults = linksOf(food)
    .filter((id) => !find(id))
    .map((id) => `${id} is missing`);
  const reached = new Set(linksOf(food).map(find));
  for (const other of reached) if (other) linksOf(other).forEach((id) => reached.add(find(id)));
  return reached.has(food) ? [...faults, "is its own ancestor"] : faults;
}
