// A Variant is `{ type, value }` under Godot's own type names.
//
//   int                      a number, or a BigInt past 2^53
//   Vector2 … Projection     numbers, in the order of the file
//   Packed…Array             flat numbers, strings, or a Uint8Array
//   Array                    Variants; `elementType` when typed
//   Dictionary               [key, value] pairs; `keyType` and `valueType` when typed
//   Object                   [name, Variant] pairs, and `className`
//   ExtResource, SubResource the id
//   Resource                 a path, and maybe `uid`
//   Unknown                  the text of a type that a later Godot added
//
// The type of a container's items is a name, or a resource Variant that points at a script.

/** How many numbers each maths type holds. */
export const TUPLE_SIZES = new Map([
  ['Vector2', 2],
  ['Vector2i', 2],
  ['Vector3', 3],
  ['Vector3i', 3],
  ['Vector4', 4],
  ['Vector4i', 4],
  ['Rect2', 4],
  ['Rect2i', 4],
  ['Plane', 4],
  ['Quaternion', 4],
  ['Color', 4],
  ['AABB', 6],
  ['Transform2D', 6],
  ['Basis', 9],
  ['Transform3D', 12],
  ['Projection', 16],
]);

/** The type of each packed array's items. */
export const PACKED_ITEMS = new Map([
  ['PackedByteArray', 'int'],
  ['PackedInt32Array', 'int'],
  ['PackedInt64Array', 'int'],
  ['PackedFloat32Array', 'float'],
  ['PackedFloat64Array', 'float'],
  ['PackedStringArray', 'String'],
  ['PackedVector2Array', 'Vector2'],
  ['PackedVector3Array', 'Vector3'],
  ['PackedVector4Array', 'Vector4'],
  ['PackedColorArray', 'Color'],
]);

export const variant = (type, value) => ({ type, value });

export const NIL = variant('Nil', null);

export const holdsIntegers = (type) => type.endsWith('i') || PACKED_ITEMS.get(type) === 'int';

/** Whether the engine keeps this tuple's or packed array's numbers as 32-bit floats. */
export const holdsSingles = (type) =>
  !holdsIntegers(type) && type !== 'PackedFloat64Array' && type !== 'PackedStringArray';

export const isReference = ({ type }) => type === 'ExtResource' || type === 'SubResource';

const TYPE_FIELDS = ['elementType', 'keyType', 'valueType'];

/** The Variants inside a container, in the order of the text; null for any other type. */
export function partsOf({ type, value }) {
  if (type === 'Array') return value;
  if (type === 'Dictionary') return value.flat();
  return type === 'Object' ? value.map(([, part]) => part) : null;
}

const sameField = (a, b) => a === b || (!!a?.type && !!b?.type && sameVariant(a, b));
const sameScalar = (a, b) => a === b || Object.is(a, b);
const sameSingle = (a, b) => sameScalar(Math.fround(a), Math.fround(b));
const sameLists = (a, b, same) => a.length === b.length && a.every((item, i) => same(item, b[i]));

/** Whether two Variants agree in everything but their contents. */
export function sameShape(a, b) {
  if (a.type !== b.type || a.className !== b.className || a.uid !== b.uid) return false;
  if (a.type === 'Object') return sameLists(a.value, b.value, (x, y) => x[0] === y[0]);
  return TYPE_FIELDS.every((field) => sameField(a[field], b[field]));
}

/** Equal in type and value, at the precision that the engine keeps. Either may be undefined. */
export function sameVariant(a, b) {
  if (a === b) return true;
  if (!a || !b || !sameShape(a, b)) return false;
  if (TUPLE_SIZES.has(a.type) || PACKED_ITEMS.has(a.type)) {
    return sameLists(a.value, b.value, holdsSingles(a.type) ? sameSingle : sameScalar);
  }
  const parts = partsOf(a);
  return parts ? sameLists(parts, partsOf(b), sameVariant) : sameScalar(a.value, b.value);
}

/**
 * Passes everything that is not a container through `change`, at any depth, dictionary keys and
 * script types included. Gives the same object back when nothing changed.
 */
export function mapVariant(whole, change) {
  const { type, value } = whole;
  if (type !== 'Array' && type !== 'Dictionary' && type !== 'Object') return change(whole);
  let changed = false;
  const visit = (part) => {
    const next = typeof part === 'string' ? part : mapVariant(part, change);
    changed ||= next !== part;
    return next;
  };
  const next = { ...whole, value: value.map(type === 'Array' ? visit : (pair) => pair.map(visit)) };
  for (const field of TYPE_FIELDS) if (whole[field]) next[field] = visit(whole[field]);
  return changed ? next : whole;
}

/** Calls `visit` on all that `mapVariant` would pass through. */
export function visitVariant(whole, visit) {
  mapVariant(whole, (part) => {
    visit(part);
    return part;
  });
}
