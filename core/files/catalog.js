import { createStore } from 'zustand/vanilla';
import { UserError } from '../errors.js';
import { createInTurn } from '../in-turn.js';
import { folderOf, ROOT } from '../projects/res-paths.js';
import { createSlicer } from '../slicer.js';
import { createFactIndex } from './fact-index.js';
import { createLookup, EMPTY_ROOT, toEntry, withIdentity } from './listing.js';
import { scanProject } from './scan.js';
import { createUsage } from './usage.js';

/**
 * Every file of the project. In the store, `entries` maps a path to `{ path, kind, sizeBytes,
 * modifiedAt, ignored, uid, scriptClass, resourceType, rootNodeType, isTool }`, sidecars included,
 * and `folders` to `{ path, kind, ignored, children }`. Both fill as the first scan goes; UIDs come
 * with `ready`.
 */
export function createCatalog(workspace) {
  const { files } = workspace;
  const store = createStore(() => ({
    entries: new Map(),
    folders: new Map([[ROOT, EMPTY_ROOT]]),
    scriptClasses: [],
    ready: false,
    error: null,
  }));
  const slicer = createSlicer();
  const index = createFactIndex(workspace, slicer);
  const inTurn = createInTurn();
  let lookup = createLookup(new Map(), index);
  let firstScan = null;

  async function publish(entries, folders) {
    await index.identify(entries);
    const old = store.getState();
    const next = createLookup(entries, index);
    let isSame = old.ready && entries.size === old.entries.size;
    await slicer.each(entries.values(), (listed) => {
      const entry = withIdentity(listed, index);
      entries.set(entry.path, entry);
      next.add(entry);
      isSame &&= entry === old.entries.get(entry.path);
    });
    isSame &&= folders.size === old.folders.size;
    if (isSame && [...folders.keys()].every((path) => old.folders.has(path))) return;

    await slicer.pause();
    lookup = next;
    const found = next.scriptClasses();
    const areSame = JSON.stringify(found) === JSON.stringify(old.scriptClasses);
    const scriptClasses = areSame ? old.scriptClasses : found;
    store.setState({ entries, folders, scriptClasses, ready: true, error: null });
  }

  async function scan(written = []) {
    const { entries: old, ready } = store.getState();
    const fresh = new Set(written);
    const [entries, folders] = [new Map(), new Map()];
    await scanProject(files, slicer, {
      onFolder: (folder) => folders.set(folder.path, folder),
      onFile: (path, stat, ignored) =>
        entries.set(path, toEntry(path, stat, ignored, fresh.has(path) ? null : old.get(path))),
      onLevel() {
        if (!ready) store.setState({ entries: new Map(entries), folders: new Map(folders) });
      },
    });
    if (!ready) await index.load();
    fresh.forEach(index.forget);
    await publish(entries, folders);
  }

  /** Looks at the disk again. `written` paths are read even if their size and time are the same. */
  function refresh(written) {
    const done = inTurn(() => scan(written));
    inTurn(index.save);
    return done;
  }

  function whenReady() {
    firstScan ??= refresh().catch((error) => {
      firstScan = null;
      throw error;
    });
    return firstScan;
  }

  // Writes that are noted together, as by Save All, share one update.
  const noted = new Set();
  async function takeNoted() {
    const paths = [...noted];
    noted.clear();
    if (paths.length === 0) return;
    const state = store.getState();
    const [entries, folders] = [new Map(state.entries), new Map(state.folders)];
    let affectsOthers = false;
    for (const path of paths) {
      const folder = folders.get(folderOf(path));
      const stat = await files.stat(path);
      if (!state.ready || !folder || !stat || stat.isFolder || path.includes('/.')) {
        return scan(paths);
      }
      const isNew = !entries.has(path);
      if (isNew) folders.set(folder.path, { ...folder, children: [...folder.children, path] });
      const entry = toEntry(path, stat, folder.ignored);
      if ((await index.reread(entry)) || isNew) affectsOthers = true;
      entries.set(path, withIdentity(entry, index));
    }
    if (affectsOthers) await publish(entries, folders);
    else store.setState({ entries });
  }

  /** Resolves when the references of these files, or else of all files, have been read. */
  async function whenLinked(paths) {
    await whenReady();
    const chosen = () => paths?.map(catalog.get).filter(Boolean);
    return inTurn(() => index.link(chosen() ?? store.getState().entries.values()));
  }

  const catalog = {
    store,
    whenReady,
    refresh,
    start() {
      store.setState({ error: null });
      whenReady().catch((error) => store.setState({ error: error.message }));
    },
    /** Gives up a first scan that is still going. What it has read is kept for the next time. */
    abandon() {
      if (!store.getState().ready) slicer.abandon(new UserError('The project is closed.'));
    },
    /** Resolves once nothing more is being read or written. */
    dispose: () => inTurn(index.save),
    noteWritten(path) {
      noted.add(path);
      return inTurn(takeNoted);
    },
    get: (path) => store.getState().entries.get(path),
    /** A file's entry, or a folder's. */
    item: (path) => catalog.get(path) ?? store.getState().folders.get(path),
    /** The path of the file that `{ uid, path }` names, or null. A known UID wins. */
    resolve: (reference) => lookup.resolve(reference),
    /** A `resolve` that goes on answering for the files as they are now. */
    resolver: () => lookup.resolve,
    scriptClasses: () => store.getState().scriptClasses,
    /** The class that a saved script extends, or null if it has not been read. */
    scriptBaseOf: (path) => lookup.baseOf(path),
    /** Why a file or folder could not be read, if it could not. */
    problemOf: (path) => (index.get(path) ?? catalog.item(path))?.problem,
  };
  return Object.assign(catalog, createUsage({ workspace, catalog, index, slicer, whenLinked }));
}
