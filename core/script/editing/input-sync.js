import { displayOffset, textOffset, toDisplay } from './display.js';
import { diffText } from './text-diff.js';

// The input holds only the lines around the selection, so a key costs the same in any file.
const LINES_AROUND = 100;
const LINES_AT_LEAST = 45;
const SETTLED_VIEWS = 8;

const sameRange = (a, b) => a.start === b.start && a.end === b.end;

/**
 * How unlike a single keystroke it would be for `view` to have become `value`. Between a deletion
 * and a typed character that fit equally, the last key press decides.
 */
function explain(view, value, wasBackspace) {
  const edit = diffText(view.value, value, view.selection);
  const { start, end } = view.selection;
  const isAtSelection = edit.from <= start && edit.to === end;
  const removed = edit.to - edit.from - (isAtSelection ? end - start : 0);
  return {
    view,
    edit,
    cost: (wasBackspace ? 0.75 : 1.25) * removed + edit.insert.length + (isAtSelection ? 0 : 0.5),
  };
}

/** No keyboard replaces lines that were not selected. */
function rewritesLines({ view: { value, selection }, edit }) {
  const unselected = value.slice(edit.from, selection.start) + value.slice(selection.end, edit.to);
  return edit.insert !== '' && edit.from < edit.to && unselected.includes('\n');
}

/**
 * Keeps a text input and a buffer in step. The input reports only its whole text, and on a phone
 * it drops a text that we hand it if the user has typed again meanwhile. So until `settle()`, a
 * report may stem from any text that the input has had since its last one: the likeliest is
 * taken, and the keystroke is replayed at the caret.
 */
export function createInputSync(buffer) {
  // A view is `{ value, selection }` as the input has them; ours also have `{ from, text }`.
  let current = null;
  let earlier = [];
  let settled = [];
  let reported = null;
  let wasBackspace = false;
  let linesAbove = 0;
  let linesBelow = 0;

  function chooseLines({ start, end }) {
    const fit = (outside, available) => {
      const inside = available - outside;
      const isEnough = inside >= LINES_AT_LEAST || outside === 0;
      return isEnough && inside <= 2 * LINES_AROUND
        ? outside
        : Math.max(0, available - LINES_AROUND);
    };
    linesAbove = fit(linesAbove, buffer.lineAt(start));
    linesBelow = fit(linesBelow, buffer.lineCount() - 1 - buffer.lineAt(end));
  }

  const toOffset = (shown, round) => current.from + textOffset(current.text, shown, round);

  return {
    /**
     * What the input should have now: `{ value, selection, firstLine, lineCount, text }`.
     * `selection` is undefined where the input's own is right, so that it is left in peace.
     */
    show(selection) {
      chooseLines(selection);
      const lineCount = buffer.lineCount() - linesAbove - linesBelow;
      const from = buffer.startOf(linesAbove);
      const text = buffer.text.slice(from, buffer.endOf(linesAbove + lineCount - 1));
      const value = text === current?.text ? current.value : toDisplay(text);
      const start = displayOffset(text, selection.start - from);
      const wanted = { start, end: displayOffset(text, selection.end - from) };

      const held = reported ?? current;
      if (held && held.value !== value) earlier.unshift(held);
      // A range whose handle rests inside a tab is left there, or dragging it would stutter.
      const isRight =
        reported?.value === value && (sameRange(reported.selection, wanted) || start < wanted.end);
      current = { from, text, value, selection: isRight ? reported.selection : wanted };
      reported = null;
      const forced = isRight ? undefined : wanted;
      return { value, selection: forced, firstLine: linesAbove, lineCount, text };
    },

    /** The edit `{ from, to, insert }` of the buffer that a reported text means, or null. */
    readText(value) {
      const likeliest = (views) =>
        views
          .filter((view) => view.value !== value)
          .map((view) => explain(view, value, wasBackspace))
          .sort((a, b) => a.cost - b.cost)[0];
      let best = likeliest([current, ...earlier]);
      // A stalled input can report late, and its old lines must never replace the present ones.
      const late = best && rewritesLines(best) && likeliest(settled);
      if (late && !rewritesLines(late)) best = late;
      [earlier, settled] = [[], []];
      wasBackspace = false;
      if (!best) return null;
      const { view, edit } = best;
      const caret = edit.from + edit.insert.length;
      reported = { value, selection: { start: caret, end: caret } };
      const from = edit.from + current.selection.start - view.selection.start;
      const to = Math.max(from, edit.to + current.selection.end - view.selection.end);
      return from === to
        ? { from: toOffset(from), to: toOffset(from), insert: edit.insert }
        : { from: toOffset(from, Math.floor), to: toOffset(to, Math.ceil), insert: edit.insert };
    },

    /** The selection in the buffer that a reported one means, or null if it tells nothing new. */
    readSelection(range) {
      const [start, end] = [Math.min(range.start, range.end), Math.max(range.start, range.end)];
      if (earlier.length > 0 || sameRange({ start, end }, current.selection)) return null;
      reported = { value: current.value, selection: { start, end } };
      if (start === 0 && end === current.value.length) return { start, end: buffer.text.length };
      if (start < end) return { start: toOffset(start, Math.floor), end: toOffset(end, Math.ceil) };
      // An arrow key steps over a whole tab; a tap goes to its nearer side.
      const round = { 1: Math.ceil, '-1': Math.floor }[start - current.selection.start];
      return { start: toOffset(start, round), end: toOffset(start, round) };
    },

    noteKey(key) {
      wasBackspace = key === 'Backspace';
    },

    /** Called once the input has had time to take the last text that it was shown. */
    settle() {
      [earlier, settled] = [[], [...earlier, ...settled].slice(0, SETTLED_VIEWS)];
    },
  };
}
