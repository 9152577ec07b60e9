import { GDSCRIPT, PLAIN } from '../languages.js';
import { isStringToken } from '../strings.js';
import { isInString, isNameCharacter } from '../tokenize.js';

const CLOSERS = new Map(['()', '[]', '{}', '""', "''"].map((pair) => [...pair]));
const OPENERS = new Map([...CLOSERS].map(([opener, closer]) => [closer, opener]));

export const caretAt = (offset) => ({ start: offset, end: offset });
export const indentOf = (line) => /^[ \t]*/.exec(line)[0];

/** An edit that leaves the caret `back` characters before the end of what it inserts. */
export const withCaret = (edit, back = 0) => ({
  ...edit,
  selection: caretAt(edit.from + edit.insert.length - back),
});

/** The line at `offset`, and the string or comment token that the offset is inside, if any. */
export function placeAt(buffer, offset) {
  const index = buffer.lineAt(offset);
  const line = buffer.line(index);
  const column = offset - buffer.startOf(index);
  const previous = line.tokens.findLast((token) => token.start < column);
  const isUnclosed = column === line.text.length && isInString(line.after);
  const inString = previous
    ? isStringToken(previous) && (column < previous.end || isUnclosed)
    : isInString(line.before);
  return { index, line, column, previous, inString, inComment: previous?.kind === 'comment' };
}

function breakLine({ buffer, indent, language }, edit) {
  const { line, column, inString } = placeAt(buffer, edit.from);
  if (inString) return withCaret(edit);
  const margin = `\n${indentOf(line.text.slice(0, column))}`;
  const last = line.tokens.findLast((token) => token.end <= column && token.kind !== 'comment');
  const word = last && line.text.slice(last.start, last.end);
  const opensBlock = last?.kind === 'open' || (word === ':' && language === GDSCRIPT);
  const foot = last?.kind === 'open' && buffer.text[edit.to] === CLOSERS.get(word) ? margin : '';
  return withCaret({ ...edit, insert: margin + (opensBlock ? indent : '') + foot }, foot.length);
}

/** Whether the character after the caret already does the closing that the typed one would. */
function isClosedAhead({ line, column, previous, inString, inComment }, typed) {
  if (line.text[column] !== typed || inComment) return false;
  if (OPENERS.get(typed) !== typed) {
    const count = (bracket) =>
      line.tokens.filter(({ start }) => line.text[start] === bracket).length;
    return !inString && count(typed) >= count(OPENERS.get(typed));
  }
  if (previous?.kind === 'node') return column === previous.end - 1;
  if (!inString) return false;
  const { end } = previous ?? line.tokens[0];
  const isClosed = end < line.text.length || !isInString(line.after);
  return isClosed && line.text.slice(column, end) === typed.repeat(end - column);
}

function typePunctuation({ buffer }, edit) {
  const { text } = buffer;
  const { from, to, insert: typed } = edit;
  const closer = CLOSERS.get(typed);
  if (from < to) {
    const insert = typed + text.slice(from, to) + closer;
    return closer
      ? { from, to, insert, selection: { start: from + 1, end: to + 1 } }
      : withCaret(edit);
  }
  const place = placeAt(buffer, from);
  if (OPENERS.has(typed) && isClosedAhead(place, typed)) return withCaret({ ...edit, to: to + 1 });

  const hasRoom = to === text.length || ' \t\n)]},:;'.includes(text[to]);
  if (!closer || !hasRoom || place.inString || place.inComment) return withCaret(edit);
  if (closer === typed && text.endsWith(typed + typed, from)) {
    return withCaret({ ...edit, insert: typed.repeat(4) }, 3);
  }
  if (closer === typed && isNameCharacter(text.charCodeAt(from - 1))) return withCaret(edit);
  return withCaret({ ...edit, insert: typed + closer }, 1);
}

function deleteBackwards({ buffer, indent, language }, edit) {
  const { line, column, inString, inComment } = placeAt(buffer, edit.from);
  const isCode = language !== PLAIN && !inString && !inComment;
  const closer = CLOSERS.get(line.text[column]);
  if (isCode && closer && line.text[column + 1] === closer) {
    return withCaret({ ...edit, to: edit.to + 1 });
  }
  const isSpaceIndent = /^ +$/.test(line.text.slice(0, column + 1)) && column < line.text.length;
  return withCaret(isSpaceIndent ? { ...edit, from: edit.from - (column % indent.length) } : edit);
}

/**
 * What a keyboard's edit becomes, with the selection after it. `editor` is
 * `{ buffer, selection, indent, language }`. The input does not say when a word is being composed,
 * so only a line break, punctuation or a deletion is ever rewritten.
 */
export function assistTyping(editor, edit) {
  const { start, end } = editor.selection;
  if (edit.insert === '' && start === end && edit.from === start - 1 && edit.to === end) {
    return deleteBackwards(editor, edit);
  }
  const replacesWord = edit.from < edit.to && (edit.from !== start || edit.to !== end);
  if (replacesWord) return withCaret(edit);
  if (edit.insert === '\n') return breakLine(editor, edit);
  if (edit.insert === '\t') return withCaret({ ...edit, insert: editor.indent });
  const isPaired = CLOSERS.has(edit.insert) || OPENERS.has(edit.insert);
  return isPaired && editor.language !== PLAIN ? typePunctuation(editor, edit) : withCaret(edit);
}
