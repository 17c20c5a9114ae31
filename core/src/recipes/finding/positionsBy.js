/** An inverted index: for each key that `keysOf` gives, the positions of the items that have it. */
export function positionsBy(items, keysOf) {
  const positions = new Map();
  items.forEach((item, position) => {
    for (const key of keysOf(item)) {
      const known = positions.get(key);
      if (known) known.push(position);
      else positions.set(key, [position]);
    }
  });
  return positions;
}
