// What a camera should take in. Boxes are in the world.
import { isUnder } from '../scene/node-paths.js';
import { along, boxAround, cornersOf, lengthOf, sizeOf } from './points.js';

/** A 2D scene more windows across than this opens on one window of it. */
const MAX_WINDOWS = 3;
/** A 3D scene opens on this many metres at most, whatever sky or sea lies around it. */
const MAX_METRES = 150;
const GROUND = [-2, 0, -2, 4, 0, 4];

const pointsOf = ({ origin, lines, role }) =>
  role === 'camera' || lines.length === 0 ? [origin] : lines.flat();

/** The box around the subjects, given the stage's `extents` of what they draw. */
export function selectionBox(subjects, marks, extents) {
  const points = subjects.flatMap(({ node, pivot }, i) => {
    if (extents[i]) return cornersOf(extents[i]);
    return [pivot, ...marks.filter(({ path }) => isUnder(path, node.path)).flatMap(pointsOf)];
  });
  return boxAround(points);
}

/** The box that a scene opens on. `extent` is what the stage draws of it, if that is known. */
export function openingBox(mode, marks, extent, windowSize) {
  const shapes = marks.filter(({ role }) => !extent || (mode === '2d' && role === 'collision'));
  const box = boxAround([...(extent ? cornersOf(extent) : []), ...shapes.flatMap(pointsOf)]);
  const isEmpty = !box || lengthOf(sizeOf(box)) === 0;
  const camera = marks.find(({ role }) => role === 'camera');

  if (mode === '3d') {
    if (!isEmpty && lengthOf(sizeOf(box)) <= MAX_METRES) return box;
    const nodes = boxAround([...cornersOf(GROUND), ...marks.map(({ origin }) => origin)]);
    return isEmpty || lengthOf(sizeOf(nodes)) * 4 < lengthOf(sizeOf(box)) ? nodes : box;
  }
  const fits = (some) => some && sizeOf(some).every((n, i) => n <= windowSize[i] * MAX_WINDOWS);
  const level = boxAround(shapes.flatMap(pointsOf));
  if (!isEmpty && (fits(box) || (fits(level) && shapes.length > 1))) return fits(box) ? box : level;
  return [...(camera ? along(camera.origin, windowSize, -0.5) : [0, 0]), ...windowSize];
}
