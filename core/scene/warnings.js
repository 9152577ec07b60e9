import { referencesOf } from '../formats/resources.js';
import { fileName } from '../projects/res-paths.js';
import { scriptMisfit } from '../script/base-class.js';

// By class without its 2D or 3D: what a node does nothing without, and what it must be under.
const NEEDS_VALUE = {
  CollisionShape: ['shape', 'It has no shape. Give it one in the inspector.'],
  CollisionPolygon: ['polygon', 'It has no points. Give it a polygon in the inspector.'],
  ShapeCast: ['shape', 'It has no shape. Give it one in the inspector.'],
  AnimatedSprite: ['sprite_frames', 'It has no frames. Give it a SpriteFrames in the inspector.'],
  GPUParticles: ['process_material', 'It has no process material, so it emits nothing.'],
};
const NEEDS_PARENT = {
  CollisionShape: ['CollisionObject', 'an area or a physics body'],
  CollisionPolygon: ['CollisionObject', 'an area or a physics body'],
  PathFollow: ['Path', 'a path'],
  VehicleWheel: ['VehicleBody', 'a vehicle body'],
};
const HASH_COMMENT = /^[ \t]*#/m;

const isSet = (stored) =>
  !!stored && stored.value.type !== 'Nil' && stored.value.value?.length !== 0;

function* clashWarnings(node) {
  const { parent, name, foreign } = node;
  if (!foreign && parent?.base?.child(name)?.orphan === false) {
    yield `${parent.name} gets a child with this name from its own scene too. Rename this one.`;
  }
  const { lead = '', props = [] } = node.section ?? {};
  if (HASH_COMMENT.test(lead) || props.some((prop) => HASH_COMMENT.test(prop.lead + prop.trail))) {
    yield 'In the scene’s text it has a # comment, so Godot skips the next line. Write ; for #.';
  }
}

function* sourceWarnings(workspace, node) {
  const { catalog, classes } = workspace;
  const { tree, section, instance, anchor } = node;
  if (instance?.problem) yield instance.problem;
  // Under a scene that cannot be read, nothing tells whether an override has lost its node.
  if (node.orphan && (anchor.base || !anchor.instancePath)) {
    const source = fileName(anchor.instancePath ?? tree.path);
    yield `${source} no longer has this node. What was set on it or added under it is kept.`;
  }
  if (!classes.has(node.type)) {
    yield `The engine has no class ${node.type}. The node and its values are kept.`;
  }
  if (!section || !catalog.store.getState().ready) return;
  const misfit = node.scriptPath && scriptMisfit(workspace, node.scriptPath, section.attrs.type);
  if (misfit) yield misfit;
  const externals = referencesOf(section).filter(({ type }) => type === 'ExtResource');
  for (const path of new Set(externals.map((value) => tree.resourcePath(value)))) {
    const isTold = instance?.problem && path === instance.path;
    if (path && !catalog.get(path) && !isTold) yield `${path} is missing.`;
  }
}

function* setUpWarnings({ classes }, node) {
  const [, family, dimension] = /^(.*)([23]D)$/.exec(node.type) ?? [];
  const is = (other, base) => classes.inherits(other.type, base + dimension);
  const isShape = (child) => is(child, 'CollisionShape') || is(child, 'CollisionPolygon');
  if (is(node, 'CollisionObject') && !node.children.some(isShape)) {
    yield `It has no shape, so it collides with nothing. Add a CollisionShape${dimension} under it.`;
  }
  // The values of a foreign node may lie in a model, which only the engine reads.
  if (Object.hasOwn(NEEDS_VALUE, family) && !node.foreign) {
    const [key, warning] = NEEDS_VALUE[family];
    if (!isSet(node.stored(key))) yield warning;
  }
  if (Object.hasOwn(NEEDS_PARENT, family) && node.parent) {
    const [base, words] = NEEDS_PARENT[family];
    if (!is(node.parent, base)) yield `It works only as a direct child of ${words}.`;
  }
}

/** What is likely to be wrong with a node, in sentences. */
export const warningsOf = (workspace, node) => [
  ...clashWarnings(node),
  ...sourceWarnings(workspace, node),
  ...setUpWarnings(workspace, node),
];
