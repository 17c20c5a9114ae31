import cues from "../../../../data/swaps/steps.json" with { type: "json" };
import { concernWith, STRICTEST, wordsOf } from "../mentions.js";
import { isMadeHere } from "./isMadeHere.js";
import { meantBy } from "./listing.js";
import { isBroughtIn, isDefinite, isMeasured, linkBefore } from "./sources.js";
import { follows, hasPhrase, phraseBefore } from "./wordsBefore.js";

const ORDINARY = [...cues.ordinary, ...cues.ordinaryNames];

/** Where a mention starts and what it is called, with the "regular" of "regular flour". */
function widened(mention, { step, tokens }) {
  const cue = phraseBefore(tokens, mention, cues.ordinary);
  const { start } = tokens[mention.from - (cue?.split(" ").length ?? 0)];
  return { start, name: step.slice(start, mention.end) };
}

/** "Wheat flour" and "real butter" are never the free-from line, unless it says the same. */
function namesOrdinaryKind(name, items) {
  const words = wordsOf(name);
  const isUnlisted = (cue) => !items.some(({ line }) => hasPhrase(wordsOf(line), [cue]));
  return (
    hasPhrase(words, ORDINARY) && ORDINARY.some((cue) => hasPhrase(words, [cue]) && isUnlisted(cue))
  );
}

/** The origin of a food that shares its name with `items` that lack its gluten or dairy. */
function originBeside(items, mention, place) {
  const { step, tokens } = place;
  const freeFrom = items.find(({ food }) => food.plain);
  const standIn = (freeFrom ?? items[0]).written.toLowerCase();
  const outside = { ...widened(mention, place), isOutside: true, standIn };
  if (namesOrdinaryKind(outside.name, items)) return outside;
  if (isDefinite(mention, tokens)) return {};
  // Bare "flour" is wheat to most cooks, whichever flour went into the bowl.
  if (mention.food.group === "wheat-flours") return outside;
  if (freeFrom) return follows(tokens, mention, cues.prepositions) ? { standIn } : {};
  const isAnother =
    linkBefore(mention, tokens) === "with" ||
    isBroughtIn(mention, tokens, step) ||
    isMeasured(mention, tokens);
  return isAnother && !follows(tokens, mention, cues.more) ? outside : { standIn };
}

/**
 * Where a food in a step comes from. One that no line accounts for `isOutside`, and has a `name` to show.
 * One that means
 * swapped lines has them as `changed`. A `standIn` is the listed name that would leave no doubt.
 */
export function originOf(mention, listing, place) {
  const concern = concernWith(mention.evidence, STRICTEST);
  const items = mention.preparation ? [] : meantBy(mention, listing.listed);
  // The line carries the warning, and its steps must not look converted.
  if (items.some((item) => item.concern === concern)) return {};
  if (mention.isVerb)
    return {
      name: mention.written,
      isOutside: mention.food.id !== "breadcrumb" || items.length === 0,
    };
  const changed = mention.preparation ? [] : meantBy(mention, listing.changed);
  if (changed.length > 0) return { changed };
  if (items.length > 0) return originBeside(items, mention, place);
  return isMadeHere(mention, listing, place) ? {} : { ...widened(mention, place), isOutside: true };
}
