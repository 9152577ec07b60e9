import { HINT, USAGE } from '../../classes/description.js';
import { settingsOf } from '../../formats/settings.js';
import { NIL, variant } from '../../formats/variant.js';
import { PROJECT_FILE } from '../../projects/res-paths.js';
import { capitalize } from '../values/words.js';

const ALL_DEVICES = -1;
const NOT_INPUTS = /_(NONE|SPECIAL|UNKNOWN|INVALID|MAX)$/;
const USUAL_FIRST = [
  /^KEY_(LEFT|RIGHT|UP|DOWN|SPACE|ENTER|ESCAPE)$/,
  /^KEY_[A-Z]$/,
  /^KEY_\d$/,
  /./,
];
const MODIFIERS = ['ctrl', 'alt', 'shift', 'meta'];

const int = (value) => variant('int', value);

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
    .filter(({ name, usage }) => usage & USAGE.storage && name !== 'command_or_control_autoremap')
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

/** `{ title, icon }` of a bound event. */
export function describeEvent(classes, event) {
  const kind = EVENT_KINDS.find(({ type }) => type === event.className);
  if (!kind) return { title: event.className ?? 'Empty', icon: 'help-circle-outline' };
  const get = (key) => event.value.find(([name]) => name === key)?.[1].value;
  const code = get(kind.key) || get('keycode') || get('key_label') || 0;
  const input = inputsOf(classes, kind).find(({ value }) => value === code);
  const held = MODIFIERS.filter((name) => get(`${name}_pressed`)).map(capitalize);
  const title = [...held, input ? titleOf(input) : `${kind.label} ${code}`].join('+');
  return {
    title: kind.key === 'axis' ? `${title} ${signOf(get('axis_value'))}` : title,
    icon: kind.icon,
  };
}

/** What a property that names an action offers: the project's actions, then the built-in ones. */
export function actionSuggestions({ documents, classes }) {
  const own = settingsOf(documents.get(PROJECT_FILE), 'input').map(([name]) => name);
  const builtIn = classes.settings().flatMap(({ name }) => /^input\/(.*)/.exec(name)?.[1] ?? []);
  return { hint: HINT.enumSuggestion, choices: [...new Set([...own, ...builtIn])] };
}
