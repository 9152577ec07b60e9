// The steps that turn the stage's copy of a document into its next version. Sections never change,
// so those that are the same object in both need no look.
import { changedSections } from '../../formats/document.js';
import { sameAttr } from '../../formats/header.js';
import { getProp } from '../../formats/section.js';
import { NIL } from '../../formats/variant.js';
import { sectionPath, splitNodePath } from '../../scene/node-paths.js';
import { declares } from '../../scene/scene-index.js';
import { descendants } from '../../scene/scene-tree.js';
import { SIDES } from '../../view/transforms.js';
import { encodeTable } from './scene-table.js';
import { hasAncestorIn, pairUp, topsOf } from './section-diff.js';
import { MAIN } from './section-encoder.js';

/** Among the steps, says that the edit cannot be made in place. */
const REBUILD = { do: 'rebuild' };

const IDLE_ATTRS = new Set(['index', 'unique_id', 'load_steps', 'format']);
const CLEARED_BY_NULL =
  /^(metadata|theme_override_\w+|shader_parameter|surface_material_override)\//;

// Setting one of these makes a Control work out those after it again, so they go together.
const LAYOUT_CAUSES = ['layout_mode', 'anchors_preset', ...SIDES.map((side) => `anchor_${side}`)];
const LAYOUT = [
  ...LAYOUT_CAUSES,
  ...SIDES.map((side) => `offset_${side}`),
  'grow_horizontal',
  'grow_vertical',
];

const haveSameAttrs = (a, b) =>
  a.attrs === b.attrs ||
  Object.keys({ ...a.attrs, ...b.attrs }).every(
    (key) => IDLE_ATTRS.has(key) || sameAttr(a.attrs[key], b.attrs[key]),
  );

function changedKeys(before, after) {
  const gone = new Map(before?.props.map(({ key, raw }) => [key, raw]));
  const changed = (after?.props ?? []).filter(({ key, raw }) => gone.get(key) !== raw);
  after?.props.forEach(({ key }) => gone.delete(key));
  return [...gone.keys(), ...changed.map(({ key }) => key)];
}

const clearedValue = (classes, type, key) =>
  CLEARED_BY_NULL.test(key) ? NIL : classes.defaultOf(type, key);

function resourceSteps({ path, classes, encoder }, [before, after]) {
  if (!after || after.tag === 'connection' || after.tag === 'editable') return [];
  if (before && !haveSameAttrs(before, after)) return REBUILD;
  if (after.tag !== 'sub_resource' && after.tag !== 'resource') return [];
  if (![before, after].some((section) => section && encoder.isBuilt(section))) return [];
  // Nodes hold copies of a resource that is local to the scene, and instances of a script.
  const type = encoder.typeOf(after);
  const isLocal = (section) => section && getProp(section, 'resource_local_to_scene')?.value;
  const isCopied = type === 'ViewportTexture' || isLocal(before) || isLocal(after);
  if (isCopied || classes.inherits(type, 'Script')) return REBUILD;
  if (!before) return { do: 'resources', file: path, resources: encoder.resources([after]) };

  const values = changedKeys(before, after).map((key) => [
    key,
    getProp(after, key) ?? clearedValue(classes, type, key),
  ]);
  const used = values.filter(([key]) => !encoder.isGameVariable(after, type, key));
  if (used.some(([key, value]) => !value || key === 'script')) return REBUILD;
  const props = used.flatMap(([key, value]) => encoder.pair(type, key, value));
  return { do: 'patch', file: path, id: after.attrs.id ?? MAIN, props };
}

function propertySteps({ tree, classes, encoder, encoderOf }, [before, after]) {
  const node = tree.nodeAt(sectionPath(after ?? before));
  if (!node) return [];
  let keys = changedKeys(before, after);
  const isRegrouped = !sameAttr(before?.attrs.groups, after?.attrs.groups);
  if (keys.includes('script') || isRegrouped) return REBUILD;
  keys = keys.filter((key) => !encoder.isGameVariable(after ?? before, node.type, key));
  if (keys.some((key) => LAYOUT_CAUSES.includes(key))) {
    keys = [...keys.filter((key) => !LAYOUT.includes(key)), ...LAYOUT];
  }
  const nodeKeys = after?.attrs.node_paths?.value ?? [];
  const props = keys.flatMap((key) => {
    const stored = node.stored(key);
    if (nodeKeys.includes(key)) return REBUILD;
    if (stored) return encoderOf(stored.tree).pair(node.type, key, stored.value);
    const value = clearedValue(classes, node.type, key);
    // A model's own resources are not in the tree, so only the model can give them back.
    const isUnknown = !value || (node.base && value.type === 'Nil' && !CLEARED_BY_NULL.test(key));
    if (isUnknown) return LAYOUT.includes(key) ? [] : REBUILD;
    return encoder.pair(node.type, key, value);
  });
  if (props.includes(REBUILD)) return REBUILD;
  return props.length > 0 ? { do: 'set', node: node.path, props } : [];
}

/** A branch hangs from a spare root, so that its top can be an instance like any other. */
function createStep({ encoder }, top) {
  const members = descendants(top).filter((node) => node.section);
  const records = members.map((node) => ({
    ...encoder.record(node.section),
    parent: node === top ? '.' : top.name + node.parent.path.slice(top.path.length),
    index: node !== top && node.parent.base ? node.parent.children.indexOf(node) : -1,
  }));
  const spare = { name: 'Branch', type: 'Node', props: [], nodeKeys: [], groups: [] };
  return { do: 'create', parent: top.parent.path, table: encodeTable([spare, ...records]) };
}

/** The parents whose children stand in another order than before. */
function reorderedParents(stretch, pairs) {
  const ids = (sections) => new Set(sections.map(({ id }) => id));
  const kept = (sections, others) => sections.filter((s) => s.tag === 'node' && others.has(s.id));
  const old = kept(stretch.before, ids(stretch.after));
  const moved = kept(stretch.after, ids(stretch.before)).filter(({ id }, i) => id !== old[i].id);
  const placed = pairs.filter(([a, b]) => a && b && a.attrs.index !== b.attrs.index);
  return [...moved, ...placed.map(([, b]) => b)].map((s) => splitNodePath(sectionPath(s))[0]);
}

function nodeSteps(context, stretch, pairs) {
  const { tree } = context;
  const isReplaced = ([a, b]) => (a && b ? !haveSameAttrs(a, b) : declares(a ?? b));
  const replaced = pairs.filter(isReplaced);
  const pathsOf = (side) =>
    new Set(replaced.filter((p) => p[side] && declares(p[side])).map((p) => sectionPath(p[side])));
  const [freed, made] = [pathsOf(0), pathsOf(1)];
  const tops = topsOf(made).map((path) => tree.nodeAt(path));
  if (freed.has('.') || made.has('.') || tops.includes(undefined)) return [REBUILD];

  const isMade = (path) => made.has(path) || hasAncestorIn(made, path);
  const parents = new Set([
    ...reorderedParents(stretch, pairs),
    ...tops.filter((top) => top.parent.children.at(-1) !== top).map((top) => top.parent.path),
  ]);
  return [
    ...topsOf(freed).map((node) => ({ do: 'free', node })),
    ...tops.map((top) => createStep(context, top)),
    ...pairs
      .filter(([a, b]) => (b || !declares(a)) && !isMade(sectionPath(b ?? a)))
      .flatMap((pair) => propertySteps(context, pair)),
    ...Array.from(parents, (parent) => {
      const names = tree.nodeAt(parent)?.children.map(({ name }) => name) ?? [];
      return { do: 'order', parent, names };
    }),
  ];
}

/**
 * `{ steps, hasNodeSteps }`, or null if the file must be sent whole. `context` is `{ path, classes,
 * encoder, encoderOf(tree), tree }`, with a tree only for the scene on show.
 */
export function editSteps(context, before, after) {
  if (!before.sections || !after.sections) return null;
  const stretch = changedSections(before, after);
  const pairs = pairUp(stretch);
  const isNode = ([a, b]) => (b ?? a).tag === 'node';
  const hasNodeSteps = [...stretch.before, ...stretch.after].some(({ tag }) => tag === 'node');
  if (hasNodeSteps && !context.tree?.root) return null;
  const steps = [
    ...pairs.filter((pair) => !isNode(pair)).flatMap((pair) => resourceSteps(context, pair)),
    ...(hasNodeSteps ? nodeSteps(context, stretch, pairs.filter(isNode)) : []),
  ];
  return steps.includes(REBUILD) ? null : { steps, hasNodeSteps };
}
