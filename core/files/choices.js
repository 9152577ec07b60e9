import { extensionOf, fileName, folderOf, joinPath, ROOT } from '../projects/res-paths.js';
import { clashOf, freeName, placeProblem, withExtension } from './names.js';
import { sortItems, sortPaths } from './order.js';
import { MAX_RESULTS } from './search.js';

const DRAWABLE = ['png', 'jpg', 'jpeg', 'webp', 'svg', 'bmp'];

/** The address of a file's picture, if it is an image that the system can draw. */
export const thumbnailUri = ({ files }, entry) =>
  entry?.kind === 'image' && DRAWABLE.includes(extensionOf(entry.path))
    ? files.uri(entry.path)
    : null;

/** The props of a Thumbnail for a catalog item. */
export const thumbnailOf = (workspace, item) => ({
  kind: item.kind,
  uri: thumbnailUri(workspace, item),
  version: item.modifiedAt,
});

/** One item of a FilePicker. Its thumbnail is worked out only if its row is shown. */
const toChoice = (workspace, entry) => ({
  path: entry.path,
  title: fileName(entry.path),
  subtitle: folderOf(entry.path),
  thumbnail: () => thumbnailOf(workspace, entry),
});

/** The items of a FilePicker: the files of these `kinds` that `accept(entry)` lets through. */
export function fileChoices(workspace, { kinds, accept = () => true, current } = {}) {
  const entries = [...workspace.catalog.store.getState().entries.values()].filter(
    (entry) =>
      (kinds ? kinds.includes(entry.kind) : entry.kind !== 'sidecar') &&
      !entry.ignored &&
      accept(entry),
  );
  return sortItems(entries).map((entry) => ({
    ...toChoice(workspace, entry),
    selected: entry.path === current,
  }));
}

export const folderPaths = (catalog) => sortPaths([...catalog.store.getState().folders.keys()]);

/** The props of a SaveAsDialog for a new file with this extension, or for a folder without one. */
export function saveAsOptions({ catalog }, { folder = ROOT, name = '', extension }) {
  const isTaken = (other) => clashOf(catalog, folder, other);
  return {
    folder,
    name: name && freeName(withExtension(name, extension), isTaken),
    folders: folderPaths(catalog),
    locate(chosenFolder, typed) {
      const whole = withExtension(typed, extension);
      const problem = placeProblem(catalog, chosenFolder, whole);
      return { path: joinPath(chosenFolder, whole), problem };
    },
  };
}

/** The props of a FilePicker that searches every file, and until then offers the likeliest. */
export function quickOpenOptions(workspace) {
  const { catalog, fileOps, tabs } = workspace;
  const { scenes, texts } = tabs.store.getState();
  const edited = ['scene', 'script'].flatMap((kind) => fileOps.browser.filesOfKind(kind));
  const newest = edited.sort((a, b) => b.modifiedAt - a.modifiedAt).slice(0, MAX_RESULTS);
  const toChoices = (items) =>
    items.filter((item) => item && item.kind !== 'folder').map((item) => toChoice(workspace, item));
  return {
    items: toChoices([...new Set([...[...scenes, ...texts].map(catalog.get), ...newest])]),
    search: (query) => toChoices(fileOps.browser.search(query, null)),
  };
}
