import { followPath, joinNodePath, relativePath, ROOT_PATH, splitNodePath } from './node-paths.js';
import { findUnique } from './unique-names.js';

const ABSOLUTE = /^\/root\/([^/]+)\/?(.*)$/;
const THROUGH_UNIQUE = /^(?:([^%]*)\/)?%([^/]+)\/?(.*)$/;

const joined = (...parts) => parts.filter((part) => part && part !== ROOT_PATH).join('/');

/** The path of the node that a NodePath value means to the node at `from`. */
export function targetPath(tree, from, { value }) {
  const step = (at, name) =>
    (name[0] === '%' && findUnique(tree, at, name.slice(1))) || followPath(at, name);
  return String(value).split(':')[0].split('/').reduce(step, from);
}

/**
 * How the paths of one scene change when nodes are renamed or moved. `moves` maps the old path of
 * each such node to its new one, and `rootName` is what the root is called afterwards.
 */
export function createRelocation(tree, moves, rootName = tree.root.name) {
  const known = new Map([[ROOT_PATH, ROOT_PATH], ['..', '..'], ...moves]);

  function mapPath(path) {
    let mapped = known.get(path);
    if (mapped === undefined) {
      const [parent, name] = splitNodePath(path);
      const above = mapPath(parent);
      known.set(path, (mapped = above === parent ? path : joinNodePath(above, name)));
    }
    return mapped;
  }

  /** Steps that still lead to the same node stay as they were written. */
  function mapSteps(steps, from, start = mapPath(from)) {
    const target = mapPath(followPath(from, steps));
    return followPath(start, steps) === target ? steps : relativePath(start, target);
  }

  function mapNodes(text, from) {
    if (text[0] === '/') {
      const [, top, rest] = ABSOLUTE.exec(text) ?? [];
      return top === tree.root.name
        ? joined('/root', rootName, mapSteps(rest, ROOT_PATH, ROOT_PATH))
        : text;
    }
    const [, before = '', name, after] = THROUGH_UNIQUE.exec(text) ?? [];
    const unique = name && findUnique(tree, followPath(from, before), name);
    if (!unique) return text && mapSteps(text, from);
    const renamed = mapPath(unique) === ROOT_PATH ? rootName : splitNodePath(mapPath(unique))[1];
    return joined(mapSteps(before, from), `%${renamed}`, mapNodes(after, unique));
  }

  /** A NodePath's text, as the node that was at `from` must now write it. */
  function mapNodePath(text, from) {
    const colon = text.includes(':') ? text.indexOf(':') : text.length;
    return mapNodes(text.slice(0, colon), from) + text.slice(colon);
  }

  return { tree, moves, mapPath, mapNodePath };
}
