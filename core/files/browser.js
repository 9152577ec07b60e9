import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { definePref } from '../app/prefs.js';
import { folderOf, ROOT } from '../projects/res-paths.js';
import { foldersAbove } from './groups.js';
import { sortItems, SORTS } from './order.js';
import { createFileSearch } from './search.js';

export const FILES_LAYOUT = definePref('filesLayout', z.enum(['tree', 'grid']), 'tree');
export const FILES_SORT = definePref('filesSort', z.enum(Object.keys(SORTS)), 'name');

const toggled = (paths, path) =>
  paths.includes(path) ? paths.filter((other) => other !== path) : [...paths, path];

/**
 * What the file dock shows. `folder` is the one that the grid shows and that new files go to.
 * While `selecting`, a tap adds to the selection and opens nothing.
 */
export function createFileBrowser({ catalog }) {
  const store = createStore(() => ({
    folder: ROOT,
    unfolded: [],
    selection: [],
    selecting: false,
    query: '',
    kind: null,
    reveals: 0,
  }));
  const set = store.setState;
  // Sorted lists and searches, kept until the files change.
  const cache = new Map();
  const cached = (key, make) => cache.get(key) ?? cache.set(key, make()).get(key);

  const dispose = catalog.store.subscribe(() => {
    cache.clear();
    set(({ folder, selection }) => ({
      folder: [folder, ...foldersAbove(folder)].find(catalog.item) ?? ROOT,
      selection: selection.filter(catalog.item),
    }));
  });

  const childrenOf = (folder, sort) =>
    cached(`${sort} ${folder}`, () => {
      const items = catalog.item(folder)?.children.map(catalog.item) ?? [];
      const shown = items.filter((item) => item && item.kind !== 'sidecar');
      return sortItems(shown, sort);
    });

  function filesOfKind(kind) {
    const entries = [...catalog.store.getState().entries.values()];
    return entries.filter((entry) => (kind ? entry.kind === kind : entry.kind !== 'sidecar'));
  }

  function search(query, kind) {
    const folders = () => [...catalog.store.getState().folders.values()].slice(1);
    const items = () => (kind ? filesOfKind(kind) : filesOfKind().concat(folders()));
    return cached(`search ${kind}`, () => createFileSearch(items()))(query);
  }

  const folderFor = (path) => (catalog.get(path) ? folderOf(path) : path);

  return {
    store,
    dispose,
    search,
    filesOfKind,

    /** The items of one `folder`, or else of the tree. A search or a filter looks everywhere. */
    items({ folder, unfolded, query, kind, sort }) {
      if (query) return search(query, kind);
      if (kind) return cached(`${sort} ${kind}`, () => sortItems(filesOfKind(kind), sort));
      if (folder) return childrenOf(folder, sort);
      const open = new Set(unfolded);
      const below = (path) =>
        childrenOf(path, sort).flatMap((item) =>
          open.has(item.path) && item.children ? [item, ...below(item.path)] : item,
        );
      return below(ROOT);
    },

    setQuery: (query) => set({ query }),
    setKind: (kind) => set({ kind }),
    showAll: () => set({ query: '', kind: null }),
    enter: (folder) =>
      set(({ selecting, selection }) => ({
        folder,
        selection: selecting ? selection : [],
        query: '',
        kind: null,
      })),
    focus: (path) => set({ selection: [path], folder: folderFor(path) }),
    unfold: (path) => set(({ unfolded }) => ({ unfolded: [...new Set([...unfolded, path])] })),
    startSelecting: (selection) => set({ selecting: true, selection }),
    stopSelecting: () => set({ selecting: false, selection: [] }),
    toggleSelected: (path) => set(({ selection }) => ({ selection: toggled(selection, path) })),

    toggleFold: (path) =>
      set(({ unfolded }) => ({
        unfolded: toggled(unfolded, path),
        folder: unfolded.includes(path) ? folderOf(path) : path,
      })),

    /** Selects these paths and brings the first into view. */
    reveal: (paths) =>
      set(({ unfolded, reveals }) => ({
        folder: folderOf(paths[0]),
        unfolded: [...new Set([...unfolded, ...paths.flatMap(foldersAbove)])],
        selection: paths,
        selecting: false,
        query: '',
        kind: null,
        reveals: reveals + 1,
      })),

    /** After files moved. */
    remap: (mapPath) => set(({ unfolded }) => ({ unfolded: unfolded.map(mapPath) })),
  };
}
