import { extensionOf, fileName } from '../projects/res-paths.js';
import { isAscii } from './composed.js';

// Plain strings compare far quicker than a collator does on a phone. Padding puts 2 before 10,
// and the low separator keeps a folder's contents right after it.
const naturalKey = (text) =>
  (isAscii(text) ? text : text.normalize('NFD'))
    .toLowerCase()
    .replace(/\d+|\//g, (found) => (found === '/' ? '\x01' : found.padStart(10, '0')));

const descending = (number = 0) => String(1e15 - Math.round(number)).padStart(16, '0');

export const SORTS = {
  name: 'Name',
  kind: 'Kind',
  size: 'Largest first',
  modified: 'Newest first',
};

const PREFIXES = {
  name: () => '',
  kind: (item) => `${item.kind} ${extensionOf(item.path)} `,
  size: (item) => descending(item.sizeBytes),
  modified: (item) => descending(item.modifiedAt),
};

function sortedBy(items, keyOf) {
  // Sorting bare strings needs no callback, which is most of the cost without a JIT.
  const keys = items.map((item, index) => `${keyOf(item)}\0${index}`).sort();
  return keys.map((key) => items[key.slice(key.lastIndexOf('\0') + 1)]);
}

/** Folders by name, then files in the order of `sort`, a key of SORTS. */
export const sortItems = (items, sort = 'name') =>
  sortedBy(items, (item) => {
    const name = naturalKey(fileName(item.path));
    return item.kind === 'folder' ? `0${name}` : `1${PREFIXES[sort](item)}${name}`;
  });

export const sortPaths = (paths) => sortedBy(paths, naturalKey);
