// A Curve's linear tangent points at its neighbour. The engine works that out only as a point is
// moved, and on load takes the slope that the file states.
import { sameVariant, variant } from '../../formats/variant.js';
import { tidy } from '../../view/matrices.js';
import { sameValue } from '../values/convert.js';

const MODE = { free: 0, linear: 1 };
const SIDES = { left: -1, right: 1 };

function slopeBetween(a, b) {
  const [[ax, ay], [bx, by]] = [a['/position'].value, b['/position'].value];
  return variant('float', ax === bx ? 0 : tidy((by - ay) / (bx - ax)));
}

/** The `points` that an edit made of `old`, with the linear tangents that it touched aimed again. */
export function withLinearTangents(points, old) {
  const isAt = (a, b) => sameVariant(a?.['/position'], b?.['/position']);
  return points.map((point, index) => {
    const next = { ...point };
    for (const [side, step] of Object.entries(SIDES)) {
      const [mode, tangent] = [`/${side}_mode`, `/${side}_tangent`];
      const neighbour = points[index + step];
      if (point[mode].value !== MODE.linear || !neighbour) continue;
      const was = old.findIndex((other) => isAt(other, point));
      const isAsBefore = old[was]?.[mode].value === MODE.linear && isAt(old[was + step], neighbour);
      if (!isAsBefore) next[tangent] = slopeBetween(point, neighbour);
      else if (!sameValue(old[was][tangent], point[tangent]))
        next[mode] = variant('int', MODE.free);
    }
    return next;
  });
}
