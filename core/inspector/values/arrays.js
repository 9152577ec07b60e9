/** The items with the one at `index` moved by `distance`. */
export function moved(items, index, distance) {
  const next = [...items];
  next.splice(index + distance, 0, ...next.splice(index, 1));
  return next;
}

export const without = (items, index) => items.filter((_, other) => other !== index);

export const replaced = (items, index, item) => items.map((old, i) => (i === index ? item : old));
