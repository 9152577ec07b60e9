// What a camera should take in. Boxes are in the world.
import { isUnder } from '../scene/node-paths.js';
import { along, boxAround, centerOf, cornersOf, lengthOf, sizeOf, times } from './points.js';

/** A 2D scene more windows across than this opens on one window of it. */
const MAX_WINDOWS = 3;
/** A 3D scene larger than this may be mostly sky or sea, and then opens on its nodes. */
const MAX_METRES = 150;
const LEVEL_METRES = 25;
const LEVEL_SHARE = 0.65;
const GROUND = [-2, 0, -2, 4, 0, 4];

const pointsOf = ({ origin, lines, role }) =>
  role === 'camera' || lines.length === 0 ? [origin] : lines.flat();

/** The box around the nodes at `paths`, given the stage's `extents` of what they draw; or null. */
export function selectionBox(paths, { marks, subjects }, extents) {
  const points = paths.flatMap((top, i) => {
    if (extents[i]) return cornersOf(extents[i]);
    const pivots = subjects.filter(({ node }) => node.path === top).map(({ pivot }) => pivot);
    return [...pivots, ...marks.filter(({ path }) => isUnder(path, top)).flatMap(pointsOf)];
  });
  return boxAround(points);
}

/** The corners of a level's box are mostly air. */
function middleOf(box) {
  const size = times(sizeOf(box), lengthOf(sizeOf(box)) > LEVEL_METRES ? LEVEL_SHARE : 1);
  return [...along(centerOf(box), size, -0.5), ...size];
}

/** The box that a scene opens on. `extent` is what the stage draws of it, if that is known. */
export function openingBox(mode, marks, extent, windowSize) {
  const shapes = marks.filter(({ role }) => !extent || (mode === '2d' && role === 'collision'));
  const box = boxAround([...(extent ? cornersOf(extent) : []), ...shapes.flatMap(pointsOf)]);
  const isEmpty = !box || lengthOf(sizeOf(box)) === 0;
  const camera = marks.find(({ role }) => role === 'camera');

  if (mode === '3d') {
    if (!isEmpty && lengthOf(sizeOf(box)) <= MAX_METRES) return middleOf(box);
    const nodes = boxAround([...cornersOf(GROUND), ...marks.map(({ origin }) => origin)]);
    return isEmpty || lengthOf(sizeOf(nodes)) * 4 < lengthOf(sizeOf(box)) ? nodes : middleOf(box);
  }
  const fits = (some) => some && sizeOf(some).every((n, i) => n <= windowSize[i] * MAX_WINDOWS);
  const level = boxAround(shapes.flatMap(pointsOf));
  if (!isEmpty && (fits(box) || (fits(level) && shapes.length > 1))) return fits(box) ? box : level;
  return [...(camera ? along(camera.origin, windowSize, -0.5) : [0, 0]), ...windowSize];
}
