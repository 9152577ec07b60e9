import { mapSections } from '../formats/document.js';
import { getProp, hasNodePaths, mapSection, setProp, withParent } from '../formats/section.js';
import { mapVariant, variant, visitVariant } from '../formats/variant.js';
import { nodeKeysOf, withNodeKeys } from './instance-edits.js';
import { sectionPath } from './node-paths.js';
import { withPaths } from './node-sections.js';
import { targetPath } from './relocation.js';

const PARENT = variant('NodePath', '..');

/** The property that names the node from which an animating or replicating node's paths start. */
function startKeyOf(classes, type) {
  if (classes.inherits(type, 'AnimationMixer')) return 'root_node';
  return classes.inherits(type, 'MultiplayerSynchronizer') ? 'root_path' : null;
}

/** The path from which the tracks of a node's animations and its other resources start. */
export function trackStartOf(classes, node) {
  const key = startKeyOf(classes, node.type);
  return key ? targetPath(node.tree, node.path, node.stored(key)?.value ?? PARENT) : node.path;
}

/** The property that names a node's parent where no file stores it. */
function parentKeyOf(classes, { type, parent }) {
  const is = (base) => classes.inherits(type, base);
  if (is('MeshInstance3D')) return classes.inherits(parent?.type, 'Skeleton3D') && 'skeleton';
  const enables = is('VisibleOnScreenEnabler2D') || is('VisibleOnScreenEnabler3D');
  return enables ? 'enable_node_path' : startKeyOf(classes, type);
}

/**
 * A NodePath that is written from the node at `from`, repaired; any other value as it is. `isPath`
 * is for the few places where Godot stores one as a String.
 */
export function repairPath(relocation, from, value, isPath = false) {
  const holdsPath = value.type === 'NodePath' || (isPath && value.type === 'String');
  const text = holdsPath && relocation.mapNodePath(value.value, from);
  return !text || text === value.value ? value : variant(value.type, text);
}

/** `[key, value]` for what a scene's root stores about nodes outside that scene. */
function outwardValues(root) {
  return [...(root?.properties ?? [])].filter(([, whole]) => {
    let outward = false;
    visitVariant(
      whole,
      (part) => (outward ||= part.type === 'NodePath' && part.value.startsWith('..')),
    );
    return outward;
  });
}

const exportsNode = (node, key) =>
  !!node && (nodeKeysOf(node.section).includes(key) || exportsNode(node.base, key));

/** The scene with its nodes, connections and NodePaths where the relocation puts them. */
export function repairNodes(classes, relocation, document) {
  const { tree, moves, mapPath } = relocation;
  const movedNames = new Set([...moves.keys()].map((path) => tree.nodeAt(path)?.name));
  const outward = new Map(
    [...tree.instances]
      .map(([id, to]) => [id, outwardValues(to.tree?.root)])
      .filter(([, values]) => values.length > 0),
  );

  function repairValues(section) {
    const node = tree.nodeAt(sectionPath(section));
    const own = (value) => repairPath(relocation, node.path, value);
    const skeleton = node.type === 'Polygon2D' && node.stored('skeleton')?.value;
    let next = mapSection(section, skeleton ? '"' : 'NodePath', (value, key) => {
      if (key === 'bones' && skeleton) {
        return repairPath(relocation, targetPath(tree, node.path, skeleton), value, true);
      }
      const isTrack = key === 'root_motion_track';
      return isTrack ? repairPath(relocation, trackStartOf(classes, node), value) : own(value);
    });

    // A value that this file does not store may have to be stored from now on.
    const parentKey = parentKeyOf(classes, node);
    const unstored = [
      ...(outward.get(section.attrs.instance?.value) ?? []),
      ...(parentKey && !node.foreign && !node.stored(parentKey) ? [[parentKey, PARENT]] : []),
    ];
    for (const [key, value] of unstored) {
      const repaired = mapVariant(value, own);
      if (repaired === value || getProp(section, key)) continue;
      next = setProp(next, key, repaired);
      if (exportsNode(node.base, key)) next = withNodeKeys(next, [...nodeKeysOf(next), key]);
    }
    return next;
  }

  let lastParent;
  let moved;
  return mapSections(document, (section) => {
    if (section.tag !== 'node') return withPaths(section, mapPath);
    const { name, parent, instance } = section.attrs;
    const isPlain =
      parent !== undefined &&
      !movedNames.has(name) &&
      !(instance && outward.has(instance.value)) &&
      !hasNodePaths(section);
    if (!isPlain) return withPaths(repairValues(section), mapPath);
    // Most nodes of a large scene only follow their parent.
    if (parent !== lastParent) moved = mapPath((lastParent = parent));
    return moved === parent ? section : withParent(section, moved);
  });
}
