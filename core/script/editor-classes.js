import { tokenize } from './tokenize.js';

/** Whether a script names a class that only Godot's editor has, so that our engine cannot read it. */
export function namesEditorClass(classes, text) {
  const isEditorName = ({ kind, start, end }) =>
    kind === 'name' && classes.isEditorClass(text.slice(start, end));
  // Tokens tell a name from a word in a comment, but take too long to make for every script.
  const words = (text.includes('Editor') && text.match(/\b[A-Z]\w+/g)) || [];
  return [...new Set(words)].some(classes.isEditorClass) && tokenize(text).some(isEditorName);
}
