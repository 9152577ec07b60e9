// An input is `{ action }`, or `{ key }` for a key that a script reads by its KEY_ constant.
import { settingsOf } from '../formats/settings.js';

export const DIRECTIONS = ['left', 'right', 'up', 'down'];
export const NO_CONTROLS = { sticks: [], buttons: [], extras: [] };

const MAX_STICKS = 2;
const MAX_BUTTONS = 4;

const BUILT_IN = [
  'left',
  'right',
  'up',
  'down',
  'accept',
  'select',
  'cancel',
  'focus_next',
  'focus_prev',
  'page_up',
  'page_down',
  'home',
  'end',
].map((name) => `ui_${name}`);
const DIRECTION_OF_WORD = new Map([
  ...DIRECTIONS.map((direction) => [direction, direction]),
  ...['forward', 'forwards', 'north'].map((word) => [word, 'up']),
  ...['back', 'backward', 'backwards', 'south'].map((word) => [word, 'down']),
  ['west', 'left'],
  ['east', 'right'],
]);
// The arrows and WASD, each in the order of DIRECTIONS.
const KEY_NAMES = [
  ['LEFT', 'RIGHT', 'UP', 'DOWN'],
  ['A', 'D', 'W', 'S'],
];
const KEY_CODES = [4194319, 4194321, 4194320, 4194322, 65, 68, 87, 83];

const MAIN_VERB = /jump|shoot|fire|attack|accept|flap/i;
const RARE_VERB =
  /toggle|debug|screen|menu|pause|quit|exit|cancel|escape|reset|restart|mouse|cycle/i;
const STICK_NAME = /move|walk|steer|turn|aim|look|cam|view|player|^(ui|p\d)?$/;

const wordsOf = (name) =>
  name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[\s_.-]+/)
    .filter(Boolean);

const nameOf = (input) => input.action ?? input.key;

function labelled(input) {
  const text = wordsOf(nameOf(input).replace(/^ui_/, '')).join(' ');
  return { input, label: text.charAt(0).toUpperCase() + text.slice(1) };
}

function keyCodesOf(setting) {
  const events =
    setting.type === 'Dictionary' && setting.value.find(([key]) => key.value === 'events')?.[1];
  return (events?.type === 'Array' ? events.value : [])
    .filter(({ className }) => className === 'InputEventKey')
    .map(({ value }) => new Map(value))
    .map((fields) => fields.get('physical_keycode')?.value || fields.get('keycode')?.value);
}

/** `{ group, direction }` of an action such as `move_left_p2`, or of one on the arrow keys alone. */
function placeOnStick(action, keyCodes = []) {
  if (MAIN_VERB.test(action)) return null;
  const words = wordsOf(action);
  const at = words.findLastIndex((word) => DIRECTION_OF_WORD.has(word));
  const isOnArrows = keyCodes.length > 0 && keyCodes.every((code) => KEY_CODES.includes(code));
  if (at < 0) {
    return isOnArrows
      ? { group: null, direction: DIRECTIONS[KEY_CODES.indexOf(keyCodes[0]) % 4] }
      : null;
  }
  const group = words.filter((_, index) => index !== at).join(' ');
  return isOnArrows || STICK_NAME.test(group)
    ? { group, direction: DIRECTION_OF_WORD.get(words[at]) }
    : null;
}

function sticksByName(actions, keyCodes) {
  const groups = new Map();
  for (const action of actions) {
    const place = placeOnStick(action, keyCodes.get(action));
    if (place)
      groups.set(place.group, { [place.direction]: { action }, ...groups.get(place.group) });
  }
  // `accelerate` and `reverse` complete `steer_left` and `steer_right`.
  const unnamed = groups.get(null);
  groups.delete(null);
  const [first, ...others] = groups.values();
  return [{ ...unnamed, ...first }, ...others];
}

const stickOf = (inputs) =>
  Object.fromEntries(
    DIRECTIONS.map((direction, at) => [direction, inputs[at]]).filter(([, input]) => input),
  );

const hasAxis = (stick) => (stick.left && stick.right) || (stick.up && stick.down);

const isForLooking = (stick) =>
  Object.values(stick).some((input) => /aim|look|cam|view/i.test(nameOf(input)));

// The built-in directions and bare keys mostly repeat the game's own, or work its menus.
const isOwn = (stick) =>
  Object.values(stick).some(({ action }) => action && !action.startsWith('ui_'));

function chooseSticks(candidates) {
  const sticks = [];
  const taken = new Set();
  const usable = candidates.filter(hasAxis);
  const rank = (stick) => 2 * Number(isForLooking(stick)) + Number(!isOwn(stick));
  for (const stick of byRank(usable, rank)) {
    const names = Object.values(stick).map(nameOf);
    const isRepeat = names.some((name) => taken.has(name)) || (sticks.length > 0 && !isOwn(stick));
    if (isRepeat || sticks.length === MAX_STICKS) continue;
    sticks.push(stick);
    names.forEach((name) => taken.add(name));
  }
  return { sticks, taken };
}

const byRank = (items, rank) =>
  items
    .map((item, at) => ({ item, at }))
    .sort((a, b) => rank(a.item) - rank(b.item) || a.at - b.at)
    .map(({ item }) => item);

/**
 * On-screen controls for a game, from its input map and what its scripts name. A stick is
 * `{ left?, right?, up?, down? }` of inputs. `buttons` lie under the thumb and `extras` in a tray;
 * each is `{ input, label }`.
 */
export function planControls(projectDocument, scriptFacts) {
  const keyCodes = new Map(
    settingsOf(projectDocument, 'input').map(([name, value]) => [name, keyCodesOf(value)]),
  );
  const named = new Set(scriptFacts.flatMap(({ names }) => names));
  const keys = new Set(scriptFacts.flatMap((facts) => facts.keys).filter((key) => key !== 'NONE'));
  const used = [...new Set([...keyCodes.keys(), ...BUILT_IN])].filter((action) =>
    named.has(action),
  );
  // Some games build their action names, or keep them in resources.
  const unseen = [...keyCodes.keys()].filter(
    (action) => !named.has(action) && !action.startsWith('ui_'),
  );

  const seenSticks = [
    ...scriptFacts
      .flatMap(({ vectors }) => vectors)
      .filter((vector) => vector.every((action) => used.includes(action)))
      .map((vector) => stickOfVector(vector, keyCodes)),
    ...sticksByName(used, keyCodes),
    ...KEY_NAMES.map((names) => stickOf(names.map((key) => keys.has(key) && { key }))),
  ];
  const unseenSticks = seenSticks.some((stick) => hasAxis(stick) && isOwn(stick))
    ? []
    : sticksByName(unseen, keyCodes).filter(hasAxis);
  const { sticks, taken } = chooseSticks([...seenSticks, ...unseenSticks]);

  const trustsMap = unseenSticks.length > 0 || used.length === 0;
  const isRare = ({ action, key }) =>
    RARE_VERB.test(action ?? key) || (key ? keyCodes.size > 0 : !trustsMap && !named.has(action));
  const rank = ({ action = '' }) =>
    2 * Number(action.startsWith('ui_')) + Number(!MAIN_VERB.test(action));
  const free = [
    ...[...used, ...unseen].map((action) => ({ action })),
    ...[...keys].sort().map((key) => ({ key })),
  ].filter((input) => !taken.has(nameOf(input)));
  const near = byRank(
    free.filter((input) => !isRare(input)),
    rank,
  ).slice(0, MAX_BUTTONS);
  return {
    sticks,
    buttons: near.map(labelled),
    extras: free.filter((input) => !near.includes(input)).map(labelled),
  };
}

/** Names win over the order of the arguments, since many games pass "back" before "forward". */
function stickOfVector(actions, keyCodes) {
  const [byName] = sticksByName(actions, keyCodes);
  return Object.keys(byName).length === DIRECTIONS.length
    ? byName
    : stickOf(actions.map((action) => ({ action })));
}
