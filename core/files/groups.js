import { UserError } from '../errors.js';
import { folderOf, PROJECT_FILE, ROOT } from '../projects/res-paths.js';
import { composed } from './composed.js';
import { SIDECAR_ENDINGS } from './kinds.js';

/** The folders above a path, nearest first, without the root. */
export function foldersAbove(path) {
  const folders = [];
  for (let folder = folderOf(path); folder !== ROOT; folder = folderOf(folder))
    folders.push(folder);
  return folders;
}

/** `paths` without those that lie inside another of them. */
export function outermost(paths) {
  const all = new Set(paths);
  return [...all].filter((path) => !foldersAbove(path).some((folder) => all.has(folder)));
}

/** The entries of a file, or of all the files under a folder, sidecars included. */
export function filesOf(catalog, path) {
  const item = catalog.item(path);
  return item?.children?.flatMap((child) => filesOf(catalog, child)) ?? (item ? [item] : []);
}

/** Like `filesOf`, for several paths, and only the files that the dock shows. */
export const shownFilesOf = (catalog, paths) =>
  outermost(paths)
    .flatMap((path) => filesOf(catalog, path))
    .filter(({ kind }) => kind !== 'sidecar');

export const sizeOfAll = (entries) => entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

/** `[from, to]` pairs, with a pair added for each sidecar that a file has or may yet get. */
export const withSidecars = (catalog, pairs) =>
  pairs.flatMap(([from, to]) =>
    ['', ...(catalog.get(from) ? SIDECAR_ENDINGS : [])].map((end) => [from + end, to + end]),
  );

/** Gives where a path is once the files and folders of `pairs`, `[from, to]`, have moved. */
export function createPathMap(pairs) {
  const targets = new Map(pairs.map(([from, to]) => [composed(from), to]));
  return (path) => {
    if (!path.startsWith(ROOT)) return path;
    const moved = [path, ...foldersAbove(path)].find((part) => targets.has(composed(part)));
    return moved ? targets.get(composed(moved)) + path.slice(moved.length) : path;
  };
}

/** Refuses what is gone, and what the project cannot do without. */
export function checkSources(catalog, paths, verb) {
  for (const path of paths) {
    if (path === ROOT || path === PROJECT_FILE) {
      throw new UserError(`${path} cannot be ${verb}: Godot needs it where it is.`);
    }
    if (!catalog.item(path)) throw new UserError(`${path} is no longer there.`);
  }
}
