const MARGIN = 20;
const STICK_RADIUS = 58;
const MAIN_RADIUS = 38;
const BUTTON_RADIUS = 32;
// Thumbs land beside what they aim at.
const REACH = 12;

// Where each button lies from the first, towards the middle of the screen.
const BUTTON_OFFSETS = [
  [0, 0],
  [82, -6],
  [-6, 82],
  [68, 68],
];
const BESIDE_STICK_OFFSETS = [
  [104, -26],
  [96, 46],
  [46, 96],
  [-26, 104],
];

/**
 * Places a game's controls on a view of `width` by `height` points. Each is `{ key, label, x, y,
 * radius }` with its `stick` or its `input`.
 */
export function layOutControls({ sticks, buttons }, { width, height }, insets) {
  const [left, right] = [insets.left + MARGIN, width - insets.right - MARGIN];
  const bottom = height - Math.max(insets.bottom, MARGIN);
  const corner = sticks.length > 1 ? STICK_RADIUS : MAIN_RADIUS;
  const offsets = sticks.length > 1 ? BESIDE_STICK_OFFSETS : BUTTON_OFFSETS;
  return [
    ...sticks.map((stick, at) => ({
      key: `stick-${at}`,
      label: at === 0 ? 'Left stick' : 'Right stick',
      stick,
      x: at === 0 ? left + STICK_RADIUS : right - STICK_RADIUS,
      y: bottom - STICK_RADIUS,
      radius: STICK_RADIUS,
    })),
    ...buttons.map((button, at) => ({
      ...button,
      key: `button-${at}`,
      x: right - corner - offsets[at][0],
      y: bottom - corner - offsets[at][1],
      radius: at === 0 && sticks.length < 2 ? MAIN_RADIUS : BUTTON_RADIUS,
    })),
  ];
}

/** The control nearest under a finger, if any. */
export function controlAt(controls, { x, y }) {
  const gap = (control) => Math.hypot(x - control.x, y - control.y) - control.radius;
  return controls.filter((control) => gap(control) <= REACH).sort((a, b) => gap(a) - gap(b))[0];
}
