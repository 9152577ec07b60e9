import { lineEndAt, scanJoining, START_STATE } from './tokenize.js';

const isCode = (token) => token.kind !== 'comment' && token.kind !== 'continuation';

/**
 * Reads GDScript a logical line at a time, so that a caller can stop early. Each call gives
 * `{ tokens, words, indent, line, start, end }` without comments, and null after the last one.
 * `words` holds each token's text, and lines count from 1.
 */
export function createStatementReader(text, from = text[0] === '\uFEFF' ? 1 : 0) {
  let at = from;
  let nextLine = 1;

  return function readStatement() {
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
  };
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
