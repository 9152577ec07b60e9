import { createHeaderCheck } from './check-header.js';
import { Cursor } from './cursor.js';
import { readHeader } from './header.js';
import { readVariant } from './parse-variant.js';
import { makeProp, makeSection } from './section.js';

const NUMBER = String.raw`-?\d+(?:\.\d+)?(?:e[-+]\d+)?`;
const tuple = (names, size) => String.raw`(?:${names})\((?:${NUMBER}, ){${size - 1}}${NUMBER}\)`;
const PLAIN_VALUES = [
  tuple('Vector2i?', 2),
  NUMBER,
  'true|false',
  String.raw`&?"[^"\\]{0,200}"`,
  String.raw`(?:Ext|Sub)Resource\("\w+"\)`,
  tuple('Transform3D', 12),
  tuple('Color|Rect2|Quaternion', 4),
  tuple('Vector3', 3),
];
// Most lines are checked whole by this one pattern, and decoded only when asked for.
const PLAIN_LINE = new RegExp(String.raw`(([\w/:]+) ?= ?)(${PLAIN_VALUES.join('|')})(\r?\n)`, 'y');
const BARE_KEY = /[^="\n;]+/y;
const LINE_END = /[ \t]*(?:[;#][^\n]*)?\r?\n/y;
const FILE_HEADER = /\[\s*gd_(scene|resource)\b/y;
const CONFIG_HEADER = /\[((?:\\\]|[^\]\n])*)\]/y;

const readLineEnd = (cursor) => cursor.match(LINE_END)?.[0] ?? '';

function readProp(cursor, lead) {
  const { text, at: start } = cursor;
  const key =
    text[start] === '"' ? cursor.string() : cursor.match(BARE_KEY)?.[0].replace(/\s/g, '');
  if (key === undefined) cursor.fail('Expected a property name');
  cursor.expect('=');
  cursor.peek();
  const from = cursor.at;
  readVariant(cursor);
  const raw = text.slice(from, cursor.at);
  return makeProp(key, lead, text.slice(start, from), raw, readLineEnd(cursor));
}

/** Reads up to the next header, and leaves the cursor before that header's lead. */
function readProps(cursor) {
  const props = [];
  for (;;) {
    const plain = cursor.match(PLAIN_LINE);
    if (plain) {
      props.push(makeProp(plain[2], '', plain[1], plain[3], plain[4]));
      continue;
    }
    const from = cursor.at;
    const next = passLead(cursor);
    if (next === '[' || next === undefined) {
      cursor.at = from;
      return props;
    }
    props.push(readProp(cursor, cursor.text.slice(from, cursor.at)));
  }
}

// People write `#` comments by habit, and Godot opens such files.
function passLead(cursor) {
  while (cursor.peek() === '#') cursor.passLine();
  return cursor.text[cursor.at];
}

function readConfigHeader(cursor) {
  const name = cursor.match(CONFIG_HEADER)?.[1] ?? cursor.fail('Expected "]"');
  return { tag: name.replaceAll('\\]', ']').trim(), attrs: {} };
}

/** Splits a scene, resource or config file into sections, checking every value on the way. */
export function parseSections(source, format, file) {
  const bom = source.startsWith('\uFEFF');
  const eol = source[source.indexOf('\n') - 1] === '\r' ? '\r\n' : '\n';
  // With a last line end added, every line can be moved or followed by another.
  const openEnd = source.endsWith('\n') ? '' : eol;
  const text = source.slice(bom ? 1 : 0) + openEnd;
  const config = format === 'config';
  const style = { eol, assign: config ? '=' : ' = ', gap: config ? eol : '' };
  const cursor = new Cursor(text, { file, eol });
  const sections = [];
  let problemOf;

  if (config) {
    sections.push(makeSection('', {}, readProps(cursor), style, '', '', null));
  } else {
    passLead(cursor);
    const [, kind] = cursor.match(FILE_HEADER) ?? cursor.fail('No scene or resource header');
    problemOf = createHeaderCheck(kind === 'scene');
    cursor.at = 0;
  }
  let from = cursor.at;
  while (passLead(cursor) !== undefined) {
    const start = cursor.at;
    const header = config ? readConfigHeader(cursor) : readHeader(cursor);
    const problem = problemOf?.(header);
    if (problem) cursor.fail(problem, start);
    const { tag, attrs } = header;
    readLineEnd(cursor);
    const lead = text.slice(from, start);
    const head = text.slice(start, cursor.at);
    const props = readProps(cursor);
    sections.push(makeSection(tag, attrs, props, style, lead, head, text.slice(from, cursor.at)));
    from = cursor.at;
  }
  return { format, sections, style, bom, openEnd, tail: text.slice(from) };
}
