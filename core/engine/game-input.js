const DEAD_ZONE = 0.2;
// Within this share of the push, the other axis counts as level: sin(22.5°), for eight directions.
const LEVEL = 0.38;
const STEPS = 20;

/** How hard each direction is pressed by a stick at `x, y`, where 1 is its rim. */
export function stickStrengths(x, y) {
  const length = Math.hypot(x, y);
  const strength = (part) =>
    length < DEAD_ZONE || part < LEVEL * length
      ? 0
      : Math.round((part / Math.max(length, 1)) * STEPS) / STEPS;
  return { left: strength(-x), right: strength(x), up: strength(-y), down: strength(y) };
}

/** Sends touches and on-screen controls to the running game, and knows what is held. */
export function createGameInput(engineSession) {
  const held = new Map();
  // Godot numbers fingers from 0 and reuses the lowest free number.
  const fingers = [];

  /** `input` is `{ action }` or `{ key }`; a strength of 0 lets go. */
  function press(input, strength) {
    const name = JSON.stringify(input);
    if ((held.get(name)?.strength ?? 0) === strength) return;
    held.set(name, { input, strength });
    engineSession.send('press', { ...input, strength });
  }

  /** `phase` is 'down', 'move', 'up' or 'cancel'; `x` and `y` are parts of the view, 0 to 1. */
  function touch(id, phase, x, y) {
    let index = fingers.findIndex((finger) => finger?.id === id);
    if (index < 0 && phase !== 'down') return;
    if (index < 0) index = fingers.includes(null) ? fingers.indexOf(null) : fingers.length;
    fingers[index] = phase === 'down' || phase === 'move' ? { id, x, y } : null;
    engineSession.send('touch', { index, phase, x, y });
  }

  return {
    press,
    touch,
    pushStick(stick, x, y) {
      const strengths = stickStrengths(x, y);
      for (const [direction, input] of Object.entries(stick)) press(input, strengths[direction]);
    },
    releaseAll() {
      for (const { input } of held.values()) press(input, 0);
      for (const finger of fingers) if (finger) touch(finger.id, 'cancel', finger.x, finger.y);
    },
  };
}
