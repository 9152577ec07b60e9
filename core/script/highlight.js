import { toDisplay } from './editing/display.js';
import { CONTROL_KEYWORDS } from './keywords.js';

const COLOR_BY_KIND = {
  annotation: 'annotation',
  number: 'number',
  string: 'string',
  stringName: 'stringName',
  nodePath: 'nodePath',
  node: 'nodePath',
  operator: 'operator',
  invalid: 'invalid',
};

function colorOf(text, { kind, start, end }, isType) {
  if (kind === 'comment') return text.startsWith('##', start) ? 'docComment' : 'comment';
  if (kind !== 'keyword' && kind !== 'name') return COLOR_BY_KIND[kind] ?? 'text';
  const word = text.slice(start, end);
  if (kind === 'keyword') return CONTROL_KEYWORDS.has(word) ? 'controlFlow' : 'keyword';
  const isMember = text[start - 1] === '.';
  if (!isMember && isType(word)) return 'type';
  if (text[end] === '(') return 'function';
  if (/^[A-Z][A-Z\d_]+$/.test(word)) return 'constant';
  return isMember ? 'member' : 'text';
}

/**
 * The part `from..to` of a buffer's line as it is shown: `[{ text, color }]`, where `color` is a
 * key of the theme's `syntax`. Blank space joins a neighbour, to keep the spans few.
 */
export function spansOf({ text, tokens }, isType, from = 0, to = text.length) {
  const spans = [];
  let [start, color] = [from, null];
  for (const token of tokens) {
    if (token.start >= to) break;
    if (token.end <= from) continue;
    const next = colorOf(text, token, isType);
    if (color && next !== color) {
      spans.push({ text: toDisplay(text.slice(start, token.start)), color });
      start = token.start;
    }
    color = next;
  }
  if (start < to) spans.push({ text: toDisplay(text.slice(start, to)), color: color ?? 'text' });
  return spans;
}
