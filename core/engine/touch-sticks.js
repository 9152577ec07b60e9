// A stick is `{ left?, right?, up?, down? }` of inputs. An input is `{ action }`, or `{ key }` for a
// key that a script reads by its KEY_ constant.
const DIRECTIONS = ['left', 'right', 'up', 'down'];
const MAX_STICKS = 2;

const DIRECTION_OF_WORD = new Map([
  ...DIRECTIONS.map((direction) => [direction, direction]),
  ...['forward', 'forwards', 'north'].map((word) => [word, 'up']),
  ...['back', 'backward', 'backwards', 'south'].map((word) => [word, 'down']),
  ['west', 'left'],
  ['east', 'right'],
]);

// Each in the order of DIRECTIONS.
const KEY_SETS = [
  ['LEFT', 'RIGHT', 'UP', 'DOWN'],
  ['A', 'D', 'W', 'S'],
];
const DIRECTION_OF_KEY = new Map(KEY_SETS.flat().map((key, at) => [key, DIRECTIONS[at % 4]]));

export const MAIN_VERB = /jump|shoot|fire|attack|accept|flap|interact/i;
const STICK_NAME = /move|walk|steer|turn|aim|look|cam|view|player|^(ui|p\d)?$/;
const LOOKING = /aim|look|cam|view/i;

export const wordsOf = (name) =>
  name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[\s_.-]+/)
    .filter(Boolean);

export const nameOf = (input) => input.action ?? input.key;

/** Lowest rank first; equal ones keep their order. */
export const byRank = (items, rank) =>
  [...items].sort((a, b) => rank(a) - rank(b) || items.indexOf(a) - items.indexOf(b));

/** `{ group, direction }` of an action such as `move_left_p2`, or of one on the arrow keys. */
function placeOnStick({ name, keys }) {
  if (MAIN_VERB.test(name)) return null;
  const arrows = keys.flatMap((key) => DIRECTION_OF_KEY.get(key) ?? []);
  const words = wordsOf(name);
  const at = words.findLastIndex((word) => DIRECTION_OF_WORD.has(word));
  if (at < 0) return arrows.length > keys.length / 2 ? { group: null, direction: arrows[0] } : null;
  const group = words.filter((_, index) => index !== at).join(' ');
  const isDirection = arrows.length > 0 || (STICK_NAME.test(group) && name !== 'back');
  return isDirection ? { group, direction: DIRECTION_OF_WORD.get(words[at]) } : null;
}

function sticksByName(actions) {
  const groups = new Map();
  for (const action of actions) {
    const place = placeOnStick(action);
    if (place)
      groups.set(place.group, {
        [place.direction]: { action: action.name },
        ...groups.get(place.group),
      });
  }
  // `accelerate` and `reverse` complete `steer_left` and `steer_right`.
  const unnamed = groups.get(null);
  groups.delete(null);
  const [first, ...others] = groups.values();
  return [{ ...unnamed, ...first }, ...others];
}

const stickOf = (inputs) =>
  Object.fromEntries(
    DIRECTIONS.flatMap((direction, at) => (inputs[at] ? [[direction, inputs[at]]] : [])),
  );

/** Names win over the order of the arguments, since many games pass "back" before "forward". */
function stickOfVector(actions) {
  const [byName] = sticksByName(actions);
  const isWhole = Object.keys(byName).length === DIRECTIONS.length;
  return isWhole ? byName : stickOf(actions.map(({ name }) => ({ action: name })));
}

const hasAxis = (stick) => (stick.left && stick.right) || (stick.up && stick.down);

export const namesOnStick = (stick) => Object.values(stick).map(nameOf);

// The built-in directions and bare keys mostly repeat the game's own, or work its menus.
const isOwn = (stick) =>
  Object.values(stick).some(({ action }) => action && !action.startsWith('ui_'));

/**
 * Up to two sticks, the one for moving first. `used` are the actions that scripts name, `unseen`
 * the game's other actions, `vectors` the names in each `get_vector`, and `keys` a Set.
 */
export function planSticks({ used, unseen, vectors, keys }) {
  const candidates = [
    ...vectors
      .map((names) => names.map((name) => used.find((action) => action.name === name)))
      .filter((actions) => actions.every(Boolean))
      .map(stickOfVector),
    ...sticksByName(used),
    ...KEY_SETS.map((set) => stickOf(set.map((key) => keys.has(key) && { key }))),
  ].filter(hasAxis);
  if (!candidates.some(isOwn)) candidates.push(...sticksByName(unseen).filter(hasAxis));

  const rank = (stick) =>
    2 * Number(LOOKING.test(namesOnStick(stick).join())) + Number(!isOwn(stick));
  const sticks = [];
  for (const stick of byRank(candidates, rank)) {
    const taken = sticks.flatMap(namesOnStick);
    const isNew = !namesOnStick(stick).some((name) => taken.includes(name));
    if (sticks.length === 0 || (isNew && isOwn(stick))) sticks.push(stick);
  }
  return sticks.slice(0, MAX_STICKS);
}
