import { refuse } from '../errors.js';
import {
  insertSections,
  mapSections,
  removeSections,
  replaceSection,
} from '../formats/document.js';
import { addExternal } from '../formats/resources.js';
import { getProp, propValue, removeProps, setAttrs } from '../formats/section.js';
import { variant, visitVariant } from '../formats/variant.js';
import { copyBranch, insertLinks, naturalised } from './copy-branch.js';
import { emptyScene, withProps } from './new-scene.js';
import { markEditable } from './node-edits.js';
import { followPath, isUnder, ROOT_PATH, sectionPath } from './node-paths.js';
import { pathsIn, touchesBranches } from './node-sections.js';
import { declares } from './scene-index.js';
import { UNIQUE_KEY } from './unique-names.js';

// These say where one instance is, and not what its scene is like.
const INSTANCE_KEYS = ['position', 'transform', UNIQUE_KEY];
const DECLARATION = { type: undefined, instance: undefined, instance_placeholder: undefined };

/** The keys of a section's exported nodes, which the file stores as paths. */
export const nodeKeysOf = (section) => section?.attrs.node_paths?.value ?? [];

export const withNodeKeys = (section, keys) =>
  setAttrs(section, {
    node_paths: keys.length > 0 ? variant('PackedStringArray', [...new Set(keys)]) : undefined,
  });

/** A copy of a scene's own section with this file's overrides laid over it. */
function overlaid(copy, override) {
  const values = override.props.map((prop) => [prop.key, propValue(override, prop)]);
  const named = [copy, override].flatMap((section) => section.attrs.groups?.value ?? []);
  const distinct = [...new Map(named.map((group) => [group.value, group])).values()];
  const groups = distinct.length > 0 ? variant('Array', distinct) : undefined;
  const merged = setAttrs(withProps(copy, values), { groups });
  return withNodeKeys(merged, [...nodeKeysOf(copy), ...nodeKeysOf(override)]);
}

/** Puts the nodes of an instance's scene in its place. If that scene inherits, one layer is left. */
export function makeLocal(node) {
  const { tree, section } = node;
  const { document, nodes, links } = copyBranch(node.base, tree.document, node.path);
  const mine = document.sections.filter(touchesBranches([node]));
  const brought = new Set(nodes.slice(1).filter(declares).map(sectionPath));
  const twin = mine.find((s) => s.tag === 'node' && declares(s) && brought.has(sectionPath(s)));
  refuse(twin && `There would be two nodes at ${sectionPath(twin)}. Rename this scene's first.`);
  const overrides = new Map(
    mine.filter((s) => s.tag === 'node' && !declares(s)).map((s) => [sectionPath(s), s]),
  );
  const absorbed = new Set(mine.filter((s) => s.tag === 'editable' && pathsIn(s)[0] === node.path));
  const inner = nodes.slice(1).map((copy) => {
    const override = overrides.get(sectionPath(copy));
    absorbed.add(override);
    return override ? overlaid(naturalised(tree, copy), override) : naturalised(tree, copy);
  });

  const { name, parent, index, unique_id } = section.attrs;
  const top = setAttrs(overlaid(nodes[0], section), { name, parent, index, unique_id });
  const kept = { ...top, id: section.id, lead: section.lead, text: null };
  const rest = removeSections(replaceSection(document, kept), (other) => absorbed.has(other));
  const after = rest.sections.findIndex((other) => other.id === section.id) + 1;
  const fresh = links.filter(
    (s) => s.tag !== 'editable' || !tree.index.editables.has(s.attrs.path),
  );
  return { document: insertLinks(insertSections(rest, inner, after), fresh) };
}

/** A new scene with a copy of the branch as its root. */
export function branchAsScene(node) {
  const { document, nodes, links } = copyBranch(node, emptyScene(), ROOT_PATH);
  const root = removeProps(nodes[0], (key) => INSTANCE_KEYS.includes(key));
  return insertLinks(insertSections(document, [root, ...nodes.slice(1)]), links);
}

/** The engine finds exported nodes while it builds a scene, so these must stay with the outer one. */
function keysLeaving(section, top) {
  return nodeKeysOf(section).filter((key) => {
    let leaves = false;
    visitVariant(getProp(section, key) ?? variant('Nil'), ({ type, value }) => {
      leaves ||= type === 'NodePath' && !isUnder(followPath(sectionPath(section), value), top.path);
    });
    return leaves;
  });
}

/** Replaces a branch by an instance of `scene`, the `{ path, uid }` that it was saved as. */
export function replaceByInstance(node, scene) {
  const { document, value } = addExternal(node.tree.document, { type: 'PackedScene', ...scene });
  const touches = touchesBranches([node]);
  const inside = (path) => isUnder(path, node.path);

  const reduced = mapSections(document, (section) => {
    if (section.tag !== 'node' || !touches(section)) return section;
    const isTop = section.id === node.section.id;
    const leaving = keysLeaving(section, node);
    const stays = (key) => leaving.includes(key) || (isTop && INSTANCE_KEYS.includes(key));
    const bare = withNodeKeys(
      removeProps(section, (key) => !stays(key)),
      leaving,
    );
    return setAttrs(bare, {
      ...DECLARATION,
      groups: undefined,
      instance: isTop ? value : undefined,
    });
  });
  const rest = removeSections(reduced, (section) => {
    if (!touches(section) || declares(section)) return false;
    return section.tag === 'node' ? section.props.length === 0 : pathsIn(section).every(inside);
  });
  // Godot's editor drops what reaches into an instance, unless its children are editable.
  const reachesIn = (section) =>
    pathsIn(section).some((path) => inside(path) && path !== node.path);
  return { document: rest.sections.some(reachesIn) ? markEditable(rest, node.path) : rest };
}
