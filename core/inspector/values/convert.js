import {
  holdsIntegers,
  NIL,
  PACKED_ITEMS,
  sameVariant,
  TUPLE_SIZES,
  variant,
} from '../../formats/variant.js';
import { IDENTITY_2D, IDENTITY_3D } from '../../view/matrices.js';
import { isNumber } from './operators.js';

export const TEXT_TYPES = new Set(['String', 'StringName', 'NodePath']);

const ZEROS = {
  bool: false,
  int: 0,
  float: 0,
  Color: [0, 0, 0, 1],
  Quaternion: [0, 0, 0, 1],
  Transform2D: IDENTITY_2D,
  Basis: IDENTITY_3D.slice(0, 9),
  Transform3D: IDENTITY_3D,
  Projection: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1],
  PackedByteArray: new Uint8Array(),
};

export const isList = (type) => type === 'Array' || PACKED_ITEMS.has(type);

/** What a variable of this type holds before anything is assigned. */
export function zeroOf(type) {
  if (Object.hasOwn(ZEROS, type)) return variant(type, ZEROS[type]);
  if (TEXT_TYPES.has(type)) return variant(type, '');
  if (TUPLE_SIZES.has(type)) return variant(type, Array(TUPLE_SIZES.get(type)).fill(0));
  return isList(type) || type === 'Dictionary' ? variant(type, []) : NIL;
}

const strideOf = (type) => TUPLE_SIZES.get(PACKED_ITEMS.get(type)) ?? 1;

/** How many items an array, packed array or dictionary holds. */
export const sizeOf = ({ type, value }) => value.length / strideOf(type);

/** One item of an array or packed array, as a Variant. */
export function itemOf({ type, value }, index) {
  if (type === 'Array') return value[index];
  const stride = strideOf(type);
  const item = stride > 1 ? value.slice(index * stride, (index + 1) * stride) : value[index];
  return variant(PACKED_ITEMS.get(type), item);
}

export const itemsOf = (list) => Array.from({ length: sizeOf(list) }, (_, i) => itemOf(list, i));

/** `list` with other items, which are of its item type. */
export function withItems(list, items) {
  if (list.type === 'Array') return { ...list, value: items };
  const flat = items.flatMap((item) => item.value);
  return variant(list.type, list.type === 'PackedByteArray' ? Uint8Array.from(flat) : flat);
}

/** The value as the engine would take it into a variable of `type`; undefined if it would not. */
export function convert(value, type) {
  if (value.type === type || type === 'Nil') return value;
  if (type === 'float' && isNumber(value)) return variant(type, Number(value.value));
  if (type === 'int' && isNumber(value)) {
    return Number.isFinite(value.value) ? variant(type, Math.trunc(value.value) + 0) : undefined;
  }
  if (TEXT_TYPES.has(type) && TEXT_TYPES.has(value.type)) return variant(type, value.value);
  if (TUPLE_SIZES.has(type) && type.replace(/i$/, '') === value.type.replace(/i$/, '')) {
    if (!holdsIntegers(type)) return variant(type, value.value);
    return value.value.every(Number.isFinite)
      ? variant(type, value.value.map(Math.trunc))
      : undefined;
  }
  if (!isList(type) || !isList(value.type)) return undefined;
  if (type === 'Array') return variant(type, itemsOf(value));
  const items = itemsOf(value).map((item) => convert(item, PACKED_ITEMS.get(type)));
  return items.includes(undefined) ? undefined : withItems({ type }, items);
}

/** A value from a file, as the type of `usual` and small enough for arithmetic, or else `usual`. */
export function fitted(value, usual) {
  const converted = value && convert(value, usual.type);
  return converted && typeof converted.value !== 'bigint' ? converted : usual;
}

/** A container without the types of its items. */
export const untyped = ({ elementType, keyType, valueType, ...value }) => value;

/** Whether the engine would end up with the same value from either. */
export function sameValue(a, b) {
  if (a === b || !a || !b) return a === b;
  if (a.type === b.type) return sameVariant(a, b) || sameVariant(untyped(a), untyped(b));
  const sameAs = (x, y) => y.type !== 'Nil' && sameValue(convert(x, y.type), y);
  return sameAs(a, b) && sameAs(b, a);
}
