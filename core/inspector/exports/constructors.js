import { holdsIntegers, TUPLE_SIZES, variant } from '../../formats/variant.js';
import { compose2D } from '../../view/matrices.js';
import { colorOfHex } from '../values/colors.js';
import { convert, zeroOf } from '../values/convert.js';
import { isNumber } from '../values/operators.js';

// The global functions that scripts use in defaults. An `f` or `i` at the end is looked past.
const FUNCTIONS = new Map([
  ['deg_to_rad', (degrees) => (degrees * Math.PI) / 180],
  ['rad_to_deg', (radians) => (radians * 180) / Math.PI],
  ['db_to_linear', (db) => Math.pow(10, db / 20)],
  ['linear_to_db', (linear) => 20 * Math.log10(linear)],
  ...'abs acos asin atan atan2 ceil cos exp floor log max min pow sin sqrt tan'
    .split(' ')
    .map((name) => [name, Math[name]]),
]);

const colorOfBytes = ([r, g, b, a = 255]) =>
  variant(
    'Color',
    [r, g, b, a].map((byte) => byte / 255),
  );

function colorOfText(text, namedColor) {
  const color = colorOfHex(text);
  return color ? variant('Color', color) : namedColor(text.toUpperCase().replace(/[ -]/g, '_'));
}

/** `Type(args)` for constant arguments, or undefined. `namedColor('RED')` gives that constant. */
export function construct(type, args, namedColor) {
  if (args.length === 0) return zeroOf(type);
  if (type === 'Color' && !isNumber(args[0])) {
    const color = args[0].type === 'String' ? colorOfText(args[0].value, namedColor) : args[0];
    if (color?.type !== 'Color') return undefined;
    return variant(type, [...color.value.slice(0, 3), Number(args[1]?.value ?? color.value[3])]);
  }
  if (args.length === 1) return convert(args[0], type);
  if (!args.every((arg) => isNumber(arg) || TUPLE_SIZES.has(arg.type))) return undefined;

  let parts = args.flatMap((arg) => (isNumber(arg) ? Number(arg.value) : arg.value));
  if (type === 'Color' && parts.length === 3) parts.push(1);
  if (type === 'Transform2D' && parts.length === 3) {
    parts = compose2D({ rotation: parts[0], position: parts.slice(1) });
  }
  // A Basis is built from columns and stored by rows.
  if (type === 'Basis') parts = parts.map((_, i) => parts[(i % 3) * 3 + Math.floor(i / 3)]);
  const isAxisAndAngle = type === 'Quaternion' && args.length === 2;
  if (isAxisAndAngle || parts.length !== TUPLE_SIZES.get(type)) return undefined;
  return variant(type, holdsIntegers(type) ? parts.map(Math.trunc) : parts);
}

/** A global function's result for constant arguments, or undefined. */
export function callGlobal(name, args, returns) {
  if (!args.every(isNumber)) return undefined;
  const numbers = args.map((arg) => Number(arg.value));
  if (name === 'Color8') return colorOfBytes(numbers);
  const apply = FUNCTIONS.get(name) ?? FUNCTIONS.get(name.replace(/[fi]$/, ''));
  const ofArguments = args.every((arg) => arg.type === 'int') ? 'int' : 'float';
  const type = returns === 'Nil' ? ofArguments : returns;
  return apply && convert(variant('float', apply(...numbers)), type);
}
