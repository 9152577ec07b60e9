import { detectLineEnd } from '../text-style.js';
import { START_STATE } from '../tokenize.js';
import { diffText } from './text-diff.js';

const markLengthOf = (source) => (source[0] === '\uFEFF' ? 1 : 0);
const plainText = (source) => source.slice(markLengthOf(source)).replaceAll('\r\n', '\n');

function lineStartsIn(text, offset) {
  const starts = [];
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) {
    starts.push(offset + at + 1);
  }
  return starts;
}

/** The part `from..to` of a text, with the edits that lie in it made. */
function edited(text, edits, from, to) {
  let [result, copied] = ['', from];
  for (const edit of edits) {
    result += text.slice(copied, edit.from) + edit.insert;
    copied = edit.to;
  }
  return result + text.slice(copied, to);
}

/**
 * A file being edited. Offsets refer to `text`, which has line feeds only and no byte order mark;
 * `source` is the file itself, changed only where `text` is. Lines count from 0.
 */
export function createBuffer(initialSource, scan) {
  let lineEnd = detectLineEnd(initialSource);
  let markLength = markLengthOf(initialSource);
  const buffer = { source: initialSource, text: plainText(initialSource) };
  let starts = [0].concat(lineStartsIn(buffer.text, 0));
  // Lines are tokenized when asked for. Those before `soundLines` are known to be right; a later
  // one is kept as long as it still begins in the same state.
  let lines = starts.map(() => null);
  let soundLines = 0;
  let lastLineId = 0;

  const endOf = (line) => (line + 1 < starts.length ? starts[line + 1] - 1 : buffer.text.length);

  function lineAt(offset) {
    let [low, high] = [0, starts.length - 1];
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (starts[middle] <= offset) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  /** Gives a function that finds offsets of `text`, in rising order, in `source`. */
  function sourceFinder() {
    const { source, text } = buffer;
    let [line, start] = [0, markLength];
    if (source.length === text.length + start) return (offset) => offset + start;
    return (offset) => {
      for (; starts[line + 1] <= offset; line++) start = source.indexOf('\n', start) + 1;
      return start + offset - starts[line];
    };
  }

  function replaceText({ from, to, insert }) {
    const [first, last] = [lineAt(from), lineAt(to)];
    const added = lineStartsIn(insert, from);
    const shift = insert.length - (to - from);
    for (let line = last + 1; line < starts.length; line++) starts[line] += shift;
    if (added.length > 0 || last > first) {
      starts = starts.slice(0, first + 1).concat(added, starts.slice(last + 1));
      lines = lines.slice(0, first + 1).concat(added.fill(null), lines.slice(last + 1));
    }
    lines[first] &&= { id: lines[first].id };
    soundLines = Math.min(soundLines, first);
    buffer.text = buffer.text.slice(0, from) + insert + buffer.text.slice(to);
  }

  /** `{ id, text, tokens, before, after }`: token offsets in the line, and the states around it. */
  function line(index) {
    for (; soundLines <= index; soundLines++) {
      const before = soundLines === 0 ? START_STATE : lines[soundLines - 1].after;
      const known = lines[soundLines];
      if (known?.before === before) continue;
      const text = buffer.text.slice(starts[soundLines], endOf(soundLines));
      const tokens = [];
      const after = scan(text, 0, text.length, before, tokens);
      lines[soundLines] = { id: known?.id ?? ++lastLineId, text, tokens, before, after };
    }
    return lines[index];
  }

  return Object.assign(buffer, {
    line,
    lineAt,
    endOf,
    startOf: (index) => starts[index],
    lineCount: () => starts.length,

    /** Makes the edits `[{ from, to, insert }]`, which are in file order and do not overlap. */
    replace(edits) {
      const find = sourceFinder();
      const inSource = edits.map(({ from, to, insert }) => ({
        from: find(from),
        to: find(to),
        insert: insert.replaceAll('\n', lineEnd),
      }));
      buffer.source = edited(buffer.source, inSource, 0, buffer.source.length);
      const [from, to] = [edits[0].from, edits.at(-1).to];
      replaceText({ from, to, insert: edited(buffer.text, edits, from, to) });
    },

    /** Takes a version of the file from elsewhere, and returns the edit that this amounts to. */
    adopt(source) {
      const edit = diffText(buffer.text, plainText(source));
      replaceText(edit);
      buffer.source = source;
      markLength = markLengthOf(source);
      if (starts.length > 1) lineEnd = detectLineEnd(source);
      return edit;
    },
  });
}
