/** Defers `build` to the first call and keeps its result, so that importing core costs nothing. */
export function once(build) {
  let value;
  return () => (value ??= build());
}
