import { Cursor } from './cursor.js';
import { readVariant } from './parse-variant.js';
import { patchVariant } from './patch-variant.js';
import { printVariant, quote } from './print-variant.js';
import { sameVariant } from './variant.js';

const NAME = /[A-Za-z_]\w*/y;
const PLAIN_ATTR = / ([a-z_]+)="([^"\\\r]*)"/y;

// Where Godot puts each attribute, so that a new one lands in the same place.
const ORDER =
  `name signal from to method flags unbinds binds type script_class load_steps format uid
  path id parent parent_id_path owner index unique_id node_paths groups instance_placeholder
  instance`.split(/\s+/);

function readName(cursor, what) {
  const from = cursor.at;
  cursor.peek();
  return cursor.match(NAME)?.[0] ?? cursor.fail(`Expected ${what}`, from);
}

/**
 * Reads `[tag key=value …]`. An attribute is a string where the file has text, else a Variant.
 * `spans`, if given, receives where each one stands.
 */
export function readHeader(cursor, spans) {
  cursor.expect('[');
  const tag = readName(cursor, 'a section name');
  const attrs = {};
  for (;;) {
    const from = cursor.at;
    const plain = !spans && cursor.match(PLAIN_ATTR);
    if (plain) {
      attrs[plain[1]] = plain[2];
      continue;
    }
    if (cursor.accept(']')) return { tag, attrs, end: from };
    const key = readName(cursor, '"]"');
    cursor.expect('=');
    cursor.peek();
    const start = cursor.at;
    const read = readVariant(cursor);
    if (key === '__proto__') cursor.fail(`Unknown attribute "${key}"`, from);
    // Format 2 numbers its resources where later formats name them.
    attrs[key] = read.type === 'String' || key === 'id' ? String(read.value) : read;
    spans?.push({ key, from, start, end: cursor.at });
  }
}

export const sameAttr = (a, b) =>
  typeof a === 'string' || typeof b === 'string' ? a === b : sameVariant(a, b);

const printAttr = (value, eol) =>
  typeof value === 'string' ? quote(value) : printVariant(value, { eol });

/** Renaming a node changes `parent`, and nothing else, in the header of each node below it. */
function patchParent(head, old, attrs) {
  for (const key in attrs) if (key !== 'parent' && attrs[key] !== old[key]) return null;
  const parts = attrs.parent === undefined ? [] : head.split(` parent="${old.parent}"`);
  return parts.length === 2 ? parts.join(` parent=${quote(attrs.parent)}`) : null;
}

/** The header `head`, written for `headAttrs`, with `attrs`. What did not change keeps its text. */
export function patchHeader(head, headAttrs, attrs, eol) {
  const quick = headAttrs.parent !== attrs.parent && patchParent(head, headAttrs, attrs);
  if (quick) return quick;
  const spans = [];
  const old = readHeader(new Cursor(head, { eol }), spans);
  const pieces = [];
  for (const { key, from, start, end } of spans) {
    const value = attrs[key];
    if (value === undefined) continue;
    let text = head.slice(start, end);
    if (Object.hasOwn(attrs, key) && !sameAttr(old.attrs[key], value)) {
      text = typeof value === 'string' ? quote(value) : patchVariant(text, value, eol);
    }
    pieces.push({ key, text: head.slice(from, start) + text });
  }
  for (const [key, value] of Object.entries(attrs)) {
    if (value === undefined || Object.hasOwn(old.attrs, key)) continue;
    const rank = ORDER.indexOf(key);
    const later = rank < 0 ? -1 : pieces.findIndex((piece) => ORDER.indexOf(piece.key) > rank);
    const piece = { key, text: ` ${key}=${printAttr(value, eol)}` };
    pieces.splice(later < 0 ? pieces.length : later, 0, piece);
  }
  const middle = pieces.map((piece) => piece.text).join('');
  return head.slice(0, spans[0]?.from ?? old.end) + middle + head.slice(old.end);
}
