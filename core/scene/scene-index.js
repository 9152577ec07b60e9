import { makesNode } from '../formats/check-header.js';
import { ROOT_PATH, sectionPath, splitNodePath } from './node-paths.js';

const indexes = new WeakMap();

export const declares = (section) => makesNode(section.attrs);

function noteAncestors(names, start) {
  for (let path = start; path !== ROOT_PATH;) {
    const [parent, name] = splitNodePath(path);
    names.set(parent, (names.get(parent) ?? new Set()).add(name));
    path = parent;
  }
}

function buildIndex({ sections }) {
  const index = {
    root: null,
    // Node sections by their parent's path.
    children: new Map(),
    // The same lists by the parent's section, where the first of them follows it.
    branches: new Map(),
    // By path, the names under it that lead to an override, or to a section that does not follow
    // its parent's. Below any other path the tree is just what the sections say.
    implied: new Map(),
    // The paths with a child whose `index` may put it out of the sections' order.
    reordered: new Set(),
    instanceIds: new Set(),
    editables: new Set(),
    connections: [],
    senders: new Set(),
  };
  let previous = null;
  let siblings = null;
  let lastParent;
  for (let i = 0; i < sections.length; i++) {
    const section = sections[i];
    const { tag, attrs } = section;
    if (tag !== 'node') {
      if (tag === 'connection') {
        index.connections.push(section);
        index.senders.add(attrs.from);
      }
      if (tag === 'editable') index.editables.add(attrs.path);
      continue;
    }
    const { instance, parent } = attrs;
    if (instance) index.instanceIds.add(instance.value);
    else if (!attrs.type && !declares(section)) noteAncestors(index.implied, sectionPath(section));
    if (attrs.index !== undefined) index.reordered.add(parent);
    if (!previous) {
      index.root = section;
    } else if (siblings && parent === lastParent) {
      siblings.push(section);
    } else {
      lastParent = parent;
      siblings = index.children.get(parent);
      if (!siblings) {
        index.children.set(parent, (siblings = []));
        if (sectionPath(previous) === parent) index.branches.set(previous, siblings);
        else noteAncestors(index.implied, sectionPath(section));
      }
      siblings.push(section);
    }
    previous = section;
  }
  return index;
}

/** The sections of a scene document, arranged for look-up. */
export function indexScene(document) {
  if (!indexes.has(document)) indexes.set(document, buildIndex(document));
  return indexes.get(document);
}

export const isSceneDocument = (document) => document?.sections?.[0].tag === 'gd_scene';
