// What is under a finger. A hit is `{ node, isScenery }`.
import { splitNodePath } from '../scene/node-paths.js';
import { meetPlane } from './drags-3d.js';
import { REACH } from './handles.js';
import {
  along,
  centerOf,
  distance,
  distanceToLine,
  isInPolygon,
  sizeOf,
  snapTo,
} from './points.js';

/** How far beside a small thing a finger may land and still mean it. */
const NEAR = 12;
/** Something that spans more of the view than this is dragged only once it is selected. */
const SCENERY_SHARE = 0.7;

/** The query that the stage's `pick` takes for a point of the screen. */
export const queryAt = (view, point) =>
  view.mode === '2d'
    ? { point: view.toWorld(point), reach: NEAR / view.scaleAt() }
    : view.rayAt(point);

/** The place in the world under a point: in 3D on what is drawn there, else on the ground. */
export function placeAt(view, point, [hit], step) {
  if (view.mode === '2d') return view.toWorld(point).map((n) => snapTo(n, step || 1));
  const ray = view.rayAt(point);
  const ground = hit ? null : meetPlane(ray, [0, 0, 0], [0, 1, 0]);
  const depth = hit?.distance ?? distance(ray.from, view.camera.target);
  const isNear = ground && distance(ground, ray.from) < depth * 4;
  const place = isNear ? ground : along(ray.from, ray.direction, depth);
  return place.map((n, axis) => snapTo(n, (axis !== 1 && step) || 0.001));
}

/** The node that a tap on `path` means: its instance, or its group. Null if that is locked. */
function selectable(reader, tree, path) {
  let node = tree.nodeAt(path);
  for (let above = path; !node; node = tree.nodeAt(above)) [above] = splitNodePath(above);
  while (!node.editable) node = node.parent;
  for (let above = node; above; above = above.parent) if (reader.isGrouped(above)) node = above;
  return reader.isLocked(node) ? null : node;
}

function touchesLines({ lines, role }, view, point) {
  const isFilled = view.mode === '2d' && role !== 'camera' && role !== 'path';
  return lines
    .flatMap(view.project)
    .some((line) => distanceToLine(point, line) <= NEAR || (isFilled && isInPolygon(point, line)));
}

/** Front to back, each node once. `drawn` is the stage's answer for the same point. */
export function hitsAt({ tree, view, marks }, reader, point, drawn) {
  const isLarge = (center, length) =>
    length * view.scaleAt(center) > SCENERY_SHARE * Math.min(...view.size);
  const gapTo = (at) => (view.toScreen(at) ? distance(view.toScreen(at), point) : Infinity);
  const markers = marks
    .filter((mark) => mark.isMarker && gapTo(mark.origin) <= REACH)
    .sort((a, b) => gapTo(a.origin) - gapTo(b.origin));
  const figures = marks
    .filter((mark) => gapTo(mark.center) <= mark.radius * view.scaleAt(mark.center) * 2 + NEAR)
    .filter((mark) => touchesLines(mark, view, point))
    .sort((a, b) => a.radius - b.radius)
    .map(({ path, center, radius }) => ({ path, isScenery: isLarge(center, radius * 2) }));
  const pictures = drawn.map(({ path, box, faint }) => {
    const isScenery = !box || isLarge(centerOf(box), Math.max(...sizeOf(box)));
    return { path, faint, isScenery };
  });

  // In 2D small things come before large ones, which are backdrops, or veils over the whole game.
  const solid = pictures.filter(({ faint }) => !faint);
  const ranked = [
    ...markers.filter(({ origin, path }) => gapTo(origin) <= NEAR && path !== '.'),
    ...solid.filter(({ isScenery }) => !isScenery || view.mode === '3d'),
    ...figures.filter(({ isScenery }) => !isScenery),
    ...markers.filter(({ path }) => path !== '.'),
    ...solid,
    ...figures,
    ...pictures,
    ...markers,
  ];
  const hits = new Map();
  for (const { path, isScenery = false } of ranked) {
    const node = selectable(reader, tree, path);
    if (node && !hits.has(node)) hits.set(node, { node, isScenery });
  }
  return [...hits.values()];
}
