// Points and boxes of two or three dimensions alike. A box is its lowest corner, then its size.
import { vec2 } from 'gl-matrix';
import { apply3D } from './matrices.js';

export const add = (a, b) => a.map((n, i) => n + b[i]);
export const subtract = (a, b) => a.map((n, i) => n - b[i]);
export const times = (a, factor) => a.map((n) => n * factor);
export const dot = (a, b) => a.reduce((sum, n, i) => sum + n * b[i], 0);
export const lengthOf = (a) => Math.hypot(...a);
export const distance = (a, b) => lengthOf(subtract(a, b));
export const unit = (a) => times(a, 1 / (lengthOf(a) || 1));
export const along = (from, direction, length) => add(from, times(direction, length));
export const midpoint = (a, b) => times(add(a, b), 0.5);
export const angleOf = ([x, y]) => Math.atan2(y, x);
export const clamp = (n, low, high) => Math.min(Math.max(n, low), high);
export const snapTo = (n, step) => (step ? Math.round(n / step) * step : n);

export const transformPoint = (transform, point) =>
  transform.length === 6 ? vec2.transformMat2d([], point, transform) : apply3D(transform, point);

export const transformVector = (transform, vector) =>
  subtract(transformPoint(transform, vector), transformPoint(transform, times(vector, 0)));

function distanceToSegment(point, a, b) {
  const run = subtract(b, a);
  const part = clamp(dot(subtract(point, a), run) / (dot(run, run) || 1), 0, 1);
  return distance(point, along(a, run, part));
}

export const distanceToLine = (point, line) =>
  line.reduce(
    (least, end, i) => Math.min(least, distanceToSegment(point, line[Math.max(i - 1, 0)], end)),
    Infinity,
  );

export function isInPolygon([x, y], polygon) {
  const crossed = polygon.filter(([ax, ay], i) => {
    const [bx, by] = polygon[(i + 1) % polygon.length];
    return ay > y !== by > y && x < ax + ((y - ay) / (by - ay)) * (bx - ax);
  });
  return crossed.length % 2 === 1;
}

export const sizeOf = (box) => box.slice(box.length / 2);
export const centerOf = (box) => along(box.slice(0, box.length / 2), sizeOf(box), 0.5);

/** Bit `i` of a corner's index says whether it is at the far end of axis `i`. */
export function cornersOf(box) {
  const size = sizeOf(box);
  const cornerAt = (_, corner) => size.map((n, i) => box[i] + ((corner >> i) & 1) * n);
  return Array.from({ length: 2 ** size.length }, cornerAt);
}

/** Null for no points. One at infinity is none. */
export function boxAround(all) {
  const points = all.filter((point) => point.every(Number.isFinite));
  if (points.length === 0) return null;
  const extreme = (pick) => points.reduce((a, b) => a.map((n, i) => pick(n, b[i])));
  const low = extreme(Math.min);
  return [...low, ...subtract(extreme(Math.max), low)];
}
