import { isUnder } from '../scene/node-paths.js';
import { drawGrid2D, drawGrid3D } from './grid.js';
import { REACH } from './handles.js';
import { arc, boxLines, centeredBox, pointsOf } from './outlines.js';
import { createPen } from './pen.js';
import { along, subtract, transformPoint, unit } from './points.js';

// Past these, more marks would cost frames and tell nothing.
const MAX_POINTS = 4000;
const MARKER_POINTS = 16;
const MAX_LABELS = 8;
const MIN_FIGURE_POINTS = 2;
const COMPASS_INSET = 26;

const CROSS = 'm-5 0h10m-5 -5v10';
const DIAMOND = 'm0 -7l7 7l-7 7l-7 -7z';
const [BLOCK] = boxLines(centeredBox([15, 15]));

function isInSight({ center, radius }, view) {
  const at = view.toScreen(center);
  const reach = radius * view.scaleAt(center) + 10;
  return at ? at.every((n, i) => n > -reach && n < view.size[i] + reach) : radius > 0;
}

/** A label runs from its marker towards the middle, where there is room. */
const labelPlace = ([x, top], [width]) =>
  x < width / 2 ? { left: x, top } : { right: width - x, top };

function drawMarks(pen, { view, marks, subjects }) {
  const selected = new Set(subjects.map(({ node }) => node.path));
  const isInSelection = (path) => subjects.some(({ node }) => isUnder(path, node.path));
  const labels = [];
  let budget = MAX_POINTS;

  for (const mark of marks) {
    const isSelected = selected.has(mark.path);
    if ((budget < 0 && !isSelected) || !isInSight(mark, view)) continue;
    const role = isSelected ? 'selection' : mark.role;
    const isSolid = mark.role === 'collision';
    if (mark.radius * view.scaleAt(mark.center) >= MIN_FIGURE_POINTS) {
      // Until they are selected, shapes stay faint inside instances, and in 3D, where lines lack depth.
      const isFaint =
        isSolid && (mark.isForeign || view.mode === '3d') && !isInSelection(mark.path);
      for (const line of mark.lines) {
        pen.world(isFaint ? 'faintCollision' : role, line);
        if (isSolid && isSelected && view.mode === '2d') pen.world('collisionFill', line);
        budget -= line.length;
      }
    }
    const at = mark.isMarker && view.toScreen(mark.origin);
    if (!at) continue;
    const sign = mark.role === 'marker' || mark.role === 'path' ? CROSS : DIAMOND;
    pen.sign('halo', at, sign);
    pen.sign(role, at, sign);
    budget -= MARKER_POINTS;
    if (mark.label)
      labels.push({ key: mark.path, text: mark.label, place: labelPlace(at, view.size) });
  }
  return labels.slice(0, MAX_LABELS);
}

function drawHandle(pen, { look, at, from, line }, color) {
  const stroke = (points) => ['halo', `gizmo ${color}`].forEach((role) => pen.screen(role, points));
  const knob = `knob ${color}`;
  if (line) stroke(line);
  if (from) stroke([along(from, unit(subtract(at, from)), 10), at]);
  if (look === 'arrow') {
    const [x, y] = unit(subtract(at, from));
    const head = pointsOf([11, 0, -7, 9, -7, -9, 11, 0], 2);
    pen.stamp(
      knob,
      at,
      head.map((point) => transformPoint([x, y, -y, x, 0, 0], point)),
    );
  } else if (look === 'block') {
    pen.stamp(knob, at, BLOCK);
  } else if (look === 'plus') {
    pen.disc('glass', at, 11);
    pen.sign(`gizmo ${color}`, at, CROSS);
  } else if (at) {
    pen.disc(knob, at, look === 'center' ? 4 : 7);
  }
}

/** The world's axes as the camera sees them, under the view button in the top right corner. */
function drawCompass(pen, { size, lens: { transform } }) {
  const center = [size[0] - COMPASS_INSET, COMPASS_INSET];
  pen.stamp('glass', center, arc(REACH));
  [...'xyz'].forEach((name, axis) => {
    const tip = along(center, [transform[axis * 3], -transform[axis * 3 + 1]], 15);
    pen.screen(`gizmo ${name}`, [center, tip]);
    pen.disc(`knob ${name}`, tip, 3.5);
  });
}

/** `{ paths, labels }`: SVG path text by role, and `[{ key, text, place }]` for placeholders. */
export function drawOverlay(sight, { step, windowSize, showsGrid, activeHandle }) {
  const { view, subjects, handles } = sight;
  const pen = createPen(view);
  if (view.mode === '3d') drawCompass(pen, view);
  // Through a scene's camera the picture is the game's, with nothing on it.
  if (view.lens?.isBorrowed) return { paths: pen.paths, labels: [] };
  if (showsGrid) (view.mode === '2d' ? drawGrid2D : drawGrid3D)(pen, view, step, windowSize);
  const labels = drawMarks(pen, sight);
  for (const { box, global } of subjects.filter((subject) => subject.box)) {
    for (const line of boxLines(box)) {
      const edges = line.map((point) => transformPoint(global, point));
      ['halo', 'selection'].forEach((role) => pen.world(role, edges));
    }
  }
  for (const handle of handles) {
    drawHandle(pen, handle, handle.id === activeHandle ? 'active' : (handle.color ?? 'free'));
  }
  return { paths: pen.paths, labels };
}
