import { arc } from './outlines.js';
import { add } from './points.js';

const round = (n) => Math.round(n * 10) / 10;

/** Gathers lines as SVG path text in screen points, one path for each role. */
export function createPen(view) {
  const paths = {};
  const write = (role, text) => (paths[role] = (paths[role] ?? '') + text);

  function screen(role, line) {
    let text = '';
    for (let i = 0; i < line.length; i++) {
      if (!Number.isFinite(line[i][0] + line[i][1])) return;
      text += `${i ? 'L' : 'M'}${round(line[i][0])} ${round(line[i][1])}`;
    }
    write(role, text);
  }

  /** `line` is relative to the screen point `at`. */
  function stamp(role, at, line) {
    const placed = line.map((point) => add(point, at));
    screen(role, placed);
  }

  return {
    paths,
    screen,
    stamp,
    world: (role, line) => view.project(line).forEach((stretch) => screen(role, stretch)),
    disc: (role, at, radius) => stamp(role, at, arc(radius, 0, 2 * Math.PI, 16)),
    /** `strokes` is relative SVG path text. */
    sign: (role, at, strokes) =>
      write(role, `M${Math.round(at[0])} ${Math.round(at[1])}${strokes}`),
  };
}
