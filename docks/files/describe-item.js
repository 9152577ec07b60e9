import { countOf, formatBytes } from '../../core/amounts';
import { KIND_LABELS } from '../../core/files/kinds';
import { fileName, ROOT } from '../../core/projects/res-paths';

export const shortName = (path) => fileName(path) || ROOT;

/** One name, or how many there are. */
export const nameAll = (paths) =>
  paths.length === 1 ? shortName(paths[0]) : countOf(paths.length, 'item');

/** Such as "Main scene · 3.4 KB". */
export function describeItem({ kind, sizeBytes, ignored, problem }, isMain) {
  if (problem) return 'Cannot be read';
  if (kind === 'folder') return ignored ? 'Ignored by Godot' : KIND_LABELS.folder;
  return `${isMain ? 'Main scene' : KIND_LABELS[kind]} · ${formatBytes(sizeBytes)}`;
}
