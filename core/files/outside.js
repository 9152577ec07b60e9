import { fileName, PROJECT_FILE } from '../projects/res-paths.js';

/** The first document whose unsaved edits disagree with the disk, as `[path, entry]`. */
export const firstConflict = ({ entries }) => [...entries].find(([, entry]) => entry.conflict);

/** Catches up with the disk. Clean documents reload, and edited ones are marked as in conflict. */
export async function noticeOutsideChanges({ catalog, documents, files, notify, tabs }) {
  await catalog.refresh();
  await documents.checkDisk();
  const { scenes, texts, inspectedPath } = tabs.store.getState();
  const shown = [...scenes, ...texts, inspectedPath];
  for (const path of documents.store.getState().entries.keys()) {
    if (catalog.get(path) || path === PROJECT_FILE || (await files.stat(path))) continue;
    if (documents.isDirty(path)) continue;
    if (shown.includes(path)) notify(`${fileName(path)} was deleted or moved outside the app.`);
    tabs.close(path);
    documents.forget(path);
  }
}

export async function settleConflict({ documents, files, tabs }, path, keepsEdits) {
  const isOnDisk = Boolean(await files.stat(path));
  if (keepsEdits) {
    await documents.keepEdits(path);
    if (!isOnDisk) await documents.save(path);
  } else if (isOnDisk || path === PROJECT_FILE) {
    await documents.reload(path);
  } else {
    tabs.close(path);
    documents.forget(path);
  }
}
