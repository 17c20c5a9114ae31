import glutenFreeMarks from "../../../data/labels/gluten-free-marks.json" with { type: "json" };
import reasons from "../../../data/labels/reasons.json" with { type: "json" };
import { readLabel } from "./readLabel.js";
import { signsIn } from "./signs.js";

const LONGEST_TAG = 200;

const nameOf = (tag) => tag.slice(tag[2] === ":" ? 3 : 0, LONGEST_TAG);

/** Whether a product's label tags, such as "en:no-gluten", say that it is sold as gluten-free. */
export function hasGlutenFreeTag(labelTags) {
  const slugOf = (tag) => nameOf(tag).trim().toLowerCase().replaceAll(" ", "-");
  return labelTags.some((tag) => glutenFreeMarks.includes(slugOf(tag)));
}

/** The signs in allergen or trace tags. A tag can be free text, so it is read like a label. */
export function signsInTags(tags, kind, isLabelledGlutenFree) {
  return tags
    .flatMap((tag) => signsIn(readLabel(nameOf(tag)).terms, isLabelledGlutenFree))
    .filter(({ level, evidence }) => level !== "note" || evidence === "unrecognised")
    .map(({ concern, evidence, level, reason }) => {
      const texts = reasons[concern];
      if (evidence === "unrecognised") return { concern, evidence, level, reason: texts.unreadTag };
      if (kind === "traces") {
        return { concern, evidence: "may_contain", level: "may_contain", reason: texts.tracesTag };
      }
      return {
        concern,
        evidence,
        level,
        reason: level === "contains" ? texts.allergenTag : reason,
      };
    });
}
