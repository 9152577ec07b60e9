import { isInString, START_STATE } from '../tokenize.js';
import { TAB_WIDTH } from './display.js';
import { caretAt, indentOf } from './typing.js';

// A command takes `{ buffer, selection, indent, language }` and returns the edits to make, in file
// order, with the selection after them; or null if there is nothing to do.

/** A selection that ends at the start of a line does not include that line. */
function selectedLines({ buffer, selection: { start, end } }) {
  const [first, last] = [buffer.lineAt(start), buffer.lineAt(Math.max(start, end - 1))];
  return { first, last, from: buffer.startOf(first), to: buffer.endOf(last) };
}

/** Where `offset` is once `edits` are made. */
export function mapOffset(offset, edits) {
  let mapped = offset;
  for (const { from, to, insert } of edits) {
    if (offset >= to) mapped += insert.length - (to - from);
    else if (offset > from) mapped -= Math.max(0, offset - from - insert.length);
  }
  return mapped;
}

function linesOf(editor, { first, last } = selectedLines(editor)) {
  const lines = [];
  for (let index = first; index <= last; index++) {
    const { text, before } = editor.buffer.line(index);
    const start = editor.buffer.startOf(index);
    if (first === last || text.trim()) lines.push({ text, before, start, margin: indentOf(text) });
  }
  return lines;
}

function changeLines({ selection: { start, end }, buffer }, allEdits) {
  const edits = allEdits.filter(({ from, to, insert }) => buffer.text.slice(from, to) !== insert);
  const coversLines = start < end && start === buffer.startOf(buffer.lineAt(start));
  const selection = {
    start: coversLines ? start : mapOffset(start, edits),
    end: mapOffset(end, edits),
  };
  return edits.length > 0 ? { edits, selection } : null;
}

export const indentLines = (editor) =>
  changeLines(
    editor,
    linesOf(editor).map(({ start }) => ({ from: start, to: start, insert: editor.indent })),
  );

export function outdentLines(editor) {
  const level = new RegExp(
    `^(\t| {0,${editor.indent === '\t' ? TAB_WIDTH : editor.indent.length}})`,
  );
  const edits = linesOf(editor).map(({ start, margin }) => ({
    from: start,
    to: start + level.exec(margin)[0].length,
    insert: '',
  }));
  return changeLines(editor, edits);
}

export function toggleComment(editor) {
  const { comment } = editor.language;
  const lines = linesOf(editor);
  const areComments = lines.every(({ text, margin }) => text.startsWith(comment, margin.length));
  const depth = lines.reduce((least, { margin }) => Math.min(least, margin.length), Infinity);
  const edits = lines.map(({ text, start, margin }) => {
    if (!areComments) return { from: start + depth, to: start + depth, insert: `${comment} ` };
    const from = start + margin.length;
    // Godot puts no space after the mark, so whole levels of spaces are the line's own.
    const spaces = /^ */.exec(text.slice(margin.length + comment.length))[0].length;
    const isIndent = editor.indent !== '\t' && spaces % editor.indent.length === 0;
    const space = spaces > 0 && !isIndent ? 1 : 0;
    return { from, to: from + comment.length + space, insert: '' };
  });
  return changeLines(editor, edits);
}

const shifted = ({ start, end }, by) => ({ start: start + by, end: end + by });

/** Swaps the selected lines with the one above (-1) or below (1). */
export function moveLines(editor, direction) {
  const { buffer } = editor;
  const { first, last, from, to } = selectedLines(editor);
  const other = direction < 0 ? first - 1 : last + 1;
  if (other < 0 || other >= buffer.lineCount()) return null;
  const { text } = buffer.line(other);
  const edits =
    direction < 0
      ? [
          { from: buffer.startOf(other), to: from, insert: '' },
          { from: to, to, insert: `\n${text}` },
        ]
      : [
          { from, to: from, insert: `${text}\n` },
          { from: to, to: buffer.endOf(other), insert: '' },
        ];
  return { edits, selection: shifted(editor.selection, direction * (text.length + 1)) };
}

export function duplicateLines(editor) {
  const { from, to } = selectedLines(editor);
  const insert = `\n${editor.buffer.text.slice(from, to)}`;
  return { edits: [{ from: to, to, insert }], selection: shifted(editor.selection, insert.length) };
}

export function deleteLines(editor) {
  const { from, to } = selectedLines(editor);
  const isLast = to === editor.buffer.text.length;
  const gone = isLast ? { from: Math.max(0, from - 1), to } : { from, to: to + 1 };
  if (gone.from === gone.to) return null;
  return { edits: [{ ...gone, insert: '' }], selection: caretAt(gone.from) };
}

/** How many spaces make a level among these lines. Comments and bracketed lists have no say. */
function spacesPerLevel(lines) {
  const counts = lines
    .filter(({ text, before }) => before === START_STATE && /^\s*[^\s#/*]/.test(text))
    .map(({ margin }) => margin.replaceAll('\t', '').length);
  return [TAB_WIDTH, 3, 2].find((size) => counts.every((count) => count % size === 0)) ?? TAB_WIDTH;
}

/** Gives every line the file's own kind of indentation, as after pasting code from elsewhere. */
export function matchIndentation(editor) {
  const { buffer, indent } = editor;
  const all = linesOf(editor, { first: 0, last: buffer.lineCount() - 1 });
  const lines = all.filter(({ before }) => !isInString(before));
  const foreign = indent === '\t' ? ' '.repeat(spacesPerLevel(lines)) : '\t';
  const edits = lines.map(({ start, margin }) => ({
    from: start,
    to: start + margin.length,
    insert: margin.replaceAll(foreign, indent),
  }));
  return changeLines(editor, edits);
}
