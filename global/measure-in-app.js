/**
 * Calls back with a view's `{ x, y, width, height }` from the app's own corner, as gestures count.
 * Android's `measureInWindow` counts from inside the status bar and the notch, which the app is under.
 */
export const measureInApp = (view, callback) =>
  view?.measure((_left, _top, width, height, x, y) => callback({ x, y, width, height }));
