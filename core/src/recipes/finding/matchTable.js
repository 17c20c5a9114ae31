import { matchPercentOf } from "../../pantry/matching.js";

/**
 * Every match that recipes with these numbers of `required` foods can have, so that ranking looks
 * them up. A recipe's row is `firstRow[position]` plus its missing count. Rank 0 is the best match.
 */
export function matchTableFor(required) {
  const rows = [];
  const firstRowByCount = new Map();
  for (const count of new Set(required)) {
    firstRowByCount.set(count, rows.length);
    for (let missing = 0; missing <= count; missing++)
      rows.push({ percent: matchPercentOf(count, missing), missing });
  }
  const compare = (a, b) => b.percent - a.percent || a.missing - b.missing;
  [...rows].sort(compare).forEach((row, at, sorted) => {
    row.rank = at > 0 && compare(row, sorted[at - 1]) === 0 ? sorted[at - 1].rank : at;
  });
  return {
    firstRow: Int32Array.from(required, (count) => firstRowByCount.get(count)),
    percents: Uint8Array.from(rows, (row) => row.percent),
    ranks: Int32Array.from(rows, (row) => row.rank),
  };
}
