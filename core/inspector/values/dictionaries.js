import { variant } from '../../formats/variant.js';

export const pairsOf = (dictionary) => (dictionary?.type === 'Dictionary' ? dictionary.value : []);

/** The value under a text key, if this is a Dictionary and has one. */
export const entryOf = (dictionary, name) =>
  pairsOf(dictionary).find(([key]) => key.value === name)?.[1];

/** The Dictionary with `{ name: Variant }` set. Other entries, and their order, stay. */
export function withEntries(dictionary, entries) {
  const pairs = [...pairsOf(dictionary)];
  for (const [name, value] of Object.entries(entries)) {
    const index = pairs.findIndex(([key]) => key.value === name);
    if (index < 0) pairs.push([variant('String', name), value]);
    else pairs[index] = [pairs[index][0], value];
  }
  return variant('Dictionary', pairs);
}
