import { isNameCharacter } from '../tokenize.js';
import { columnOf, offsetAtColumn, stepCharacter } from './display.js';
import { caretAt, indentOf } from './typing.js';

const clampLine = (buffer, index) => Math.max(0, Math.min(index, buffer.lineCount() - 1));

/** Where an offset is drawn: `{ line, column }`, from 0. */
export function positionOf(buffer, offset) {
  const line = buffer.lineAt(offset);
  return { line, column: columnOf(buffer.line(line).text, offset - buffer.startOf(line)) };
}

export function offsetAt(buffer, { line, column }) {
  if (line !== clampLine(buffer, line)) return line < 0 ? 0 : buffer.text.length;
  return buffer.startOf(line) + offsetAtColumn(buffer.line(line).text, column);
}

export function stepSideways({ buffer, selection: { start, end } }, direction) {
  if (start < end) return caretAt(direction < 0 ? start : end);
  return caretAt(stepCharacter(buffer.text, start, direction));
}

export function stepLines({ buffer, selection }, direction) {
  const { line, column } = positionOf(buffer, direction < 0 ? selection.start : selection.end);
  return caretAt(offsetAt(buffer, { line: line + direction, column }));
}

/** The caret before the first character of a line, counted from 1. */
export function lineStart({ buffer }, number) {
  const index = clampLine(buffer, number - 1);
  return caretAt(buffer.startOf(index) + indentOf(buffer.line(index).text).length);
}

export function wordAround({ text }, offset) {
  let [start, end] = [offset, offset];
  while (isNameCharacter(text.charCodeAt(start - 1))) start--;
  while (isNameCharacter(text.charCodeAt(end))) end++;
  return { start, end };
}
