import { describeGrocery } from "./describeGrocery.js";

function lineFor(entry, profile, wording) {
  const { amount, name, note, warnings } = describeGrocery(entry, profile);
  const item = [amount, note ? `${name}, ${note}` : name].filter(Boolean);
  return ["-", ...item, ...warnings.map((warning) => `[${wording.warning(warning)}]`)].join(" ");
}

/**
 * What is still to buy, as plain text. `wording` gives the `heading`, the title of the `rest`
 * (the group that has none) and a function from a `warning` to its words.
 */
export function groceryListText(groups, profile, wording) {
  const toBuy = groups
    .map(({ title, entries }) => ({ title, entries: entries.filter(({ row }) => !row.checked) }))
    .filter(({ entries }) => entries.length > 0);
  const blocks = toBuy.map(({ title, entries }) => {
    const heading = title ?? (toBuy.length > 1 ? wording.rest : []);
    return [heading, entries.map((entry) => lineFor(entry, profile, wording))].flat().join("\n");
  });
  return [wording.heading, ...blocks].join("\n\n");
}
