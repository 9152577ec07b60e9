import { createStore } from 'zustand/vanilla';
import { controlAt } from './touch-layout.js';

/**
 * Gives each finger to the control that it lands on, or else to the game. `store` holds, by a
 * control's key, `{ x, y }` while it is held: how far a stick is pushed, up to 1.
 */
export function createTouchRouter(input, controls, size) {
  const store = createStore(() => ({}));
  const buttons = controls.filter((control) => control.input);
  // By id, where each finger is, with its `control` unless it is on the game.
  const fingers = new Map();

  const isHeld = (control) => [...fingers.values()].some((held) => held.control === control);
  const toGame = ({ id, x, y }, phase) => input.touch(id, phase, x / size.width, y / size.height);

  function hold(control, finger) {
    const [x, y] = [finger.x - control.x, finger.y - control.y];
    const reach = Math.max(control.radius, Math.hypot(x, y));
    // Full tilt comes before the rim, so that a thumb need not travel.
    if (control.stick) input.pushStick(control.stick, (1.5 * x) / reach, (1.5 * y) / reach);
    else input.press(control.input, 1);
    store.setState({ [control.key]: { x: x / reach, y: y / reach } });
  }

  function letGo(control) {
    if (isHeld(control)) return;
    if (control.stick) input.pushStick(control.stick, 0, 0);
    else input.press(control.input, 0);
    store.setState({ [control.key]: null });
  }

  function lift(finger, phase) {
    const held = fingers.get(finger.id);
    if (!held) return;
    fingers.delete(finger.id);
    if (held.control) letGo(held.control);
    else toGame(finger, phase);
  }

  return {
    store,
    /** A finger is `{ id, x, y }`, in points. */
    down(finger) {
      const control = controlAt(controls, finger);
      fingers.set(finger.id, { ...finger, control });
      if (control) hold(control, finger);
      else toGame(finger, 'down');
    },
    move(finger) {
      if (!fingers.has(finger.id)) return;
      const { control } = fingers.get(finger.id);
      // A thumb may roll from one button to the next.
      const next = control?.input ? (controlAt(buttons, finger) ?? control) : control;
      fingers.set(finger.id, { ...finger, control: next });
      if (next !== control) letGo(control);
      if (!next) toGame(finger, 'move');
      else if (next.stick || next !== control) hold(next, finger);
    },
    up: (finger) => lift(finger, 'up'),
    cancelAll: () => [...fingers.values()].forEach((finger) => lift(finger, 'cancel')),
  };
}
