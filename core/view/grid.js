import { boxLines } from './outlines.js';
import { snapTo } from './points.js';

const MIN_CELL_POINTS = 14;
const GROUND_CELLS = 12;

/** The 2D grid, the axes and the game's window. Cells double until they are wide enough to see. */
export function drawGrid2D(pen, view, step, windowSize) {
  const cell =
    step * 2 ** Math.max(0, Math.ceil(Math.log2(MIN_CELL_POINTS / view.scaleAt() / step)));
  const [low, high] = [view.toWorld([0, 0]), view.toWorld(view.size)];
  const across = (axis, at) => [low, high].map((end) => end.map((n, i) => (i === axis ? at : n)));
  for (const axis of [0, 1]) {
    const first = Math.ceil(low[axis] / cell);
    for (let i = 0; i <= (high[axis] - low[axis]) / cell; i++) {
      pen.world((first + i) % 8 ? 'grid' : 'gridMajor', across(axis, (first + i) * cell));
    }
    pen.world(axis ? 'axis x' : 'axis y', across(axis, 0));
  }
  pen.world('window', boxLines([0, 0, ...windowSize])[0]);
}

/** A patch of ground under what the camera looks at; upright in a flat view from the side. */
export function drawGrid3D(pen, view) {
  const { target, distance, orthogonal, pitch, yaw } = view.camera;
  const isSide = orthogonal && Math.abs(pitch) < 0.01;
  const axes = isSide ? [Math.abs(Math.sin(yaw)) > 0.5 ? 2 : 0, 1] : [0, 2];
  const cell = 2 ** Math.round(Math.log2(distance / 10));
  const center = target.map((n, i) => (axes.includes(i) ? snapTo(n, cell) : 0));
  for (const [run, side] of [axes, [axes[1], axes[0]]]) {
    for (let i = 1 - GROUND_CELLS; i < GROUND_CELLS; i++) {
      const reach = Math.sqrt(GROUND_CELLS ** 2 - i ** 2) * cell;
      const offsetAt = (end) => ({ [run]: end * reach, [side]: i * cell });
      const line = [-1, 1].map((end) => center.map((n, axis) => n + (offsetAt(end)[axis] ?? 0)));
      pen.world(line[0][side] === 0 ? `axis ${'xyz'[run]}` : 'gridMajor', line);
    }
  }
}
