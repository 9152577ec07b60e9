import { tokenize } from './tokenize.js';

/** Whether a script names a class that only Godot's editor has, so that our engine cannot read it. */
export function namesEditorClass(classes, text) {
  const isEditorName = ({ kind, start, end }) =>
    kind === 'name' && classes.isEditorClass(text.slice(start, end));
  return text.includes('Editor') && tokenize(text).some(isEditorName);
}
