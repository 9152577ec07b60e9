import { createStore } from 'zustand';
import { countOf } from '../../core/amounts';
import { fileName, folderOf, isWithin, PROJECT_FILE, ROOT } from '../../core/projects/res-paths';
import { endFileDrag, fileDrag, moveFileDrag, startFileDrag } from '../../global/drop-targets';

/** What the ghost under the finger says: what is held, and the folder that it would go to. */
export const ghostWords = createStore(() => ({ title: '', folder: null }));

/** The `drag` handlers of the file list: into a folder within the dock, or out to a drop target. */
export function createFileDrag({ workspace, actions, rows, folder: gridFolder, isFlat, groupOf }) {
  function folderAt(row) {
    if (row?.kind === 'folder') return row.path;
    if (gridFolder || isFlat) return null;
    return row ? folderOf(row.path) : ROOT;
  }

  const canMove = (paths, folder) =>
    paths.some((path) => folderOf(path) !== folder) &&
    !paths.some((path) => path === PROJECT_FILE || isWithin(folder, path));

  let aimedAt = null;
  return {
    dropAt(source, row) {
      const folder = folderAt(row);
      if (source.upFrom || !folder || !canMove(groupOf(source), folder)) return null;
      aimedAt = folder;
      return { folder, zone: 'inside', index: rows.findIndex((item) => item.path === folder) };
    },
    onHover: (row) => row.kind === 'folder' && workspace.fileOps.browser.unfold(row.path),
    onDrop: (source, { folder }) => actions.moveTo(groupOf(source), folder),
    onMove(source, point) {
      if (source.upFrom) return;
      const { length } = groupOf(source);
      // Only one file at a time can be dropped outside, so several travel as a folder.
      if (!fileDrag.getState().file)
        startFileDrag(length > 1 ? workspace.catalog.item(ROOT) : source);
      const title = length > 1 ? countOf(length, 'item') : fileName(source.path);
      ghostWords.setState({ title, folder: aimedAt });
      aimedAt = null;
      moveFileDrag(point);
    },
    onEnd: (_, point) => actions.attempt(() => endFileDrag(point)),
  };
}
