import { setTimeout as delay } from 'node:timers/promises';

const HOLD_MS = 700;
const SWIPE_START = 30;

const between = (from, to, part) => ({
  x: from.x + (to.x - from.x) * part,
  y: from.y + (to.y - from.y) * part,
});

/**
 * Real touch events on a page. A target is a point `{ x, y }`, a Playwright locator, or the label
 * or whole text (a string or a RegExp) of something on screen.
 */
export async function createTouch(page) {
  const devTools = await page.context().newCDPSession(page);

  /** The last match is the topmost: dialogs and later screens come later in the page. */
  const find = (name) =>
    page
      .getByLabel(name, { exact: true })
      .or(page.getByText(name, { exact: true }))
      .filter({ visible: true })
      .last();

  const locate = (target) => (target.boundingBox ? target : find(target));

  async function pointOf(target) {
    if (target.x !== undefined) return target;
    await locate(target).scrollIntoViewIfNeeded();
    const { x, y, width, height } = await locate(target).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** `type` is touchStart, touchMove, touchEnd or touchCancel; `points` are the fingers down. */
  const touch = (type, points = []) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });

  /** Moves the fingers that `pointsAt(part)` gives, as `part` goes from 0 to 1. */
  async function gesture(
    pointsAt,
    { steps = 12, holdMs = 0, restMs = 120, hurriedPart = 0, beforeLift } = {},
  ) {
    const move = (step) => touch('touchMove', pointsAt(step / steps));
    const pressing = touch('touchStart', pointsAt(0));
    // A finger does not wait for a busy page, which would take a slow start for a hold.
    const hurried = Math.ceil(steps * hurriedPart);
    await Promise.all([
      pressing,
      ...Array.from({ length: hurried }, (_, index) => move(index + 1)),
    ]);
    // Timed in the page, so that a busy one has noticed the hold before the finger moves.
    if (holdMs) await page.evaluate((ms) => new Promise((done) => setTimeout(done, ms)), holdMs);
    for (let step = hurried + 1; step <= steps; step++) await move(step);
    await delay(restMs);
    await beforeLift?.();
    await touch('touchEnd');
  }

  async function drag(from, to, options) {
    const [start, end] = [await pointOf(from), await pointOf(to)];
    await gesture((part) => [between(start, end, part)], options);
  }

  return {
    find,
    pointOf,
    touch,
    gesture,
    drag,
    tap: (target) =>
      target.x === undefined ? locate(target).tap() : page.touchscreen.tap(target.x, target.y),
    hold: (target) => drag(target, target, { holdMs: HOLD_MS, steps: 0, restMs: 0 }),
    holdAndDrag: (from, to, options) => drag(from, to, { holdMs: HOLD_MS, ...options }),

    async swipe(from, { dx = 0, dy = 0 }, options) {
      const start = await pointOf(from);
      const hurriedPart = Math.min(1, SWIPE_START / Math.hypot(dx, dy));
      await drag(start, { x: start.x + dx, y: start.y + dy }, { hurriedPart, ...options });
    },

    /** Two fingers, `gap` apart, that spread by `scale`, turn by `angle` radians and move. */
    async pinch(at, { scale = 1, angle = 0, dx = 0, dy = 0, gap = 80 }, options) {
      const centre = await pointOf(at);
      const finger = (side, part) => {
        const reach = (side * gap * (1 + (scale - 1) * part)) / 2;
        return {
          x: centre.x + dx * part + reach * Math.cos(angle * part),
          y: centre.y + dy * part + reach * Math.sin(angle * part),
        };
      };
      await gesture((part) => [finger(-1, part), finger(1, part)], options);
    },
  };
}
