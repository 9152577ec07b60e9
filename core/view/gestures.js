import { wrapAngle } from './matrices.js';
import { angleOf, distance, midpoint, subtract } from './points.js';

/** A finger that moves less than this is tapping. */
const SLOP = 7;
/** Two fingers always twist a little. Past this angle they mean it. */
const TWIST_SLOP = 0.2;

function spanOf([a, b]) {
  return { center: midpoint(a, b), length: distance(a, b) || 1, angle: angleOf(subtract(b, a)) };
}

/**
 * Turns fingers into taps, drags and two-finger moves. A state gets the list of fingers that are
 * down, and returns the next state if it changes.
 * - `actions.tap(point)`
 * - `actions.grab(point)` gives a drag, `{ move(point), end(), cancel() }`, or a promise of one.
 * - `actions.navigate({ at, pan, zoom, twist })`: `twist` is null until the fingers have twisted.
 * - `actions.rest()`: the last finger has left.
 */
export function createGestures(actions) {
  const fingers = new Map();

  const idle = { down: ([point]) => pointing(point) };

  // After two fingers, the one that stays does nothing: it would move what it happens to be on.
  const spent = { down: (points) => (points.length > 1 ? navigating(points) : undefined) };

  function pointing(start) {
    return {
      down: navigating,
      move: ([point]) => (distance(start, point) > SLOP ? dragging(start, point) : undefined),
      up() {
        actions.tap(start);
      },
    };
  }

  function dragging(start, first) {
    let point = first;
    let drag = null;
    let outcome = null;

    // The engine may say what is under the finger only after the finger has moved on, or left.
    function begin(granted) {
      drag = granted;
      if (outcome !== 'cancel') drag.move(point);
      if (outcome) drag[outcome]();
    }

    function finish(how) {
      outcome = how;
      drag?.[how]();
    }

    const grabbed = actions.grab(start);
    if (grabbed.then) grabbed.then(begin);
    else begin(grabbed);

    return {
      down(points) {
        finish('cancel');
        return navigating(points);
      },
      move(points) {
        point = points[0];
        drag?.move(point);
      },
      up: () => finish('end'),
      cancel: () => finish('cancel'),
    };
  }

  function navigating(points) {
    const first = spanOf(points);
    let last = first;
    let isTwisting = false;
    return {
      down: navigating,
      move(moved) {
        const now = spanOf(moved);
        isTwisting ||= Math.abs(wrapAngle(now.angle - first.angle)) > TWIST_SLOP;
        actions.navigate({
          at: now.center,
          pan: subtract(now.center, last.center),
          zoom: now.length / last.length,
          twist: isTwisting ? wrapAngle(now.angle - last.angle) : null,
        });
        last = now;
      },
      up: (left) => (left.length > 1 ? navigating(left) : spent),
    };
  }

  let state = idle;

  function tell(event) {
    state = state[event]?.([...fingers.values()]) ?? state;
    if (fingers.size === 0 && state !== idle) {
      state = idle;
      actions.rest();
    }
  }

  function cancel() {
    fingers.clear();
    tell('cancel');
  }

  // Each takes the touches that changed, as `[{ id, x, y }]`.
  return {
    down(touches) {
      for (const { id, x, y } of touches) {
        // A finger that lands twice was lifted unseen.
        if (fingers.has(id)) cancel();
        fingers.set(id, [x, y]);
        tell('down');
      }
    },
    move(touches) {
      for (const { id, x, y } of touches) if (fingers.has(id)) fingers.set(id, [x, y]);
      tell('move');
    },
    up(touches) {
      for (const { id } of touches) if (fingers.delete(id)) tell('up');
    },
    cancel,
  };
}
