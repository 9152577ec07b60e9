import { isInString, lineEndAt, scanJoining, scanLine, START_STATE } from './tokenize.js';

const isCode = (token) => token.kind !== 'comment' && token.kind !== 'continuation';
const BLOCK_LINE_STARTS = ' \t\r\n#';

/** Reads GDScript a logical line at a time, so that a caller can stop early. */
export function createStatementReader(text) {
  let at = text[0] === '\uFEFF' ? 1 : 0;
  let nextLine = 1;
  const nextQuotes = { '"': -1, "'": -1 };

  function hasQuote(quote, to) {
    if (nextQuotes[quote] < at) {
      const found = text.indexOf(quote, at);
      nextQuotes[quote] = found < 0 ? Infinity : found;
    }
    return nextQuotes[quote] < to;
  }

  /**
   * The next `{ tokens, words, indent, line, start, end }` without comments, or null at the end.
   * `words` holds each token's text, and lines count from 1.
   */
  function read() {
    while (at <= text.length) {
      const start = at;
      const line = nextLine;
      const all = [];
      let state = START_STATE;
      do {
        const to = lineEndAt(text, at);
        state = scanJoining(text, at, to, state, all);
        at = to + 1;
        nextLine++;
      } while (state !== START_STATE && at <= text.length);

      const tokens = all.filter(isCode);
      if (tokens.length === 0) continue;
      const words = tokens.map((token) => text.slice(token.start, token.end));
      const indent = text.slice(start, all[0].start);
      return { tokens, words, indent, line, start, end: tokens[tokens.length - 1].end };
    }
    return null;
  }

  /** Passes the lines indented deeper than `indent`, tokenizing only those that may open a string. */
  function skipBlock(indent) {
    let state = START_STATE;
    while (at < text.length) {
      const to = lineEndAt(text, at);
      const inString = isInString(state);
      const first = at + indent.length;
      const isShallow = first < to && !BLOCK_LINE_STARTS.includes(text[first]);
      if (!inString && (isShallow || !text.startsWith(indent, at))) return;
      if (inString || hasQuote('"', to) || hasQuote("'", to)) {
        state = scanLine(text, at, to, inString ? state : START_STATE, []);
      }
      at = to + 1;
      nextLine++;
    }
  }

  return { read, skipBlock };
}

/** The index of the bracket that closes the one at `open`, or the length if none does. */
export function closingIndex(tokens, open) {
  let depth = 0;
  for (let index = open; index < tokens.length; index++) {
    if (tokens[index].kind === 'open') depth++;
    else if (tokens[index].kind === 'close' && --depth === 0) return index;
  }
  return tokens.length;
}

/** The index of the first of `stops` in `from..to` that is outside brackets, or `to`. */
export function indexOutsideBrackets({ tokens, words }, stops, from, to = words.length) {
  for (let index = from; index < to; index++) {
    if (stops.includes(words[index])) return index;
    if (tokens[index].kind === 'open') index = closingIndex(tokens, index);
  }
  return to;
}

/** The `[from, to]` token ranges between the commas of the bracket at `open`. */
export function itemRanges(statement, open) {
  const close = closingIndex(statement.tokens, open);
  const ranges = [];
  for (let from = open + 1, to; from < close; from = to + 1) {
    to = indexOutsideBrackets(statement, [','], from, close);
    if (to > from) ranges.push([from, to]);
  }
  return ranges;
}

/** The tokens `from..to` as one line of source without comments, or null if there are none. */
export function sourceOf({ tokens, words }, from, to) {
  if (from >= to) return null;
  let source = words[from];
  for (let index = from + 1; index < to; index++) {
    source += tokens[index].start > tokens[index - 1].end ? ` ${words[index]}` : words[index];
  }
  return source;
}
