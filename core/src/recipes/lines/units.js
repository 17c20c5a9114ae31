import pluralize from "pluralize";
import units from "../../../data/lines/units.json" with { type: "json" };
import { once } from "../../memo.js";

const bySpelling = once(() => {
  const index = new Map();
  for (const entry of units) {
    const counted = entry.counted || entry.kind === "container" || entry.kind === "piece";
    const unit = { ...entry, plural: counted ? pluralize.plural(entry.id) : entry.id };
    for (const spelling of [unit.id, ...(unit.spellings ?? [])]) {
      index.set(spelling, unit).set(`${spelling}s`, unit);
    }
    index.set(unit.plural, unit);
  }
  return index;
});

/** The unit with this spelling. Case matters only to tell "T" from "t". */
export function findUnit(spelling) {
  if (!spelling) return null;
  return bySpelling().get(spelling) ?? bySpelling().get(spelling.toLowerCase()) ?? null;
}

/** How many of unit `to` make one `from`; null when they don't convert exactly. */
export function unitsPer(from, to) {
  const [source, target] = [findUnit(from), findUnit(to)];
  if ((source ?? from ?? null) === (target ?? to ?? null)) return 1;
  return source?.family && source.family === target?.family ? source.size / target.size : null;
}
