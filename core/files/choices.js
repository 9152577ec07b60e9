import { extensionOf, fileName, folderOf, joinPath, ROOT } from '../projects/res-paths.js';
import { placeProblem, withExtension } from './names.js';
import { sortItems, sortPaths } from './order.js';

const DRAWABLE = ['png', 'jpg', 'jpeg', 'webp', 'svg', 'bmp'];

/** The address of a file's picture, if it is an image that the system can draw. */
export const thumbnailUri = ({ files }, entry) =>
  entry?.kind === 'image' && DRAWABLE.includes(extensionOf(entry.path))
    ? files.uri(entry.path)
    : null;

/** The items of a FilePicker: the files of these `kinds` that `accept(entry)` lets through. */
export function fileChoices(workspace, { kinds, accept = () => true, current } = {}) {
  const entries = [...workspace.catalog.store.getState().entries.values()].filter(
    (entry) =>
      (kinds ? kinds.includes(entry.kind) : entry.kind !== 'sidecar') &&
      !entry.ignored &&
      accept(entry),
  );
  return sortItems(entries).map((entry) => ({
    ...entry,
    title: fileName(entry.path),
    subtitle: folderOf(entry.path),
    selected: entry.path === current,
    get uri() {
      return thumbnailUri(workspace, entry);
    },
  }));
}

export const folderPaths = (catalog) => sortPaths([...catalog.store.getState().folders.keys()]);

/** The props of a SaveAsDialog for a new file with this extension. */
export function saveAsOptions({ catalog }, { folder = ROOT, name = '', extension }) {
  return {
    folder,
    name: withExtension(name, extension),
    folders: folderPaths(catalog),
    locate(chosenFolder, typed) {
      const whole = withExtension(typed, extension);
      const problem = placeProblem(catalog, chosenFolder, whole);
      return { path: joinPath(chosenFolder, whole), problem };
    },
  };
}
