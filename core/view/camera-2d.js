// The 2D camera is `{ center, zoom }`, with the zoom in screen points per pixel of the game.
import { z } from 'zod';
import { along, centerOf, clamp, sizeOf, subtract, times } from './points.js';

const MIN_ZOOM = 0.005;
const MAX_ZOOM = 64;
const MAX_FRAMED_ZOOM = 4;
const FRAMED_SHARE = 0.85;
const TOOLBAR_HEIGHT = 50;

export const schema = z.object({
  center: z.array(z.number()).length(2),
  zoom: z.number().min(MIN_ZOOM).max(MAX_ZOOM),
});

export const INITIAL = { center: [0, 0], zoom: 1 };

/** How the camera maps the world onto a viewport of `size` points. */
export function viewOf(camera, size) {
  const { center, zoom } = camera;
  const [left, top] = along(times(size, 0.5), center, -zoom);
  const toScreen = ([x, y]) => [left + x * zoom, top + y * zoom];
  return {
    mode: '2d',
    camera,
    size,
    toScreen,
    toWorld: ([x, y]) => [(x - left) / zoom, (y - top) / zoom],
    project: (line) => [line.map(toScreen)],
    scaleAt: () => zoom,
  };
}

export const pan = (camera, size, by) => ({
  ...camera,
  center: along(camera.center, by, -1 / camera.zoom),
});

/** The point of the world under `at` stays there. */
export function zoomBy(camera, size, factor, at) {
  const zoom = clamp(camera.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const offset = subtract(at, times(size, 0.5));
  return { zoom, center: along(camera.center, offset, 1 / camera.zoom - 1 / zoom) };
}

export function frame(camera, size, box, share = FRAMED_SHARE) {
  const room = [size[0] * share, clamp(size[1] - 2 * TOOLBAR_HEIGHT, size[1] / 2, size[1] * share)];
  const fit = Math.min(...sizeOf(box).map((length, i) => room[i] / length));
  const zoom = fit === Infinity ? camera.zoom : clamp(fit, MIN_ZOOM, MAX_FRAMED_ZOOM);
  return { center: centerOf(box), zoom };
}
