import * as fc from 'fast-check';
import {
  holdsIntegers,
  NIL,
  PACKED_ITEMS,
  TUPLE_SIZES,
  variant,
} from '../../core/formats/variant.js';

const of = (type, values) => values.map((value) => variant(type, value));
const few = (items) => fc.array(items, { maxLength: 3 });

const AWKWARD = [
  '"',
  '\\',
  '\n',
  '\r',
  '\t',
  ';',
  '[node name="x"]',
  ')',
  '=',
  'é',
  '日',
  '🎮',
  '$&',
  'a',
];
export const anyText = fc
  .array(fc.constantFrom(...AWKWARD), { maxLength: 6 })
  .map((p) => p.join(''));

const int64 = fc
  .bigInt({ min: -(2n ** 63n) + 1n, max: 2n ** 63n - 1n })
  .map((big) => (Number.isSafeInteger(Number(big)) ? Number(big) : big));
const unsigned = (number) => (number === 0 ? 0 : number);
const double = fc.oneof(fc.integer(), fc.double().map(unsigned));
const tuple = (type) => {
  const size = TUPLE_SIZES.get(type);
  const number = holdsIntegers(type) ? fc.integer() : fc.float().map(unsigned);
  return fc.array(number, { minLength: size, maxLength: size });
};

const PACKED = {
  PackedByteArray: fc.uint8Array({ maxLength: 5 }),
  PackedInt32Array: few(fc.integer()),
  PackedInt64Array: few(int64),
  PackedFloat32Array: few(fc.float().map(unsigned)),
  PackedFloat64Array: few(double),
  PackedStringArray: few(anyText),
};

const leaf = fc.oneof(
  fc.constant(NIL),
  of('bool', fc.boolean()),
  of('int', fc.oneof(fc.integer(), int64)),
  of('float', double),
  of('String', anyText),
  of('StringName', anyText),
  of('NodePath', fc.constantFrom('', '..', 'A b/é:position:x', '%A')),
  ...[...TUPLE_SIZES.keys()].map((type) => of(type, tuple(type))),
  ...[...PACKED_ITEMS].map(([type, item]) =>
    of(type, PACKED[type] ?? few(tuple(item)).map((v) => v.flat())),
  ),
);

/** Any Variant that a file can hold without referring to a resource. */
export const { anyVariant } = fc.letrec((tie) => ({
  anyVariant: fc.oneof(
    { maxDepth: 3 },
    leaf,
    leaf,
    of('Array', few(tie('anyVariant'))),
    few(of('int', fc.integer())).map((value) => ({ type: 'Array', elementType: 'int', value })),
    of('Dictionary', few(fc.tuple(leaf, tie('anyVariant')))),
    few(fc.tuple(of('String', anyText), tie('anyVariant'))).map((value) => ({
      type: 'Dictionary',
      keyType: 'String',
      valueType: 'Variant',
      value,
    })),
  ),
}));
