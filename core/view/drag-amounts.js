// How far a drag on the screen turns or scales, in 2D and 3D alike.
import { wrapAngle } from './matrices.js';
import { angleOf, dot, snapTo, subtract } from './points.js';

const ANGLE_STEP = Math.PI / 12;
const FREE_ANGLE_STEP = Math.PI / 1800;
const SCALE_STEP = 0.1;
const FREE_SCALE_STEP = 0.001;
const POINTS_TO_DOUBLE = 90;

export const snapAngle = (angle, isSnapping) =>
  snapTo(angle, isSnapping ? ANGLE_STEP : FREE_ANGLE_STEP);

/** Gives the angle that a point has gone around `center`, whole turns included. */
export function trackTurn(center, from) {
  const start = angleOf(subtract(from, center));
  let turn = 0;
  return (point) => (turn = wrapAngle(angleOf(subtract(point, center)) - start, turn));
}

/** `scale` after a drag: along the handle's axis if it has one, else evenly. Never zero. */
export function dragScale(scale, handle, from, point, isSnapping) {
  const moved = subtract(point, from);
  const arm = handle.from && subtract(handle.at, handle.from);
  const factor = arm
    ? 1 + dot(moved, arm) / dot(arm, arm)
    : 2 ** ((moved[0] - moved[1]) / POINTS_TO_DOUBLE);
  const leading = scale[handle.axis ?? 0] || 1;
  const step = isSnapping ? SCALE_STEP : Math.min(FREE_SCALE_STEP, Math.abs(leading) / 100);
  const snapped = (snapTo(leading * factor, step) || Math.sign(leading) * step) / leading;
  return scale.map((n, axis) => (axis === (handle.axis ?? axis) ? (n || 1) * snapped : n));
}

export const describeNumbers = (numbers, separator = ', ') =>
  numbers.map((n) => Number(n.toFixed(2))).join(separator);

export const describeAngle = (angle) => `${Number(((angle * 180) / Math.PI).toFixed(1))}°`;
