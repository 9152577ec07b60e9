// Where nodes are, worked out from their properties alone. `valueOf(node, key)` gives a Variant,
// stored or default, and nothing for a property that the node's class lacks.
import { mat2d } from 'gl-matrix';
import {
  IDENTITY_2D,
  IDENTITY_3D,
  compose2D,
  decompose2D,
  invert3D,
  multiply3D,
  tidy,
  wrapAngle,
} from './matrices.js';

export const SIDES = ['left', 'top', 'right', 'bottom'];
export const DEFAULT_WINDOW = [1152, 648];

/** 'node2d', 'control', 'node3d', 'layer' (a CanvasLayer), or null for a node with no transform. */
export function placementOf(node, valueOf) {
  const has = (key, type) => valueOf(node, key)?.type === type;
  if (!has('top_level', 'bool')) return has('follow_viewport_scale', 'float') ? 'layer' : null;
  if (has('transform', 'Transform3D')) return 'node3d';
  return has('anchor_left', 'float') ? 'control' : 'node2d';
}

const reader = (node, valueOf) => (key, fallback) => valueOf(node, key)?.value ?? fallback;

function anchorArea(node, parent, valueOf, windowSize) {
  const isFree = !parent || valueOf(node, 'top_level').value;
  const above = isFree ? null : placementOf(parent, valueOf);
  if (above === 'control') return controlRect(parent, valueOf, windowSize).slice(2);
  return above === 'node2d' ? [0, 0] : windowSize;
}

/** `[x, y, width, height]` by anchors and offsets. Containers and minimum sizes need the engine. */
export function controlRect(node, valueOf, windowSize = DEFAULT_WINDOW) {
  const read = reader(node, valueOf);
  const area = anchorArea(node, node.parent, valueOf, windowSize);
  const [left, top, right, bottom] = SIDES.map(
    (side, i) => read(`offset_${side}`, 0) + read(`anchor_${side}`, 0) * area[i % 2],
  );
  return [left, top, right - left, bottom - top];
}

/** A Transform2D or Transform3D as its numbers; null for a node with no transform. */
export function localTransform(node, valueOf, windowSize) {
  const placement = placementOf(node, valueOf);
  const read = reader(node, valueOf);
  if (!placement) return null;
  if (placement === 'node3d') return read('transform');
  const parts = { rotation: read('rotation'), scale: read('scale') };
  if (placement === 'layer') return compose2D({ ...parts, position: read('offset') });
  if (placement === 'node2d') {
    return compose2D({ ...parts, position: read('position'), skew: read('skew') });
  }
  const [x, y] = controlRect(node, valueOf, windowSize);
  const [pivotX, pivotY] = read('pivot_offset', [0, 0]);
  const turned = compose2D({ ...parts, position: [x + pivotX, y + pivotY] });
  return mat2d.translate([], turned, [-pivotX, -pivotY]);
}

/** The global transform that `node`'s own is relative to, were it a child of `parent`. */
export function parentTransform(node, parent, valueOf, windowSize) {
  const above = parent && !valueOf(node, 'top_level')?.value && placementOf(parent, valueOf);
  const placement = placementOf(node, valueOf);
  if (placement === 'node3d') {
    return above === 'node3d' ? globalTransform(parent, valueOf) : IDENTITY_3D;
  }
  if (placement === 'layer') return IDENTITY_2D;
  if (above === 'node2d' || above === 'control')
    return globalTransform(parent, valueOf, windowSize);
  let layer = parent;
  while (layer && placementOf(layer, valueOf) !== 'layer') layer = layer.parent;
  return layer ? localTransform(layer, valueOf) : IDENTITY_2D;
}

export const multiply = (a, b) => (a.length === 6 ? mat2d.multiply([], a, b) : multiply3D(a, b));

export const invert = (a) => (a.length === 6 ? mat2d.invert([], a) : invert3D(a));

export function globalTransform(node, valueOf, windowSize) {
  const local = localTransform(node, valueOf, windowSize);
  return local && multiply(parentTransform(node, node.parent, valueOf, windowSize), local);
}

const TYPE_BY_LENGTH = { 2: 'Vector2', 3: 'Vector3', 12: 'Transform3D' };
const isClose = (a, b) => Math.abs(a - b) <= 1e-6 * Math.max(1, Math.abs(a));

/**
 * `{ key: number | numbers }` as `[{ key, value }]`. A number that only arithmetic's noise tells
 * from the node's own keeps its digits, and a value with no other kind is left out.
 */
export function changesFor(node, numbers, valueOf) {
  return Object.entries(numbers).flatMap(([key, wanted]) => {
    const now = [valueOf(node, key)?.value].flat();
    const next = [wanted].flat().map((n, i) => (isClose(n, now[i]) ? now[i] : tidy(n)));
    if (next.every((n, i) => n === now[i])) return [];
    const type = TYPE_BY_LENGTH[next.length];
    return { key, value: type ? { type, value: next } : { type: 'float', value: next[0] } };
  });
}

function controlPlace(node, local, parent, valueOf, windowSize) {
  const read = reader(node, valueOf);
  const [, , width, height] = controlRect(node, valueOf, windowSize);
  const pivot = read('pivot_offset', [0, 0]);
  const [, , , , pivotX, pivotY] = mat2d.translate([], local, pivot);
  const [x, y] = [pivotX - pivot[0], pivotY - pivot[1]];
  const area = anchorArea(node, parent, valueOf, windowSize);
  return Object.fromEntries(
    [x, y, x + width, y + height].map((edge, i) => [
      `offset_${SIDES[i]}`,
      edge - read(`anchor_${SIDES[i]}`, 0) * area[i % 2],
    ]),
  );
}

/** The `[{ key, value }]` that give `node` the transform `global` as a child of `parent`. */
export function placeChanges(node, global, parent, valueOf, windowSize = DEFAULT_WINDOW) {
  const placement = placementOf(node, valueOf);
  if (!global || !placement || placement === 'layer') return [];
  const toLocal = invert(parentTransform(node, parent, valueOf, windowSize));
  if (!toLocal) return [];
  const local = multiply(toLocal, global);
  if (placement === 'node3d') return changesFor(node, { transform: local }, valueOf);

  const read = reader(node, valueOf);
  const { position, skew, ...parts } = decompose2D(local, { flipX: read('scale', [1])[0] < 0 });
  parts.rotation = wrapAngle(parts.rotation, read('rotation', 0));
  const numbers =
    placement === 'node2d'
      ? { position, ...parts, skew }
      : { ...controlPlace(node, local, parent, valueOf, windowSize), ...parts };
  return changesFor(node, numbers, valueOf);
}
