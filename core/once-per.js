/** `compute`, run once for each object that is its first argument. */
export function oncePer(compute) {
  const known = new WeakMap();
  return (source, extra) => {
    if (!known.has(source)) known.set(source, compute(source, extra));
    return known.get(source);
  };
}
