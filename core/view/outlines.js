// Shapes as lists of lines, a line being a list of points.
import { add, cornersOf, times } from './points.js';

const CIRCLE_STEPS = 24;
const CURVE_STEPS = 10;

export function arc(radius, from = 0, turn = 2 * Math.PI, steps = CIRCLE_STEPS) {
  return Array.from({ length: steps + 1 }, (_, step) => {
    const angle = from + (turn * step) / steps;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
}

export const closed = (line) => (line.length > 0 ? [...line, line[0]] : line);

export const centeredBox = (size) => [...times(size, -0.5), ...size];

/** Flat numbers as points of `dimension` numbers each. */
export const pointsOf = (numbers, dimension) =>
  Array.from({ length: Math.floor(numbers.length / dimension) }, (_, i) =>
    Array.from(numbers.slice(i * dimension, (i + 1) * dimension)),
  );

export function boxLines(box) {
  const corners = cornersOf(box);
  const routes = corners.length === 4 ? ['01320'] : ['0132045764', '15', '26', '37'];
  return routes.map((route) => [...route].map((index) => corners[index]));
}

export function capsuleLine(radius, height) {
  const reach = Math.max(height / 2 - radius, 0);
  const cap = (from, y) => arc(radius, from, Math.PI, CIRCLE_STEPS / 2).map((p) => add(p, [0, y]));
  return closed([...cap(0, reach), ...cap(Math.PI, -reach)]);
}

/** A body that is round about Y: its 2D `profile` from two sides, and a ring at each height. */
export const roundLines = (profile, radius, heights) => [
  profile.map(([x, y]) => [x, y, 0]),
  profile.map(([z, y]) => [0, y, z]),
  ...heights.map((y) => arc(radius).map(([x, z]) => [x, y, z])),
];

/** A Curve2D or Curve3D stores three vectors a point: the handles in and out, and the position. */
export function curveLine(vectors, isClosed) {
  const stops = pointsOf(vectors, 3);
  return (isClosed ? closed(stops) : stops).flatMap(([handleIn, , end], i, all) => {
    if (i === 0) return [end];
    const [, handleOut, start] = all[i - 1];
    const controls = [start, add(start, handleOut), add(end, handleIn), end];
    return Array.from({ length: CURVE_STEPS }, (_, step) => {
      const t = (step + 1) / CURVE_STEPS;
      const weights = [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t * t * (1 - t), t ** 3];
      return controls.map((control, k) => times(control, weights[k])).reduce(add);
    });
  });
}
