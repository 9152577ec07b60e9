// The drags of drags-2d.js, for Node3D.
import { vec3 } from 'gl-matrix';
import { describeAngle, describeNumbers, dragScale, snapAngle, trackTurn } from './drag-amounts.js';
import { RING_3D } from './handles.js';
import {
  applyBasis,
  basisAround,
  columnOf,
  decomposeBasis,
  invert3D,
  multiplyBases,
  originOf,
  rotationOf,
  scaleBasis,
} from './matrices.js';
import { add, along, distance, dot, snapTo, subtract, times, unit } from './points.js';

const UP = [0, 1, 0];
const FREE_STEP = 0.001;
// Seen flatter than this, the ground would fling a node far away for a small move of the finger.
const MIN_GROUND_SLOPE = 0.2;
const MIN_DIAL_SLOPE = 0.35;
const MAX_DISTANCE_GAIN = 8;

/** Where a ray meets a plane; null where it runs along it or away from it. */
export function meetPlane({ from, direction }, point, normal) {
  const length = dot(subtract(point, from), normal) / dot(direction, normal);
  return length > 0 && Number.isFinite(length) ? along(from, direction, length) : null;
}

/** Along the handle's axis; without one, over the ground, or across a view from the side. */
function move({ subjects, handle: { direction: axis }, from, view, step }) {
  const origin = originOf(subjects[0].global);
  const ray = view.rayAt(from);
  const sight = ray.direction;
  const depth = dot(subtract(origin, ray.from), sight);
  const held = along(ray.from, sight, depth > view.lens.near ? depth : view.camera.distance);
  const free = Math.abs(sight[1]) > MIN_GROUND_SLOPE ? UP : columnOf(view.lens.transform, 2);
  const normal = axis ? along(sight, axis, -dot(sight, axis)) : free;
  let moved = [0, 0, 0];

  return (point) => {
    const met = meetPlane(view.rayAt(point), held, normal);
    if (met && distance(met, ray.from) < distance(held, ray.from) * MAX_DISTANCE_GAIN) {
      moved = axis ? times(axis, dot(subtract(met, held), axis)) : subtract(met, held);
    }
    const by = moved.map((n, i) =>
      Math.abs(n) < 1e-6 ? 0 : snapTo(origin[i] + n, step || FREE_STEP) - origin[i],
    );
    const numbers = subjects.map(({ read, parent }) => {
      const position = add(originOf(read('transform')), applyBasis(invert3D(parent), by));
      return { transform: [...read('transform').slice(0, 9), ...position] };
    });
    return { numbers, readout: describeNumbers(originOf(numbers[0].transform)) };
  };
}

/** A ring that faces the eye is turned like a dial, and one seen edge on is rolled. */
function trackRing(axis, isRing, pivot, from, view) {
  const center = view.toScreen(pivot) ?? from;
  const sight = view.rayAt(center).direction;
  const inRing = (point) => {
    const met = meetPlane(view.rayAt(point), pivot, axis);
    return met && [1, 2].map((next) => subtract(met, pivot)[(axis.indexOf(1) + next) % 3]);
  };
  if (isRing && Math.abs(dot(axis, sight)) > MIN_DIAL_SLOPE && inRing(from)) {
    const turnTo = trackTurn([0, 0], inRing(from));
    let held = inRing(from);
    return (point) => turnTo((held = inRing(point) ?? held));
  }
  const [x, y] = applyBasis(invert3D(view.lens.transform), vec3.cross([], sight, axis));
  const rolling = Math.hypot(x, y) > 0.01 ? unit([x, -y]) : [1, 0];
  return (point) => dot(subtract(point, from), rolling) / RING_3D;
}

function rotate({ subjects, handle, from, view, step }) {
  const axis = handle.direction ?? UP;
  const turnTo = trackRing(axis, Boolean(handle.line), subjects[0].pivot, from, view);
  return (point) => {
    const angle = snapAngle(turnTo(point), step);
    const numbers = subjects.map(({ read, parent }) => {
      const inParent = applyBasis(invert3D([...rotationOf(parent), 0, 0, 0]), axis);
      const turned = multiplyBases(basisAround(inParent, angle), read('transform'));
      return { transform: [...turned, ...originOf(read('transform'))] };
    });
    return { numbers, readout: describeAngle(angle) };
  };
}

function scale({ subjects, handle, from, step }) {
  return (point) => {
    const numbers = subjects.map(({ read }) => {
      const before = decomposeBasis(read('transform')).scale;
      const factors = dragScale(before, handle, from, point, step).map(
        (n, i) => n / (before[i] || 1),
      );
      return {
        transform: [...scaleBasis(read('transform'), factors), ...originOf(read('transform'))],
      };
    });
    return { numbers, readout: `× ${describeNumbers(decomposeBasis(numbers[0].transform).scale)}` };
  };
}

export const DRAGS_3D = { move, rotate, scale };
