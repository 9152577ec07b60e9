import { getProp } from '../formats/section.js';
import { joinNodePath, sectionPath } from './node-paths.js';

export const UNIQUE_KEY = 'unique_name_in_owner';

const tables = new WeakMap();

/** The paths of the nodes that a scene file gives a `%Name`, by name. */
export function uniquePaths(document) {
  if (!tables.has(document)) {
    const unique = document.sections.filter(
      (s) => s.tag === 'node' && getProp(s, UNIQUE_KEY)?.value,
    );
    tables.set(
      document,
      new Map(unique.map((section) => [section.attrs.name, sectionPath(section)])),
    );
  }
  return tables.get(document);
}

/** Why `%name` cannot mean this node, or undefined. */
export function uniqueNameProblem(node, name) {
  const holder = uniquePaths(node.tree.document).get(name) ?? node.path;
  return holder === node.path ? undefined : `%${name} already means ${holder} in this scene.`;
}

/** The path that `%name` means to the node at `from`: in its own scene first, then its owner's. */
export function findUnique(tree, from, name) {
  const node = tree.nodeAt(from);
  for (const scope of node ? [node, tree.nodeAt(node.ownerPath)] : []) {
    for (let layer = scope; layer; layer = layer.base) {
      const inner = !layer.parent && uniquePaths(layer.tree.document).get(name);
      if (inner) return joinNodePath(scope.path, inner);
    }
  }
  return undefined;
}
