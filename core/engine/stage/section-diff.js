import { ROOT_PATH, splitNodePath } from '../../scene/node-paths.js';

/** `[before, after]` for each section of a changed stretch that differs; either may be missing. */
export function pairUp({ before, after }) {
  const gone = new Map(before.map((section) => [section.id, section]));
  const pairs = after.map((section) => [gone.get(section.id), section]);
  after.forEach(({ id }) => gone.delete(id));
  return [...Array.from(gone.values(), (old) => [old]), ...pairs].filter(([a, b]) => a !== b);
}

export function hasAncestorIn(paths, path) {
  const [parent] = splitNodePath(path);
  return path !== ROOT_PATH && (paths.has(parent) || hasAncestorIn(paths, parent));
}

/** Those of a Set of node paths that lie under no other. */
export const topsOf = (paths) => [...paths].filter((path) => !hasAncestorIn(paths, path));
