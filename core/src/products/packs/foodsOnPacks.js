import { pantryKeyOf } from "../../foods/readFoodName.js";
import { tokenize } from "../../foods/tokenize.js";
import { MAX_PANTRY_NAME } from "../../pantry/pantryItem.js";
import { itemOnPanel } from "./itemOnPanel.js";
import { panelsOf, withoutLists } from "./panels.js";
import { respace } from "./respace.js";

function withWords(line) {
  const text = respace(line.text);
  return { ...line, text, tokens: tokenize(text) };
}

/**
 * The products named by the lines of text in a photo, once each.
 * @param {{ text, x, y, width, height, size }[]} lines Upright boxes; `size` is the print's height.
 * @returns {{ name: string, category: string }[]}
 */
export function foodsOnPacks(lines) {
  const items = panelsOf(lines.map(withWords).filter(({ text }) => /[a-z]|&/.test(text)))
    .map((panel) => itemOnPanel(withoutLists(panel)))
    .filter((item) => item && item.name.length <= MAX_PANTRY_NAME);
  return [...new Map(items.map((item) => [pantryKeyOf(item.name), item])).values()];
}
