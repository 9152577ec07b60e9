// The lines that the overlay draws for a node which the engine does not show, in the node's space.
import { subResourceOf } from '../formats/resources.js';
import { getProp } from '../formats/section.js';
import { NIL, partsOf } from '../formats/variant.js';
import { splitBuiltIn } from '../workspace/document-text.js';
import {
  arc,
  boxLines,
  capsuleLine,
  centeredBox,
  closed,
  curveLine,
  pointsOf,
  roundLines,
} from './outlines.js';
import { add, boxAround, times } from './points.js';
import { orDefault } from './scene-reader.js';

const BOUNDARY_LENGTH = 200;
const DRAG_CENTER = 1;

function hullLines(numbers) {
  const box = boxAround(pointsOf(numbers, 3));
  return box ? boxLines(box) : [];
}

const SHAPES = {
  RectangleShape2D: (read) => boxLines(centeredBox(read('size'))),
  CircleShape2D: (read) => [arc(read('radius'))],
  CapsuleShape2D: (read) => [capsuleLine(read('radius'), read('height'))],
  SegmentShape2D: (read) => [[read('a'), read('b')]],
  SeparationRayShape2D: (read) => [pointsOf([0, 0, 0, read('length')], 2)],
  ConvexPolygonShape2D: (read) => [closed(pointsOf(read('points'), 2))],
  ConcavePolygonShape2D: (read) => pointsOf(pointsOf(read('segments'), 2), 2),
  WorldBoundaryShape2D(read) {
    const [x, y] = times(read('normal'), BOUNDARY_LENGTH);
    const lines = pointsOf(pointsOf([y, -x, -y, x, 0, 0, x / 8, y / 8], 2), 2);
    return lines.map((line) => line.map((p) => add(p, times(read('normal'), read('distance')))));
  },
  BoxShape3D: (read) => boxLines(centeredBox(read('size'))),
  SphereShape3D: (read) => roundLines(arc(read('radius')), read('radius'), [0]),
  CapsuleShape3D(read) {
    const [radius, height] = [read('radius'), read('height')];
    const reach = height / 2 - radius;
    return roundLines(capsuleLine(radius, height), radius, [-reach, reach]);
  },
  CylinderShape3D(read) {
    const [radius, height] = [read('radius'), read('height')];
    const [profile] = boxLines(centeredBox([radius * 2, height]));
    return roundLines(profile, radius, [-height / 2, height / 2]);
  },
  ConvexPolygonShape3D: (read) => hullLines(read('points')),
  ConcavePolygonShape3D: (read) => hullLines(read('data')),
};

/** `{ path, type, section, valueOf(key) }` of a node's resource, if its text is at hand. */
export function resourceOf({ classes, documents }, node, key) {
  const stored = node.stored(key);
  const whole = stored?.tree.resourcePath(stored.value);
  if (!whole) return null;
  const [path, id] = splitBuiltIn(whole);
  const sections = documents.get(path)?.sections;
  const section = id
    ? subResourceOf(stored.tree.document, id)
    : sections?.find(({ tag }) => tag === 'resource');
  if (!section) return { path };
  const type = section.attrs.type ?? sections[0].attrs.type;
  const valueOf = (name) => orDefault(getProp(section, name), classes.defaultOf(type, name));
  return { path, type, section, valueOf };
}

/** A resource built into an instanced scene belongs to that scene, and is edited there. */
export function editableResourceOf(workspace, node, key) {
  const resource = resourceOf(workspace, node, key);
  return resource?.section?.tag === 'resource' || resource?.path === node.tree.path
    ? resource
    : null;
}

const shape = {
  role: 'collision',
  resource: 'shape',
  lines: (_, { type, valueOf }) =>
    Object.hasOwn(SHAPES, type) ? SHAPES[type]((key) => valueOf(key).value) : [],
};

const path = (dimension) => ({
  role: 'path',
  resource: 'curve',
  lines(_, { valueOf }) {
    const isPoints = ({ type }) => type === `PackedVector${dimension}Array`;
    const points = partsOf(valueOf('_data') ?? NIL)?.find(isPoints)?.value ?? [];
    return [curveLine(pointsOf(points, dimension), valueOf('closed')?.value)];
  },
});

const ray = {
  role: 'collision',
  lines: (read) => [[times(read('target_position'), 0), read('target_position')]],
};

const beam = { role: 'light', lines: () => [pointsOf([0, 0, 0, 0, 0, -1.5], 3)] };

/** By class: `{ role, resource?, lines(read, resource, windowSize) }`. */
export const FIGURES = new Map(
  Object.entries({
    CollisionShape2D: shape,
    CollisionShape3D: shape,
    CollisionPolygon2D: {
      role: 'collision',
      lines: (read) => [closed(pointsOf(read('polygon'), 2))],
    },
    Path2D: path(2),
    Path3D: path(3),
    RayCast2D: ray,
    RayCast3D: ray,
    ShapeCast2D: ray,
    ShapeCast3D: ray,
    DirectionalLight3D: beam,
    SpotLight3D: beam,
    Camera2D: {
      role: 'camera',
      lines(read, _, windowSize) {
        const size = windowSize.map((length, i) => length / (read('zoom')[i] || 1));
        const corner = times(size, read('anchor_mode') === DRAG_CENTER ? -0.5 : 0);
        return boxLines([...add(corner, read('offset')), ...size]);
      },
    },
    Camera3D: {
      role: 'camera',
      lines(read, _, [width, height]) {
        const tall = Math.min(Math.tan((read('fov') * Math.PI) / 360), 2);
        const [flat] = boxLines(centeredBox([(tall * width) / height, tall]));
        const rim = flat.map((corner) => [...corner, -0.5]);
        return [rim, ...rim.slice(1).map((corner) => [[0, 0, 0], corner])];
      },
    },
  }),
);
