import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  IDENTITY_3D,
  compose2D,
  composeBasis,
  decompose2D,
  decomposeBasis,
} from '../../../core/view/matrices.js';
import { controlRect, globalTransform, placeChanges } from '../../../core/view/transforms.js';

const SEEDED = { seed: 8, numRuns: 200 };
const CANVAS = { top_level: false, rotation: 0, scale: [1, 1] };
const EDGES = ['left', 'top', 'right', 'bottom'].flatMap((s) => [`anchor_${s}`, `offset_${s}`]);
const DEFAULTS = {
  Node: {},
  Node2D: { ...CANVAS, position: [0, 0], skew: 0 },
  Control: { ...CANVAS, pivot_offset: [0, 0], ...Object.fromEntries(EDGES.map((k) => [k, 0])) },
  CanvasLayer: { follow_viewport_scale: 1, offset: [0, 0], rotation: 0, scale: [1, 1] },
  Node3D: { top_level: false, transform: IDENTITY_3D },
};

function valueOf(node, key) {
  const value = node.props[key] ?? DEFAULTS[node.type][key];
  if (value === undefined) return undefined;
  if (Array.isArray(value)) return { type: value.length === 2 ? 'Vector2' : 'Transform3D', value };
  return { type: typeof value === 'boolean' ? 'bool' : 'float', value };
}

const node = (type, props = {}, parent = null) => ({ type, props, parent });

function reparent(child, parent) {
  const changes = placeChanges(child, globalTransform(child, valueOf), parent, valueOf);
  const changed = Object.fromEntries(changes.map(({ key, value }) => [key, value.value]));
  return { changed, moved: node(child.type, { ...child.props, ...changed }, parent) };
}

function assertClose(actual, expected, within = 1e-6) {
  const isClose = expected.every((n, i) => Math.abs(n - actual[i]) <= within);
  assert.ok(isClose, `${actual} is not ${expected}`);
}

const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const angle = fc.oneof(between(-3, 3), fc.constantFrom(0, Math.PI / 2, -Math.PI / 2, Math.PI));
const factor = fc.oneof(between(0.25, 4), between(-4, -0.25));
const many = (value, length) => fc.array(value, { minLength: length, maxLength: length });
const parts2D = fc.record({
  position: many(between(-99, 99), 2),
  rotation: angle,
  scale: many(factor, 2),
  skew: between(-1, 1),
});
const parts3D = fc.record({
  position: many(between(-99, 99), 3),
  rotation: many(angle, 3),
  scale: many(factor, 3),
});

test('a Transform2D survives being taken apart', () => {
  const property = fc.property(parts2D, fc.boolean(), (parts, flipX) => {
    assertClose(compose2D(decompose2D(compose2D(parts), { flipX })), compose2D(parts));
  });
  fc.assert(property, SEEDED);
});

test('a Basis survives being taken apart in every Euler order', () => {
  const property = fc.property(parts3D, fc.nat(5), (parts, order) => {
    const basis = composeBasis(parts, order);
    assertClose(composeBasis(decomposeBasis(basis, order), order), basis);
  });
  fc.assert(property, SEEDED);
});

test('a quarter turn about Y is written as Godot writes it', () => {
  assertClose(composeBasis({ rotation: [0, Math.PI / 2, 0] }), [0, 0, 1, 0, 1, 0, -1, 0, 0]);
});

test('a turn about one axis reads as one angle, also with an axis scaled to nothing', () => {
  assertClose(decomposeBasis(composeBasis({ rotation: [2, 0, 0] })).rotation, [2, 0, 0]);
  const flat = composeBasis({ rotation: [0, 1, 0], scale: [0, 1, 1] });
  assertClose(decomposeBasis(flat).rotation, [0, 1, 0]);
});

test('a node under a turned and scaled parent gets round numbers', () => {
  const cart = node('Node2D', { position: [20, 10], rotation: 1.5707964, scale: [2, 2] });
  assert.deepEqual(reparent(node('Node2D', { position: [100, 50] }), cart).changed, {
    position: [20, -40],
    rotation: -1.5707964,
    scale: [0.5, 0.5],
  });
});

test('a mirrored node that only shifts keeps its scale and rotation', () => {
  const sprite = node('Node2D', { scale: [-1, 1], rotation: 7 });
  const { changed } = reparent(sprite, node('Node2D', { position: [5, 0] }));
  assert.deepEqual(changed, { position: [-5, 0] });
});

test('reparenting keeps any global transform', () => {
  const nodes2D = parts2D.map((parts) => node('Node2D', parts));
  const nodes3D = parts3D.map((parts) =>
    node('Node3D', { transform: [...composeBasis(parts), ...parts.position] }),
  );
  const property = fc.property(fc.oneof(many(nodes2D, 3), many(nodes3D, 3)), ([own, from, to]) => {
    const child = { ...own, parent: from };
    const after = globalTransform(reparent(child, to).moved, valueOf);
    assertClose(after, globalTransform(child, valueOf), 2e-3);
  });
  fc.assert(property, SEEDED);
});

test('a plain Node and top_level cut the chain, but not the canvas layer', () => {
  const layer = node('CanvasLayer', { offset: [0, 7] }, node('Node2D', { position: [500, 0] }));
  const parent = node('Node2D', { position: [100, 0] }, layer);
  const originOf = (...args) => globalTransform(node('Node2D', ...args), valueOf).slice(4);
  assert.deepEqual(originOf({}, parent), [100, 7]);
  assert.deepEqual(originOf({}, node('Node', {}, parent)), [0, 7]);
  assert.deepEqual(originOf({ top_level: true }, parent), [0, 7]);
});

test('an anchored Control keeps its place and size in a parent of another size', () => {
  const panel = node('Control', { offset_left: 100, offset_right: 300, offset_bottom: 50 });
  const label = node('Control', { anchor_left: 1, anchor_right: 1, offset_left: -52 });
  assert.deepEqual(controlRect(reparent(label, panel).moved, valueOf), [1000, 0, 52, 0]);
});

test('nothing changes for a plain Node, or under a parent with no size', () => {
  assert.deepEqual(reparent(node('Node'), node('Node2D', { position: [1, 1] })).changed, {});
  assert.deepEqual(reparent(node('Node2D'), node('Node2D', { scale: [0, 0] })).changed, {});
});
