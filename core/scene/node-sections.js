// Where node sections stand in a scene file, and the overrides of foreign nodes.
import { endOfTag, insertSections, removeSections, replaceSection } from '../formats/document.js';
import { newSection, setProp } from '../formats/section.js';
import { isUnder, sectionPath } from './node-paths.js';

/** The index just past the last section of the branch at `path`, or -1 if it has none. */
export function endOfBranch(document, path) {
  const { sections } = document;
  const name = path.slice(path.lastIndexOf('/') + 1);
  for (let index = endOfTag(document, 'node') - 1; sections[index].tag === 'node'; index--) {
    const { attrs } = sections[index];
    const inside = isUnder(attrs.parent ?? '', path);
    if (inside || (attrs.name === name && sectionPath(sections[index]) === path)) return index + 1;
  }
  return -1;
}

function overrideIndex(document, node) {
  const below = (section) => section.tag === 'node' && isUnder(sectionPath(section), node.path);
  let index = document.sections.findIndex(below);
  for (let up = node.parent; index < 0; up = up.parent) index = endOfBranch(document, up.path);
  return index;
}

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
    const index = String(node.parent.children.indexOf(node));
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

/** Stores a value on a node, or removes it for `undefined`. `options` are those of `setProp`. */
export const setNodeProperty = (document, node, key, value, options) =>
  editNodeSection(document, node, (section) => setProp(section, key, value, options));
