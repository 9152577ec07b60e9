import { toByteArray } from 'base64-js';
import { MAX_DEPTH } from '../limits.js';
import { Cursor } from './cursor.js';
import { holdsIntegers, NIL, PACKED_ITEMS, TUPLE_SIZES, variant } from './variant.js';

const NUMBER = /-?\d+(\.\d*)?([eE][-+]?\d+)?/y;
const WORD = /-?[A-Za-z_]\w*/y;
const HEX_COLOUR = /#((?:[0-9a-f]{3}){1,2}|(?:[0-9a-f]{4}){1,2})\b/iy;
const NOT_BASE64 = /[^A-Za-z0-9+/=]/;
const INT_MAX = 0x7fffffffffffffffn;

const WORDS = new Map([
  ['true', variant('bool', true)],
  ['false', variant('bool', false)],
  ['null', NIL],
  ['nil', NIL],
  ['inf', variant('float', Infinity)],
  ['-inf', variant('float', -Infinity)],
  ['inf_neg', variant('float', -Infinity)],
  ['nan', variant('float', NaN)],
]);

// Names from before Godot 4, which it still reads.
const OLD_NAMES = new Map(
  Object.entries({
    Transform2D: ['Matrix32'],
    Quaternion: ['Quat'],
    AABB: ['Rect3'],
    Basis: ['Matrix3'],
    Transform3D: ['Transform'],
    PackedByteArray: ['PoolByteArray', 'ByteArray'],
    PackedInt32Array: ['PackedIntArray', 'PoolIntArray', 'IntArray'],
    PackedFloat32Array: ['PackedRealArray', 'PoolRealArray', 'FloatArray'],
    PackedStringArray: ['PoolStringArray', 'StringArray'],
    PackedVector2Array: ['PoolVector2Array', 'Vector2Array'],
    PackedVector3Array: ['PoolVector3Array', 'Vector3Array'],
    PackedVector4Array: ['PoolVector4Array', 'Vector4Array'],
    PackedColorArray: ['PoolColorArray', 'ColorArray'],
  }).flatMap(([type, names]) => names.map((name) => [name, type])),
);

function readNumberLiteral(cursor) {
  const found = cursor.match(NUMBER);
  if (!found) return null;
  const number = Number(found[0]);
  if (found[1] || found[2]) return variant('float', number);
  if (Number.isSafeInteger(number)) return variant('int', number || 0);
  // Like the engine, take an integer that does not fit as the nearest one that does.
  const big = BigInt(found[0]);
  return variant('int', big > INT_MAX ? INT_MAX : big < ~INT_MAX ? ~INT_MAX : big);
}

function readNumber(cursor) {
  cursor.peek();
  const read = readNumberLiteral(cursor) ?? WORDS.get(cursor.match(WORD)?.[0]);
  if (read?.type !== 'int' && read?.type !== 'float') cursor.fail('Expected a number');
  return read.value;
}

/** Most lists of numbers are also JSON, which the runtime reads many times faster than we can. */
function readJsonNumbers(cursor) {
  const end = cursor.text.indexOf(')', cursor.at);
  const body = cursor.text.slice(cursor.at, end);
  if (end < 0 || /[^\d.,e +-]/.test(body)) return null;
  try {
    const numbers = JSON.parse(`[${body}]`);
    cursor.at = end + 1;
    return numbers;
  } catch {
    return null;
  }
}

function readNumbers(cursor, type) {
  const readEach = () => cursor.list(')', () => readNumber(cursor));
  if (type === 'PackedInt64Array') return readEach();
  const numbers = readJsonNumbers(cursor) ?? readEach().map(Number);
  return holdsIntegers(type) ? numbers.map(Math.trunc) : numbers;
}

function closed(cursor, value) {
  cursor.expect(')');
  return value;
}

function readBytes(cursor, type) {
  if (cursor.peek() !== '"') return variant(type, new Uint8Array(readNumbers(cursor, type)));
  const base64 = closed(cursor, cursor.string());
  if (base64.length % 4 || NOT_BASE64.test(base64)) cursor.fail('Malformed base64 data');
  // Meshes and images are megabytes of base64, decoded only when someone looks.
  let bytes;
  return {
    type,
    get value() {
      return (bytes ??= toByteArray(base64));
    },
  };
}

function readPacked(cursor, type) {
  if (type === 'PackedByteArray') return readBytes(cursor, type);
  if (type === 'PackedStringArray') {
    const strings = cursor.list(')', () => cursor.string());
    return variant(type, strings);
  }
  const numbers = readNumbers(cursor, type);
  numbers.length -= numbers.length % (TUPLE_SIZES.get(PACKED_ITEMS.get(type)) ?? 1);
  return variant(type, numbers);
}

function readHexColour(cursor) {
  const digits = cursor.match(HEX_COLOUR)?.[1] ?? cursor.fail('Malformed colour');
  const pairs = (digits.length < 6 ? digits.replace(/./g, '$&$&') : digits).padEnd(8, 'f');
  const channels = pairs.match(/../g).map((pair) => parseInt(pair, 16) / 255);
  return variant('Color', channels);
}

function readPairs(cursor, closer, readKey, readPart) {
  return cursor.list(closer, () => {
    const key = readKey();
    cursor.expect(':');
    return [key, readPart()];
  });
}

function readItemType(cursor, readPart) {
  cursor.peek();
  const from = cursor.at;
  const name = cursor.match(WORD)?.[0] ?? cursor.fail('Expected a type');
  if (cursor.peek() !== '(') return name;
  cursor.at = from;
  return readPart();
}

function readTyped(cursor, type, readPart) {
  cursor.expect('[');
  const types = cursor.list(']', () => readItemType(cursor, readPart));
  cursor.expect('(');
  const plain = closed(cursor, readPart());
  if (plain.type !== type || types.length !== (type === 'Array' ? 1 : 2)) {
    cursor.fail(`Malformed typed ${type}`);
  }
  return type === 'Array'
    ? { ...plain, elementType: types[0] }
    : { ...plain, keyType: types[0], valueType: types[1] };
}

function readConstructor(cursor, type, start, readPart) {
  if (!cursor.accept('(')) cursor.fail(`Unknown word "${type}"`, start);
  if (TUPLE_SIZES.has(type)) {
    const numbers = readNumbers(cursor, type);
    const size = TUPLE_SIZES.get(type);
    if (numbers.length !== size) cursor.fail(`${type} needs ${size} numbers`, start);
    return variant(type, numbers);
  }
  if (PACKED_ITEMS.has(type)) return readPacked(cursor, type);
  switch (type) {
    case 'NodePath':
      return variant(type, closed(cursor, cursor.string()));
    case 'ExtResource':
    case 'SubResource': {
      const id = cursor.peek() === '"' ? cursor.string() : String(readNumber(cursor));
      return variant(type, closed(cursor, id));
    }
    case 'Resource': {
      const names = cursor.list(')', () => cursor.string());
      if (names.length === 0) cursor.fail('Resource needs a path', start);
      if (names.length === 1) return variant(type, names[0]);
      const [uid, value] = names[0].startsWith('uid://') ? names : names.reverse();
      return { type, value, uid };
    }
    case 'RID':
      return variant(type, readNumbers(cursor, 'PackedInt64Array')[0] ?? null);
    case 'Callable':
    case 'Signal':
      return variant(type, closed(cursor, null));
    case 'Object': {
      cursor.peek();
      const className = cursor.match(WORD)?.[0] ?? cursor.fail('Expected a class name');
      cursor.expect(',');
      return { type, className, value: readPairs(cursor, ')', () => cursor.string(), readPart) };
    }
    default:
      cursor.list(')', readPart);
      return variant('Unknown', cursor.text.slice(start, cursor.at));
  }
}

function readByFirstCharacter(cursor, first, readPart) {
  const start = cursor.at;
  switch (first) {
    case '"':
      return variant('String', cursor.string());
    case '&':
    case '@':
      cursor.at++;
      return variant('StringName', cursor.string());
    case '[':
      cursor.at++;
      return variant('Array', cursor.list(']', readPart));
    case '{':
      cursor.at++;
      return variant('Dictionary', readPairs(cursor, '}', readPart, readPart));
    case '#':
      return readHexColour(cursor);
  }
  const number = readNumberLiteral(cursor);
  if (number) return number;
  const word = cursor.match(WORD)?.[0] ?? cursor.fail('Expected a value');
  if (word === 'Array' || word === 'Dictionary') return readTyped(cursor, word, readPart);
  return WORDS.get(word) ?? readConstructor(cursor, OLD_NAMES.get(word) ?? word, start, readPart);
}

/** Reads the next value. `spans`, if given, receives `{ start, end, value, parts }` for it. */
export function readVariant(cursor, spans, depth = 0) {
  if (depth > MAX_DEPTH) cursor.fail(`Values nested deeper than the limit of ${MAX_DEPTH}`);
  const first = cursor.peek();
  const start = cursor.at;
  const parts = spans && [];
  const value = readByFirstCharacter(cursor, first, () => readVariant(cursor, parts, depth + 1));
  spans?.push({ start, end: cursor.at, value, parts });
  return value;
}

/** Decodes the text of one value, or throws a FormatError. */
export function parseVariant(text, options) {
  const cursor = new Cursor(text, options);
  const value = readVariant(cursor);
  if (cursor.peek() !== undefined) cursor.fail('Unexpected text after the value');
  return value;
}
