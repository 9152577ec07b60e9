// What a camera should take in. Boxes are in the world.
import { isUnder } from '../scene/node-paths.js';
import {
  along,
  boxAround,
  centerOf,
  cornersOf,
  lengthOf,
  sizeOf,
  subtract,
  times,
  unit,
} from './points.js';

/** A 2D scene more windows across than this opens on one window of it. */
const MAX_WINDOWS = 3;
/** A 3D scene larger than this may be mostly sky or sea, and then opens on its nodes. */
const MAX_METRES = 150;
const LEVEL_METRES = 25;
const LEVEL_SHARE = 0.65;
const SIGHT_METRES = 10;
const ACTOR = [-100, -100, 200, 200];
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

const boxAt = (center, size) => [...along(center, size, -0.5), ...size];
const spanOf = (box) => (box ? lengthOf(sizeOf(box)) : 0);

function opening2D({ marks, extent, camera, windowSize, isActor }) {
  const shapes = marks.filter(({ role }) => !extent || role === 'collision');
  const level = shapes.flatMap(pointsOf);
  const fits = (box) =>
    spanOf(box) && sizeOf(box).every((n, i) => n <= windowSize[i] * MAX_WINDOWS);
  const choices = [
    [...(extent ? cornersOf(extent) : []), ...level],
    shapes.length > 1 ? level : [],
  ];
  const window = camera ? boxAround(camera.lines[0]) : [0, 0, ...windowSize];
  const box = choices.map(boxAround).find(fits);
  if (!box) return isActor ? ACTOR : window;
  const isInWindow = (corner) => corner.every((n, i) => n > 0 && n <= windowSize[i]);
  return !isActor && cornersOf(box).every(isInWindow) ? [0, 0, ...windowSize] : box;
}

function opening3D({ marks, extent, camera }) {
  const nodes = boxAround([...cornersOf(GROUND), ...marks.map(({ origin }) => origin)]);
  const isMostlySky = spanOf(extent) > Math.max(MAX_METRES, spanOf(nodes) * 4);
  const box = spanOf(extent) && !isMostlySky ? extent : nodes;
  if (spanOf(box) <= LEVEL_METRES && !isMostlySky) return box;
  // The corners of a level's box are mostly air.
  if (!camera) return boxAt(centerOf(box), times(sizeOf(box), LEVEL_SHARE));
  const ahead = unit(subtract(centerOf(boxAround(camera.lines[0])), camera.origin));
  return boxAt(along(camera.origin, ahead, SIGHT_METRES), [SIGHT_METRES, 0, SIGHT_METRES]);
}

/**
 * The box that a scene opens on: all of a small one, and of a level what its camera looks at.
 * `extent` is what the stage draws of it, if that is known. An actor is built around its origin.
 */
export function openingBox(mode, { marks, ...scene }) {
  const camera = marks.find(({ role, lines }) => role === 'camera' && boxAround(lines[0]));
  return (mode === '2d' ? opening2D : opening3D)({ ...scene, marks, camera });
}
