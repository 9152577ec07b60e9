import { waitFor } from './engine.js';

export const RED = [255, 0, 0];
export const GREEN = [0, 255, 0];
export const BLUE = [0, 0, 255];

/**
 * Waits until the patch of one colour, `{ x, y, width }`, passes `check`. It looks within the
 * element named `within`, or else at the whole screen.
 */
export async function waitForPatch(app, color, check = (spot) => spot.width > 0, within) {
  const area = within
    ? await app.find(within).boundingBox()
    : { x: 0, y: 0, ...app.page.viewportSize() };
  return waitFor(async () => {
    const picture = await app.picture();
    const [xs, ys] = [new Set(), new Set()];
    for (let y = area.y; y < area.y + area.height; y++) {
      for (let x = area.x; x < area.x + area.width; x++) {
        if (picture.pixel(x, y).some((channel, i) => Math.abs(channel - color[i]) > 24)) continue;
        xs.add(x);
        ys.add(y);
      }
    }
    const middle = (values) => (Math.min(...values) + Math.max(...values)) / 2;
    const spot = { x: middle(xs), y: middle(ys), width: xs.size };
    return check(spot) && spot;
  }, `${color} to pass ${check}`);
}
