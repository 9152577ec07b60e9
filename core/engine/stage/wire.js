// Variants as the JSON that bridge/stage/wire.gd decodes. Whatever the engine's `JSON.to_native`
// can read is in its form. The rest is a list whose first item says what it is.
import { fromByteArray } from 'base64-js';
import { PACKED_ITEMS, TUPLE_SIZES, partsOf } from '../../formats/variant.js';

const PREFIXES = { int: 'i:', float: 'f:', String: 's:', StringName: 'sn:', NodePath: 'np:' };
const LINKS = new Set(['ExtResource', 'SubResource', 'Resource', 'Object']);
const BY_COLUMNS = [0, 3, 6, 1, 4, 7, 2, 5, 8, 9, 10, 11];

function encodeNumbers(type, numbers) {
  const hasRows = type === 'Basis' || type === 'Transform3D';
  const args = hasRows ? numbers.map((_, i) => numbers[BY_COLUMNS[i]]) : numbers;
  if (args.every(Number.isFinite)) return { type, args };
  return ['numbers', type, args.map((n) => (Number.isFinite(n) ? n : String(n)))];
}

/** `link(variant)` encodes the resources and objects in the value. */
export function encodeValue(variant, link) {
  const { type, value } = variant;
  if (type === 'float' && !Number.isFinite(value)) return encodeNumbers(type, [value]);
  if (PREFIXES[type]) return PREFIXES[type] + value;
  if (type === 'bool') return value;
  if (LINKS.has(type)) return link(variant);
  if (type === 'PackedByteArray') return ['bytes', fromByteArray(value)];
  if (type === 'PackedStringArray') return { type, args: value };
  if (type === 'PackedInt64Array') return { type, args: value.map(String) };
  if (TUPLE_SIZES.has(type) || PACKED_ITEMS.has(type)) return encodeNumbers(type, value);
  const args = partsOf(variant)?.map((part) => encodeValue(part, link));
  if (!args) return null;
  return args.some(Array.isArray) ? [type.toLowerCase(), args] : { type, args };
}
