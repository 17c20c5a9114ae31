import { classifyLine, isMeasuredFood } from "../../core.js";

const AMOUNT = /[\d¼-¾]+/g;
const MOST_AMOUNTS_ON_A_LINE = 3;

/** Some sites' markup leaves out every amount, or runs the whole list together as one line. */
export function isPoorList(lines) {
  const amounts = lines.join("\n").match(AMOUNT) ?? [];
  return amounts.length === 0 || (lines.length === 1 && amounts.length > MOST_AMOUNTS_ON_A_LINE);
}

const foodNames = ({ text, foods }) => foods.map(({ start, end }) => text.slice(start, end));

/** The list that the page shows, if it has more amounts and loses none of the markup's foods. */
export function betterList(inMarkup, shown) {
  const [before, after] = [inMarkup, shown].map((lines) => lines.map(classifyLine));
  const shownText = shown.join("\n").toLowerCase();
  const isWhole =
    shown.length >= inMarkup.length &&
    before.flatMap(foodNames).every((name) => shownText.includes(name.toLowerCase()));
  const isFuller = after.filter(isMeasuredFood).length > before.filter(isMeasuredFood).length;
  return isWhole && isFuller ? shown : inMarkup;
}
