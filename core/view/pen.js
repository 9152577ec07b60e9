import { arc } from './outlines.js';
import { add } from './points.js';

const round = (n) => Math.round(n * 10) / 10;

/** Gathers lines as SVG path text in screen points, one path for each role. */
export function createPen(view) {
  const paths = {};

  function screen(role, line) {
    let text = '';
    for (const [x, y] of line) {
      if (!Number.isFinite(x + y)) return;
      text += `${text ? 'L' : 'M'}${round(x)} ${round(y)}`;
    }
    paths[role] = (paths[role] ?? '') + text;
  }

  /** `line` is relative to the screen point `at`. */
  const stamp = (role, at, line) =>
    screen(
      role,
      line.map((point) => add(point, at)),
    );

  return {
    paths,
    screen,
    stamp,
    world: (role, line) => view.project(line).forEach((stretch) => screen(role, stretch)),
    disc: (role, at, radius) => stamp(role, at, arc(radius, 0, 2 * Math.PI, 16)),
  };
}
