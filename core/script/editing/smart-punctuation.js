// No setting of a text input stops keyboards from prettifying punctuation, so it is undone here.
import { diffText } from './text-diff.js';

// [what the keyboard removed, what it inserted, what was typed]
const SUBSTITUTIONS = [
  ...Array.from('“”„«»', (quote) => ['', quote, '"']),
  ...Array.from('‘’‚', (quote) => ['', quote, "'"]),
  ['-', '—', '--'],
  ['..', '…', '...'],
];

const typedFor = (removed, insert) =>
  SUBSTITUTIONS.find(([old, put]) => old === removed && put === insert)?.[2] ?? insert;

/** A keyboard's edit as it was typed. `earlier` is what its last edits inserted, newest first. */
export function straighten({ buffer, selection }, edit, earlier) {
  const { from, to, insert } = edit;
  // Two spaces become a full stop and a space: in one edit on iOS, and in two on Android.
  if (insert === '.' && to === selection.start - 1 && earlier[0] === ' ') {
    return { from: selection.start, to: selection.start, insert: ' ' };
  }
  if (insert === '. ' && earlier[0] === '' && earlier[1] === ' ') return { from, to, insert: '  ' };
  return {
    from,
    to,
    insert: typedFor(buffer.text.slice(from, Math.min(to, selection.start)), insert),
  };
}

/** The next text of a plain field, with a curly quote that was just typed made straight. */
export function straightQuotes(before, after) {
  const { from, to, insert } = diffText(before, after);
  return before.slice(0, from) + typedFor('', insert) + before.slice(to);
}
