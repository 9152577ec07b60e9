import { KEYWORDS, VALUE_KEYWORDS } from './keywords.js';

// What one line hands to the next is a single integer, so that two states compare with ===.
export const START_STATE = 0;
const IN_STRING = 1;
const SINGLE_QUOTED = 2;
const TRIPLE_QUOTED = 4;
const STRING_NAME = 8;
const NODE_PATH = 16;
const AFTER_OPERAND = 32;
const AFTER_BACKSLASH = 64;
const DEPTH_SHIFT = 7;

export const isInString = (state) => (state & IN_STRING) !== 0;

// A table instead of regular expressions: Hermes runs those slowly.
const [LETTER, DIGIT, OTHER, BLANK, QUOTE, OPEN, CLOSE, PUNCTUATION, OPERATOR] = Array(9).keys();
const CLASSES = new Uint8Array(0x10000).fill(OTHER, 0, 0xaa);
CLASSES.fill(LETTER, 65, 91).fill(LETTER, 97, 123).fill(DIGIT, 48, 58);
// Typographic quotes, dashes and spaces arrive by paste and are no part of a name.
CLASSES.fill(OTHER, 0x2000, 0x2030);
for (const [characters, kind] of [
  ['_', LETTER],
  [' \t\r\uFEFF', BLANK],
  ['"\'', QUOTE],
  ['([{', OPEN],
  [')]}', CLOSE],
  [',;:.', PUNCTUATION],
  ['+-*/%=<>!&|^~', OPERATOR],
]) {
  for (const character of characters) CLASSES[character.charCodeAt(0)] = kind;
}

const [HASH, DOLLAR, PERCENT, AMPERSAND, DOT, AT, BACKSLASH, CARET, RAW, APOSTROPHE, QUOTATION] =
  Array.from('#$%&.@\\^r\'"', (character) => character.charCodeAt(0));

const NUMBER = /0[xX][\da-fA-F_]*|0[bB][01_]*|[\d_]*(?:\.(?!\.)[\d_]*)?(?:[eE][+-]?[\d_]+)?/y;
const SYMBOL = /->|&&|\|\||\.{1,3}|(?:\*\*|<<|>>|[-+*/%=<>!&|^:])=?|./y;
const QUOTED_SEGMENT = /"(?:[^"\\\n]|\\.)*"|'(?:[^'\\\n]|\\.)*'/y;

export const isNameCharacter = (code) => CLASSES[code] <= DIGIT;

function matchEnd(pattern, text, at) {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex : at;
}

function nameEnd(text, at, to) {
  let end = at;
  while (end < to && CLASSES[text.charCodeAt(end)] <= DIGIT) end++;
  return end;
}

/** Where the open string closes, or -1 if it runs past the line. */
function stringEnd(text, from, to, string) {
  const quote = string & SINGLE_QUOTED ? APOSTROPHE : QUOTATION;
  for (let at = from; at < to; at++) {
    const code = text.charCodeAt(at);
    if (code === BACKSLASH) at++;
    else if (code !== quote) continue;
    else if (!(string & TRIPLE_QUOTED)) return at + 1;
    else if (text.charCodeAt(at + 1) === quote && text.charCodeAt(at + 2) === quote) return at + 3;
  }
  return -1;
}

function stringKind(string) {
  if (string & STRING_NAME) return 'stringName';
  return string & NODE_PATH ? 'nodePath' : 'string';
}

/** The end of `$A/B`, `$"A b"`, `$/root/A`, `%A` or `$A/%B`. */
function nodeEnd(text, start, to) {
  let at = text[start] === '$' ? start + 1 : start;
  if (text[at] === '/') at++;
  for (;;) {
    if (text[at] === '%') at++;
    const isName = CLASSES[text.charCodeAt(at)] === LETTER;
    const end = isName ? nameEnd(text, at, to) : matchEnd(QUOTED_SEGMENT, text, at);
    if (end === at || text[end] !== '/') return end;
    at = end + 1;
  }
}

/**
 * Adds the tokens of the line `text[from..to)` to `tokens` and returns the state for the next
 * line. That state is START_STATE exactly when the statement ends with this line.
 */
export function scanLine(text, from, to, state, tokens) {
  let depth = state >> DEPTH_SHIFT;
  // After a value `%` is the remainder; anywhere else it begins a unique node name.
  let afterOperand = (state & AFTER_OPERAND) !== 0;
  let afterBackslash = false;
  let afterDot = false;
  let at = from;

  if (state & IN_STRING) {
    at = stringEnd(text, from, to, state);
    if (to > from) tokens.push({ kind: stringKind(state), start: from, end: at < 0 ? to : at });
    if (at < 0) return state;
    afterOperand = true;
  }

  const firstToken = tokens.length;
  while (at < to) {
    const start = at;
    const code = text.charCodeAt(at++);
    const type = CLASSES[code];
    if (type === BLANK) continue;
    const nextType = CLASSES[text.charCodeAt(at)];
    let kind;
    let isOperand = true;

    if (
      type === QUOTE ||
      (nextType === QUOTE && (code === RAW || code === AMPERSAND || code === CARET))
    ) {
      if (type !== QUOTE) at++;
      const quote = text[at - 1];
      let string = IN_STRING | (quote === "'" ? SINGLE_QUOTED : 0);
      if (code === AMPERSAND) string |= STRING_NAME;
      if (code === CARET) string |= NODE_PATH;
      if (text[at] === quote && text[at + 1] === quote) {
        string |= TRIPLE_QUOTED;
        at += 2;
      }
      kind = stringKind(string);
      at = stringEnd(text, at, to, string);
      if (at < 0) {
        tokens.push({ kind, start, end: to });
        return (depth << DEPTH_SHIFT) | string;
      }
    } else if (type === LETTER) {
      at = nameEnd(text, at, to);
      const word = afterDot ? '' : text.slice(start, at);
      kind = KEYWORDS.has(word) ? 'keyword' : 'name';
      isOperand = kind === 'name' || VALUE_KEYWORDS.has(word);
    } else if (type === OPEN) {
      kind = 'open';
      isOperand = false;
      depth++;
    } else if (type === CLOSE) {
      kind = 'close';
      if (depth > 0) depth--;
    } else if (type === DIGIT || (code === DOT && nextType === DIGIT)) {
      kind = 'number';
      at = matchEnd(NUMBER, text, start);
    } else if (code === DOLLAR || (code === PERCENT && !afterOperand && text[at] !== '=')) {
      kind = 'node';
      at = nodeEnd(text, start, to);
    } else if (type === PUNCTUATION || type === OPERATOR) {
      if (nextType >= PUNCTUATION) at = matchEnd(SYMBOL, text, start);
      kind = type === PUNCTUATION && at === start + 1 ? 'punctuation' : 'operator';
      isOperand = false;
    } else if (code === AT) {
      kind = 'annotation';
      isOperand = false;
      at = nameEnd(text, at, to);
    } else if (code === HASH) {
      // Godot lets whole comment lines stand between a backslash and the rest of the statement.
      afterBackslash = tokens.length === firstToken && (state & AFTER_BACKSLASH) !== 0;
      tokens.push({ kind: 'comment', start, end: text[to - 1] === '\r' ? to - 1 : to });
      break;
    } else {
      afterBackslash = code === BACKSLASH && (at === to || (at === to - 1 && text[at] === '\r'));
      kind = afterBackslash ? 'continuation' : 'invalid';
      isOperand = afterOperand;
    }

    tokens.push({ kind, start, end: at });
    afterOperand = isOperand;
    afterDot = code === DOT && at === start + 1;
  }

  if (depth === 0 && !afterBackslash) return START_STATE;
  const flags = (afterOperand ? AFTER_OPERAND : 0) | (afterBackslash ? AFTER_BACKSLASH : 0);
  return (depth << DEPTH_SHIFT) | flags;
}

/** The offset of the line feed that ends the line at `from`, or the end of the text. */
export function lineEndAt(text, from) {
  const end = text.indexOf('\n', from);
  return end < 0 ? text.length : end;
}

/**
 * GDScript as `[{ kind, start, end }]`, with only blank space between tokens. The kinds: name,
 * keyword, annotation, number, string, stringName, nodePath, node, open, close, punctuation,
 * operator, comment, continuation and invalid. A string that spans lines is one token.
 */
export function tokenize(text) {
  const tokens = [];
  let state = START_STATE;
  for (let from = 0, to; from <= text.length; from = to + 1) {
    to = lineEndAt(text, from);
    state = scanJoining(text, from, to, state, tokens);
  }
  return tokens;
}

/** Like scanLine, but the rest of an open string extends the last token. */
export function scanJoining(text, from, to, state, tokens) {
  const count = tokens.length;
  const next = scanLine(text, from, to, state, tokens);
  if (state & IN_STRING && tokens.length > count) {
    tokens[count - 1].end = tokens.splice(count, 1)[0].end;
  }
  return next;
}
