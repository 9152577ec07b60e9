import { createStore } from 'zustand/vanilla';
import { totalSize } from '../adapters/zip-rules.js';
import { UserError } from '../errors.js';
import { fileName } from './res-paths.js';
import { isLeftOut, listSource, requireSpace, withDraftFolder } from './transfer-rules.js';

/** The last export stays here, since the app that it was shared with may still be reading it. */
export const EXPORTS = 'Cache/exports';

const READ_AS_WINDOWS_PATH = /\\|^[a-z]:/i;

/**
 * Writes a project's source as a ZIP. `store.state` goes from `zipping` to `done` or `failed`.
 * `finished` gives the last state and never rejects.
 */
export function startExport(adapters, { id, folderPath }) {
  const { files, zip } = adapters;
  const zipPath = `${EXPORTS}/${fileName(folderPath)}.zip`;
  const store = createStore(() => ({
    projectId: id,
    state: 'zipping',
    zipPath,
    bytes: 0,
    progress: 0,
    error: null,
  }));

  async function write(draft) {
    await files.remove(EXPORTS);
    const source = await listSource(files, folderPath);
    const misfit = source.find(({ path }) => READ_AS_WINDOWS_PATH.test(path));
    if (misfit) throw new UserError(`A ZIP cannot hold the name ${misfit.path}. Rename it first.`);
    await requireSpace(files, 'Export', totalSize(source));
    await zip.create(folderPath, `${draft}/export.zip`, {
      exclude: isLeftOut,
      onProgress: ({ bytes, totalBytes }) => store.setState({ progress: bytes / totalBytes }),
    });
    await files.move(`${draft}/export.zip`, zipPath);
    return (await files.stat(zipPath)).size;
  }

  const finished = withDraftFolder(adapters, write)
    .then(
      (bytes) => store.setState({ state: 'done', bytes }),
      (error) => store.setState({ state: 'failed', error: error.message }),
    )
    .then(store.getState);

  return { store, finished };
}
