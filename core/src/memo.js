/** Defers `build` to the first call and keeps its result, so that importing core costs nothing. */
export function once(build) {
  let value;
  return () => (value ??= build());
}

const MAX_REMEMBERED = 50000;

/** Keeps the results of a pure function by `keyOf(...args)`, and starts over when it holds too many. */
export function memoize(compute, keyOf = (key) => key) {
  const results = new Map();
  return (...args) => {
    const key = keyOf(...args);
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= MAX_REMEMBERED) results.clear();
      results.set(key, (result = compute(...args)));
    }
    return result;
  };
}

/** Keeps one result per object for as long as the object lives. The object must not be mutated. */
export function memoizeByIdentity(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}
