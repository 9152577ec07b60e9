// The handles of the selected node, in screen points. A handle is `{ id, action, look, ... }` with
// a point `at` or a `line`. A subject is a selected node as subjects.js describes it.
import { IDENTITY_3D, columnOf, originOf } from './matrices.js';
import { arc } from './outlines.js';
import { pointHandles } from './point-handles.js';
import {
  add,
  along,
  centerOf,
  distance,
  distanceToLine,
  dot,
  lengthOf,
  sizeOf,
  subtract,
  times,
  transformPoint,
  unit,
} from './points.js';

/** Half of a finger-sized target. */
export const REACH = 22;
const ARM = 62;
export const RING_3D = 68;

const AXIS_NAMES = ['x', 'y', 'z'];
const SIDES = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => [x, y])).filter(([x, y]) => x || y);
// Size handles stand off the box, so that a small node can still be dragged by its middle.
const SIZE_GAP = 10;
const MIN_HALF_SPAN = 34;

const axisOf2D = (transform, axis) => transform.slice(axis * 2, axis * 2 + 2);

function sizeHandles({ global, sizing }, view) {
  const center = view.toScreen(transformPoint(global, centerOf(sizing.box)));
  const halves = sizeOf(sizing.box).map((length, axis) => {
    const direction = axisOf2D(global, axis);
    const half = (length * lengthOf(direction) * view.scaleAt()) / 2;
    return times(unit(direction), Math.max(half + SIZE_GAP, MIN_HALF_SPAN));
  });
  const fits = ([x, y]) => {
    if (sizing.isRound) return !(x && y);
    return (x && y) || lengthOf(halves[x ? 1 : 0]) >= 2 * REACH;
  };
  return SIDES.filter(fits).map((side) => ({
    id: `size ${side}`,
    action: 'size',
    look: 'dot',
    side,
    at: along(along(center, halves[0], side[0]), halves[1], side[1]),
  }));
}

const armHandle = (action, axis, from, at, direction) => ({
  id: `${action} ${AXIS_NAMES[axis]}`,
  action,
  look: action === 'move' ? 'arrow' : 'block',
  color: AXIS_NAMES[axis],
  axis,
  direction,
  from,
  at,
});

function handles2D(subject, tool, view, origin) {
  if (tool === 'rotate') {
    const line = arc(ARM, 0, 2 * Math.PI, 48).map((point) => add(point, origin));
    const at = along(origin, unit(axisOf2D(subject.global, 0)), ARM);
    return [{ id: 'rotate', action: 'rotate', look: 'ring', color: 'z', line, at }];
  }
  if (tool === 'move' && subject.sizing) return sizeHandles(subject, view);
  const points = tool === 'move' && subject.chain ? pointHandles(subject.chain, view) : [];
  if (points.length > 1) return points;
  const arms = [0, 1].map((axis) => {
    const direction = tool === 'move' ? [1 - axis, axis] : unit(axisOf2D(subject.global, axis));
    return armHandle(tool, axis, origin, along(origin, direction, ARM), direction);
  });
  return [...arms, ...points];
}

function handles3D(subject, tool, view, origin) {
  const center = originOf(subject.global);
  const arm = ARM / view.scaleAt(center);
  const sight = view.rayAt(origin).direction;
  const worldAxis = (axis) => columnOf(IDENTITY_3D, axis % 3);

  return AXIS_NAMES.flatMap((color, axis) => {
    const direction = tool === 'scale' ? unit(columnOf(subject.global, axis)) : worldAxis(axis);
    const facing = Math.abs(dot(direction, sight));
    const inPlane = ([u, v]) =>
      along(along(center, worldAxis(axis + 1), u), worldAxis(axis + 2), v);

    if (tool === 'rotate') {
      // Only the near half of a slanted ring is shown, so that three rings stay apart.
      const nearest = Math.atan2(
        -dot(sight, worldAxis(axis + 2)),
        -dot(sight, worldAxis(axis + 1)),
      );
      const turn = facing > 0.9 ? 2 * Math.PI : 1.1 * Math.PI;
      const [line] = view.project(
        arc((arm * RING_3D) / ARM, nearest - turn / 2, turn, 32).map(inPlane),
      );
      const ring = { id: `rotate ${color}`, action: tool, look: 'ring', color, direction, line };
      return line ? [ring] : [];
    }

    // An axis that points at the eye cannot be dragged along; the others keep a usable length.
    const tip = view.toScreen(along(center, direction, arm));
    if (!tip || facing > 0.97) return [];
    const heading = subtract(tip, origin);
    const at = along(origin, unit(heading), Math.max(lengthOf(heading), ARM * 0.8));
    return [armHandle(tool, axis, origin, at, direction)];
  });
}

export function handlesOf(subject, tool, view) {
  const origin = subject && !subject.refusal && view.toScreen(subject.pivot);
  if (!origin) return [];
  const handles = (view.mode === '2d' ? handles2D : handles3D)(subject, tool, view, origin);
  const hasCenter = tool !== 'rotate' && handles[0]?.look !== 'dot';
  return hasCenter ? [...handles, { id: tool, action: tool, look: 'center', at: origin }] : handles;
}

export function handleAt(handles, point) {
  const gapTo = ({ line, at }) => (line ? distanceToLine(point, line) : distance(point, at));
  const near = handles.filter((handle) => gapTo(handle) <= REACH);
  return near.sort((a, b) => gapTo(a) - gapTo(b))[0];
}
