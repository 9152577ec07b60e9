// A node's path is as a scene file writes it: '.' for the root, else 'Level/Hero'. One that
// leaves the scene starts with '..'.
export const ROOT_PATH = '.';

export function joinNodePath(parent, rest) {
  if (rest === ROOT_PATH) return parent;
  return parent === ROOT_PATH ? rest : `${parent}/${rest}`;
}

/** `[parent, name]` of a path that is not the root. */
export function splitNodePath(path) {
  const slash = path.lastIndexOf('/');
  return slash < 0 ? [ROOT_PATH, path] : [path.slice(0, slash), path.slice(slash + 1)];
}

export const isUnder = (path, top) =>
  top === ROOT_PATH || path === top || (path[top.length] === '/' && path.startsWith(top));

export const namesOf = (path) => path.split('/').filter((name) => name !== '' && name !== '.');

/** Where the steps of a relative path lead from the node at `from`. */
export function followPath(from, steps) {
  const names = namesOf(from);
  for (const step of namesOf(steps)) {
    if (step === '..' && names.length > 0 && names.at(-1) !== '..') names.pop();
    else names.push(step);
  }
  return names.join('/') || ROOT_PATH;
}

/** The shortest steps from one node to another. */
export function relativePath(from, to) {
  const [start, end] = [namesOf(from), namesOf(to)];
  let shared = 0;
  while (shared < start.length && start[shared] === end[shared]) shared++;
  return [...start.slice(shared).fill('..'), ...end.slice(shared)].join('/') || ROOT_PATH;
}

export const sectionPath = ({ attrs: { parent, name } }) =>
  parent === undefined ? ROOT_PATH : joinNodePath(parent, name);
