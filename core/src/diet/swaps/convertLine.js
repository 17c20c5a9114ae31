import roles from "../../../data/swaps/roles.json" with { type: "json" };
import { identifyFood, pantryKeyOf, readFoodName } from "../../foods/readFoodName.js";
import { leadingPhrase } from "../../recipes/lines/leadingPhrase.js";
import { multiplyAmount } from "../../recipes/lines/scale.js";
import { formatAmount } from "../../recipes/lines/formatAmount.js";
import { parseAmount } from "../../recipes/lines/parseAmount.js";
import { findUnit } from "../../recipes/lines/units.js";
import { adviseIngredient, adviseLine } from "../advise.js";
import { qualifierIn } from "../noteEvidence.js";
import { applyEdits, conflictsIn } from "./mentions.js";
import { rolesOf, swapForRoles } from "./rolesOf.js";
import { concernWith, swapsForFood } from "./swapsFor.js";

// Before "or", a food from these aisles is often only a flavor: "spinach or plain pasta".
const FLAVOR_CATEGORIES = ["produce", "meat", "seafood", "nuts", "spices", "snacks"];
const BY_HAND = "We couldn't swap it. Change it yourself or leave it out.";
const example = leadingPhrase(roles.examples);
const addition = leadingPhrase(["plus", "for", "to", "and", "with"]);

/** The choice in "A or B" that already suits the profile, if there is one. */
function suitableChoice(name, profile) {
  const { alternatives, parts } = readFoodName(name);
  const starts = parts.filter(({ joint }) => joint === "or").map(({ start }) => start);
  const lastHasNounToLend = name.slice(starts.at(-1)).includes(" ");
  const choices = alternatives.map(({ food, key }, at) => {
    const mayBeFlavor =
      at < starts.length - 1 && lastHasNounToLend && FLAVOR_CATEGORIES.includes(food?.category);
    if (!food || mayBeFlavor) return null;
    const written = name
      .slice(starts[at], starts[at + 1])
      .replace(/[ ,(/]*(?:\b(?:and\/)?or )?\)?$/i, "");
    return pantryKeyOf(written) === key ? written : food.name;
  });
  return (
    choices.length > 1 &&
    choices.find((choice) => choice && adviseIngredient(choice, profile).conflicts.length === 0)
  );
}

/** The foods to replace in a name: all of it when it names one thing, or else each in its place. */
function targetsIn(name, food, profile) {
  const { parts } = readFoodName(name);
  const mentions = conflictsIn(name, profile);
  if (parts.some(({ joint }) => joint !== "or")) return mentions;
  const whole = (target) => [{ ...target, start: 0, end: name.length, isWhole: true }];
  if (food && concernWith(food, profile)) {
    return whole({
      food,
      written: mentions.find((mention) => mention.food.id === food.id)?.written,
    });
  }
  // Unknown words before the food, such as a brand, go with it. One after it may be the real noun.
  return mentions.at(-1)?.end === name.length ? whole(mentions.at(-1)) : [];
}

function withSwaps(targets, line, { profile, context }) {
  const likely = rolesOf(line, context);
  // A ratio means nothing for a "knob" or a "stick".
  const isMeasured = !line.quantity || findUnit(line.unit)?.kind === "measure";
  return targets.map((target) => {
    const swaps = swapsForFood(target.food, profile, target.written);
    const usable = swaps.filter(({ ratio }) => isMeasured || ratio === 1);
    return { ...target, swap: swapForRoles(usable.length > 0 ? usable : swaps, likely) };
  });
}

function convertName(line, setting) {
  const note = line.note && qualifierIn(line.note);
  const { food, conflicts } = adviseLine({ ...line, note }, setting.profile);
  if (conflicts.length === 0) return { name: line.name, changes: [] };
  const choice = suitableChoice(line.name, setting.profile);
  if (choice) {
    const swap = {
      name: choice,
      plainName: choice,
      ratio: 1,
      brings: [],
      note: "We kept the recipe's other choice.",
    };
    return {
      name: choice,
      changes: [{ food: conflictsIn(line.name, setting.profile)[0]?.food, swap }],
    };
  }
  const changes = withSwaps(targetsIn(line.name, food, setting.profile), line, setting);
  const edits = changes
    .filter(({ swap }) => swap.name)
    .map((change) => ({ ...change, words: change.swap.name }));
  return { name: edits[0]?.isWhole ? edits[0].words : applyEdits(line.name, edits), changes };
}

/** Swaps the foods that a note adds, and drops choices and examples that no longer apply. */
function convertNote(line, name, setting) {
  const isSwapped = name !== line.name;
  const clauses = [];
  const changes = [];
  let inExamples = false;
  for (const clause of line.note?.split(/[,;] /) ?? []) {
    const words = clause.split(" ");
    inExamples = example(words) > 0 || (inExamples && !addition(words));
    const conflicts = adviseLine({ name, note: clause }, setting.profile).conflicts.length > 0;
    const isOtherName =
      isSwapped && (inExamples || conflicts) && identifyFood(clause) && !addition(words);
    if ((inExamples && conflicts) || (isSwapped && example(words)) || isOtherName) continue;
    const found = conflicts ? conflictsIn(clause, setting.profile) : [];
    if (isSwapped && qualifierIn(clause)) continue;
    const swapped = found
      .flatMap((target) =>
        withSwaps(
          [target],
          { name: target.written, note: clause, quantity: 1, unit: "tbsp" },
          setting,
        ),
      )
      .filter(({ swap }) => swap.name);
    changes.push(...swapped);
    clauses.push(
      applyEdits(
        clause,
        swapped.map((change) => ({ ...change, words: change.swap.name })),
      ),
    );
  }
  return { note: clauses.join(", ") || null, changes };
}

/** An amount times a swap's ratio, rounded so that it can be measured. */
export function adjustedAmount(amount, ratio) {
  if (ratio === 1 || !amount.quantity) return amount;
  const round = (part) => {
    const { quantity, quantityMax, unit } = parseAmount(formatAmount(part));
    return { quantity, quantityMax, unit };
  };
  const { equivalent, ...scaled } = multiplyAmount(amount, ratio);
  const stillHolds = findUnit(equivalent?.unit)?.kind === "measure";
  return { ...scaled, ...round(scaled), equivalent: stillHolds ? round(equivalent) : null };
}

function whyRuledOut({ conflicts, evidence }) {
  const isCertain = evidence === "contains" || !conflicts.includes("gluten");
  return `${isCertain ? "contains" : "may contain"} ${conflicts.join(" and ")}.`;
}

function explain(advice, swaps) {
  const brings = [...new Set(swaps.flatMap((swap) => swap.brings))];
  const sentences = [
    `The original ${whyRuledOut(advice)}`,
    ...new Set(swaps.map((swap) => swap.note)),
  ];
  if (brings.length > 0) sentences.push(`This swap brings in ${brings.join(" and ")}.`);
  return sentences.join(" ");
}

/** A line made to suit the profile, or else given a warning, and the `changes` for the steps to follow. */
export function convertLine(original, setting) {
  const { warning, seeRecipeId, ...line } = original;
  const advice = adviseLine(line, setting.profile);
  if (advice.conflicts.length === 0) return { line: warning ? line : original, changes: [] };

  const { name, changes } = convertName(line, setting);
  const { note, changes: noteChanges } = convertNote(line, name, setting);
  const all = [...changes, ...noteChanges];
  const swaps = all.map(({ swap }) => swap);
  const isSwapped = name !== line.name;
  // What the user said about the old food says nothing about the new one.
  const { answers, ...unanswered } = line;
  const converted = { ...(isSwapped ? unanswered : line), name, note };
  if (adviseLine(converted, setting.profile).conflicts.length > 0) {
    const refusal = swaps.find((swap) => !swap.name);
    const text = `This ${whyRuledOut(advice)} ${refusal?.note ?? BY_HAND}`;
    return {
      line: { ...line, warning: text, seeRecipeId: refusal?.seeRecipeId ?? null },
      changes: [],
    };
  }
  return {
    line: {
      ...adjustedAmount(converted, changes[0]?.isWhole ? changes[0].swap.ratio : 1),
      pantryKey: pantryKeyOf(name),
      substitutedFrom:
        line.substitutedFrom ?? (isSwapped ? line.name : `${line.name}, ${line.note}`),
      swapNote: explain(advice, swaps),
    },
    changes: all.filter(({ food }) => food),
  };
}
