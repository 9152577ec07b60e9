import { createStore } from 'zustand/vanilla';
import { refuseIfCancelled, totalSize } from '../adapters/zip-rules.js';
import { UserError } from '../errors.js';
import { readFolderSource } from './folder-source.js';
import { folderNameFor } from './names.js';
import { PROJECT_FILE_NAME, readProjectSettings } from './project-summary.js';
import { depthOf, listSource, withDraftFolder } from './transfer-rules.js';
import {
  switchRenderer,
  warningsAboutFiles,
  warningsAboutLinks,
  warningsAboutSettings,
} from './unsupported.js';
import { readZipSource } from './zip-source.js';

// A source is `{ name, roots, open(root) }`. A root is a folder that holds a project file: '' or a
// path with a closing slash. `open` gives `{ entries: [{ path, size }], copy(onProgress) }`, and
// `copy` reports its progress from 0 to 1 and gives the folder that it made.

/** The projects that may be imported: the one at the top, or else those one level down. */
function importableRoots(roots) {
  if (roots.includes('')) return [''];
  const near = roots.filter((root) => depthOf(root) === 1);
  if (near.length > 0) return near.sort();
  if (roots.length === 0) throw new UserError('No project file found.');
  throw new UserError(
    `No project file found.\nThere is one at ${roots[0]}${PROJECT_FILE_NAME}, but it must be at most one level down.`,
  );
}

/**
 * Copies a picked ZIP or folder into Projects. `store.state` goes from `reading`, through
 * `choosing` (answer with `choose`) and `copying`, to `done`, `cancelled` or `failed`.
 * `finished` gives the last state and never rejects.
 */
export function startImport(adapters, index, picked) {
  const store = createStore(() => ({
    state: 'reading',
    name: picked.name,
    choices: [],
    fileCount: 0,
    bytes: 0,
    totalBytes: 0,
    warnings: [],
    project: null,
    error: null,
  }));
  const controller = new AbortController();
  const { signal } = controller;
  let answer = null;

  async function chooseRoot(roots) {
    refuseIfCancelled(signal);
    if (roots.length === 1) return roots[0];
    const chosen = new Promise((resolve) => (answer = resolve));
    store.setState({ state: 'choosing', choices: roots.map((root) => root.slice(0, -1)) });
    const folder = await chosen;
    refuseIfCancelled(signal);
    return `${folder}/`;
  }

  async function copyInto(draft) {
    const read = picked.isFolder ? readFolderSource : readZipSource;
    const source = await read(adapters, picked, draft, signal);
    const root = await chooseRoot(importableRoots(source.roots));
    store.setState({ state: 'reading' });

    const { entries, copy } = await source.open(root);
    const totalBytes = totalSize(entries);
    const aboutFiles = warningsAboutFiles(entries);
    store.setState({
      state: 'copying',
      fileCount: entries.length,
      totalBytes,
      warnings: aboutFiles,
    });
    const folder = await copy((part) =>
      store.setState({ bytes: Math.round(part * totalBytes) || 0 }),
    );

    const settings = await readProjectSettings(adapters.files, folder);
    if (!settings.canOpen) throw new UserError(settings.problem);
    const arrived = await listSource(adapters.files, folder);
    const bytes = totalSize(arrived);
    await switchRenderer(settings);
    refuseIfCancelled(signal);
    const folderName = folderNameFor(settings.name || root.slice(0, -1) || source.name);
    const project = await index.adopt(folder, folderName, { sizeBytes: bytes });
    const warnings = [
      ...warningsAboutSettings(settings),
      ...aboutFiles,
      ...warningsAboutLinks(entries, arrived),
    ];
    return { state: 'done', project, warnings, bytes, fileCount: arrived.length };
  }

  const finished = withDraftFolder(adapters, copyInto)
    .finally(() => picked.release?.())
    .catch((error) =>
      signal.aborted ? { state: 'cancelled' } : { state: 'failed', error: error.message },
    )
    .then((ending) => {
      store.setState(ending);
      return store.getState();
    });

  return {
    store,
    finished,
    choose: (folder) => answer(folder),
    cancel() {
      controller.abort();
      answer?.();
    },
  };
}
