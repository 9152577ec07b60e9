// Edits of single nodes. Each gives the scene's next document, with `selection` where it changes.
import { refuse } from '../errors.js';
import { insertSections, removeSections, replaceSection } from '../formats/document.js';
import { newSection, removeProps, setAttrs } from '../formats/section.js';
import { newUniqueId } from '../formats/uid.js';
import { variant } from '../formats/variant.js';
import { requireBranch, requireParent, requirePlain, topmost } from './edit-rules.js';
import { withProps } from './new-scene.js';
import { createNamer } from './node-names.js';
import { isUnder } from './node-paths.js';
import { editNodeSection, pathsIn, touchesBranches } from './node-sections.js';
import { closeRanks, insertBranches } from './sibling-order.js';

/** Only files from Godot 4.6 on number their nodes. */
export const uniqueIdFor = (tree) =>
  tree.root?.section.attrs.unique_id && variant('int', newUniqueId());

/** Adds a node at a place, or as the root of an empty scene. `attrs` has `type` or `instance`. */
export function addNode(tree, document, place, { name, props = [], ...attrs }) {
  const { parent } = place;
  if (parent) requireParent(parent);
  const where = parent ? { name: createNamer(parent)(name), parent: parent.path } : { name };
  const blank = newSection(document, 'node', { ...where, ...attrs, unique_id: uniqueIdFor(tree) });
  const section = withProps(blank, props);
  return {
    document: parent
      ? insertBranches(document, place, [[section]])
      : insertSections(document, [section]),
    selection: [String(section.id)],
  };
}

export function deleteNodes(nodes) {
  const tops = topmost(nodes);
  tops.filter((node) => !node.orphan).forEach((node) => requireBranch(node, 'deleted'));
  const rest = removeSections(tops[0].tree.document, touchesBranches(tops));
  return { document: closeRanks(rest, new Set(tops)), selection: [] };
}

/** Drops the values and connections that only the old class has. Those of scripts stay. */
export function changeType(classes, node, type) {
  requirePlain(node, 'given another type');
  const lost = (membersOf) => {
    const family = ({ name }) => name.split('/')[0];
    const kept = new Set(membersOf(type).map(family));
    return new Set(
      membersOf(node.type)
        .map(family)
        .filter((name) => !kept.has(name)),
    );
  };
  const [keys, signals] = [lost(classes.propertiesOf), lost(classes.signalsOf)];
  const section = removeProps(setAttrs(node.section, { type }), (key) =>
    keys.has(key.split('/')[0]),
  );
  const isDead = (other) =>
    other.tag === 'connection' &&
    pathsIn(other)[0] === node.path &&
    signals.has(other.attrs.signal);
  return { document: removeSections(replaceSection(node.tree.document, section), isDead) };
}

/** Groups that an instanced scene gives a node stay, and are not written again. */
export function setGroups(node, names) {
  const inherited = node.base?.groups ?? [];
  const dropped = inherited.find((name) => !names.includes(name));
  refuse(dropped && `The group ${dropped} comes from the instanced scene. Remove it there.`);
  const own = [...new Set(names)].filter((name) => !inherited.includes(name));
  const items = own.map((name) => variant('String', name));
  const groups = items.length > 0 ? variant('Array', items) : undefined;
  return { document: editNodeSection(node.tree.document, node, (s) => setAttrs(s, { groups })) };
}

/** The children of an instance that this file overrides, or has added nodes under. */
export function editedChildren(instance) {
  const { children, implied } = instance.tree.index;
  const isEdited = ({ section, path }) => section || children.has(path) || implied.has(path);
  return instance.children.filter((child) => child.foreign && isEdited(child));
}

export const markEditable = (document, path) =>
  insertSections(document, [newSection(document, 'editable', { path })]);

/** Turning it off takes back all that was done inside the instance. */
export function setEditableChildren(instance, editable) {
  const { document } = instance.tree;
  if (!instance.parent || !instance.instancePath) refuse(`${instance.name} is not an instance.`);
  if (editable) return { document: markEditable(document, instance.path) };
  const edited = editedChildren(instance);
  const isInside = touchesBranches(edited);
  const inner = instance.children.filter((child) => child.foreign);
  const isAdded = (path) => instance.tree.nodeAt(path)?.anchor !== (instance.anchor ?? instance);
  const within = (tops) => (path) => tops.some((top) => isUnder(path, top.path));
  const goes = (section) => {
    const paths = section.tag === 'node' ? [] : pathsIn(section);
    if (section.tag === 'editable') return paths[0] === instance.path || within(inner)(paths[0]);
    return section.tag === 'node' ? isInside(section) : paths.filter(within(edited)).some(isAdded);
  };
  return { document: removeSections(document, goes) };
}
