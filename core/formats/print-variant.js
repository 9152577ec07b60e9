import { fromByteArray } from 'base64-js';
import { holdsIntegers, holdsSingles, PACKED_ITEMS, TUPLE_SIZES } from './variant.js';

const ESCAPES = {
  '\\': '\\\\',
  '"': '\\"',
  '\n': '\\n',
  '\r': '\\r',
  '\t': '\\t',
  '\0': '\\u0000',
};
const escape = (character) => ESCAPES[character];

/** In quotes and on one line, as names and paths are written. */
export const quote = (text) => `"${text.replace(/[\\"\n\r\t\0]/g, escape)}"`;

const quoteLines = (text, eol) => `"${text.replace(/[\\"\r\0]/g, escape).replaceAll('\n', eol)}"`;

const printInteger = (n) => String(typeof n === 'bigint' ? n : BigInt(Math.trunc(n)));

function printReal(number) {
  if (Number.isNaN(number)) return 'nan';
  // Every Godot 4 reads `inf_neg`; `-inf` came with 4.5.
  if (!Number.isFinite(number)) return number > 0 ? 'inf' : 'inf_neg';
  const size = Math.abs(number);
  if (size === 0 || (size >= 1e-4 && size < 1e15)) return String(number);
  return number.toExponential().replace(/\b\d$/, '0$&');
}

/** The number with the fewest digits that is the same 32-bit float. */
export function shortestSingle(number) {
  const single = Math.fround(number);
  if (!Number.isFinite(single)) return single;
  for (let digits = 6; ; digits++) {
    const short = Number(single.toPrecision(digits));
    if (Math.fround(short) === single) return short;
  }
}

/** The function that writes one number of a tuple or a packed array. */
export function numberPrinter(type) {
  if (holdsIntegers(type)) return printInteger;
  return holdsSingles(type) ? (number) => printReal(shortestSingle(number)) : printReal;
}

/**
 * The text of a value, in the layout of Godot's own editor. `options` may hold `eol`, `base64`
 * (which only Godot 4.3 and later read) and `known`, a Map from inner Variants to text to keep.
 */
export function printVariant(whole, options = {}) {
  const { type, value } = whole;
  const { eol = '\n', base64, known } = options;
  const print = (part) => known?.get(part) ?? printVariant(part, options);
  const printType = (item = 'Variant') => (typeof item === 'string' ? item : print(item));

  switch (type) {
    case 'Nil':
    case 'bool':
    case 'Unknown':
      return String(value);
    case 'int':
      return printInteger(value);
    case 'float':
      return printReal(value).replace(/^-?\d+$/, '$&.0');
    case 'String':
      return quoteLines(value, eol);
    case 'StringName':
      return `&${quote(value)}`;
    case 'NodePath':
    case 'ExtResource':
    case 'SubResource':
    case 'Resource':
      return `${type}(${whole.uid ? `${quote(whole.uid)}, ` : ''}${quote(value)})`;
    case 'RID':
    case 'Callable':
    case 'Signal':
      return `${type}(${value ?? ''})`;
    case 'Object': {
      const fields = value.map(([name, part]) => `${quote(name)}:${print(part)}`);
      return `Object(${whole.className},${fields.join(',')})`;
    }
    case 'Array': {
      const items = value.map((part) => print(part) + (part.type === 'Object' ? eol : ''));
      const plain = `[${items.join(', ')}]`;
      return whole.elementType ? `Array[${printType(whole.elementType)}](${plain})` : plain;
    }
    case 'Dictionary': {
      const lines = value.map(([key, part]) => `${eol}${print(key)}: ${print(part)}`);
      const plain = lines.length ? `{${lines.join(',')}${eol}}` : '{}';
      if (!whole.keyType && !whole.valueType) return plain;
      return `Dictionary[${printType(whole.keyType)}, ${printType(whole.valueType)}](${plain})`;
    }
    case 'PackedStringArray':
      return `${type}(${value.map(quote).join(', ')})`;
    case 'PackedByteArray':
      return `${type}(${base64 && value.length ? `"${fromByteArray(value)}"` : value.join(', ')})`;
  }
  if (!TUPLE_SIZES.has(type) && !PACKED_ITEMS.has(type)) throw new Error(`No Variant type ${type}`);
  return `${type}(${Array.from(value, numberPrinter(type)).join(', ')})`;
}
