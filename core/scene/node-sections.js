// Where node sections stand in a scene file, and the overrides of foreign nodes.
import { endOfTag, insertSections, removeSections, replaceSection } from '../formats/document.js';
import { newSection, setAttrs } from '../formats/section.js';
import { isUnder, ROOT_PATH, sectionPath, splitNodePath } from './node-paths.js';

/** The index just past the last section of the branch at `path`, or -1 if it has none. */
function endOfBranch(document, path) {
  const { sections } = document;
  const name = path.slice(path.lastIndexOf('/') + 1);
  for (let index = endOfTag(document, 'node') - 1; index > 0; index--) {
    const { attrs } = sections[index];
    const inside = isUnder(attrs.parent ?? '', path);
    if (inside || (attrs.name === name && sectionPath(sections[index]) === path)) return index + 1;
  }
  return -1;
}

/** Where a last child of `node` goes: after its branch, or that of the nearest node with one. */
export function endOfNearestBranch(document, node) {
  const index = endOfBranch(document, node.path);
  return index < 0 ? endOfNearestBranch(document, node.parent) : index;
}

function overrideIndex(document, node) {
  const below = (section) => section.tag === 'node' && isUnder(sectionPath(section), node.path);
  const index = document.sections.findIndex(below);
  return index < 0 ? endOfNearestBranch(document, node.parent) : index;
}

/** The paths of the nodes that a section names. */
export function pathsIn(section) {
  const { tag, attrs } = section;
  if (tag === 'node') return [sectionPath(section)];
  if (tag === 'connection') return [attrs.from, attrs.to];
  return tag === 'editable' ? [attrs.path] : [];
}

/** Gives a test for the sections that name a node in one of these branches. */
export function touchesBranches(tops) {
  const names = new Set(tops.map((top) => top.name));
  const known = new Map([[ROOT_PATH, false], ...tops.map((top) => [top.path, true])]);
  function inside(path) {
    if (!known.has(path)) known.set(path, inside(splitNodePath(path)[0]));
    return known.get(path);
  }
  return (section) => {
    const { name, parent } = section.attrs;
    const byParent = parent !== undefined && !names.has(name);
    return byParent ? (known.get(parent) ?? inside(parent)) : pathsIn(section).some(inside);
  };
}

/** A section with the nodes that it names at the paths that `mapPath` gives. */
export function withPaths(section, mapPath) {
  const [first, second] = pathsIn(section);
  if (first === undefined) return section;
  const moved = (key, path) => (mapPath(path) === path ? null : { [key]: mapPath(path) });
  if (section.tag === 'editable') return setAttrs(section, moved('path', first));
  if (second) return setAttrs(section, { ...moved('from', first), ...moved('to', second) });

  const path = mapPath(first);
  if (path === first) return section;
  if (path === ROOT_PATH) return setAttrs(section, { parent: undefined });
  const [parent, name] = splitNodePath(path);
  return setAttrs(section, { name, parent });
}

/** Without the attributes that only held where a node was. */
export const uprooted = (section) =>
  setAttrs(section, { index: undefined, parent_id_path: undefined, owner: undefined });

/** A node's section in a document that may be some edits ahead of the node's own tree. */
export const sectionOf = (document, node) =>
  document.sections.find((section) =>
    node.foreign
      ? section.attrs.name === node.name && sectionPath(section) === node.path
      : section.id === node.section.id,
  );

/**
 * Passes a node's section through `change`. A foreign node gets a section for its first
 * override and loses it with its last.
 */
export function editNodeSection(document, node, change) {
  const old = sectionOf(document, node);
  const blank = () => {
    const index = String(node.place);
    return newSection(document, 'node', { name: node.name, parent: node.parent.path, index });
  };
  const next = change(old ?? blank());
  if (next === old) return document;
  if (node.foreign && next.props.length === 0 && !next.attrs.groups) {
    return removeSections(document, (section) => section === old);
  }
  if (old) return replaceSection(document, next);
  return insertSections(document, [next], overrideIndex(document, node));
}
