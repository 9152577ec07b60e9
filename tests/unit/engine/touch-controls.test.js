import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGameInput, stickStrengths } from '../../../core/engine/game-input.js';
import { readGameFacts } from '../../../core/engine/game-facts.js';
import { layOutControls } from '../../../core/engine/touch-layout.js';
import { planControls } from '../../../core/engine/touch-plan.js';
import { createTouchRouter } from '../../../core/engine/touch-router.js';
import { nameOf } from '../../../core/engine/touch-sticks.js';

const BUILT_IN =
  'ui_accept:ENTER ui_cancel:ESCAPE ui_left:LEFT ui_right:RIGHT ui_up:UP ui_down:DOWN';
const SIZE = { width: 640, height: 360 };
const INSETS = { left: 0, right: 0, bottom: 0 };

/** `inputMap` is such as 'jump:SPACE,W fire:click'. */
function plan(inputMap, script) {
  const actions = `${BUILT_IN} ${inputMap}`
    .trim()
    .split(' ')
    .map((action) => {
      const [name, ...keys] = action.split(/[:,]/);
      return { name, keys: keys.filter((key) => key !== 'click'), isClick: keys.includes('click') };
    });
  return planControls(actions, [readGameFacts('res://a.gd', script)].filter(Boolean));
}

function describe({ sticks, buttons, extras }) {
  const stick = ({ left, right, up, down }) =>
    `(${[left, right, up, down].map((input) => (input ? nameOf(input) : '-')).join(' ')})`;
  const labels = (list) => list.map(({ label }) => label).join(', ');
  return `${sticks.map(stick).join('')} ${labels(buttons)} | ${labels(extras)}`.trim();
}

for (const [name, inputMap, script, expected] of [
  [
    "Godot's own character template",
    '',
    'Input.get_axis("ui_left", "ui_right")\nis_action("ui_accept")\n# "ui_cancel"',
    '(ui_left ui_right - -) Accept |',
  ],
  [
    'a jump on the up key, and an unused action',
    'shoot:Z left:A right:D jump:UP,W pause:P old:O',
    'action: "left" "right" "jump" "shoot" "pause"',
    '(left right - -) Jump, Shoot | Pause, Old',
  ],
  [
    'a vector given back to front, and a camera',
    'look_left look_right move_left move_right move_forward move_back',
    'get_axis("look_left", "look_right")\nget_vector(&"move_left", &"move_right", &"move_back", &"move_forward")',
    '(move_left move_right move_forward move_back)(look_left look_right - -)  |',
  ],
  [
    'names in another language',
    'links rechts hoch runter',
    "get_vector('links', 'rechts', 'hoch', 'runter')",
    '(links rechts hoch runter)  |',
  ],
  [
    'a car',
    'steer_left:A steer_right:D gas:W,UP brake:S',
    'action: "steer_left" "steer_right" "gas" "brake"',
    '(steer_left steer_right gas brake)  |',
  ],
  [
    'names that the game builds',
    'p1_up:W p1_down:S p2_up:UP p2_down:DOWN serve:SPACE',
    'is_action(who + "_up")',
    '(- - p1_up p1_down)(- - p2_up p2_down) Serve |',
  ],
  [
    'bare keys',
    '',
    'key(KEY_A) key(KEY_D) key(KEY_SPACE) key(KEY_ESCAPE) tr("KEY_HELLO")',
    '(A D - -) Space | Escape',
  ],
  ['point and click', 'pick:click', 'is_action("pick")', '| Pick'],
]) {
  test(`controls for ${name}`, () => assert.equal(describe(plan(inputMap, script)), expected));
}

test('controls are large enough, apart and on the smallest screen', () => {
  for (const sticks of [[{}], [{}, {}]]) {
    const placed = layOutControls({ sticks, buttons: [{}, {}, {}, {}] }, SIZE, INSETS);
    for (const { x, y, radius, key } of placed) {
      assert.ok(radius >= 22 && x > radius && x + radius < SIZE.width && y + radius < SIZE.height);
      const touching = placed.filter(
        (other) => Math.hypot(other.x - x, other.y - y) < other.radius + radius,
      );
      assert.deepEqual(
        touching.map((other) => other.key),
        [key],
      );
    }
  }
});

test('a stick has a dead zone, and a nearly level push is level', () => {
  const none = { left: 0, right: 0, up: 0, down: 0 };
  assert.deepEqual(stickStrengths(0.1, 0.1), none);
  assert.deepEqual(stickStrengths(1.5, 0.3), { ...none, right: 1 });
  assert.deepEqual(stickStrengths(-2, -2), { ...none, left: 0.7, up: 0.7 });
});

test('three fingers work the stick, the buttons and the game at once', () => {
  const sent = [];
  const input = createGameInput({ send: (_, data) => sent.push(Object.values(data).join(' ')) });
  const placed = layOutControls(
    plan('left right jump fire', 'action: "left" "right" "jump" "fire"'),
    SIZE,
    INSETS,
  );
  const [stick, jump, fire] = placed.map(({ x, y }) => ({ x, y }));
  const router = createTouchRouter(input, placed, SIZE);

  router.down({ id: 5, ...stick });
  router.move({ id: 5, ...stick, x: 400 });
  router.down({ id: 6, ...jump });
  router.down({ id: 7, x: 320, y: 90 });
  router.move({ id: 6, ...fire });
  router.up({ id: 6, ...fire });
  router.cancelAll();
  assert.deepEqual(sent, [
    'right 1',
    'jump 1',
    '0 down 0.5 0.25',
    'jump 0',
    'fire 1',
    'fire 0',
    'right 0',
    '0 cancel 0.5 0.25',
  ]);
  assert.deepEqual(Object.values(router.store.getState()), [null, null, null]);
});
