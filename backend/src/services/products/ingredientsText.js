import { decodeHTMLStrict } from "entities";
import { checkProduct } from "../../core.js";

// Some sources cut their lists here, and the verdict knows such a text by its length.
const mayBeCut = ({ length }) => length === 254 || length === 255;

const tidy = (text) => [text, text.trim()].find(mayBeCut) ?? decodeHTMLStrict(text).trim();

const warningsIn = (ingredientsText) =>
  checkProduct({ ingredientsText })
    .highlights.filter(({ level }) => level !== "note")
    .map(({ concern, level }) => `${concern} ${level}`);

function withWarningsOf(kept, translation) {
  const known = warningsIn(kept);
  if (warningsIn(translation).every((warning) => known.includes(warning))) return kept;
  return `${translation}\n\n${kept}${mayBeCut(kept) ? "…" : ""}`;
}

/** The first of a product's lists, with each translation that warns of something more. */
export function ingredientsText(lists) {
  const [first = "", ...translations] = new Set(lists.map(tidy));
  return translations.reduce(withWarningsOf, first);
}
