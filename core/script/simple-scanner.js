import { START_STATE } from './tokenize.js';

const IN_COMMENT = 2;
const KINDS = ['comment', 'annotation', 'string', 'number', 'name', 'open', 'close', 'punctuation'];
const COMMON =
  /("(?:[^"\\]|\\.)*"?)|(\.?\d[\w.]*)|([\w\u0080-\uFFFF]+)|([([{])|([)\]}])|([,;:.])|\S/;

/**
 * A scanner with the signature of `scanLine` for languages that are only coloured. `comment` and
 * `directive` are patterns without groups.
 */
export function createSimpleScanner({ comment, directive, keywords }) {
  const pattern = new RegExp(`(${comment.source})|(${directive.source})|${COMMON.source}`, 'g');

  return function scan(text, from, to, state, tokens) {
    const line = text.slice(from, to);
    pattern.lastIndex = 0;
    if (state === IN_COMMENT) {
      const close = line.indexOf('*/');
      if (line)
        tokens.push({ kind: 'comment', start: from, end: close < 0 ? to : from + close + 2 });
      if (close < 0) return IN_COMMENT;
      pattern.lastIndex = close + 2;
    }
    for (let match = pattern.exec(line); match; match = pattern.exec(line)) {
      const [word] = match;
      const kind = keywords.has(word)
        ? 'keyword'
        : (KINDS[match.indexOf(word, 1) - 1] ?? 'operator');
      tokens.push({ kind, start: from + match.index, end: from + pattern.lastIndex });
      if (word.startsWith('/*') && !word.includes('*/', 2)) return IN_COMMENT;
    }
    return START_STATE;
  };
}
