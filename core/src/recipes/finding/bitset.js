// A set of recipe positions, 32 to a word, so that one operation filters or counts 32 recipes.
// A shift uses only the low five bits of its count, so `1 << position` is the bit within its word.

export const emptySet = (size) => new Int32Array(Math.ceil(size / 32));

export const has = (set, position) => (set[position >> 5] & (1 << position)) !== 0;

export function addAll(set, positions) {
  for (let at = 0; at < positions.length; at++) set[positions[at] >> 5] |= 1 << positions[at];
  return set;
}

/** The positions of the `items` that pass `test`. */
export function setWhere(items, test) {
  const set = emptySet(items.length);
  for (let at = 0; at < items.length; at++) if (test(items[at])) set[at >> 5] |= 1 << at;
  return set;
}

/** What two sets share. Null stands for every recipe. */
export function intersect(a, b) {
  if (!a || !b) return a ?? b;
  const both = a.slice();
  for (let word = both.length - 1; word >= 0; word--) both[word] &= b[word];
  return both;
}

export function unite(a, b) {
  const either = a.slice();
  for (let word = 0; word < either.length; word++) either[word] |= b[word];
  return either;
}

/** The size of `a`, or of the part of it that is also in `b`. */
export function countOf(a, b = a) {
  let count = 0;
  for (let word = a.length - 1; word >= 0; word--) {
    let bits = a[word] & b[word];
    if (bits === 0) continue;
    // The usual population count: add up the bits in pairs, then fours, then bytes.
    bits -= (bits >>> 1) & 0x55555555;
    bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
    count += Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
  }
  return count;
}

/** The positions in a set, in rising order. */
export function membersOf(set) {
  const positions = new Int32Array(countOf(set));
  let next = 0;
  for (let word = 0; word < set.length; word++) {
    for (let bits = set[word]; bits !== 0; bits &= bits - 1) {
      positions[next++] = word * 32 + 31 - Math.clz32(bits & -bits);
    }
  }
  return positions;
}
