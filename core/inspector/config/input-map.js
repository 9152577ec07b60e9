import { USAGE } from '../../classes/description.js';
import { NIL, variant } from '../../formats/variant.js';
import { int } from '../values/scalars.js';
import { capitalize } from '../values/words.js';

const ALL_DEVICES = -1;
const NOT_INPUTS = /_(NONE|SPECIAL|UNKNOWN|INVALID|MAX)$/;
const USUAL_FIRST = [
  /^KEY_(LEFT|RIGHT|UP|DOWN|SPACE|ENTER|ESCAPE)$/,
  /^KEY_[A-Z]$/,
  /^KEY_\d$/,
  /./,
];
const MODIFIERS = {
  ctrl_pressed: 'Ctrl',
  alt_pressed: 'Alt',
  shift_pressed: 'Shift',
  meta_pressed: 'Meta',
};
// Stands for Meta on Apple's systems and Ctrl elsewhere. The engine then refuses to set either.
const EITHER = 'command_or_control_autoremap';

/** What an action can be bound to: an event's class, its deciding property and that one's enum. */
export const EVENT_KINDS = [
  {
    label: 'Key',
    icon: 'keyboard-outline',
    type: 'InputEventKey',
    key: 'physical_keycode',
    names: 'Key',
  },
  {
    label: 'Mouse button',
    icon: 'mouse',
    type: 'InputEventMouseButton',
    key: 'button_index',
    names: 'MouseButton',
  },
  {
    label: 'Gamepad button',
    icon: 'gamepad-variant-outline',
    type: 'InputEventJoypadButton',
    key: 'button_index',
    names: 'JoyButton',
  },
  {
    label: 'Gamepad axis',
    icon: 'gamepad-round-outline',
    type: 'InputEventJoypadMotion',
    key: 'axis',
    names: 'JoyAxis',
  },
];

const inputsOf = (classes, kind) =>
  classes
    .globalConstants()
    .filter((item) => item.enumName === kind.names && !NOT_INPUTS.test(item.name));

const titleOf = ({ name }) =>
  capitalize(name.replace(/^(KEY|MOUSE_BUTTON|JOY_BUTTON|JOY_AXIS)_/, '')).replace(
    /^F (?=\d)/,
    'F',
  );

const signOf = (direction) => (direction < 0 ? '−' : '+');

/** An event as Godot writes it into project.godot: with every stored property, base class first. */
function makeEvent(classes, type, values) {
  const owners = [...classes.lineageOf(type)].reverse();
  const pairs = owners
    .flatMap((owner) => classes.propertiesOf(type).filter((property) => property.owner === owner))
    .filter(({ name, usage }) => usage & USAGE.storage && name !== EITHER)
    .map(({ name }) => [name, values[name] ?? classes.defaultOf(type, name)]);
  return { ...variant('Object', [...pairs, ['script', NIL]]), className: type };
}

/** `{ title, event() }` for each key, button or axis direction of a kind. */
export function eventChoices(classes, kind) {
  const rankOf = ({ name }) => USUAL_FIRST.findIndex((pattern) => pattern.test(name));
  const inputs = inputsOf(classes, kind).sort((a, b) => rankOf(a) - rankOf(b) || a.value - b.value);
  return inputs.flatMap((input) => {
    const values = { device: int(ALL_DEVICES), [kind.key]: int(input.value) };
    const choice = (title, more) => ({
      title,
      event: () => makeEvent(classes, kind.type, { ...values, ...more }),
    });
    if (kind.key !== 'axis') return choice(titleOf(input));
    return [-1, 1].map((direction) =>
      choice(`${titleOf(input)} ${signOf(direction)}`, { axis_value: variant('float', direction) }),
    );
  });
}

const valueIn = (event, key) => event.value.find(([name]) => name === key)?.[1].value;

/** `{ key, label, isHeld }` for each modifier that an event may ask for. */
function modifiersOf(event) {
  const keys = valueIn(event, EITHER)
    ? [EITHER, 'alt_pressed', 'shift_pressed']
    : Object.keys(MODIFIERS);
  return keys.map((key) => ({
    key,
    label: MODIFIERS[key] ?? 'Ctrl or Cmd',
    isHeld: Boolean(valueIn(event, key)),
  }));
}

export function withModifier(event, key, isHeld) {
  const pair = [key, variant('bool', isHeld)];
  const pairs = event.value.map((old) => (old[0] === key ? pair : old));
  return { ...event, value: pairs.includes(pair) ? pairs : [pair, ...pairs] };
}

/** `{ title, icon, modifiers }` of a bound event. */
export function describeEvent(classes, event) {
  const kind = EVENT_KINDS.find(({ type }) => type === event.className);
  if (!kind)
    return { title: event.className ?? 'Empty', icon: 'help-circle-outline', modifiers: [] };
  const get = (key) => valueIn(event, key);
  const code = get(kind.key) || get('keycode') || get('key_label') || 0;
  const input = inputsOf(classes, kind).find(({ value }) => value === code);
  const modifiers = classes.inherits(kind.type, 'InputEventWithModifiers')
    ? modifiersOf(event)
    : [];
  const held = modifiers.filter(({ isHeld }) => isHeld).map(({ label }) => label);
  const title = [...held, input ? titleOf(input) : `${kind.label} ${code}`].join('+');
  return {
    title: kind.key === 'axis' ? `${title} ${signOf(get('axis_value'))}` : title,
    icon: kind.icon,
    modifiers,
  };
}
