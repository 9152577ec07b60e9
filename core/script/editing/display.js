import { isLowSurrogate } from './text-diff.js';

// Android sets tab stops 20 pixels apart and iOS wraps after its twelfth, so tabs are shown as
// spaces. Characters that a text view takes for line breaks are shown as a mark.
export const TAB_WIDTH = 4;
const TAB_SPACES = ' '.repeat(TAB_WIDTH);
const UNSHOWABLE = /[\0\v\f\r\u0085\u2028\u2029]/g;
const JOINER = 0x200d;

export const toDisplay = (text) => text.replaceAll('\t', TAB_SPACES).replace(UNSHOWABLE, '\uFFFD');

export function displayOffset(text, offset) {
  let shown = offset;
  for (let at = text.indexOf('\t'); at >= 0 && at < offset; at = text.indexOf('\t', at + 1)) {
    shown += TAB_WIDTH - 1;
  }
  return shown;
}

/** The offset in `text` of one in its display. Inside a tab, `round` picks a side. */
export function textOffset(text, shown, round = Math.round) {
  let offset = shown;
  for (let at = text.indexOf('\t'); at >= 0 && at < offset; at = text.indexOf('\t', at + 1)) {
    if (offset < at + TAB_WIDTH) return at + round((offset - at) / TAB_WIDTH);
    offset -= TAB_WIDTH - 1;
  }
  return Math.max(0, Math.min(offset, text.length));
}

const isFlagLetter = (point) => point >= 0x1f1e6 && point <= 0x1f1ff;
const isModifier = (point) =>
  point === JOINER ||
  (point >= 0x1f3fb && point <= 0x1f3ff) ||
  (point >= 0xe0020 && point <= 0xe007f) ||
  (point >= 0x300 && /\p{M}/u.test(String.fromCodePoint(point)));

/** Whether `offset` would split what reads as one character: an accent, a flag, a joined emoji. */
function isInsideCharacter(text, offset) {
  if (offset <= 0 || offset >= text.length || text[offset - 1] === '\n') return false;
  const point = text.codePointAt(offset);
  if (isLowSurrogate(point) || isModifier(point)) return true;
  if (!isFlagLetter(point)) return text.charCodeAt(offset - 1) === JOINER;
  let letters = 0;
  while (isFlagLetter(text.codePointAt(offset - 2 * (letters + 1)))) letters++;
  return letters % 2 === 1;
}

/** The offset one whole character to the left (-1) or right (1). */
export function stepCharacter(text, offset, direction) {
  let next = offset + direction;
  while (isInsideCharacter(text, next)) next += direction;
  return Math.max(0, Math.min(next, text.length));
}

// The code font has no East Asian letters or emoji. These are the usual widths of the system's.
function widthAt(line, offset) {
  const code = line.charCodeAt(offset);
  if (code < 0x2e80) return line[offset] === '\t' ? TAB_WIDTH : 1;
  return code >= 0xd800 && code <= 0xdbff ? 2.1 : 1.67;
}

const isAscii = (text) => !/[^\0-\x7f]/.test(text);

/** How far into `line` an offset is drawn, in widths of a Latin letter. */
export function columnOf(line, offset) {
  if (isAscii(line)) return displayOffset(line, offset);
  let column = 0;
  for (let at = 0; at < Math.min(offset, line.length); at = stepCharacter(line, at, 1)) {
    column += widthAt(line, at);
  }
  return column;
}

/** The offset in `line` that is drawn nearest to `column`. */
export function offsetAtColumn(line, column) {
  if (isAscii(line)) return textOffset(line, Math.round(column));
  let [at, passed] = [0, 0];
  while (at < line.length && passed + widthAt(line, at) / 2 <= column) {
    passed += widthAt(line, at);
    at = stepCharacter(line, at, 1);
  }
  return at;
}

/** The columns of the widest line in `text`, or `known` if none is wider. */
export function widestLine(text, known = 0) {
  let widest = known;
  for (const line of text.split('\n')) {
    if (line.length * TAB_WIDTH <= widest) continue;
    const shown = displayOffset(line, line.length);
    if (shown * 2 > widest) widest = Math.max(widest, isAscii(line) ? shown : shown * 2);
  }
  return widest;
}
